import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConnectScreen } from '@/hooks/useConnectScreen';
import { useUsbShortcut } from '@/hooks/useUsbShortcut';

import { UnfoldMessage } from '../display/UnfoldMessage';
import { Backdrop } from '../ui/Backdrop';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { TwoPanes } from '../ui/TwoPanes';

import { ConnectHero } from './ConnectHero';
import { FailureNotice } from './FailureNotice';
import { HostList } from './HostList';
import { HotspotHelpLink, HotspotHelpSheet, InlineHotspotHelp } from './HotspotHelp';
import { SearchSection } from './SearchSection';
import { SetupGuide } from './SetupGuide';

export function ConnectScreen(): ReactElement {
  const { t } = useTranslation('connect');
  const { view, rows, failure, isFolded, connectToHost, cancelConnection, requestPermission } =
    useConnectScreen();
  const { isProbing, connectOrOpenSetup } = useUsbShortcut();
  const [isHotspotHelpOpen, setIsHotspotHelpOpen] = useState(false);
  const openHotspotHelp = (): void => setIsHotspotHelpOpen(true);

  if (isFolded) {
    return (
      <View className="flex-1">
        <Backdrop />
        <UnfoldMessage />
      </View>
    );
  }

  const hasHostList = view === 'list' || view === 'searching';
  return (
    <Screen
      title={t('title')}
      accessory={
        <Button
          label={t('useUsb')}
          icon="flash-outline"
          isBusy={isProbing}
          onPress={connectOrOpenSetup}
        />
      }
    >
      <TwoPanes hero={<ConnectHero view={view} />} hasAlert={failure !== null}>
        {failure && <FailureNotice failure={failure} onHotspotHelp={openHotspotHelp} />}
        {hasHostList && (
          <SearchSection>
            <HostList rows={rows} onConnect={connectToHost} onCancel={cancelConnection} />
          </SearchSection>
        )}
        {view === 'empty' && (
          <SearchSection>
            <InlineHotspotHelp />
          </SearchSection>
        )}
        {!hasHostList && view !== 'empty' && (
          <SetupGuide view={view} onRequestPermission={requestPermission} />
        )}
        {(hasHostList || view === 'noNetwork') && <HotspotHelpLink onPress={openHotspotHelp} />}
      </TwoPanes>
      {isHotspotHelpOpen && <HotspotHelpSheet onClose={() => setIsHotspotHelpOpen(false)} />}
    </Screen>
  );
}
