import town from '../../town.json';

export const AVENUE_INTERVAL = 4;
const SETBACK_M = 14;
const LOTS_PER_SIDE = 3;
const LOT_GAP_M = 7;
const PARK_SHARE = 0.08;
const EMPTY_LOT_SHARE = 0.22;

/** A square of blocks. Columns count eastward and rows southward from the crossing at the town's center. */
interface BlockRange {
  firstColumn: number;
  firstRow: number;
  blockCount: number;
}

/** SVG path data in meters from the first corner of the range. */
interface TownPaths {
  streets: string;
  avenues: string;
  parks: string;
  buildings: string;
}

/** Returns a value in [0, 1) that depends only on the arguments. */
function computeNoise(column: number, row: number, seed: number): number {
  const value = Math.sin(column * 127.1 + row * 311.7 + seed * 74.7 + 1) * 43_758.5453;
  return value - Math.floor(value);
}

function formatRectangle(x: number, y: number, width: number, height: number): string {
  return `M${Math.round(x)} ${Math.round(y)}h${Math.round(width)}v${Math.round(height)}h${-Math.round(width)}z`;
}

function formatBuildings(column: number, row: number, left: number, top: number): string {
  const lotSizeM = (town.blockSizeM - 2 * SETBACK_M + LOT_GAP_M) / LOTS_PER_SIDE;
  return Array.from({ length: LOTS_PER_SIDE ** 2 }, (_, lot) => {
    if (computeNoise(column, row, lot + 1) < EMPTY_LOT_SHARE) return '';
    return formatRectangle(
      left + (lot % LOTS_PER_SIDE) * lotSizeM + 2,
      top + Math.floor(lot / LOTS_PER_SIDE) * lotSizeM + 2,
      (lotSizeM - LOT_GAP_M - 4) * (0.6 + 0.4 * computeNoise(column, row, lot + 20)),
      (lotSizeM - LOT_GAP_M - 4) * (0.6 + 0.4 * computeNoise(column, row, lot + 40)),
    );
  }).join('');
}

/** The first column and row of `range` are multiples of AVENUE_INTERVAL. */
export function buildTownPaths(range: BlockRange, hasBuildings: boolean): TownPaths {
  const paths: TownPaths = { streets: '', avenues: '', parks: '', buildings: '' };
  const lengthM = range.blockCount * town.blockSizeM;
  const parkSizeM = town.blockSizeM - 2 * SETBACK_M;
  for (let columnIndex = 0; columnIndex < range.blockCount; columnIndex++) {
    const offsetM = columnIndex * town.blockSizeM;
    paths[columnIndex % AVENUE_INTERVAL ? 'streets' : 'avenues'] += `M${offsetM} 0v${lengthM}M0 ${offsetM}h${lengthM}`;
    for (let rowIndex = 0; rowIndex < range.blockCount; rowIndex++) {
      const [column, row] = [range.firstColumn + columnIndex, range.firstRow + rowIndex];
      const [left, top] = [offsetM + SETBACK_M, rowIndex * town.blockSizeM + SETBACK_M];
      if (computeNoise(column, row, 0) < PARK_SHARE) paths.parks += formatRectangle(left, top, parkSizeM, parkSizeM);
      else if (hasBuildings) paths.buildings += formatBuildings(column, row, left, top);
    }
  }
  return paths;
}
