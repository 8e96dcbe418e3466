import { AdaptiveFlowControl } from './flowControl';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const MAX_BITRATE_BPS = 20_000_000;

function createPolicy(fps = 60) {
  return new AdaptiveFlowControl({ fps, maxBitrateBps: MAX_BITRATE_BPS });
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

test('at 120 fps allows a second spare frame', () => {
  const policy = createPolicy(120);

  deliverFrames(policy, 1, 5);

  expect(measureWindow(policy)).toBe(3);
});

test('forgets the minimum of a faster path after 10 s', () => {
  const policy = createMeasuredPolicy();

  deliverFrames(policy, 130, 80);

  expect(measureWindow(policy)).toBe(6);
});

test('keeps the bitrate at a queue delay of 20 ms', () => {
  const policy = createMeasuredPolicy();

  deliverFrames(policy, 10, 30);

  expect(policy.bitrateBps).toBe(MAX_BITRATE_BPS);
});

test('cuts to 0.8 times the delivered rate after two queue delays of 40 ms', () => {
  const policy = createMeasuredPolicy();

  deliverFrames(policy, 2, 50);

  expect(policy.bitrateBps).toBe(0.8 * 8_000_000);
});

test('keeps the bitrate when late acknowledgements are not consecutive', () => {
  const policy = createMeasuredPolicy();

  for (const ackMs of [80, 10, 80]) deliverFrames(policy, 1, ackMs);

  expect(policy.bitrateBps).toBe(MAX_BITRATE_BPS);
});

test('keeps the bitrate when the frames behind a stall arrive at 50 Mbit/s', () => {
  const policy = createMeasuredPolicy();
  const frameIds = [1, 2, 3, 4, 5, 6];
  for (const frameId of frameIds) policy.recordSentFrame(frameId, 50_000, false);
  jest.advanceTimersByTime(80);

  for (const frameId of frameIds) {
    jest.advanceTimersByTime(8);
    policy.recordAck(frameId, 'decoded');
  }

  expect(policy.bitrateBps).toBe(MAX_BITRATE_BPS);
});

test('does not cut again within 250 ms', () => {
  const policy = createMeasuredPolicy();
  deliverFrames(policy, 2, 50);

  deliverFrames(policy, 1, 249);

  expect(policy.bitrateBps).toBe(0.8 * 8_000_000);
});

test.each([
  ['below 2 Mbit/s', 100, 2_000_000],
  ['upward', 5_000_000, MAX_BITRATE_BPS],
])('never cuts %s', (_name, byteCount, bitrateBps) => {
  const policy = createMeasuredPolicy();

  deliverFrames(policy, 2, 50, { byteCount });

  expect(policy.bitrateBps).toBe(bitrateBps);
});

test.each([
  [490, 1],
  [500, 1.05],
  [600, 1.05 ** 2],
])('%i ms after a cut has raised the bitrate by the factor %d', (elapsedMs, factor) => {
  const policy = createMeasuredPolicy();
  deliverFrames(policy, 2, 50);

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

    deliverFrames(policy, 2, 300, frame);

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
