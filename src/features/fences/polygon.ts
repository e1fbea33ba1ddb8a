import { computeDistanceM, wrapLongitude, type Coordinate } from '@/lib/geo';

const METERS_PER_DEGREE = 111_195;
/** A new vertex that lengthens an edge by less than this fraction lies on that edge. */
const MAX_ON_EDGE_DETOUR = 0.05;

interface PlanePoint {
  x: number;
  y: number;
}
type Segment = [PlanePoint, PlanePoint];

/** Returns meters east and north of the first vertex. */
export function projectVertices(vertices: Coordinate[]): PlanePoint[] {
  const [origin] = vertices;
  if (!origin) return [];
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  return vertices.map(({ lat, lon }) => ({
    x: wrapLongitude(lon - origin.lon) * lonScale * METERS_PER_DEGREE,
    y: (lat - origin.lat) * METERS_PER_DEGREE,
  }));
}

function listEdges<Vertex>(vertices: Vertex[]): [Vertex, Vertex][] {
  return vertices.map((vertex, index) => [vertex, vertices[(index + 1) % vertices.length]!]);
}

function computeCrossProduct([start, end]: Segment, point: PlanePoint): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** Whether `other` reaches the line of `segment`. The bounding boxes decide for collinear segments. */
function isReachedBy(segment: Segment, other: Segment): boolean {
  return (
    computeCrossProduct(segment, other[0]) * computeCrossProduct(segment, other[1]) <= 0 &&
    (['x', 'y'] as const).every(
      (axis) => Math.min(segment[0][axis], segment[1][axis]) <= Math.max(other[0][axis], other[1][axis]),
    )
  );
}

/** Whether two edges that are not neighbors cross or touch. */
export function isSelfIntersecting(vertices: Coordinate[]): boolean {
  const edges = listEdges(projectVertices(vertices));
  return edges.some((edge, index) =>
    edges
      .slice(index + 2, index + edges.length - 1)
      .some((other) => isReachedBy(edge, other) && isReachedBy(other, edge)),
  );
}

export function computeAreaM2(vertices: Coordinate[]): number {
  const edges = listEdges(projectVertices(vertices));
  return Math.abs(edges.reduce((sum, edge) => sum + computeCrossProduct(edge, { x: 0, y: 0 }), 0)) / 2;
}

/** Appends `vertex`, unless it lies on an edge or appending would cross one: then it splits the nearest edge. */
export function addVertex(vertices: Coordinate[], vertex: Coordinate): Coordinate[] {
  const appended = [...vertices, vertex];
  if (vertices.length < 3) return appended;
  const nearest = listEdges(vertices)
    .map(([start, end], index) => {
      const lengthM = computeDistanceM(start, end);
      return { index, lengthM, detourM: computeDistanceM(start, vertex) + computeDistanceM(vertex, end) - lengthM };
    })
    .reduce((best, edge) => (edge.detourM < best.detourM ? edge : best));
  if (nearest.detourM > nearest.lengthM * MAX_ON_EDGE_DETOUR && !isSelfIntersecting(appended)) return appended;
  return [...vertices.slice(0, nearest.index + 1), vertex, ...vertices.slice(nearest.index + 1)];
}
