import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '@/theme/tokens';

interface Props {
  /** Epoch milliseconds. */
  endsAt: number;
  durationMs: number;
}

/** A bar that empties at `endsAt`. Decorative: the text beside it gives the time left. */
export function CountdownBar({ endsAt, durationMs }: Props): ReactElement {
  const remainingFraction = useSharedValue(1);
  useEffect(() => {
    const remainingMs = Math.max(0, endsAt - Date.now());
    remainingFraction.set(Math.min(1, remainingMs / durationMs));
    // Reduced motion would empty the bar at once, which misstates the time left.
    remainingFraction.set(
      withTiming(0, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [endsAt, durationMs, remainingFraction]);
  const fillStyle = useAnimatedStyle(
    () => ({ transform: [{ scaleX: remainingFraction.get() }] }),
    [remainingFraction],
  );
  return (
    <View aria-hidden className="h-1 self-stretch overflow-hidden rounded-full bg-primary/10">
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors['accent-fill'], transformOrigin: 'left' },
});
