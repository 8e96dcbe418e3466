import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ActiveSession } from '@/domain/session/types';

import { Button } from '../ui/Button';
import { Entrance } from '../ui/Entrance';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

import { DisconnectButton } from './DisconnectButton';
import { InputSwitch } from './InputSwitch';
import { StreamReadouts } from './StreamReadouts';

const TRANSPORT_ICONS = { wifi: 'wifi', hotspot: 'radio-outline', usb: 'flash' } as const;

/**
 * The width of the controls at a font scale of 1. Without a flex basis, Yoga gives a row with growing
 * children the whole line.
 */
const CONTROLS_BASIS_DP = 480;

interface Props {
  stream: ActiveSession;
  isInputSwitchOn: boolean;
  onInputSwitchChange(isOn: boolean): void;
  onOpenStylus(): void;
  onOpenPro(): void;
  onDisconnect(): void;
  onClose(): void;
}

/** The control bar. It wraps onto two lines in a narrow window, and a tap outside it closes it. */
export function DisplayOverlay({
  stream: { hostName, transport, config },
  isInputSwitchOn,
  onInputSwitchChange,
  onOpenStylus,
  onOpenPro,
  onDisconnect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['display', 'common']);
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const transportName = t(`common:transport.${transport}`);
  return (
    <View
      className="absolute inset-0 items-center justify-end px-6"
      style={{ paddingBottom: insets.bottom + 28 }}
    >
      <Pressable
        role="button"
        aria-label={t('hideControls')}
        onPress={onClose}
        className="absolute inset-0"
      />
      <Entrance offsetYDp={24} style={{ width: '100%', maxWidth: 1120 }}>
        <View className="flex-row flex-wrap items-center gap-x-6 gap-y-4 rounded-panel border border-border bg-floating px-5 py-4">
          <View className="grow-[100] basis-116 flex-row items-center gap-4">
            <IconTile icon={TRANSPORT_ICONS[transport]} />
            <View className="flex-1">
              <Text variant="action" numberOfLines={1} className="text-left">
                {hostName}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {config
                  ? t('overlay.connection', { ...config, transport: transportName })
                  : transportName}
              </Text>
            </View>
            <StreamReadouts />
          </View>
          <View
            className="shrink grow flex-row items-center gap-3"
            style={{ flexBasis: CONTROLS_BASIS_DP * fontScale }}
          >
            <InputSwitch
              isOn={isInputSwitchOn}
              onChange={onInputSwitchChange}
              onLockedPress={onOpenPro}
            />
            <Button
              label={t('overlay.stylus')}
              icon="brush-outline"
              onPress={onOpenStylus}
              className="grow"
            />
            <DisconnectButton onPress={onDisconnect} className="grow" />
          </View>
        </View>
      </Entrance>
    </View>
  );
}
