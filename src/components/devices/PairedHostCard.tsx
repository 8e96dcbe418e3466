import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PairedHost } from '@/domain/storage/pairedHost';
import { useDateFormat } from '@/hooks/useDateFormat';

import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

import { ForgetDialog } from './ForgetDialog';
import { RenameDialog } from './RenameDialog';

interface Props {
  host: PairedHost;
  isNearby: boolean;
  onAutoConnectChange(autoConnect: boolean): void;
}

export function PairedHostCard({ host, isNearby, onAutoConnectChange }: Props): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const { formatLastConnected } = useDateFormat();
  const [dialog, setDialog] = useState<'rename' | 'forget' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const hostName = host.displayName;
  return (
    <Card className="grow gap-1 p-6">
      <View className="grow flex-row gap-4 border-b border-border pb-4">
        <IconTile icon="laptop-outline" tone={isNearby ? 'accent' : 'neutral'} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-3">
            <Text
              role="heading"
              variant="subheading"
              numberOfLines={1}
              className="flex-1 text-left"
            >
              {hostName}
            </Text>
            <Badge
              label={isNearby ? t('nearby') : t('notNearby')}
              tone={isNearby ? 'success' : 'neutral'}
            />
          </View>
          <Text variant="caption" color="muted">
            {host.lastConnectedAt === null
              ? t('neverConnected')
              : t('lastConnection', {
                  lastConnected: formatLastConnected(host.lastConnectedAt),
                  transport: t(`common:transport.${host.lastTransport}`),
                })}
          </Text>
        </View>
      </View>
      <SwitchRow
        title={t('autoConnect.title')}
        description={t('autoConnect.description')}
        accessibilityLabel={t('autoConnect.label', { hostName })}
        isOn={host.autoConnect}
        onChange={onAutoConnectChange}
      />
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('rename.action')}
          accessibilityLabel={t('rename.label', { hostName })}
          icon="create-outline"
          onPress={() => setDialog('rename')}
        />
        <Button
          label={t('forget.action')}
          accessibilityLabel={t('forget.label', { hostName })}
          icon="trash-outline"
          variant="destructive"
          onPress={() => setDialog('forget')}
        />
      </View>
      {dialog === 'rename' && <RenameDialog host={host} onClose={closeDialog} />}
      {dialog === 'forget' && <ForgetDialog host={host} onClose={closeDialog} />}
    </Card>
  );
}
