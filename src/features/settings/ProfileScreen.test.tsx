import { screen } from '@testing-library/react-native';

import { createUser } from '@test/factories';
import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

async function submitPhoneNumberAndCode(): Promise<void> {
  mockRoute('post', '/auth/code', {});
  await pressButton(/Add a phone number/);
  await fillField('Phone number', '0049 (151) 123-456-78');
  await pressButton('Send code');
  await fillField('6-digit code', '123 456');
}

test('shows a saved name in Settings', async () => {
  mockRoute('patch', '/me', ({ body }) => createUser(body as object));
  await renderApp('/settings');
  await pressButton(/anna@example.com/);

  await fillField('Your name', ' Мама ');
  await pressButton('Save');

  expect(await screen.findByText('Мама')).toBeOnTheScreen();
});

test('keeps the typed name after a failed save', async () => {
  mockError('patch', '/me', 500, 'internal_error');
  await renderApp('/settings/profile');

  await fillField('Your name', 'Mum');
  await pressButton('Save');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Mum');
});

test('adds a typed phone number with a pasted code', async () => {
  const route = mockRoute('post', '/me/addresses', createUser({ phone: '+4915112345678' }));
  await renderApp('/settings/profile');

  await submitPhoneNumberAndCode();

  expect(await screen.findByText('+49 1511 2345678')).toBeOnTheScreen();
  expect(route.mock.lastCall?.[0].body).toEqual({ emailOrPhone: '+4915112345678', code: '123456' });
});

test.each([
  [422, 'wrong_code', /That code isn't right/],
  [409, 'address_taken', /Another Keepsight account/],
])('shows %d %s beside the code', async (status, code, expected) => {
  mockError('post', '/me/addresses', status, code);
  await renderApp('/settings/profile');

  await submitPhoneNumberAndCode();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('refuses a phone number as an e-mail address', async () => {
  await renderApp('/settings/address?kind=email');

  await fillField('E-mail address', '+4915112345678');
  await pressButton('Send code');

  expect(await screen.findByText('Enter an e-mail address.')).toBeOnTheScreen();
});
