import { advanceTimers } from '../../../tests/support/advanceTimers';
import { connectPaired, createTestHost } from '../../../tests/support/protocolFixtures';
import { startScriptedStream } from '../../../tests/support/scriptedHost';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startOutage() {
  const connection = await connectPaired();
  connection.setPaused(true);
  return connection;
}

describe('heartbeat', () => {
  test('pings at once and then every 500 ms', async () => {
    const { host } = await startScriptedStream();

    await advanceTimers(1500);

    const timesUs = host.getMessages('ping').map(({ body }) => body.timeUs);
    expect(timesUs).toEqual([0, 500_000, 1_000_000, 1_500_000]);
  });

  test('stays connected to a static desktop for 10 minutes', async () => {
    const connection = await connectPaired();
    connection.host.setDesktopStatic(true);

    await advanceTimers(600_000);

    expect(connection.listeners.stalled).not.toHaveBeenCalled();
    expect(connection.failure).toBeUndefined();
  });

  test.each([
    [1999, 0],
    [2000, 1],
  ])('after %i ms of silence has stalled %i times', async (silenceMs, stallCount) => {
    const { listeners } = await startOutage();

    await advanceTimers(silenceMs);

    expect(listeners.stalled).toHaveBeenCalledTimes(stallCount);
  });

  test('counts one byte of an incomplete record as liveness', async () => {
    const { host, link } = await startScriptedStream();

    await advanceTimers(1500);
    await host.sendBytes(Uint8Array.of(1));
    await advanceTimers(1500);

    expect(link.silenceMs).toBe(1500);
  });

  test('recovers and streams again when bytes return after 14 s', async () => {
    const connection = await startOutage();
    await advanceTimers(14_000);

    connection.setPaused(false);
    await advanceTimers(5000);

    expect(connection.listeners.recovered).toHaveBeenCalledTimes(1);
    expect(connection.receiver.decodedFrameCount).toBeGreaterThan(250);
  });

  test.each([
    [14_999, undefined],
    [15_000, 'connectionLost'],
  ])('after %i ms of silence has the failure %s', async (silenceMs, code) => {
    const connection = await startOutage();

    await advanceTimers(silenceMs);

    expect(connection.failure?.code).toBe(code);
  });
});

describe('closing', () => {
  test.each([
    ['dropLink', 'connectionLost'],
    ['endSession', 'hostEnded'],
  ])('reports %s as %s', async (method, code) => {
    const connection = await connectPaired();

    connection.host[method]();
    await advanceTimers();

    expect(connection.failure.code).toBe(code);
  });

  test('fails with hostBusy when the host is busy', async () => {
    const host = createTestHost();
    host.setBusy(true);

    expect((await connectPaired(host)).failure.code).toBe('hostBusy');
  });

  test('sends sessionClose without a timer, and leaves none running', async () => {
    const { host, link, listeners } = await startScriptedStream();

    link.close('suspended');
    await advanceTimers();

    expect(host.getMessages('sessionClose')).toMatchObject([{ body: { reason: 'suspended' } }]);
    expect(listeners.closed).not.toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('latency', () => {
  test('is the network delay plus the decode time while frames flow', async () => {
    const { host, link, decoder } = await connectPaired();
    host.setLatency(151);
    decoder.setDecodeTime(9);

    await advanceTimers(20_000);

    expect(link.latency).toBeCloseTo(160);
  });

  test('leaves out frames that were discarded', async () => {
    const host = createTestHost();
    host.setLatency(40);
    host.setDesktopStatic(true);
    const { link } = await connectPaired(host);
    await advanceTimers(2000);

    link.acknowledgeFrame({ frameId: 0, captureTimeUs: 0 }, 'discarded');

    expect(link.latency).toBe(40);
  });

  test('is the round-trip time on a static desktop', async () => {
    const { host, link } = await connectPaired();
    host.setLatency(80);
    host.setDesktopStatic(true);

    await advanceTimers(2000);

    expect(link.latency).toBe(80);
  });
});
