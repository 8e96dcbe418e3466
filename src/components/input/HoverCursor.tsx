import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { InputEventSource } from '@/domain/input/inputEvent';
import type { Rect } from '@/domain/input/pictureMapping';
import { useHoverPose } from '@/hooks/useHoverPose';

const RING_DIAMETER_DP = 28;
/** From this lean on, the dot is on the ring. */
const FULL_LEAN_DEG = 45;
const ERASER_SCALE = 1.5;

const FRAME_STYLE: ViewStyle = {
  width: RING_DIAMETER_DP,
  height: RING_DIAMETER_DP,
  alignItems: 'center',
  justifyContent: 'center',
};

interface Props {
  source: InputEventSource;
  pictureRectDp: Rect;
}

/** A ring around the hovering pen's tip. Its dot moves from the center the way the pen leans. */
export function HoverCursor({ source, pictureRectDp }: Props): ReactElement {
  const pose = useHoverPose(source);

  const ringStyle = useAnimatedStyle(() => {
    const { x = 0, y = 0, directionDeg = 0, isEraser = false } = pose.get() ?? {};
    return {
      opacity: pose.get() ? 1 : 0,
      transform: [
        { translateX: pictureRectDp.x + x * pictureRectDp.width - RING_DIAMETER_DP / 2 },
        { translateY: pictureRectDp.y + y * pictureRectDp.height - RING_DIAMETER_DP / 2 },
        { rotate: `${directionDeg}deg` },
        { scale: isEraser ? ERASER_SCALE : 1 },
      ],
    };
  }, [pose, pictureRectDp]);

  const dotStyle = useAnimatedStyle(() => {
    const leanRatio = Math.min(1, (pose.get()?.angleDeg ?? 0) / FULL_LEAN_DEG);
    return { transform: [{ translateX: leanRatio * (RING_DIAMETER_DP / 2 - 2) }] };
  }, [pose]);

  // Each shape has a contrasting outline, to stand out on both light and dark pictures.
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Animated.View testID="hover-cursor" style={[FRAME_STYLE, ringStyle]}>
        <View className="absolute inset-0 rounded-full border border-scrim">
          <View className="flex-1 rounded-full border-2 border-accent" />
        </View>
        <Animated.View style={dotStyle}>
          <View className="h-3 w-3 rounded-full border-2 border-primary bg-accent-fill" />
        </Animated.View>
      </Animated.View>
    </View>
  );
}
