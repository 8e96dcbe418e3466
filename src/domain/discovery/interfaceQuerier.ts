import { MDNS_ENDPOINT, SERVICE_TYPE } from './constants';
import type { DnsCodec, DnsQuestion } from './dns';
import { isOnLinkAddress } from './interfaces';
import { createServiceResolver, type ResolvedService } from './serviceResolver';
import type { DatagramSocket, LocalNetwork, NetworkInterfaceInfo } from './types';

/** Sends one-shot mDNS queries (RFC 6762, section 5.1) on one interface and reads the replies. */
export interface InterfaceQuerier {
  /** Starts a query round. Opens the socket first, and retries in the next round if that fails. */
  sendQuery(): Promise<void>;
  close(): void;
}

export function createInterfaceQuerier(
  network: LocalNetwork,
  dnsCodec: DnsCodec,
  networkInterface: NetworkInterfaceInfo,
  onService: (service: ResolvedService) => void,
): InterfaceQuerier {
  let resolver = createServiceResolver(networkInterface);
  let socket: DatagramSocket | null = null;
  let isOpening = false;
  let isClosed = false;

  /** One question per packet, since a responder may truncate a unicast reply at 512 bytes. */
  function sendQuestion(question: DnsQuestion): void {
    socket?.send(dnsCodec.encodeQuery(question), MDNS_ENDPOINT);
  }

  function handleMessage(bytes: Uint8Array, senderAddress: string): void {
    // RFC 6762, section 11: only the local link may answer.
    if (isClosed || !isOnLinkAddress(senderAddress, networkInterface)) return;
    const records = dnsCodec.decodeReply(bytes);
    if (!records) return;
    const { services, questions } = resolver.addReply(records);
    questions.forEach(sendQuestion);
    services.forEach(onService);
  }

  async function openSocket(): Promise<void> {
    isOpening = true;
    // The interface can disappear between enumeration and bind.
    const openedSocket = await network.openDatagramSocket(networkInterface).catch(() => null);
    isOpening = false;
    if (isClosed) return openedSocket?.close();
    socket = openedSocket;
    socket?.on('message', handleMessage);
  }

  return {
    async sendQuery() {
      if (isOpening) return;
      if (!socket) await openSocket();
      resolver = createServiceResolver(networkInterface);
      sendQuestion({ type: 'PTR', name: SERVICE_TYPE });
    },
    close() {
      isClosed = true;
      socket?.close();
      socket = null;
    },
  };
}
