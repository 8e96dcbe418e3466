import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/domain/input/pictureMapping';
import { colors } from '@/theme/tokens';

const DOT_SPACING_DP = 22;

function listDotOffsets(lengthDp: number): number[] {
  const dotCount = Math.floor(lengthDp / DOT_SPACING_DP);
  const firstOffsetDp = Math.round((lengthDp - (dotCount - 1) * DOT_SPACING_DP) / 2);
  return Array.from({ length: dotCount }, (_, index) => firstOffsetDp + index * DOT_SPACING_DP);
}

/** The canvas's background. It is painted once per size. */
export const DotGrid = memo(function DotGrid({ size }: { size: Size }): ReactElement {
  const path = listDotOffsets(size.height)
    .flatMap((y) => listDotOffsets(size.width).map((x) => `M${x - 1} ${y - 1}h2v2h-2Z`))
    .join('');
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width={size.width} height={size.height}>
        <Path d={path} fill={colors.control} />
      </Svg>
    </View>
  );
});
