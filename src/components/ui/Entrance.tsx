import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

interface Props {
  /** The starting offset: positive rises from below, negative drops from above. */
  offsetYDp?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides its children in on mount. Reanimated skips this under reduced motion. */
export function Entrance({ offsetYDp = 12, style, children }: Props): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.entranceMs, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(
    () => ({
      opacity: progress.get(),
      transform: [{ translateY: (1 - progress.get()) * offsetYDp }],
    }),
    [progress, offsetYDp],
  );
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
