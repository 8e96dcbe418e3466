import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ConnectView } from '@/hooks/useConnectScreen';

import { DevicesIllustration } from '../illustrations/DevicesIllustration';
import { HeroPanel } from '../ui/HeroPanel';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function ConnectHero({ view }: { view: ConnectView }): ReactElement {
  const { t } = useTranslation('connect');
  const isIntroduction = view === 'list' || view === 'permissionRequest';
  return (
    <HeroPanel
      illustration={<DevicesIllustration variant={isIntroduction ? 'connected' : 'searching'} />}
      title={t(`hero.${view}.title`)}
      message={t(`hero.${view}.message`)}
    >
      <View className="max-w-full flex-row items-center gap-2">
        <Icon name="lock-closed" size={14} color="muted" />
        <Text variant="caption" color="muted" className="shrink">
          {t('encrypted')}
        </Text>
      </View>
    </HeroPanel>
  );
}
