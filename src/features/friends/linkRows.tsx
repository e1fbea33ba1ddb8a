import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { Device } from '@/api/types';
import { Button, ButtonRow, IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { useMatchingThread, type Thread } from '@/features/chat/queries';
import { useIsOnline } from '@/stores/connectivity';
import { defineStyles, radii, space } from '@/theme';

import type { PeerPet } from './peerPets';
import { PetRow } from './PetRow';
import { useAnswerRequest } from './queries';

const MAX_PREVIEW_LENGTH = 40;

export interface PetRowProps {
  device: Device;
  pet: PeerPet;
  /** Opens the pet's sheet. */
  onSelect: (pet: PeerPet) => void;
}

function OptionsButton({ pet, onSelect }: Omit<PetRowProps, 'device'>): ReactNode {
  return <IconButton icon="ellipsis-horizontal" label={`Options for ${pet.name}`} onPress={() => onSelect(pet)} />;
}

export function IncomingRequestRow({ device, pet, onSelect }: PetRowProps): ReactNode {
  const styles = useStyles();
  const answer = useAnswerRequest(device.id);
  const isDisabled = !useIsOnline() || answer.isPending;
  const getButtonProps = (state: 'accepted' | 'declined'): Omit<ComponentProps<typeof Button>, 'label'> => ({
    isDisabled,
    isLoading: answer.isPending && answer.variables.state === state,
    onPress: () => pet.link && answer.mutate({ linkId: pet.link.id, state }),
  });
  return (
    <View>
      <PetRow
        pet={pet}
        subtitle="Wants to be friends"
        onPress={() => onSelect(pet)}
        action={<OptionsButton pet={pet} onSelect={onSelect} />}
      />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button label="Decline" variant="secondary" {...getButtonProps('declined')} />
          <Button label="Accept" {...getButtonProps('accepted')} />
        </ButtonRow>
      </View>
    </View>
  );
}

export function OutgoingRequestRow({ pet, onSelect }: PetRowProps): ReactNode {
  return (
    <PetRow
      pet={pet}
      subtitle="Waiting for an answer"
      onPress={() => onSelect(pet)}
      action={<OptionsButton pet={pet} onSelect={onSelect} />}
    />
  );
}

function describeLastMessage(thread: Thread | null | undefined, ownerId: string): string {
  if (!thread?.lastMessage) return 'Say hello';
  const { body, senderId } = thread.lastMessage;
  const characters = [...(body ?? 'Voice message').replace(/\s+/g, ' ')];
  const preview = characters.slice(0, MAX_PREVIEW_LENGTH).join('').trimEnd();
  return `${senderId === ownerId ? 'You: ' : ''}${preview}${characters.length > MAX_PREVIEW_LENGTH ? '…' : ''}`;
}

export function FriendRow({ device, pet, onSelect }: PetRowProps): ReactNode {
  const styles = useStyles();
  const threadId = pet.link?.threadId;
  const thread = useMatchingThread(({ id }) => id === threadId).data;
  const badge = thread?.unreadCount ? (
    <Text aria-label={`${thread.unreadCount} unread`} variant="mono" color="onAccent" isCentered style={styles.badge}>
      {thread.unreadCount}
    </Text>
  ) : null;
  return (
    <PetRow
      pet={pet}
      subtitle={describeLastMessage(thread, device.ownerId)}
      badge={badge}
      onPress={() => router.navigate(`/threads/${threadId}`)}
      action={<OptionsButton pet={pet} onSelect={onSelect} />}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  buttons: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  badge: {
    minWidth: 23,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    overflow: 'hidden',
  },
}));
