import { advanceTimers } from '../../../tests/support/advanceTimers';
import { createHostWithoutWindow } from '../../../tests/support/faultyHosts';
import { connectPaired, createTestHost } from '../../../tests/support/protocolFixtures';
import { startScriptedStream } from '../../../tests/support/scriptedHost';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const KEY = { isKeyFrame: true };

function countRequests(host) {
  return host.getMessages('keyFrameRequest').length;
}

/** Returns the age of each frame that is decoded from now on. */
function recordFrameAges(decoder) {
  const agesMs = [];
  decoder.on('frameDecoded', () =>
    agesMs.push(performance.now() - decoder.decodedFrames.at(-1).captureTimeUs / 1000),
  );
  return agesMs;
}

describe('acknowledgements', () => {
  test('acknowledges a frame when it is decoded, not when it arrives', async () => {
    const { host, decoder } = await startScriptedStream();
    decoder.setDecodeTime(10);

    await host.sendFrame(0, KEY);
    expect(host.getAcks()).toEqual([]);
    await advanceTimers(10);

    expect(host.getAcks()).toEqual(['0 decoded']);
  });

  test.each([
    [99, []],
    [100, ['0 pending']],
  ])('after %i ms without output has acknowledged %j', async (waitMs, acks) => {
    const { host, decoder } = await startScriptedStream();
    decoder.setHeldFrameCount(1);

    await host.sendFrame(0, KEY);
    await advanceTimers(waitMs);

    expect(host.getAcks()).toEqual(acks);
  });

  test('does not acknowledge a pending frame again when it is decoded', async () => {
    const { host, decoder } = await startScriptedStream();
    decoder.setDecodeTime(150);

    await host.sendFrame(0, KEY);
    await advanceTimers(500);

    expect(host.getAcks()).toEqual(['0 pending']);
  });

  test.each([1, 4])(
    'streams at full rate through a decoder that holds %i frames',
    async (count) => {
      const { decoder } = await connectPaired();
      decoder.setHeldFrameCount(count);
      await advanceTimers(11_000);

      const agesMs = recordFrameAges(decoder);
      await advanceTimers(1000);

      expect(agesMs.length).toBeGreaterThanOrEqual(59);
    },
  );
});

describe('key-frame recovery', () => {
  test('requests a key frame at once when the surface is recreated', async () => {
    const { host, decoder } = await startScriptedStream();
    await host.sendFrame(0, KEY);

    decoder.setSurface(false);
    decoder.setSurface(true);
    await advanceTimers();

    expect(countRequests(host)).toBe(1);
  });

  test('discards frames and requests none while there is no surface', async () => {
    const { host, decoder } = await startScriptedStream();
    decoder.setSurface(false);

    await host.sendFrame(0, KEY);
    await advanceTimers(1000);

    expect(host.getAcks()).toEqual(['0 discarded']);
    expect(countRequests(host)).toBe(0);
  });

  test('skips to the next key frame after a decoder error', async () => {
    const { host, decoder } = await startScriptedStream();
    decoder.setFailing(true);
    await host.sendFrame(0, KEY);
    decoder.setFailing(false);

    await host.sendFrame(1);
    await host.sendFrame(2, KEY);

    expect(host.getAcks()).toEqual(['0 discarded', '1 discarded', '2 decoded']);
    expect(countRequests(host)).toBe(1);
  });

  test.each([
    [499, 1],
    [500, 2],
  ])('%i ms after two discards has sent %i requests', async (waitMs, requestCount) => {
    const { host } = await startScriptedStream();

    await host.sendFrame(0);
    await host.sendFrame(1);
    await advanceTimers(waitMs);

    expect(countRequests(host)).toBe(requestCount);
  });

  test.each([
    ['the key frame arrives', ({ host }) => host.sendFrame(2, KEY)],
    ['the surface is destroyed', ({ decoder }) => decoder.setSurface(false)],
  ])('drops a deferred request when %s', async (_name, act) => {
    const connection = await startScriptedStream();
    await connection.host.sendFrame(0);
    await connection.host.sendFrame(1);

    await act(connection);
    await advanceTimers(1000);

    expect(countRequests(connection.host)).toBe(1);
  });
});

describe('a decoder that manages 30 fps of a 60 fps source', () => {
  async function streamSlowly(host, durationMs) {
    // The delay lets the decoder be slow from the first frame.
    host.setLatency(1);
    const { decoder } = await connectPaired(host);
    decoder.setDecodeTime(33);
    const agesMs = recordFrameAges(decoder);
    await advanceTimers(durationMs);
    return agesMs;
  }

  test.each([
    ['keeps to', createTestHost],
    ['ignores', createHostWithoutWindow],
  ])('shows no frame older than 150 ms when the host %s its window', async (_name, createHost) => {
    const agesMs = await streamSlowly(createHost(), 30_000);

    expect(agesMs.length).toBeGreaterThan(300);
    expect(Math.max(...agesMs)).toBeLessThan(150);
  });

  test('shows 30 fps when the host keeps to its window', async () => {
    expect((await streamSlowly(createTestHost(), 10_000)).length).toBeGreaterThanOrEqual(295);
  });
});

test.each([34, 50, 90])(
  'keeps a decoder that needs %i ms a frame busy for 80%% of the time',
  async (decodeTimeMs) => {
    const { decoder } = await connectPaired();
    decoder.setDecodeTime(decodeTimeMs);

    await advanceTimers(30_000);

    expect(decoder.decodedFrames.length * decodeTimeMs).toBeGreaterThan(0.8 * 30_000);
  },
);

test('does not mistake a decoder that needs 200 ms a frame for one that holds frames', async () => {
  const { decoder } = await connectPaired();
  decoder.setDecodeTime(200);
  await advanceTimers(5000);

  const agesMs = recordFrameAges(decoder);
  await advanceTimers(30_000);

  expect(Math.max(...agesMs)).toBeLessThanOrEqual(2 * 200);
});

test('hands a stuck decoder at most 32 frames of a host that ignores the window', async () => {
  const { host, decoder } = await startScriptedStream();
  const decodeFrame = jest.spyOn(decoder, 'decode').mockReturnValue(true);

  for (let frameId = 0; frameId < 500; frameId++) await host.sendFrame(frameId, KEY);

  expect(decodeFrame).toHaveBeenCalledTimes(32);
  expect(host.getAcks()).toHaveLength(500 - 32);
});
