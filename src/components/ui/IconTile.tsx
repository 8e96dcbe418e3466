import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

interface Props {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'accent', isLarge = false }: Props): ReactElement {
  const { color, backgroundClassName } = TONES[tone];
  const sizeClassName = isLarge ? 'h-16 w-16 rounded-card' : 'h-12 w-12 rounded-tile';
  return (
    <View className={`items-center justify-center ${sizeClassName} ${backgroundClassName}`}>
      <Icon name={icon} size={isLarge ? 32 : 24} color={color} />
    </View>
  );
}
