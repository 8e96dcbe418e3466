import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { isDensePane, usePaneSize } from '@/hooks/usePaneSize';

import { FeatureList } from '../pro/FeatureList';
import { ProSheet } from '../pro/ProSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { TwoPanes } from '../ui/TwoPanes';

import { UsbHero } from './UsbHero';

/** The locked state. A purchase in its sheet replaces it with the steps. */
export function UsbUpsell(): ReactElement {
  const { t } = useTranslation('usb');
  const { isStacked } = useLayout();
  const isDense = isDensePane(usePaneSize());
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  return (
    <>
      <TwoPanes hero={<UsbHero state="idle" />}>
        <Card className="grow items-center justify-center p-6">
          <View
            className={`w-full ${isStacked ? 'max-w-full' : 'max-w-100'} ${isDense ? 'gap-5' : 'gap-8'}`}
          >
            <View className="flex-row items-center gap-4">
              <IconTile icon="lock-closed" tone="warning" isLarge />
              <View className="flex-1 gap-0.5">
                <Text role="heading" variant="heading">
                  {t('locked.title')}
                </Text>
                <Text color="secondary">{t('locked.message')}</Text>
              </View>
            </View>
            <View className="h-px bg-border" />
            <FeatureList isUnlocked={false} isDense={isDense} />
          </View>
        </Card>
        <Button
          label={t('locked.action')}
          icon="sparkles"
          variant="primary"
          isLarge
          onPress={() => setIsOfferOpen(true)}
        />
      </TwoPanes>
      {isOfferOpen && <ProSheet onClose={() => setIsOfferOpen(false)} />}
    </>
  );
}
