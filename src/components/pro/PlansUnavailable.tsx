import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const ICONS = { offline: 'cloud-offline-outline', storeUnavailable: 'storefront-outline' } as const;

interface Props {
  reason: keyof typeof ICONS;
  onRetry(): void;
}

export function PlansUnavailable({ reason, onRetry }: Props): ReactElement {
  const { t } = useTranslation(['pro', 'common']);
  return (
    <Card className="grow items-center justify-center gap-4 p-5">
      <IconTile icon={ICONS[reason]} tone="neutral" isLarge />
      <View className="max-w-100 gap-1">
        <Text role="heading" variant="subheading" className="text-center">
          {t(`plansUnavailable.${reason}.title`)}
        </Text>
        <Text variant="caption" color="secondary" className="text-center">
          {t(`plansUnavailable.${reason}.message`)}
        </Text>
      </View>
      {reason === 'offline' && (
        <Button label={t('common:actions.retry')} icon="refresh" onPress={onRetry} />
      )}
    </Card>
  );
}
