import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/states';
import { BindButton } from '@/features/devices/BindButton';

interface Props {
  hasDevices: boolean;
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function EmptyFeed({ hasDevices, isFiltered, onClearFilter }: Props): ReactNode {
  if (!hasDevices) {
    return (
      <EmptyState
        icon="notifications"
        title="No alarms yet"
        message="Bind a tracker, a watch or a collar, and its alarms will appear here."
      >
        <BindButton />
      </EmptyState>
    );
  }
  if (isFiltered) {
    return (
      <EmptyState icon="funnel" title="No alarms match" message="Nothing has been reported for these filters.">
        <Button label="Show all alarms" variant="secondary" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="shield-checkmark"
      color="success"
      title="All quiet"
      message="An SOS, a low battery or leaving an area you have set will appear here."
    >
      <Button label="Go to Devices" variant="secondary" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}
