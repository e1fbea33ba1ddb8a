import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUnits } from '@/api/profile';
import { Icon, IconTile, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useUnreadAlarms } from '@/features/alarms/queries';
import { getCommandStatus, getCountdown } from '@/features/commands/commandStatus';
import { getCommandTitle } from '@/features/commands/controls';
import { CountdownBar } from '@/features/commands/CountdownBar';
import { usePendingCommands } from '@/features/commands/queries';
import { useDevices } from '@/features/devices/queries';
import { formatMoment, formatTimeAgo, formatTimer } from '@/lib/time';
import type { Units } from '@/lib/units';
import { useNow } from '@/lib/useNow';
import { applyOpacity, defineStyles, radii, space, ThemeProvider, useTheme, type AccentName } from '@/theme';

import { selectActivity, type Activity } from './selectActivity';
import { useResultToast } from './useResultToast';

interface BarContent {
  icon: IconName;
  color: AccentName | 'danger';
  title: string;
  subtitle: string;
  href: Href;
  countdown?: { remainingS: number; fraction: number };
}

function describeActivity(activity: Activity, units: Units, now: number): BarContent {
  switch (activity.kind) {
    case 'sos':
      return {
        icon: 'alert-circle',
        color: 'danger',
        title: `SOS · ${activity.alarm.deviceName}`,
        subtitle: `${formatTimeAgo(activity.alarm.ts, now)} · Tap to respond`,
        href: `/sos/${activity.alarm.id}`,
      };
    case 'command':
      return {
        icon: 'time',
        color: activity.device.type,
        title: `${getCommandTitle(activity.command, activity.device)} · ${activity.device.name}`,
        subtitle: getCommandStatus(activity.command, activity.device, units).reason,
        href: `/devices/${activity.device.id}/commands`,
        countdown: getCountdown(activity.command, now),
      };
    case 'lostMode':
      return {
        icon: 'search',
        color: activity.device.type,
        title: `Lost mode · ${activity.device.name}`,
        subtitle: `On until ${formatMoment(activity.until, now)}`,
        href: `/devices/${activity.device.id}/lost-mode`,
      };
  }
}

export function ActivityBar(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const units = useUnits();
  const now = useNow(1000);
  const devices = useDevices().data ?? [];
  const unreadSos = useUnreadAlarms().data?.latestSos ?? null;
  const pendingCommands = usePendingCommands().data ?? [];
  useResultToast(devices);

  const activity = selectActivity({ unreadSos, pendingCommands, devices }, now);
  if (!activity) return null;
  const { icon, color, title, subtitle, href, countdown } = describeActivity(activity, units, now);
  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={`${title}, ${subtitle}`}
        onPress={() => router.push(href)}
        style={[styles.bar, { borderColor: applyOpacity(colors[color], 0.45) }]}
      >
        <View style={styles.row}>
          <IconTile name={icon} color={color} size={36} />
          <View style={styles.texts}>
            <Text variant="label" color={color === 'danger' ? 'danger' : 'text'} numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
          {countdown ? (
            <Text variant="mono">{formatTimer(countdown.remainingS)}</Text>
          ) : (
            <Icon name="chevron-forward" size={16} color="textMuted" />
          )}
        </View>
        {countdown && (
          <ThemeProvider accent={color === 'danger' ? undefined : color}>
            <CountdownBar fraction={countdown.fraction} />
          </ThemeProvider>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: { padding: space.sm, backgroundColor: colors.background },
  bar: { borderRadius: radii.card, borderWidth: 1, backgroundColor: colors.surfaceRaised, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.md, paddingVertical: 10 },
  texts: { flex: 1 },
}));
