import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Entrance } from '../ui/Entrance';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** At the top of the canvas, where the resting hand does not hide it. */
export function PalmNotice(): ReactElement {
  const { t } = useTranslation('stylus');
  const message = t('canvas.palmRejected');
  useAnnouncement(message);
  return (
    <View className="pointer-events-none absolute left-3 top-3">
      <Entrance offsetYDp={-8}>
        <View className="min-h-12 flex-row items-center gap-2 rounded-button border border-success/30 bg-card px-3">
          <Icon name="hand-left" size={18} color="success" />
          <Text variant="caption" color="success">
            {message}
          </Text>
        </View>
      </Entrance>
    </View>
  );
}
