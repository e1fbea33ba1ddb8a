import { useUnits } from '@/api/profile';
import type { Command, Device, Message } from '@/api/types';
import { getCommandStatus } from '@/features/commands/commandStatus';
import { isCommandPending, useLatestCommand } from '@/features/commands/queries';
import { useNow } from '@/lib/useNow';
import type { Draft } from '@/stores/drafts';

import type { ActionStatus } from './ActionSummary';

const RESULT_DISPLAY_MS = 60_000;

const SENDING: ActionStatus = { text: 'Sending…', color: 'accent' };
const DELIVERED: ActionStatus = { text: 'Delivered', color: 'success' };

const VOICE_STATUSES: Record<Message['state'] | Draft['state'], ActionStatus> = {
  sending: SENDING,
  sent: SENDING,
  delivered: DELIVERED,
  failed: { text: 'Not delivered', color: 'danger' },
};

export function getVoiceStatus({ state }: Message | Draft): ActionStatus {
  return VOICE_STATUSES[state];
}

/** Returns the state of the latest command of `kind`, while it is pending and for a short time afterwards. */
export function useDeliveryStatus(device: Device, kind: Command['kind'], isSending: boolean): ActionStatus | null {
  const command = useLatestCommand(device.id, kind);
  const units = useUnits();
  const now = useNow(5000);
  if (isSending) return SENDING;
  if (!command) return null;
  if (isCommandPending(command)) return SENDING;
  if (now - Date.parse(command.ackAt ?? command.expiresAt) > RESULT_DISPLAY_MS) return null;
  if (command.state === 'acked') return DELIVERED;
  const { reason, color } = getCommandStatus(command, device, units);
  return { text: reason, color };
}
