import { advanceTimers } from '../tests/support/advanceTimers';
import { createHostThatReadsHello } from '../tests/support/faultyHosts';
import {
  connectLink,
  connectPaired,
  createTabletProfile,
  createTestHost,
} from '../tests/support/protocolFixtures';

import { createSyntheticFrameSource } from './host/syntheticFrameSource';
import { createPenEvent } from './penEvent';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function attemptPairing(host, options) {
  return connectLink(host, { isPaired: () => false, ...options });
}

async function exhaustPairingAttempts(host) {
  for (let index = 0; index < 5; index++) {
    await attemptPairing(host);
    host.declinePairing();
  }
}

test('is advertised only after appearDelayMs', async () => {
  const host = createTestHost({ appearDelayMs: 500 });

  await advanceTimers(499);
  expect(host.advertisement).toBeNull();
  await advanceTimers(1);

  expect(host.advertisement).toEqual({
    hostName: 'Studio Mac',
    fingerprint: host.fingerprint,
    protocolVersion: 1,
  });
});

describe('pairing', () => {
  test('trusts the tablet only after approval', async () => {
    const host = createTestHost();
    const { tablet } = await attemptPairing(host);
    expect(host.trustedTabletKeys).toEqual([]);

    host.approvePairing();

    expect(host.trustedTabletKeys).toEqual([tablet.keyPair.publicKey]);
  });

  test('answers hostBusy to a second tablet during a pairing', async () => {
    const host = createTestHost();
    await attemptPairing(host);

    expect((await attemptPairing(host)).failure.code).toBe('hostBusy');
  });

  test('lets a tablet replace its own pending pairing', async () => {
    const host = createTestHost();
    const { tablet } = await attemptPairing(host);

    const { listeners } = await attemptPairing(host, { tablet });

    expect(listeners.pairingCode).toHaveBeenCalledWith(host.pairingCode);
  });

  test.each([
    [59_999, 'hostBusy'],
    [60_000, undefined],
  ])('%i ms after five attempts fails the sixth with %s', async (waitMs, code) => {
    const host = createTestHost();
    await exhaustPairingAttempts(host);

    await advanceTimers(waitMs);

    expect((await attemptPairing(host)).failure?.code).toBe(code);
  });

  test('accepts a paired tablet while pairing attempts are exhausted', async () => {
    const host = createTestHost();
    await exhaustPairingAttempts(host);

    expect((await connectPaired(host)).result.status).toBe('accepted');
  });

  test("closes on a hello that names a trusted tablet's key instead of its own", async () => {
    const host = createHostThatReadsHello((hello) => ({ ...hello, publicKey: 'ab'.repeat(32) }));
    host.trustTablet(new Uint8Array(32).fill(0xab));

    expect((await connectLink(host)).failure.code).toBe('connectionLost');
  });
});

describe('the virtual display', () => {
  test('is an extended display for the tablet', async () => {
    const { host, tablet } = await connectPaired();

    expect(host.virtualDisplays).toMatchObject([
      { mode: 'extended', deviceId: tablet.deviceId, widthPx: 2560, heightPx: 1600 },
    ]);
  });

  test.each([
    [undefined, 59_999, 1],
    [undefined, 60_000, 0],
    ['suspended', 59_999, 1],
    ['userDisconnected', 0, 0],
  ])('after close(%s) and %i ms exists %i times', async (reason, waitMs, displayCount) => {
    const { host, link } = await connectPaired();

    link.close(reason);
    await advanceTimers();
    await advanceTimers(waitMs);

    expect(host.virtualDisplays).toHaveLength(displayCount);
  });

  test('moves to a replacement connection, and the old one closes', async () => {
    const createFrameSource = jest.fn(() => createSyntheticFrameSource());
    const original = await connectPaired(createTestHost({ createFrameSource }));

    const replacement = await connectPaired(original.host, { tablet: original.tablet });
    await advanceTimers(61_000);

    expect(original.failure.code).toBe('connectionLost');
    expect(replacement.receiver.decodedFrameCount).toBeGreaterThan(3600);
    expect(createFrameSource).toHaveBeenCalledTimes(1);
  });

  test('takes the quality of the latest hello', async () => {
    const { host, tablet } = await connectPaired();

    await connectPaired(host, { tablet: createTabletProfile({ ...tablet, quality: 'sharp' }) });

    expect(host.virtualDisplays).toMatchObject([{ quality: 'sharp', fps: 30 }]);
  });
});

describe('capture', () => {
  test('sends 60 frames a second, of which only the first is a key frame', async () => {
    const { decoder } = await connectPaired();

    await advanceTimers(9990);

    expect(decoder.decodedFrames).toHaveLength(600);
    expect(decoder.decodedFrames.filter((frame) => frame.isKeyFrame)).toHaveLength(1);
  });

  test('sends no frame without the capture permission, and reports that', async () => {
    const host = createTestHost();
    host.setHostStatus({ isCapturePermitted: false });
    const { listeners } = await connectPaired(host);

    await advanceTimers(1000);

    expect(listeners.videoFrame).not.toHaveBeenCalled();
    expect(listeners.hostStatus).toHaveBeenCalledWith({
      isCapturePermitted: false,
      isInputPermitted: true,
    });
  });

  test.each([1, 4])('shows a static desktop on a decoder that holds %i frames', async (count) => {
    const host = createTestHost();
    host.setDesktopStatic(true);
    host.setLatency(1);
    const { decoder } = await connectPaired(host);
    decoder.setHeldFrameCount(count);

    await advanceTimers(1000);

    expect(decoder.decodedFrames[0]).toMatchObject({ isKeyFrame: true });
  });

  test('repeats an unchanged picture at most 4 times', async () => {
    const host = createTestHost();
    host.setDesktopStatic(true);
    host.setLatency(1);
    const { decoder, listeners } = await connectPaired(host);
    decoder.setHeldFrameCount(1);

    await advanceTimers(10_000);

    expect(listeners.videoFrame).toHaveBeenCalledTimes(1 + 4);
  });

  test('does not configure or call the source while it is encoding', async () => {
    const calls = [];
    const source = createSyntheticFrameSource();
    const slowSource = {
      ...source,
      configure: ({ widthPx }) => calls.push(`configure ${widthPx}`),
      async encodeFrame(request) {
        calls.push('start');
        await new Promise((resolve) => setTimeout(resolve, 40));
        calls.push('end');
        return source.encodeFrame(request);
      },
    };
    const { host } = await connectPaired(createTestHost({ createFrameSource: () => slowSource }));

    host.setResolution(1280, 800);
    await advanceTimers(60);

    expect(calls).toEqual(['configure 2560', 'start', 'end', 'configure 1280', 'start']);
  });
});

test('records no input when isInputRecorded is false', async () => {
  const { host, link } = await connectPaired(createTestHost({ isInputRecorded: false }));

  link.send([createPenEvent({ phase: 'begin' })]);
  await advanceTimers();

  expect([...host.receivedInputEvents, ...host.appliedInputEvents]).toEqual([]);
});

test('leaves no timer after dispose', async () => {
  const { host, receiver } = await connectPaired();

  host.dispose();
  receiver.detach();
  await advanceTimers();

  expect(jest.getTimerCount()).toBe(0);
});
