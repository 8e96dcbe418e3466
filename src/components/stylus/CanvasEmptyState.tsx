import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flourish } from '../illustrations/Flourish';
import { Text } from '../ui/Text';

export function CanvasEmptyState({ isPro }: { isPro: boolean }): ReactElement {
  const { t } = useTranslation('stylus');
  return (
    <View className="absolute inset-0 items-center justify-center gap-1 px-6">
      <View className="mb-3 w-3/5 max-w-56 opacity-60">
        <Flourish />
      </View>
      <Text variant="subheading" className="text-center">
        {t('canvas.emptyTitle')}
      </Text>
      <Text variant="caption" color="muted" className="max-w-72 text-center">
        {t(isPro ? 'canvas.emptyMessage' : 'canvas.emptyMessageFree')}
      </Text>
    </View>
  );
}
