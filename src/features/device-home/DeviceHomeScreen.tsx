import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { Button, ButtonRow, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { CollapsingHeader, useScrollOffset } from '@/components/CollapsingHeader';
import { Icon } from '@/components/Icon';
import { StatRow, type Stat } from '@/components/StatRow';
import { Text } from '@/components/Text';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { describeDevice, hasLowBattery, isPositionCurrent } from '@/features/devices/status';
import { LocateButton } from '@/features/live-map/LocateButton';
import { useTodayDistanceKm } from '@/features/reports/useTodayDistanceKm';
import { formatTimeAgo } from '@/lib/time';
import { getDistanceQuantity, getSpeedQuantity } from '@/lib/units';
import { useNow } from '@/lib/useNow';
import { defineStyles, GUTTER, space } from '@/theme';

import { DeviceMenu } from './DeviceMenu';
import { DeviceTiles } from './DeviceTiles';
import { HeroMap } from './HeroMap';
import { StatusBanners } from './StatusBanners';

const HEADER_FADE_START_OFFSET = 120;

function DeviceStats({ device, now }: { device: Device; now: number }): ReactNode {
  const units = useUnits();
  const todayDistanceKm = useTodayDistanceKm(device);
  const position = isPositionCurrent(device, now) ? device.lastPosition : null;
  const speed: Stat = { label: 'Speed', ...(position && getSpeedQuantity(position.speedKmh, units)) };
  return (
    <Card>
      <StatRow
        stats={[
          ...(device.type === 'vehicle' ? [speed] : []),
          {
            label: 'Battery',
            value: device.battery?.toString(),
            unit: '%',
            color: hasLowBattery(device) ? 'danger' : 'text',
          },
          { label: 'Signal', value: device.online ? device.signal?.toString() : undefined, unit: '/ 5' },
          { label: 'Today', ...(todayDistanceKm !== undefined && getDistanceQuantity(todayDistanceKm, units)) },
        ]}
      />
    </Card>
  );
}

export function DeviceHomeScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const device = useCurrentDevice();
  const units = useUnits();
  const now = useNow(10_000);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [scrollOffset, handleScroll] = useScrollOffset();
  const connectionColor = device.online ? 'success' : 'textMuted';
  const fixAge = device.lastFixAt && formatTimeAgo(device.lastFixAt, now);
  const openLiveMap = (): void => router.push(`/devices/${device.id}/map`);

  return (
    <View style={styles.screen}>
      <ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + space.xl }}
      >
        <HeroMap device={device} now={now} onPress={openLiveMap} />
        <View style={styles.content}>
          <View>
            <View style={styles.connection}>
              <Icon name={device.online ? 'ellipse' : 'ellipse-outline'} size={8} color={connectionColor} />
              <Text variant="overline" color={connectionColor}>
                {[device.online ? 'Online' : 'Offline', fixAge].filter(Boolean).join(' · ')}
              </Text>
            </View>
            <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.2}>
              {device.name}
            </Text>
            <Text color="textMuted">{describeDevice(device, units, now)}</Text>
          </View>
          <StatusBanners device={device} now={now} />
          <DeviceStats device={device} now={now} />
          <ButtonRow>
            <Button label="Live map" icon="navigate" onPress={openLiveMap} />
            <LocateButton device={device} variant="secondary" />
          </ButtonRow>
          <DeviceTiles device={device} />
        </View>
      </ScrollView>
      <CollapsingHeader
        title={device.name}
        hasBackButton
        action={<IconButton icon="ellipsis-vertical" label="More" onPress={() => setIsMenuOpen(true)} />}
        offset={scrollOffset}
        fadeStartOffset={HEADER_FADE_START_OFFSET}
        style={[styles.header, { paddingTop: insets.top }]}
      />
      <DeviceMenu device={device} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  content: { gap: space.md, marginTop: -space.xxl, paddingHorizontal: GUTTER },
  connection: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
