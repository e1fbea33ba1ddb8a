import { offsetCoordinate } from '@/lib/geo';

import { projectToWorld } from '../camera';
import { buildPathVertices } from './pathData';

const HOME = { lat: 50, lon: 10 };
const FULL_DAY_ROUTE = Array.from({ length: 8640 }, (_, index) => offsetCoordinate(HOME, 0, index));

test('a route that spans 350 pixels needs under 240 vertices', () => {
  expect(buildPathVertices(FULL_DAY_ROUTE, projectToWorld(HOME), 12).length).toBeLessThan(240);
});

test('the last coordinate is always a vertex', () => {
  expect(buildPathVertices(FULL_DAY_ROUTE, projectToWorld(HOME), 2).at(-1)?.index).toBe(8639);
});
