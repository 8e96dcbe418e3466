import { useState } from 'react';
import { useStore } from 'zustand';

import type { ProStatus } from '@/domain/billing/entitlement';
import type { Entitlement, ProductId } from '@/domain/billing/types';
import { useStores } from '@/providers/StoresProvider';

import { type BillingRequests, useBillingRequests } from './useBillingRequests';
import { type PlanCatalog, usePlans } from './usePlans';

export interface ProScreenModel extends BillingRequests {
  entitlement: Entitlement;
  status: ProStatus;
  isPro: boolean;
  catalog: PlanCatalog;
  retryPlans(): void;
  /** The plan of the active subscription. */
  currentProductId: ProductId | null;
  selectedProductId: ProductId;
  selectProduct(productId: ProductId): void;
}

/** The state of the Pro tab, and of the Pro sheet. */
export function useProScreen(): ProScreenModel {
  const { entitlement, status, isPro } = useStore(useStores().entitlement);
  const [chosenProductId, selectProduct] = useState<ProductId | null>(null);
  const currentProductId = isPro ? entitlement.productId : null;
  return {
    ...usePlans(),
    ...useBillingRequests(),
    entitlement,
    status,
    isPro,
    currentProductId,
    selectedProductId: chosenProductId ?? currentProductId ?? 'yearly',
    selectProduct,
  };
}
