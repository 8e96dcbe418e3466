import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '@/domain/billing/types';
import { useDateFormat } from '@/hooks/useDateFormat';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { TitledText } from '../ui/TitledText';

interface Props {
  plan: Plan;
  trialEndsAt: number;
}

/** What a new subscriber to `plan` pays today, and next. */
export function PaymentSchedule({ plan, trialEndsAt }: Props): ReactElement {
  const { t } = useTranslation('pro');
  const { formatDate } = useDateFormat();
  const { productId, localizedPrice: price, trialEligible } = plan;
  return (
    <Card className="flex-row gap-3 py-4 pr-2">
      <View className="flex-1 flex-row items-center gap-4 pl-5">
        <Icon name="lock-open-outline" color="accent" />
        <TitledText
          title={t('schedule.today')}
          description={t(trialEligible ? 'schedule.trialStart' : 'schedule.paidStart', { price })}
        />
      </View>
      <View className="flex-1 flex-row items-center gap-4 pl-5">
        <Icon name="calendar-outline" color="accent" />
        <TitledText
          title={trialEligible ? formatDate(trialEndsAt) : t(`plans.${productId}.renewal`)}
          description={t(trialEligible ? 'schedule.trialEnd' : 'schedule.renewal', { price })}
        />
      </View>
    </Card>
  );
}
