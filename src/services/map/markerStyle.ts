import { applyOpacity, type AccentName, type Colors } from '@/theme/colors';

import type { MarkerAppearance } from './types';

const DEVICE_ICONS = { vehicle: 'car-sport', watch: 'watch', pet: 'paw' } as const satisfies Record<AccentName, string>;
const PLACE_ICONS = { alarm: 'warning', home: 'home', school: 'school' } as const;
const ARROW_ICON_HEADING_DEG = 45;
/** Trail points lie close together, so a full-size target would cover its neighbors. */
const POINT_TOUCH_SIZE = 28;

export const POLYLINE_WIDTH = 4;
export const SHAPE_STROKE_WIDTH = 1.5;
export const SHAPE_FILL_OPACITY = 0.14;
export const DIMMED_OPACITY = 0.35;
export const MARKER_ICON_SIZE = 17;
export const MARKER_LABEL_SIZE = 12;

/** Describes a marker for both of its renderers: the view of the SVG map and the PNG of the Yandex map. */
export interface MarkerStyle {
  diameter: number;
  haloDiameter: number;
  haloColor: string;
  fillColor: string;
  borderColor: string;
  borderWidth: number;
  contentColor: string;
  zIndex: number;
  icon?: (typeof DEVICE_ICONS)[AccentName] | (typeof PLACE_ICONS)[keyof typeof PLACE_ICONS] | 'navigate';
  iconRotationDeg?: number;
  label?: string;
}

function createDiscStyle(color: string, colors: Colors, diameter: number, haloDiameter: number): MarkerStyle {
  return {
    diameter,
    haloDiameter,
    haloColor: applyOpacity(color, 0.18),
    fillColor: color,
    borderColor: colors.onAccent,
    borderWidth: 3,
    contentColor: colors.onAccent,
    zIndex: 3,
  };
}

function createRingStyle(color: string, colors: Colors, diameter: number): MarkerStyle {
  return {
    diameter,
    haloDiameter: diameter,
    haloColor: 'transparent',
    fillColor: colors.onAccent,
    borderColor: color,
    borderWidth: 2,
    contentColor: color,
    zIndex: 1,
  };
}

export function getMarkerStyle(appearance: MarkerAppearance, colors: Colors): MarkerStyle {
  switch (appearance.kind) {
    case 'device': {
      const color = appearance.isStale ? colors.textMuted : colors[appearance.deviceType];
      const disc = { ...createDiscStyle(color, colors, 38, 60), zIndex: 4 };
      return appearance.headingDeg === undefined
        ? { ...disc, icon: DEVICE_ICONS[appearance.deviceType] }
        : { ...disc, icon: 'navigate', iconRotationDeg: appearance.headingDeg - ARROW_ICON_HEADING_DEG };
    }
    case 'point':
      return { ...createRingStyle(colors.accent, colors, 10), haloDiameter: POINT_TOUCH_SIZE };
    case 'number':
      return { ...createRingStyle(colors.text, colors, 26), label: String(appearance.value), zIndex: 2 };
    case 'user':
      return { ...createDiscStyle(colors.vehicle, colors, 18, 36), borderColor: '#FFFFFF' };
    default: {
      const color = appearance.kind === 'alarm' ? colors.danger : colors.accent;
      return { ...createDiscStyle(color, colors, 36, 52), icon: PLACE_ICONS[appearance.kind] };
    }
  }
}
