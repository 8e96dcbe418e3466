import { advanceTimers } from '../../../tests/support/advanceTimers';
import { addVisibleHost, launchStores, startSimulation } from '../../../tests/support/launchStores';

function getBrowserState({ stores }) {
  return stores.discoveredHosts.getState();
}

function listHostNames(app) {
  return getBrowserState(app).hosts.map(({ hostName }) => hostName);
}

async function launchWithPermission(status, promptResult?) {
  const simulation = await startSimulation();
  simulation.fakeLan.setPermission(status, promptResult);
  return launchStores(simulation);
}

test('lists hosts in order of first appearance', async () => {
  const app = await launchStores(await startSimulation());
  await addVisibleHost(app, 'Attic iMac');
  app.fakeHost.setHostName('Renamed');
  await advanceTimers(4000);
  expect(listHostNames(app)).toEqual(['Renamed', 'Attic iMac']);
});

test('does not notify while a host repeats the same reply for 60 s', async () => {
  const app = await launchStores(await startSimulation());
  const listener = jest.fn();
  app.stores.discoveredHosts.subscribe(listener);
  app.stores.session.subscribe(listener);
  await advanceTimers(60_000);
  expect(listener).not.toHaveBeenCalled();
});

test('lists 8 of 64 hosts at once, and the rest in one update 100 ms later', async () => {
  const simulation = await startSimulation();
  for (let index = 1; index < 64; index++) await addVisibleHost(simulation, `Mac ${index}`);
  const app = await launchStores(simulation);
  const hostCounts = [listHostNames(app).length];
  app.stores.discoveredHosts.subscribe(({ hosts }) => hostCounts.push(hosts.length));
  await advanceTimers(100);
  expect(hostCounts).toEqual([8, 64]);
});

test('removes a host that stops answering', async () => {
  const app = await launchStores(await startSimulation());
  app.fakeHost.setRunning(false);
  await advanceTimers(10_000);
  expect(listHostNames(app)).toEqual([]);
});

test('reports no network when only cellular is up', async () => {
  const app = await launchStores(await startSimulation());
  app.fakeLan.setCellularUp(true);
  app.fakeLan.setSegmentUp('wifi', false);
  await advanceTimers(0);
  expect(getBrowserState(app).hasNetwork).toBe(false);
});

test.each([
  ['no host list is shown', (app) => app.setConnectInFront(false)],
  ['the app is in the background', (app) => app.fakeDevice.setForeground(false)],
])('stops discovery while %s', async (_description, hide) => {
  const app = await launchStores(await startSimulation());
  hide(app);
  expect(app.fakeLan.network.openSocketCount).toBe(0);
});

test('keeps discovering for Devices', async () => {
  const app = await launchStores(await startSimulation());
  app.setConnectInFront(false);
  app.controller.showHostList('devices');
  await advanceTimers(20_000);
  expect(listHostNames(app)).toEqual(['Studio MacBook Pro']);
});

test.each(['granted', 'undetermined', 'denied'])('reports the permission as %s', async (status) => {
  expect(getBrowserState(await launchWithPermission(status)).permissionStatus).toBe(status);
});

test('starts discovery when the user grants the permission', async () => {
  const app = await launchWithPermission('undetermined', 'granted');
  await getBrowserState(app).requestPermission();
  await advanceTimers(0);
  expect(listHostNames(app)).toEqual(['Studio MacBook Pro']);
});

test('starts discovery when the grant arrives while the prompt still covers the app', async () => {
  const app = await launchWithPermission('undetermined', 'granted');
  app.fakeDevice.setForeground(false);
  await getBrowserState(app).requestPermission();
  app.fakeDevice.setForeground(true);
  await advanceTimers(0);
  expect(listHostNames(app)).toEqual(['Studio MacBook Pro']);
});

test('reports a refusal at the prompt', async () => {
  const app = await launchWithPermission('undetermined', 'denied');
  await getBrowserState(app).requestPermission();
  expect(getBrowserState(app).permissionStatus).toBe('denied');
});

test('notices a permission granted in Settings on return to the foreground', async () => {
  const app = await launchWithPermission('denied');
  app.fakeLan.setPermission('granted');
  await app.reopenApp();
  expect(getBrowserState(app)).toMatchObject({ permissionStatus: 'granted', hosts: [{}] });
});

test('notices a permission granted in split screen, where the app stays in the foreground', async () => {
  const app = await launchWithPermission('denied');
  app.fakeLan.setPermission('granted');
  await advanceTimers(2000);
  expect(getBrowserState(app)).toMatchObject({ permissionStatus: 'granted', hosts: [{}] });
});
