import fc from 'fast-check';

import { offsetCoordinate, type Coordinate } from '@/lib/geo';

import { addVertex, computeAreaM2, isSelfIntersecting } from './polygon';

const ORIGIN = { lat: 50, lon: 10 };
const centers = fc.record({
  lat: fc.double({ min: -70, max: 70, noNaN: true }),
  lon: fc.oneof(fc.double({ min: -180, max: 180, noNaN: true }), fc.constant(179.9999)),
});
const radii = fc.integer({ min: 50, max: 5000 });

function createRegularPolygon(center: Coordinate, radiusM: number, vertexCount: number) {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return offsetCoordinate(center, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
  });
}

function createVertices(...offsetsM: [northM: number, eastM: number][]) {
  return offsetsM.map(([northM, eastM]) => offsetCoordinate(ORIGIN, northM, eastM));
}

const SQUARE = createVertices([0, 0], [0, 100], [100, 100], [100, 0]);

test('a regular polygon does not intersect itself', () => {
  fc.assert(
    fc.property(centers, radii, fc.integer({ min: 3, max: 20 }), (center, radiusM, vertexCount) => {
      expect(isSelfIntersecting(createRegularPolygon(center, radiusM, vertexCount))).toBe(false);
    }),
  );
});

test('swapping two neighbors makes a convex polygon intersect itself', () => {
  fc.assert(
    fc.property(centers, radii, fc.integer({ min: 4, max: 20 }), fc.nat(), (center, radiusM, vertexCount, seed) => {
      const vertices = createRegularPolygon(center, radiusM, vertexCount);
      const index = seed % (vertexCount - 1);
      vertices.splice(index, 2, vertices[index + 1]!, vertices[index]!);

      expect(isSelfIntersecting(vertices)).toBe(true);
    }),
  );
});

test('the area of a square is the same anywhere', () => {
  fc.assert(
    fc.property(centers, radii, (center, radiusM) => {
      expect(computeAreaM2(createRegularPolygon(center, radiusM, 4)) / (2 * radiusM ** 2)).toBeCloseTo(1, 1);
    }),
  );
});

test('vertices of a convex polygon added in any order give no crossing', () => {
  const shuffledVertices = fc.shuffledSubarray(createRegularPolygon(ORIGIN, 300, 6), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(shuffledVertices, (vertices) => {
      expect(isSelfIntersecting(vertices.reduce(addVertex, []))).toBe(false);
    }),
  );
});

test('a concave outline keeps the order in which it is drawn', () => {
  const lShape = createVertices([0, 0], [0, 200], [100, 200], [100, 120], [200, 120], [200, 0]);

  expect(lShape.reduce(addVertex, [])).toEqual(lShape);
});

test('a vertex on an edge splits that edge', () => {
  const vertex = offsetCoordinate(ORIGIN, 50, 95);

  expect(addVertex(SQUARE, vertex).indexOf(vertex)).toBe(2);
});
