import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { TitledText } from './TitledText';

interface Props {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  description?: string;
  /** `chevron-forward` for a screen or sheet, `open-outline` for another app. */
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress(): void;
}

/** A pressable row for a `RowGroup`. */
export function LinkRow({
  icon,
  iconColor = 'secondary',
  title,
  description,
  trailingIcon,
  isBusy = false,
  onPress,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className="min-h-15 flex-row items-center gap-4 py-3 active:opacity-70"
    >
      <Icon name={icon} color={iconColor} />
      <TitledText title={title} description={description} />
      {isBusy && <Spinner />}
      {!isBusy && trailingIcon && <Icon name={trailingIcon} size={18} color="muted" />}
    </Pressable>
  );
}
