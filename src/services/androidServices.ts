import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';

import { createHostDiscovery } from '@/domain/discovery/hostDiscovery';
import { createHostLinkFactory } from '@/domain/protocol/hostLink';

import { VideoSurfaceView } from '../../modules/display-surface/displaySurfaceModule';

import { createCryptoPrimitives } from './cryptoAdapter';
import { createDeviceStatus } from './deviceStatusAdapter';
import { dnsCodec } from './dnsCodec';
import { createLocalNetwork } from './localNetworkAdapter';
import { createNetworkPermission } from './networkPermission';
import { playBilling } from './playBilling';
import { PointerCapture } from './PointerCapture';
import { createSystemUi } from './systemUiAdapter';
import { createTcpDialer } from './tcpDialer';
import type { Services } from './types';
import { createVideoDecoder } from './videoDecoderAdapter';

/** Call once, before the first render: the adapters subscribe to native events and hold the splash screen. */
export function createAndroidServices(): Services {
  const crypto = createCryptoPrimitives(QuickCrypto);
  const apiLevel = Number(Platform.Version);
  const network = createLocalNetwork(createNetworkPermission(AsyncStorage, apiLevel));
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLocale: () => getLocales()[0].languageTag,
    crypto,
    storage: AsyncStorage,
    keyStore: { getSecret: SecureStore.getItemAsync, setSecret: SecureStore.setItemAsync },
    network,
    discovery: createHostDiscovery(network, dnsCodec),
    createHostLink: createHostLinkFactory(crypto, createTcpDialer(network)),
    billing: playBilling,
    device: createDeviceStatus(),
    systemUi: createSystemUi(apiLevel),
    videoDecoder: createVideoDecoder(),
    VideoSurface: VideoSurfaceView,
    PointerCapture,
  };
}
