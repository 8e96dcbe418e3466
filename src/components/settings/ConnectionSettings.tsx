import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/providers/ServicesProvider';
import { useStores } from '@/providers/StoresProvider';

import { HotspotHelpSheet } from '../connect/HotspotHelp';
import { InfoRow } from '../ui/InfoRow';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

export function ConnectionSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { device } = useServices();
  const { preferences, updatePreferences } = useStore(useStores().preferences);
  const [isHotspotHelpOpen, setIsHotspotHelpOpen] = useState(false);
  return (
    <ScrollView contentContainerClassName="gap-5">
      <Section label={t('connection.newComputers')}>
        <RowGroup>
          <SwitchRow
            icon="sync-outline"
            title={t('connection.autoConnect')}
            description={t('connection.autoConnectDescription')}
            isOn={preferences.autoConnectDefault}
            onChange={(autoConnectDefault) => updatePreferences({ autoConnectDefault })}
          />
          <LinkRow
            icon="laptop-outline"
            title={t('connection.devices')}
            description={t('connection.devicesDescription')}
            trailingIcon="chevron-forward"
            onPress={() => router.navigate('/devices')}
          />
        </RowGroup>
      </Section>
      <Section label={t('connection.otherWays')}>
        <RowGroup>
          <LinkRow
            icon="radio-outline"
            title={t('connection.hotspot')}
            description={t('connection.hotspotDescription')}
            trailingIcon="chevron-forward"
            onPress={() => setIsHotspotHelpOpen(true)}
          />
          <LinkRow
            icon="flash-outline"
            title={t('connection.usb')}
            description={t('connection.usbDescription')}
            trailingIcon="chevron-forward"
            onPress={() => router.navigate('/usb-setup')}
          />
        </RowGroup>
      </Section>
      <Section label={t('connection.thisTablet')}>
        <RowGroup>
          <InfoRow
            icon="tablet-landscape-outline"
            title={device.getDeviceName()}
            description={t('connection.deviceNameDescription')}
          />
        </RowGroup>
      </Section>
      {isHotspotHelpOpen && <HotspotHelpSheet onClose={() => setIsHotspotHelpOpen(false)} />}
    </ScrollView>
  );
}
