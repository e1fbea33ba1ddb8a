import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Device } from '@/api/types';
import { createDevice, createPosition } from '@test/factories';
import { createSchoolGuard } from '@test/fenceFactories';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

import type { SchoolGuard } from './queries';

const PATH = '/devices/watch-1/school-guard';
const FUTURE_DAY = { date: '2099-01-12' };

async function openGuard(guard: SchoolGuard | null, deviceFields: Partial<Device> = {}, url = PATH) {
  mockRoute('get', PATH, guard);
  const save = mockRoute('put', PATH, guard ?? createSchoolGuard());
  const services = await renderApp(url, { devices: [createDevice({ type: 'watch', ...deviceFields })] });
  return { save, services };
}

async function getSavedSettings(save: ReturnType<typeof mockRoute>) {
  await waitFor(() => expect(save).toHaveBeenCalled());
  return save.mock.lastCall?.[0].body;
}

test("shows the times of today's trip", async () => {
  await openGuard(createSchoolGuard({}, { arrivedAt: '2027-01-11T07:52:00Z' }));

  expect(await screen.findByLabelText('Arrived: 07:52')).toBeOnTheScreen();
  expect(screen.getByLabelText('Left home: not seen')).toBeOnTheScreen();
  expect(screen.getByLabelText('Left school: not yet')).toBeOnTheScreen();
});

test('tells when a late, silent watch was last seen', async () => {
  const lastPosition = createPosition({ ts: '2020-01-10T14:00:00Z' });
  await openGuard(createSchoolGuard({}, { isLate: true }), { gpsFixed: false, lastPosition });

  expect(await screen.findByText(/^No GPS signal · last seen 10 Jan 2020/)).toBeOnTheScreen();
});

test("Skip today sends the watch's date", async () => {
  const { save } = await openGuard(createSchoolGuard({}, FUTURE_DAY));

  fireEvent.press(await screen.findByRole('switch', { name: 'Skip today' }));

  expect(await getSavedSettings(save)).toMatchObject({ skippedDate: '2099-01-12', start: '08:00' });
});

test('does not offer Skip today on a day off', async () => {
  await openGuard(createSchoolGuard({}, { kind: 'dayOff' }));
  await screen.findByText('No school today');

  expect(screen.queryByRole('switch', { name: 'Skip today' })).toBeNull();
});

test('turns the alarms off', async () => {
  const { save } = await openGuard(createSchoolGuard());

  fireEvent.press(await screen.findByRole('switch', { name: 'School alarms' }));

  expect(await getSavedSettings(save)).toMatchObject({ enabled: false });
});

test('shows a viewer no controls', async () => {
  await openGuard(createSchoolGuard(), { role: 'viewer' });
  await screen.findByText('Mon–Fri · 08:00–15:00');

  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', { name: /Places and hours/ })).toBeNull();
});

test("a new guard takes the watch's position as home and a tap as school", async () => {
  const { save } = await openGuard(null);
  await pressButton('Set up School guard');

  fireEvent.press(await screen.findByLabelText('Map for placing home and school'), { lat: 50.01, lon: 10.02 });
  await pressButton('Save School guard');

  expect(await getSavedSettings(save)).toEqual({
    homeLat: 50,
    homeLon: 10,
    schoolLat: 50.01,
    schoolLon: 10.02,
    start: '08:00',
    end: '15:00',
    days: [1, 2, 3, 4, 5],
  });
});

test('asks for the school before saving', async () => {
  await openGuard(null, {}, `${PATH}/edit`);

  await pressButton('Save School guard');

  expect(await screen.findByText('Choose School, then tap the map where it is.')).toBeOnTheScreen();
});

test('refuses an end before the start', async () => {
  const { services } = await openGuard(createSchoolGuard(), {}, `${PATH}/edit`);
  await pressButton(/School ends/);
  services.pickDateTime('07:00');

  await pressButton('Save School guard');

  expect(await screen.findByText('School has to end after it starts.')).toBeOnTheScreen();
});

test('moving the home keeps the holiday', async () => {
  const holiday = { holidayStart: '2099-02-01', holidayEnd: '2099-02-07' };
  const { save } = await openGuard(createSchoolGuard(holiday), {}, `${PATH}/edit`);

  fireEvent(await screen.findByTestId('map-handle-home'), 'drag', { lat: 49.99, lon: 10 });
  await pressButton('Save School guard');

  expect(await getSavedSettings(save)).toMatchObject({ homeLat: 49.99, ...holiday });
});

test('shows a failed save in the editor', async () => {
  await openGuard(createSchoolGuard(), {}, `${PATH}/edit`);
  mockError('put', PATH, 500, 'internal_error');

  await pressButton('Save School guard');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

test('removes the guard after a confirmation', async () => {
  await openGuard(createSchoolGuard());
  mockRoute('delete', PATH, null);
  await pressButton(/Places and hours/);
  await pressButton('Remove School guard');

  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'Set up School guard' })).toBeOnTheScreen();
});

test('a holiday keeps its length when its first day moves past its last', async () => {
  const { save, services } = await openGuard(createSchoolGuard({}, FUTURE_DAY), {}, `${PATH}/holiday`);
  await pressButton(/First day off/);
  services.pickDateTime('2099-02-01');

  await pressButton('Save holiday');

  expect(await getSavedSettings(save)).toMatchObject({ holidayStart: '2099-02-01', holidayEnd: '2099-02-07' });
});

test('removes a holiday', async () => {
  const guard = createSchoolGuard({ holidayStart: '2099-02-01', holidayEnd: '2099-02-07' });
  const { save } = await openGuard(guard, {}, `${PATH}/holiday`);

  await pressButton('Remove holiday');

  expect(await getSavedSettings(save)).toMatchObject({ holidayStart: null, holidayEnd: null });
});

test('the Device Home tile shows a late arrival', async () => {
  await openGuard(createSchoolGuard({}, { isLate: true }), {}, '/devices/watch-1');

  expect(await screen.findByRole('button', { name: 'School guard, Not arrived' })).toBeOnTheScreen();
});
