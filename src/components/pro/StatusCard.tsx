import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getGraceEnd, type ProStatus } from '@/domain/billing/entitlement';
import type { Entitlement } from '@/domain/billing/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDateFormat } from '@/hooks/useDateFormat';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const APPEARANCES = {
  trial: { icon: 'sparkles', tone: 'success' },
  subscribed: { icon: 'checkmark-circle', tone: 'success' },
  grace: { icon: 'time-outline', tone: 'warning' },
  unconfirmed: { icon: 'pause-circle-outline', tone: 'warning' },
  expired: { icon: 'hourglass-outline', tone: 'neutral' },
} as const;

interface Props {
  status: Exclude<ProStatus, 'free'>;
  entitlement: Entitlement;
}

export function StatusCard({ status, entitlement }: Props): ReactElement {
  const { t } = useTranslation('pro');
  const { formatDate } = useDateFormat();
  // The grace period ran out without an answer from the store: the user may well have renewed.
  const key = status === 'expired' && entitlement.isPro ? 'unconfirmed' : status;
  const dateMs = status === 'grace' ? getGraceEnd(entitlement) : entitlement.expiresAt;
  const title = t(`status.${key}.title`);
  useAnnouncement(title);
  return (
    <Card className="flex-row items-center gap-4 p-4">
      <IconTile {...APPEARANCES[key]} />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {dateMs !== null && (
          <Text variant="caption" color="secondary">
            {t(`status.${key}.message`, { date: formatDate(dateMs) })}
          </Text>
        )}
      </View>
      {entitlement.productId && <Badge label={t(`plans.${entitlement.productId}.name`)} />}
    </Card>
  );
}
