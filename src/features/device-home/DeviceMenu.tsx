import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import type { Device, DeviceType } from '@/api/types';
import { useConfirm } from '@/components/confirmation';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { showErrorToast, showToast } from '@/components/toast';
import { removeCachedDevice, useUnbindDevice } from '@/features/devices/queries';
import { useIsOnline } from '@/stores/connectivity';

const UNBIND_EFFECTS: Record<DeviceType, string> = {
  vehicle:
    'Its history, fences and numbers are deleted, and everyone loses access. If the fuel is cut, it is restored.',
  watch:
    'Its history, chat and schedules are deleted, and everyone loses access. The watch loses its contacts and class times.',
  pet: 'Its history, safe areas and friends are deleted, and everyone loses access.',
};

interface Props {
  device: Device;
  isOpen: boolean;
  onClose: () => void;
}

export function DeviceMenu({ device, isOpen, onClose }: Props): ReactNode {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const unbind = useUnbindDevice(device.id);
  const isOwner = device.role === 'owner';

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  async function handleUnbind(): Promise<void> {
    onClose();
    const message = `${UNBIND_EFFECTS[device.type]} This can't be undone.`;
    if (!(await confirm({ title: `Unbind ${device.name}?`, message, confirmLabel: 'Unbind', isDestructive: true })))
      return;
    unbind.mutate(undefined, {
      onSuccess: () => {
        router.dismissTo('/');
        removeCachedDevice(device.id);
        showToast(`${device.name} was unbound`);
      },
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <Sheet title={device.name} isOpen={isOpen} onClose={onClose}>
      <ListRow
        icon={isOwner ? 'pencil' : 'information-circle'}
        title={isOwner ? 'Rename and settings' : 'Details'}
        subtitle={device.type === 'vehicle' ? 'Name, SIM, time zone and speed limit' : 'Name, SIM and time zone'}
        onPress={() => openScreen(`/devices/${device.id}/details`)}
      />
      <ListRow
        icon="people"
        title={isOwner ? 'Share' : 'Your access'}
        subtitle={isOwner ? 'Invite a co-guardian' : 'Shared with you as a co-guardian'}
        onPress={() => openScreen(`/devices/${device.id}/sharing`)}
      />
      {isOwner && (
        <ListRow
          icon="unlink"
          color="danger"
          title="Unbind"
          trailing={null}
          isDisabled={!isOnline}
          onPress={handleUnbind}
        />
      )}
    </Sheet>
  );
}
