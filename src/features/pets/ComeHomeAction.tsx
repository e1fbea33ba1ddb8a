import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/api/types';
import { Button } from '@/components/Button';
import { QueryView, Skeleton } from '@/components/states';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { useClipPlayback, type ClipPlayer } from '@/features/chat/useClipPlayback';
import { useSendCommand } from '@/features/commands/queries';
import { formatTimer } from '@/lib/time';
import { space } from '@/theme';

import { useDeliveryStatus } from './deliveryStatus';
import { HERO_SIZE, HeroDisc } from './HeroDisc';
import { useComeHomeClip, type ComeHomeClip } from './queries';

interface Props {
  device: Device;
  player: ClipPlayer;
  /** Whether both the phone and the collar are online. */
  isReachable: boolean;
}

function openRecorder(device: Device): void {
  router.navigate(`/devices/${device.id}/come-home`);
}

function MissingClip({ device }: { device: Device }): ReactNode {
  const isOwner = device.role === 'owner';
  return (
    <View style={[styles.hero, styles.spaced]}>
      <Touchable
        aria-label={isOwner ? 'Record your call' : 'Come home'}
        haptic="press"
        disabled={!isOwner}
        onPress={() => openRecorder(device)}
      >
        <HeroDisc icon={isOwner ? 'mic' : 'home'} />
      </Touchable>
      <Text variant="heading" isCentered style={styles.title}>
        {isOwner ? 'Record your call' : 'Come home'}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {isOwner
          ? `Record it once. Then one tap calls ${device.name} home.`
          : "The owner hasn't recorded a come-home call yet."}
      </Text>
    </View>
  );
}

function StoredClip({ device, player, isReachable, clip }: Props & { clip: ComeHomeClip }): ReactNode {
  const sendCommand = useSendCommand(device.id);
  const status = useDeliveryStatus(device, 'comeHome', sendCommand.isPending);
  const preview = useClipPlayback(player, { uri: clip.audioUrl, durationMs: clip.durationMs });
  const isOwner = device.role === 'owner';
  const description = `Plays ${isOwner ? 'your' : "the owner's"} ${formatTimer(clip.durationMs / 1000)} recording`;
  return (
    <View style={styles.hero}>
      <Touchable
        aria-label="Come home"
        haptic="press"
        disabled={!isReachable || sendCommand.isPending}
        onPress={() => sendCommand.mutate({ kind: 'comeHome' }, { onError: (error) => showErrorToast(error) })}
      >
        <HeroDisc icon="home" isBusy={sendCommand.isPending} />
      </Touchable>
      <Text variant="heading" isCentered style={styles.title}>
        Come home
      </Text>
      <Text aria-live="polite" variant="caption" color={status?.color ?? 'textMuted'} isCentered>
        {status?.text ?? description}
      </Text>
      <View style={styles.links}>
        <Button
          label={preview.status === 'idle' ? 'Preview' : 'Stop preview'}
          icon={preview.status === 'idle' ? 'play' : 'stop'}
          variant="plain"
          isLoading={preview.status === 'loading'}
          onPress={preview.toggle}
        />
        {isOwner && <Button label="Re-record" icon="mic" variant="plain" onPress={() => openRecorder(device)} />}
      </View>
    </View>
  );
}

export function ComeHomeAction(props: Props): ReactNode {
  const query = useComeHomeClip(props.device.id);
  return (
    <QueryView
      query={query}
      skeleton={
        <View style={styles.skeleton}>
          <Skeleton heights={[HERO_SIZE, 26, 34]} />
        </View>
      }
    >
      {(clip) => (clip ? <StoredClip {...props} clip={clip} /> : <MissingClip device={props.device} />)}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  skeleton: { width: HERO_SIZE, alignSelf: 'center' },
  spaced: { paddingBottom: space.md },
  title: { marginTop: space.md, marginBottom: space.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginBottom: -space.sm },
});
