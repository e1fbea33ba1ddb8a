import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270111 });
configure({ asyncUtilTimeout: 15_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: true }],
  getLocales: () => [{ regionCode: 'DE' }],
}));
jest.mock('@tanstack/query-async-storage-persister', () => {
  const { createAsyncStoragePersister } = jest.requireActual('@tanstack/query-async-storage-persister');
  // The throttle would move a write into the next test, and would wait for hours after a test has set the clock back.
  return {
    createAsyncStoragePersister: (options: { storage: Storage; key: string }) => ({
      ...createAsyncStoragePersister(options),
      persistClient: async (client: unknown) => options.storage.setItem(options.key, JSON.stringify(client)),
    }),
  };
});
