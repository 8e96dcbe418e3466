import type { Subscribable } from '../events';
import type { Endpoint } from '../protocol/byteStream';

/** One IPv4 address of a network interface that is up, as the operating system reports it. */
export interface NetworkInterfaceInfo {
  name: string;
  address: string;
  prefixLength: number;
  /** The transport of the interface's network. Null if ConnectivityManager has none, as for a hotspot. */
  networkType: 'wifi' | 'ethernet' | 'cellular' | 'vpn' | null;
}

export interface DatagramSocket extends Subscribable<{
  message(bytes: Uint8Array, senderAddress: string): void;
}> {
  /** Best effort: a failure to send is not reported. */
  send(bytes: Uint8Array, destination: Endpoint): void;
  close(): void;
}

/** `undetermined`: the system prompt can be shown. `denied`: the user refused it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

/** `changed`: a network was joined or lost. Starting the tablet's own hotspot may not emit it. */
export interface LocalNetwork extends Subscribable<{ changed(): void }> {
  /** Excludes loopback. */
  getInterfaces(): Promise<NetworkInterfaceInfo[]>;
  /** Opens a UDP socket on an ephemeral port whose multicast leaves through `networkInterface`. */
  openDatagramSocket(networkInterface: NetworkInterfaceInfo): Promise<DatagramSocket>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** Every field is unauthenticated until a handshake confirms `fingerprint`. */
export interface DiscoveredHost {
  serviceName: string;
  /** One line of plain text. */
  hostName: string;
  addresses: string[];
  port: number;
  /** The host's identity: lowercase hex, 64 characters. */
  fingerprint: string;
  protocolVersion: number;
  /** Epoch milliseconds. */
  seenAt: number;
}

export interface HostDiscoveryEvents {
  /** Emitted for every complete reply, not only the first. */
  found(host: DiscoveredHost): void;
  /** The host was unseen for 10 s. */
  lost(host: DiscoveredHost): void;
  /** The local-network permission is not granted. Discovery has stopped. */
  permissionDenied(status: Exclude<PermissionStatus, 'granted'>): void;
  /** The interfaces that can reach a host: emitted after each `start()` and whenever they change. */
  interfacesChanged(interfaces: NetworkInterfaceInfo[]): void;
}

export interface HostDiscovery extends Subscribable<HostDiscoveryEvents> {
  /** Queries at once, then every 2 s and on each network change. Idempotent. */
  start(): void;
  /** Stops querying. Known hosts are still lost 10 s after their last reply. Idempotent. */
  stop(): void;
}
