import type { ComponentType, ReactNode } from 'react';
import { Easing, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { panCamera, unprojectFromScreen, zoomCamera, type Viewport } from '../camera';
import { MapFrame } from '../MapFrame';
import { MapOverlay } from '../MapOverlay';
import type { MapViewProps } from '../types';
import { useAnimatedCamera } from '../useAnimatedCamera';
import type { MapState } from '../useMapState';
import { MarkerView } from './MarkerView';
import { CircleShape, PolygonShape, PolylineShape } from './shapes';

const CAMERA_EASING = Easing.out(Easing.cubic);
const MAX_TAP_DISTANCE = 8;

interface SvgMapProps extends Omit<MapViewProps, 'ref'> {
  state: MapState;
  /** Renders the SVG elements under the overlays. */
  Backdrop: ComponentType<{ viewport: Viewport }>;
}

function MapContent({ state, Backdrop, isInteractive = true, ...props }: SvgMapProps): ReactNode {
  const { size, motionStore, applyUserMove } = state;
  const viewport = { ...size, camera: useAnimatedCamera(state.targetCamera, state.cameraDurationMs, CAMERA_EASING) };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .enabled(isInteractive)
    .runOnJS(true)
    .averageTouches(true)
    .onChange((event) => applyUserMove((camera) => panCamera(camera, { x: event.changeX, y: event.changeY })));
  const pinch = Gesture.Pinch()
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      applyUserMove((camera) => zoomCamera({ ...size, camera }, Math.log2(scaleChange), { x, y })),
    );
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .enabled(isInteractive)
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) => props.onPress?.(unprojectFromScreen(event, viewport)));

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
        <View style={styles.layer} collapsable={false}>
          <GestureDetector gesture={tap}>
            <View style={styles.layer} accessible role="img" aria-label={props.accessibilityLabel}>
              <Svg width={size.width} height={size.height}>
                <Backdrop viewport={viewport} />
                {props.polygons?.map((polygon) => (
                  <PolygonShape key={polygon.id} polygon={polygon} viewport={viewport} />
                ))}
                {props.circles?.map((circle) => (
                  <CircleShape key={circle.id} circle={circle} viewport={viewport} />
                ))}
                {props.polylines?.map((polyline) => (
                  <PolylineShape key={polyline.id} polyline={polyline} viewport={viewport} motionStore={motionStore} />
                ))}
              </Svg>
            </View>
          </GestureDetector>
          {props.markers?.map((marker) => (
            <MarkerView key={marker.id} marker={marker} viewport={viewport} motionStore={motionStore} />
          ))}
        </View>
      </GestureDetector>
      <MapOverlay viewport={viewport} dragHandles={props.dragHandles} callout={props.callout} />
    </>
  );
}

/** A map that needs no tiles and no map SDK. */
export function SvgMap(props: SvgMapProps): ReactNode {
  return (
    <MapFrame state={props.state} isInteractive={props.isInteractive} style={props.style}>
      <MapContent {...props} />
    </MapFrame>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, zIndex: 0 } });
