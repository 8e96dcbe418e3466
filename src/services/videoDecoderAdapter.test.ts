import { installFakeExpoModule } from '../../tests/support/fakeExpoModules';

const nativeModule = installFakeExpoModule('DisplaySurface', [
  'getDecoders',
  'configure',
  'decode',
  'releaseCodec',
]);
const { createVideoDecoder } = jest.requireActual('./videoDecoderAdapter');

const CONFIG = { codec: 'h264', widthPx: 2560, heightPx: 1600, fps: 60 };
const FRAME = { frameId: 7, captureTimeUs: 0, isKeyFrame: true, data: Uint8Array.of(1) };
const LIMITS = { maxWidthPx: 8192, maxHeightPx: 8192, maxPixelsPerSecond: 313_000_000 };

const getLastConfigId = () => nativeModule.configure.mock.lastCall[0];

function createConfiguredDecoder() {
  const decoder = createVideoDecoder();
  decoder.configure(CONFIG);
  return decoder;
}

function getCapabilities(...systemDecoders) {
  nativeModule.getDecoders.mockResolvedValue(
    systemDecoders.map((decoder) => ({ ...LIMITS, isHardwareAccelerated: true, ...decoder })),
  );
  return createVideoDecoder().getCapabilities();
}

describe('getCapabilities', () => {
  test('reports the sustained rate of the first decoder of each codec', async () => {
    const capabilities = await getCapabilities(
      { codec: 'h264' },
      { codec: 'h264', maxPixelsPerSecond: 1 },
      { codec: 'hevc' },
    );
    expect(capabilities).toEqual([
      { codec: 'h264', ...LIMITS },
      { codec: 'hevc', ...LIMITS },
    ]);
  });

  test('offers H.264 but not HEVC in software', async () => {
    const capabilities = await getCapabilities(
      { codec: 'h264', isHardwareAccelerated: false },
      { codec: 'hevc', isHardwareAccelerated: false },
    );
    expect(capabilities.map(({ codec }) => codec)).toEqual(['h264']);
  });

  test("caps the size at the protocol's limit", async () => {
    const capabilities = await getCapabilities({ codec: 'h264', maxWidthPx: 16_384 });
    expect(capabilities[0].maxWidthPx).toBe(8192);
  });
});

describe('surface', () => {
  test('updates hasSurface before it emits surfaceChanged', () => {
    const decoder = createVideoDecoder();
    const observedValues = [];
    decoder.on('surfaceChanged', () => observedValues.push(decoder.hasSurface));
    nativeModule.emit('onSurfaceChanged', { hasSurface: true });
    nativeModule.emit('onSurfaceChanged', { hasSurface: false });
    expect(observedValues).toEqual([true, false]);
  });

  test('refuses a frame until the surface is reported', () => {
    nativeModule.decode.mockReturnValue(true);
    expect(createConfiguredDecoder().decode(FRAME)).toBe(false);
  });

  test.each([true, false])('returns the native result %s once there is a surface', (isQueued) => {
    const decoder = createConfiguredDecoder();
    nativeModule.emit('onSurfaceChanged', { hasSurface: true });
    nativeModule.decode.mockReturnValue(isQueued);
    expect(decoder.decode(FRAME)).toBe(isQueued);
    expect(nativeModule.decode).toHaveBeenLastCalledWith(7, true, FRAME.data);
  });
});

describe.each([
  ['frameDecoded', 'onFrameDecoded', { frameId: 7 }],
  ['decodeFailed', 'onDecodeFailed', { detail: 'reclaimed' }],
  ['configRejected', 'onConfigRejected', { detail: 'too large' }],
])('%s', (eventName, nativeEventName, payload) => {
  /** Returns the listener's calls for a native event that is delivered after `interpose`. */
  function deliverEvent(interpose = (_decoder) => {}) {
    const decoder = createConfiguredDecoder();
    const configId = getLastConfigId();
    const listener = jest.fn();
    decoder.on(eventName, listener);
    interpose(decoder);
    nativeModule.emit(nativeEventName, { configId, ...payload });
    return listener.mock.calls;
  }

  test('is forwarded for the current config', () => {
    expect(deliverEvent()).toEqual([Object.values(payload)]);
  });

  test('is dropped after a new config', () => {
    expect(deliverEvent((decoder) => decoder.configure(CONFIG))).toEqual([]);
  });

  test('is dropped after release', () => {
    expect(deliverEvent((decoder) => decoder.release())).toEqual([]);
  });
});
