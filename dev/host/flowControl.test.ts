import { AdaptiveFlowControl } from './flowControl';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const MAX_BITRATE_BPS = 20_000_000;

function createPolicy() {
  return new AdaptiveFlowControl({ fps: 60, maxBitrateBps: MAX_BITRATE_BPS });
}

/** Sends `frameCount` frames, each acknowledged `ackMs` later and before the next. */
function deliverFrames(policy, frameCount, ackMs, frame = {}) {
  const { byteCount = 50_000, isKeyFrame = false, outcome = 'decoded' } = frame;
  for (let frameId = 0; frameId < frameCount; frameId++) {
    policy.recordSentFrame(frameId, byteCount, isKeyFrame);
    jest.advanceTimersByTime(ackMs);
    policy.recordAck(frameId, outcome);
  }
}

function measureWindow(policy) {
  let frameCount = 0;
  while (policy.canSendFrame) policy.recordSentFrame(frameCount++, 1, false);
  return frameCount;
}

/** Returns a policy whose path takes 10 ms when idle. */
function createMeasuredPolicy() {
  const policy = createPolicy();
  deliverFrames(policy, 1, 10);
  return policy;
}

test('allows 2 frames before the first acknowledgement', () => {
  expect(measureWindow(createPolicy())).toBe(2);
});

test.each([
  [0, 2],
  [17, 3],
  [87, 7],
  [500, 8],
])('at %i ms to an acknowledgement allows %i frames', (ackMs, frameCount) => {
  const policy = createPolicy();

  deliverFrames(policy, 1, ackMs);

  expect(measureWindow(policy)).toBe(frameCount);
});

test('forgets the minimum of a faster path after 10 s', () => {
  const policy = createMeasuredPolicy();

  deliverFrames(policy, 130, 80);

  expect(measureWindow(policy)).toBe(6);
});

test('keeps the bitrate at a queue delay of 25 ms', () => {
  const policy = createMeasuredPolicy();

  deliverFrames(policy, 10, 35);

  expect(policy.bitrateBps).toBe(MAX_BITRATE_BPS);
});

test('cuts to 0.8 times the delivered rate at a queue delay of 40 ms', () => {
  const policy = createMeasuredPolicy();

  deliverFrames(policy, 1, 50);

  expect(policy.bitrateBps).toBe(0.8 * 8_000_000);
});

test('does not cut again within 250 ms', () => {
  const policy = createMeasuredPolicy();
  deliverFrames(policy, 1, 50);

  deliverFrames(policy, 1, 249);

  expect(policy.bitrateBps).toBe(0.8 * 8_000_000);
});

test.each([
  ['below 2 Mbit/s', 100, 2_000_000],
  ['upward', 5_000_000, MAX_BITRATE_BPS],
])('never cuts %s', (_name, byteCount, bitrateBps) => {
  const policy = createMeasuredPolicy();

  deliverFrames(policy, 1, 50, { byteCount });

  expect(policy.bitrateBps).toBe(bitrateBps);
});

test.each([
  [490, 1],
  [500, 1.05],
  [600, 1.05 ** 2],
])('%i ms after a cut has raised the bitrate by the factor %d', (elapsedMs, factor) => {
  const policy = createMeasuredPolicy();
  deliverFrames(policy, 1, 50);

  deliverFrames(policy, elapsedMs / 10, 10);

  expect(policy.bitrateBps).toBeCloseTo(0.8 * 8_000_000 * factor);
});

test("never raises the bitrate above the quality's maximum", () => {
  const policy = createMeasuredPolicy();

  deliverFrames(policy, 100, 10);

  expect(policy.bitrateBps).toBe(MAX_BITRATE_BPS);
});

test.each([[{ isKeyFrame: true }], [{ outcome: 'discarded' }]])(
  'leaves a frame with %j out of the delay estimate',
  (frame) => {
    const policy = createMeasuredPolicy();

    deliverFrames(policy, 1, 300, frame);

    expect(policy.bitrateBps).toBe(MAX_BITRATE_BPS);
  },
);

describe('a discard', () => {
  /** Returns a policy with a window of 7 that saw `discardedFrameId`, of two frames, discarded first. */
  function discardOneOfTwoFrames(discardedFrameId) {
    const policy = createPolicy();
    deliverFrames(policy, 1, 87);
    for (const frameId of [1, 2]) policy.recordSentFrame(frameId, 1, false);
    policy.recordAck(discardedFrameId, 'discarded');
    policy.recordAck(3 - discardedFrameId, 'discarded');
    return policy;
  }

  test('in order leaves the window alone', () => {
    expect(measureWindow(discardOneOfTwoFrames(1))).toBe(7);
  });

  test.each([
    [9999, 6],
    [10_000, 7],
  ])('ahead of an earlier frame leaves, %i ms later, a window of %i', (waitMs, frameCount) => {
    const policy = discardOneOfTwoFrames(2);

    jest.advanceTimersByTime(waitMs);

    expect(measureWindow(policy)).toBe(frameCount);
  });
});
