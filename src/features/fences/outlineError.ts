import { getVertices, MIN_POINT_COUNT, type Outline } from './outline';
import { computeAreaM2, isSelfIntersecting } from './polygon';

const MIN_AREA_M2 = 25;

export const OUTLINE_ERROR_TEXTS = {
  notPlaced: 'Tap the map to choose where it goes.',
  tooFewPoints: `Tap the map to add at least ${MIN_POINT_COUNT} points.`,
  selfIntersecting: 'The outline crosses itself. Move or remove a point so that no lines cross.',
  tooSmall: 'This area is too small. Move its points further apart.',
} as const;

type OutlineError = keyof typeof OUTLINE_ERROR_TEXTS;

export function findOutlineError(outline: Outline): OutlineError | null {
  const { shape, points } = outline;
  if (shape === 'polygon' && points.length < MIN_POINT_COUNT) return 'tooFewPoints';
  if (points.length === 0) return 'notPlaced';
  if (shape === 'polygon' && isSelfIntersecting(points)) return 'selfIntersecting';
  return shape !== 'circle' && computeAreaM2(getVertices(outline)) < MIN_AREA_M2 ? 'tooSmall' : null;
}
