import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { StylusSettings } from '../stylus/StylusSettings';
import { Screen } from '../ui/Screen';

import { AboutSettings } from './AboutSettings';
import { ConnectionSettings } from './ConnectionSettings';
import { DisplaySettings } from './DisplaySettings';
import { SettingsMenu, type SettingsSection } from './SettingsMenu';

const PANES = {
  stylus: StylusSettings,
  display: DisplaySettings,
  connection: ConnectionSettings,
  about: AboutSettings,
};

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { isCompact } = useLayout();
  const [section, setSection] = useState<SettingsSection>('stylus');
  const Pane = PANES[section];
  return (
    <Screen title={t('title')}>
      <View className={`flex-1 ${isCompact ? 'flex-col gap-3' : 'flex-row gap-6'}`}>
        <SettingsMenu selectedSection={section} isHorizontal={isCompact} onSelect={setSection} />
        <View className="flex-1">
          <Pane />
        </View>
      </View>
    </Screen>
  );
}
