import { seedPairing, seedPreferences } from '../../../dev/seedStorage';
import { advanceTimers } from '../../../tests/support/advanceTimers';
import {
  addVisibleHost,
  launchPaired,
  launchStores,
  recordDialTimes,
  startSimulation,
} from '../../../tests/support/launchStores';

/** Launches with the default Mac paired and attached only as `attachments` describe. */
async function launchAttached(...attachments) {
  const simulation = await startSimulation();
  await seedPairing(simulation, simulation.fakeHost, { autoConnect: false });
  simulation.fakeLan.detachHost(simulation.fakeHost);
  for (const attachment of attachments) {
    simulation.fakeLan.attachHost(simulation.fakeHost, attachment);
  }
  return launchStores(simulation);
}

test('streams from a paired Mac without approval', async () => {
  const app = await launchPaired();
  await app.tapHost();
  await advanceTimers(100);
  expect(app.getSession()).toMatchObject({
    state: 'streaming',
    hasPicture: true,
    pairingCode: null,
  });
});

test('makes one connection for a double tap', async () => {
  const app = await launchPaired({ autoConnect: false });
  const dialTimesMs = recordDialTimes(app);
  await Promise.all([app.tapHost(), app.tapHost()]);
  await app.tapHost();
  expect(dialTimesMs).toEqual([0]);
});

test('abandons a pending connection for a tap on another Mac', async () => {
  const app = await launchAttached({ isReachable: false });
  const otherHost = await addVisibleHost(app, 'Attic iMac');
  await advanceTimers(2000);
  await app.tapHost();
  await app.tapHost(otherHost);
  await advanceTimers(10_000);
  expect(app.getSession()).toMatchObject({ state: 'awaitingApproval', hostName: 'Attic iMac' });
});

test('does not wait for a dead address', async () => {
  const app = await launchAttached({ isReachable: false }, { isReachable: true });
  await app.tapHost();
  expect(app.getSession().state).toBe('streaming');
});

test('reports an unreachable Mac after the one attempt of a tap', async () => {
  const app = await launchAttached({ isReachable: false });
  await app.tapHost();
  await advanceTimers(5000);
  expect(app.getSession()).toMatchObject({ state: 'failed', errorCode: 'unreachable' });
});

test.each([
  ['cellular', true],
  ['no other network', false],
])("connects over the tablet's hotspot beside %s", async (_description, isCellularUp) => {
  const app = await launchAttached({ segment: 'hotspot' });
  app.fakeLan.setSegmentUp('wifi', false);
  app.fakeLan.setCellularUp(isCellularUp);
  app.fakeLan.setSegmentUp('hotspot', true);
  await advanceTimers(0);
  await app.tapHost();
  expect(app.getSession()).toMatchObject({ state: 'streaming', transport: 'hotspot' });
  expect(app.stores.discoveredHosts.getState().hasNetwork).toBe(true);
});

test('recognizes a paired Mac at another address and port', async () => {
  const app = await launchAttached({ address: '192.168.1.77', port: 4000 });
  await app.tapHost();
  expect(app.getSession().state).toBe('streaming');
});

test.each([
  ['follows the new name of a Mac', {}, 'Attic iMac'],
  ['keeps a rename when the Mac changes its name', { displayName: 'Desk' }, 'Desk'],
])('%s', async (_title, overrides, displayName) => {
  const app = await launchPaired(overrides);
  app.fakeHost.setHostName('Attic iMac');
  await app.tapHost();
  expect(app.getPairedHosts()).toMatchObject([{ hostName: 'Attic iMac', displayName }]);
  expect(app.getSession().hostName).toBe(displayName);
});

test('reports a changed identity and stores nothing', async () => {
  const app = await launchPaired();
  const storedEntries = new Map(app.fakeStorage.entries);
  app.fakeHost.replaceHandshakeKey();
  await app.tapHost();
  expect(app.getSession()).toMatchObject({
    errorCode: 'identityChanged',
    conflictingHostId: app.fakeHost.fingerprint,
  });
  expect(app.fakeStorage.entries).toEqual(storedEntries);
});

test('offers nothing to forget when an unpaired Mac has another key than it advertises', async () => {
  const app = await launchStores(await startSimulation());
  app.fakeHost.replaceHandshakeKey();
  await app.tapHost();
  expect(app.getSession()).toMatchObject({ errorCode: 'identityChanged', conflictingHostId: null });
});

test('reports a version mismatch from the preamble', async () => {
  const app = await launchPaired();
  app.fakeHost.setProtocolVersion(2);
  await app.tapHost();
  expect(app.getSession()).toMatchObject({ errorCode: 'versionMismatch' });
});

test('reports an advertised version mismatch without dialing', async () => {
  const simulation = await startSimulation();
  simulation.fakeHost.setProtocolVersion(2);
  const app = await launchStores(simulation);
  await app.tapHost();
  expect(app.getSession()).toMatchObject({ errorCode: 'versionMismatch' });
  expect(app.fakeHost.connectionCount).toBe(0);
});

test('leaves the failed state when the error is dismissed', async () => {
  const app = await launchPaired();
  app.fakeHost.setBusy(true);
  await app.tapHost();
  app.controller.dismissError();
  expect(app.getSession()).toEqual({ state: 'discovering', countdown: null });
});

test('sends the preferred quality', async () => {
  const simulation = await startSimulation();
  await seedPairing(simulation);
  await seedPreferences(simulation, { quality: 'sharp' });
  const app = await launchStores(simulation);
  await app.tapHost();
  expect(app.fakeHost.virtualDisplays).toMatchObject([{ quality: 'sharp' }]);
});

test('reports a landscape display while the tablet is in portrait', async () => {
  const app = await launchPaired();
  app.fakeDevice.setDisplayMetrics({ widthPx: 1600, heightPx: 2560 });
  await app.tapHost();
  expect(app.fakeHost.virtualDisplays).toMatchObject([{ widthPx: 2560, heightPx: 1600 }]);
});

test('cancels a pending connection to a Mac that is forgotten', async () => {
  const app = await launchPaired();
  app.fakeHost.setLatency(500);
  await app.tapHost();
  await app.stores.pairedHosts.getState().forgetHost(app.fakeHost.fingerprint);
  await advanceTimers(5000);
  expect(app.getSession()).toEqual({ state: 'discovering', countdown: null });
});
