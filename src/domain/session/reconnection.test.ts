import { advanceTimers } from '../../../tests/support/advanceTimers';
import { launchStreaming, recordDialTimes } from '../../../tests/support/launchStores';

/** Streams, then cuts the network just as the Mac's last byte arrives. */
async function launchBlackholed() {
  const app = await launchStreaming();
  app.fakeHost.setHostStatus({ isInputPermitted: false });
  await advanceTimers(0);
  app.fakeLan.setBlackholed(true);
  return app;
}

test('dials at once when the link closes, and continues the same stream', async () => {
  const app = await launchStreaming();
  const { startedAt } = app.getSession();
  app.fakeHost.dropLink();
  await advanceTimers(0);
  expect(app.getSession()).toMatchObject({ state: 'streaming', startedAt, hasPicture: true });
  expect(app.fakeHost.connectionCount).toBe(2);
});

test('decodes frames from the new link', async () => {
  const app = await launchStreaming();
  app.fakeHost.dropLink();
  await advanceTimers(0);
  const frameCount = app.fakeDecoder.decodedFrames.length;
  await advanceTimers(1000);
  expect(app.fakeDecoder.decodedFrames.length - frameCount).toBeGreaterThan(50);
});

test('starts reconnecting after 2 s of silence', async () => {
  const app = await launchBlackholed();
  await advanceTimers(1999);
  expect(app.getSession().state).toBe('streaming');
  await advanceTimers(1);
  expect(app.getSession()).toMatchObject({ state: 'reconnecting', expiresAt: Date.now() + 13_000 });
});

test('fails 15 s after the last byte', async () => {
  const app = await launchBlackholed();
  await advanceTimers(14_999);
  expect(app.getSession().state).toBe('reconnecting');
  await advanceTimers(1);
  expect(app.getSession()).toMatchObject({ state: 'failed', errorCode: 'connectionLost' });
});

test('counts the 15 s of a closed link from its last byte', async () => {
  const app = await launchStreaming();
  app.fakeHost.setDesktopStatic(true);
  await advanceTimers(400);
  app.fakeHost.setRunning(false);
  await advanceTimers(0);
  expect(app.getSession()).toMatchObject({ state: 'reconnecting', expiresAt: Date.now() + 14_600 });
});

test('dials at once, then after 1, 2 and 4 s', async () => {
  const app = await launchStreaming();
  const dialTimesMs = recordDialTimes(app);
  app.fakeHost.setRunning(false);
  await advanceTimers(60_000);
  expect(dialTimesMs).toEqual([0, 1000, 3000, 7000]);
});

test('also dials when the network changes', async () => {
  const app = await launchStreaming();
  app.fakeHost.setRunning(false);
  await advanceTimers(8000);
  const dialTimesMs = recordDialTimes(app);
  app.fakeLan.setCellularUp(true);
  expect(dialTimesMs).toEqual([0]);
});

test('bounds the pending dials during a burst of network changes', async () => {
  const app = await launchBlackholed();
  await advanceTimers(2000);
  for (let changeIndex = 0; changeIndex < 50; changeIndex += 1) await app.changeNetwork();
  app.fakeLan.setBlackholed(false);
  expect(app.fakeHost.connectionCount).toBe(1 + 8);
});

test('resumes on the old socket when a stall ends before any dial succeeds', async () => {
  const app = await launchStreaming();
  app.fakeHost.setLatency(3000);
  await advanceTimers(2500);
  expect(app.getSession().state).toBe('reconnecting');
  // At this latency no handshake can finish before the old socket's next byte.
  await advanceTimers(600);
  expect(app.getSession().state).toBe('streaming');
});

test('limits the dial rate when the Mac drops each link as soon as it accepts', async () => {
  const app = await launchStreaming();
  const dialTimesMs = recordDialTimes(app);
  app.stores.session.subscribe(({ session }) => {
    if (session.state === 'streaming') void Promise.resolve().then(() => app.fakeHost.dropLink());
  });
  app.fakeHost.dropLink();
  await advanceTimers(2000);
  expect(dialTimesMs).toEqual([0, 0, 0, 0, 0, 0, 1000, 2000]);
});

test('keeps streaming past the deadline of an outage that ended', async () => {
  const app = await launchBlackholed();
  await advanceTimers(14_000);
  app.fakeLan.setBlackholed(false);
  await advanceTimers(20_000);
  expect(app.getSession().state).toBe('streaming');
});

test('finds a Mac that returns on a new address after the last scheduled dial', async () => {
  const app = await launchStreaming();
  app.fakeLan.detachHost(app.fakeHost);
  await advanceTimers(11_000);
  app.fakeLan.attachHost(app.fakeHost, { address: '192.168.1.77', port: 4000 });
  await advanceTimers(2000);
  expect(app.getSession().state).toBe('streaming');
});

test('finds a Mac that restarts on another port of the same address', async () => {
  const app = await launchStreaming();
  app.fakeHost.setRunning(false);
  app.fakeLan.detachHost(app.fakeHost);
  await advanceTimers(3000);
  app.fakeLan.attachHost(app.fakeHost, { address: '192.168.1.10', port: 4000 });
  app.fakeHost.setRunning(true);
  await advanceTimers(2000);
  expect(app.getSession().state).toBe('streaming');
});

test('dials a Mac that discovery sees after the wall clock is set back', async () => {
  const app = await launchStreaming();
  app.fakeHost.setRunning(false);
  await advanceTimers(8000);
  jest.setSystemTime(Date.now() - 3_600_000);
  app.fakeHost.setRunning(true);
  await advanceTimers(2000);
  expect(app.getSession().state).toBe('streaming');
});

test('records the new transport of a Mac that returns on the hotspot', async () => {
  const app = await launchStreaming();
  app.fakeLan.setSegmentUp('wifi', false);
  app.fakeLan.setSegmentUp('hotspot', true);
  app.fakeLan.attachHost(app.fakeHost, { segment: 'hotspot' });
  await advanceTimers(2000);
  expect(app.getSession()).toMatchObject({ state: 'streaming', transport: 'hotspot' });
  expect(app.getPairedHosts()).toMatchObject([{ lastTransport: 'hotspot' }]);
});

test.each([
  ['key', () => {}],
  ['version', (host) => host.setProtocolVersion(2)],
])('is not cut short by a wrong %s at the old address', async (_description, prepare) => {
  const app = await launchStreaming();
  app.fakeLan.detachHost(app.fakeHost);
  const otherHost = app.addHost('Attic iMac', { address: '192.168.1.10' });
  prepare(otherHost);
  await advanceTimers(10_000);
  expect(otherHost.connectionCount).toBeGreaterThan(0);
  expect(app.getSession().state).toBe('reconnecting');
});

test('reconnects over a link that is slower than the redial schedule', async () => {
  const app = await launchStreaming();
  app.fakeHost.setLatency(1500);
  app.fakeHost.dropLink();
  await advanceTimers(6000);
  expect(app.getSession().state).toBe('streaming');
});

test('fails at once when the Mac has become busy', async () => {
  const app = await launchStreaming();
  app.fakeHost.setBusy(true);
  app.fakeHost.dropLink();
  await advanceTimers(0);
  expect(app.getSession()).toMatchObject({ state: 'failed', errorCode: 'hostBusy' });
});

test('stops dialing on Disconnect', async () => {
  const app = await launchBlackholed();
  await advanceTimers(2000);
  const dialTimesMs = recordDialTimes(app);
  app.controller.disconnect();
  await advanceTimers(30_000);
  expect(app.getSession().state).toBe('ended');
  expect(dialTimesMs).toEqual([]);
});

describe('when the Mac forgot the tablet during the outage', () => {
  let app;

  beforeEach(async () => {
    app = await launchStreaming();
    app.fakeHost.forgetTablets();
    app.fakeHost.dropLink();
    await advanceTimers(0);
  });

  test('awaits approval past the reconnect deadline, on one connection', async () => {
    await advanceTimers(30_000);
    expect(app.getSession()).toMatchObject({
      state: 'awaitingApproval',
      pairingCode: app.fakeHost.pairingCode,
    });
    expect(app.fakeHost.connectionCount).toBe(2);
  });

  test('streams again after approval', async () => {
    app.fakeHost.approvePairing();
    await advanceTimers(100);
    expect(app.getSession()).toMatchObject({ state: 'streaming', hasPicture: true });
  });

  test('does not dial again when the pairing link drops', async () => {
    app.fakeHost.dropLink();
    await advanceTimers(30_000);
    expect(app.fakeHost.connectionCount).toBe(2);
  });
});
