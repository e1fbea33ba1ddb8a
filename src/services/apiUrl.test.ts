import Constants from 'expo-constants';

import { resolveApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: null }));

test('prefers the configured address', () => {
  Object.assign(Constants, { expoConfig: { extra: { apiUrl: 'https://api.test/' }, hostUri: 'dev.test:8081' } });

  expect(resolveApiUrl()).toBe('https://api.test');
});

test('uses the host of the dev server in a development build', () => {
  delete process.env.EXPO_PUBLIC_API_PORT;
  Object.assign(Constants, { expoConfig: { extra: {}, hostUri: 'dev.test:8081' } });

  expect(resolveApiUrl()).toBe('http://dev.test:8000');
});

test('names the missing variable in a release build without an address', () => {
  Object.assign(Constants, { expoConfig: { extra: {} } });

  expect(resolveApiUrl).toThrow('API_URL');
});
