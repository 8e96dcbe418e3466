import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Backdrop } from '../ui/Backdrop';
import { Button } from '../ui/Button';
import { FullScreenMessage } from '../ui/FullScreenMessage';
import { IconTile } from '../ui/IconTile';

export function UnknownRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <Backdrop />
      <FullScreenMessage
        graphic={<IconTile icon="compass-outline" isLarge />}
        title={t('start.unknownRoute.title')}
        message={t('start.unknownRoute.message')}
      >
        <Button
          label={t('start.unknownRoute.action')}
          variant="primary"
          onPress={() => router.dismissTo('/')}
        />
      </FullScreenMessage>
    </View>
  );
}
