import { Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { useTheme } from '@/theme';

/** A stack whose screens draw their own headers. */
export function PlainStack(props: ComponentProps<typeof Stack>): ReactNode {
  const contentStyle = { backgroundColor: useTheme().colors.background };
  // From iOS 26, a swipe anywhere goes back by default, which competes with a map's pan and with the scrubber.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, contentStyle }} {...props} />;
}
