import { useState, type ReactNode } from 'react';

import type { Device } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/Sheet';
import { showErrorToast } from '@/components/toast';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { useUpdateDevice } from '@/features/devices/queries';
import { useIsOnline } from '@/stores/connectivity';

const DIALECT_OPTIONS = [
  { value: 'concox', label: 'Standard', description: 'Concox, Jimi and most newer models' },
  { value: 'classic', label: 'Classic', description: 'The original GT06 and its copies' },
] as const;

export function DialectRow({ device }: { device: Device }): ReactNode {
  const isOnline = useIsOnline();
  const update = useUpdateDevice(device.id);
  const [isOpen, setIsOpen] = useState(false);
  // Every watch-protocol unit can ring, and only GT06 units have dialects.
  if (device.role !== 'owner' || device.capabilities.includes('ring')) return null;
  return (
    <>
      <RowGroup note={`If the ${DEVICE_TYPES[device.type].noun} refuses or ignores commands, try the other set.`}>
        <ListRow
          icon="code-slash"
          title="Command set"
          subtitle={DIALECT_OPTIONS.find(({ value }) => value === device.commandDialect)?.label}
          isDisabled={!isOnline || update.isPending}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <OptionSheet
        title="Command set"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={DIALECT_OPTIONS}
        value={device.commandDialect}
        onChange={(commandDialect) => update.mutate({ commandDialect }, { onError: (error) => showErrorToast(error) })}
      />
    </>
  );
}
