import fc from 'fast-check';

import { computeDistanceM, offsetCoordinate } from '@/lib/geo';

import {
  computePixelsPerMeter,
  fitCamera,
  interpolateCamera,
  panCamera,
  projectToScreen,
  projectToWorld,
  unprojectFromScreen,
  unprojectFromWorld,
  zoomCamera,
} from './camera';

const SIZE = { width: 390, height: 844 };
const HOME = { lat: 50, lon: 10 };
const createNumbers = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const coordinates = fc.record({ lat: createNumbers(-70, 70), lon: createNumbers(-180, 180) });
const screenPoints = fc.record({ x: createNumbers(0, 390), y: createNumbers(0, 844) });
const viewports = fc
  .tuple(coordinates, createNumbers(6, 18))
  .map(([center, zoom]) => ({ ...SIZE, camera: { ...projectToWorld(center), zoom } }));

test('projects latitude 50 to its EPSG:3395 northing', () => {
  expect((0.5 - projectToWorld(HOME).y) * 40_075_016.686).toBeCloseTo(6_413_524.6, 0);
});

test('unprojecting a world point returns its coordinate', () => {
  fc.assert(
    fc.property(coordinates, (coordinate) => {
      expect(computeDistanceM(unprojectFromWorld(projectToWorld(coordinate)), coordinate)).toBeLessThan(0.01);
    }),
  );
});

test('projecting the coordinate under a screen point returns that point', () => {
  fc.assert(
    fc.property(viewports, screenPoints, (viewport, point) => {
      const { x, y } = projectToScreen(unprojectFromScreen(point, viewport), viewport);
      expect(Math.hypot(x - point.x, y - point.y)).toBeLessThan(0.01);
    }),
  );
});

test('zooming keeps the coordinate under the focus', () => {
  fc.assert(
    fc.property(viewports, screenPoints, createNumbers(-1, 4), (viewport, focus, zoomDelta) => {
      const zoomed = { ...SIZE, camera: zoomCamera(viewport, zoomDelta, focus) };
      const { x, y } = projectToScreen(unprojectFromScreen(focus, viewport), zoomed);
      expect(Math.hypot(x - focus.x, y - focus.y)).toBeLessThan(0.05);
    }),
  );
});

test('a fit keeps every coordinate clear of the padding', () => {
  const offsets = fc.array(fc.tuple(createNumbers(-5e5, 5e5), createNumbers(-5e5, 5e5)), { minLength: 1 });
  const inset = createNumbers(0, 120);
  const paddings = fc.record({ top: inset, right: inset, bottom: createNumbers(0, 500), left: inset });
  fc.assert(
    fc.property(coordinates, offsets, paddings, (origin, offsetsM, padding) => {
      const route = offsetsM.map(([northM, eastM]) => offsetCoordinate(origin, northM, eastM));
      const viewport = { ...SIZE, camera: fitCamera(route, SIZE, padding) };
      return route
        .map((coordinate) => projectToScreen(coordinate, viewport))
        .every(
          ({ x, y }) => x > padding.left && x < 390 - padding.right && y > padding.top && y < 844 - padding.bottom,
        );
    }),
  );
});

test('a route across the antimeridian fits its 2.1 km', () => {
  const route = [
    { lat: -16.8, lon: 179.99 },
    { lat: -16.8, lon: -179.99 },
  ];
  const viewport = { ...SIZE, camera: fitCamera(route, SIZE, {}) };

  expect(route.map((coordinate) => Math.round(projectToScreen(coordinate, viewport).x))).toEqual([36, 354]);
  expect(318 / computePixelsPerMeter(-16.8, viewport.camera.zoom) / 1000).toBeCloseTo(2.1, 1);
});

test('one coordinate gets the street zoom', () => {
  expect(fitCamera([HOME, HOME], SIZE, {}).zoom).toBe(16);
});

test('a fit stays finite when the padding covers the map', () => {
  const camera = fitCamera([HOME, { lat: 51, lon: 11 }], SIZE, { bottom: 2000 });

  expect(Object.values(camera).every(Number.isFinite)).toBe(true);
});

test('panning moves the content with the finger', () => {
  const camera = panCamera(fitCamera([HOME], SIZE, {}), { x: 30, y: -20 });

  expect(projectToScreen(HOME, { ...SIZE, camera })).toEqual({ x: expect.closeTo(225), y: expect.closeTo(402) });
});

test('a transition crosses the antimeridian the short way', () => {
  expect(interpolateCamera({ x: 0.99, y: 0.5, zoom: 10 }, { x: 0.01, y: 0.5, zoom: 10 }, 0.5).x).toBeCloseTo(1);
});
