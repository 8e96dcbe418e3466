import { seedPairing } from '../../../dev/seedStorage';
import { advanceTimers } from '../../../tests/support/advanceTimers';
import {
  addVisibleHost,
  launchPaired,
  launchStores,
  recordDialTimes,
  startSimulation,
} from '../../../tests/support/launchStores';

test('connects to a found Mac after a 2 s countdown', async () => {
  const app = await launchPaired();
  const countdown = { hostId: app.fakeHost.fingerprint, endsAt: Date.now() + 2000 };
  await advanceTimers(1999);
  expect(app.getSession()).toEqual({ state: 'discovering', countdown });
  await advanceTimers(1);
  expect(app.getSession().state).toBe('streaming');
});

test('makes one connection for a tap during the countdown', async () => {
  const app = await launchPaired();
  const dialTimesMs = recordDialTimes(app);
  await advanceTimers(1000);
  await app.tapHost();
  await advanceTimers(5000);
  expect(dialTimesMs).toEqual([1000]);
});

test('chooses the most recently connected of the found Macs that have auto-connect on', async () => {
  const simulation = await startSimulation();
  const [absentHost, manualHost, expectedHost] = [
    await addVisibleHost(simulation, 'Absent'),
    await addVisibleHost(simulation, 'Manual'),
    await addVisibleHost(simulation, 'Expected'),
  ];
  absentHost.setRunning(false);
  await seedPairing(simulation, absentHost, { lastConnectedAt: 4 });
  await seedPairing(simulation, manualHost, { lastConnectedAt: 3, autoConnect: false });
  await seedPairing(simulation, expectedHost, { lastConnectedAt: 2 });
  await seedPairing(simulation, simulation.fakeHost, { lastConnectedAt: 1 });
  const app = await launchStores(simulation);
  await advanceTimers(2000);
  expect(app.getSession()).toMatchObject({ state: 'streaming', hostName: 'Expected' });
});

test.each([
  ['the user cancels', (app) => app.controller.disconnect()],
  ['the app enters the background', (app) => app.fakeDevice.setForeground(false)],
  ['the device folds', (app) => app.fakeDevice.setFolded(true)],
  ['Wi-Fi is lost', (app) => app.fakeLan.setSegmentUp('wifi', false)],
  [
    'the Mac is forgotten',
    (app) => app.stores.pairedHosts.getState().forgetHost(app.fakeHost.fingerprint),
  ],
  [
    'auto-connect is turned off',
    (app) => app.stores.pairedHosts.getState().setAutoConnect(app.fakeHost.fingerprint, false),
  ],
  [
    'Devices replaces Connect',
    (app) => {
      app.setConnectInFront(false);
      app.controller.showHostList('devices');
    },
  ],
])('stops the countdown when %s', async (_description, interrupt) => {
  const app = await launchPaired();
  const dialTimesMs = recordDialTimes(app);
  await advanceTimers(1000);
  await interrupt(app);
  expect(app.getSession()).toEqual({ state: 'discovering', countdown: null });
  await advanceTimers(30_000);
  expect(dialTimesMs).toEqual([]);
});

test('counts down from the start when Connect returns to the front', async () => {
  const app = await launchPaired();
  await advanceTimers(1500);
  app.setConnectInFront(false);
  app.setConnectInFront(true);
  expect(app.getSession().countdown.endsAt).toBe(Date.now() + 2000);
});
