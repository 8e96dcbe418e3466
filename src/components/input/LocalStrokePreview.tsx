import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { InputEventSource } from '@/domain/input/inputEvent';
import type { Rect } from '@/domain/input/pictureMapping';
import { TRAIL_SEGMENT_COUNT, type TrailPoint } from '@/domain/input/strokeTrail';
import { useStrokeTrail } from '@/hooks/useStrokeTrail';
import { colors } from '@/theme/tokens';

const MIN_WIDTH_DP = 1;
const MAX_WIDTH_DP = 5;

/** Each segment is this square, centered on the origin, then moved, turned and stretched. */
const SQUARE_SIDE_DP = 8;
const SQUARE_STYLE: ViewStyle = {
  position: 'absolute',
  left: -SQUARE_SIDE_DP / 2,
  top: -SQUARE_SIDE_DP / 2,
  width: SQUARE_SIDE_DP,
  height: SQUARE_SIDE_DP,
  backgroundColor: colors['accent-fill'],
};

interface SegmentProps {
  index: number;
  points: SharedValue<TrailPoint[]>;
  pictureRectDp: Rect;
}

function TrailSegment({ index, points, pictureRectDp }: SegmentProps): ReactElement {
  const style = useAnimatedStyle(() => {
    const start = points.get()[index];
    const end = points.get()[index + 1];
    if (!start || !end) return { opacity: 0, transform: [{ scale: 0 }] };

    const deltaX = (end.x - start.x) * pictureRectDp.width;
    const deltaY = (end.y - start.y) * pictureRectDp.height;
    const widthDp = MIN_WIDTH_DP + end.pressure * (MAX_WIDTH_DP - MIN_WIDTH_DP);
    // The overlap closes the wedge between two segments on a curve.
    const lengthDp = Math.hypot(deltaX, deltaY) + widthDp / 2;
    return {
      opacity: 1,
      transform: [
        { translateX: pictureRectDp.x + start.x * pictureRectDp.width + deltaX / 2 },
        { translateY: pictureRectDp.y + start.y * pictureRectDp.height + deltaY / 2 },
        { rotate: `${Math.atan2(deltaY, deltaX)}rad` },
        { scaleX: lengthDp / SQUARE_SIDE_DP },
        { scaleY: widthDp / SQUARE_SIDE_DP },
      ],
    };
  }, [index, points, pictureRectDp]);
  return <Animated.View testID="stroke-preview-segment" style={[SQUARE_STYLE, style]} />;
}

interface Props {
  source: InputEventSource;
  pictureRectDp: Rect;
}

/**
 * "Instant ink": a trail from the pen tip to the end of the line in the Mac's picture. It is a fixed
 * set of small views moved by transforms, because an `Svg` would repaint a bitmap on every frame.
 */
export function LocalStrokePreview({ source, pictureRectDp }: Props): ReactElement {
  const points = useStrokeTrail(source);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {Array.from({ length: TRAIL_SEGMENT_COUNT }, (_, index) => (
        <TrailSegment key={index} index={index} points={points} pictureRectDp={pictureRectDp} />
      ))}
    </View>
  );
}
