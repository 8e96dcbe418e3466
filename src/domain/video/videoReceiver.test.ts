import { advanceTimers } from '../../../tests/support/advanceTimers';
import { connectPaired, createTestHost } from '../../../tests/support/protocolFixtures';
import { createFrame, startScriptedStream, TEST_CONFIG } from '../../../tests/support/scriptedHost';
import { concatBytes } from '../protocol/bytes';
import { encodeControlMessage } from '../protocol/controlMessages';
import { encodeFrame } from '../protocol/videoMessages';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const KEY = { isKeyFrame: true };

function getDecodedIds(decoder) {
  return decoder.decodedFrames.map((frame) => frame.frameId);
}

function listenTo(receiver, name) {
  const listener = jest.fn();
  receiver.on(name, listener);
  return listener;
}

describe('arrival order', () => {
  test.each([
    'surface, streamConfig, key frame',
    'streamConfig, surface, key frame',
    'streamConfig, key frame, surface',
  ])('shows a static desktop after %s', async (order) => {
    const host = createTestHost();
    host.setDesktopStatic(true);
    host.setHostStatus({ isCapturePermitted: false });
    host.setLatency(10);
    const { decoder, receiver } = await connectPaired(host);
    decoder.setSurface(false);
    const onPictureShown = listenTo(receiver, 'pictureShown');
    const steps = {
      surface: () => decoder.setSurface(true),
      streamConfig: () => advanceTimers(50),
      'key frame': () => {
        host.setHostStatus({ isCapturePermitted: true });
        return advanceTimers(50);
      },
    };

    for (const step of order.split(', ')) await steps[step]();
    await advanceTimers(50);

    expect(onPictureShown).toHaveBeenCalledTimes(1);
  });

  test('skips frames that precede the first key frame', async () => {
    const { host, decoder } = await startScriptedStream();

    await host.sendFrame(0);
    await host.sendFrame(1, KEY);

    expect(getDecodedIds(decoder)).toEqual([1]);
  });

  test('decodes the same frames wherever the byte stream is split', async () => {
    const { host, decoder } = await startScriptedStream();
    const frames = [];
    const encodeNextFrame = () => {
      frames.push(createFrame(frames.length, KEY));
      return host.createRecord(...encodeFrame(frames.at(-1)));
    };

    for (let offset = 0; offset <= 2 * 39; offset++) {
      const bytes = concatBytes(encodeNextFrame(), encodeNextFrame());
      expect(bytes).toHaveLength(2 * 39);
      await host.sendBytes(bytes.subarray(0, offset), bytes.subarray(offset));
    }

    expect(decoder.decodedFrames).toEqual(frames);
  });

  test('assembles a 16 MiB frame with a small message between its fragments', async () => {
    const { host, decoder } = await startScriptedStream();
    const data = new Uint8Array(16 * 1024 * 1024).fill(3);
    const [start, ...rest] = encodeFrame(createFrame(0, { ...KEY, data }));

    await host.sendPlaintext(start, encodeControlMessage({ type: 'ping', body: { timeUs: 0 } }));
    await host.sendPlaintext(...rest);

    expect(Buffer.compare(decoder.decodedFrames[0].data, data)).toBe(0);
  });
});

describe('a new streamConfig', () => {
  test('changes the resolution without a reconnect', async () => {
    const { host, decoder } = await connectPaired();
    await advanceTimers(100);

    host.setResolution(1920, 1080);
    await advanceTimers();

    expect(decoder.config).toMatchObject({ widthPx: 1920, heightPx: 1080 });
    expect(decoder.decodedFrames.at(-1).isKeyFrame).toBe(true);
    expect(host.connectionCount).toBe(1);
  });

  test('discards the frames inside the decoder', async () => {
    const { host, decoder } = await startScriptedStream();
    decoder.setDecodeTime(10);
    await host.sendFrame(0, KEY);

    await host.sendControl('streamConfig', TEST_CONFIG);

    expect(host.getAcks()).toEqual(['0 discarded']);
  });

  test('discards the frame whose fragments it interrupts', async () => {
    const { host } = await startScriptedStream();
    const [start, end] = encodeFrame(createFrame(0, { ...KEY, data: new Uint8Array(70_000) }));

    await host.sendPlaintext(start);
    await host.sendControl('streamConfig', TEST_CONFIG);
    await host.sendPlaintext(end);
    await host.sendFrame(1, KEY);

    expect(host.getAcks()).toEqual(['0 discarded', '1 decoded']);
  });
});

describe('attach and detach', () => {
  test('reports pictureShown once for each attached link', async () => {
    const { receiver, link, host } = await connectPaired();
    const onPictureShown = listenTo(receiver, 'pictureShown');
    await advanceTimers(100);

    receiver.attach(link);
    host.setResolution(1280, 800);
    await advanceTimers(100);

    expect(onPictureShown).toHaveBeenCalledTimes(1);
  });

  test('releases the decoder and decodes no further frame after detach', async () => {
    const { receiver, decoder } = await connectPaired();

    receiver.detach();
    await advanceTimers(100);

    expect(decoder.config).toBeNull();
    expect(receiver.decodedFrameCount).toBe(1);
  });
});

describe('unsupported', () => {
  test('is reported when the decoder rejects the config', async () => {
    const { host, decoder, receiver } = await connectPaired();
    const onUnsupported = listenTo(receiver, 'unsupported');

    decoder.setRejectingConfigs(true);
    host.setResolution(4096, 2048);
    await advanceTimers(1000);

    expect(onUnsupported).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['fails on every frame', (decoder) => decoder.setFailing(true)],
    ['never produces output', (decoder) => decoder.setHeldFrameCount(Infinity)],
  ])('is reported once when the decoder %s', async (_name, breakDecoder) => {
    const { decoder, receiver } = await connectPaired();
    const onUnsupported = listenTo(receiver, 'unsupported');

    breakDecoder(decoder);
    await advanceTimers(30_000);

    expect(onUnsupported).toHaveBeenCalledTimes(1);
  });

  test('is not reported for failures that each recover', async () => {
    const { decoder, receiver } = await connectPaired();
    const onUnsupported = listenTo(receiver, 'unsupported');

    for (let index = 0; index < 20; index++) {
      decoder.setFailing(index % 2 === 0);
      await advanceTimers(600);
    }

    expect(onUnsupported).not.toHaveBeenCalled();
  });
});
