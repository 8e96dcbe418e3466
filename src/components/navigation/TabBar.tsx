import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.connect', icon: 'tablet-landscape' },
  { routeName: 'devices', labelKey: 'tabs.devices', icon: 'laptop' },
  { routeName: 'pro', labelKey: 'tabs.pro', icon: 'sparkles' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row justify-center border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'accent' : 'muted';
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            className="min-h-17 max-w-38 flex-1 items-center justify-center gap-0.5 py-2 active:opacity-70"
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
            <Text variant="small" color={color}>
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
