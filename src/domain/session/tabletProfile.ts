import type { DeviceStatus } from '../device/types';
import type { TabletProfile } from '../protocol/types';

/** Reads the display again on each call, because a foldable's display changes when it unfolds. */
export function createTabletProfile(
  device: DeviceStatus,
  fields: Omit<TabletProfile, 'deviceName' | 'display'>,
): TabletProfile {
  const { widthPx, heightPx, densityDpi, refreshRateHz } = device.getDisplayMetrics();
  return {
    ...fields,
    deviceName: device.getDeviceName(),
    // The picture is landscape even while Android ignores or has yet to apply the orientation lock.
    display: {
      widthPx: Math.max(widthPx, heightPx),
      heightPx: Math.min(widthPx, heightPx),
      densityDpi,
      refreshRateHz,
    },
  };
}
