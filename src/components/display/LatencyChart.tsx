import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { WEAK_LATENCY_MS } from '@/domain/session/constants';
import { colors } from '@/theme/tokens';

const WIDTH_DP = 84;
const HEIGHT_DP = 32;
const STROKE_WIDTH_DP = 2;

/** The scale never shrinks below this, so jitter of a few milliseconds does not look like a spike. */
const MIN_SCALE_MS = 60;

export function LatencyChart({ historyMs }: { historyMs: number[] }): ReactElement {
  const scaleMs = Math.max(MIN_SCALE_MS, ...historyMs);
  const stepDp = (WIDTH_DP - 2 * STROKE_WIDTH_DP) / Math.max(1, historyMs.length - 1);
  const points = historyMs.map((latencyMs, index) => {
    const x = STROKE_WIDTH_DP + index * stepDp;
    const y = STROKE_WIDTH_DP + (1 - latencyMs / scaleMs) * (HEIGHT_DP - 2 * STROKE_WIDTH_DP);
    return `${x},${y}`;
  });
  const isSlow = (historyMs.at(-1) ?? 0) > WEAK_LATENCY_MS;
  return (
    <View aria-hidden>
      <Svg width={WIDTH_DP} height={HEIGHT_DP}>
        {points.length > 1 && (
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={isSlow ? colors.warning : colors.success}
            strokeWidth={STROKE_WIDTH_DP}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
