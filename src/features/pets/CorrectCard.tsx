import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/confirmation';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { useSendCommand } from '@/features/commands/queries';
import { formatTimer } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { space } from '@/theme';

import { ActionSummary } from './ActionSummary';
import { useDeliveryStatus } from './deliveryStatus';
import { useCorrectionQuota, type CorrectionQuota } from './queries';

const LEVEL_OPTIONS = [1, 2, 3, 4, 5].map((level) => ({ value: level, label: String(level) }));
const ERROR_TEXTS = { correction_limit: 'Not sent: the limit is reached. Try again in {wait}.' };

interface Props {
  device: Device;
  /** Whether both the phone and the collar are online. */
  isReachable: boolean;
}

function describeQuota(quota: CorrectionQuota | undefined, waitS: number): string {
  if (!quota) return 'A short, mild shock';
  // One correction is free as soon as the wait ends, which can be before the next poll.
  const remainingCount = waitS > 0 ? 0 : Math.max(1, quota.remainingCount);
  return `${remainingCount} of ${quota.maxCount} left in these 10 minutes`;
}

export function CorrectCard({ device, isReachable }: Props): ReactNode {
  const confirm = useConfirm();
  const now = useNow(1000);
  const { data: quota, dataUpdatedAt, refetch } = useCorrectionQuota(device.id);
  const sendCommand = useSendCommand(device.id);
  const status = useDeliveryStatus(device, 'correct', sendCommand.isPending);
  const [level, setLevel] = useState(1);
  const waitS = (quota?.retryAfterS ?? 0) - Math.floor(Math.max(0, now - dataUpdatedAt) / 1000);

  async function sendCorrection(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Send a level ${level} correction?`,
      message: `${device.name} feels a short shock right away. Use the lowest level that works, and only when you can see ${device.name}.`,
      confirmLabel: `Send level ${level}`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    sendCommand.mutate(
      { kind: 'correct', params: { level } },
      { onError: (error) => showErrorToast(error, ERROR_TEXTS), onSettled: () => void refetch() },
    );
  }

  if (!device.capabilities.includes('correct')) {
    const reason =
      quota?.isEnabled === false ? "Corrections aren't offered here." : "This collar can't give corrections.";
    return (
      <Card style={styles.card}>
        <ActionSummary icon="flash" iconColor="textMuted" title="Correct" subtitle={reason} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <ActionSummary icon="flash" title="Correct" subtitle={describeQuota(quota, waitS)}>
        {status && !sendCommand.isError && (
          <Text aria-live="polite" variant="caption" color={status.color} style={styles.status}>
            {status.text}
          </Text>
        )}
      </ActionSummary>
      {waitS > 0 ? (
        <Banner
          tone="warning"
          icon="hourglass"
          title={`Wait ${formatTimer(waitS)}`}
          message={`${device.name} needs a break before the next correction.`}
        />
      ) : (
        <SegmentedControl
          label="Correction level"
          options={LEVEL_OPTIONS}
          value={level}
          onChange={setLevel}
          isDisabled={!isReachable}
        />
      )}
      <Button
        label={`Send level ${level}…`}
        variant="secondary"
        isLoading={sendCommand.isPending}
        isDisabled={!isReachable || waitS > 0}
        onPress={sendCorrection}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  status: { maxWidth: '35%', textAlign: 'right' },
});
