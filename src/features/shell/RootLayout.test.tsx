import { act, screen } from '@testing-library/react-native';

import { startSession } from '@/stores/session';
import { createFakeServices } from '@test/fakes/services';
import { renderApp } from '@test/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a link shows the sign-in screen while signed out', async () => {
  await renderApp('/invites/invite-1', { isSignedIn: false });

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('signing in after a link opens the device list', async () => {
  await renderApp('/invites/invite-1', { isSignedIn: false });
  await screen.findByRole('button', { name: 'Send code' });

  act(() => startSession('test-token'));

  expect(await screen.findByText('Family car')).toBeOnTheScreen();
});

test('a render error shows the crash screen', async () => {
  // React logs the error that this test throws.
  jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  services.MapView = () => {
    throw new Error('MapView failed');
  };

  await renderApp('/', { services });

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
