import type { Subscribable } from '../events';

export const PRODUCT_IDS = ['yearly', 'monthly'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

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
  /** The end of the current period. */
  expiresAt: number | null;
  checkedAt: number;
}

export type BillingErrorCode = 'offline' | 'storeUnavailable' | 'cancelled' | 'refused' | 'pending';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request failed with code ${code}`);
  }
}

export interface BillingEvents {
  /** The store may answer differently now, as after a redeemed code, a late payment or a refund. */
  storeUpdated(): void;
}

/** Store requests reject with a `BillingError`. A resolved `Entitlement` was confirmed online. */
export interface BillingService extends Subscribable<BillingEvents> {
  getPlans(): Promise<Plan[]>;
  /** Subscribes to `productId`, or changes the current subscription to it. */
  purchase(productId: ProductId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's page for `productId`, or its list of subscriptions for null. */
  openManage(productId: ProductId | null): Promise<void>;
  openRedeem(): Promise<void>;
}
