import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { PermissionStatus } from '@/domain/discovery/types';
import type { FailedSession } from '@/domain/session/types';
import { useStores } from '@/providers/StoresProvider';

import { useDiscoveryWhileFocused } from './useDiscoveryWhileFocused';
import { type HostRowModel, useHostRows } from './useHostRows';

/** Long enough for two discovery queries to be answered. */
const EMPTY_STATE_DELAY_MS = 3000;

export type ConnectView =
  'list' | 'searching' | 'empty' | 'noNetwork' | 'permissionRequest' | 'permissionDenied';

interface ConnectScreenModel {
  view: ConnectView;
  rows: HostRowModel[];
  failure: FailedSession | null;
  isFolded: boolean;
  connectToHost(hostId: string): void;
  cancelConnection(): void;
  requestPermission(): void;
}

/** Returns the view that explains why discovery cannot run, or null if it can. */
function getBlockedView(
  permissionStatus: PermissionStatus | null,
  hasNetwork: boolean,
): ConnectView | null {
  if (permissionStatus === 'undetermined') return 'permissionRequest';
  if (permissionStatus === 'denied') return 'permissionDenied';
  return hasNetwork ? null : 'noNetwork';
}

function useHasSearchTimedOut(isSearching: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isSearching) return;
    const timer = setTimeout(() => setHasTimedOut(true), EMPTY_STATE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isSearching]);
  return hasTimedOut;
}

export function useConnectScreen(): ConnectScreenModel {
  useDiscoveryWhileFocused('connect');
  const { discoveredHosts, session: sessionStore, sessionController } = useStores();
  const { permissionStatus, hasNetwork, requestPermission } = useStore(discoveredHosts);
  const failure = useStore(sessionStore, ({ session }) =>
    session.state === 'failed' ? session : null,
  );
  const isFolded = useStore(sessionStore, (state) => state.isFolded);
  const rows = useHostRows();
  const blockedView = getBlockedView(permissionStatus, hasNetwork);
  const hasSearchTimedOut = useHasSearchTimedOut(blockedView === null);

  function getView(): ConnectView {
    if (rows.some(({ activity }) => activity.kind !== 'none')) return 'list';
    if (blockedView) return blockedView;
    if (rows.length > 0) return 'list';
    return hasSearchTimedOut ? 'empty' : 'searching';
  }

  return {
    view: getView(),
    rows,
    failure,
    isFolded,
    connectToHost: (hostId) => sessionController.connectToHost(hostId),
    cancelConnection: () => sessionController.disconnect(),
    requestPermission: () => void requestPermission(),
  };
}
