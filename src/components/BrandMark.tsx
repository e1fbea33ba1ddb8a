import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { BRAND_MARK_PATH, BRAND_MARK_SIZE } from './brandMarkPath';

export function BrandMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`} aria-hidden>
      <Path d={BRAND_MARK_PATH} fill={colors.accent} fillRule="evenodd" />
    </Svg>
  );
}
