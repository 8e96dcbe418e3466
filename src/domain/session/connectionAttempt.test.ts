import { advanceTimers } from '../../../tests/support/advanceTimers';
import { launchPaired, recordDialTimes } from '../../../tests/support/launchStores';

/** Launches and waits for auto-connect's first dial, 2 s later, which is refused at once. */
async function launchRefused() {
  const app = await launchPaired();
  const dialTimesMs = recordDialTimes(app);
  app.fakeLan.detachHost(app.fakeHost);
  app.addHost('Listening on another port', { port: 4000 });
  await advanceTimers(2000);
  return { ...app, dialTimesMs };
}

test('retries after 1, 2, 4 and 8 s, then stops', async () => {
  const app = await launchRefused();
  await advanceTimers(120_000);
  expect(app.dialTimesMs).toEqual([2000, 3000, 5000, 9000, 17_000]);
  expect(app.getSession()).toMatchObject({ state: 'failed', errorCode: 'unreachable' });
});

test('starts over, with a countdown, when the network changes between retries', async () => {
  const app = await launchRefused();
  await advanceTimers(7000);
  app.fakeLan.attachHost(app.fakeHost, { segment: 'hotspot' });
  app.fakeLan.setSegmentUp('hotspot', true);
  await advanceTimers(2000);
  expect(app.getSession()).toMatchObject({ state: 'streaming', transport: 'hotspot' });
});

test('counts the failed attempts', async () => {
  const app = await launchRefused();
  await advanceTimers(1000);
  expect(app.getSession()).toMatchObject({ state: 'connecting', retryCount: 2 });
});

test('retries at the newest advertised address', async () => {
  const app = await launchRefused();
  app.fakeLan.attachHost(app.fakeHost, { address: '192.168.1.77' });
  await advanceTimers(3000);
  expect(app.getSession().state).toBe('streaming');
});

test.each([
  ['the user cancels', (app) => app.controller.disconnect()],
  ['Connect leaves the front', (app) => app.setConnectInFront(false)],
  ['the app enters the background', (app) => app.fakeDevice.setForeground(false)],
])('stops retrying when %s', async (_description, interrupt) => {
  const app = await launchRefused();
  interrupt(app);
  await advanceTimers(60_000);
  expect(app.dialTimesMs).toEqual([2000]);
});

async function expectNoRetry(app, errorCode) {
  const dialTimesMs = recordDialTimes(app);
  await advanceTimers(30_000);
  await app.changeNetwork();
  await advanceTimers(30_000);
  expect(app.getSession()).toMatchObject({ state: 'failed', errorCode });
  expect(dialTimesMs).toEqual([]);
}

test.each([
  ['hostBusy', (host) => host.setBusy(true)],
  ['versionMismatch', (host) => host.setProtocolVersion(2)],
  ['identityChanged', (host) => host.replaceHandshakeKey()],
])('never retries %s, even after a network change', async (errorCode, prepare) => {
  const app = await launchPaired();
  prepare(app.fakeHost);
  await advanceTimers(2000);
  await expectNoRetry(app, errorCode);
});

test.each([
  ['declined', (host) => host.declinePairing()],
  ['connectionLost', (host) => host.dropLink()],
  ['approvalTimeout', () => advanceTimers(60_000)],
])('never retries a pairing that ended with %s', async (errorCode, endApproval) => {
  const app = await launchPaired();
  app.fakeHost.forgetTablets();
  await advanceTimers(2000);
  await endApproval(app.fakeHost);
  await expectNoRetry(app, errorCode);
});

test('does not start another pairing at a network change after Cancel', async () => {
  const app = await launchPaired();
  app.fakeHost.forgetTablets();
  await advanceTimers(2000);
  app.controller.disconnect();
  await app.changeNetwork();
  await advanceTimers(30_000);
  expect(app.fakeHost.connectionCount).toBe(1);
});

test('does not start another pairing when a fold interrupted the last one', async () => {
  const app = await launchPaired();
  app.fakeHost.forgetTablets();
  await advanceTimers(2000);
  app.fakeDevice.setFolded(true);
  app.fakeDevice.setFolded(false);
  await advanceTimers(30_000);
  expect(app.fakeHost.connectionCount).toBe(1);
});
