import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { MapScreen } from '@/components/MapScreen';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { useToday } from '@/lib/dates';
import type { MapController } from '@/services/map/types';
import { useIsOnline } from '@/stores/connectivity';
import { GUTTER, space } from '@/theme';

import { NoRoutePanel } from './NoRoutePanel';
import { PanelHandle } from './PanelHandle';
import { getInitialDate, getLastHour, resolvePeriod, WHOLE_DAY, type PeriodSelection } from './period';
import { PeriodControl } from './PeriodControl';
import { PlaybackMap } from './PlaybackMap';
import { PlayerControls } from './PlayerControls';
import { useShareGpx, useTimeline } from './queries';
import { getEntryPoints, type TimelineEntry } from './route';
import { TimelineList } from './TimelineList';
import { usePlayback } from './usePlayback';

const PANEL_HEIGHTS = { collapsed: '50%', expanded: '74%' } as const;

export function PlaybackScreen(): ReactNode {
  const device = useCurrentDevice();
  const isOnline = useIsOnline();
  const today = useToday(device.timeZone);
  const params = useLocalSearchParams<{ date?: string }>();
  const [selection, setSelection] = useState<PeriodSelection>({
    date: getInitialDate(params.date, today),
    ...WHOLE_DAY,
  });
  const [isExpanded, setIsExpanded] = useState(false);
  const period = resolvePeriod(selection, device.timeZone);
  const query = useTimeline(device.id, period);
  const shareGpx = useShareGpx(device);
  const mapRef = useRef<MapController>(null);
  const playback = usePlayback(query.data, mapRef);

  function seekToEntry(entry: TimelineEntry, index: number): void {
    if (!playback) return;
    playback.player.seekToEntry(index);
    mapRef.current?.fitCoordinates(getEntryPoints(playback.route, entry));
  }

  return (
    <MapScreen
      center={<PeriodControl selection={selection} today={today} timeZone={device.timeZone} onChange={setSelection} />}
      action={
        playback && (
          <IconButton
            icon={shareGpx.isPending ? 'hourglass-outline' : 'share-outline'}
            label="Share as GPX"
            isDisabled={!isOnline || shareGpx.isPending}
            onPress={() => shareGpx.mutate(period)}
          />
        )
      }
      mapButtons={
        playback &&
        !isExpanded && (
          <IconButton
            icon="scan-outline"
            label="Show the whole route"
            onPress={() => mapRef.current?.fitCoordinates(playback.route.points)}
          />
        )
      }
      map={<PlaybackMap mapRef={mapRef} device={device} timeline={query.data} playback={playback} />}
      panelHeight={PANEL_HEIGHTS[playback && isExpanded ? 'expanded' : 'collapsed']}
    >
      {playback && <PanelHandle isExpanded={isExpanded} onChange={setIsExpanded} />}
      {period.isShortened && (
        <View style={[styles.banner, !playback && styles.firstBanner]}>
          <Banner
            icon="time"
            title="The clocks went back, so this day is longer than 24 hours"
            action={{ label: 'Last hour', onPress: () => setSelection(getLastHour(selection, device.timeZone)) }}
          />
        </View>
      )}
      {playback && query.data ? (
        <>
          <PlayerControls device={device} timeline={query.data} playback={playback} />
          <TimelineList key={period.from + period.to} device={device} playback={playback} onSelect={seekToEntry} />
        </>
      ) : (
        <NoRoutePanel device={device} query={query} selection={selection} today={today} onChange={setSelection} />
      )}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER, paddingBottom: space.sm },
  firstBanner: { paddingTop: GUTTER },
});
