import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PairedHostRepository } from '@/domain/storage/pairedHostRepository';

import type { PairedHostsState } from './types';

export function createPairedHostsStore(
  repository: PairedHostRepository,
): StoreApi<PairedHostsState> {
  const { hosts, renameHost, setAutoConnect, forgetHost } = repository;
  const store = createStore<PairedHostsState>(() => ({
    hosts,
    renameHost,
    setAutoConnect,
    forgetHost,
  }));
  repository.on('changed', () => store.setState({ hosts: repository.hosts }));
  return store;
}
