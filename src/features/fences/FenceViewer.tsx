import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Device } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { MapScreen, useMapPadding } from '@/components/MapScreen';
import { getDeviceMarkers, isPositionCurrent } from '@/features/devices/status';
import { useNow } from '@/lib/useNow';
import { useServices } from '@/services/ServicesProvider';
import { useTheme } from '@/theme';

import { FenceThumbnail } from './FenceThumbnail';
import { buildMapShapes } from './mapShapes';
import { getVertices, parseOutline, type Fence } from './outline';
import { getTimeZoneNote } from './timeZoneNote';
import { describePresence, describeSchedule, describeTriggers, FENCE_WORDING } from './wording';

export function FenceViewer({ device, fence }: { device: Device; fence: Fence }): ReactNode {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const padding = useMapPadding();
  const now = useNow(10_000);
  const outline = parseOutline(fence);
  return (
    <MapScreen
      map={
        <MapView
          accessibilityLabel={`${fence.name} on the map`}
          initialCoordinates={getVertices(outline)}
          padding={padding}
          markers={getDeviceMarkers(device, now)}
          {...buildMapShapes([{ id: fence.id, outline, color: colors.accent }])}
          style={StyleSheet.absoluteFill}
        />
      }
    >
      <RowGroup note={`Only the owner can change this ${FENCE_WORDING[device.type].noun}.`}>
        <ListRow
          leading={<FenceThumbnail fence={fence} />}
          title={fence.name}
          subtitle={describePresence(fence, isPositionCurrent(device, now), now)}
        />
        <ListRow
          title={describeTriggers(fence)}
          subtitle={[describeSchedule(fence), fence.schedule && getTimeZoneNote(device)].filter(Boolean).join('. ')}
        />
      </RowGroup>
    </MapScreen>
  );
}
