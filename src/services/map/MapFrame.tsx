import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme';

import type { MapViewProps } from './types';
import type { MapState } from './useMapState';

type MapFrameProps = PropsWithChildren<Pick<MapViewProps, 'isInteractive' | 'style'> & { state: MapState }>;

/** Measures the map, and mounts `children` once the first camera can be computed. */
export function MapFrame({ state, isInteractive = true, style, children }: MapFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID="map" onLayout={state.handleLayout} style={[styles.frame, style, !isInteractive && styles.inert]}>
      {state.isMeasured && children}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  inert: { pointerEvents: 'none' },
}));
