import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { projectToScreen, type Point, type Size, type Viewport } from './camera';
import { DragHandle } from './DragHandle';
import type { MapViewProps } from './types';

const CALLOUT_GAP = 16;

function Callout({
  anchor,
  viewport,
  children,
}: {
  anchor: Point;
  viewport: Viewport;
  children: ReactNode;
}): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  const { width = 0, height = 0 } = size ?? {};
  const isVisible = size !== null && anchor.x >= 0 && anchor.x <= viewport.width;
  const translateX = Math.max(space.sm, Math.min(anchor.x - width / 2, viewport.width - width - space.sm));
  const translateY = anchor.y - height - CALLOUT_GAP;
  return (
    <View
      testID="map-callout"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[styles.callout, { opacity: isVisible ? 1 : 0, transform: [{ translateX }, { translateY }] }]}
    >
      {children}
    </View>
  );
}

/** The views that lie over a map and follow its camera. */
export function MapOverlay({
  viewport,
  dragHandles,
  callout,
}: Pick<MapViewProps, 'dragHandles' | 'callout'> & { viewport: Viewport }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {dragHandles?.map((handle) => (
        <DragHandle key={handle.id} handle={handle} viewport={viewport} />
      ))}
      {callout && (
        <Callout anchor={projectToScreen(callout.coordinate, viewport)} viewport={viewport}>
          {callout.content}
        </Callout>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  callout: { position: 'absolute', top: 0, left: 0, maxWidth: '90%', pointerEvents: 'box-none' },
});
