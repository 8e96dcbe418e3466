import { useEffect, useState } from 'react';

import { getBillingErrorCode } from '@/domain/billing/billingErrorCode';
import type { BillingErrorCode, ProductId } from '@/domain/billing/types';
import { useServices } from '@/providers/ServicesProvider';
import { useStores } from '@/providers/StoresProvider';

export type BillingFeedback =
  Exclude<BillingErrorCode, 'cancelled'> | 'restored' | 'nothingToRestore' | 'pageFailed';

type RequestKind = 'purchase' | 'restore';

export interface BillingRequests {
  activeRequest: RequestKind | null;
  /** The result of the last request, where the status alone does not show it. */
  feedback: BillingFeedback | null;
  dismissFeedback(): void;
  purchase(productId: ProductId): void;
  restore(): void;
  openManage(): void;
  openRedeem(): void;
}

/** Runs the user's store requests, one at a time, and reports each result. */
export function useBillingRequests(): BillingRequests {
  const { billing, systemUi } = useServices();
  const { entitlement: entitlementStore } = useStores();
  const [activeRequest, setActiveRequest] = useState<RequestKind | null>(null);
  const [feedback, setFeedback] = useState<BillingFeedback | null>(null);

  // A new plan or status, such as a pending payment that completes, outdates the feedback.
  useEffect(
    () =>
      entitlementStore.subscribe((state, previous) => {
        const hasPlanChanged = state.entitlement.productId !== previous.entitlement.productId;
        if (hasPlanChanged || state.isPro !== previous.isPro) setFeedback(null);
      }),
    [entitlementStore],
  );

  function reportFailure(failure: BillingFeedback): void {
    setFeedback(failure);
    if (failure !== 'pending') systemUi.playHaptic('error');
  }

  async function runRequest(kind: RequestKind, request: () => Promise<void>): Promise<void> {
    if (activeRequest !== null) return;
    setActiveRequest(kind);
    setFeedback(null);
    try {
      await request();
    } catch (error) {
      const code = getBillingErrorCode(error);
      if (code !== 'cancelled') reportFailure(code);
    }
    setActiveRequest(null);
  }

  async function purchasePlan(productId: ProductId): Promise<void> {
    await entitlementStore.getState().purchase(productId);
    systemUi.playHaptic('success');
  }

  async function restorePurchases(): Promise<void> {
    const isRestored = await entitlementStore.getState().restore();
    setFeedback(isRestored ? 'restored' : 'nothingToRestore');
    if (isRestored) systemUi.playHaptic('success');
  }

  function openManage(): void {
    const { entitlement } = entitlementStore.getState();
    billing.openManage(entitlement.productId).catch(() => reportFailure('pageFailed'));
  }

  return {
    activeRequest,
    feedback,
    dismissFeedback: () => setFeedback(null),
    purchase: (productId) => void runRequest('purchase', () => purchasePlan(productId)),
    restore: () => void runRequest('restore', restorePurchases),
    openManage,
    openRedeem: () => void billing.openRedeem().catch(() => reportFailure('pageFailed')),
  };
}
