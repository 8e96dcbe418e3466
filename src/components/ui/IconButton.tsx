import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  /** Omits the filled circle. */
  isPlain?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isPlain = false,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-70 ${isPlain ? 'bg-transparent' : 'bg-control'}`}
    >
      <Icon name={icon} color={isPlain ? 'secondary' : 'primary'} />
    </Pressable>
  );
}
