import { createPenEvent } from '../../../dev/penEvent';
import { advanceTimers } from '../../../tests/support/advanceTimers';
import {
  connectLink,
  connectPaired,
  createTestHost,
} from '../../../tests/support/protocolFixtures';
import { connectScripted } from '../../../tests/support/scriptedHost';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startPairing() {
  const host = createTestHost();
  return Object.assign(await connectLink(host, { isPaired: () => false }), { host });
}

test('shows the same six digits as the host', async () => {
  const { host, listeners } = await startPairing();

  expect(host.pairingCode).toMatch(/^\d{6}$/);
  expect(listeners.pairingCode.mock.calls).toEqual([[host.pairingCode]]);
});

test('returns the authenticated host after approval', async () => {
  const connection = await startPairing();
  const { host } = connection;

  host.approvePairing();
  await advanceTimers();

  expect(connection.result).toMatchObject({
    status: 'accepted',
    host: { fingerprint: host.fingerprint, publicKey: host.publicKey, hostName: 'Studio Mac' },
  });
});

test('fails with declined when the host declines', async () => {
  const connection = await startPairing();

  connection.host.declinePairing();
  await advanceTimers();

  expect(connection.failure.code).toBe('declined');
});

test('is still waiting for approval 1 ms before the timeout', async () => {
  const connection = await startPairing();

  await advanceTimers(59_999);

  expect(connection.result).toBeNull();
});

test('fails with approvalTimeout 60 s after the code', async () => {
  const connection = await startPairing();

  await advanceTimers(60_000);

  expect(connection.failure.code).toBe('approvalTimeout');
});

test('dismisses the code on the host when the tablet cancels', async () => {
  const connection = await startPairing();

  connection.link.close('userDisconnected');
  await advanceTimers();

  expect(connection.failure.code).toBe('cancelled');
  expect(connection.host.pairingCode).toBeNull();
});

test('fails with connectionLost when the link drops during approval', async () => {
  const connection = await startPairing();

  connection.host.dropLink();
  await advanceTimers();

  expect(connection.failure.code).toBe('connectionLost');
});

test('pairs again when the host has forgotten the tablet', async () => {
  const { listeners } = await connectLink(createTestHost(), { isPaired: () => true });

  expect(listeners.pairingStarted).toHaveBeenCalledTimes(1);
});

test('pairs again when the tablet has forgotten the host', async () => {
  const { listeners } = await connectPaired(createTestHost(), { isPaired: () => false });

  expect(listeners.pairingStarted).toHaveBeenCalledTimes(1);
});

test('shows a picture without pairing when both sides know each other', async () => {
  const { listeners, decoder } = await connectPaired();

  expect(listeners.pairingStarted).not.toHaveBeenCalled();
  expect(decoder.decodedFrames).toMatchObject([{ isKeyFrame: true }]);
});

test('sends no input before the session is accepted', async () => {
  const connection = await startPairing();

  connection.link.send([createPenEvent({ phase: 'begin' })]);
  connection.host.approvePairing();
  await advanceTimers();

  expect(connection.result?.status).toBe('accepted');
  expect(connection.host.receivedInputEvents).toEqual([]);
});

test('sends another nonce in each pairing', async () => {
  const nonces = [];
  for (const { host } of [await connectScripted(), await connectScripted()]) {
    await host.sendCommitment(new Uint8Array(32));
    nonces.push(host.getMessages('pairingNonce')[0].body.nonce);
  }

  expect(nonces[0]).not.toBe(nonces[1]);
});

test('fails with unreachable if the host reveals no nonce for 5 s', async () => {
  const connection = await connectScripted();
  await connection.host.sendCommitment(new Uint8Array(32));

  await advanceTimers(5000);

  expect(connection.failure?.code).toBe('unreachable');
});
