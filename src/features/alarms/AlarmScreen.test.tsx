import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createAlarm, mockAlarmRoutes, NO_FIX } from '@test/alarmFactories';
import { createDevice } from '@test/factories';
import { mockError } from '@test/mockApi';
import { renderApp } from '@test/renderApp';

const PET_EXIT = createAlarm({ deviceType: 'pet', type: 'fenceOut', placeName: 'Garden' });

afterEach(() => jest.restoreAllMocks());

test("opens the map at the alarm's position on a tap in the feed", async () => {
  mockAlarmRoutes([createAlarm()]);
  await renderApp('/alarms');

  fireEvent.press(await screen.findByText('Vibration'));

  expect(await screen.findByTestId('map-marker-alarm')).toHaveProp('coordinate', { lat: 50.0072, lon: 10 });
});

test('marks the opened alarm read, and no other', async () => {
  const routes = mockAlarmRoutes([createAlarm(), createAlarm({ id: 'alarm-2', type: 'powerCut' })]);
  await renderApp('/alarms');

  fireEvent.press(await screen.findByText('Vibration'));
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Alarms, 1 unread' })).toBeOnTheScreen();
  expect(routes.listUnreadIds()).toEqual(['alarm-2']);
});

test('says when the position is only the last known one', async () => {
  mockAlarmRoutes([createAlarm({ fixAt: '2027-01-04T07:52:00Z', fixFreshness: 'stale' })]);

  await renderApp('/alarms/alarm-1');

  expect(await screen.findByText(/^It is from .* 07:52\. Family car may have been somewhere else/)).toBeOnTheScreen();
});

test('shows no map for an alarm without a position', async () => {
  mockAlarmRoutes([createAlarm(NO_FIX)]);

  await renderApp('/alarms/alarm-1');

  expect(await screen.findByText('No location')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-marker-alarm')).not.toBeOnTheScreen();
});

test("offers lost mode for a pet's exit from its safe area", async () => {
  mockAlarmRoutes([PET_EXIT]);
  await renderApp('/alarms/alarm-1', { devices: [createDevice({ type: 'pet' })] });
  const navigate = jest.spyOn(router, 'navigate').mockImplementation();

  fireEvent.press(await screen.findByRole('button', { name: 'Find Pixel with lost mode' }));

  expect(navigate).toHaveBeenCalledWith('/devices/pet-1/lost-mode');
});

test('hides lost mode from a viewer', async () => {
  mockAlarmRoutes([PET_EXIT]);

  await renderApp('/alarms/alarm-1', { devices: [createDevice({ type: 'pet', role: 'viewer' })] });

  await screen.findByText('Pixel got out of Garden.');
  expect(screen.queryByRole('button', { name: /lost mode/ })).not.toBeOnTheScreen();
});

test('explains an alarm that is no longer available', async () => {
  mockError('get', '/alarms/alarm-1', 404, 'not_found');

  await renderApp('/alarms/alarm-1');

  expect(await screen.findByText('This alarm is no longer available')).toBeOnTheScreen();
});
