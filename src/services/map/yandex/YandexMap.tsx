import { useMemo, useRef, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Yamap, type YamapRef } from 'react-native-yamap-plus';

import { MIN_TOUCH_SIZE, space, useTheme } from '@/theme';

import { projectToScreen, type Viewport } from '../camera';
import { MapOverlay } from '../MapOverlay';
import type { MapMarker, MapViewProps } from '../types';
import type { MapState } from '../useMapState';
import { YandexCircle, YandexMarker, YandexPolygon, YandexPolyline } from './mapObjects';
import { useYandexCamera } from './useYandexCamera';

/** MapKit draws markers itself, so a screen reader needs a view in the place of each. */
function MarkerLabel({ marker, viewport }: { marker: MapMarker; viewport: Viewport }): ReactNode {
  const { x, y } = projectToScreen(marker.coordinate, viewport);
  return (
    <View
      accessible
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => marker.onPress?.()}
      style={[styles.markerLabel, { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 }]}
    />
  );
}

export function YandexMap({ state, ...props }: Omit<MapViewProps, 'ref'> & { state: MapState }): ReactNode {
  const { markers, polylines, circles, polygons, padding } = props;
  const { motionStore } = state;
  const mapRef = useRef<YamapRef>(null);
  const [camera, cameraProps] = useYandexCamera(mapRef, state);
  const viewport = { ...state.size, camera };

  const mapObjects = useMemo(
    () => (
      <>
        {polygons?.map((polygon) => (
          <YandexPolygon key={polygon.id} polygon={polygon} />
        ))}
        {circles?.map((circle) => (
          <YandexCircle key={circle.id} circle={circle} />
        ))}
        {polylines?.map((line) => (
          <YandexPolyline key={line.id} polyline={line} motionStore={motionStore} />
        ))}
        {markers?.map((marker) => (
          <YandexMarker key={marker.id} marker={marker} motionStore={motionStore} />
        ))}
      </>
    ),
    [polygons, circles, polylines, markers, motionStore],
  );

  return (
    <>
      <Yamap
        {...cameraProps}
        ref={mapRef}
        accessible
        accessibilityLabel={props.accessibilityLabel}
        style={StyleSheet.absoluteFill}
        nightMode={useTheme().scheme === 'dark'}
        interactiveDisabled={props.isInteractive === false}
        rotateGesturesDisabled
        tiltGesturesDisabled
        // Yandex's terms require a visible logo. Its padding is in physical pixels.
        logoPosition={{ horizontal: 'left', vertical: 'bottom' }}
        logoPadding={{
          horizontal: PixelRatio.getPixelSizeForLayoutSize((padding?.left ?? 0) + space.sm),
          vertical: PixelRatio.getPixelSizeForLayoutSize((padding?.bottom ?? 0) + space.sm),
        }}
        onMapPress={({ nativeEvent: { lat, lon } }) => props.onPress?.({ lat, lon })}
      >
        {mapObjects}
      </Yamap>
      {markers?.map(
        (marker) => marker.kind !== 'point' && <MarkerLabel key={marker.id} marker={marker} viewport={viewport} />,
      )}
      <MapOverlay viewport={viewport} dragHandles={props.dragHandles} callout={props.callout} />
    </>
  );
}

const styles = StyleSheet.create({
  markerLabel: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, pointerEvents: 'none' },
});
