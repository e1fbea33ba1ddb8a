import { screen, waitFor } from '@testing-library/react-native';

import { createUser } from '@test/factories';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

test('shows the current value of a setting as its subtitle', async () => {
  await renderApp('/settings', { user: createUser({ units: 'imperial', mutedAlarmTypes: ['overspeed'] }) });

  expect(await screen.findByText('Miles, feet and mph')).toBeOnTheScreen();
  expect(screen.getByText('1 alarm type off')).toBeOnTheScreen();
});

test('signs out on this phone while offline', async () => {
  const services = await renderApp('/settings', { isOnline: false });

  await pressButton('Sign out');
  await pressButton('Sign out');

  await waitFor(() => expect(services.tokenStorage.clear).toHaveBeenCalled());
});

test('signs out everywhere after a confirmation', async () => {
  const route = mockRoute('post', '/auth/sign-out-everywhere', {});
  await renderApp('/settings');

  await pressButton(/Sign out everywhere/);
  await pressButton('Sign out all');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(route).toHaveBeenCalledTimes(1);
});

test('stays signed in when signing out everywhere fails', async () => {
  mockError('post', '/auth/sign-out-everywhere', 500, 'internal_error');
  const services = await renderApp('/settings');

  await pressButton(/Sign out everywhere/);
  await pressButton('Sign out all');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(services.tokenStorage.clear).not.toHaveBeenCalled();
});
