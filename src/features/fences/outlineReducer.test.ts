import fc from 'fast-check';

import { computeDistanceM, offsetCoordinate } from '@/lib/geo';

import { computeCenter, createOutline, type Outline } from './outline';
import { findOutlineError } from './outlineError';
import { createOutlineState, reduceOutline, type OutlineAction } from './outlineReducer';

const CENTER = { lat: 50, lon: 10 };
const NORTH = offsetCoordinate(CENTER, 400, 0);
const EAST = offsetCoordinate(CENTER, 0, 400);
const CIRCLE = createOutline('circle', CENTER, 300);
const TRIANGLE: Outline = { shape: 'polygon', points: [CENTER, NORTH, EAST], radiusM: 300 };

function applyActions(outline: Outline, ...actions: OutlineAction[]): Outline {
  return actions.reduce(reduceOutline, createOutlineState(outline)).outline;
}

test('a tap moves the center of a circle', () => {
  expect(applyActions(CIRCLE, { type: 'tapMap', coordinate: NORTH })).toEqual({ ...CIRCLE, points: [NORTH] });
});

test('a tap sets the radius while the edge handle is selected', () => {
  const outline = applyActions(CIRCLE, { type: 'toggleHandle', index: 1 }, { type: 'tapMap', coordinate: NORTH });

  expect(outline).toEqual({ ...CIRCLE, radiusM: 400 });
});

test.each([
  [20, 100],
  [9000, 5000],
])('dragging the edge to %d m gives a radius of %d m', (distanceM, radiusM) => {
  const coordinate = offsetCoordinate(CENTER, 0, distanceM);

  expect(applyActions(CIRCLE, { type: 'drag', index: 1, coordinate }).radiusM).toBe(radiusM);
});

test('a tap moves the nearer corner of a rectangle', () => {
  const rectangle = createOutline('rect', CENTER, 300);

  expect(applyActions(rectangle, { type: 'tapMap', coordinate: EAST }).points).toEqual([rectangle.points[0], EAST]);
});

test('a tap places a circle that has no center', () => {
  expect(applyActions(createOutline('circle', null, 300), { type: 'tapMap', coordinate: CENTER })).toEqual(CIRCLE);
});

test('a polygon takes at most 20 points', () => {
  const taps = Array.from({ length: 21 }, (_, index): OutlineAction => {
    return { type: 'tapMap', coordinate: offsetCoordinate(CENTER, index * 50, index ** 2) };
  });

  expect(applyActions(createOutline('polygon', CENTER, 300), ...taps).points).toHaveLength(20);
});

test('removes the selected point', () => {
  const outline = applyActions(TRIANGLE, { type: 'toggleHandle', index: 1 }, { type: 'removeSelectedPoint' });

  expect(outline.points).toEqual([CENTER, EAST]);
});

test('one undo reverts a whole drag', () => {
  const drags = [NORTH, EAST].map((coordinate): OutlineAction => ({ type: 'drag', index: 0, coordinate }));

  expect(applyActions(CIRCLE, { type: 'startDrag' }, ...drags, { type: 'undo' })).toEqual(CIRCLE);
});

test('returning to a shape restores its outline', () => {
  const outline = applyActions(
    TRIANGLE,
    { type: 'selectShape', shape: 'circle' },
    { type: 'selectShape', shape: 'polygon' },
  );

  expect(outline).toEqual(TRIANGLE);
});

test('a rectangle keeps the center of a circle on the antimeridian', () => {
  const center = { lat: -16.8, lon: 179.9999 };

  const { points } = applyActions(createOutline('circle', center, 300), { type: 'selectShape', shape: 'rect' });

  expect(computeDistanceM(computeCenter(points)!, center)).toBeLessThan(1);
});

test('undoing every edit restores the first outline', () => {
  const coordinates = fc
    .tuple(fc.integer({ min: -900, max: 900 }), fc.integer({ min: -900, max: 900 }))
    .map(([northM, eastM]) => offsetCoordinate(CENTER, northM, eastM));
  const actions = fc.oneof(
    coordinates.map((coordinate): OutlineAction => ({ type: 'tapMap', coordinate })),
    fc.constantFrom('circle', 'polygon', 'rect').map((shape): OutlineAction => ({ type: 'selectShape', shape })),
    fc.nat(6000).map((radiusM): OutlineAction => ({ type: 'setRadius', radiusM })),
  );
  fc.assert(
    fc.property(fc.array(actions), (edits) => {
      expect(applyActions(CIRCLE, ...edits, ...edits.map((): OutlineAction => ({ type: 'undo' })))).toEqual(CIRCLE);
    }),
  );
});

test.each<[string | null, Outline]>([
  [null, CIRCLE],
  [null, TRIANGLE],
  ['notPlaced', createOutline('rect', null, 300)],
  ['tooFewPoints', { ...TRIANGLE, points: [CENTER, NORTH] }],
  ['selfIntersecting', { ...TRIANGLE, points: [CENTER, offsetCoordinate(CENTER, 400, 400), NORTH, EAST] }],
  ['tooSmall', { shape: 'rect', points: [CENTER, NORTH], radiusM: 300 }],
])('finds the outline error %s', (expectedError, outline) => {
  expect(findOutlineError(outline)).toBe(expectedError);
});
