import type { DatagramSocket, LocalNetwork, NetworkInterfaceInfo } from '@/domain/discovery/types';
import { createEmitter } from '@/domain/events';

import { localNetworkModule } from '../../modules/local-network/localNetworkModule';

import type { NetworkPermission } from './networkPermission';

let lastSocketId = 0;

async function openDatagramSocket(networkInterface: NetworkInterfaceInfo): Promise<DatagramSocket> {
  lastSocketId += 1;
  const socketId = lastSocketId;
  await localNetworkModule.openSocket(socketId, networkInterface.name, networkInterface.address);

  const emitter = createEmitter<{ message(bytes: Uint8Array, senderAddress: string): void }>();
  const subscription = localNetworkModule.addListener('onDatagram', (event) => {
    if (event.socketId === socketId) emitter.emit('message', event.bytes, event.senderAddress);
  });
  return {
    on: emitter.on,
    send: (bytes, { address, port }) =>
      localNetworkModule.sendDatagram(socketId, bytes, address, port),
    close() {
      subscription.remove();
      localNetworkModule.closeSocket(socketId);
    },
  };
}

/** Returns the `LocalNetwork` of the device. It listens for the life of the app. */
export function createLocalNetwork(permission: NetworkPermission): LocalNetwork {
  const emitter = createEmitter<{ changed(): void }>();
  localNetworkModule.addListener('onNetworkChanged', () => emitter.emit('changed'));
  return {
    ...permission,
    on: emitter.on,
    getInterfaces: () => localNetworkModule.getInterfaces(),
    openDatagramSocket,
  };
}
