import { QUERY_INTERVAL_MS } from '../discovery/constants';
import type {
  DiscoveredHost,
  HostDiscovery,
  LocalNetwork,
  NetworkInterfaceInfo,
  PermissionStatus,
} from '../discovery/types';
import { createEmitter, type Subscribable } from '../events';
import { createSubscriptions } from '../subscriptions';

/** About one screen of rows. Changes to a longer list are reported in batches. */
const MAX_UNBATCHED_HOST_COUNT = 8;
const BATCH_INTERVAL_MS = 100;

interface HostBrowserState {
  /** In order of first appearance. Replaced only when more than `seenAt` changes. */
  hosts: DiscoveredHost[];
  /** Null until the first check. */
  permissionStatus: PermissionStatus | null;
  /** The interfaces that can reach a host, as last reported. Null until the first report. */
  interfaces: NetworkInterfaceInfo[] | null;
}

interface HostBrowserEvents {
  /** `state` was replaced. With a long list, this can follow up to `BATCH_INTERVAL_MS` later. */
  changed(): void;
  /** Emitted for every reply, after `state` includes it. `isNew`: the host was not listed before. */
  hostSeen(hostId: string, isNew: boolean): void;
  /** A network was joined or lost, or the tablet's hotspot started or stopped. */
  networkChanged(): void;
}

/** Turns discovery events into the current list of hosts. */
export interface HostBrowser extends Subscribable<HostBrowserEvents> {
  readonly state: HostBrowserState;
  findHost(hostId: string): DiscoveredHost | undefined;
  /** Starts or stops discovery. Each start checks the permission again. */
  setActive(isActive: boolean): void;
  requestPermission(): Promise<void>;
  dispose(): void;
}

function isSameAdvertisement(first: DiscoveredHost, second: DiscoveredHost): boolean {
  return JSON.stringify({ ...first, seenAt: 0 }) === JSON.stringify({ ...second, seenAt: 0 });
}

export function createHostBrowser(discovery: HostDiscovery, network: LocalNetwork): HostBrowser {
  const emitter = createEmitter<HostBrowserEvents>();
  const subscriptions = createSubscriptions();
  let state: HostBrowserState = { hosts: [], permissionStatus: null, interfaces: null };
  let isActive = false;
  let hasReportSinceStart = false;
  let permissionTimer: ReturnType<typeof setTimeout> | undefined;
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function reportChange(): void {
    clearTimeout(batchTimer);
    batchTimer = undefined;
    emitter.emit('changed');
  }

  /** Each reply is its own event and each `changed` renders every row, a quadratic cost. */
  function updateState(changes: Partial<HostBrowserState>): void {
    state = { ...state, ...changes };
    if (state.hosts.length <= MAX_UNBATCHED_HOST_COUNT) reportChange();
    else batchTimer ??= setTimeout(reportChange, BATCH_INTERVAL_MS);
  }

  function findHost(hostId: string): DiscoveredHost | undefined {
    return state.hosts.find((host) => host.fingerprint === hostId);
  }

  function setPermissionStatus(permissionStatus: PermissionStatus): void {
    if (permissionStatus !== state.permissionStatus) updateState({ permissionStatus });
  }

  function handleFound(host: DiscoveredHost): void {
    const listed = findHost(host.fingerprint);
    if (!listed) {
      updateState({ hosts: [...state.hosts, host] });
    } else if (!isSameAdvertisement(listed, host)) {
      updateState({ hosts: state.hosts.map((other) => (other === listed ? host : other)) });
    }
    emitter.emit('hostSeen', host.fingerprint, !listed);
  }

  function handleLost({ fingerprint }: DiscoveredHost): void {
    updateState({ hosts: state.hosts.filter((host) => host.fingerprint !== fingerprint) });
  }

  function handleInterfaces(interfaces: NetworkInterfaceInfo[]): void {
    // The first report after a start is not a change, even if it differs from an earlier run's.
    const isChange = hasReportSinceStart;
    hasReportSinceStart = true;
    updateState({ interfaces });
    // Discovery reports only a missing permission, and would report one that a failed check hid.
    network.getPermissionStatus().then(setPermissionStatus, () => {});
    if (isChange) emitter.emit('networkChanged');
  }

  /** Checks again on a timer: in split screen the user can grant it without leaving the app. */
  function handleMissingPermission(permissionStatus: PermissionStatus): void {
    hasReportSinceStart = false;
    clearTimeout(permissionTimer);
    if (isActive) permissionTimer = setTimeout(() => discovery.start(), QUERY_INTERVAL_MS);
    setPermissionStatus(permissionStatus);
  }

  function setActive(shouldBeActive: boolean): void {
    if (shouldBeActive === isActive) return;
    isActive = shouldBeActive;
    clearTimeout(permissionTimer);
    if (isActive) {
      discovery.start();
    } else {
      hasReportSinceStart = false;
      discovery.stop();
    }
  }

  subscriptions.add(
    discovery.on('found', handleFound),
    discovery.on('lost', handleLost),
    discovery.on('interfacesChanged', handleInterfaces),
    discovery.on('permissionDenied', handleMissingPermission),
    network.on('changed', () => emitter.emit('networkChanged')),
  );

  return {
    on: emitter.on,
    get state() {
      return state;
    },
    findHost,
    setActive,
    async requestPermission() {
      const permissionStatus = await network.requestPermission();
      setPermissionStatus(permissionStatus);
      if (permissionStatus === 'granted' && isActive) discovery.start();
    },
    dispose() {
      subscriptions.clear();
      clearTimeout(batchTimer);
      setActive(false);
    },
  };
}
