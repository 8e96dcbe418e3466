import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';

import { MDNS_ENDPOINT } from '@/domain/discovery/constants';
import { findInterfaceForAddress } from '@/domain/discovery/interfaces';

import type { FakeHost } from '../host/types';
import { answerQuery, createServiceRecords } from '../network/mdnsResponder';
import { listNodeInterfaces } from '../network/nodeLocalNetwork';

/** The delay until an interface that comes up later, such as a tablet's hotspot, is joined. */
const JOIN_INTERVAL_MS = 1_000;

function joinMulticastGroup(socket: Socket): void {
  for (const { address } of listNodeInterfaces()) {
    try {
      socket.addMembership(MDNS_ENDPOINT.address, address);
    } catch {
      // Already a member, or the interface has no multicast.
    }
  }
}

/** Answers one-shot queries from on-link senders, until the process exits. */
export async function advertiseHost(host: FakeHost, port: number): Promise<void> {
  // The operating system's own responder usually has this port open too.
  const socket = createSocket({ type: 'udp4', reuseAddr: true });
  await once(socket.bind(MDNS_ENDPOINT.port), 'listening');
  joinMulticastGroup(socket);
  setInterval(() => joinMulticastGroup(socket), JOIN_INTERVAL_MS);

  socket.on('message', (query, sender) => {
    const networkInterface = findInterfaceForAddress(sender.address, listNodeInterfaces());
    if (!networkInterface || !host.advertisement || sender.port === 0) return;
    const records = createServiceRecords(host.advertisement, { ...networkInterface, port });
    const reply = answerQuery(query, records);
    if (!reply) return;
    socket.send(reply, sender.port, sender.address, (error) => {
      if (error) console.warn(`The mDNS reply to ${sender.address} failed: ${error.message}`);
    });
  });
}
