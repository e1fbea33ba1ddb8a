import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferences';
import { createUser } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';

function mockProfileUpdate(): ReturnType<typeof mockRoute> {
  return mockRoute('patch', '/me', ({ body }) => createUser(body as object));
}

test('mutes an alarm type and keeps the other muted types', async () => {
  const route = mockProfileUpdate();
  await renderApp('/settings/notifications', { user: createUser({ mutedAlarmTypes: ['vibration'] }) });

  fireEvent.press(await screen.findByRole('switch', { name: 'Speeding' }));

  await waitFor(() => expect(route.mock.lastCall?.[0].body).toEqual({ mutedAlarmTypes: ['vibration', 'overspeed'] }));
});

test('reverts a switch whose save fails', async () => {
  mockError('patch', '/me', 500, 'internal_error');
  await renderApp('/settings/notifications');

  fireEvent.press(await screen.findByRole('switch', { name: 'Speeding' }));

  await screen.findByText('Something went wrong. Try again.');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Speeding' })).toBeChecked());
});

test('asks before muting SOS', async () => {
  const route = mockProfileUpdate();
  await renderApp('/settings/notifications');

  fireEvent.press(await screen.findByRole('switch', { name: 'SOS' }));

  expect(await screen.findByText('Turn off SOS notifications?')).toBeOnTheScreen();
  expect(route).not.toHaveBeenCalled();
});

test('disables the switches while offline', async () => {
  await renderApp('/settings/notifications', { isOnline: false });

  expect(await screen.findByRole('switch', { name: 'SOS' })).toBeDisabled();
});

test('flags a refused notification permission', async () => {
  const services = createFakeServices();
  services.setPermission('notifications', 'blocked');

  await renderApp('/settings/notifications', { services });

  expect(await screen.findByText('Notifications are off on this phone')).toBeOnTheScreen();
});

test('converts the example to the chosen units', async () => {
  mockProfileUpdate();
  await renderApp('/settings/units');

  fireEvent.press(await screen.findByRole('radio', { name: /Imperial/ }));

  expect(await screen.findByLabelText('Speed: 30 mph')).toBeOnTheScreen();
});

test('changes the theme while offline', async () => {
  await renderApp('/settings/appearance', { isOnline: false });

  fireEvent.press(await screen.findByRole('radio', { name: /Light/ }));

  expect(usePreferencesStore.getState().theme).toBe('light');
});
