import { Buffer } from 'buffer';

import { decode, encode, type Answer, type Question } from 'dns-packet';

import { SERVICE_TYPE } from '@/domain/discovery/constants';
import { createHostDiscovery } from '@/domain/discovery/hostDiscovery';
import type { DiscoveredHost, NetworkInterfaceInfo } from '@/domain/discovery/types';
import { dnsCodec } from '@/services/dnsCodec';

import { FakeLocalNetwork } from '../../dev/network/fakeLocalNetwork';

export const WIFI: NetworkInterfaceInfo = {
  name: 'wlan0',
  address: '192.168.1.2',
  prefixLength: 24,
  networkType: 'wifi',
};
export const HOTSPOT: NetworkInterfaceInfo = {
  name: 'ap0',
  address: '192.168.43.1',
  prefixLength: 24,
  networkType: null,
};
export const CELLULAR: NetworkInterfaceInfo = {
  name: 'rmnet_data0',
  address: '10.64.12.7',
  prefixLength: 28,
  networkType: 'cellular',
};

export function createFingerprint(hostIndex: number) {
  return hostIndex.toString(16).padStart(64, '0');
}

/** Returns the PTR, SRV, TXT and A records of one instance, in that order. */
export function createRecords({
  label = 'Studio',
  hostName = 'Studio Mac',
  fingerprint = createFingerprint(1),
  addresses = ['192.168.1.10'],
  port = 28620,
} = {}): Answer[] {
  const name = `${label}.${SERVICE_TYPE}`;
  const target = `${label}.local`;
  const entries = ['protocolVersion=1', `fingerprint=${fingerprint}`, `hostName=${hostName}`];
  return [
    { type: 'PTR', name: SERVICE_TYPE, ttl: 10, data: name },
    { type: 'SRV', name, ttl: 10, data: { target, port } },
    { type: 'TXT', name, ttl: 10, data: entries },
    ...addresses.map((data): Answer => ({ type: 'A', name: target, ttl: 10, data })),
  ];
}

export function encodeReply(answers: Answer[], additionals: Answer[] = []) {
  return new Uint8Array(encode({ type: 'response', answers, additionals }));
}

interface Responder {
  networkInterface: NetworkInterfaceInfo;
  senderAddress: string;
  answerQuestion(question: Question): Uint8Array[];
}

/** Real discovery and the real codec on a network whose responders the test scripts. */
export function createDiscoveryHarness(interfaces = [WIFI]) {
  const responders = new Set<Responder>();
  const sentQuestions: { interfaceName: string; type: string; name: string }[] = [];
  const network = new FakeLocalNetwork((query, networkInterface) => {
    const question = decode(Buffer.from(query)).questions![0]!;
    const { type, name } = question;
    sentQuestions.push({ interfaceName: networkInterface.name, type, name });
    return [...responders]
      .filter((responder) => responder.networkInterface === networkInterface)
      .flatMap(({ answerQuestion, senderAddress }) =>
        answerQuestion(question).map((bytes) => ({ bytes, senderAddress })),
      );
  });
  network.interfaces = interfaces;

  const discovery = createHostDiscovery(network, dnsCodec);
  const hosts = new Map<string, DiscoveredHost>();
  discovery.on('found', (host) => hosts.set(host.fingerprint, host));
  discovery.on('lost', (host) => hosts.delete(host.fingerprint));

  /** Returns a function that silences the responder. */
  function addResponder(
    answerQuestion: Responder['answerQuestion'],
    {
      networkInterface = WIFI,
      senderAddress = networkInterface.address.replace(/\d+$/, '10'),
    }: Partial<Omit<Responder, 'answerQuestion'>> = {},
  ) {
    const responder = { networkInterface, senderAddress, answerQuestion };
    responders.add(responder);
    return () => responders.delete(responder);
  }

  return {
    network,
    discovery,
    sentQuestions,
    addResponder,
    getHosts: () => [...hosts.values()],
    /** Answers each PTR question with all of `records` in one reply. */
    advertise: (records: Answer[], options?: Parameters<typeof addResponder>[1]) =>
      addResponder(({ type }) => (type === 'PTR' ? [encodeReply(records)] : []), options),
    /** Starts discovery and completes its first round. Requires fake timers. */
    async startDiscovery() {
      discovery.start();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
