import { act, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { useConnectivityStore } from '@/stores/connectivity';
import { createAlarm, mockAlarmRoutes, NO_FIX } from '@test/alarmFactories';
import { createDevice, createPosition } from '@test/factories';
import { mockUnreachableServer } from '@test/mockApi';
import { emitServerEvent, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

const SOS = createAlarm({ id: 'sos-1', type: 'sos', deviceType: 'watch' });
const devices = [createDevice({ type: 'watch', lastPosition: null })];

function waitForAlertToClose(): Promise<void> {
  return waitFor(() => expect(screen.queryByText('Mila needs help')).not.toBeOnTheScreen());
}

test('opens on launch while an SOS is unread, and leaves it unread', async () => {
  const routes = mockAlarmRoutes([SOS]);

  await renderApp('/', { devices });

  expect(await screen.findByText('Mila needs help')).toBeOnTheScreen();
  expect(routes.listUnreadIds()).toEqual(['sos-1']);
});

test('opens when an SOS arrives', async () => {
  const routes = mockAlarmRoutes();
  await renderApp('/alarms', { devices });
  await screen.findByText('All quiet');

  emitServerEvent({ type: 'alarm', deviceId: 'watch-1', payload: routes.addAlarm(SOS) });

  expect(await screen.findByText('Mila needs help', {}, { timeout: 5000 })).toBeOnTheScreen();
});

test('marks every SOS of the device read on "I\'ve seen this"', async () => {
  const routes = mockAlarmRoutes([SOS, { ...SOS, id: 'sos-0' }, { ...SOS, id: 'battery', type: 'lowBattery' }]);
  await renderApp('/', { devices });

  await pressButton("I've seen this");

  await waitForAlertToClose();
  await waitFor(() => expect(routes.listUnreadIds()).toEqual(['battery']));
});

test("opens another device's unread SOS after the first is acknowledged", async () => {
  mockAlarmRoutes([SOS, createAlarm({ id: 'sos-0', type: 'sos' })]);
  await renderApp('/', { devices: [...devices, createDevice()] });

  await pressButton("I've seen this");

  expect(await screen.findByText('SOS from Family car')).toBeOnTheScreen();
});

test("dials the watch's SIM number", async () => {
  mockAlarmRoutes([SOS]);
  await renderApp('/', { devices });

  await pressButton('Call Mila');

  await screen.findByRole('button', { name: 'Close' });
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+4915112345678');
});

test('opens directions to the last position', async () => {
  mockAlarmRoutes([SOS]);
  await renderApp('/', { devices });

  await pressButton('Directions');

  await screen.findByRole('button', { name: 'Close' });
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://maps.apple.com/?daddr=50.0072,10');
});

test("offers a viewer no call to a tracker's masked number", async () => {
  mockAlarmRoutes([createAlarm({ type: 'sos' })]);

  await renderApp('/', { devices: [createDevice({ role: 'viewer' })] });

  await screen.findByText('SOS from Family car');
  expect(screen.queryByRole('button', { name: /^Call/ })).not.toBeOnTheScreen();
});

test('marks a position from before the SOS as the last known one', async () => {
  mockAlarmRoutes([{ ...SOS, fixAt: '2027-01-04T07:52:00Z', fixFreshness: 'stale' }]);

  await renderApp('/', { devices });

  expect(await screen.findByText(/^Last known location, .* 07:52$/)).toBeOnTheScreen();
});

test('shows the first position that arrives after an SOS without a fix', async () => {
  mockAlarmRoutes([{ ...SOS, ...NO_FIX }]);
  await renderApp('/', { devices });
  await screen.findByText('No location yet');
  await screen.findByRole('button', { name: 'Call Mila' });

  emitServerEvent({ type: 'position', deviceId: 'watch-1', payload: createPosition({ lat: 50.02 }) });

  expect(await screen.findByTestId('map-marker-sos')).toHaveProp('coordinate', { lat: 50.02, lon: 10 });
});

test('closes while offline and leaves the SOS unread', async () => {
  mockAlarmRoutes([SOS]);
  await renderApp('/', { devices });
  await screen.findByText('Mila needs help');
  mockUnreachableServer();
  act(() => useConnectivityStore.setState({ hasNetwork: false }));

  await pressButton('Close');

  await waitForAlertToClose();
  expect(screen.getByRole('tab', { name: 'Alarms, 1 unread' })).toBeOnTheScreen();
});
