import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

const DIMMED_OPACITY = 0.35;

/** Fades decorative children out and in while mounted. Reanimated skips this under reduced motion. */
export function Pulse({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: motion.pulseMs / 2 }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return (
    <Animated.View aria-hidden style={animatedStyle}>
      {children}
    </Animated.View>
  );
}
