import { act, screen, waitFor } from '@testing-library/react-native';

import type { User } from '@/api/types';
import { endSession } from '@/stores/session';
import { createAlarm, mockAlarmRoutes } from '@test/alarmFactories';
import { createUser } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { renderApp } from '@test/renderApp';

const FENCE_EXIT = createAlarm({ type: 'fenceOut', placeName: 'Home' });

async function renderEmptyFeed(user?: User) {
  const routes = mockAlarmRoutes();
  const services = await renderApp('/alarms', { user });
  await screen.findByText('All quiet');
  return { routes, services };
}

test('registers the session token with the PushGateway', async () => {
  const { services } = await renderEmptyFeed();

  expect(services.pushGateway.register.mock.calls).toEqual([['test-token']]);
});

test('stops the PushGateway on sign-out', async () => {
  const { services } = await renderEmptyFeed();

  act(() => endSession());

  await waitFor(() => expect(services.pushGateway.register).toHaveBeenLastCalledWith(null));
});

test('shows a notification for a pushed alarm', async () => {
  const { services } = await renderEmptyFeed();

  services.emitAlarm(FENCE_EXIT);

  expect(services.notifications.show.mock.calls).toEqual([
    [{ id: 'alarm-1', title: 'Family car · Left Home', body: 'Family car left Home.', href: '/alarms/alarm-1' }],
  ]);
});

test('lists an alarm of a muted type without a notification', async () => {
  const { routes, services } = await renderEmptyFeed(createUser({ mutedAlarmTypes: ['fenceOut'] }));

  services.emitAlarm(routes.addAlarm(FENCE_EXIT));

  await screen.findByText('Left Home');
  expect(services.notifications.show).not.toHaveBeenCalled();
});

test('refreshes once for a burst of alarms', async () => {
  const { routes, services } = await renderEmptyFeed();
  routes.getUnread.mockClear();

  const alarms = Array.from({ length: 20 }, (_, index) => routes.addAlarm(createAlarm({ id: `alarm-${index}` })));
  alarms.forEach(services.emitAlarm);

  await screen.findByRole('tab', { name: 'Alarms, 20 unread' });
  expect(routes.getUnread).toHaveBeenCalledTimes(1);
});

test('opens the alarm on a tap on its notification', async () => {
  const { routes, services } = await renderEmptyFeed();
  routes.addAlarm(FENCE_EXIT);

  services.openNotification('/alarms/alarm-1');

  expect(await screen.findByText('Family car left Home.')).toBeOnTheScreen();
});

test('opens the alarm whose notification launched the app', async () => {
  mockAlarmRoutes([FENCE_EXIT]);
  const services = createFakeServices();
  services.notifications.onOpen.mockImplementation((listener) => {
    listener('/alarms/alarm-1');
    return () => {};
  });

  await renderApp('/', { services });

  expect(await screen.findByText('Family car left Home.')).toBeOnTheScreen();
});

test('requests the notification permission once the user has a device', async () => {
  const services = createFakeServices();
  services.setPermission('notifications', 'undetermined', 'denied');

  await renderApp('/alarms', { services });

  await screen.findByText('Notifications are off');
  expect(services.permissions.notifications.request).toHaveBeenCalledTimes(1);
});

test('does not request the notification permission without a device', async () => {
  const services = createFakeServices();
  services.setPermission('notifications', 'undetermined');

  await renderApp('/', { services, devices: [] });

  await screen.findByText('No devices yet');
  expect(services.permissions.notifications.request).not.toHaveBeenCalled();
});
