import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { getBillingErrorCode } from '@/domain/billing/billingErrorCode';
import { TRIAL_DURATION_MS } from '@/domain/billing/entitlement';
import { subscribeToStoreTriggers } from '@/domain/billing/storeTriggers';
import type { BillingService, Plan } from '@/domain/billing/types';
import { useServices } from '@/providers/ServicesProvider';

export type PlanCatalog =
  | { status: 'loading' }
  | { status: 'offline' | 'storeUnavailable' }
  /** `trialEndsAt` is for a trial that starts now, in epoch milliseconds. */
  | { status: 'loaded'; plans: Plan[]; trialEndsAt: number };

async function fetchCatalog(billing: BillingService): Promise<PlanCatalog> {
  try {
    const plans = await billing.getPlans();
    return { status: 'loaded', plans, trialEndsAt: Date.now() + TRIAL_DURATION_MS };
  } catch (error) {
    return { status: getBillingErrorCode(error) === 'offline' ? 'offline' : 'storeUnavailable' };
  }
}

/** Keeps the store's plans current while the calling screen is in front. */
export function usePlans(): { catalog: PlanCatalog; retryPlans(): void } {
  const services = useServices();
  const [catalog, setCatalog] = useState<PlanCatalog>({ status: 'loading' });
  const requestCount = useRef(0);

  const refreshCatalog = useCallback(() => {
    const requestNumber = ++requestCount.current;
    void fetchCatalog(services.billing).then((fetched) => {
      if (requestNumber === requestCount.current) setCatalog(fetched);
    });
  }, [services]);

  useFocusEffect(
    useCallback(() => {
      refreshCatalog();
      return subscribeToStoreTriggers(services, refreshCatalog);
    }, [services, refreshCatalog]),
  );

  function retryPlans(): void {
    setCatalog({ status: 'loading' });
    refreshCatalog();
  }

  return { catalog, retryPlans };
}
