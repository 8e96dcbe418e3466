import type { LocalNetwork, PermissionStatus } from '@/domain/discovery/types';
import type { DialStream } from '@/domain/protocol/byteStream';

import type { FakeHost } from '../host/types';

/** The tablet is 192.168.1.2/24 on `wifi` and 192.168.43.1/24 on `hotspot`. No packet leaves memory. */
export type Segment = 'wifi' | 'hotspot';

export interface HostAttachment {
  /** Default: `wifi`. */
  segment?: Segment;
  /** Default: the next free address of `segment`. */
  address?: string;
  /** Default: 28620. */
  port?: number;
  /** False answers discovery but never completes a TCP connect. Default: true. */
  isReachable?: boolean;
}

/** The current value of each setter of `FakeLan`. */
interface LanSwitches {
  isWifiUp: boolean;
  isHotspotUp: boolean;
  isCellularUp: boolean;
  isBlackholed: boolean;
  isUsbConnected: boolean;
  permissionStatus: PermissionStatus;
  promptResult: PermissionStatus;
}

/** The in-memory network between the tablet and the simulated Macs. */
export interface FakeLan {
  /** The tablet's side, for discovery. */
  readonly network: LocalNetwork;
  /** The tablet's side, for TCP. */
  readonly dial: DialStream;
  readonly switches: LanSwitches;
  /** Returns the segments on which `host` has an address. */
  findSegments(host: FakeHost): Segment[];
  /** Gives `host` one more address, where it answers mDNS and accepts connections. */
  attachHost(host: FakeHost, attachment?: HostAttachment): void;
  /** Removes every address of `host`. Its open connections go silent. */
  detachHost(host: FakeHost): void;
  /** Connects 127.0.0.1:28620 to `host`. Null unplugs it and closes its connections. */
  setUsbHost(host: FakeHost | null): void;
  /** Adds or removes the tablet's interface. Its connections are silent while it is down. Default: only `wifi` is up. */
  setSegmentUp(segment: Segment, isUp: boolean): void;
  /** Adds or removes a cellular interface, which reaches no host. */
  setCellularUp(isUp: boolean): void;
  /** True holds back all traffic, without a network change, until it is false again. */
  setBlackholed(isBlackholed: boolean): void;
  /** `promptResult` is what the next `requestPermission` resolves to. Default: both `granted`. */
  setPermission(status: PermissionStatus, promptResult?: PermissionStatus): void;
}
