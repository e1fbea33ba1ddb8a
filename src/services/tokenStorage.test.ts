import { setItemAsync } from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

test('loads the saved token', async () => {
  await tokenStorage.save('token');

  expect(await tokenStorage.load()).toBe('token');
});

test('loads null after clear', async () => {
  await tokenStorage.save('token');
  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

test('binds the token to this phone', async () => {
  await tokenStorage.save('token');

  expect(jest.mocked(setItemAsync).mock.lastCall?.[2]).toEqual({ keychainAccessible: 'this-device-only' });
});
