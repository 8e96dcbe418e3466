import { createEmitter, type Unsubscribe } from '../events';

import { QUERY_INTERVAL_MS } from './constants';
import type { DnsCodec } from './dns';
import { createHostRegistry } from './hostRegistry';
import { createInterfaceQuerier, type InterfaceQuerier } from './interfaceQuerier';
import { isUsableInterface } from './interfaces';
import type {
  HostDiscovery,
  HostDiscoveryEvents,
  LocalNetwork,
  NetworkInterfaceInfo,
} from './types';

/** The state between one `start()` and the next `stop()`. */
interface DiscoveryRun {
  queryTimer: ReturnType<typeof setInterval>;
  unsubscribeNetwork: Unsubscribe;
  /** Identifies the list that `interfacesChanged` last reported. */
  interfaceListKey: string | null;
}

function getInterfaceKey(info: NetworkInterfaceInfo): string {
  return `${info.name} ${info.address}/${info.prefixLength} ${info.networkType}`;
}

export function createHostDiscovery(network: LocalNetwork, dnsCodec: DnsCodec): HostDiscovery {
  const emitter = createEmitter<HostDiscoveryEvents>();
  const registry = createHostRegistry({
    found: (host) => emitter.emit('found', host),
    lost: (host) => emitter.emit('lost', host),
  });
  const queriers = new Map<string, InterfaceQuerier>();
  let currentRun: DiscoveryRun | null = null;

  function closeQueriers(retainedKeys: readonly string[] = []): void {
    for (const [key, querier] of queriers) {
      if (retainedKeys.includes(key)) continue;
      querier.close();
      queriers.delete(key);
    }
  }

  function queryInterfaces(interfaces: NetworkInterfaceInfo[]): void {
    closeQueriers(interfaces.map(getInterfaceKey));
    for (const networkInterface of interfaces) {
      const key = getInterfaceKey(networkInterface);
      const querier =
        queriers.get(key) ??
        createInterfaceQuerier(network, dnsCodec, networkInterface, registry.addService);
      queriers.set(key, querier);
      void querier.sendQuery();
    }
  }

  function reportInterfaces(run: DiscoveryRun, interfaces: NetworkInterfaceInfo[]): void {
    const interfaceListKey = interfaces.map(getInterfaceKey).sort().join();
    if (interfaceListKey === run.interfaceListKey) return;
    run.interfaceListKey = interfaceListKey;
    emitter.emit('interfacesChanged', interfaces);
  }

  /** Enumerates the interfaces every time, because starting a hotspot emits no network change. */
  async function runQueryRound(): Promise<void> {
    const run = currentRun;
    // If either call fails, the next round repeats both.
    const results = await Promise.all([
      network.getPermissionStatus(),
      network.getInterfaces(),
    ]).catch(() => null);
    if (!results || !run || run !== currentRun) return;

    const [permissionStatus, allInterfaces] = results;
    const interfaces = allInterfaces.filter(isUsableInterface);
    if (permissionStatus === 'granted') queryInterfaces(interfaces);
    else stop();
    // Emit last: a listener may call start() or stop().
    reportInterfaces(run, interfaces);
    if (permissionStatus !== 'granted') emitter.emit('permissionDenied', permissionStatus);
  }

  function handleNetworkChange(): void {
    // A socket stays bound to its old network even if the interface returns with the same address.
    closeQueriers();
    void runQueryRound();
  }

  function start(): void {
    if (currentRun) return;
    currentRun = {
      queryTimer: setInterval(runQueryRound, QUERY_INTERVAL_MS),
      unsubscribeNetwork: network.on('changed', handleNetworkChange),
      interfaceListKey: null,
    };
    void runQueryRound();
  }

  function stop(): void {
    if (!currentRun) return;
    clearInterval(currentRun.queryTimer);
    currentRun.unsubscribeNetwork();
    currentRun = null;
    closeQueriers();
  }

  return { on: emitter.on, start, stop };
}
