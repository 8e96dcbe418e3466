import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaneSize } from '@/hooks/usePaneSize';
import { useProScreen } from '@/hooks/useProScreen';

import { Badge } from '../ui/Badge';
import { Screen } from '../ui/Screen';
import { TwoPanes } from '../ui/TwoPanes';

import { FeaturePanel } from './FeaturePanel';
import { SubscriptionPane } from './SubscriptionPane';

export function ProScreen(): ReactElement {
  const { t } = useTranslation('pro');
  const size = usePaneSize();
  const model = useProScreen();
  return (
    <Screen
      title={t('title')}
      accessory={
        <Badge label={t(`badge.${model.status}`)} tone={model.isPro ? 'success' : 'neutral'} />
      }
    >
      <TwoPanes hero={<FeaturePanel isUnlocked={model.isPro} size={size} />}>
        <SubscriptionPane model={model} size={size} />
      </TwoPanes>
    </Screen>
  );
}
