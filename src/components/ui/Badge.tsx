import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface Props {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: Props): ReactElement {
  const { color, backgroundClassName } = TONES[tone];
  return (
    <View className={`rounded-badge px-2.5 py-1 ${backgroundClassName}`}>
      <Text variant="badge" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
