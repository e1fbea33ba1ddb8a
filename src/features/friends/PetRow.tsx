import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { DeviceAvatar } from '@/features/devices/DeviceAvatar';
import { space } from '@/theme';

import type { PeerPet } from './peerPets';

interface Props {
  pet: PeerPet;
  subtitle: string;
  onPress?: () => void;
  /** A mark at the end of the pressable part. */
  badge?: ReactNode;
  /** A control beside the pressable part. */
  action?: ReactNode;
}

export function PetRow({ pet, subtitle, onPress, badge = null, action }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <ListRow
        leading={<DeviceAvatar device={{ type: 'pet', photoUrl: pet.photoUrl }} size={48} />}
        title={pet.name}
        subtitle={subtitle}
        trailing={badge}
        onPress={onPress}
        style={styles.content}
      />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.lg },
  content: { flex: 1, paddingRight: space.md },
});
