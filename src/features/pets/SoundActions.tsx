import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { useCardStyle } from '@/components/Card';
import { showErrorToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { useDeviceThread, useRetryMessage } from '@/features/chat/queries';
import { RecordButton } from '@/features/chat/RecordButton';
import { MicrophoneBanner, RecordingBar, RecordingHint } from '@/features/chat/RecordingBar';
import { useClipRecorder } from '@/features/chat/useClipRecorder';
import { useSendCommand } from '@/features/commands/queries';
import { queueDraft, retryDraft, useDraftStore } from '@/stores/drafts';
import { space } from '@/theme';

import { ActionSummary } from './ActionSummary';
import { getVoiceStatus, useDeliveryStatus } from './deliveryStatus';

interface Props {
  device: Device;
  /** Whether both the phone and the collar are online. */
  isReachable: boolean;
}

function RingTile({ device, isReachable }: Props): ReactNode {
  const cardStyle = useCardStyle();
  const sendCommand = useSendCommand(device.id);
  const status = useDeliveryStatus(device, 'playRingtone', sendCommand.isPending);
  return (
    <Touchable
      aria-label={status ? `Ring, ${status.text}` : 'Ring'}
      haptic="press"
      disabled={!isReachable || sendCommand.isPending}
      onPress={() => sendCommand.mutate({ kind: 'playRingtone' }, { onError: (error) => showErrorToast(error) })}
      style={[cardStyle, styles.tile]}
    >
      <ActionSummary icon="notifications" title="Ring" subtitle="Find by sound" status={status} />
    </Touchable>
  );
}

/** Send voice and Ring. A clip is a message of the collar's chat thread, which keeps the history. */
export function SoundActions(props: Props & { onRecordingChange: (isRecording: boolean) => void }): ReactNode {
  const { device, isReachable } = props;
  const cardStyle = useCardStyle();
  const thread = useDeviceThread(device.id).data;
  const retryMessage = useRetryMessage();
  const [messageId, setMessageId] = useState<string | null>(null);
  const draft = useDraftStore(({ drafts }) => drafts.find(({ id }) => id === messageId));
  const message = draft ?? (thread?.lastMessage?.id === messageId ? thread.lastMessage : null);
  const status = message && getVoiceStatus(message);
  const recorder = useClipRecorder((clip) => thread && setMessageId(queueDraft(thread.id, { kind: 'voice', clip })));
  const isRecording = recorder.status !== 'idle';

  const handleRecordingChange = useEffectEvent(props.onRecordingChange);
  useEffect(() => handleRecordingChange(isRecording), [isRecording]);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.cell}>
          <RecordButton
            recorder={recorder}
            label={status ? `Send voice, ${status.text}` : 'Send voice'}
            finishLabel="Send recording"
            isDisabled={!isReachable || !thread}
            style={[cardStyle, styles.tile]}
          >
            {isRecording ? (
              <ActionSummary icon="arrow-up" title="Send" subtitle="Recording…" />
            ) : (
              <ActionSummary icon="mic" title="Send voice" subtitle="Hold to record" status={status} />
            )}
          </RecordButton>
        </View>
        {device.role === 'owner' && (
          <View style={styles.cell}>
            <RingTile device={device} isReachable={isReachable} />
          </View>
        )}
      </View>
      {isRecording && <RecordingBar recorder={recorder} />}
      {(isRecording || recorder.problem) && <RecordingHint recorder={recorder} idleText="" />}
      <MicrophoneBanner />
      {message?.state === 'failed' && !isRecording && (
        <Banner
          tone="danger"
          title={`Your voice didn't reach ${device.name}`}
          action={{
            label: 'Try again',
            isDisabled: !isReachable || retryMessage.isPending,
            onPress: () => (draft ? retryDraft(draft.id) : retryMessage.mutate(message)),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1 },
  tile: { flexGrow: 1, justifyContent: 'center', padding: space.md },
});
