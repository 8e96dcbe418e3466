import { base64 } from '@scure/base';

import { seedPairing, seedPreferences } from '../../../dev/seedStorage';
import { advanceTimers } from '../../../tests/support/advanceTimers';
import {
  launchStores,
  launchStreaming,
  startSimulation,
} from '../../../tests/support/launchStores';

async function launchAwaitingApproval(prepare = async (_simulation) => {}) {
  const simulation = await startSimulation();
  await prepare(simulation);
  const app = await launchStores(simulation);
  await app.tapHost();
  return app;
}

async function approvePairing({ fakeHost }) {
  fakeHost.approvePairing();
  await advanceTimers(0);
}

test('shows the code that the Mac shows, for 60 s', async () => {
  const app = await launchAwaitingApproval();
  expect(app.getSession()).toMatchObject({
    state: 'awaitingApproval',
    pairingCode: app.fakeHost.pairingCode,
    expiresAt: Date.now() + 60_000,
  });
});

test('stores the pairing on approval', async () => {
  const app = await launchAwaitingApproval();
  await approvePairing(app);
  expect(app.getPairedHosts()).toEqual([
    {
      id: app.fakeHost.fingerprint,
      displayName: 'Studio MacBook Pro',
      hostName: 'Studio MacBook Pro',
      hostPublicKey: base64.encode(app.fakeHost.publicKey),
      pairedAt: Date.now(),
      lastConnectedAt: Date.now(),
      autoConnect: true,
      lastTransport: 'wifi',
    },
  ]);
});

test('gives a new pairing the auto-connect default', async () => {
  const app = await launchAwaitingApproval((simulation) =>
    seedPreferences(simulation, { autoConnectDefault: false }),
  );
  await approvePairing(app);
  expect(app.getPairedHosts()).toMatchObject([{ autoConnect: false }]);
});

test('keeps the code in the stream for 10 s', async () => {
  const app = await launchAwaitingApproval();
  const { pairingCode } = app.fakeHost;
  await approvePairing(app);
  await advanceTimers(9999);
  expect(app.getSession()).toMatchObject({ state: 'streaming', pairingCode });
  await advanceTimers(1);
  expect(app.getSession()).toMatchObject({ state: 'streaming', pairingCode: null });
});

describe.each([
  ['a decline', (app) => app.fakeHost.declinePairing(), { errorCode: 'declined' }],
  ['Cancel', (app) => app.controller.disconnect(), { state: 'discovering' }],
  ['the 60 s timeout', () => advanceTimers(60_000), { errorCode: 'approvalTimeout' }],
  ['a link loss', (app) => app.fakeHost.dropLink(), { errorCode: 'connectionLost' }],
  ['a visit to the background', (app) => app.reopenApp(), { state: 'discovering' }],
])('after %s while awaiting approval', (_description, interrupt, expectedSession) => {
  let app;

  beforeEach(async () => {
    app = await launchAwaitingApproval();
    await interrupt(app);
    await advanceTimers(0);
  });

  test('closes the approval on both sides', () => {
    expect(app.getSession()).toMatchObject(expectedSession);
    expect(app.fakeHost.pairingCode).toBeNull();
  });

  test('stores no pairing', () => {
    expect([...app.fakeStorage.entries.keys()]).toEqual(['deviceIdentity']);
  });

  test('starts afresh on the next tap', async () => {
    await app.tapHost();
    await approvePairing(app);
    expect(app.getSession().state).toBe('streaming');
  });
});

test('keeps the rename and auto-connect choice when the Mac forgot the tablet', async () => {
  const choices = { displayName: 'Desk', autoConnect: false };
  const app = await launchAwaitingApproval(async (simulation) => {
    await seedPairing(simulation, simulation.fakeHost, choices);
    simulation.fakeHost.forgetTablets();
  });
  expect(app.getSession()).toMatchObject({ state: 'awaitingApproval', hostName: 'Desk' });
  await approvePairing(app);
  expect(app.getPairedHosts()).toMatchObject([choices]);
});

test('asks for approval again after the tablet forgot the Mac', async () => {
  const app = await launchStreaming();
  app.controller.disconnect();
  await app.stores.pairedHosts.getState().forgetHost(app.fakeHost.fingerprint);
  await app.tapHost();
  expect(app.getSession().state).toBe('awaitingApproval');
});

test('asks for approval again after the private key was lost', async () => {
  const app = await launchAwaitingApproval(async (simulation) => {
    await seedPairing(simulation);
    simulation.fakeKeyStore.entries.clear();
  });
  expect(app.getSession().state).toBe('awaitingApproval');
});

describe('when a new pairing cannot be stored', () => {
  let app;

  beforeEach(async () => {
    app = await launchAwaitingApproval();
    app.fakeStorage.isWriteFailing = true;
    await approvePairing(app);
  });

  test('streams and reports the failed save', () => {
    expect(app.getSession().state).toBe('streaming');
    expect(app.stores.saveStatus.getState().hasSaveFailed).toBe(true);
  });

  test('reconnects without a second approval', async () => {
    app.fakeHost.dropLink();
    await advanceTimers(0);
    expect(app.getSession().state).toBe('streaming');
    expect(app.fakeHost.connectionCount).toBe(2);
  });
});
