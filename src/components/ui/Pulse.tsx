import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

const DIMMED_OPACITY = 0.35;

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades decorative children out and in for as long as it is mounted. */
export function Pulse({ style, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: motion.pulseMs / 2 }), -1, true));
  }, [opacity, isMotionReduced]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return (
    <Animated.View aria-hidden style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
