import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Command, Device } from '@/api/types';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/confirmation';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { useLatestCommand } from '@/features/commands/queries';
import { formatTimer } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';
import { space } from '@/theme';

import { ActionSummary, type ActionStatus } from './ActionSummary';
import { useChangeLostMode, type LostModeChange } from './queries';

const MAX_EXTENDABLE_REMAINING_S = 115 * 60;

function useRemainingS({ lostModeUntil }: Device): number {
  const now = useNow(1000);
  return lostModeUntil ? (Date.parse(lostModeUntil) - now) / 1000 : 0;
}

/** Returns null unless the collar is known not to report at the short interval. */
function describeDelay(device: Device, command: Command | undefined): ActionStatus | null {
  if (!device.online) return { text: 'The collar is offline. Updates start when it reconnects.', color: 'warning' };
  if (!command || command.state === 'acked') return null;
  if (command.state === 'failed') return { text: 'The collar refused faster updates.', color: 'danger' };
  if (command.state === 'expired') return { text: "The collar hasn't answered yet.", color: 'warning' };
  return { text: 'Telling the collar…', color: 'accent' };
}

export function LostModeStatus({ device }: { device: Device }): ReactNode {
  const remainingS = useRemainingS(device);
  const command = useLatestCommand(device.id, 'setInterval');
  const offText =
    device.role === 'owner'
      ? 'Get a new location every 10 s for 30 minutes. It uses more battery.'
      : 'Only the owner can turn it on.';
  return (
    <Card style={styles.card}>
      {device.lostModeUntil ? (
        <ActionSummary
          icon="search"
          title="Lost mode is on"
          subtitle="A new location every 10 s"
          status={describeDelay(device, command)}
        >
          <Text role="timer" variant="monoLarge">
            {formatTimer(remainingS)}
          </Text>
        </ActionSummary>
      ) : (
        <ActionSummary icon="search" iconColor="textMuted" title="Lost mode is off" subtitle={offText} />
      )}
    </Card>
  );
}

export function LostModeButtons({ device }: { device: Device }): ReactNode {
  const confirm = useConfirm();
  const remainingS = useRemainingS(device);
  const mutation = useChangeLostMode(device);
  const isDisabled = !useIsOnline() || mutation.isPending;
  const pendingChange = mutation.isPending ? mutation.variables : null;

  function requestChange(change: LostModeChange): void {
    mutation.mutate(change, { onError: (error) => showErrorToast(error) });
  }

  async function confirmStop(): Promise<void> {
    const message = 'The collar goes back to its usual updates, which saves its battery.';
    if (await confirm({ title: 'End lost mode?', message, confirmLabel: 'End lost mode' })) requestChange('stop');
  }

  if (!device.lostModeUntil) {
    return (
      <Button
        label="Start lost mode"
        icon="search"
        isLoading={pendingChange === 'start'}
        isDisabled={isDisabled}
        onPress={() => requestChange('start')}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        label="Extend"
        icon="add"
        variant="secondary"
        isLoading={pendingChange === 'extend'}
        isDisabled={isDisabled || remainingS > MAX_EXTENDABLE_REMAINING_S}
        onPress={() => requestChange('extend')}
      />
      <Button
        label="Found"
        icon="checkmark"
        isLoading={pendingChange === 'stop'}
        isDisabled={isDisabled}
        onPress={confirmStop}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md } });
