import { computeDistanceM, type Coordinate } from '@/lib/geo';

import {
  clampRadiusM,
  convertOutline,
  createOutline,
  MAX_POINT_COUNT,
  moveHandle,
  type FenceShape,
  type Outline,
} from './outline';
import { addVertex } from './polygon';

export interface OutlineState {
  outline: Outline;
  /** The earlier outlines, newest first. */
  history: Outline[];
  /** The handle that the next tap on the map moves. */
  selectedIndex: number | null;
}

export type OutlineAction =
  | { type: 'selectShape'; shape: FenceShape }
  | { type: 'tapMap'; coordinate: Coordinate }
  | { type: 'toggleHandle'; index: number }
  | { type: 'startDrag' }
  | { type: 'drag'; index: number; coordinate: Coordinate }
  | { type: 'setRadius'; radiusM: number }
  | { type: 'removeSelectedPoint' }
  | { type: 'undo' };

export function createOutlineState(outline: Outline): OutlineState {
  return { outline, history: [], selectedIndex: null };
}

function commitOutline(state: OutlineState, outline: Outline): OutlineState {
  if (outline === state.outline) return state;
  return { outline, history: [state.outline, ...state.history], selectedIndex: null };
}

/** Restores the last outline of `shape`, so that trying another shape loses nothing. */
function getOutlineForShape({ outline, history }: OutlineState, shape: FenceShape): Outline {
  if (shape === outline.shape) return outline;
  const placedOutlines = [outline, ...history].filter(({ points }) => points.length > 0);
  return placedOutlines.find((placed) => placed.shape === shape) ?? convertOutline(placedOutlines[0] ?? outline, shape);
}

function applyTap({ outline, selectedIndex }: OutlineState, coordinate: Coordinate): Outline {
  const { shape, points } = outline;
  if (selectedIndex !== null) return moveHandle(outline, selectedIndex, coordinate);
  if (shape === 'polygon') {
    return points.length < MAX_POINT_COUNT ? { ...outline, points: addVertex(points, coordinate) } : outline;
  }
  if (points.length === 0) return createOutline(shape, coordinate, outline.radiusM);
  const distancesM = points.map((point) => computeDistanceM(point, coordinate));
  return moveHandle(outline, distancesM.indexOf(Math.min(...distancesM)), coordinate);
}

export function reduceOutline(state: OutlineState, action: OutlineAction): OutlineState {
  const { outline, history, selectedIndex } = state;
  switch (action.type) {
    case 'selectShape':
      return commitOutline(state, getOutlineForShape(state, action.shape));
    case 'tapMap':
      return commitOutline(state, applyTap(state, action.coordinate));
    case 'toggleHandle':
      return { ...state, selectedIndex: action.index === selectedIndex ? null : action.index };
    case 'startDrag':
      return commitOutline(state, { ...outline });
    case 'drag':
      return { ...state, outline: moveHandle(outline, action.index, action.coordinate) };
    case 'setRadius':
      return commitOutline(state, { ...outline, radiusM: clampRadiusM(action.radiusM) });
    case 'removeSelectedPoint':
      return commitOutline(state, { ...outline, points: outline.points.filter((_, index) => index !== selectedIndex) });
    case 'undo':
      return history[0] ? { outline: history[0], history: history.slice(1), selectedIndex: null } : state;
  }
}
