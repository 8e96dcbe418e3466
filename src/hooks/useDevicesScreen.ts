import { useStore } from 'zustand';

import type { PairedHost } from '@/domain/storage/pairedHost';
import { useStores } from '@/providers/StoresProvider';

import { useDiscoveryWhileFocused } from './useDiscoveryWhileFocused';

interface DevicesScreenModel {
  hosts: PairedHost[];
  isNearby(hostId: string): boolean;
  setAutoConnect(hostId: string, autoConnect: boolean): void;
}

export function useDevicesScreen(): DevicesScreenModel {
  useDiscoveryWhileFocused('devices');
  const stores = useStores();
  const { hosts, setAutoConnect } = useStore(stores.pairedHosts);
  const discoveredHosts = useStore(stores.discoveredHosts, (state) => state.hosts);
  return {
    hosts,
    isNearby: (hostId) => discoveredHosts.some(({ fingerprint }) => fingerprint === hostId),
    setAutoConnect: (hostId, autoConnect) => void setAutoConnect(hostId, autoConnect),
  };
}
