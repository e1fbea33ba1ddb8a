import Constants from 'expo-constants';

const DEFAULT_API_PORT = '8000';

/** The API runs on the computer that served this bundle. Only a development build has `hostUri`. */
export function getDevApiUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  const host = hostUri ? new URL(`http://${hostUri}`).hostname : window.location.hostname;
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
