import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useDevicesScreen } from '@/hooks/useDevicesScreen';
import { useLayout } from '@/hooks/useLayout';

import { DevicesIllustration } from '../illustrations/DevicesIllustration';
import { Button } from '../ui/Button';
import { HeroPanel } from '../ui/HeroPanel';
import { Screen } from '../ui/Screen';

import { PairedHostCard } from './PairedHostCard';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('devices');
  const { hosts, isNearby, setAutoConnect } = useDevicesScreen();
  const { isStacked } = useLayout();

  if (hosts.length === 0) {
    return (
      <Screen title={t('title')}>
        <ScrollView contentContainerClassName="grow">
          <HeroPanel
            isFullPage
            illustration={<DevicesIllustration variant="searching" />}
            title={t('empty.title')}
            message={t('empty.message')}
          >
            <Button
              label={t('empty.action')}
              variant="primary"
              onPress={() => router.navigate('/')}
            />
          </HeroPanel>
        </ScrollView>
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} subtitle={t('hostCount', { count: hosts.length })}>
      <ScrollView
        // React Native lets the ScrollView around a Modal take the tap that dismisses its keyboard.
        keyboardShouldPersistTaps="always"
        className="-mx-2.5"
        contentContainerClassName="flex-row flex-wrap gap-y-5"
      >
        {hosts.map((host) => (
          <View key={host.id} className={`px-2.5 ${isStacked ? 'w-full' : 'w-1/2'}`}>
            <PairedHostCard
              host={host}
              isNearby={isNearby(host.id)}
              onAutoConnectChange={(autoConnect) => setAutoConnect(host.id, autoConnect)}
            />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
