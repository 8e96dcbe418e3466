export type ProductId = 'monthly' | 'yearly';

export interface Plan {
  productId: ProductId;
  /** The store's own formatting, for display. */
  localizedPrice: string;
  /** Millionths of the currency unit, for comparing plans. */
  priceMicros: number;
  trialEligible: boolean;
}

/** Times are epoch milliseconds. */
export interface Entitlement {
  isPro: boolean;
  productId: ProductId | null;
  periodType: 'trial' | 'normal' | null;
  expiresAt: number | null;
  checkedAt: number;
}

export type BillingErrorCode = 'offline' | 'storeUnavailable' | 'cancelled' | 'refused' | 'pending';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request failed with code ${code}`);
  }
}

/** Store requests reject with a `BillingError`. A resolved `Entitlement` was confirmed online. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(productId: ProductId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManage(productId: ProductId | null): Promise<void>;
  openRedeem(): Promise<void>;
}
