import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HostBrowser } from '@/domain/session/hostBrowser';

import type { DiscoveredHostsState } from './types';

export function createDiscoveredHostsStore(browser: HostBrowser): StoreApi<DiscoveredHostsState> {
  function readState(): DiscoveredHostsState {
    const { hosts, permissionStatus, interfaces } = browser.state;
    return {
      hosts,
      permissionStatus,
      // Assumed until the first report, so that "no network" does not flash at launch.
      hasNetwork: interfaces === null || interfaces.length > 0,
      requestPermission: browser.requestPermission,
    };
  }

  const store = createStore(readState);
  browser.on('changed', () => store.setState(readState()));
  return store;
}
