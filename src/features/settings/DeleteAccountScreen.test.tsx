import { screen, waitFor } from '@testing-library/react-native';

import { mockError, mockRoute } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

const FIELD_LABEL = 'Type DELETE to confirm';

test.each(['', 'DELET', 'delete'])('keeps the button disabled for "%s"', async (text) => {
  await renderApp('/settings/delete-account');

  await fillField(FIELD_LABEL, text);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('keeps the button disabled while offline', async () => {
  await renderApp('/settings/delete-account', { isOnline: false });

  await fillField(FIELD_LABEL, 'DELETE');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('erases the token and the downloads after the deletion', async () => {
  mockRoute('delete', '/me', {});
  const services = await renderApp('/settings/delete-account');

  await fillField(FIELD_LABEL, 'DELETE ');
  await pressButton('Delete my account');

  await waitFor(() => expect(services.tokenStorage.clear).toHaveBeenCalled());
  expect(services.files.clearCache).toHaveBeenCalled();
});

test('shows a failed deletion', async () => {
  mockError('delete', '/me', 500, 'internal_error');
  await renderApp('/settings/delete-account');

  await fillField(FIELD_LABEL, 'DELETE');
  await pressButton('Delete my account');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});
