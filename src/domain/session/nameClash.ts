import type { DiscoveredHost } from '../discovery/types';
import type { PairedHost } from '../storage/pairedHost';

/**
 * Returns the paired host that `host` may be replacing or impersonating: it has the same name and
 * another key. A paired host that is itself advertised proves that these are two computers.
 */
export function findNameClash(
  host: DiscoveredHost,
  pairedHosts: readonly PairedHost[],
  discoveredHosts: readonly DiscoveredHost[],
): PairedHost | undefined {
  if (pairedHosts.some(({ id }) => id === host.fingerprint)) return undefined;
  return pairedHosts.find(
    ({ id, hostName }) =>
      hostName === host.hostName && !discoveredHosts.some(({ fingerprint }) => fingerprint === id),
  );
}
