import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DAY_MS,
  entitlementSchema,
  FREE_ENTITLEMENT,
  getNextStatusChange,
  getProStatus,
  isProStatus,
  mergeEntitlement,
  type ProStatus,
} from '@/domain/billing/entitlement';
import { subscribeToStoreTriggers } from '@/domain/billing/storeTriggers';
import type { Entitlement, ProductId } from '@/domain/billing/types';
import type { RecordStorage } from '@/domain/storage/types';
import type { Services } from '@/services/types';

export const ENTITLEMENT_KEY = 'entitlement';

/** A delay above 2^31 ms, about 25 days, overflows and fires at once. */
const MAX_TIMER_DELAY_MS = DAY_MS;

interface EntitlementSnapshot {
  /** The store's last answer. Its `isPro` ignores the time since: gate on the field below. */
  entitlement: Entitlement;
  status: ProStatus;
  isPro: boolean;
}

export interface EntitlementState extends EntitlementSnapshot {
  /** Rejects with a `BillingError`, leaving the entitlement unchanged. */
  purchase(productId: ProductId): Promise<void>;
  /** Resolves to whether the store has an active subscription. Rejects like `purchase`. */
  restore(): Promise<boolean>;
  /** Removes the timer and listeners, and ignores answers that are still to come. */
  dispose(): void;
}

function createSnapshot(entitlement: Entitlement): EntitlementSnapshot {
  const status = getProStatus(entitlement, Date.now());
  return { entitlement, status, isPro: isProStatus(status) };
}

/** Resolves once the cache is read. The first store check continues in the background. */
export async function loadEntitlementStore(
  services: Pick<Services, 'billing' | 'device' | 'network'>,
  recordStorage: RecordStorage,
): Promise<StoreApi<EntitlementState>> {
  const { billing } = services;
  const cached = await recordStorage.readRecord(ENTITLEMENT_KEY, entitlementSchema);
  let statusTimer: ReturnType<typeof setTimeout> | undefined;
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;
  let isDisposed = false;

  const store = createStore<EntitlementState>(() => ({
    ...createSnapshot(cached ?? FREE_ENTITLEMENT),
    // These two take their sequence number on completion, which outdates every check in flight.
    async purchase(productId) {
      const purchased = await billing.purchase(productId);
      applyAnswer(purchased, ++lastSequenceNumber);
    },
    async restore() {
      const restored = await billing.restore();
      applyAnswer(restored, ++lastSequenceNumber);
      return restored.isPro;
    },
    dispose() {
      isDisposed = true;
      clearTimeout(statusTimer);
      unsubscribeFromTriggers();
    },
  }));

  function publishEntitlement(entitlement: Entitlement): void {
    clearTimeout(statusTimer);
    const changesAt = getNextStatusChange(entitlement, Date.now());
    if (changesAt !== null) {
      statusTimer = setTimeout(
        () => (Date.now() < changesAt ? publishEntitlement(entitlement) : checkEntitlement()),
        Math.min(changesAt - Date.now(), MAX_TIMER_DELAY_MS),
      );
    }
    store.setState(createSnapshot(entitlement));
  }

  function applyAnswer(reported: Entitlement, sequenceNumber: number): void {
    if (isDisposed || sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;
    const previous = store.getState();
    if (previous.status === 'free' && !reported.isPro) return;
    const entitlement = mergeEntitlement(previous.entitlement, reported);
    publishEntitlement(entitlement);
    // The answer holds for this run even if it cannot be cached; the next check writes again.
    recordStorage.writeRecord(ENTITLEMENT_KEY, entitlement).catch(() => {});
  }

  function checkEntitlement(): void {
    // Android stops timers in the background, so the status may have changed unobserved.
    publishEntitlement(store.getState().entitlement);
    const sequenceNumber = ++lastSequenceNumber;
    billing.getEntitlement().then(
      (reported) => applyAnswer(reported, sequenceNumber),
      // A failed check says nothing about the subscription, so the cache stands.
      () => {},
    );
  }

  const unsubscribeFromTriggers = subscribeToStoreTriggers(services, checkEntitlement);
  checkEntitlement();
  return store;
}
