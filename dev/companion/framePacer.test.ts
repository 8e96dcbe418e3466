import { createFramePacer } from './framePacer';

const FRAME_BYTE_COUNT = 50_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Offers a frame every 10 ms for 10 s, and returns the bitrate of those that were allowed. */
function measureBitrateBps(pacer, bitrateBps) {
  let bitCount = 0;
  for (let tickIndex = 0; tickIndex < 1_000; tickIndex += 1) {
    if (pacer.isFrameAllowed) {
      pacer.recordFrame(FRAME_BYTE_COUNT, bitrateBps);
      bitCount += FRAME_BYTE_COUNT * 8;
    }
    jest.advanceTimersByTime(10);
  }
  return bitCount / 10;
}

test('follows a bitrate that falls and rises', () => {
  const pacer = createFramePacer();
  for (const bitrateBps of [20e6, 2e6, 8e6]) {
    expect(measureBitrateBps(pacer, bitrateBps) / bitrateBps).toBeCloseTo(1, 1);
  }
});

test('skips no frame of a stream below the bitrate', () => {
  expect(measureBitrateBps(createFramePacer(), 50e6)).toBe(40e6);
});

test('an idle minute does not allow a burst', () => {
  const pacer = createFramePacer();
  jest.advanceTimersByTime(60_000);
  pacer.recordFrame(FRAME_BYTE_COUNT, 2e6);
  expect(pacer.isFrameAllowed).toBe(false);
});
