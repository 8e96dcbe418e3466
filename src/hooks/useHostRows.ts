import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { DiscoveredHost } from '@/domain/discovery/types';
import { isPendingSession } from '@/domain/session/sessionStates';
import type { Session } from '@/domain/session/types';
import type { PairedHost } from '@/domain/storage/pairedHost';
import { useStores } from '@/providers/StoresProvider';

type HostActivity =
  | { kind: 'none' }
  | { kind: 'countdown'; endsAt: number }
  | { kind: 'connecting'; retryCount: number }
  | { kind: 'awaitingApproval' };

export interface HostRowModel {
  hostId: string;
  name: string;
  pairedHost: PairedHost | undefined;
  /** Set only where it tells two rows of the same name apart. */
  address: string | undefined;
  activity: HostActivity;
}

function getActivity(hostId: string, session: Session): HostActivity {
  if (session.state === 'discovering' && session.countdown?.hostId === hostId) {
    return { kind: 'countdown', endsAt: session.countdown.endsAt };
  }
  if (session.state === 'connecting' && session.hostId === hostId) {
    return { kind: 'connecting', retryCount: session.retryCount };
  }
  if (session.state === 'awaitingApproval' && session.hostId === hostId) {
    return { kind: 'awaitingApproval' };
  }
  return { kind: 'none' };
}

/** Paired hosts come first, the most recently connected on top; then new ones, in order of appearance. */
function buildHostRows(
  discoveredHosts: DiscoveredHost[],
  pairedHosts: PairedHost[],
  session: Session,
): HostRowModel[] {
  function buildRow(hostId: string, hostName: string, address?: string): HostRowModel {
    const pairedHost = pairedHosts.find(({ id }) => id === hostId);
    const name = pairedHost?.displayName ?? hostName;
    return { hostId, name, pairedHost, address, activity: getActivity(hostId, session) };
  }

  const rows = discoveredHosts.map((host) =>
    buildRow(host.fingerprint, host.hostName, host.addresses[0]),
  );
  // A host that is being dialed keeps its row, and its Cancel button, without a discovery reply.
  if (isPendingSession(session) && !rows.some(({ hostId }) => hostId === session.hostId)) {
    rows.push(buildRow(session.hostId, session.hostName));
  }

  const pairedRows = pairedHosts.flatMap(({ id }) => rows.filter(({ hostId }) => hostId === id));
  const newRows = rows.filter(({ pairedHost }) => !pairedHost);
  return [...pairedRows, ...newRows].map((row) => {
    const isNameShared = rows.some((other) => other !== row && other.name === row.name);
    return isNameShared ? row : { ...row, address: undefined };
  });
}

export function useHostRows(): HostRowModel[] {
  const stores = useStores();
  const discoveredHosts = useStore(stores.discoveredHosts, (state) => state.hosts);
  const pairedHosts = useStore(stores.pairedHosts, (state) => state.hosts);
  const session = useStore(stores.session, (state) => state.session);
  return useMemo(
    () => buildHostRows(discoveredHosts, pairedHosts, session),
    [discoveredHosts, pairedHosts, session],
  );
}
