import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from '@/theme';

export type ThemePreference = ColorScheme | 'system';

/** Settings of this phone. The account's settings are on the server. */
export const usePreferencesStore = create<{ theme: ThemePreference }>()(
  persist((): { theme: ThemePreference } => ({ theme: 'system' }), {
    name: 'keepsight.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
