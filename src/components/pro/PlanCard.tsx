import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '@/domain/billing/types';
import { useLayout } from '@/hooks/useLayout';

import { Badge } from '../ui/Badge';
import { RadioCard } from '../ui/RadioCard';
import { Text } from '../ui/Text';

interface Props {
  plan: Plan;
  savingPercent: number | null;
  isCurrent: boolean;
  isSelected: boolean;
  /** The card spans the pane, so the price and the offer share a line. */
  isWide: boolean;
  onSelect(): void;
}

export function PlanCard({
  plan,
  savingPercent,
  isCurrent,
  isSelected,
  isWide,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('pro');
  const { productId, localizedPrice, trialEligible } = plan;
  const { isCompact, isStacked } = useLayout();
  const savingKey = isCompact && !isStacked ? 'plans.savingShort' : 'plans.saving';
  const offer = trialEligible ? t('plans.trial') : t(`plans.${productId}.billing`);
  return (
    <RadioCard
      isSelected={isSelected}
      onSelect={onSelect}
      className={`justify-between ${isWide ? 'grow' : 'flex-1'}`}
      header={
        <View className="flex-row flex-wrap items-center justify-between gap-x-1">
          <Text variant="subheading">{t(`plans.${productId}.name`)}</Text>
          {savingPercent !== null && (
            <Badge label={t(savingKey, { percent: savingPercent })} tone="success" />
          )}
        </View>
      }
    >
      <View className={isWide ? 'flex-row flex-wrap items-baseline justify-between' : 'gap-0.5'}>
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
    </RadioCard>
  );
}
