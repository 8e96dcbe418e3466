import { AppState, type AppStateStatus, Dimensions } from 'react-native';

import type { DeviceStatus, DeviceStatusEvents } from '@/domain/device/types';
import { createEmitter } from '@/domain/events';

import { deviceStatusModule } from '../../modules/device-status/deviceStatusModule';

/** Android reports `background` whenever the activity is paused, which is when timers stop. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

/** Returns the `DeviceStatus` of the device. It listens for the life of the app. */
export function createDeviceStatus(): DeviceStatus {
  const emitter = createEmitter<DeviceStatusEvents>();
  let isForeground = isForegroundState(AppState.currentState);

  AppState.addEventListener('change', (state) => {
    if (isForegroundState(state) === isForeground) return;
    isForeground = isForegroundState(state);
    emitter.emit('foregroundChanged', isForeground);
  });
  // Folding, rotating and changing the display size all change the dimensions.
  Dimensions.addEventListener('change', () => emitter.emit('displayChanged'));

  return {
    on: emitter.on,
    get isForeground() {
      return isForeground;
    },
    getDeviceName: () => deviceStatusModule.getDeviceName(),
    getDisplayMetrics: () => deviceStatusModule.getDisplayMetrics(),
    getFoldMetrics: () => deviceStatusModule.getFoldMetrics(),
    getUsbStatus: () => deviceStatusModule.getUsbStatus(),
  };
}
