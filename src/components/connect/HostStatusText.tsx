import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RETRY_DELAYS_MS } from '@/domain/session/constants';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { HostRowModel } from '@/hooks/useHostRows';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';

import { Text } from '../ui/Text';

function CountdownText({ endsAt }: { endsAt: number }): ReactElement {
  const { t } = useTranslation('connect');
  const seconds = useRemainingSeconds(endsAt);
  return (
    <Text variant="caption" color="accent" isTabular>
      {t('host.countdown', { seconds })}
    </Text>
  );
}

/** The second line of a host row. */
export function HostStatusText({ row }: { row: HostRowModel }): ReactElement {
  const { t } = useTranslation('connect');
  const { formatLastConnected } = useDateFormat();
  const { activity, pairedHost, address } = row;

  if (activity.kind === 'countdown') return <CountdownText endsAt={activity.endsAt} />;
  if (activity.kind === 'connecting') {
    const { retryCount } = activity;
    return (
      <Text variant="caption" color="accent">
        {retryCount === 0
          ? t('host.connecting')
          : t('host.retrying', { retryCount, retryLimit: RETRY_DELAYS_MS.length })}
      </Text>
    );
  }

  function getStatus(): string {
    if (activity.kind === 'awaitingApproval') return t('host.checkYourMac');
    if (!pairedHost) return t('host.tapToPair');
    if (pairedHost.lastConnectedAt === null) return t('host.tapToConnect');
    return formatLastConnected(pairedHost.lastConnectedAt);
  }

  const status = getStatus();
  return (
    <Text variant="caption" color="muted">
      {address === undefined ? status : t('host.withAddress', { status, address })}
    </Text>
  );
}
