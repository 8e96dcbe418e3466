import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '@/domain/billing/types';
import { getYearlySavingPercent } from '@/domain/billing/yearlySaving';
import type { PaneSize } from '@/hooks/usePaneSize';
import type { ProScreenModel } from '@/hooks/useProScreen';

import { Section } from '../ui/Section';

import { PaymentSchedule } from './PaymentSchedule';
import { PlanCard } from './PlanCard';
import { PurchaseButton } from './PurchaseButton';

interface Props {
  model: ProScreenModel;
  plans: Plan[];
  trialEndsAt: number;
  size: PaneSize;
}

export function PlanPicker({ model, plans, trialEndsAt, size }: Props): ReactElement {
  const { t } = useTranslation('pro');
  const { status, isPro, currentProductId, selectedProductId, feedback } = model;
  const savingPercent = getYearlySavingPercent(plans);
  const selectedPlan = plans.find(({ productId }) => productId === selectedProductId);
  const hasExtraHeight = size !== 'small' && feedback === null;
  const hasWideCards = size === 'extraLarge';
  const label = t(isPro ? 'plans.change' : 'plans.choose');
  return (
    <>
      <Section label={label} className="grow">
        <View
          role="radiogroup"
          aria-label={label}
          className={`grow gap-3 ${hasWideCards ? 'flex-col' : 'flex-row'}`}
        >
          {plans.map((plan) => (
            <PlanCard
              key={plan.productId}
              plan={plan}
              savingPercent={plan.productId === 'yearly' ? savingPercent : null}
              isCurrent={plan.productId === currentProductId}
              isSelected={plan === selectedPlan}
              isWide={hasWideCards}
              onSelect={() => model.selectProduct(plan.productId)}
            />
          ))}
        </View>
      </Section>
      {selectedPlan && hasExtraHeight && status === 'free' && (
        <PaymentSchedule plan={selectedPlan} trialEndsAt={trialEndsAt} />
      )}
      {selectedPlan && (
        <PurchaseButton
          plan={selectedPlan}
          currentProductId={currentProductId}
          requests={model}
          hasExtraHeight={hasExtraHeight}
        />
      )}
    </>
  );
}
