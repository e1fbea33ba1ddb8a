import { Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { useTheme } from '@/theme';

/** A stack whose screens draw their own headers. */
export function PlainStack(props: ComponentProps<typeof Stack>): ReactNode {
  const contentStyle = { backgroundColor: useTheme().colors.background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }} {...props} />;
}
