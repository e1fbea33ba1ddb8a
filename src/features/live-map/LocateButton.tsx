import { useEffect, type ReactNode } from 'react';

import type { Device } from '@/api/types';
import { Button } from '@/components/Button';
import { showErrorToast, showToast } from '@/components/toast';
import { isCommandPending, useCommands, useSendCommand } from '@/features/commands/queries';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { useIsOnline } from '@/stores/connectivity';

export function LocateButton({ device, variant }: { device: Device; variant: 'primary' | 'secondary' }): ReactNode {
  const isOnline = useIsOnline();
  const sendCommand = useSendCommand(device.id);
  const command = useCommands(device.id).data?.find(({ id }) => id === sendCommand.data?.id);
  const state = command?.state;
  const { noun } = DEVICE_TYPES[device.type];
  const isLocating = sendCommand.isPending || (device.online && command !== undefined && isCommandPending(command));

  useEffect(() => {
    if (state === 'acked') showToast(`The ${noun} answered. Its location updates as soon as it has GPS.`);
    if (state === 'failed') showToast(`The ${noun} couldn't send its location.`, 'danger');
    if (state === 'expired') showToast(`The ${noun} didn't answer.`, 'danger');
  }, [state, noun]);

  function requestLocation(): void {
    sendCommand.mutate(
      { kind: 'locate' },
      {
        onSuccess: () => {
          if (!device.online) showToast(`The ${noun} is offline. We'll ask if it's back within 10 minutes.`, 'warning');
        },
        onError: (error) => showErrorToast(error),
      },
    );
  }

  return (
    <Button
      label={isLocating ? 'Locating…' : 'Locate now'}
      icon="locate"
      variant={variant}
      isLoading={isLocating}
      isDisabled={!isOnline}
      onPress={requestLocation}
    />
  );
}
