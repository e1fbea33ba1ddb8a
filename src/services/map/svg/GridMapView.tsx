import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { getWorldSize, type Viewport } from '../camera';
import type { MapViewProps } from '../types';
import { useMapState } from '../useMapState';
import { SvgMap } from './SvgMap';

const MIN_CELL_SIZE = 32;

function listLineOffsets(centerPx: number, length: number, cellSize: number): number[] {
  const firstOffset = (length / 2 - centerPx) % cellSize;
  return Array.from({ length: Math.ceil(length / cellSize) + 2 }, (_, index) => firstOffset + index * cellSize);
}

export function GridBackdrop({ viewport: { camera, width, height } }: { viewport: Viewport }): ReactNode {
  const worldSize = getWorldSize(camera.zoom);
  const cellSize = MIN_CELL_SIZE * 2 ** (camera.zoom % 1);
  const lines = [
    ...listLineOffsets(camera.x * worldSize, width, cellSize).map((x) => `M${x} 0V${height}`),
    ...listLineOffsets(camera.y * worldSize, height, cellSize).map((y) => `M0 ${y}H${width}`),
  ];
  return <Path testID="map-grid" d={lines.join('')} stroke={useTheme().colors.border} strokeWidth={1} />;
}

/** Draws the overlays on a blank grid. */
export function GridMapView({ ref, ...props }: MapViewProps): ReactNode {
  return <SvgMap {...props} state={useMapState({ ...props, ref })} Backdrop={GridBackdrop} />;
}
