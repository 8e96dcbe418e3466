import { FakeStorage } from '../../../dev/fakeStorage';
import { nodeCrypto } from '../../../dev/nodeCrypto';
import { computeFingerprint } from '../protocol/fingerprint';

import { loadPairedHostRepository } from './pairedHostRepository';
import { createRecordStorage } from './recordStorage';

function createHost(hostName, keyByte) {
  const publicKey = new Uint8Array(32).fill(keyByte);
  return { hostName, publicKey, fingerprint: computeFingerprint(nodeCrypto, publicKey) };
}

const studio = createHost('Studio', 1);
const office = createHost('Office', 2);

let storage;
let repository;

function loadRepository() {
  return loadPairedHostRepository(nodeCrypto, createRecordStorage(storage));
}

async function loadDisplayNames() {
  return (await loadRepository()).hosts.map(({ displayName }) => displayName);
}

function editStoredHost(host, changes) {
  const key = `pairedHost/${host.fingerprint}`;
  const envelope = JSON.parse(storage.entries.get(key));
  storage.entries.set(
    key,
    JSON.stringify({ ...envelope, value: { ...envelope.value, ...changes } }),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = new FakeStorage();
  repository = await loadRepository();
  await repository.savePairing(studio, 'wifi', true);
  jest.advanceTimersByTime(1000);
});

test('lists the most recently connected host first', async () => {
  await repository.savePairing(office, 'wifi', true);
  expect(await loadDisplayNames()).toEqual(['Office', 'Studio']);
  jest.advanceTimersByTime(1000);
  await repository.recordConnection(studio, 'wifi');
  expect(await loadDisplayNames()).toEqual(['Studio', 'Office']);
});

test('records the time and transport of a connection', async () => {
  await repository.recordConnection(studio, 'usb');
  expect(repository.hosts).toMatchObject([{ lastConnectedAt: Date.now(), lastTransport: 'usb' }]);
});

test('stores a rename in its normalized form', async () => {
  await repository.renameHost(studio.fingerprint, ' Desk\n');
  expect(await loadDisplayNames()).toEqual(['Desk']);
});

test.each([' ', 'a'.repeat(41)])('refuses the name %j', async (text) => {
  expect(await repository.renameHost(studio.fingerprint, text)).toBe(false);
  expect(await loadDisplayNames()).toEqual(['Studio']);
});

test('keeps every one of several concurrent updates', async () => {
  await Promise.all([
    repository.renameHost(studio.fingerprint, 'Desk'),
    repository.setAutoConnect(studio.fingerprint, false),
    repository.recordConnection(studio, 'hotspot'),
  ]);
  expect((await loadRepository()).hosts).toMatchObject([
    { displayName: 'Desk', autoConnect: false, lastTransport: 'hotspot' },
  ]);
});

test('does not restore a forgotten host through a concurrent update', async () => {
  await Promise.all([
    repository.forgetHost(studio.fingerprint),
    repository.recordConnection(studio, 'wifi'),
    repository.renameHost(studio.fingerprint, 'Desk'),
  ]);
  expect(storage.entries.size).toBe(0);
});

test.each([
  ['renameHost', 'Desk'],
  ['setAutoConnect', false],
  ['forgetHost', undefined],
])('%s changes nothing when the write fails', async (method, value) => {
  const { hosts } = repository;
  storage.isWriteFailing = true;
  expect(await repository[method](studio.fingerprint, value)).toBe(false);
  expect(repository.hosts).toBe(hosts);
});

test('applies an update that follows a failed one', async () => {
  storage.isWriteFailing = true;
  await repository.renameHost(studio.fingerprint, 'Lost');
  storage.isWriteFailing = false;
  expect(await repository.renameHost(studio.fingerprint, 'Desk')).toBe(true);
  expect(await loadDisplayNames()).toEqual(['Desk']);
});

test.each([
  ['an id that is not the fingerprint of its key', { id: 'a'.repeat(64) }],
  ['a truncated key', { hostPublicKey: 'AQEB' }],
  ['a time that no date can hold', { lastConnectedAt: 1e20 }],
  ['an unknown transport', { lastTransport: 'infrared' }],
])('loads the other hosts when one has %s', async (_description, changes) => {
  await repository.savePairing(office, 'wifi', true);
  editStoredHost(studio, changes);
  expect(await loadDisplayNames()).toEqual(['Office']);
});
