import { DAY_MS } from '@/domain/billing/entitlement';

import { seedCachedPro } from '../seedStorage';

import type { Scenario } from './types';

/** A negative `remainingDays` puts the end of the cached period in the past. */
function createOfflineProScenario(remainingDays: number): Scenario {
  return async (simulation) => {
    await seedCachedPro(simulation, Date.now() + remainingDays * DAY_MS);
    simulation.fakeBilling.setOffline(true);
  };
}

export const proScenarios = {
  'pro-loading': ({ fakeBilling }) => fakeBilling.setPaused(true),
  'pro-ineligible': ({ fakeBilling }) => fakeBilling.setTrialEligible(false),
  'pro-pending': ({ fakeBilling }) => fakeBilling.setPurchaseOutcome('pending'),
  'pro-refused': ({ fakeBilling }) => fakeBilling.setPurchaseOutcome('refused'),
  'pro-trial': async ({ fakeBilling }) => {
    await fakeBilling.purchase('yearly');
  },
  'pro-subscribed': ({ fakeBilling }) => fakeBilling.grantSubscription(),
  'pro-restorable': ({ fakeBilling }) => fakeBilling.addRestorableSubscription(),
  'pro-expired': async (simulation) => {
    await seedCachedPro(simulation, Date.now() - 10 * DAY_MS);
    simulation.fakeBilling.setTrialEligible(false);
  },
  'pro-offline': ({ fakeBilling }) => fakeBilling.setOffline(true),
  'pro-offline-cached': createOfflineProScenario(200),
  'pro-offline-grace': createOfflineProScenario(-1),
  'pro-offline-lapsed': createOfflineProScenario(-10),
  'pro-store-unavailable': ({ fakeBilling }) => fakeBilling.setStoreAvailable(false),
  'pro-no-store-pages': ({ fakeBilling }) => fakeBilling.setCanOpenPages(false),
} satisfies Record<string, Scenario>;
