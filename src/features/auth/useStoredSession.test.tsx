import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { mockError, mockUnreachableServer } from '@test/mockApi';
import { renderApp } from '@test/renderApp';

async function readSavedData() {
  return (await AsyncStorage.getItem('keepsight.queries')) ?? '';
}

async function renderWithSavedData() {
  const services = await renderApp('/');
  await waitFor(async () => expect(await readSavedData()).toContain('Family car'));
  return services;
}

async function revokeToken() {
  mockError('get', '/devices', 401, 'unauthenticated');
  await act(() => queryClient.refetchQueries());
  await screen.findByRole('button', { name: 'Send code' });
}

test('a 401 erases the saved data', async () => {
  await renderWithSavedData();

  await revokeToken();

  await waitFor(async () => expect(await readSavedData()).not.toContain('Family car'));
});

test('a 401 erases the token and the downloaded media', async () => {
  const services = await renderWithSavedData();

  await revokeToken();

  expect(await services.tokenStorage.load()).toBeNull();
  expect(services.files.clearCache).toHaveBeenCalled();
});

test('an unreachable server leaves the saved data in place', async () => {
  await renderWithSavedData();

  mockUnreachableServer();
  await act(() => queryClient.refetchQueries());
  await screen.findByText('Offline — showing saved data');

  expect(await readSavedData()).toContain('Family car');
});
