import type { NetworkInterfaceInfo } from '@/domain/discovery/types';
import { createEmitter } from '@/domain/events';
import type { ByteStream, DialStream, Endpoint } from '@/domain/protocol/byteStream';
import { DEFAULT_PORT } from '@/domain/protocol/constants';

import type { FakeHost } from '../host/types';

import { FakeLocalNetwork, type Datagram } from './fakeLocalNetwork';
import { answerQuery, createServiceRecords } from './mdnsResponder';
import { createMemoryStreamPair } from './memoryStream';
import type { FakeLan, HostAttachment, Segment } from './types';

const SEGMENTS: Segment[] = ['wifi', 'hotspot'];
const FIRST_HOST_OCTET = 10;

const TABLET_INTERFACES: Record<Segment | 'cellular', NetworkInterfaceInfo> = {
  wifi: { name: 'wlan0', address: '192.168.1.2', prefixLength: 24, networkType: 'wifi' },
  hotspot: { name: 'swlan0', address: '192.168.43.1', prefixLength: 24, networkType: null },
  cellular: { name: 'rmnet0', address: '10.64.12.7', prefixLength: 28, networkType: 'cellular' },
};

/** One address of a host. */
interface Attachment extends Endpoint {
  host: FakeHost;
  segment: Segment | 'usb';
  isReachable: boolean;
}

const USB_ATTACHMENT: Omit<Attachment, 'host'> = {
  segment: 'usb',
  address: '127.0.0.1',
  port: DEFAULT_PORT,
  isReachable: true,
};

export function createFakeLan(): FakeLan {
  const network = new FakeLocalNetwork(answerDatagram);
  network.interfaces = [TABLET_INTERFACES.wifi];
  /** `changed`: the result of `isPassingTraffic` may differ. */
  const topology = createEmitter<{ changed(): void }>();
  let attachments: Attachment[] = [];
  let isBlackholed = false;

  function isPassingTraffic(attachment: Attachment): boolean {
    if (isBlackholed || !attachments.includes(attachment)) return false;
    const { segment } = attachment;
    return segment === 'usb' || network.interfaces.includes(TABLET_INTERFACES[segment]);
  }

  function answerDatagram(query: Uint8Array, networkInterface: NetworkInterfaceInfo): Datagram[] {
    if (network.permissionStatus !== 'granted') return [];
    return attachments.filter(isPassingTraffic).flatMap((attachment) => {
      const { host, segment, address } = attachment;
      if (segment === 'usb' || TABLET_INTERFACES[segment] !== networkInterface) return [];
      if (!host.advertisement) return [];
      const bytes = answerQuery(query, createServiceRecords(host.advertisement, attachment));
      return bytes ? [{ bytes, senderAddress: address }] : [];
    });
  }

  function openConnection(attachment: Attachment): ByteStream {
    const { clientStream, serverStream, setPaused, reset } = createMemoryStreamPair();
    const unsubscribe = topology.on('changed', () => {
      const isUnplugged = attachment.segment === 'usb' && !attachments.includes(attachment);
      if (isUnplugged) reset();
      else setPaused(!isPassingTraffic(attachment));
    });
    clientStream.on('close', unsubscribe);
    serverStream.on('close', unsubscribe);
    attachment.host.acceptConnection(serverStream);
    return clientStream;
  }

  /** Like TCP, a dial to a silent address stays pending until the address answers. */
  const dial: DialStream = ({ address, port }, signal) =>
    new Promise((resolve, reject) => {
      const unsubscribe = topology.on('changed', attemptConnect);
      signal.addEventListener('abort', attemptConnect);
      attemptConnect();

      function attemptConnect(): void {
        const candidates = attachments.filter(
          (attachment) =>
            attachment.address === address &&
            attachment.isReachable &&
            isPassingTraffic(attachment),
        );
        if (!signal.aborted && candidates.length === 0 && address !== USB_ATTACHMENT.address) {
          return;
        }
        unsubscribe();
        signal.removeEventListener('abort', attemptConnect);
        const listener = candidates.find((attachment) => attachment.port === port);
        if (signal.aborted) reject(new Error(`Dial to ${address}:${port} was aborted`));
        else if (!listener) reject(new Error(`Connection to ${address}:${port} was refused`));
        else resolve(openConnection(listener));
      }
    });

  function findFreeAddress(segment: Segment): string {
    const prefix = TABLET_INTERFACES[segment].address.replace(/\d+$/, '');
    let octet = FIRST_HOST_OCTET;
    while (attachments.some(({ address }) => address === `${prefix}${octet}`)) octet += 1;
    return `${prefix}${octet}`;
  }

  function setAttachments(nextAttachments: Attachment[]): void {
    attachments = nextAttachments;
    topology.emit('changed');
  }

  function setInterfaceUp(networkInterface: NetworkInterfaceInfo, isUp: boolean): void {
    if (network.interfaces.includes(networkInterface) === isUp) return;
    const others = network.interfaces.filter((other) => other !== networkInterface);
    network.changeInterfaces(isUp ? [...others, networkInterface] : others);
    topology.emit('changed');
  }

  return {
    network,
    dial,
    get switches() {
      return {
        isWifiUp: network.interfaces.includes(TABLET_INTERFACES.wifi),
        isHotspotUp: network.interfaces.includes(TABLET_INTERFACES.hotspot),
        isCellularUp: network.interfaces.includes(TABLET_INTERFACES.cellular),
        isBlackholed,
        isUsbConnected: attachments.some(({ segment }) => segment === 'usb'),
        permissionStatus: network.permissionStatus,
        promptResult: network.promptResult,
      };
    },
    findSegments: (host) =>
      SEGMENTS.filter((segment) =>
        attachments.some((other) => other.host === host && other.segment === segment),
      ),
    attachHost(host, options: HostAttachment = {}) {
      const { segment = 'wifi', port = DEFAULT_PORT, isReachable = true } = options;
      const address = options.address ?? findFreeAddress(segment);
      setAttachments([...attachments, { host, segment, address, port, isReachable }]);
    },
    detachHost(host) {
      setAttachments(attachments.filter((other) => other.host !== host || other.segment === 'usb'));
    },
    setUsbHost(host) {
      if (attachments.find(({ segment }) => segment === 'usb')?.host === host) return;
      const others = attachments.filter(({ segment }) => segment !== 'usb');
      setAttachments(host ? [...others, { ...USB_ATTACHMENT, host }] : others);
    },
    setSegmentUp: (segment, isUp) => setInterfaceUp(TABLET_INTERFACES[segment], isUp),
    setCellularUp: (isUp) => setInterfaceUp(TABLET_INTERFACES.cellular, isUp),
    setBlackholed(nextIsBlackholed) {
      isBlackholed = nextIsBlackholed;
      topology.emit('changed');
    },
    setPermission(status, promptResult = 'granted') {
      network.permissionStatus = status;
      network.promptResult = promptResult;
    },
  };
}
