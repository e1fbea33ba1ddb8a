import { LinearGradient } from 'expo-linear-gradient';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Alarm, Device } from '@/api/types';
import { Button, ButtonRow } from '@/components/Button';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { callNumber, openDirections } from '@/features/devices/externalActions';
import { useDevice } from '@/features/devices/queries';
import { triggerHaptic } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import { formatClockTime, formatTimeAgo } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';
import { applyOpacity, defineStyles, fontFamilies, GUTTER, radii, space, ThemeProvider, useTheme } from '@/theme';

import { AlarmFallback } from './AlarmFallback';
import { getSosPosition } from './alarmPosition';
import { useAlarm, useMarkAlarmsRead } from './queries';
import { SosMap, SosMapPlaceholder } from './SosMap';

const MAX_LARGE_NAME_LENGTH = 16;

/** A collar takes no calls, and a viewer gets a tracker's number masked. */
function getCallableNumber(device: Device | null | undefined): string | null {
  return device && (device.type === 'watch' || (device.type === 'vehicle' && device.role === 'owner'))
    ? device.simNumber
    : null;
}

function getCallLabel({ deviceType, deviceName }: Alarm): string {
  if (deviceType !== 'watch') return 'Call the tracker';
  return deviceName.length > MAX_LARGE_NAME_LENGTH ? 'Call the watch' : `Call ${deviceName}`;
}

function SosHeading({ alarm, now }: { alarm: Alarm; now: number }): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.heading}>
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Text color="onAccent" allowFontScaling={false} style={styles.discLabel}>
            SOS
          </Text>
        </View>
      </View>
      <Text
        role="heading"
        variant={alarm.deviceName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
        isCentered
        maxFontSizeMultiplier={1.2}
      >
        {alarm.deviceType === 'watch' ? `${alarm.deviceName} needs help` : `SOS from ${alarm.deviceName}`}
      </Text>
      <Text variant="overline">{`${formatTimeAgo(alarm.ts, now)} · ${formatClockTime(alarm.ts)}`}</Text>
    </View>
  );
}

/** Opening does not mark the SOS read, because it opens by itself and nobody may be looking. */
function SosAlert({ alarm }: { alarm: Alarm }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const device = useDevice(alarm.deviceId).data;
  const markAlarmsRead = useMarkAlarmsRead();
  const canAcknowledge = useIsOnline() && !alarm.read;
  const now = useNow(10_000);
  const position = getSosPosition(alarm, device);
  const phoneNumber = getCallableNumber(device);
  useEffect(() => {
    if (!alarm.read) triggerHaptic('fail');
  }, [alarm.id, alarm.read]);

  /** Covers every SOS of the device, so that repeated presses do not open one alert after another. */
  function acknowledgeAndRun(action: () => unknown): void {
    if (canAcknowledge) markAlarmsRead.mutateAsync({ deviceId: alarm.deviceId, type: 'sos' }).catch(showErrorToast);
    action();
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LinearGradient colors={[applyOpacity(colors.danger, 0.3), applyOpacity(colors.danger, 0)]} style={styles.glow} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <SosHeading alarm={alarm} now={now} />
        {position ? <SosMap alarm={alarm} position={position} now={now} /> : <SosMapPlaceholder alarm={alarm} />}
      </ScrollView>
      <View style={styles.footer}>
        {phoneNumber && (
          <Button
            label={getCallLabel(alarm)}
            icon="call"
            style={styles.callButton}
            onPress={() => acknowledgeAndRun(() => callNumber(phoneNumber))}
          />
        )}
        {position && (
          <ButtonRow>
            <Button
              label="Directions"
              icon="open-outline"
              variant="secondary"
              onPress={() => acknowledgeAndRun(() => openDirections(position))}
            />
            <Button
              label="Live map"
              icon="navigate"
              variant="secondary"
              onPress={() => acknowledgeAndRun(() => router.navigate(`/devices/${alarm.deviceId}/map`))}
            />
          </ButtonRow>
        )}
        <Button
          label={canAcknowledge ? "I've seen this" : 'Close'}
          variant="plain"
          onPress={() => acknowledgeAndRun(goBack)}
        />
      </View>
    </View>
  );
}

export function SosScreen(): ReactNode {
  const { alarmId } = useLocalSearchParams<{ alarmId: string }>();
  const query = useAlarm(alarmId);
  if (!query.data) return <AlarmFallback title="SOS" query={query} />;
  if (query.data.type !== 'sos') return <Redirect href={`/alarms/${alarmId}`} />;
  return (
    <ThemeProvider accent={query.data.deviceType}>
      <SosAlert alarm={query.data} />
    </ThemeProvider>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '55%', pointerEvents: 'none' },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: GUTTER, paddingTop: space.lg },
  heading: { alignItems: 'center', gap: space.xs },
  halo: {
    padding: 10,
    marginBottom: space.xs,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.danger, 0.22),
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
  discLabel: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: 0.5 },
  footer: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.md, paddingBottom: space.sm },
  callButton: { minHeight: 56, backgroundColor: colors.danger },
}));
