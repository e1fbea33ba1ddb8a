import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinate } from '@/lib/geo';
import type { AccentName } from '@/theme';

export type MarkerAppearance =
  /** A disc with the icon of the device type, or with an arrow when `headingDeg` is set. */
  | { kind: 'device'; deviceType: AccentName; headingDeg?: number; isStale?: boolean }
  /** A small ring in the accent color, for a point of a trail. */
  | { kind: 'point' }
  /** A numbered ring, for a stop. */
  | { kind: 'number'; value: number }
  | { kind: 'user' | 'alarm' | 'home' | 'school' };

/** A change of `coordinate` is animated. */
export type MapMarker = MarkerAppearance & {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  onPress?: () => void;
};

export interface MapPolyline {
  id: string;
  coordinates: Coordinate[];
  color: string;
}

/** Circles and polygons have a stroke of `color` and a translucent fill. */
export interface MapCircle {
  id: string;
  center: Coordinate;
  radiusM: number;
  color: string;
}

export interface MapPolygon {
  id: string;
  coordinates: Coordinate[];
  color: string;
}

/** A draggable ring in the accent color, drawn over the map. */
export interface MapDragHandle {
  id: string;
  coordinate: Coordinate;
  label: string;
  accessibilityLabel: string;
  isSelected?: boolean;
  onPress?: () => void;
  onDragStart?: () => void;
  onDrag: (coordinate: Coordinate) => void;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** These calls do not render the screen that holds the map. */
export interface MapController {
  fitCoordinates(coordinates: Coordinate[]): void;
  /** Keeps the zoom. */
  centerOn(coordinate: Coordinate): void;
  /** Moves linearly. The marker stays there until its `coordinate` prop changes. */
  moveMarker(id: string, coordinate: Coordinate, durationMs: number): void;
  /** Draws the first `pointCount` points of a polyline, continued to `head`, in full color and dims the rest. */
  setPolylineProgress(id: string, pointCount: number, head: Coordinate): void;
}

export interface MapViewProps {
  ref?: Ref<MapController>;
  accessibilityLabel: string;
  /** What the camera fits at first. One coordinate gets a street-level zoom. */
  initialCoordinates: Coordinate[];
  /** The edges that other views cover. The camera fits and centers within the rest. */
  padding?: Partial<MapPadding>;
  /** Whether the map takes touches. Defaults to true. */
  isInteractive?: boolean;
  markers?: MapMarker[];
  polylines?: MapPolyline[];
  circles?: MapCircle[];
  polygons?: MapPolygon[];
  dragHandles?: MapDragHandle[];
  /** A view drawn above `coordinate`. */
  callout?: { coordinate: Coordinate; content: ReactNode };
  onPress?: (coordinate: Coordinate) => void;
  /** Called when the user pans or zooms. */
  onUserMove?: () => void;
  style?: StyleProp<ViewStyle>;
}

export type MapView = ComponentType<MapViewProps>;
