import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Alarm } from '@/api/types';
import { useCardStyle } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatClockTime } from '@/lib/time';
import type { Units } from '@/lib/units';
import { applyOpacity, defineStyles, fontFamilies, radii, space, useTheme } from '@/theme';

import { ALARM_TYPES, getAlarmColor } from './alarmTypes';
import { getAlarmHref } from './feed';
import { describeAlarm, describeAlarmLocation } from './wording';

interface Props {
  alarm: Alarm;
  units: Units;
  now: number;
}

export const AlarmRow = memo(function AlarmRow({ alarm, units, now }: Props): ReactNode {
  const styles = useStyles();
  const cardStyle = useCardStyle();
  const colorName = getAlarmColor(alarm);
  const color = useTheme().colors[colorName];
  const { title } = describeAlarm(alarm, units, now);
  const details = [alarm.deviceName, describeAlarmLocation(alarm, now)].filter(Boolean);
  const time = formatClockTime(alarm.ts);
  return (
    <Touchable
      aria-label={[title, ...details, time, !alarm.read && 'unread'].filter(Boolean).join(', ')}
      onPress={() => router.navigate(getAlarmHref(alarm))}
      style={[cardStyle, styles.row, !alarm.read && { borderColor: applyOpacity(color, 0.45) }]}
    >
      <IconTile name={ALARM_TYPES[alarm.type].icon} color={colorName} />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={2} style={[styles.title, alarm.read && styles.readTitle]}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      </View>
      <View style={styles.status}>
        <Text variant="mono" color={alarm.read ? 'textMuted' : 'text'}>
          {time}
        </Text>
        {!alarm.read && <View style={[styles.unreadDot, { backgroundColor: color }]} />}
      </View>
    </Touchable>
  );
});

const useStyles = defineStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md + 1 },
  texts: { flex: 1 },
  title: { fontSize: 15 },
  readTitle: { fontFamily: fontFamilies.regular },
  status: { alignItems: 'flex-end', gap: 6 },
  unreadDot: { width: 8, height: 8, borderRadius: radii.round },
}));
