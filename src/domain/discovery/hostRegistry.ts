import { HOST_TIMEOUT_MS, MAX_ADDRESS_COUNT, MAX_HOST_COUNT } from './constants';
import type { ResolvedService } from './serviceResolver';
import type { DiscoveredHost, HostDiscoveryEvents } from './types';

interface HostEntry {
  port: number;
  /** On the monotonic clock: the wall clock can be corrected at any time. */
  seenAtByAddress: Map<string, number>;
  expiryTimer: ReturnType<typeof setTimeout>;
}

interface HostRegistry {
  /** Merges `service` into the host with its fingerprint. Ignores a new host past the limit. */
  addService(service: ResolvedService): void;
}

/** Keeps the most recently seen addresses that have not expired, in order of first appearance. */
function pruneAddresses(seenAtByAddress: Map<string, number>, now: number): void {
  [...seenAtByAddress]
    .sort(([, firstSeenAt], [, secondSeenAt]) => secondSeenAt - firstSeenAt)
    .filter(([, seenAt], index) => index >= MAX_ADDRESS_COUNT || now - seenAt >= HOST_TIMEOUT_MS)
    .forEach(([address]) => seenAtByAddress.delete(address));
}

export function createHostRegistry(
  listeners: Pick<HostDiscoveryEvents, 'found' | 'lost'>,
): HostRegistry {
  const entries = new Map<string, HostEntry>();

  return {
    addService(service) {
      const { fingerprint, port } = service;
      const previous = entries.get(fingerprint);
      if (!previous && entries.size >= MAX_HOST_COUNT) return;
      clearTimeout(previous?.expiryTimer);

      // A host has one port, so addresses that were advertised with another port are obsolete.
      const seenAtByAddress = new Map(previous?.port === port ? previous.seenAtByAddress : []);
      const now = performance.now();
      service.addresses.forEach((address) => seenAtByAddress.set(address, now));
      pruneAddresses(seenAtByAddress, now);

      const addresses = [...seenAtByAddress.keys()];
      const host: DiscoveredHost = { ...service, addresses, seenAt: Date.now() };
      const expiryTimer = setTimeout(() => {
        entries.delete(fingerprint);
        listeners.lost(host);
      }, HOST_TIMEOUT_MS);
      entries.set(fingerprint, { port, seenAtByAddress, expiryTimer });
      listeners.found(host);
    },
  };
}
