import { getTimeUs } from './clock';
import { LatencyEstimator } from './latencyEstimator';

const HOST_OFFSET_US = 86_400_000_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function exchangePing(estimator, uplinkMs, downlinkMs, offsetUs = HOST_OFFSET_US) {
  const pingTimeUs = getTimeUs();
  jest.advanceTimersByTime(uplinkMs + downlinkMs);
  estimator.recordPong({ pingTimeUs, timeUs: pingTimeUs + uplinkMs * 1000 + offsetUs });
}

function decodeFrame(estimator, ageMs, offsetUs = HOST_OFFSET_US) {
  estimator.recordDecodedFrame(getTimeUs() + offsetUs - ageMs * 1000);
}

test('is 0 before the first pong', () => {
  const estimator = new LatencyEstimator();

  decodeFrame(estimator, 30);

  expect(estimator.latencyMs).toBe(0);
});

test('is the median frame age, whatever the offset between the clocks', () => {
  const estimator = new LatencyEstimator();
  exchangePing(estimator, 5, 5);

  for (const ageMs of [900, 20, 30]) decodeFrame(estimator, ageMs);

  expect(estimator.latencyMs).toBe(30);
});

test('takes the clock offset from the fastest ping, not from one that queued behind video', () => {
  const estimator = new LatencyEstimator();
  exchangePing(estimator, 5, 5);
  exchangePing(estimator, 5, 205);

  decodeFrame(estimator, 210);

  expect(estimator.latencyMs).toBe(210);
});

test("follows the host's clock at the first pong after it stopped during sleep", () => {
  const estimator = new LatencyEstimator();
  exchangePing(estimator, 2, 2);
  jest.advanceTimersByTime(5000);
  const offsetUs = HOST_OFFSET_US - 5_000_000;

  exchangePing(estimator, 5, 5, offsetUs);
  decodeFrame(estimator, 30, offsetUs);

  expect(estimator.latencyMs).toBe(30);
});

test('is the latest round trip once the last frame is over 1 s old', () => {
  const estimator = new LatencyEstimator();
  decodeFrame(estimator, 300);
  exchangePing(estimator, 4, 4);

  jest.advanceTimersByTime(1000);

  expect(estimator.latencyMs).toBe(8);
});

test('ignores a pong for a ping in the future', () => {
  const estimator = new LatencyEstimator();
  exchangePing(estimator, 4, 4);

  estimator.recordPong({ pingTimeUs: getTimeUs() + 1, timeUs: 0 });

  expect(estimator.latencyMs).toBe(8);
});
