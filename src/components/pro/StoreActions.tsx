import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { BillingRequests } from '@/hooks/useBillingRequests';

import { Icon } from '../ui/Icon';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

type Action = ComponentProps<typeof LinkRow>;

interface Props {
  requests: BillingRequests;
  /** One line of tiles instead of three rows. */
  isDense: boolean;
}

function ActionTile({ icon, title, isBusy = false, onPress }: Action): ReactElement {
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className="flex-1 items-center gap-1 rounded-card border border-border bg-card px-2 py-3 active:opacity-70"
    >
      <View className="h-6 justify-center">
        {isBusy ? <Spinner /> : <Icon name={icon} color="secondary" />}
      </View>
      <Text variant="caption" className="text-center">
        {title}
      </Text>
    </Pressable>
  );
}

export function StoreActions({ requests, isDense }: Props): ReactElement {
  const { t } = useTranslation('pro');
  const actions: Action[] = [
    {
      icon: 'refresh-outline',
      title: t('actions.restore'),
      isBusy: requests.activeRequest === 'restore',
      onPress: requests.restore,
    },
    {
      icon: 'options-outline',
      title: t('actions.manage'),
      trailingIcon: 'open-outline',
      onPress: requests.openManage,
    },
    {
      icon: 'gift-outline',
      title: t('actions.redeem'),
      trailingIcon: 'open-outline',
      onPress: requests.openRedeem,
    },
  ];
  if (isDense) {
    return (
      <View className="flex-row gap-3">
        {actions.map((action) => (
          <ActionTile key={action.title} {...action} />
        ))}
      </View>
    );
  }
  return (
    <RowGroup>
      {actions.map((action) => (
        <LinkRow key={action.title} {...action} />
      ))}
    </RowGroup>
  );
}
