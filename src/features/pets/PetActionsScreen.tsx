import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { useClipPlayer } from '@/features/chat/useClipPlayback';
import { UnsupportedScreen } from '@/features/commands/UnsupportedScreen';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { useIsOnline } from '@/stores/connectivity';

import { ComeHomeAction } from './ComeHomeAction';
import { CorrectCard } from './CorrectCard';
import { GlowScreen } from './GlowScreen';
import { ListenCard } from './ListenCard';
import { SoundActions } from './SoundActions';
import { useListenSession } from './useListenSession';

function describeConnection({ online, battery }: Device): string {
  const connection = online ? 'Online' : 'Offline';
  return battery === null ? connection : `${connection} · ${battery}% battery`;
}

function PetActions({ device }: { device: Device }): ReactNode {
  const isReachable = useIsOnline() && device.online;
  const player = useClipPlayer();
  const listenSession = useListenSession(device.id);
  const [isRecording, setIsRecording] = useState(false);

  // A phone has one audio session, which either records or plays.
  function handleRecordingChange(isActive: boolean): void {
    setIsRecording(isActive);
    if (!isActive) return;
    player.store.getState().stop();
    listenSession.getState().stop();
  }

  return (
    <GlowScreen
      title={device.name}
      subtitle={describeConnection(device)}
      action={
        <IconButton
          icon="chatbubble-ellipses-outline"
          label="Voice messages"
          onPress={() => router.navigate(`/devices/${device.id}/chat`)}
        />
      }
    >
      {!device.online && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="The collar is offline"
          message="These actions work again as soon as it reconnects."
        />
      )}
      <ComeHomeAction device={device} player={player} isReachable={isReachable} />
      <SoundActions device={device} isReachable={isReachable} onRecordingChange={handleRecordingChange} />
      {device.role === 'owner' ? (
        <>
          <ListenCard device={device} session={listenSession} isDisabled={!isReachable || isRecording} />
          <CorrectCard device={device} isReachable={isReachable} />
        </>
      ) : (
        <Text variant="caption" color="textMuted" isCentered>
          Only the owner can ring, listen or correct.
        </Text>
      )}
    </GlowScreen>
  );
}

export function PetActionsScreen(): ReactNode {
  const device = useCurrentDevice();
  if (device.type !== 'pet') return <UnsupportedScreen title="Pet actions" device={device} />;
  if (device.capabilities.includes('voice')) return <PetActions key={device.id} device={device} />;
  return (
    <GlowScreen title={device.name} subtitle={describeConnection(device)}>
      <EmptyState
        icon="volume-mute"
        title="This collar only tracks"
        message="It can't play your voice, ring, listen or correct. The map, the safe area and lost mode all work."
      >
        <Button label="Live map" icon="navigate" onPress={() => router.navigate(`/devices/${device.id}/map`)} />
      </EmptyState>
    </GlowScreen>
  );
}
