import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSignOut } from '@/features/auth/queries';
import { usePreferencesStore } from '@/stores/preferences';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

export function SettingsScreen(): ReactNode {
  const theme = usePreferencesStore((state) => state.theme);
  const signOut = useSignOut();
  return (
    <Screen isTab title="Settings">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => usePreferencesStore.setState({ theme: value })}
      />
      <RowGroup>
        <ListRow icon="log-out" title="Sign out" onPress={() => signOut.mutate()} />
      </RowGroup>
    </Screen>
  );
}
