import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { RadioRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { DEVICE_TYPE_NAMES, DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { usePreferencesStore, type ThemePreference } from '@/stores/preferences';
import { defineStyles, radii, space, ThemeProvider, useTheme } from '@/theme';

import { THEME_OPTIONS } from './options';

/** A miniature of the device list. */
function ThemePreview({ isActive }: { isActive: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.preview, isActive && styles.activePreview]}>
      {DEVICE_TYPE_NAMES.map((type) => (
        <View key={type} style={styles.previewRow}>
          <IconTile name={DEVICE_TYPES[type].icon} color={type} size={28} />
          <View style={styles.previewLines}>
            <View style={styles.titleLine} />
            <View style={styles.captionLine} />
          </View>
        </View>
      ))}
    </View>
  );
}

export function AppearanceScreen(): ReactNode {
  const styles = useStyles();
  const activeScheme = useTheme().scheme;
  const theme = usePreferencesStore((state) => state.theme);
  return (
    <Screen title="Appearance" subtitle="For this phone only">
      <View aria-hidden style={styles.previews}>
        {(['dark', 'light'] as const).map((scheme) => (
          <ThemeProvider key={scheme} scheme={scheme}>
            <ThemePreview isActive={scheme === activeScheme} />
          </ThemeProvider>
        ))}
      </View>
      <RowGroup>
        {(Object.keys(THEME_OPTIONS) as ThemePreference[]).map((option) => (
          <RadioRow
            key={option}
            icon={THEME_OPTIONS[option].icon}
            title={THEME_OPTIONS[option].label}
            subtitle={THEME_OPTIONS[option].description}
            isSelected={option === theme}
            onSelect={() => usePreferencesStore.setState({ theme: option })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const useStyles = defineStyles((colors) => ({
  previews: { flexDirection: 'row', gap: space.md },
  preview: {
    flex: 1,
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  activePreview: { borderColor: colors.accent },
  previewRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  previewLines: { flex: 1, gap: space.xs + 1 },
  titleLine: { width: '80%', height: 5, borderRadius: radii.round, backgroundColor: colors.textMuted },
  captionLine: { width: '50%', height: 5, borderRadius: radii.round, backgroundColor: colors.border },
}));
