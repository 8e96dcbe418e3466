import { seedPairing } from '../../../dev/seedStorage';
import { advanceTimers } from '../../../tests/support/advanceTimers';
import { addVisibleHost, launchStores, startSimulation } from '../../../tests/support/launchStores';

async function launchWithSameNameHost({ isPairedHostRunning = false } = {}) {
  const simulation = await startSimulation();
  await seedPairing(simulation, simulation.fakeHost, { displayName: 'Desk' });
  simulation.fakeHost.setRunning(isPairedHostRunning);
  const newHost = await addVisibleHost(simulation, simulation.fakeHost.hostName);
  return { ...(await launchStores(simulation)), newHost };
}

test("never auto-connects to an unknown key with a paired Mac's name", async () => {
  const app = await launchWithSameNameHost();
  await advanceTimers(30_000);
  expect(app.newHost.connectionCount).toBe(0);
});

test('reports the clash on a tap, naming the paired Mac, without dialing', async () => {
  const app = await launchWithSameNameHost();
  await app.tapHost(app.newHost);
  expect(app.getSession()).toMatchObject({
    errorCode: 'identityChanged',
    hostId: app.newHost.fingerprint,
    conflictingHostId: app.fakeHost.fingerprint,
  });
  expect(app.newHost.connectionCount).toBe(0);
});

test('sees no clash while the paired Mac is also advertised', async () => {
  const app = await launchWithSameNameHost({ isPairedHostRunning: true });
  await app.tapHost(app.newHost);
  expect(app.getSession().state).toBe('awaitingApproval');
});

test('keeps both pairings when the user pairs it as a different Mac', async () => {
  const app = await launchWithSameNameHost();
  await app.tapHost(app.newHost);
  app.controller.pairAsDifferentHost(app.newHost.fingerprint);
  await advanceTimers(0);
  app.newHost.approvePairing();
  await advanceTimers(0);
  expect(app.getPairedHosts().map(({ id }) => id)).toEqual([
    app.newHost.fingerprint,
    app.fakeHost.fingerprint,
  ]);
});

test('clears the error when the user forgets the paired Mac', async () => {
  const app = await launchWithSameNameHost();
  await app.tapHost(app.newHost);
  await app.stores.pairedHosts.getState().forgetHost(app.fakeHost.fingerprint);
  expect(app.getSession().state).toBe('discovering');
});
