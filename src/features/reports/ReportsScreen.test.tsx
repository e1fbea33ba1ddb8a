import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import { createDevice, createUser } from '@test/factories';
import { createReport, EMPTY_STAT, travelToTime } from '@test/historyFactories';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';

import type { Report } from './series';

const REPORTS_PATH = '/devices/:id/reports';
const DISTANCES_KM = [22, 31.5, 18, 44, 27, 36, 6];
const WEEK = createReport(
  '2027-01-04',
  DISTANCES_KM.map((distanceKm) => ({ distanceKm, driveMin: 45, maxSpeed: 112, minBattery: 70, tripCount: 3 })),
);

travelToTime('2027-01-10T18:00:00Z');

async function openReports(report: Report = WEEK, options: Parameters<typeof renderApp>[1] = {}) {
  const request = mockRoute('get', REPORTS_PATH, report);
  await renderApp('/reports', options);
  await screen.findByText('Lowest battery');
  return request;
}

function getDistanceChart() {
  return within(screen.getByTestId('chart-Distance'));
}

function listDistanceBarValues(): number[] {
  fireEvent(screen.getByTestId('chart-Distance'), 'layout', { nativeEvent: { layout: { width: 320 } } });
  return getDistanceChart()
    .UNSAFE_getByType(BarChart)
    .props.data.map(({ value }: { value: number }) => value);
}

async function waitForQuery(request: jest.Mock, range: string, date: string): Promise<void> {
  await waitFor(() => expect(request).toHaveBeenLastCalledWith(expect.objectContaining({ query: { range, date } })));
}

test("acceptance check 12: a week's distance chart has 7 bars that match the stored values", async () => {
  await openReports();

  expect(listDistanceBarValues()).toEqual([22, 31.5, 18, 44, 27, 36, 6]);
});

test('labels each bar with its day and value', async () => {
  await openReports();

  expect(getDistanceChart().getByRole('radio', { name: 'Tue 5 Jan: 31.5 km' })).toBeOnTheScreen();
});

test('shows the value of a tapped bar', async () => {
  await openReports();

  fireEvent.press(getDistanceChart().getByRole('radio', { name: /^Wed/ }));

  expect(screen.getByText('Wed 6 Jan · 18 km')).toBeOnTheScreen();
});

test('sums up the period', async () => {
  await openReports();

  expect(screen.getAllByLabelText(/^(Distance|Driving|Top|Alarms): /).map((stat) => stat.props['aria-label'])).toEqual([
    'Distance: 185 km',
    'Driving: 5:15 h',
    'Top: 112 km/h',
    'Alarms: 0',
  ]);
});

test('replaces a chart of zeros with a sentence', async () => {
  await openReports();

  expect(screen.getByText('No alarms in this period')).toBeOnTheScreen();
});

test("draws the bars in the user's units", async () => {
  await openReports(WEEK, { user: createUser({ units: 'imperial' }) });
  await screen.findByLabelText('Top: 70 mph');

  expect(listDistanceBarValues().map(Math.round)).toEqual([14, 20, 11, 27, 17, 22, 4]);
});

test.each([
  ['vehicle', 'Drive time'],
  ['watch', 'Time on the move'],
  ['pet', 'Active time'],
] as const)("titles the time chart in a %s owner's words", async (type, title) => {
  await openReports(WEEK, { devices: [createDevice({ type, role: 'viewer' })] });

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('loads the previous week', async () => {
  const request = await openReports();

  fireEvent.press(screen.getByRole('button', { name: 'Previous week' }));

  await waitForQuery(request, 'week', '2026-12-28');
});

test('does not go past the current period', async () => {
  await openReports();

  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('loads the month', async () => {
  const request = await openReports();

  fireEvent.press(screen.getByRole('radio', { name: 'Month' }));

  await waitForQuery(request, 'month', '2027-01-01');
});

test('opens a day from its table row', async () => {
  const request = await openReports();

  fireEvent.press(screen.getByRole('button', { name: /^Thu 7 Jan, Distance 44 km, Driving 45 min/ }));

  await waitForQuery(request, 'day', '2027-01-07');
});

test('charts a day by hour', async () => {
  await openReports();
  const hourlyStats = [3, 9].map((hour) => ({ ...EMPTY_STAT, start: `2027-01-10T0${hour}:00:00Z`, distanceKm: hour }));
  mockRoute('get', REPORTS_PATH, { ...createReport('2027-01-10', [{ distanceKm: 12 }]), hourlyStats });

  fireEvent.press(screen.getByRole('radio', { name: 'Day' }));

  expect(await screen.findByRole('radio', { name: '09:00: 9 km' })).toBeOnTheScreen();
});

describe('with two devices', () => {
  const devices = [createDevice(), createDevice({ type: 'pet' })];
  beforeEach(() => mockRoute('get', REPORTS_PATH, WEEK));

  test('opens the device of the deviceId parameter', async () => {
    await renderApp('/reports?deviceId=pet-1', { devices });

    expect(await screen.findByText('Active time')).toBeOnTheScreen();
  });

  test('switches the device', async () => {
    await renderApp('/reports', { devices });
    fireEvent.press(await screen.findByRole('button', { name: 'Family car' }));

    fireEvent.press(screen.getByRole('radio', { name: 'Pixel' }));

    expect(await screen.findByText('Active time')).toBeOnTheScreen();
  });
});

test('says so when a period has no data', async () => {
  mockRoute('get', REPORTS_PATH, createReport('2027-01-04', [{}, {}]));

  await renderApp('/reports');

  expect(await screen.findByText('Nothing recorded')).toBeOnTheScreen();
});

test('offers to bind a device when there is none', async () => {
  await renderApp('/reports', { devices: [] });

  expect(await screen.findByRole('button', { name: 'Bind a device' })).toBeEnabled();
});

test('loads the report on "Try again" after an error', async () => {
  mockError('get', REPORTS_PATH, 500, 'internal_error');
  await renderApp('/reports');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockRoute('get', REPORTS_PATH, WEEK);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Distance per day')).toBeOnTheScreen();
});

test.each(['Today: 6 km', 'Playback, 3 trips today', 'Reports, 185 km this week'])(
  'shows "%s" on Device Home',
  async (label) => {
    mockRoute('get', REPORTS_PATH, WEEK);

    await renderApp('/devices/vehicle-1');

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  },
);

test('the Reports tile returns to the tab instead of opening a second copy', async () => {
  mockRoute('get', REPORTS_PATH, WEEK);
  await renderApp('/devices/vehicle-1');

  fireEvent.press(await screen.findByLabelText('Reports, 185 km this week'));
  await screen.findByText('Distance per day');

  expect(screen.getAllByText('Settings', { includeHiddenElements: true })).toHaveLength(1);
});
