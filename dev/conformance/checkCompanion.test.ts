import { hex } from '@scure/base';

import { MESSAGE_TYPE_BYTES } from '@/domain/protocol/messageTypes';

import { advanceTimers } from '../../tests/support/advanceTimers';
import {
  changeJson,
  createHostThatEncodes,
  createHostThatIgnoresTags,
  createHostThatIgnoresVersions,
  createHostThatReads,
  createHostThatReadsHello,
  createHostThatSends,
  createHostWithoutWindow,
  createIsolatingHost,
  dropMessage,
} from '../../tests/support/faultyHosts';
import { createTestHost, TEST_ENDPOINT } from '../../tests/support/protocolFixtures';
import { createMemoryStreamPair } from '../network/memoryStream';
import { nodeCrypto } from '../nodeCrypto';

import { checkCompanion } from './checkCompanion';

/** Offsets in a `frameStart` message. */
const FRAME_ID_LOW_BYTE = 4;
const CAPTURE_TIME_HIGH_BYTE = 6;
const FLAGS_BYTE = 13;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function runCheck(host) {
  const results = [];
  let isConformant;
  async function dial() {
    const { clientStream, serverStream } = createMemoryStreamPair();
    host.acceptConnection(serverStream);
    return clientStream;
  }
  void checkCompanion(
    { crypto: nodeCrypto, dial, endpoint: TEST_ENDPOINT },
    { onPairingCode: () => host.approvePairing(), onResult: (result) => results.push(result) },
  ).then((result) => (isConformant = result));
  while (isConformant === undefined) await advanceTimers(1000);

  const getIds = (status) => results.filter((rule) => rule.status === status).map(({ id }) => id);
  return { isConformant, failedIds: getIds('fail'), skippedIds: getIds('skip') };
}

function setByte(offset, value) {
  return (plaintext) => plaintext.fill(value, offset, offset + 1);
}

function configureHost(configure) {
  const host = createTestHost();
  configure(host);
  return host;
}

const FAULTY_HOSTS = {
  handshake: () => configureHost((host) => host.setProtocolVersion(2)),
  pairing: () => createHostThatSends('pairingReveal', changeJson({ nonce: '00'.repeat(32) })),
  'known-tablet': () =>
    createHostThatReadsHello((hello) => ({ ...hello, isPairingRequested: true })),
  'stream-start': () => createHostThatSends('frameStart', setByte(FLAGS_BYTE, 0)),
  'decoder-limits': () => createHostThatReadsHello((hello) => ({ ...hello, decoders: [] })),
  'annex-b': () => createHostThatEncodes('0000000141', '000000fc41'),
  'key-frame-flag': () => createHostThatEncodes('0000000165', '0000000141'),
  'parameter-sets': () => createHostThatEncodes('0000000168cb83cb20', ''),
  'zero-reorder': () => createHostThatEncodes('e23c60c920', 'e03c60c658'),
  'no-b-frames': () => createHostThatEncodes('419a381f', '419e4178'),
  'capture-clock': () => createHostThatSends('frameStart', setByte(CAPTURE_TIME_HIGH_BYTE, 1)),
  'no-periodic-key-frames': () =>
    createHostThatReads(MESSAGE_TYPE_BYTES.ping, (ping) => {
      // One ping in the middle of the recording arrives as a keyFrameRequest.
      const isReplaced = Math.floor(performance.now() / 500) === 4;
      return isReplaced ? setByte(0, MESSAGE_TYPE_BYTES.keyFrameRequest)(ping) : ping;
    }),
  'key-frame-request': () => createHostThatReads(MESSAGE_TYPE_BYTES.keyFrameRequest, dropMessage),
  'frame-window': createHostWithoutWindow,
  heartbeat: () => createHostThatSends('pong', dropMessage),
  'host-status': () => createHostThatSends('hostStatus', dropMessage),
  input: () => createHostThatReads(MESSAGE_TYPE_BYTES.inputBatch, setByte(1, 0)),
  'failed-tag': createHostThatIgnoresTags,
  stall: () => createHostThatSends('ping', dropMessage),
  'version-mismatch': createHostThatIgnoresVersions,
  'unknown-tablet': () =>
    createHostThatReadsHello((hello, host) => {
      host.trustTablet(hex.decode(hello.publicKey));
      return hello;
    }),
  'pairing-request': () =>
    createHostThatReadsHello((hello) => ({ ...hello, isPairingRequested: false })),
};

test('passes every rule against the simulated Mac', async () => {
  expect(await runCheck(createTestHost())).toEqual({
    isConformant: true,
    failedIds: [],
    skippedIds: [],
  });
});

test('passes against a simulated Mac with 200 ms of latency', async () => {
  const { failedIds } = await runCheck(configureHost((host) => host.setLatency(200)));

  expect(failedIds).toEqual([]);
});

test('skips only the window rule on a static desktop', async () => {
  const result = await runCheck(configureHost((host) => host.setDesktopStatic(true)));

  expect(result).toMatchObject({ isConformant: true, skippedIds: ['frame-window'] });
});

test.each(Object.keys(FAULTY_HOSTS))('fails only %s against a Mac that breaks it', async (id) => {
  expect(await runCheck(FAULTY_HOSTS[id]())).toMatchObject({
    isConformant: false,
    failedIds: [id],
  });
});

test('fails frame-order against a Mac that repeats a frameId', async () => {
  const host = createHostThatSends('frameStart', setByte(FRAME_ID_LOW_BYTE, 0));

  expect((await runCheck(host)).failedIds).toContain('frame-order');
});

test('fails unknown-message against a Mac that closes on an unknown type', async () => {
  const host = createHostThatReads(0xff, () => new Uint8Array(0));

  expect((await runCheck(host)).failedIds).toContain('unknown-message');
});

test('fails the rules that span connections against a Mac that treats each in isolation', async () => {
  const { failedIds } = await runCheck(createIsolatingHost());

  expect(failedIds).toEqual(['replacement', 'one-pairing', 'pairing-rate']);
});
