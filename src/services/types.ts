import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { BillingService } from '@/domain/billing/types';
import type { DeviceStatus } from '@/domain/device/types';
import type { HostDiscovery, LocalNetwork } from '@/domain/discovery/types';
import type { Unsubscribe } from '@/domain/events';
import type { CryptoPrimitives } from '@/domain/protocol/cryptoPrimitives';
import type { HostLinkFactory } from '@/domain/protocol/types';
import type { KeyStore, KeyValueStorage } from '@/domain/storage/types';
import type { VideoDecoder } from '@/domain/video/types';

export interface VideoSurfaceProps {
  style?: StyleProp<ViewStyle>;
}

export interface PointerCaptureProps {
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** Called once per MotionEvent, with the input of `unpackPointerSamples`. */
  onBatch(batch: Uint8Array): void;
}

export type SystemPage = 'appSettings' | 'wifi' | 'hotspot' | 'deviceInfo' | 'developerOptions';

export type HapticKind = 'success' | 'error';

export interface SystemUi {
  hideSplashScreen(): void;
  lockLandscape(): void;
  /** Hides or restores the status and navigation bars. */
  setImmersive(isImmersive: boolean): void;
  setKeepAwake(isKeptAwake: boolean): void;
  /** Acquires or releases the low-latency Wi-Fi lock. */
  setWifiLock(isHeld: boolean): void;
  /** Opens `page`, or the nearest Settings page that the device has. */
  openSystemPage(page: SystemPage): void;
  playHaptic(kind: HapticKind): void;
  /** Resolves to `timeoutMs`, or longer if the user set "Time to take action" in Accessibility. */
  getRecommendedTimeout(timeoutMs: number): Promise<number>;
  /** Consumes the Back button, calling `listener` instead, until unsubscribed. */
  interceptBack(listener: () => void): Unsubscribe;
}

/** Everything that the app needs from the platform. An entry point builds it for `AppRoot`. */
export interface Services {
  appVersion: string;
  /** The device's BCP 47 locale, for dates and numbers. */
  getLocale(): string;
  crypto: CryptoPrimitives;
  storage: KeyValueStorage;
  keyStore: KeyStore;
  network: LocalNetwork;
  discovery: HostDiscovery;
  createHostLink: HostLinkFactory;
  billing: BillingService;
  device: DeviceStatus;
  systemUi: SystemUi;
  videoDecoder: VideoDecoder;
  /** Gives `videoDecoder` its surface while mounted. The picture fills the view. */
  VideoSurface: ComponentType<VideoSurfaceProps>;
  /** A transparent leaf view that receives every touch and hover over it. */
  PointerCapture: ComponentType<PointerCaptureProps>;
}
