import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { callNumber } from '@/features/devices/externalActions';
import { describeDevice, isPositionCurrent } from '@/features/devices/status';
import { toDateString } from '@/lib/dates';
import { space } from '@/theme';

import type { SchoolGuard } from './queries';
import { summarizeSchoolDay } from './schoolDay';
import { TripProgress } from './TripProgress';

export function TodayCard({ device, guard, now }: { device: Device; guard: SchoolGuard; now: number }): ReactNode {
  const units = useUnits();
  const { icon, color, title, message } = summarizeSchoolDay(guard, device.timeZone, now);
  const isTripShown = guard.today.kind === 'schoolDay' && guard.today.date >= toDateString(now, device.timeZone);
  const isOverdue = color === 'danger';
  return (
    <Card>
      <View style={styles.header}>
        <IconTile name={icon} color={color} size={44} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
          {isTripShown && (isOverdue || !isPositionCurrent(device, now)) && (
            <Text variant="caption" color="textMuted">
              {describeDevice(device, units, now)}
            </Text>
          )}
        </View>
      </View>
      {isTripShown && <TripProgress today={guard.today} timeZone={device.timeZone} />}
      {isOverdue && (
        <ButtonRow>
          <Button icon="call" label="Call" onPress={() => void callNumber(device.simNumber)} />
          <Button
            variant="secondary"
            icon="navigate"
            label="Live map"
            onPress={() => router.navigate(`/devices/${device.id}/map`)}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
