import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface Props {
  number: number;
  /** `success` replaces the number with a check mark. */
  tone?: Tone;
}

export function StepNumber({ number, tone = 'neutral' }: Props): ReactElement {
  const { color, backgroundClassName } = TONES[tone];
  return (
    <View className={`h-9 w-9 items-center justify-center rounded-full ${backgroundClassName}`}>
      {tone === 'success' ? (
        <Icon name="checkmark" size={20} color={color} />
      ) : (
        <Text variant="action" color={color}>
          {number}
        </Text>
      )}
    </View>
  );
}
