import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import type { DatagramSocket, LocalNetwork, NetworkInterfaceInfo } from '@/domain/discovery/types';

/** Node does not report an interface's transport, so each one counts as Ethernet. */
export function listNodeInterfaces(): NetworkInterfaceInfo[] {
  return Object.entries(networkInterfaces()).flatMap(([name, entries = []]) =>
    entries.flatMap(({ family, internal, address, cidr }) =>
      family === 'IPv4' && !internal && cidr
        ? { name, address, prefixLength: Number(cidr.split('/')[1]), networkType: 'ethernet' }
        : [],
    ),
  );
}

async function openDatagramSocket({ address }: NetworkInterfaceInfo): Promise<DatagramSocket> {
  const socket = createSocket('udp4');
  try {
    await once(socket.bind(0, address), 'listening');
    socket.setMulticastInterface(address);
  } catch (error) {
    socket.close();
    throw error;
  }
  return {
    on(_name, listener) {
      const handleMessage = (bytes: Buffer, sender: { address: string }): void =>
        listener(bytes, sender.address);
      socket.on('message', handleMessage);
      return () => socket.off('message', handleMessage);
    },
    // With a callback, a failed send is not emitted as an `error` event.
    send: (bytes, destination) =>
      socket.send(bytes, destination.port, destination.address, () => {}),
    close: () => socket.close(),
  };
}

/** Node has no permission and no network-change event. Discovery enumerates in each round anyway. */
export const nodeLocalNetwork: LocalNetwork = {
  on: () => () => {},
  getInterfaces: async () => listNodeInterfaces(),
  openDatagramSocket,
  getPermissionStatus: async () => 'granted',
  requestPermission: async () => 'granted',
};
