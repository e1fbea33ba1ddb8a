import type { ReactNode, WheelEvent } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { zoomCamera } from '@/services/map/camera';
import { SvgMap } from '@/services/map/svg/SvgMap';
import type { MapViewProps } from '@/services/map/types';
import { useMapState } from '@/services/map/useMapState';

import { TownBackdrop } from './TownBackdrop';

const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

export function TownMapView({ ref, style, ...props }: MapViewProps): ReactNode {
  const state = useMapState({ ...props, ref });

  function handleWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    const focus = { x: clientX - left, y: clientY - top };
    state.applyUserMove((camera) => zoomCamera({ ...state.size, camera }, -deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL, focus));
  }

  const isInert = props.isInteractive === false;
  return (
    <View
      style={[styles.frame, style, isInert && styles.inert]}
      {...(Platform.OS === 'web' && !isInert && { onWheel: handleWheel })}
    >
      <SvgMap {...props} state={state} Backdrop={TownBackdrop} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, inert: { pointerEvents: 'none' } });
