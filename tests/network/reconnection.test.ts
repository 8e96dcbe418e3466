import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startLanCompanion } from './support/companion';
import { blackholeLink, resetConnection } from './support/linkFaults';
import { connectNamespaces, createNamespace, setAddress } from './support/namespaces';
import { startTablet } from './support/tablet';

/** Discovers and pairs with dev:companion across a veth pair, and waits for the first frame. */
async function startStreaming(context) {
  const link = connectNamespaces(await createNamespace(context), await createNamespace(context));
  const [tabletEnd, hostEnd] = link;
  const companion = await startLanCompanion(context, hostEnd.namespace);
  const tablet = await startTablet(tabletEnd.namespace);
  await tablet.waitForEvent('found');
  tablet.connectToHost(companion.fingerprint);
  const { pairingCode } = await tablet.waitForSession('awaitingApproval');
  await companion.waitForOutput(new RegExp(`Pairing code: ${pairingCode}`));
  companion.writeLine('y');
  await tablet.waitForEvent('frameDecoded');
  tablet.skipEvents();
  return { link, hostEnd, companion, tablet };
}

/** Resolves to the state that follows `reconnecting`. */
async function waitForReconnectionResult(tablet) {
  return tablet.waitForEvent('session', ({ session }) => session.state !== 'reconnecting');
}

async function assertStreamResumes(tablet) {
  assert.equal((await waitForReconnectionResult(tablet)).session.state, 'streaming');
  await tablet.waitForEvent('frameDecoded');
}

test('a blackholed link ends the session 15 s after the last byte', async (context) => {
  const { link, tablet } = await startStreaming(context);
  blackholeLink(link);
  const { timeMs: reconnectingAtMs } = await tablet.waitForSession('reconnecting');

  const { session, timeMs } = await waitForReconnectionResult(tablet);
  assert.deepEqual([session.state, session.errorCode], ['failed', 'connectionLost']);
  // Reconnecting begins 2 s into the silence. Either timer can fire late on a loaded machine.
  const durationMs = timeMs - reconnectingAtMs;
  assert.ok(Math.abs(durationMs - 13_000) < 2_500, `Reconnecting lasted ${durationMs} ms`);
});

test('the stream resumes when a blackholed link passes traffic again', async (context) => {
  const { link, tablet } = await startStreaming(context);
  const restoreLink = blackholeLink(link);
  await tablet.waitForSession('reconnecting');
  restoreLink();
  await assertStreamResumes(tablet);
});

test('a TCP reset closes the link, and the stream resumes without approval', async (context) => {
  const { hostEnd, companion, tablet } = await startStreaming(context);
  resetConnection(hostEnd.namespace, companion.endpoint.port);
  assert.equal((await tablet.waitForEvent('linkClosed')).code, 'connectionLost');
  await tablet.waitForSession('reconnecting');
  await assertStreamResumes(tablet);
});

test('the stream resumes on the new address of a host that moved', async (context) => {
  const { hostEnd, tablet } = await startStreaming(context);
  setAddress(hostEnd, '10.77.0.99');
  await tablet.waitForSession('reconnecting');
  await assertStreamResumes(tablet);
  const { endpoint } = tablet.events.findLast(({ type }) => type === 'linkAccepted');
  assert.equal(endpoint.address, '10.77.0.99');
});
