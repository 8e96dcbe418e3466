import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';

interface Props {
  isSelected: boolean;
  onSelect(): void;
  /** Fills the first line, left of the check mark. */
  header: ReactNode;
  /** Layout classes only. */
  className?: string;
  children?: ReactNode;
}

/** One card of a single choice. Its parent has the `radiogroup` role. */
export function RadioCard({
  isSelected,
  onSelect,
  header,
  className = '',
  children,
}: Props): ReactElement {
  const colorClassName = isSelected ? 'border-accent-fill bg-accent-tint' : 'border-border bg-card';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={`gap-2 rounded-card border p-5 active:opacity-70 ${colorClassName} ${className}`}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">{header}</View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent-fill' : 'muted'}
        />
      </View>
      {children}
    </Pressable>
  );
}
