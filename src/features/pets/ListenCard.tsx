import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Device } from '@/api/types';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Waveform } from '@/components/Waveform';
import { formatTimer } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { space, useTheme } from '@/theme';

import { ActionSummary, type ActionStatus } from './ActionSummary';
import { LISTEN_DURATION_S, type ListenSession } from './listenSession';

const LIMIT_TEXT = formatTimer(LISTEN_DURATION_S);

const FAILURE_TEXTS: Partial<Record<string, string>> = {
  audio_timeout: 'No sound arrived from the collar. Try again.',
  listen_busy: "You're already listening on another phone.",
  listen_not_started: "The collar didn't answer. Try again.",
  device_offline: 'The collar went offline.',
};

function describeEnd(endReason: string): ActionStatus {
  if (endReason === 'time_limit') return { text: `Ended at ${LIMIT_TEXT}. Nothing was recorded.`, color: 'textMuted' };
  return { text: FAILURE_TEXTS[endReason] ?? 'The connection was lost. Try again.', color: 'danger' };
}

function SessionTimer({ startedAtMs }: { startedAtMs: number }): ReactNode {
  const elapsedS = Math.floor((useNow(250) - startedAtMs) / 1000);
  return (
    <Text role="timer" variant="monoLarge">
      {formatTimer(Math.min(elapsedS, LISTEN_DURATION_S))}
    </Text>
  );
}

interface Props {
  device: Device;
  session: ListenSession;
  /** Prevents a start. A running session can always be stopped. */
  isDisabled: boolean;
}

export function ListenCard({ device, session, isDisabled }: Props): ReactNode {
  const { colors } = useTheme();
  const { status, startedAtMs, levels, endReason, start, stop } = useStore(session);

  if (status !== 'idle') {
    return (
      <Card style={styles.card}>
        <ActionSummary
          icon="ear"
          title={status === 'connecting' ? 'Connecting…' : 'Listening'}
          subtitle={`Ends by itself at ${LIMIT_TEXT}`}
        >
          <SessionTimer startedAtMs={startedAtMs} />
          <IconButton icon="stop" label="Stop listening" onPress={stop} />
        </ActionSummary>
        <Waveform levels={levels} height={36} color={status === 'listening' ? colors.accent : undefined} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {device.capabilities.includes('listen') ? (
        <ActionSummary
          icon="ear"
          title="Listen"
          subtitle={`Hear what's around ${device.name} for a minute`}
          status={endReason ? describeEnd(endReason) : null}
        >
          <IconButton icon="play" color="accent" label="Start listening" isDisabled={isDisabled} onPress={start} />
        </ActionSummary>
      ) : (
        <ActionSummary icon="ear" iconColor="textMuted" title="Listen" subtitle="This collar can't send live sound." />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md } });
