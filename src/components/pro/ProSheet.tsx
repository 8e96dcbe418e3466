import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useProScreen } from '@/hooks/useProScreen';

import { Sheet } from '../ui/Sheet';

import { FeaturePanel } from './FeaturePanel';
import { SubscriptionPane } from './SubscriptionPane';

/** The Pro screen's content in a sheet, so that buying does not leave the screen below it. */
export function ProSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('pro');
  const { isStacked } = useLayout();
  const model = useProScreen();
  return (
    <Sheet title={t('sheetTitle')} maxWidthDp={960} onClose={onClose}>
      <View className={`gap-6 ${isStacked ? 'flex-col' : 'flex-row'}`}>
        <View className={isStacked ? 'flex-none' : 'flex-[42]'}>
          <FeaturePanel isUnlocked={model.isPro} size="small" isInSheet />
        </View>
        <View className={`gap-3 ${isStacked ? 'flex-none' : 'flex-[58]'}`}>
          <SubscriptionPane model={model} size="small" />
        </View>
      </View>
    </Sheet>
  );
}
