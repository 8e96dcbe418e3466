import { seedPairing } from '../../../dev/seedStorage';
import { advanceTimers } from '../../../tests/support/advanceTimers';
import {
  addVisibleHost,
  launchPaired,
  launchStores,
  launchStreaming,
  recordDialTimes,
  startSimulation,
} from '../../../tests/support/launchStores';

describe.each([
  ['Cancel', launchPaired, (app) => app.controller.disconnect()],
  ['Disconnect', launchStreaming, (app) => app.controller.disconnect()],
  ['hostEnded', launchStreaming, (app) => app.fakeHost.endSession()],
])('after %s', (_description, launch, end) => {
  let app;

  beforeEach(async () => {
    app = await launch();
    end(app);
    await advanceTimers(0);
  });

  test('does not auto-connect to that Mac, even when it disappears and returns', async () => {
    const dialTimesMs = recordDialTimes(app);
    app.fakeHost.setRunning(false);
    await advanceTimers(20_000);
    app.fakeHost.setRunning(true);
    await advanceTimers(20_000);
    expect(dialTimesMs).toEqual([]);
  });

  test.each(['changeNetwork', 'reopenApp'])('auto-connects again after %s', async (trigger) => {
    await app[trigger]();
    await advanceTimers(2000);
    expect(app.getSession().state).toBe('streaming');
  });

  test('connects on a tap', async () => {
    await app.tapHost();
    expect(app.getSession().state).toBe('streaming');
  });
});

test('counts a hotspot that starts without an event as a network change', async () => {
  const app = await launchPaired();
  app.controller.disconnect();
  app.fakeLan.network.interfaces.push({
    name: 'ap0',
    address: '192.168.43.1',
    prefixLength: 24,
    networkType: null,
  });
  await advanceTimers(4000);
  expect(app.getSession().state).toBe('streaming');
});

test('does not let a network change during the stream undo a later Disconnect', async () => {
  const app = await launchStreaming();
  app.fakeLan.setSegmentUp('hotspot', true);
  app.controller.disconnect();
  await advanceTimers(10_000);
  expect(app.getSession().state).toBe('ended');
});

test('tries a busy Mac again at the next app open', async () => {
  const app = await launchPaired();
  app.fakeHost.setBusy(true);
  await advanceTimers(2000);
  app.fakeHost.setBusy(false);
  await app.reopenApp();
  await advanceTimers(2000);
  expect(app.getSession().state).toBe('streaming');
});

test('auto-connects when a lost Mac is found again', async () => {
  const app = await launchStreaming();
  app.fakeHost.setRunning(false);
  await advanceTimers(60_000);
  app.fakeHost.setRunning(true);
  await advanceTimers(4000);
  expect(app.getSession().state).toBe('streaming');
});

describe('when a lost Mac answered discovery but no dial for 15 s', () => {
  let app;

  beforeEach(async () => {
    app = await launchStreaming();
    app.fakeLan.detachHost(app.fakeHost);
    app.fakeLan.attachHost(app.fakeHost, { isReachable: false });
    await advanceTimers(15_000);
  });

  test('keeps the error for 10 s', async () => {
    await advanceTimers(9900);
    expect(app.getSession()).toMatchObject({ state: 'failed', errorCode: 'connectionLost' });
  });

  test('auto-connects if the Mac has become reachable', async () => {
    app.fakeLan.attachHost(app.fakeHost);
    await advanceTimers(14_000);
    expect(app.getSession().state).toBe('streaming');
  });

  test('stops after one round of retries if the Mac stays unreachable', async () => {
    const dialTimesMs = recordDialTimes(app);
    await advanceTimers(300_000);
    expect(dialTimesMs).toHaveLength(5);
  });
});

describe('with a second paired Mac', () => {
  const OTHER_STREAM = { state: 'streaming', hostName: 'Attic iMac' };
  let app;

  beforeEach(async () => {
    const simulation = await startSimulation();
    const otherHost = await addVisibleHost(simulation, 'Attic iMac');
    await seedPairing(simulation, otherHost, { lastConnectedAt: 1 });
    await seedPairing(simulation);
    simulation.fakeHost.setBusy(true);
    app = await launchStores(simulation);
  });

  test("does not replace the first Mac's error", async () => {
    await advanceTimers(60_000);
    expect(app.getSession()).toMatchObject({ state: 'failed', errorCode: 'hostBusy' });
  });

  test('auto-connects once the error is dismissed', async () => {
    await advanceTimers(2000);
    app.controller.dismissError();
    await advanceTimers(2000);
    expect(app.getSession()).toMatchObject(OTHER_STREAM);
  });

  test('auto-connects once the failed Mac is forgotten', async () => {
    await advanceTimers(2000);
    await app.stores.pairedHosts.getState().forgetHost(app.fakeHost.fingerprint);
    await advanceTimers(2000);
    expect(app.getSession()).toMatchObject(OTHER_STREAM);
  });

  test('auto-connects at a network change after the error was shown', async () => {
    await advanceTimers(2000);
    await app.changeNetwork();
    await advanceTimers(2000);
    expect(app.getSession()).toMatchObject(OTHER_STREAM);
  });

  test('keeps an error that was not shown before a network change', async () => {
    app.setConnectInFront(false);
    await app.tapHost();
    await app.changeNetwork();
    app.setConnectInFront(true);
    await advanceTimers(10_000);
    expect(app.getSession()).toMatchObject({ state: 'failed', errorCode: 'hostBusy' });
  });
});
