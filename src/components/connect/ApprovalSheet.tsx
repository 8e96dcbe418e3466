import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { APPROVAL_TIMEOUT_MS } from '@/domain/protocol/constants';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import type { Approval } from '@/hooks/useRootNavigator';

import { Button } from '../ui/Button';
import { CountdownBar } from '../ui/CountdownBar';
import { IconTile } from '../ui/IconTile';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

import { PairingCode } from './PairingCode';

interface Props {
  approval: Approval;
  onCancel(): void;
}

export function ApprovalSheet({ approval, onCancel }: Props): ReactElement {
  const { t } = useTranslation(['connect', 'common']);
  const { hostName, pairingCode, expiresAt } = approval;
  const seconds = useRemainingSeconds(expiresAt);
  const title = t('approval.title', { hostName });
  return (
    <Sheet title={title} isBlocking onClose={onCancel}>
      <View className="items-center gap-6 px-4">
        <View className="items-center gap-3 self-stretch">
          <IconTile icon="shield-checkmark-outline" isLarge />
          <Text role="heading" variant="heading" numberOfLines={1} className="max-w-full">
            {title}
          </Text>
          <Text color="secondary" className="text-center">
            {t('approval.message')}
          </Text>
        </View>
        <PairingCode code={pairingCode} isLarge />
        <View className="gap-3 self-stretch">
          <CountdownBar endsAt={expiresAt} durationMs={APPROVAL_TIMEOUT_MS} />
          <Text variant="caption" color="muted" isTabular className="text-center">
            {t('approval.timeLeft', { seconds })}
          </Text>
          <Button label={t('common:actions.cancel')} onPress={onCancel} className="mt-1" />
        </View>
      </View>
    </Sheet>
  );
}
