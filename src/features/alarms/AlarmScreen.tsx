import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Alarm, Device } from '@/api/types';
import { MapScreen, useMapPadding } from '@/components/MapScreen';
import { Pill } from '@/components/Pill';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { useDevice } from '@/features/devices/queries';
import { useFenceShapes } from '@/features/fences/useFenceShapes';
import type { Coordinate } from '@/lib/geo';
import { formatClockTime, formatDay } from '@/lib/time';
import { useIsForeground } from '@/lib/useIsForeground';
import { useNow } from '@/lib/useNow';
import { useServices } from '@/services/ServicesProvider';
import { useIsOnline } from '@/stores/connectivity';
import { ThemeProvider } from '@/theme';

import { AlarmFallback } from './AlarmFallback';
import { AlarmActions, AlarmSummary } from './AlarmPanel';
import { getAlarmCoordinate } from './alarmPosition';
import { NoLocationNotice } from './NoLocationNotice';
import { useAlarm, useMarkAlarmRead } from './queries';

function useMarkReadWhenVisible({ id, read }: Alarm): void {
  const { mutate: markRead } = useMarkAlarmRead();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!read && isOnline && isForeground) markRead(id);
  }, [id, read, isOnline, isForeground, markRead]);
}

function AlarmMap({ alarm, device, coordinate }: { alarm: Alarm; device: Device; coordinate: Coordinate }): ReactNode {
  const { MapView } = useServices();
  const padding = useMapPadding();
  const { circles, polygons } = useFenceShapes(device);
  const markerLabel = alarm.fixFreshness === 'current' ? 'Where it happened' : 'Last known location';
  return (
    <MapView
      accessibilityLabel={`Map of the alarm of ${device.name}`}
      initialCoordinates={[coordinate]}
      padding={padding}
      markers={[{ id: 'alarm', kind: 'alarm', coordinate, accessibilityLabel: markerLabel }]}
      circles={circles}
      polygons={polygons}
      style={StyleSheet.absoluteFill}
    />
  );
}

function AlarmDetails({ alarm }: { alarm: Alarm }): ReactNode {
  const deviceQuery = useDevice(alarm.deviceId);
  const now = useNow(60_000);
  useMarkReadWhenVisible(alarm);
  const device = deviceQuery.data;
  if (!device) return <AlarmFallback title="Alarm" query={deviceQuery} />;

  const coordinate = getAlarmCoordinate(alarm);
  const time = `${formatDay(alarm.ts, now)} · ${formatClockTime(alarm.ts)}`;
  const map = coordinate ? (
    <AlarmMap key={alarm.id} alarm={alarm} device={device} coordinate={coordinate} />
  ) : (
    <NoLocationNotice
      title="No location"
      message={`The ${DEVICE_TYPES[device.type].noun} had not found GPS yet, so there is no place to show.`}
    />
  );
  return (
    <MapScreen center={<Pill label={time} />} map={map} footer={<AlarmActions alarm={alarm} device={device} />}>
      <AlarmSummary alarm={alarm} now={now} />
    </MapScreen>
  );
}

export function AlarmScreen(): ReactNode {
  const { alarmId } = useLocalSearchParams<{ alarmId: string }>();
  const query = useAlarm(alarmId);
  if (!query.data) return <AlarmFallback title="Alarm" query={query} />;
  return (
    <ThemeProvider accent={query.data.deviceType}>
      <AlarmDetails alarm={query.data} />
    </ThemeProvider>
  );
}
