import type {
  DeviceStatus,
  DeviceStatusEvents,
  DisplayMetrics,
  FoldMetrics,
  UsbStatus,
} from '@/domain/device/types';
import { createEmitter } from '@/domain/events';

const FOLDED_WIDTH_DP = 360;
const UNFOLDED_WIDTH_DP = 800;

/** A foldable 2560 × 1600 tablet at 320 dpi, unfolded and in the foreground. */
export class FakeDevice implements DeviceStatus {
  private readonly emitter = createEmitter<DeviceStatusEvents>();
  readonly on = this.emitter.on;
  isForeground = true;
  isFolded = false;
  private displayMetrics: DisplayMetrics = {
    widthPx: 2560,
    heightPx: 1600,
    densityDpi: 320,
    physicalDpi: 320,
    refreshRateHz: 60,
  };
  private usbStatus: UsbStatus = {
    apiLevel: 36,
    isDeveloperModeReported: false,
    isDebuggingReported: false,
    isCableConnected: false,
  };

  getDeviceName(): string {
    return 'Simulated tablet';
  }

  getDisplayMetrics(): DisplayMetrics {
    return this.displayMetrics;
  }

  getFoldMetrics(): FoldMetrics {
    return {
      hasHingeSensor: true,
      smallestWidthDp: this.isFolded ? FOLDED_WIDTH_DP : UNFOLDED_WIDTH_DP,
    };
  }

  getUsbStatus(): UsbStatus {
    return this.usbStatus;
  }

  setDisplayMetrics(changes: Partial<DisplayMetrics>): void {
    this.displayMetrics = { ...this.displayMetrics, ...changes };
    this.emitter.emit('displayChanged');
  }

  setFolded(isFolded: boolean): void {
    this.isFolded = isFolded;
    this.emitter.emit('displayChanged');
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.emitter.emit('foregroundChanged', isForeground);
  }

  setUsbStatus(changes: Partial<UsbStatus>): void {
    this.usbStatus = { ...this.usbStatus, ...changes };
  }
}
