import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDevice, createPosition } from '@test/factories';
import { createFence } from '@test/fenceFactories';
import { mockError, mockRoute } from '@test/mockApi';
import { emitServerEvent, renderApp } from '@test/renderApp';

const PATH = '/devices/vehicle-1/fences';

test('offers to add the first fence', async () => {
  mockRoute('get', PATH, []);
  await renderApp(PATH);

  expect(await screen.findByText('No fences yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a fence' })).toBeEnabled();
});

test("calls a pet's fences safe areas", async () => {
  mockRoute('get', '/devices/pet-1/fences', []);
  await renderApp('/devices/pet-1/fences', { devices: [createDevice({ type: 'pet' })] });

  expect(await screen.findByRole('button', { name: 'Add a safe area' })).toBeOnTheScreen();
});

test('describes the alarms and the schedule of a fence', async () => {
  mockRoute('get', PATH, [createFence({ schedule: { days: [5], start: '22:00', end: '06:00' } })]);
  await renderApp(PATH);

  expect(await screen.findByText('Alarms on leaving')).toBeOnTheScreen();
  expect(screen.getByText('Fri 22:00–06:00')).toBeOnTheScreen();
});

test('does not word an old position as the present one', async () => {
  mockRoute('get', PATH, [createFence()]);
  await renderApp(PATH, { devices: [createDevice({ lastPosition: createPosition({ ts: '2020-01-01T09:00:00Z' }) })] });

  expect(await screen.findByText('Last seen inside')).toBeOnTheScreen();
});

test('shows an exit after a device event', async () => {
  mockRoute('get', PATH, [createFence()]);
  await renderApp(PATH);
  await screen.findByText('Inside now');
  mockRoute('get', PATH, [createFence({ isInside: false })]);

  emitServerEvent({ type: 'device', deviceId: 'vehicle-1', payload: { place: null } });

  expect(await screen.findByText('Outside now')).toBeOnTheScreen();
});

test('pauses a fence with its switch', async () => {
  mockRoute('get', PATH, [createFence()]);
  const update = mockRoute('patch', `${PATH}/fence-1`, createFence({ active: false }));
  await renderApp(PATH);

  fireEvent.press(await screen.findByRole('switch', { name: 'Alarms for Home' }));

  expect(await screen.findByText('Alarms paused')).toBeOnTheScreen();
  expect(update.mock.lastCall?.[0].body).toEqual({ active: false });
});

test('restores the switch when pausing fails', async () => {
  mockRoute('get', PATH, [createFence()]);
  mockError('patch', `${PATH}/fence-1`, 500, 'internal_error');
  await renderApp(PATH);

  fireEvent.press(await screen.findByRole('switch', { name: 'Alarms for Home' }));

  await screen.findByText('Something went wrong. Try again.');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Alarms for Home' })).toBeChecked());
});

test('explains why a 51st fence cannot be added', async () => {
  mockRoute(
    'get',
    PATH,
    Array.from({ length: 50 }, (_, index) => createFence({ id: `fence-${index}` })),
  );
  await renderApp(PATH);

  expect(await screen.findByText('You can save up to 50 fences. Delete one to add another.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a fence')).toBeDisabled();
});

test('loads the fences on retry', async () => {
  mockError('get', PATH, 500, 'internal_error');
  await renderApp(PATH);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockRoute('get', PATH, [createFence()]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

test('shows a viewer no controls', async () => {
  mockRoute('get', PATH, [createFence()]);
  await renderApp(PATH, { devices: [createDevice({ role: 'viewer' })] });
  await screen.findByText('Home');

  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Add a fence' })).toBeNull();
});

test('the Device Home tile counts the active fences', async () => {
  mockRoute('get', PATH, [createFence(), createFence({ id: 'fence-2', active: false })]);
  await renderApp('/devices/vehicle-1');

  expect(await screen.findByRole('button', { name: 'Fences, 1 active' })).toBeOnTheScreen();
});

test('the Live Map draws only the active fences', async () => {
  mockRoute('get', PATH, [createFence(), createFence({ id: 'fence-2', active: false })]);
  await renderApp('/devices/vehicle-1/map');

  expect(await screen.findByTestId('map-circle-fence-1')).toHaveProp('radiusM', 500);
  expect(screen.queryByTestId('map-circle-fence-2')).toBeNull();
});
