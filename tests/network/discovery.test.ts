import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startAvahi } from './support/avahi';
import { startLanCompanion } from './support/companion';
import { connectNamespaces, createNamespace } from './support/namespaces';
import { startTablet } from './support/tablet';

/** A timer can fire 1 ms early by the wall clock, and late on a loaded machine. */
const LOSS_DELAY_RANGE_MS = { min: 9_990, max: 12_000 };

function createService(index = 0) {
  return {
    serviceName: `Studio Mac ${index}`,
    hostName: `Büro.Mac 🎨 ${index}`,
    fingerprint: index.toString(16).padStart(64, '0'),
    protocolVersion: 1,
    port: 28620 + index,
  };
}

async function createNetwork(context, linkCount = 1) {
  const tabletNamespace = await createNamespace(context);
  const hostNamespace = await createNamespace(context);
  const hostAddresses = Array.from(
    { length: linkCount },
    (_, subnetIndex) => connectNamespaces(tabletNamespace, hostNamespace, subnetIndex)[1].address,
  );
  return { tabletNamespace, hostNamespace, hostAddresses };
}

test('finds a service of avahi-daemon within 5 s', async (context) => {
  const { tabletNamespace, hostNamespace, hostAddresses } = await createNetwork(context);
  await startAvahi(context, hostNamespace, [createService()]);
  const tablet = await startTablet(tabletNamespace);

  const { seenAt, ...host } = (await tablet.waitForEvent('found')).host;
  assert.deepEqual(host, { ...createService(), addresses: hostAddresses });
  const delayMs = seenAt - tablet.startedAtMs;
  assert.ok(delayMs < 5_000, `Found after ${delayMs} ms`);
});

test('keeps a service of avahi-daemon until 10 s after its last reply', async (context) => {
  const { tabletNamespace, hostNamespace } = await createNetwork(context);
  const daemon = await startAvahi(context, hostNamespace, [createService()]);
  const tablet = await startTablet(tabletNamespace);
  await tablet.waitForEvent('found', ({ timeMs }) => timeMs - tablet.startedAtMs > 11_000);
  await daemon.kill();

  const { timeMs, host } = await tablet.waitForEvent('lost');
  const delayMs = timeMs - host.seenAt;
  assert.ok(
    delayMs >= LOSS_DELAY_RANGE_MS.min && delayMs <= LOSS_DELAY_RANGE_MS.max,
    `Lost after ${delayMs} ms`,
  );
  assert.equal(tablet.events.filter(({ type }) => type === 'lost').length, 1);
});

test('merges the replies of avahi-daemon on two interfaces', async (context) => {
  const { tabletNamespace, hostNamespace, hostAddresses } = await createNetwork(context, 2);
  await startAvahi(context, hostNamespace, [createService()]);
  const tablet = await startTablet(tabletNamespace);

  const { host } = await tablet.waitForEvent('found', (event) => event.host.addresses.length > 1);
  assert.deepEqual(host.addresses.sort(), hostAddresses);
});

// avahi-daemon cuts a reply at 512 bytes: three PTR records fit, but only two TXT records.
test('finds three instances of avahi-daemon through follow-up queries', async (context) => {
  const { tabletNamespace, hostNamespace } = await createNetwork(context);
  const services = Array.from({ length: 3 }, (_, index) => createService(index));
  await startAvahi(context, hostNamespace, services);
  const tablet = await startTablet(tabletNamespace);

  const hostsByFingerprint = new Map();
  while (hostsByFingerprint.size < services.length) {
    const isNew = ({ host }) => !hostsByFingerprint.has(host.fingerprint);
    const { addresses, seenAt, ...service } = (await tablet.waitForEvent('found', isNew)).host;
    hostsByFingerprint.set(service.fingerprint, service);
  }
  assert.deepEqual(
    services.map(({ fingerprint }) => hostsByFingerprint.get(fingerprint)),
    services,
  );
});

test('finds dev:companion --lan beside the system responder', async (context) => {
  const { tabletNamespace, hostNamespace, hostAddresses } = await createNetwork(context);
  await startAvahi(context, hostNamespace, [createService()]);
  const companion = await startLanCompanion(context, hostNamespace, [
    '--name',
    'Büro 🎨',
    '--port',
    '4000',
  ]);
  const tablet = await startTablet(tabletNamespace);

  const isCompanion = (event) => event.host.fingerprint === companion.fingerprint;
  const { hostName, addresses, port } = (await tablet.waitForEvent('found', isCompanion)).host;
  assert.deepEqual(
    { hostName, addresses, port },
    { hostName: 'Büro 🎨', addresses: hostAddresses, port: 4000 },
  );
});

test('finds dev:companion --lan on an interface that appears later', async (context) => {
  const { tabletNamespace, hostNamespace } = await createNetwork(context, 0);
  await startLanCompanion(context, hostNamespace);
  const tablet = await startTablet(tabletNamespace);
  const [, hostEnd] = connectNamespaces(tabletNamespace, hostNamespace);

  assert.deepEqual((await tablet.waitForEvent('found')).host.addresses, [hostEnd.address]);
});
