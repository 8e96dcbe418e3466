import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function WeakNetworkBanner(): ReactElement {
  const { t } = useTranslation('display');
  useAnnouncement(t('weakNetwork'));
  return (
    <View className="pointer-events-none flex-row items-center gap-2.5 self-center rounded-full border border-warning/30 bg-floating px-5 py-2.5">
      <Icon name="speedometer-outline" size={20} color="warning" />
      <Text variant="emphasis" color="warning" className="shrink">
        {t('weakNetwork')}
      </Text>
    </View>
  );
}
