import { base64, hex } from '@scure/base';

import { FakeStorage } from '../../../dev/fakeStorage';
import { nodeCrypto } from '../../../dev/nodeCrypto';

import { ensureDeviceIdentity, readStoredIdentity } from './deviceIdentity';
import { createRecordStorage } from './recordStorage';

let storage;
let keyStore;

beforeEach(() => {
  storage = new FakeStorage();
  keyStore = new FakeStorage();
});

async function loadIdentity() {
  const services = { crypto: nodeCrypto, keyStore };
  const records = createRecordStorage(storage);
  return ensureDeviceIdentity(services, records, await readStoredIdentity(services, records));
}

test('returns the same identity on the next load', async () => {
  const identity = await loadIdentity();
  expect(await loadIdentity()).toEqual(identity);
});

test('keeps the private key out of the ordinary storage', async () => {
  const { privateKey } = (await loadIdentity()).keyPair;
  const storedText = [...storage.entries.values()].join();
  expect(storedText).not.toContain(base64.encode(privateKey));
  expect(storedText).not.toContain(hex.encode(privateKey));
});

test('creates a new identity when the private key is absent', async () => {
  const previous = await loadIdentity();
  keyStore.entries.clear();
  const identity = await loadIdentity();
  expect(identity.deviceId).not.toBe(previous.deviceId);
  expect(identity.keyPair.publicKey).not.toEqual(previous.keyPair.publicKey);
});

test('replaces a stored secret that is not a key', async () => {
  keyStore.entries.set('sparepane.identityKey', 'AAAA');
  const identity = await loadIdentity();
  expect(identity.keyPair.privateKey).toHaveLength(32);
  expect(await loadIdentity()).toEqual(identity);
});

test('keeps the key when the identity record is corrupt', async () => {
  const { keyPair } = await loadIdentity();
  storage.entries.set('deviceIdentity', '{');
  expect((await loadIdentity()).keyPair).toEqual(keyPair);
});

test('keeps the identity through a failed read of the key', async () => {
  const identity = await loadIdentity();
  keyStore.isReadFailing = true;
  await expect(loadIdentity()).rejects.toMatchObject({ code: 'keyStoreUnavailable' });
  keyStore.isReadFailing = false;
  expect(await loadIdentity()).toEqual(identity);
});

test('stores no record for a key that could not be written', async () => {
  keyStore.isWriteFailing = true;
  await expect(loadIdentity()).rejects.toMatchObject({ code: 'keyStoreUnavailable' });
  expect(storage.entries.size).toBe(0);
});

test('keeps the key when the record could not be written', async () => {
  storage.isWriteFailing = true;
  const { keyPair } = await loadIdentity();
  expect((await loadIdentity()).keyPair).toEqual(keyPair);
});
