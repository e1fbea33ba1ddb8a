import { tzOffset } from '@date-fns/tz';

const nativeDateTimeFormat = Intl.DateTimeFormat;

beforeAll(() => {
  Object.assign(Intl, { DateTimeFormat: undefined });
  jest.requireActual('./intlPolyfills');
});

afterAll(() => Object.assign(Intl, { DateTimeFormat: nativeDateTimeFormat }));

test.each([
  ['UTC', '2027-01-11T09:00:00Z', 0],
  ['Europe/London', '2027-01-11T09:00:00Z', 0],
  ['Asia/Kolkata', '2027-01-11T09:00:00Z', 330],
  ['America/Los_Angeles', '2027-01-11T09:00:00Z', -480],
  ['Europe/Berlin', '2027-03-26T07:00:00Z', 60],
  ['Europe/Berlin', '2027-03-29T07:00:00Z', 120],
])('gives the offset of %s at %s on an engine without Intl.DateTimeFormat', (timeZone, time, expectedMin) => {
  expect(tzOffset(timeZone, new Date(time))).toBeCloseTo(expectedMin);
});
