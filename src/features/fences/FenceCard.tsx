import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/api/types';
import { useCardStyle } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SwitchTrack } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { isPositionCurrent } from '@/features/devices/status';
import { useIsOnline } from '@/stores/connectivity';
import { space } from '@/theme';

import { FenceThumbnail } from './FenceThumbnail';
import type { Fence } from './outline';
import { useUpdateFence } from './queries';
import { describePresence, describeSchedule, describeTriggers } from './wording';

function ActiveSwitch({ fence }: { fence: Fence }): ReactNode {
  const isOnline = useIsOnline();
  const update = useUpdateFence(fence);
  const isActive = update.isPending ? Boolean(update.variables.active) : fence.active;
  return (
    <Touchable
      role="switch"
      aria-label={`Alarms for ${fence.name}`}
      aria-checked={isActive}
      haptic="select"
      disabled={!isOnline || update.isPending}
      onPress={() => update.mutate({ active: !isActive }, { onError: (error) => showErrorToast(error) })}
      style={styles.switch}
    >
      <SwitchTrack isOn={isActive} />
    </Touchable>
  );
}

export function FenceCard({ device, fence, now }: { device: Device; fence: Fence; now: number }): ReactNode {
  const cardStyle = useCardStyle();
  const isOwner = device.role === 'owner';
  const isCurrent = isPositionCurrent(device, now);
  return (
    <View style={[cardStyle, styles.card]}>
      <Touchable onPress={() => router.navigate(`/devices/${device.id}/fences/${fence.id}`)} style={styles.summary}>
        <FenceThumbnail fence={fence} />
        <View style={styles.texts}>
          <Text variant="subheading" numberOfLines={2}>
            {fence.name}
          </Text>
          <Text variant="caption" color={isCurrent && fence.isInside ? 'success' : 'text'}>
            {describePresence(fence, isCurrent, now)}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeTriggers(fence)}
          </Text>
          {fence.active && fence.schedule && (
            <Text variant="caption" color="textMuted">
              {describeSchedule(fence)}
            </Text>
          )}
        </View>
        {!isOwner && <Icon name="chevron-forward" size={16} color="textMuted" />}
      </Touchable>
      {isOwner && <ActiveSwitch fence={fence} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  texts: { flex: 1, gap: 1 },
  switch: { justifyContent: 'center', paddingRight: space.lg },
});
