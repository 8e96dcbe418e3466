import { STATISTICS_INTERVAL_MS } from './constants';
import { createWeakNetworkDetector } from './weakNetworkDetector';

/** Samples `latencyMs` from the start of `durationMs` to its end, and returns the last result. */
function holdLatency(detect, latencyMs, durationMs) {
  let isWeak;
  for (let timeMs = 0; timeMs <= durationMs; timeMs += STATISTICS_INTERVAL_MS) {
    isWeak = detect(latencyMs);
  }
  return isWeak;
}

test.each([
  [151, 4900, false],
  [151, 5000, true],
  [150, 60_000, false],
])('%i ms for %i ms is weak: %s', (latencyMs, durationMs, expected) => {
  expect(holdLatency(createWeakNetworkDetector(), latencyMs, durationMs)).toBe(expected);
});

test.each([
  [2900, true],
  [3000, false],
])('after a weak period, 150 ms for %i ms is weak: %s', (durationMs, expected) => {
  const detect = createWeakNetworkDetector();
  holdLatency(detect, 151, 5000);
  expect(holdLatency(detect, 150, durationMs)).toBe(expected);
});

test('one good sample restarts the 5 s', () => {
  const detect = createWeakNetworkDetector();
  holdLatency(detect, 151, 4500);
  detect(20);
  expect(holdLatency(detect, 151, 4500)).toBe(false);
});

test('one weak sample restarts the 3 s of recovery', () => {
  const detect = createWeakNetworkDetector();
  holdLatency(detect, 151, 5000);
  holdLatency(detect, 20, 2500);
  detect(151);
  expect(holdLatency(detect, 20, 2500)).toBe(true);
});
