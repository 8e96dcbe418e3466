import * as fc from 'fast-check';

import { StorageError } from '@/domain/storage/types';

import { seedPairing, seedPreferences } from '../../dev/seedStorage';
import { advanceTimers } from '../../tests/support/advanceTimers';
import {
  addVisibleHost,
  launchPaired,
  launchStores,
  launchStreaming,
  startSimulation,
} from '../../tests/support/launchStores';

import { loadStores } from './loadStores';

/** Returns a simulation that has stored every kind of record, with two paired hosts. */
async function startWithEveryRecord() {
  const simulation = await startSimulation();
  await seedPairing(simulation);
  await seedPairing(simulation, await addVisibleHost(simulation, 'Attic iMac'));
  await seedPreferences(simulation, { quality: 'sharp' });
  simulation.fakeBilling.grantSubscription();
  (await launchStores(simulation)).stores.dispose();
  return simulation;
}

function findKey({ fakeStorage }, keyPrefix) {
  return [...fakeStorage.entries.keys()].find((key) => key.startsWith(keyPrefix));
}

function copyStoredText({ fakeStorage, fakeKeyStore }) {
  return [[...fakeStorage.entries], [...fakeKeyStore.entries]];
}

/** Loads without a private key and with a live subscription, each of which calls for a write. */
async function expectRefusalWithoutWrites(simulation, code) {
  simulation.fakeKeyStore.entries.clear();
  const storedText = copyStoredText(simulation);
  await advanceTimers(1000);
  await expect(loadStores(simulation.services)).rejects.toMatchObject({ code });
  await advanceTimers(1000);
  expect(copyStoredText(simulation)).toEqual(storedText);
}

describe.each(['deviceIdentity', 'pairedHost/', 'preferences', 'entitlement'])(
  'record %s',
  (keyPrefix) => {
    test('is refused in a newer format, with nothing overwritten', async () => {
      const simulation = await startWithEveryRecord();
      simulation.fakeStorage.entries.set(findKey(simulation, keyPrefix), '{"formatVersion":2}');
      await expectRefusalWithoutWrites(simulation, 'newerFormat');
    });

    test('fails the load when its read throws, with nothing overwritten', async () => {
      const simulation = await startWithEveryRecord();
      const { fakeStorage } = simulation;
      jest.spyOn(fakeStorage, 'getItem').mockImplementation(async (key) => {
        if (key.startsWith(keyPrefix)) throw new Error(`Read of ${key} failed`);
        return fakeStorage.entries.get(key) ?? null;
      });
      await expectRefusalWithoutWrites(simulation, 'storageUnavailable');
    });
  },
);

test('creates no identity when reading the private key throws', async () => {
  const simulation = await startWithEveryRecord();
  simulation.fakeKeyStore.isReadFailing = true;
  await expectRefusalWithoutWrites(simulation, 'keyStoreUnavailable');
});

test('loads everything when retried after a failed read', async () => {
  const simulation = await startWithEveryRecord();
  simulation.fakeStorage.isReadFailing = true;
  await expect(loadStores(simulation.services)).rejects.toThrow(StorageError);
  simulation.fakeStorage.isReadFailing = false;
  const app = await launchStores(simulation);
  await app.tapHost();
  expect(app.getSession().state).toBe('streaming');
});

test('any corruption of one record leaves the others and the private key intact', async () => {
  const simulation = await startWithEveryRecord();
  simulation.fakeBilling.setOffline(true);
  const { entries } = simulation.fakeStorage;
  const [intactEntries, intactSecrets] = copyStoredText(simulation);
  const corruption = fc.constantFrom(...intactEntries).chain(([key, text]) => {
    const splicedText = fc
      .tuple(fc.nat(text.length), fc.nat(20), fc.string({ unit: 'binary', maxLength: 3 }))
      .map(
        ([index, count, inserted]) => text.slice(0, index) + inserted + text.slice(index + count),
      );
    const envelope = JSON.parse(text);
    const retypedText = fc
      .tuple(fc.constantFrom(...Object.keys(envelope.value)), fc.jsonValue())
      .map(([field, value]) =>
        JSON.stringify({ ...envelope, value: { ...envelope.value, [field]: value } }),
      );
    return fc.tuple(fc.constant(key), fc.oneof(splicedText, retypedText, fc.json()));
  });

  await fc.assert(
    fc.asyncProperty(corruption, async ([corruptKey, corruptText]) => {
      for (const [key, text] of intactEntries) entries.set(key, text);
      entries.set(corruptKey, corruptText);
      const result = await loadStores(simulation.services).catch((error) => error);

      const otherEntries = intactEntries.filter(([key]) => key !== corruptKey);
      expect([...entries]).toEqual(expect.arrayContaining(otherEntries));
      expect([...simulation.fakeKeyStore.entries]).toEqual(intactSecrets);
      if (result instanceof Error) {
        expect(result.code).toBe('newerFormat');
        return;
      }
      result.dispose();
      const otherHosts = otherEntries
        .filter(([key]) => key.startsWith('pairedHost/'))
        .map(([, text]) => JSON.parse(text).value);
      expect(result.pairedHosts.getState().hosts).toEqual(expect.arrayContaining(otherHosts));
    }),
    { seed: 28620, numRuns: 500 },
  );
});

test.each([
  ['write', (app) => app.stores.preferences.getState().updatePreferences({ quality: 'sharp' })],
  ['removal', (app) => app.stores.pairedHosts.getState().forgetHost(app.fakeHost.fingerprint)],
])('reports a failed %s until it is dismissed', async (_description, save) => {
  const app = await launchPaired();
  const { saveStatus } = app.stores;
  app.fakeStorage.isWriteFailing = true;
  await save(app);
  expect(saveStatus.getState().hasSaveFailed).toBe(true);
  saveStatus.getState().dismissSaveFailure();
  expect(saveStatus.getState().hasSaveFailed).toBe(false);
});

describe('after a failed write', () => {
  async function failPreferencesWrite() {
    const app = await launchPaired();
    app.fakeStorage.isWriteFailing = true;
    await app.stores.preferences.getState().updatePreferences({ quality: 'sharp' });
    app.fakeStorage.isWriteFailing = false;
    return app;
  }

  test('withdraws the report once the same record is saved', async () => {
    const { stores } = await failPreferencesWrite();
    await stores.preferences.getState().updatePreferences({ quality: 'sharp' });
    expect(stores.saveStatus.getState().hasSaveFailed).toBe(false);
  });

  test('keeps the report when another record is saved', async () => {
    const { stores, fakeHost } = await failPreferencesWrite();
    await stores.pairedHosts.getState().renameHost(fakeHost.fingerprint, 'Desk');
    expect(stores.saveStatus.getState().hasSaveFailed).toBe(true);
  });
});

test('leaves no timer or display behind after dispose', async () => {
  const app = await launchStreaming();
  app.stores.dispose();
  // Discovery expires the hosts that it knows 10 s after their last reply.
  await advanceTimers(10_000);
  expect(app.fakeHost.virtualDisplays).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});
