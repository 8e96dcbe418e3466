import type {
  DatagramSocket,
  LocalNetwork,
  NetworkInterfaceInfo,
  PermissionStatus,
} from '@/domain/discovery/types';
import { createEmitter } from '@/domain/events';

export interface Datagram {
  bytes: Uint8Array;
  senderAddress: string;
}

/** Returns the replies to a datagram that the tablet sent on `networkInterface`. */
type DatagramHandler = (bytes: Uint8Array, networkInterface: NetworkInterfaceInfo) => Datagram[];

/** The tablet's interfaces, permission and UDP sockets, in memory. */
export class FakeLocalNetwork implements LocalNetwork {
  private readonly emitter = createEmitter<{ changed(): void }>();
  readonly on = this.emitter.on;
  interfaces: NetworkInterfaceInfo[] = [];
  permissionStatus: PermissionStatus = 'granted';
  promptResult: PermissionStatus = 'granted';
  openSocketCount = 0;

  constructor(private readonly handleDatagram: DatagramHandler) {}

  /** Replaces `interfaces` and emits `changed`. */
  changeInterfaces(interfaces: NetworkInterfaceInfo[]): void {
    this.interfaces = interfaces;
    this.emitter.emit('changed');
  }

  getInterfaces = async (): Promise<NetworkInterfaceInfo[]> => [...this.interfaces];

  getPermissionStatus = async (): Promise<PermissionStatus> => this.permissionStatus;

  requestPermission = async (): Promise<PermissionStatus> => {
    if (this.permissionStatus !== 'granted') this.permissionStatus = this.promptResult;
    return this.permissionStatus;
  };

  openDatagramSocket = async (networkInterface: NetworkInterfaceInfo): Promise<DatagramSocket> => {
    const emitter = createEmitter<{ message(bytes: Uint8Array, senderAddress: string): void }>();
    let isClosed = false;
    this.openSocketCount += 1;
    return {
      on: emitter.on,
      send: (bytes) => {
        if (isClosed) return;
        for (const reply of this.handleDatagram(bytes, networkInterface)) {
          // A promise, unlike a timer, also settles under fake timers.
          void Promise.resolve().then(() => {
            if (!isClosed) emitter.emit('message', reply.bytes, reply.senderAddress);
          });
        }
      },
      close: () => {
        if (!isClosed) this.openSocketCount -= 1;
        isClosed = true;
      },
    };
  };
}
