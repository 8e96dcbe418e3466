import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan, ProductId } from '@/domain/billing/types';
import type { BillingRequests } from '@/hooks/useBillingRequests';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  plan: Plan;
  currentProductId: ProductId | null;
  requests: BillingRequests;
  /** False omits the disabled button of the current plan. */
  hasExtraHeight: boolean;
}

/** The main action for `plan`, with its renewal terms. */
export function PurchaseButton({
  plan,
  currentProductId,
  requests,
  hasExtraHeight,
}: Props): ReactElement {
  const { t } = useTranslation('pro');
  const { productId, localizedPrice, trialEligible } = plan;
  const isCurrent = productId === currentProductId;
  const isPurchasing = requests.activeRequest === 'purchase';
  const price = t(`plans.${productId}.price`, { price: localizedPrice });

  function getLabel(): string {
    if (isPurchasing) return t('plans.purchasing');
    if (isCurrent) return t('plans.keepCurrent');
    if (currentProductId !== null) return t(`plans.${productId}.switch`);
    return trialEligible ? t('plans.startTrial') : t(`plans.${productId}.subscribe`);
  }

  return (
    <View className="gap-2">
      {(!isCurrent || hasExtraHeight) && (
        <Button
          label={getLabel()}
          variant={isCurrent ? 'secondary' : 'primary'}
          isLarge
          isBusy={isPurchasing}
          isDisabled={isCurrent || requests.activeRequest === 'restore'}
          onPress={() => requests.purchase(productId)}
        />
      )}
      <Text variant="caption" color="muted" className="text-center">
        {t(trialEligible ? 'terms.trial' : 'terms.paid', { price })}
      </Text>
    </View>
  );
}
