import { useMemo, type ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { computePixelsPerMeter, projectToScreen, type Viewport } from '@/services/map/camera';
import { GridBackdrop } from '@/services/map/svg/GridMapView';
import { useTheme } from '@/theme';

import town from '../../town.json';
import { AVENUE_INTERVAL, buildTownPaths } from './townPaths';

const MIN_BLOCK_SIZE = 7;
const MIN_BLOCK_SIZE_FOR_BUILDINGS = 30;
const ROTATION_RAD = (town.counterclockwiseRotationDeg * Math.PI) / 180;
const TOWN_COLORS = {
  dark: { ground: '#10141F', street: '#1C2336', avenue: '#262F48', building: '#181E2D', park: '#12291F' },
  light: { ground: '#E9EDF6', street: '#FFFFFF', avenue: '#FFFFFF', building: '#DCE2EF', park: '#CBE6D3' },
};

function floorToAvenue(blockIndex: number): number {
  return Math.floor(blockIndex / AVENUE_INTERVAL) * AVENUE_INTERVAL;
}

/** Draws only the blocks in view. The paths are rebuilt when the camera crosses an avenue. */
function TownBlocks({ viewport, scale }: { viewport: Viewport; scale: number }): ReactNode {
  const colors = TOWN_COLORS[useTheme().scheme];
  const blockSize = town.blockSizeM * scale;
  const townCenter = projectToScreen(town.center, viewport);
  const [x, y] = [(viewport.width / 2 - townCenter.x) / blockSize, (viewport.height / 2 - townCenter.y) / blockSize];
  const centerColumn = x * Math.cos(ROTATION_RAD) - y * Math.sin(ROTATION_RAD);
  const centerRow = x * Math.sin(ROTATION_RAD) + y * Math.cos(ROTATION_RAD);
  const radius = Math.hypot(viewport.width, viewport.height) / 2 / blockSize;
  const [firstColumn, firstRow] = [floorToAvenue(centerColumn - radius), floorToAvenue(centerRow - radius)];
  const blockCount = floorToAvenue(2 * radius) + 2 * AVENUE_INTERVAL;
  const hasBuildings = blockSize >= MIN_BLOCK_SIZE_FOR_BUILDINGS;
  const paths = useMemo(
    () => buildTownPaths({ firstColumn, firstRow, blockCount }, hasBuildings),
    [firstColumn, firstRow, blockCount, hasBuildings],
  );
  const transform = [
    `translate(${viewport.width / 2} ${viewport.height / 2})`,
    `rotate(${-town.counterclockwiseRotationDeg})`,
    `translate(${(firstColumn - centerColumn) * blockSize} ${(firstRow - centerRow) * blockSize})`,
    `scale(${scale})`,
  ].join(' ');

  return (
    <>
      <Rect width={viewport.width} height={viewport.height} fill={colors.ground} />
      <G transform={transform} strokeLinejoin="round">
        <Path d={paths.parks} fill={colors.park} stroke={colors.park} strokeWidth={8} />
        <Path d={paths.buildings} fill={colors.building} stroke={colors.building} strokeWidth={4} />
        <Path d={paths.streets} stroke={colors.street} strokeWidth={8} />
        <Path d={paths.avenues} stroke={colors.avenue} strokeWidth={17} />
      </G>
    </>
  );
}

export function TownBackdrop({ viewport }: { viewport: Viewport }): ReactNode {
  const scale = computePixelsPerMeter(town.center.lat, viewport.camera.zoom);
  if (town.blockSizeM * scale < MIN_BLOCK_SIZE) return <GridBackdrop viewport={viewport} />;
  return <TownBlocks viewport={viewport} scale={scale} />;
}
