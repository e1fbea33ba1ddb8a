import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useConnectivityStore } from '@/stores/connectivity';
import { createAlarm, mockAlarmRoutes } from '@test/alarmFactories';
import { createDevice } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { mockError, mockRoute, mockUnreachableServer } from '@test/mockApi';
import { emitServerEvent, renderApp } from '@test/renderApp';

const devices = [createDevice(), createDevice({ type: 'pet' })];
const CAR_ALARM = createAlarm({ id: 'car-alarm', type: 'powerCut' });
const PET_ALARM = createAlarm({ id: 'pet-alarm', deviceType: 'pet', type: 'fenceOut', placeName: 'Garden' });

function disconnectPhone(): void {
  mockUnreachableServer();
  act(() => useConnectivityStore.setState({ hasNetwork: false }));
}

test('shows the type, device, location, time and read state of an alarm', async () => {
  mockAlarmRoutes([createAlarm({ ts: '2027-01-04T07:52:00Z', placeName: 'Home' })]);

  await renderApp('/alarms');

  expect(
    await screen.findByRole('button', { name: 'Vibration, Family car, Near Home, 07:52, unread' }),
  ).toBeOnTheScreen();
});

test('filters by the device in the route', async () => {
  mockAlarmRoutes([CAR_ALARM, PET_ALARM]);

  await renderApp('/alarms?deviceId=pet-1', { devices });

  expect(await screen.findByText('Left Garden')).toBeOnTheScreen();
  expect(screen.queryByText('Power cut')).not.toBeOnTheScreen();
});

test('ignores a device in the route that the user does not have', async () => {
  mockAlarmRoutes([CAR_ALARM]);

  await renderApp('/alarms?deviceId=unbound-1');

  expect(await screen.findByText('Power cut')).toBeOnTheScreen();
});

test('filters by the chosen type', async () => {
  mockAlarmRoutes([CAR_ALARM, PET_ALARM]);
  await renderApp('/alarms', { devices });

  fireEvent.press(await screen.findByRole('button', { name: 'All types' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Left an area' }));

  expect(await screen.findByText('Left Garden')).toBeOnTheScreen();
  expect(screen.queryByText('Power cut')).not.toBeOnTheScreen();
});

test('clears a filter without results on "Show all alarms"', async () => {
  mockAlarmRoutes([CAR_ALARM]);
  await renderApp('/alarms?deviceId=pet-1', { devices });

  fireEvent.press(await screen.findByRole('button', { name: 'Show all alarms' }));

  expect(await screen.findByText('Power cut')).toBeOnTheScreen();
});

test('marks only the filtered alarms read', async () => {
  const routes = mockAlarmRoutes([CAR_ALARM, PET_ALARM]);
  await renderApp('/alarms?deviceId=pet-1', { devices });
  await screen.findByRole('tab', { name: 'Alarms, 2 unread' });
  await screen.findByText('Left Garden');

  fireEvent.press(screen.getByRole('button', { name: 'Mark all read' }));

  expect(await screen.findByRole('tab', { name: 'Alarms, 1 unread' })).toBeOnTheScreen();
  expect(routes.listUnreadIds()).toEqual(['car-alarm']);
});

test('shows an error when marking all read fails', async () => {
  mockAlarmRoutes([CAR_ALARM]);
  mockError('post', '/alarms/mark-read', 500, 'internal_error');
  await renderApp('/alarms');
  await screen.findByText('Power cut');

  fireEvent.press(screen.getByRole('button', { name: 'Mark all read' }));

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

test('requests the next page with its cursor at the end of the list', async () => {
  const getPage = mockRoute('get', '/alarms', ({ query }) =>
    query.cursor ? { items: [PET_ALARM], nextCursor: null } : { items: [CAR_ALARM], nextCursor: 'page-2' },
  );

  await renderApp('/alarms', { devices });

  expect(await screen.findByText('Left Garden')).toBeOnTheScreen();
  expect(getPage.mock.calls.map(([{ query }]) => query.cursor)).toEqual([undefined, 'page-2']);
});

test('renders only the visible part of 5,000 alarms', async () => {
  const items = Array.from({ length: 5000 }, (_, index) => createAlarm({ id: `alarm-${index}` }));
  mockRoute('get', '/alarms', { items, nextCursor: null });

  await renderApp('/alarms');

  expect((await screen.findAllByText('Vibration')).length).toBeLessThan(40);
});

test('shows the alarm of a server event', async () => {
  const routes = mockAlarmRoutes();
  await renderApp('/alarms');
  await screen.findByText('All quiet');

  emitServerEvent({ type: 'alarm', deviceId: 'vehicle-1', payload: routes.addAlarm(CAR_ALARM) });

  expect(await screen.findByText('Power cut', {}, { timeout: 5000 })).toBeOnTheScreen();
});

test('offers to bind a device to an account without one', async () => {
  mockAlarmRoutes();

  await renderApp('/alarms', { devices: [] });

  await screen.findByText('No alarms yet');
  expect(screen.getByRole('button', { name: 'Bind a device' })).toBeEnabled();
});

test('loads the feed on "Try again" after an error', async () => {
  await renderApp('/alarms');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockAlarmRoutes([CAR_ALARM]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Power cut')).toBeOnTheScreen();
});

test('disables "Mark all read" while offline', async () => {
  mockAlarmRoutes([CAR_ALARM]);
  await renderApp('/alarms');
  await screen.findByText('Power cut');

  disconnectPhone();

  expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
});

test('filters the saved feed while offline', async () => {
  mockAlarmRoutes([CAR_ALARM, PET_ALARM]);
  await renderApp('/alarms', { devices });
  await screen.findByText('Power cut');
  disconnectPhone();

  fireEvent.press(screen.getByRole('button', { name: 'All devices' }));
  fireEvent.press(await screen.findByRole('radio', { name: /Pixel/ }));

  await waitFor(() => expect(screen.queryByText('Power cut')).not.toBeOnTheScreen());
  expect(screen.getByText('Left Garden')).toBeOnTheScreen();
});

test('prompts for the notification permission after it was denied', async () => {
  const services = createFakeServices();
  services.setPermission('notifications', 'blocked');

  await renderApp('/alarms', { services });

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

test("opens the device's alarms from its tile, which counts only them", async () => {
  mockAlarmRoutes([CAR_ALARM, PET_ALARM]);
  await renderApp('/devices/pet-1', { devices });

  fireEvent.press(await screen.findByRole('button', { name: 'Alarms, 1 unread' }));

  expect(await screen.findByText('Left Garden')).toBeOnTheScreen();
  expect(screen.queryByText('Power cut')).not.toBeOnTheScreen();
});
