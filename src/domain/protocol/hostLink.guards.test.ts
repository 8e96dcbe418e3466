import * as fc from 'fast-check';

import { advanceTimers } from '../../../tests/support/advanceTimers';
import {
  connectLink,
  connectPaired,
  createTabletProfile,
  createTestHost,
  overrideStream,
  rewriteReceivedBytes,
} from '../../../tests/support/protocolFixtures';
import {
  connectScripted,
  createFrame,
  startScriptedStream,
  TEST_CONFIG,
} from '../../../tests/support/scriptedHost';

import { concatBytes } from './bytes';
import { encodeControlMessage } from './controlMessages';
import { encodeRecord } from './records';
import { encodeFrame } from './videoMessages';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const HOST_NONCE = new Uint8Array(32).fill(9);
const STATUS = encodeControlMessage({
  type: 'hostStatus',
  body: { isCapturePermitted: true, isInputPermitted: true },
});

function expectViolation(connection) {
  expect(connection.failure?.code).toBe('protocolViolation');
  expect(connection.host.isClosed).toBe(true);
}

function encodeLargeFrame() {
  return encodeFrame(createFrame(0, { isKeyFrame: true, data: new Uint8Array(70_000) }));
}

describe('records', () => {
  test.each([
    ['a replayed record', (first) => [first, first]],
    ['reordered records', (first, second) => [second, first]],
    ['a dropped record', (_first, second) => [second]],
    ['a truncated record before another', (first, second) => [first.subarray(0, -5), second]],
    ['a tag of 15 bytes', (first) => [encodeRecord(first.subarray(2, -1))]],
    ['a record shorter than a tag', (first) => [encodeRecord(first.subarray(2, 10))]],
    ['a flipped bit', (first) => [first.map((byte, index) => byte ^ Number(index === 20))]],
    ['garbage', () => [encodeRecord(new Uint8Array(100).fill(0x5a))]],
  ])('closes on %s', async (_name, arrangeRecords) => {
    const connection = await startScriptedStream();
    const { host } = connection;

    await host.sendBytes(...arrangeRecords(host.createRecord(STATUS), host.createRecord(STATUS)));

    expectViolation(connection);
  });

  test('reports connectionLost and no message when the stream ends inside a record', async () => {
    const connection = await startScriptedStream();

    connection.host.stream.close(connection.host.createRecord(STATUS).subarray(0, -1));
    await advanceTimers();

    expect(connection.failure.code).toBe('connectionLost');
    expect(connection.listeners.hostStatus).not.toHaveBeenCalled();
  });

  test('delivers nothing that follows a bad record in the same chunk', async () => {
    const { host, listeners } = await startScriptedStream();

    await host.sendBytes(concatBytes(encodeRecord(new Uint8Array(16)), host.createRecord(STATUS)));

    expect(listeners.hostStatus).not.toHaveBeenCalled();
    expect(listeners.closed).toHaveBeenCalledTimes(1);
  });

  test('ends with a typed failure for a flipped bit anywhere in the stream', async () => {
    const property = fc.asyncProperty(fc.nat(800), fc.nat(7), async (flipOffset, bitIndex) => {
      let offset = 0;
      const wrapStream = rewriteReceivedBytes((chunk) => [
        chunk.map((byte) => (offset++ === flipOffset ? byte ^ (1 << bitIndex) : byte)),
      ]);
      const connection = await connectPaired(createTestHost(), { wrapStream });

      // A length that grew leaves the parser waiting until the stream's later bytes fill it.
      for (let second = 0; second < 300 && !connection.failure; second++) await advanceTimers(1000);

      expect(['protocolViolation', 'versionMismatch', 'unreachable']).toContain(
        connection.failure?.code,
      );
      connection.host.dispose();
    });
    await fc.assert(property, { seed: 28620, numRuns: 60 });
  });
});

describe('pairing', () => {
  const isPaired = () => false;

  test('closes on a reveal that does not match the commitment, and shows no code', async () => {
    const connection = await connectScripted({ isPaired });

    await connection.host.sendCommitment(HOST_NONCE);
    await connection.host.sendReveal(new Uint8Array(32));

    expectViolation(connection);
    expect(connection.listeners.pairingCode).not.toHaveBeenCalled();
  });

  test('closes on sessionAccepted without a commitment', async () => {
    const connection = await connectScripted({ isPaired });

    await connection.host.sendControl('sessionAccepted');

    expectViolation(connection);
  });

  test.each([true, false])(
    'closes on sessionAccepted without a reveal when isPaired is %s',
    async (isKnown) => {
      const connection = await connectScripted({ isPaired: () => isKnown });

      await connection.host.sendCommitment(HOST_NONCE);
      await connection.host.sendControl('sessionAccepted');

      expectViolation(connection);
    },
  );

  test('closes on a second commitment, which would give the host another code', async () => {
    const connection = await connectScripted({ isPaired });

    await connection.host.sendCommitment(HOST_NONCE);
    await connection.host.sendCommitment(new Uint8Array(32));

    expectViolation(connection);
  });

  test('closes on a reveal without a commitment', async () => {
    const connection = await connectScripted({ isPaired });

    await connection.host.sendReveal(HOST_NONCE);

    expectViolation(connection);
  });

  test('shows another code than the Mac when a relay is in the middle', async () => {
    const mac = createTestHost();
    const relay = createTestHost({ hostName: mac.hostName });

    const { listeners, tablet } = await connectLink(relay, { isPaired });
    await connectLink(mac, {
      isPaired,
      tablet: createTabletProfile({ deviceId: tablet.deviceId }),
    });

    const [[tabletCode]] = listeners.pairingCode.mock.calls;
    expect([tabletCode, mac.pairingCode].join()).toMatch(/^\d{6},\d{6}$/);
    expect(tabletCode).not.toBe(mac.pairingCode);
  });
});

describe('states', () => {
  test('closes on streamConfig before sessionAccepted', async () => {
    const connection = await connectScripted();

    await connection.host.sendControl('streamConfig', TEST_CONFIG);

    expectViolation(connection);
  });

  test('closes on a frame before streamConfig', async () => {
    const connection = await connectScripted();

    await connection.host.sendControl('sessionAccepted');
    await connection.host.sendFrame(0);

    expectViolation(connection);
  });

  test.each(['sessionAccepted', 'pairingDeclined', 'keyFrameRequest'])(
    'closes on %s while streaming',
    async (type) => {
      const connection = await startScriptedStream();

      await connection.host.sendControl(type);

      expectViolation(connection);
    },
  );

  test.each([
    ['a continuation without a start', ([, continuation]) => [continuation]],
    ['a start inside a frame', ([start]) => [start, start]],
    ['more bytes than the frame declared', ([start, end]) => [start, concatBytes(end, end)]],
    ['a declared length of 4 GiB', ([start]) => [start.fill(0xff, 14, 18)]],
  ])('closes on %s', async (_name, arrangeMessages) => {
    const connection = await startScriptedStream();

    await connection.host.sendPlaintext(...arrangeMessages(encodeLargeFrame()));

    expectViolation(connection);
  });

  test('stays open on a message of an unknown type', async () => {
    const connection = await startScriptedStream();

    await connection.host.sendPlaintext(Uint8Array.of(0x7f, 1), STATUS);

    expect(connection.listeners.hostStatus).toHaveBeenCalledTimes(1);
  });
});

test('puts no frame content, name, device ID or identity key on the wire', async () => {
  const chunks = [];
  const captureChunk = (chunk) => chunks.push(chunk) && [chunk];
  const wrapStream = (stream) =>
    overrideStream(rewriteReceivedBytes(captureChunk)(stream), {
      write: (bytes) => stream.write(...captureChunk(bytes)),
    });
  const { host, tablet, decoder } = await connectPaired(createTestHost(), { wrapStream });
  await advanceTimers(100);

  const capture = Buffer.concat(chunks);
  const tabletKey = Buffer.from(tablet.keyPair.publicKey);
  const frameContent = decoder.decodedFrames[0].data;
  const secrets = [
    frameContent.subarray(0, 16),
    frameContent.subarray(-16),
    tablet.deviceName,
    tablet.deviceId,
    tabletKey,
    tabletKey.toString('hex'),
    host.hostName,
  ];
  expect(capture.includes('SPNE')).toBe(true);
  expect(secrets.filter((secret) => capture.includes(secret))).toEqual([]);
});
