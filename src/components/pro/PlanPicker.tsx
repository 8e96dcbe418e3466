import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '@/domain/billing/types';
import { getYearlySavingPercent } from '@/domain/billing/yearlySaving';
import type { ProScreenModel } from '@/hooks/useProScreen';

import { Section } from '../ui/Section';
import { PaymentSchedule } from './PaymentSchedule';
import { PlanCard } from './PlanCard';
import { PurchaseButton } from './PurchaseButton';

interface Props {
  model: ProScreenModel;
  plans: Plan[];
  trialEndsAt: number;
  hasSchedule: boolean;
}

export function PlanPicker({ model, plans, trialEndsAt, hasSchedule }: Props): ReactElement {
  const { t } = useTranslation('pro');
  const { isPro, currentProductId, selectedProductId, feedback } = model;
  const savingPercent = getYearlySavingPercent(plans);
  const selectedPlan = plans.find(({ productId }) => productId === selectedProductId);
  // The disabled button of the current plan gives its room to a message.
  const hasButton = selectedProductId !== currentProductId || feedback === null;
  const label = t(isPro ? 'plans.change' : 'plans.choose');
  return (
    <>
      <Section label={label} className="grow">
        <View role="radiogroup" aria-label={label} className="grow flex-row gap-3">
          {plans.map((plan) => (
            <PlanCard
              key={plan.productId}
              plan={plan}
              savingPercent={plan.productId === 'yearly' ? savingPercent : null}
              isCurrent={plan.productId === currentProductId}
              isSelected={plan === selectedPlan}
              onSelect={() => model.selectProduct(plan.productId)}
            />
          ))}
        </View>
      </Section>
      {selectedPlan && hasSchedule && (
        <PaymentSchedule plan={selectedPlan} trialEndsAt={trialEndsAt} />
      )}
      {selectedPlan && hasButton && (
        <PurchaseButton plan={selectedPlan} currentProductId={currentProductId} requests={model} />
      )}
    </>
  );
}
