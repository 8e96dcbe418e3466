import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { USB_CHECK_TIMEOUT_MS } from '@/domain/usb/usbCheck';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';

import { Button } from '../ui/Button';
import { CountdownBar } from '../ui/CountdownBar';
import { Text } from '../ui/Text';

interface Props {
  /** Epoch milliseconds. */
  endsAt: number;
  onCancel(): void;
}

export function UsbCheckProgress({ endsAt, onCancel }: Props): ReactElement {
  const { t } = useTranslation(['usb', 'common']);
  const seconds = useRemainingSeconds(endsAt);
  useAnnouncement(t('check.title'));
  return (
    <View className="flex-row items-center gap-5 rounded-card border border-accent/40 bg-accent-tint py-2 pl-5 pr-2">
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="action">{t('check.title')}</Text>
          <Text variant="caption" color="secondary" isTabular>
            {t('check.remaining', { seconds })}
          </Text>
        </View>
        <CountdownBar endsAt={endsAt} durationMs={USB_CHECK_TIMEOUT_MS} />
      </View>
      <Button label={t('common:actions.cancel')} onPress={onCancel} />
    </View>
  );
}
