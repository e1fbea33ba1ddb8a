import { router } from 'expo-router';

/** Goes back, or to the device list when a link opened the current screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
