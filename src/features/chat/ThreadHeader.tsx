import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Device } from '@/api/types';
import { IconButton } from '@/components/Button';
import { BackButton, HeaderBar } from '@/components/ScreenFrame';
import { Text } from '@/components/Text';
import { callNumber } from '@/features/devices/externalActions';
import { isPositionCurrent } from '@/features/devices/status';
import { useNow } from '@/lib/useNow';
import { defineStyles, space } from '@/theme';

interface Props {
  title: string;
  /** The user's own device in this thread. */
  device: Device | null | undefined;
  isFriendThread: boolean;
}

function describePresence(device: Device, now: number): string {
  if (!device.online) return device.type === 'watch' ? 'Offline · gets messages when back online' : 'Offline';
  const { place } = device;
  return place && !place.leftAt && isPositionCurrent(device, now) ? `Online · at ${place.name}` : 'Online';
}

export function ThreadHeader({ title, device, isFriendThread }: Props): ReactNode {
  const styles = useStyles();
  const now = useNow(30_000);
  return (
    <View style={styles.header}>
      <HeaderBar>
        <BackButton />
        <View style={styles.texts}>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
          {device && (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {isFriendThread ? `Friend of ${device.name}` : describePresence(device, now)}
            </Text>
          )}
        </View>
        {device?.type === 'watch' && (
          <IconButton icon="call" label={`Call ${device.name}`} onPress={() => void callNumber(device.simNumber)} />
        )}
      </HeaderBar>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  header: { paddingBottom: space.xs, borderBottomWidth: 1, borderColor: colors.border },
  texts: { flex: 1 },
}));
