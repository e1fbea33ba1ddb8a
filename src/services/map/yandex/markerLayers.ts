import type { Colors } from '@/theme/colors';

import { getMarkerStyle, type MarkerStyle } from '../markerStyle';
import type { MarkerAppearance } from '../types';

export const MARKER_PIXEL_RATIO = 3;
export const HEADING_STEP_DEG = 10;
export const MAX_MARKER_NUMBER = 50;
const ARROW_LAYER_DIAMETER = 24;

/**
 * Returns the images that make up a marker, bottom first. Each has a PNG in assets/markers.json. An arrow is a layer
 * of its own, drawn for each HEADING_STEP_DEG, because the library's rotation command crashes on Android if it
 * arrives before the marker is attached to the map.
 */
export function listMarkerLayers(appearance: MarkerAppearance, colors: Colors): MarkerStyle[] {
  const style = getMarkerStyle(appearance, colors);
  if (appearance.kind === 'number' && appearance.value > MAX_MARKER_NUMBER) return [{ ...style, label: '…' }];
  if (appearance.kind !== 'device' || appearance.headingDeg === undefined) return [style];
  const headingDeg = (Math.round(appearance.headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG) % 360;
  return [
    { ...style, icon: undefined, iconRotationDeg: undefined },
    {
      ...getMarkerStyle({ ...appearance, headingDeg }, colors),
      diameter: ARROW_LAYER_DIAMETER,
      haloDiameter: ARROW_LAYER_DIAMETER,
      haloColor: 'transparent',
      fillColor: 'transparent',
      borderWidth: 0,
      zIndex: style.zIndex + 1,
    },
  ];
}

export function getMarkerImageKey(layer: MarkerStyle): string {
  return [layer.diameter, layer.fillColor, layer.borderColor, layer.icon, layer.iconRotationDeg, layer.label].join(':');
}
