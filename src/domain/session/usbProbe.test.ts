import { seedPairing } from '../../../dev/seedStorage';
import { advanceTimers } from '../../../tests/support/advanceTimers';
import { launchStores, startSimulation } from '../../../tests/support/launchStores';

async function launchWithCable({ isPro = true, isPaired = true } = {}) {
  const simulation = await startSimulation();
  if (isPro) simulation.fakeBilling.grantSubscription();
  if (isPaired) await seedPairing(simulation);
  simulation.fakeLan.setUsbHost(simulation.fakeHost);
  return launchStores(simulation);
}

async function connectOverUsb({ controller }) {
  const hasAnswered = controller.connectOverUsb(new AbortController().signal);
  await advanceTimers(0);
  return hasAnswered;
}

test('streams from the paired Mac that the handshake identifies', async () => {
  const app = await launchWithCable();
  expect(await connectOverUsb(app)).toBe(true);
  expect(app.getSession()).toMatchObject({
    state: 'streaming',
    transport: 'usb',
    hostId: app.fakeHost.fingerprint,
  });
});

test('pairs with a new Mac as on Wi-Fi', async () => {
  const app = await launchWithCable({ isPaired: false });
  await connectOverUsb(app);
  expect(app.getSession()).toMatchObject({ state: 'awaitingApproval', transport: 'usb' });
  app.fakeHost.approvePairing();
  await advanceTimers(0);
  expect(app.getPairedHosts()).toMatchObject([{ lastTransport: 'usb' }]);
});

test('refuses without Pro', async () => {
  const app = await launchWithCable({ isPro: false });
  expect(await connectOverUsb(app)).toBe(false);
  expect(app.fakeHost.connectionCount).toBe(0);
});

test('refuses while folded', async () => {
  const app = await launchWithCable();
  app.fakeDevice.setFolded(true);
  expect(await connectOverUsb(app)).toBe(false);
  expect(app.fakeHost.connectionCount).toBe(0);
});

test.each([
  ['nothing listens', (app) => app.fakeLan.setUsbHost(null)],
  ['the connect succeeds with no companion behind it', (app) => app.fakeHost.setRunning(false)],
])('shows no error when %s', async (_description, prepare) => {
  const app = await launchWithCable();
  prepare(app);
  expect(await connectOverUsb(app)).toBe(false);
  expect(app.getSession().state).toBe('discovering');
});

test.each([
  ['versionMismatch', (host) => host.setProtocolVersion(2)],
  ['hostBusy', (host) => host.setBusy(true)],
])('counts %s as an answer and shows it', async (errorCode, prepare) => {
  const app = await launchWithCable();
  prepare(app.fakeHost);
  expect(await connectOverUsb(app)).toBe(true);
  expect(app.getSession()).toMatchObject({ state: 'failed', errorCode, transport: 'usb' });
});

test.each([
  ['its signal aborts', (_app, abortController) => abortController.abort()],
  ['the app enters the background', (app) => app.fakeDevice.setForeground(false)],
])('abandons a probe when %s', async (_description, interrupt) => {
  const app = await launchWithCable({ isPaired: false });
  const abortController = new AbortController();
  app.fakeHost.setLatency(500);
  const hasAnswered = app.controller.connectOverUsb(abortController.signal);
  await advanceTimers(100);
  interrupt(app, abortController);
  await advanceTimers(5000);
  expect(await hasAnswered).toBe(false);
  expect(app.getSession().state).toBe('discovering');
});

test('ignores an abort after the Mac answered', async () => {
  const app = await launchWithCable();
  const abortController = new AbortController();
  await app.controller.connectOverUsb(abortController.signal);
  abortController.abort();
  await advanceTimers(0);
  expect(app.getSession().state).toBe('streaming');
});

test('holds back auto-connect during a probe', async () => {
  const app = await launchWithCable();
  app.fakeHost.setLatency(3000);
  void app.controller.connectOverUsb(new AbortController().signal);
  await advanceTimers(2500);
  expect(app.fakeHost.connectionCount).toBe(1);
});

test('reconnects over USB, not Wi-Fi, when the cable returns late', async () => {
  const app = await launchWithCable();
  await connectOverUsb(app);
  app.fakeLan.setUsbHost(null);
  await advanceTimers(11_000);
  app.fakeLan.setUsbHost(app.fakeHost);
  await advanceTimers(2000);
  expect(app.getSession()).toMatchObject({ state: 'streaming', transport: 'usb' });
});

test('keeps the error of a lost USB session although the Mac is on Wi-Fi', async () => {
  const app = await launchWithCable();
  await connectOverUsb(app);
  app.fakeLan.setUsbHost(null);
  await advanceTimers(60_000);
  expect(app.getSession()).toMatchObject({ state: 'failed', errorCode: 'connectionLost' });
});

test('continues a USB session, through a reconnect, after Pro lapses', async () => {
  const app = await launchWithCable();
  await connectOverUsb(app);
  app.fakeBilling.expireSubscription();
  await app.reopenApp();
  expect(app.stores.entitlement.getState().isPro).toBe(false);
  expect(app.getSession()).toMatchObject({ state: 'streaming', transport: 'usb' });
});
