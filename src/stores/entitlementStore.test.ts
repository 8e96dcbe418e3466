import { DAY_MS, FREE_ENTITLEMENT } from '@/domain/billing/entitlement';
import type { Entitlement } from '@/domain/billing/types';
import { createRecordStorage } from '@/domain/storage/recordStorage';

import { FakeBilling } from '../../dev/fakeBilling';
import { FakeDevice } from '../../dev/fakeDevice';
import { FakeStorage } from '../../dev/fakeStorage';
import { createFakeLan } from '../../dev/network/fakeLan';
import type { FakeLan } from '../../dev/network/types';

import { loadEntitlementStore } from './entitlementStore';

const MONTH_MS = 30 * DAY_MS;

let billing: FakeBilling;
let device: FakeDevice;
let storage: FakeStorage;
let lan: FakeLan;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00Z') });
  jest.clearAllTimers();
  billing = new FakeBilling();
  device = new FakeDevice();
  storage = new FakeStorage();
  lan = createFakeLan();
});

async function launchStore() {
  const services = { billing, device, network: lan.network };
  const store = await loadEntitlementStore(services, createRecordStorage(storage));
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

function launchSubscribedStore() {
  billing.grantSubscription('monthly');
  return launchStore();
}

/** Leaves the next check unanswered, and returns a function that answers "no subscription". */
function deferNextCheck() {
  let resolveCheck: (entitlement: Entitlement) => void;
  jest
    .spyOn(billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (resolveCheck = resolve)));
  return async () => {
    resolveCheck({ ...FREE_ENTITLEMENT, checkedAt: Date.now() });
    await jest.advanceTimersByTimeAsync(0);
  };
}

describe('store checks', () => {
  it('asks the store at launch', async () => {
    expect((await launchSubscribedStore()).getState().isPro).toBe(true);
  });

  it('loads without waiting for the store', async () => {
    billing.setPaused(true);
    expect((await launchStore()).getState().status).toBe('free');
  });

  it.each([
    ['on foreground', () => device.setForeground(true)],
    ['on a network change', () => lan.setSegmentUp('wifi', false)],
    ['when the store reports an update', () => billing.expireSubscription()],
  ])('asks the store %s', async (_, trigger) => {
    await launchStore();
    const getEntitlement = jest.spyOn(billing, 'getEntitlement');
    trigger();
    expect(getEntitlement).toHaveBeenCalledTimes(1);
  });

  it('asks the store at expiresAt and not before', async () => {
    await launchSubscribedStore();
    const getEntitlement = jest.spyOn(billing, 'getEntitlement');
    await jest.advanceTimersByTimeAsync(MONTH_MS - 1);
    expect(getEntitlement).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(getEntitlement).toHaveBeenCalledTimes(1);
  });

  it('caps its timer at 24 h', async () => {
    await launchSubscribedStore();
    const startedAt = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    expect(Date.now() - startedAt).toBe(DAY_MS);
  });

  it('keeps Pro without a gap across a renewal', async () => {
    const store = await launchSubscribedStore();
    const observedValues = new Set();
    store.subscribe(({ isPro }) => observedValues.add(isPro));
    await jest.advanceTimersByTimeAsync(MONTH_MS + 4 * DAY_MS);
    expect(observedValues).toEqual(new Set([true]));
  });

  it('revokes Pro at once when the store reports no subscription', async () => {
    const store = await launchSubscribedStore();
    billing.expireSubscription();
    await jest.advanceTimersByTimeAsync(0);
    expect(store.getState()).toMatchObject({ isPro: false, status: 'expired' });
  });

  it('ignores a check that began before a purchase and ends after it', async () => {
    const answerStaleCheck = deferNextCheck();
    const store = await launchStore();
    await store.getState().purchase('yearly');
    await answerStaleCheck();
    expect(store.getState().isPro).toBe(true);
  });

  it('ignores a check that began during a purchase and ends after it', async () => {
    const store = await launchStore();
    const answerStaleCheck = deferNextCheck();
    await store.getState().purchase('yearly');
    await answerStaleCheck();
    expect(store.getState().isPro).toBe(true);
  });

  it('ignores a check that ends after a later one', async () => {
    const answerStaleCheck = deferNextCheck();
    const store = await launchStore();
    billing.grantSubscription();
    await jest.advanceTimersByTimeAsync(0);
    await answerStaleCheck();
    expect(store.getState().isPro).toBe(true);
  });

  it('leaves no timer or listener after dispose', async () => {
    (await launchSubscribedStore()).getState().dispose();
    const getEntitlement = jest.spyOn(billing, 'getEntitlement');
    device.setForeground(true);
    expect(getEntitlement).not.toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('with the store unreachable', () => {
  it.each([
    ['offline', () => billing.setOffline(true)],
    ['unavailable', () => billing.setStoreAvailable(false)],
  ])('keeps Pro until expiresAt + 3 days and not 1 ms longer while %s', async (_, disconnect) => {
    const store = await launchSubscribedStore();
    disconnect();
    await jest.advanceTimersByTimeAsync(MONTH_MS + 3 * DAY_MS);
    expect(store.getState().isPro).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(store.getState().isPro).toBe(false);
  });

  it('revokes Pro on foreground if the grace period ended while timers were stopped', async () => {
    const store = await launchSubscribedStore();
    billing.setOffline(true);
    jest.setSystemTime(Date.now() + MONTH_MS + 4 * DAY_MS);
    device.setForeground(true);
    expect(store.getState().isPro).toBe(false);
  });

  it('grants Pro again once the store confirms a renewal', async () => {
    const store = await launchSubscribedStore();
    billing.setOffline(true);
    await jest.advanceTimersByTimeAsync(MONTH_MS + 4 * DAY_MS);
    billing.setOffline(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(store.getState().status).toBe('subscribed');
  });
});

describe('purchases', () => {
  it.each(['cancelled', 'refused', 'pending'] as const)(
    'leaves the entitlement unchanged when a purchase is %s',
    async (outcome) => {
      const store = await launchSubscribedStore();
      const { entitlement, purchase } = store.getState();
      billing.setPurchaseOutcome(outcome);
      await expect(purchase('yearly')).rejects.toMatchObject({ code: outcome });
      expect(store.getState().entitlement).toEqual(entitlement);
    },
  );

  it('grants a purchase that cannot be cached', async () => {
    const store = await launchStore();
    storage.isWriteFailing = true;
    await store.getState().purchase('yearly');
    expect(store.getState().isPro).toBe(true);
  });
});

describe('the cache', () => {
  it('keeps Pro across an offline relaunch', async () => {
    (await launchSubscribedStore()).getState().dispose();
    billing.setOffline(true);
    expect((await launchStore()).getState().isPro).toBe(true);
  });

  it('keeps a revocation across an offline relaunch', async () => {
    const store = await launchSubscribedStore();
    billing.expireSubscription();
    await jest.advanceTimersByTimeAsync(0);
    store.getState().dispose();
    billing.setOffline(true);
    expect((await launchStore()).getState().isPro).toBe(false);
  });

  it('opens a format 1 record', async () => {
    storage.entries.set(
      'entitlement',
      '{"formatVersion":1,"value":{"isPro":true,"productId":"yearly","periodType":"trial","expiresAt":1805889600000,"checkedAt":1804680000000}}',
    );
    billing.setOffline(true);
    expect((await launchStore()).getState()).toMatchObject({
      status: 'trial',
      entitlement: { productId: 'yearly', expiresAt: Date.parse('2027-03-24T12:00:00Z') },
    });
  });

  it('grants nothing for a corrupt record', async () => {
    storage.entries.set('entitlement', '{"formatVersion":1,"value":{"isPro":true}}');
    billing.setOffline(true);
    expect((await launchStore()).getState().status).toBe('free');
  });

  it('stores nothing for a user who never subscribed', async () => {
    await launchStore();
    expect(storage.entries.size).toBe(0);
  });
});
