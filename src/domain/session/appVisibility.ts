import { isFolded } from '../device/fold';
import type { DeviceStatus } from '../device/types';
import { createEmitter, type Subscribable, type Unsubscribe } from '../events';
import { createSubscriptions } from '../subscriptions';

import type { HostListScreen } from './types';

interface AppVisibilityEvents {
  /** The app returned to the foreground. Emitted before the matching `changed`. */
  opened(): void;
  changed(): void;
}

/** What the user can see: the foreground state, the fold state and the host list in front. */
interface AppVisibility extends Subscribable<AppVisibilityEvents> {
  /** False after `dispose`. */
  isForeground(): boolean;
  isFolded(): boolean;
  /** In the foreground and unfolded. No link may be open otherwise. */
  canConnect(): boolean;
  hasHostList(): boolean;
  isConnectInFront(): boolean;
  showHostList(screen: HostListScreen): Unsubscribe;
  dispose(): void;
}

export function createAppVisibility(device: DeviceStatus): AppVisibility {
  const emitter = createEmitter<AppVisibilityEvents>();
  const subscriptions = createSubscriptions();
  const hostLists = new Set<{ screen: HostListScreen }>();
  let isDeviceFolded = isFolded(device.getFoldMetrics());
  let isDisposed = false;

  function isForeground(): boolean {
    return device.isForeground && !isDisposed;
  }

  function canConnect(): boolean {
    return isForeground() && !isDeviceFolded;
  }

  function handleDeviceChange(): void {
    isDeviceFolded = isFolded(device.getFoldMetrics());
    emitter.emit('changed');
  }

  subscriptions.add(
    device.on('displayChanged', handleDeviceChange),
    device.on('foregroundChanged', (hasReturned) => {
      if (hasReturned) emitter.emit('opened');
      handleDeviceChange();
    }),
  );

  return {
    on: emitter.on,
    isForeground,
    isFolded: () => isDeviceFolded,
    canConnect,
    hasHostList: () => hostLists.size > 0,
    isConnectInFront: () =>
      canConnect() && [...hostLists].some(({ screen }) => screen === 'connect'),
    showHostList(screen) {
      const registration = { screen };
      hostLists.add(registration);
      emitter.emit('changed');
      return () => {
        hostLists.delete(registration);
        emitter.emit('changed');
      };
    },
    dispose() {
      isDisposed = true;
      subscriptions.clear();
    },
  };
}
