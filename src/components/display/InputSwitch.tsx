import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/providers/StoresProvider';

import { Badge } from '../ui/Badge';
import { SwitchTrack } from '../ui/SwitchTrack';
import { Text } from '../ui/Text';

interface Props {
  isOn: boolean;
  onChange(isOn: boolean): void;
  /** Called instead of `onChange` for a free user, whose switch is always off. */
  onLockedPress(): void;
}

export function InputSwitch({ isOn, onChange, onLockedPress }: Props): ReactElement {
  const { t } = useTranslation(['display', 'common']);
  const isPro = useStore(useStores().entitlement, (state) => state.isPro);
  const isChecked = isPro && isOn;
  return (
    <Pressable
      role="switch"
      aria-label={isPro ? t('overlay.input') : t('overlay.inputLocked')}
      aria-checked={isChecked}
      onPress={isPro ? () => onChange(!isOn) : onLockedPress}
      className="min-h-12 grow flex-row items-center justify-center gap-3 rounded-button bg-control px-4 active:opacity-70"
    >
      <Text variant="action">{t('overlay.input')}</Text>
      {!isPro && <Badge label={t('common:proBadge')} tone="accent" />}
      <SwitchTrack isOn={isChecked} />
    </Pressable>
  );
}
