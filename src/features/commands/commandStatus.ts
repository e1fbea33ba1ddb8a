import type { Command, Device } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import type { Units } from '@/lib/units';
import type { ColorName } from '@/theme';

import { formatMaxCutSpeed } from './controls';

interface CommandStatus {
  label: 'Pending' | 'Done' | 'Failed' | 'Expired' | 'Cancelled' | 'Replaced';
  reason: string;
  color: ColorName;
  icon: IconName;
}

export function getCommandStatus(command: Command, device: Device, units: Units): CommandStatus {
  const { noun } = DEVICE_TYPES[device.type];
  switch (command.state) {
    case 'queued':
    case 'sent':
      return { label: 'Pending', reason: getPendingReason(command, device, units), color: 'accent', icon: 'time' };
    case 'acked':
      return { label: 'Done', reason: `The ${noun} confirmed it`, color: 'success', icon: 'checkmark-circle' };
    case 'expired':
      return { label: 'Expired', reason: getExpiryReason(command, noun), color: 'warning', icon: 'hourglass' };
    case 'failed':
      return getFailureStatus(command, noun);
  }
}

function getPendingReason({ state, holdReason }: Command, device: Device, units: Units): string {
  const { noun } = DEVICE_TYPES[device.type];
  if (holdReason === 'deferredByDevice') return `Not cut yet. The ${noun} waits until it's safe`;
  if (state === 'sent') return `Sent, waiting for the ${noun}`;
  if (!device.online) return `Waiting for the ${noun} to reconnect`;
  if (holdReason === 'tooFast') return `Waiting for the vehicle to slow to ${formatMaxCutSpeed(units)}`;
  return holdReason === 'awaitingFix' ? 'Waiting for GPS to confirm a safe speed' : `Sending to the ${noun}`;
}

function getExpiryReason({ kind, holdReason, sentAt }: Command, noun: string): string {
  if (holdReason === 'deferredByDevice') return `The ${noun} may still carry it out`;
  if (holdReason === 'tooFast') return 'Not sent: the vehicle was too fast';
  if (holdReason === 'awaitingFix') return "Not sent: GPS couldn't confirm a safe speed";
  if (kind === 'setInterval') return `Will be sent when the ${noun} reconnects`;
  return sentAt ? `The ${noun} didn't answer` : `Not sent: the ${noun} was offline`;
}

function getFailureStatus({ error }: Command, noun: string): CommandStatus {
  if (error === 'cancelled') {
    return { label: 'Cancelled', reason: 'Not carried out', color: 'textMuted', icon: 'close-circle' };
  }
  if (error === 'superseded') {
    return { label: 'Replaced', reason: 'A newer command took over', color: 'textMuted', icon: 'close-circle' };
  }
  const reasons = {
    rejected: `The ${noun} refused it`,
    unsupported: `This ${noun} can't do that`,
    noFix: `The ${noun} has no GPS signal`,
    tooFast: 'The vehicle was too fast',
  };
  return { label: 'Failed', reason: reasons[error ?? 'rejected'], color: 'danger', icon: 'alert-circle' };
}

/** `fraction` is the part of the command's lifetime that remains, from 1 to 0. */
export function getCountdown(command: Command, now: number): { remainingS: number; fraction: number } {
  const expiresAt = Date.parse(command.expiresAt);
  const lifetimeMs = Math.max(1, expiresAt - Date.parse(command.createdAt));
  // The phone's clock can lag behind the server's.
  const remainingMs = Math.min(lifetimeMs, Math.max(0, expiresAt - now));
  return { remainingS: Math.ceil(remainingMs / 1000), fraction: remainingMs / lifetimeMs };
}

/** Whether a cut that the tracker deferred has expired. The tracker may still execute it. */
export function hasExpiredDeferredCut(commands: readonly Command[]): boolean {
  return commands.some(({ state, holdReason }) => state === 'expired' && holdReason === 'deferredByDevice');
}
