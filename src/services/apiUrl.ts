import Constants from 'expo-constants';

const DEFAULT_API_PORT = '8000';

/** Returns the configured address, or else the API on the host of the dev server that served the bundle. */
export function resolveApiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === 'string' && extra.apiUrl) return extra.apiUrl.replace(/\/+$/, '');
  if (!hostUri) throw new Error('extra.apiUrl is empty: set API_URL when building the app');
  const { hostname } = new URL(`http://${hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
