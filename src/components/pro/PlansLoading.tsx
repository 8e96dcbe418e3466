import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PRODUCT_IDS } from '@/domain/billing/types';

import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

/** The outline of the plan cards, until the store answers. */
export function PlansLoading(): ReactElement {
  const { t } = useTranslation('pro');
  return (
    <>
      <Section label={t('plans.label')}>
        <View aria-hidden className="h-36 flex-row gap-3">
          {PRODUCT_IDS.map((productId) => (
            <Card key={productId} className="flex-1 gap-3 p-5">
              <View className="h-5 w-20 rounded-badge bg-control" />
              <View className="mt-auto h-8 w-32 rounded-badge bg-control" />
              <View className="h-4 w-28 rounded-badge bg-raised" />
            </Card>
          ))}
        </View>
      </Section>
      <Card className="min-h-14 grow flex-row items-center justify-center gap-3">
        <Spinner />
        <Text color="secondary">{t('plans.loading')}</Text>
      </Card>
    </>
  );
}
