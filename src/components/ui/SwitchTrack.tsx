import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

const THUMB_TRAVEL_DP = 20;

/** The drawing of a switch. The pressable around it has the `switch` role. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL_DP : 0, { duration: motion.pressMs }) },
      ],
    }),
    [isOn],
  );
  return (
    <View
      className={`h-7 w-12 flex-row items-center rounded-full px-[3px] ${isOn ? 'bg-accent-fill' : 'bg-track'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[22px] w-[22px] rounded-full bg-primary" />
      </Animated.View>
    </View>
  );
}
