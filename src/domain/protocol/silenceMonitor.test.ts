import { SilenceMonitor } from './silenceMonitor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function startMonitor() {
  const listener = { onStalled: jest.fn(), onRecovered: jest.fn(), onSilent: jest.fn() };
  return { listener, monitor: new SilenceMonitor(listener) };
}

/** Moves the clock without running timers, as a blocked thread does. */
function blockThread(durationMs) {
  const { now } = performance;
  performance.now = () => now() + durationMs;
}

test('stalls at once when its timer is 250 ms late', () => {
  const { listener } = startMonitor();

  blockThread(250);
  jest.advanceTimersByTime(2000);

  expect(listener.onStalled).toHaveBeenCalledTimes(1);
});

test('lets queued bytes arrive first when its timer is 251 ms late', () => {
  const { listener, monitor } = startMonitor();

  blockThread(251);
  jest.advanceTimersByTime(2000);
  monitor.recordBytes();
  jest.advanceTimersByTime(1000);

  expect(listener.onStalled).not.toHaveBeenCalled();
});

test('re-arms only once for late timers', () => {
  const { listener } = startMonitor();

  blockThread(1000);
  jest.advanceTimersByTime(2000);
  blockThread(1000);
  jest.advanceTimersByTime(500);

  expect(listener.onStalled).toHaveBeenCalledTimes(1);
});

test('stalls again 2 s after a recovery', () => {
  const { listener, monitor } = startMonitor();

  jest.advanceTimersByTime(3000);
  monitor.recordBytes();
  jest.advanceTimersByTime(2000);

  expect(listener.onStalled).toHaveBeenCalledTimes(2);
});
