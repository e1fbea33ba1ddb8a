import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '@test/factories';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';

async function submitAddress(address: string) {
  fireEvent.changeText(await screen.findByLabelText('E-mail or phone number'), address);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function submitCode(code: string) {
  mockRoute('post', '/auth/code', {});
  await submitAddress('anna@example.com');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

test('sends a signed-out user from a device link to Sign in', async () => {
  await renderApp('/devices/vehicle-1', { isSignedIn: false });

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('stores the token and opens Devices after the right code', async () => {
  mockRoute('post', '/auth/verify', { token: 'new-token', user: createUser() });
  const services = await renderApp('/sign-in', { isSignedIn: false, devices: [] });

  await submitCode('123 456');

  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
  expect(services.tokenStorage.save).toHaveBeenCalledWith('new-token');
});

test('shows a wrong code inline', async () => {
  mockError('post', '/auth/verify', 401, 'wrong_code');
  await renderApp('/sign-in', { isSignedIn: false });

  await submitCode('123456');

  expect(await screen.findByText("That code isn't right, or it has expired.")).toBeOnTheScreen();
});

test('says how long a locked address must wait', async () => {
  mockError('post', '/auth/verify', 429, 'address_locked', { retryAfterS: 900 });
  await renderApp('/sign-in', { isSignedIn: false });

  await submitCode('123456');

  expect(await screen.findByText('Too many wrong codes. Try again in 15 min.')).toBeOnTheScreen();
});

test('suggests e-mail when the server cannot send an SMS', async () => {
  mockError('post', '/auth/code', 503, 'sms_unavailable');
  await renderApp('/sign-in', { isSignedIn: false });

  await submitAddress('0151 12345678');

  expect(await screen.findByText(/Use an e-mail address instead/)).toBeOnTheScreen();
});
