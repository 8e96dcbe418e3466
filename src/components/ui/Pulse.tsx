import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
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

/** Fades decorative children out and in while mounted. Reanimated skips this under reduced motion. */
export function Pulse({ style, children }: Props): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: motion.pulseMs / 2 }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return (
    <Animated.View aria-hidden style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
