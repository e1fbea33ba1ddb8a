import type { ReactNode } from 'react';

import type { Command, Device } from '@/api/types';
import { Banner, type BannerProps } from '@/components/Banner';
import { showErrorToast } from '@/components/toast';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { formatMoment } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';

import { isCommandPending, useLatestCommand, useSendCommand } from './queries';

type SyncKind = 'syncNumbers' | 'classMode' | 'syncTimeZone';

function describeSync(command: Command, device: Device, now: number): BannerProps & { canResend?: boolean } {
  const { noun } = DEVICE_TYPES[device.type];
  if (command.state === 'acked') {
    const message = `Confirmed ${formatMoment(command.ackAt ?? command.createdAt, now)}`;
    return { tone: 'success', title: `Saved on the ${noun}`, message };
  }
  if (command.error === 'unsupported' && device.type === 'vehicle') {
    const message = "It doesn't support a list of numbers, so other callers aren't blocked.";
    return { tone: 'danger', title: "This tracker can't filter callers", message, canResend: true };
  }
  if (command.state === 'failed') {
    const message = command.error === 'cancelled' ? 'Sending was cancelled.' : `The ${noun} refused the change.`;
    return { tone: 'danger', title: `Not saved on the ${noun}`, message, canResend: true };
  }
  if (!device.online) {
    const message = "It's offline, and gets the change when it reconnects.";
    return { tone: 'warning', icon: 'cloud-offline', title: `Not on the ${noun} yet`, message };
  }
  if (isCommandPending(command)) {
    return { icon: 'sync', title: `Sending to the ${noun}…`, message: 'This usually takes a few seconds.' };
  }
  return { tone: 'warning', title: `Not on the ${noun} yet`, message: "It didn't answer.", canResend: true };
}

/** Whether the latest change of the desired-state `kind` has not reached the device. */
export function useIsOutOfSync(deviceId: string, kind: SyncKind): boolean {
  const command = useLatestCommand(deviceId, kind);
  return command !== undefined && command.state !== 'acked';
}

interface Props {
  device: Device;
  kind: SyncKind;
  /** Names the setting when it is not the screen's own. */
  subject?: string;
}

/** Says whether `device` has the current value of the desired-state `kind`. */
export function SyncBanner({ device, kind, subject }: Props): ReactNode {
  const isOnline = useIsOnline();
  const now = useNow(60_000);
  const command = useLatestCommand(device.id, kind);
  const sendCommand = useSendCommand(device.id);
  if (!command) return null;
  const { canResend, title, ...bannerProps } = describeSync(command, device, now);
  const action = {
    label: 'Send again',
    isDisabled: !isOnline || sendCommand.isPending,
    onPress: () => sendCommand.mutate({ kind }, { onError: (error) => showErrorToast(error) }),
  };
  return (
    <Banner
      {...bannerProps}
      title={subject ? `${subject} · ${title}` : title}
      action={canResend && device.role === 'owner' ? action : undefined}
    />
  );
}
