import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Plan } from '@/domain/billing/types';

import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  plan: Plan;
  savingPercent: number | null;
  isCurrent: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function PlanCard({
  plan,
  savingPercent,
  isCurrent,
  isSelected,
  isDisabled,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('pro');
  const { productId, localizedPrice, trialEligible } = plan;
  const offer = trialEligible ? t('plans.trial') : t(`plans.${productId}.billing`);
  const selectionClassName = isSelected
    ? 'border-accent-fill bg-accent-tint'
    : 'border-border bg-card';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      className={`flex-1 justify-between gap-1 rounded-card border px-5 py-4 active:opacity-70 ${selectionClassName}`}
    >
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="subheading">{t(`plans.${productId}.name`)}</Text>
          {savingPercent !== null && (
            <Badge label={t('plans.saving', { percent: savingPercent })} tone="success" />
          )}
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'muted'}
        />
      </View>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <Text variant="title">{localizedPrice}</Text>
          <Text variant="caption" color="muted">
            {t(`plans.${productId}.period`)}
          </Text>
        </View>
        <Text variant="caption" color={isCurrent ? 'success' : 'secondary'}>
          {isCurrent ? t('plans.current') : offer}
        </Text>
      </View>
    </Pressable>
  );
}
