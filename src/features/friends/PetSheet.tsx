import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { useConfirm } from '@/components/confirmation';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { DeviceAvatar } from '@/features/devices/DeviceAvatar';
import { useIsOnline } from '@/stores/connectivity';
import { GUTTER, space } from '@/theme';

import { describePet, type PeerPet } from './peerPets';
import { useBlockPet, useDeleteLink, useRequestFriendship } from './queries';

interface Props {
  device: Device;
  pet: PeerPet;
  isOpen: boolean;
  onClose: () => void;
}

/** A pet's large photo, with the actions that its row has no room for. */
export function PetSheet({ device, pet, isOpen, onClose }: Props): ReactNode {
  const units = useUnits();
  const confirm = useConfirm();
  const requestFriendship = useRequestFriendship(device.id);
  const deleteLink = useDeleteLink(device.id);
  const blockPet = useBlockPet(device.id);
  const rowProps = { trailing: null, isDisabled: !useIsOnline() };
  const { name, relation, link } = pet;

  function handleRequest(): void {
    onClose();
    requestFriendship.mutate({ toDeviceId: pet.deviceId });
  }

  function handleWithdraw(linkId: string): void {
    onClose();
    deleteLink.mutate(linkId);
  }

  async function handleRemove(linkId: string): Promise<void> {
    onClose();
    const message = 'Your chat is deleted for both of you. You can become friends again later.';
    if (await confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', isDestructive: true })) {
      deleteLink.mutate(linkId);
    }
  }

  async function handleBlock(): Promise<void> {
    onClose();
    const message =
      "You and this owner no longer see each other's pets, and any chat between you is deleted. They aren't told.";
    if (await confirm({ title: `Block ${name}'s owner?`, message, confirmLabel: 'Block', isDestructive: true })) {
      blockPet.mutate({ deviceId: pet.deviceId });
    }
  }

  return (
    <Sheet title={name} isOpen={isOpen} onClose={onClose}>
      <View style={styles.summary}>
        <DeviceAvatar device={{ type: 'pet', photoUrl: pet.photoUrl }} size={pet.photoUrl ? 180 : 96} />
        <Text color="textMuted" isCentered>
          {describePet(pet, units)}
        </Text>
      </View>
      {relation === 'none' && (
        <ListRow {...rowProps} icon="person-add" title="Send a friend request" onPress={handleRequest} />
      )}
      {link && relation === 'outgoing' && (
        <ListRow {...rowProps} icon="arrow-undo" title="Withdraw request" onPress={() => handleWithdraw(link.id)} />
      )}
      {link && relation === 'friend' && (
        <ListRow {...rowProps} icon="person-remove" title="Remove friend" onPress={() => handleRemove(link.id)} />
      )}
      <ListRow {...rowProps} icon="ban" color="danger" title="Block owner" onPress={handleBlock} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.md, paddingHorizontal: GUTTER, paddingVertical: space.sm },
});
