import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { useStoredSession } from '@/features/auth/useStoredSession';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, JetBrainsMono_500Medium, ...Ionicons.font };

/** Keeps the splash screen up until the fonts, the session and the saved data are loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isCacheRestored = !useIsRestoring();
  const isSessionRestored = useStoredSession();
  const isReady = (areFontsLoaded || fontError !== null) && isCacheRestored && isSessionRestored;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady ? children : null;
}
