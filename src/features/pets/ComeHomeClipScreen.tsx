import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '@/api/errors';
import type { Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { AUDIO_ERROR_TEXTS } from '@/features/chat/errorTexts';
import { RecordButton } from '@/features/chat/RecordButton';
import { MicrophoneBanner, RecordingBar, RecordingHint } from '@/features/chat/RecordingBar';
import { useClipPlayer } from '@/features/chat/useClipPlayback';
import { useClipRecorder } from '@/features/chat/useClipRecorder';
import { VoiceClip } from '@/features/chat/VoiceClip';
import { UnsupportedScreen } from '@/features/commands/UnsupportedScreen';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { goBack } from '@/lib/navigation';
import { useIsOnline } from '@/stores/connectivity';
import type { RecordedClip } from '@/stores/drafts';
import { space } from '@/theme';

import { GlowScreen } from './GlowScreen';
import { HeroDisc } from './HeroDisc';
import { useSaveComeHomeClip } from './queries';

const TITLE = 'Come-home call';

function ClipEditor({ device }: { device: Device }): ReactNode {
  const isOnline = useIsOnline();
  const player = useClipPlayer();
  const save = useSaveComeHomeClip(device.id);
  const [clip, setClip] = useState<RecordedClip | null>(null);
  const recorder = useClipRecorder((newClip) => {
    save.reset();
    setClip(newClip);
  });
  const isRecording = recorder.status !== 'idle';
  const releaseGuard = useDiscardGuard(clip !== null || isRecording);

  useEffect(() => {
    if (isRecording) player.store.getState().stop();
  }, [isRecording, player]);

  function saveClip(): void {
    if (!clip) return;
    save.mutate(clip, {
      onSuccess: () => {
        releaseGuard();
        goBack();
      },
    });
  }

  return (
    <GlowScreen
      title={TITLE}
      subtitle={device.name}
      footer={
        <Button
          label="Save call"
          isLoading={save.isPending}
          isDisabled={!clip || isRecording || !isOnline}
          onPress={saveClip}
        />
      }
    >
      <View style={styles.hero}>
        <RecordButton
          recorder={recorder}
          label={clip ? 'Record again' : 'Start recording'}
          finishLabel="Finish recording"
          isDisabled={save.isPending}
        >
          <HeroDisc icon={isRecording ? 'stop' : 'mic'} />
        </RecordButton>
        <Text variant="heading" isCentered style={styles.title}>
          {clip && !isRecording ? 'How does it sound?' : `Call ${device.name} home`}
        </Text>
        <RecordingHint recorder={recorder} idleText={clip ? 'Tap to record again' : 'Tap or hold to record'} />
      </View>
      <MicrophoneBanner />
      {save.error && <Banner tone="danger" title="Not saved" message={getErrorText(save.error, AUDIO_ERROR_TEXTS)} />}
      {isRecording && <RecordingBar recorder={recorder} />}
      {clip && !isRecording && (
        <RowGroup>
          <VoiceClip player={player} clip={clip} />
        </RowGroup>
      )}
      <Banner
        icon="bulb"
        title="Short and cheerful works best"
        message={`Use the words ${device.name} knows, and give a treat the first few times the collar plays them.`}
      />
    </GlowScreen>
  );
}

export function ComeHomeClipScreen(): ReactNode {
  const device = useCurrentDevice();
  if (device.type !== 'pet' || !device.capabilities.includes('voice')) {
    return <UnsupportedScreen title={TITLE} device={device} />;
  }
  if (device.role === 'owner') return <ClipEditor device={device} />;
  return (
    <Screen title={TITLE} subtitle={device.name}>
      <EmptyState icon="mic" title="Only the owner can record it" message="You can play it from Pet actions." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.xs, paddingTop: space.xl, paddingBottom: space.md },
  title: { marginTop: space.sm },
});
