import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { InputEventSource } from '@/domain/input/inputEvent';
import type { Rect } from '@/domain/input/pictureMapping';
import { useHoverPose } from '@/hooks/useHoverPose';

/** The side of the square that is centered on the pen tip, and that `h-16 w-16` gives. */
const CURSOR_SIZE_DP = 64;
const NEEDLE_LENGTH_DP = 18;
/** The needle has its full length from this lean on. */
const FULL_LEAN_DEG = 50;
const ERASER_SCALE = 1.5;

interface Props {
  source: InputEventSource;
  pictureRectDp: Rect;
}

/** A ring under the hovering pen, with a needle that points the way the pen leans. */
export function HoverCursor({ source, pictureRectDp }: Props): ReactElement {
  const pose = useHoverPose(source);

  const cursorStyle = useAnimatedStyle(() => {
    const { x = 0, y = 0, directionDeg = 0, isEraser = false } = pose.get() ?? {};
    return {
      opacity: pose.get() ? 1 : 0,
      transform: [
        { translateX: pictureRectDp.x + x * pictureRectDp.width - CURSOR_SIZE_DP / 2 },
        { translateY: pictureRectDp.y + y * pictureRectDp.height - CURSOR_SIZE_DP / 2 },
        { rotate: `${directionDeg}deg` },
        { scale: isEraser ? ERASER_SCALE : 1 },
      ],
    };
  }, [pose, pictureRectDp]);

  const needleStyle = useAnimatedStyle(() => {
    const lengthRatio = Math.min(1, (pose.get()?.angleDeg ?? 0) / FULL_LEAN_DEG);
    // Scaling is about the center, so the translation keeps the needle's base on the ring.
    const translateX = ((lengthRatio - 1) * NEEDLE_LENGTH_DP) / 2;
    return { transform: [{ translateX }, { scaleX: lengthRatio }] };
  }, [pose]);

  // Each shape has a dark outline, to stand out on both light and dark pictures.
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Animated.View testID="hover-cursor" style={[{ width: CURSOR_SIZE_DP }, cursorStyle]}>
        <View className="h-16 w-16 items-center justify-center">
          <View className="h-6 w-6 rounded-full border border-scrim">
            <View className="flex-1 rounded-full border-2 border-primary">
              <View className="flex-1 rounded-full border border-scrim" />
            </View>
          </View>
          <Animated.View
            style={[{ position: 'absolute', right: 1, width: NEEDLE_LENGTH_DP }, needleStyle]}
          >
            <View className="h-[5px] rounded-full border border-scrim bg-accent" />
          </Animated.View>
        </View>
      </Animated.View>
    </View>
  );
}
