import type { ByteStream } from '@/domain/protocol/byteStream';
import { createHostLinkFactory } from '@/domain/protocol/hostLink';
import { LinkError } from '@/domain/protocol/linkError';
import { generateKeyPair } from '@/domain/protocol/noiseHandshake';
import type { ConnectResult, HostTarget, TabletProfile } from '@/domain/protocol/types';
import { createVideoReceiver } from '@/domain/video/videoReceiver';

import { createFakeHost } from '../../dev/fakeHost';
import { FakeVideoDecoder } from '../../dev/fakeVideoDecoder';
import type { FakeHostOptions } from '../../dev/host/types';
import { createMemoryStreamPair, type MemoryStreamPair } from '../../dev/network/memoryStream';
import { nodeCrypto } from '../../dev/nodeCrypto';

import { advanceTimers } from './advanceTimers';

export const TEST_ENDPOINT = { address: '192.168.1.10', port: 28620 };

const LINK_EVENT_NAMES = [
  'authenticated',
  'pairingStarted',
  'pairingCode',
  'accepted',
  'streamConfig',
  'videoFrame',
  'hostStatus',
  'stalled',
  'recovered',
  'closed',
] as const;

export function createTabletProfile(overrides: Partial<TabletProfile> = {}): TabletProfile {
  return {
    keyPair: generateKeyPair(nodeCrypto),
    deviceId: '6f1c2a9e-0b7d-4c35-9a41-52d8e3f7b610',
    deviceName: 'Drawing tablet',
    display: { widthPx: 2560, heightPx: 1600, densityDpi: 320, refreshRateHz: 60 },
    decoders: [{ codec: 'h264', maxWidthPx: 4096, maxHeightPx: 4096, maxPixelsPerSecond: 5e8 }],
    quality: 'balanced',
    ...overrides,
  };
}

export function createTestHost(options: Partial<FakeHostOptions> = {}) {
  return createFakeHost({ crypto: nodeCrypto, hostName: 'Studio Mac', ...options });
}

interface StreamAcceptor {
  acceptConnection(stream: ByteStream): void;
}

interface LinkOptions extends Partial<HostTarget> {
  tablet?: TabletProfile;
  /** Stands between the link and its stream. */
  wrapStream?(stream: ByteStream): ByteStream;
}

/**
 * Connects a real `HostLink` to `hosts`, one for each endpoint, and lets pending promises settle.
 * A null host never completes the TCP connect. The tablet believes that it is paired by default.
 */
export async function connectLink(
  hosts: StreamAcceptor | (StreamAcceptor | null)[],
  { tablet = createTabletProfile(), wrapStream = (stream) => stream, ...target }: LinkOptions = {},
) {
  const acceptors = [hosts].flat();
  const pairs: MemoryStreamPair[] = [];
  const link = createHostLinkFactory(nodeCrypto, async ({ port }, signal) => {
    const acceptor = acceptors[port - TEST_ENDPOINT.port];
    if (!acceptor) {
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    }
    const pair = createMemoryStreamPair();
    pairs.push(pair);
    acceptor.acceptConnection(pair.serverStream);
    return wrapStream(pair.clientStream);
  })(tablet);

  const listeners = Object.fromEntries(LINK_EVENT_NAMES.map((name) => [name, jest.fn()]));
  for (const name of LINK_EVENT_NAMES) link.on(name, listeners[name]);

  const decoder = new FakeVideoDecoder();
  decoder.setSurface(true);
  const receiver = createVideoReceiver(decoder);
  link.on('accepted', () => receiver.attach(link));

  const connection = {
    link,
    tablet,
    listeners,
    decoder,
    receiver,
    result: null as ConnectResult | null,
    /** The failure of `connect` or of the accepted link, or undefined. */
    get failure() {
      return this.result?.status === 'failed'
        ? this.result.failure
        : listeners.closed.mock.calls[0]?.[0];
    },
    setPaused: (isPaused: boolean) => pairs.forEach((pair) => pair.setPaused(isPaused)),
  };
  void link
    .connect({
      endpoints: acceptors.map((_, index) => ({
        ...TEST_ENDPOINT,
        port: TEST_ENDPOINT.port + index,
      })),
      expectedFingerprint: null,
      isPaired: () => true,
      ...target,
    })
    .then((result) => (connection.result = result));
  await advanceTimers();
  return connection;
}

/** Connects a tablet that `host` already trusts. */
export async function connectPaired(host = createTestHost(), options: LinkOptions = {}) {
  const tablet = options.tablet ?? createTabletProfile();
  host.trustTablet(tablet.keyPair.publicKey);
  return Object.assign(await connectLink(host, { ...options, tablet }), { host });
}

/** Returns `stream` with some of its members replaced. */
export function overrideStream(stream: ByteStream, overrides: Partial<ByteStream>): ByteStream {
  return Object.create(stream, Object.getOwnPropertyDescriptors(overrides));
}

/** Returns a `wrapStream` that passes each received chunk through `rewriteChunk`. */
export function rewriteReceivedBytes(rewriteChunk: (chunk: Uint8Array) => Uint8Array[]) {
  return (stream: ByteStream) =>
    overrideStream(stream, {
      on: (name, listener) =>
        name === 'data'
          ? stream.on('data', (chunk) => rewriteChunk(chunk).forEach((part) => listener(part)))
          : stream.on(name, listener),
    });
}

/** Returns the `LinkFailure` that `action` throws, or null if it returns. Rethrows other errors. */
export function catchFailure(action: () => unknown) {
  try {
    action();
    return null;
  } catch (error) {
    if (error instanceof LinkError) return error.failure;
    throw error;
  }
}
