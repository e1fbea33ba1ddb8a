import { useIsFocused } from 'expo-router';

import { useIsForeground } from './useIsForeground';

/** False while another screen covers the calling one, and while the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
