import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { LinkRow } from '../ui/LinkRow';
import { Sheet } from '../ui/Sheet';
import { TitledText } from '../ui/TitledText';

import { GuideCard } from './GuideCard';

export function InlineHotspotHelp(): ReactElement {
  const { t } = useTranslation('connect');
  const { systemUi } = useServices();
  return (
    <View className="grow gap-3">
      <GuideCard guide="hotspot" icon="radio-outline">
        <Button
          label={t('hotspot.action')}
          icon="open-outline"
          variant="primary"
          onPress={() => systemUi.openSystemPage('hotspot')}
        />
      </GuideCard>
      <Card className="flex-row items-center gap-4 px-6 py-4">
        <View className="w-12 items-center">
          <Icon name="phone-portrait-outline" size={24} color="accent" />
        </View>
        <TitledText title={t('hotspot.fallbackTitle')} description={t('hotspot.fallbackMessage')} />
      </Card>
    </View>
  );
}

export function HotspotHelpSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('connect');
  return (
    <Sheet title={t('hotspot.sheetTitle')} maxWidthDp={680} onClose={onClose}>
      <InlineHotspotHelp />
    </Sheet>
  );
}

export function HotspotHelpLink({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation('connect');
  return (
    <Card className="px-5">
      <LinkRow
        icon="radio-outline"
        iconColor="accent"
        title={t('hotspot.title')}
        trailingIcon="chevron-forward"
        onPress={onPress}
      />
    </Card>
  );
}
