import { advanceTimers } from '../../../tests/support/advanceTimers';
import { launchStreaming } from '../../../tests/support/launchStores';

test('measures the rate of decoded frames, not of the stream', async () => {
  const app = await launchStreaming();
  app.fakeDecoder.setDecodeTime(40);
  await advanceTimers(3000);
  expect(app.getSession().config.fps).toBe(60);
  expect(app.getStatistics().fps).toBe(25);
});

test('measures no frames on a static desktop', async () => {
  const app = await launchStreaming();
  app.fakeHost.setDesktopStatic(true);
  await advanceTimers(2000);
  expect(app.getStatistics().fps).toBe(0);
});

test('updates the store twice a second and keeps the identity of the session', async () => {
  const app = await launchStreaming();
  const session = app.getSession();
  const listener = jest.fn();
  app.stores.session.subscribe(listener);
  await advanceTimers(5000);
  expect(listener).toHaveBeenCalledTimes(10);
  expect(app.getSession()).toBe(session);
});

test('keeps the last 20 s of latency, newest last', async () => {
  const app = await launchStreaming();
  await advanceTimers(25_000);
  app.fakeHost.setLatency(100);
  await advanceTimers(3000);
  const { latencyHistoryMs, latencyMs } = app.getStatistics();
  expect(latencyHistoryMs).toHaveLength(40);
  expect(latencyHistoryMs.at(-1)).toBe(latencyMs);
  expect(latencyMs).toBeGreaterThan(latencyHistoryMs[0]);
});

test('reports a weak network under sustained latency, until it recovers', async () => {
  const app = await launchStreaming();
  app.fakeHost.setLatency(400);
  await advanceTimers(8000);
  expect(app.getStatistics().isNetworkWeak).toBe(true);
  app.fakeHost.setLatency(0);
  await advanceTimers(6000);
  expect(app.getStatistics().isNetworkWeak).toBe(false);
});

test('clears the statistics when the stream ends', async () => {
  const app = await launchStreaming();
  app.controller.disconnect();
  await advanceTimers(1000);
  expect(app.getStatistics()).toBeNull();
});
