import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Polygon } from 'react-native-svg';

import { getTint, radii, useTheme } from '@/theme';

import { getVertices, parseOutline, type Fence } from './outline';
import { projectVertices } from './polygon';

const TILE_SIZE = 44;
const SHAPE_SIZE = 24;

/** Returns the SVG points of `fence`, scaled to SHAPE_SIZE and centered in the tile. */
function formatThumbnailPoints(fence: Fence): string {
  const points = projectVertices(getVertices(parseOutline(fence)));
  const [xValues, yValues] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [bottom, top] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = SHAPE_SIZE / Math.max(right - left, top - bottom);
  return points
    .map(({ x, y }) => [(x - (left + right) / 2) * scale, ((bottom + top) / 2 - y) * scale])
    .map((offsets) => offsets.map((offset) => offset + TILE_SIZE / 2).join())
    .join(' ');
}

export function FenceThumbnail({ fence }: { fence: Fence }): ReactNode {
  const color = useTheme().colors[fence.active ? 'accent' : 'textMuted'];
  return (
    <View aria-hidden style={{ borderRadius: radii.tile, backgroundColor: getTint(color) }}>
      <Svg width={TILE_SIZE} height={TILE_SIZE}>
        <G fill={color} fillOpacity={0.2} stroke={color} strokeWidth={1.75} strokeLinejoin="round">
          {fence.shape === 'circle' ? (
            <Circle cx={TILE_SIZE / 2} cy={TILE_SIZE / 2} r={SHAPE_SIZE / 2} />
          ) : (
            <Polygon points={formatThumbnailPoints(fence)} />
          )}
        </G>
      </Svg>
    </View>
  );
}
