import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FatalErrorCode } from '@/hooks/useStartup';

import { Backdrop } from '../ui/Backdrop';
import { Button } from '../ui/Button';
import { FullScreenMessage } from '../ui/FullScreenMessage';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

const ICONS: Record<FatalErrorCode, IconName> = {
  keyStoreUnavailable: 'key-outline',
  storageUnavailable: 'file-tray-outline',
  newerFormat: 'arrow-up-circle-outline',
  crash: 'alert-circle-outline',
};

interface Props {
  errorCode: FatalErrorCode;
  onRetry(): void;
}

export function FatalError({ errorCode, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <Backdrop />
      <FullScreenMessage
        graphic={<IconTile icon={ICONS[errorCode]} tone="warning" isLarge />}
        title={t(`start.${errorCode}.title`)}
        message={t(`start.${errorCode}.message`)}
      >
        <Button label={t('actions.retry')} icon="refresh" variant="primary" onPress={onRetry} />
      </FullScreenMessage>
    </View>
  );
}
