import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-accent-fill', color: 'on-accent' },
  secondary: { className: 'bg-control', color: 'primary' },
  destructive: { className: 'bg-error-tint', color: 'error' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For the main action of a screen. */
  isLarge?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  /** Layout classes only. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isLarge = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: Props): ReactElement {
  const { className: variantClassName, color } = VARIANTS[variant];
  const heightClassName = isLarge ? 'min-h-14' : 'min-h-12';
  const opacityClassName = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-button px-5 py-2 active:opacity-70 ${heightClassName} ${opacityClassName} ${variantClassName} ${className}`}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="action" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
