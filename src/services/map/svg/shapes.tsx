import { useMemo, type ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { Coordinate } from '@/lib/geo';

import {
  computePixelsPerMeter,
  convertWorldToScreen,
  projectToScreen,
  projectToWorld,
  type Point,
  type Viewport,
} from '../camera';
import { DIMMED_OPACITY, POLYLINE_WIDTH, SHAPE_FILL_OPACITY, SHAPE_STROKE_WIDTH } from '../markerStyle';
import { usePolylineProgress, type MotionStore } from '../motionStore';
import type { MapCircle, MapPolygon, MapPolyline } from '../types';
import { buildPathVertices, formatLineCommand, joinPathVertices, type PathVertex } from './pathData';

interface ProjectedPath {
  origin: Point;
  zoom: number;
  vertices: PathVertex[];
  data: string;
  scale: number;
  transform: string;
}

/** The path is built once for each whole zoom level. Between levels and while panning, only `transform` changes. */
function useProjectedPath(coordinates: Coordinate[], viewport: Viewport): ProjectedPath {
  const zoom = Math.ceil(viewport.camera.zoom);
  const path = useMemo(() => {
    const origin = projectToWorld(coordinates[0] ?? { lat: 0, lon: 0 });
    const vertices = buildPathVertices(coordinates, origin, zoom);
    return { origin, vertices, data: joinPathVertices(vertices) };
  }, [coordinates, zoom]);
  const { x, y } = convertWorldToScreen(path.origin, viewport);
  const scale = 2 ** (viewport.camera.zoom - zoom);
  return { ...path, zoom, scale, transform: `translate(${x} ${y}) scale(${scale})` };
}

export function PolylineShape(props: {
  polyline: MapPolyline;
  viewport: Viewport;
  motionStore: MotionStore;
}): ReactNode {
  const { id, coordinates, color } = props.polyline;
  const path = useProjectedPath(coordinates, props.viewport);
  const progress = usePolylineProgress(props.motionStore, id);
  if (coordinates.length < 2) return null;
  return (
    <G
      transform={path.transform}
      fill="none"
      stroke={color}
      strokeWidth={POLYLINE_WIDTH / path.scale}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path testID={`map-polyline-${id}`} d={path.data} strokeOpacity={progress ? DIMMED_OPACITY : 1} />
      {progress && (
        <Path
          testID={`map-polyline-progress-${id}`}
          d={
            joinPathVertices(path.vertices.filter((vertex) => vertex.index < progress.pointCount)) +
            formatLineCommand(progress.head, path.origin, path.zoom)
          }
        />
      )}
    </G>
  );
}

export function PolygonShape({ polygon, viewport }: { polygon: MapPolygon; viewport: Viewport }): ReactNode {
  const path = useProjectedPath(polygon.coordinates, viewport);
  return (
    <Path
      testID={`map-polygon-${polygon.id}`}
      d={`${path.data}Z`}
      transform={path.transform}
      fill={polygon.color}
      fillOpacity={SHAPE_FILL_OPACITY}
      stroke={polygon.color}
      strokeWidth={SHAPE_STROKE_WIDTH / path.scale}
      strokeLinejoin="round"
    />
  );
}

export function CircleShape({ circle, viewport }: { circle: MapCircle; viewport: Viewport }): ReactNode {
  const { x, y } = projectToScreen(circle.center, viewport);
  return (
    <Circle
      testID={`map-circle-${circle.id}`}
      cx={x}
      cy={y}
      r={circle.radiusM * computePixelsPerMeter(circle.center.lat, viewport.camera.zoom)}
      fill={circle.color}
      fillOpacity={SHAPE_FILL_OPACITY}
      stroke={circle.color}
      strokeWidth={SHAPE_STROKE_WIDTH}
    />
  );
}
