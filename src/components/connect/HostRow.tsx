import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AUTO_CONNECT_DELAY_MS } from '@/domain/session/constants';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { HostRowModel } from '@/hooks/useHostRows';

import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { CountdownBar } from '../ui/CountdownBar';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

import { HostStatusText } from './HostStatusText';

const BADGE_TONES = { new: 'accent', paired: 'success', awaitingApproval: 'warning' } as const;

function getBadgeKind({ activity, pairedHost }: HostRowModel): keyof typeof BADGE_TONES {
  if (activity.kind === 'awaitingApproval') return 'awaitingApproval';
  return pairedHost ? 'paired' : 'new';
}

interface Props {
  row: HostRowModel;
  onConnect(hostId: string): void;
  onCancel(): void;
}

export function HostRow({ row, onConnect, onCancel }: Props): ReactElement {
  const { t } = useTranslation(['connect', 'common']);
  const { hostId, name, pairedHost, activity } = row;
  const isCancellable = activity.kind === 'countdown' || activity.kind === 'connecting';
  const badgeKind = getBadgeKind(row);
  useAnnouncement(isCancellable ? t('host.announcement', { hostName: name }) : null);

  return (
    <View
      className={`rounded-card border ${isCancellable ? 'border-accent-fill bg-accent-tint' : 'border-border bg-card'}`}
    >
      <View className="flex-row items-center">
        <Pressable
          role="button"
          onPress={() => onConnect(hostId)}
          className="flex-1 flex-row items-center gap-4 py-[18px] pl-5 pr-4 active:opacity-70"
        >
          {activity.kind === 'connecting' ? (
            <View className="h-12 w-12 items-center justify-center rounded-tile bg-accent-tint">
              <Spinner />
            </View>
          ) : (
            <IconTile icon="laptop-outline" tone={pairedHost ? 'accent' : 'neutral'} />
          )}
          <View className="flex-1 gap-0.5">
            <Text variant="subheading" numberOfLines={1} className="text-left">
              {name}
            </Text>
            <HostStatusText row={row} />
          </View>
          <Badge label={t(`host.badge.${badgeKind}`)} tone={BADGE_TONES[badgeKind]} />
          {!isCancellable && <Icon name="chevron-forward" size={18} color="muted" />}
        </Pressable>
        {isCancellable && (
          <Button label={t('common:actions.cancel')} onPress={onCancel} className="mr-5" />
        )}
      </View>
      {activity.kind === 'countdown' && (
        <View className="-mt-1 px-5 pb-4">
          <CountdownBar endsAt={activity.endsAt} durationMs={AUTO_CONNECT_DELAY_MS} />
        </View>
      )}
    </View>
  );
}
