import { useMemo, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { Circle, Marker, Polygon, Polyline } from 'react-native-yamap-plus';

import { applyOpacity, useTheme } from '@/theme';

import markerImages from '../../../../assets/markers.json';
import { unprojectFromWorld } from '../camera';
import { DIMMED_OPACITY, POLYLINE_WIDTH, SHAPE_FILL_OPACITY, SHAPE_STROKE_WIDTH } from '../markerStyle';
import { useMarkerPosition, usePolylineProgress, type MotionStore } from '../motionStore';
import type { MapCircle, MapMarker, MapPolygon, MapPolyline } from '../types';
import { getMarkerImageKey, listMarkerLayers, MARKER_PIXEL_RATIO } from './markerLayers';

/** Data URIs decode to the same pixel size in every build. Android rescales drawable resources by screen density. */
const MARKER_URIS: Record<string, string | undefined> = markerImages;
const Z_INDEX = { shape: 1, polyline: 2, progress: 3, marker: 10 };
/** The played part of a polyline grows in chunks, so that a frame sends at most this many points to the map. */
const PROGRESS_CHUNK_SIZE = 100;

/** `point` is animated in JavaScript: on iOS, overlapping `animatedMoveTo` calls add up and miss their target. */
export function YandexMarker({ marker, motionStore }: { marker: MapMarker; motionStore: MotionStore }): ReactNode {
  const point = unprojectFromWorld(useMarkerPosition(motionStore, marker));
  return listMarkerLayers(marker, useTheme().colors).map((layer, index) => (
    <Marker
      key={index}
      point={point}
      source={{ uri: MARKER_URIS[getMarkerImageKey(layer)] }}
      scale={PixelRatio.get() / MARKER_PIXEL_RATIO}
      zIndex={Z_INDEX.marker + layer.zIndex}
      handled={marker.onPress !== undefined}
      onPress={() => marker.onPress?.()}
    />
  ));
}

export function YandexPolyline(props: { polyline: MapPolyline; motionStore: MotionStore }): ReactNode {
  const { id, coordinates, color } = props.polyline;
  const progress = usePolylineProgress(props.motionStore, id);
  const pointCount = Math.min(progress?.pointCount ?? 0, coordinates.length);
  const tailIndex = Math.max(0, Math.floor((pointCount - 1) / PROGRESS_CHUNK_SIZE) * PROGRESS_CHUNK_SIZE);
  const playedChunks = useMemo(() => coordinates.slice(0, tailIndex + 1), [coordinates, tailIndex]);
  const lines = [
    {
      points: coordinates,
      zIndex: Z_INDEX.polyline,
      strokeColor: progress ? applyOpacity(color, DIMMED_OPACITY) : color,
    },
    { points: playedChunks },
    { points: progress ? [...coordinates.slice(tailIndex, pointCount), progress.head] : [] },
  ];
  return lines.map(
    (line, index) =>
      line.points.length > 1 && (
        <Polyline key={index} strokeWidth={POLYLINE_WIDTH} strokeColor={color} zIndex={Z_INDEX.progress} {...line} />
      ),
  );
}

function getShapeProps(color: string): { strokeColor: string; fillColor: string; strokeWidth: number; zIndex: number } {
  return {
    strokeColor: color,
    fillColor: applyOpacity(color, SHAPE_FILL_OPACITY),
    strokeWidth: SHAPE_STROKE_WIDTH,
    zIndex: Z_INDEX.shape,
  };
}

export function YandexCircle({ circle }: { circle: MapCircle }): ReactNode {
  return <Circle center={circle.center} radius={circle.radiusM} {...getShapeProps(circle.color)} />;
}

export function YandexPolygon({ polygon: { coordinates, color } }: { polygon: MapPolygon }): ReactNode {
  if (coordinates.length < 2) return null;
  if (coordinates.length === 2) {
    return <Polyline points={coordinates} strokeColor={color} strokeWidth={SHAPE_STROKE_WIDTH} />;
  }
  return <Polygon points={coordinates} {...getShapeProps(color)} />;
}
