import type { IconName } from '@/components/Icon';
import type { Units } from '@/lib/units';
import type { ThemePreference } from '@/stores/preferences';

export const UNIT_OPTIONS: Record<Units, { label: string; description: string }> = {
  metric: { label: 'Metric', description: 'Kilometers, meters and km/h' },
  imperial: { label: 'Imperial', description: 'Miles, feet and mph' },
};

export const THEME_OPTIONS: Record<ThemePreference, { label: string; description: string; icon: IconName }> = {
  system: { label: 'System', description: 'Follows your phone', icon: 'phone-portrait' },
  dark: { label: 'Dark', description: 'Easy on the eyes at night', icon: 'moon' },
  light: { label: 'Light', description: 'Clearest in sunlight', icon: 'sunny' },
};
