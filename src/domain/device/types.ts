import type { Subscribable } from '../events';

export interface DisplayMetrics {
  /** The native size of the current display, in its current rotation. */
  widthPx: number;
  heightPx: number;
  /** The logical density: 160 means one pixel per dp. */
  densityDpi: number;
  /** The physical density (`xdpi`), for distances in millimeters. */
  physicalDpi: number;
  refreshRateHz: number;
}

export interface FoldMetrics {
  hasHingeSensor: boolean;
  /** The smaller side of the maximum window metrics. */
  smallestWidthDp: number;
}

export interface UsbStatus {
  apiLevel: number;
  /** `Settings.Global.DEVELOPMENT_SETTINGS_ENABLED`. Can be false regardless from API 37. */
  isDeveloperModeReported: boolean;
  /** `Settings.Global.ADB_ENABLED`. Can be false regardless from API 37. */
  isDebuggingReported: boolean;
  isCableConnected: boolean;
}

export interface DeviceStatusEvents {
  /** The display metrics or fold metrics may have changed. */
  displayChanged(): void;
  /** False in the background and while the screen is off, where Android stops JavaScript timers. */
  foregroundChanged(isForeground: boolean): void;
}

export interface DeviceStatus extends Subscribable<DeviceStatusEvents> {
  readonly isForeground: boolean;
  getDeviceName(): string;
  getDisplayMetrics(): DisplayMetrics;
  getFoldMetrics(): FoldMetrics;
  getUsbStatus(): UsbStatus;
}
