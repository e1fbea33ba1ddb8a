import { createSpeedLimitSchema } from './speedLimit';

test('converts a limit that is typed in mph', () => {
  expect(createSpeedLimitSchema('imperial').parse(' 70 ')).toBe(113);
});

test.each(['29', '201', '', 'fast'])('refuses "%s" and names the range', (text) => {
  expect(createSpeedLimitSchema('metric').safeParse(text).error?.issues[0]?.message).toBe(
    'Enter a speed from 30 to 200 km/h.',
  );
});
