import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '@/api/profile';
import type { Alarm, Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { callNumber, openDirections } from '@/features/devices/externalActions';
import { formatMoment } from '@/lib/time';
import { space } from '@/theme';

import { getAlarmCoordinate } from './alarmPosition';
import { ALARM_TYPES, getAlarmColor } from './alarmTypes';
import { describeAlarm } from './wording';

function LastKnownBanner({ alarm, now }: { alarm: Alarm; now: number }): ReactNode {
  if (!alarm.fixAt || alarm.fixFreshness === 'current') return null;
  const message = `It is from ${formatMoment(alarm.fixAt, now)}. ${alarm.deviceName} may have been somewhere else.`;
  return <Banner tone="warning" icon="location" title="Last known location" message={message} />;
}

export function AlarmSummary({ alarm, now }: { alarm: Alarm; now: number }): ReactNode {
  const { title, message } = describeAlarm(alarm, useUnits(), now);
  return (
    <>
      <View style={styles.summary}>
        <IconTile name={ALARM_TYPES[alarm.type].icon} color={getAlarmColor(alarm)} size={44} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </View>
      </View>
      <LastKnownBanner alarm={alarm} now={now} />
    </>
  );
}

/** Returns the next step that goes beyond looking at the map, if the alarm has one. */
function getMainAction({ type }: Alarm, device: Device): Parameters<typeof Button>[0] | null {
  if (device.type === 'watch') {
    return { label: `Call ${device.name}`, icon: 'call', onPress: () => void callNumber(device.simNumber) };
  }
  if (device.type === 'pet' && type === 'fenceOut' && (device.role === 'owner' || device.lostModeUntil)) {
    const label = device.lostModeUntil ? 'Open lost mode' : `Find ${device.name} with lost mode`;
    return { label, icon: 'search', onPress: () => router.navigate(`/devices/${device.id}/lost-mode`) };
  }
  return null;
}

export function AlarmActions({ alarm, device }: { alarm: Alarm; device: Device }): ReactNode {
  const coordinate = getAlarmCoordinate(alarm);
  const mainAction = getMainAction(alarm, device);
  return (
    <View style={styles.actions}>
      {mainAction && <Button {...mainAction} />}
      <ButtonRow>
        <Button
          label="Live map"
          icon="navigate"
          variant={mainAction ? 'secondary' : 'primary'}
          onPress={() => router.navigate(`/devices/${device.id}/map`)}
        />
        {coordinate && (
          <Button
            label="Directions"
            icon="open-outline"
            variant="secondary"
            onPress={() => openDirections(coordinate)}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: space.md },
  texts: { flex: 1, gap: 2 },
  actions: { gap: space.md },
});
