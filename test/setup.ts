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
  // A throttled write of one test would otherwise land in the next, or keep the worker alive.
  return {
    createAsyncStoragePersister: (options: object) => createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});
