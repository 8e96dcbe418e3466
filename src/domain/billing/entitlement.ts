import { z } from 'zod';

import { type Entitlement, PRODUCT_IDS } from './types';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DURATION_MS = 14 * DAY_MS;
const GRACE_PERIOD_MS = 3 * DAY_MS;

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  isPro: z.boolean(),
  productId: z.enum(PRODUCT_IDS).nullable(),
  periodType: z.enum(['trial', 'normal']).nullable(),
  expiresAt: z.number().nullable(),
  checkedAt: z.number(),
});

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: null,
  periodType: null,
  expiresAt: null,
  checkedAt: 0,
};

/** `grace`: the period is over and the store has not yet confirmed a renewal. */
export type ProStatus = 'free' | 'trial' | 'subscribed' | 'grace' | 'expired';

/** Returns the last millisecond of Pro. Without `expiresAt`, the grace period runs from `checkedAt`. */
export function getGraceEnd({ expiresAt, checkedAt }: Entitlement): number {
  return (expiresAt ?? checkedAt) + GRACE_PERIOD_MS;
}

export function getProStatus(entitlement: Entitlement, nowMs: number): ProStatus {
  const { isPro, periodType, expiresAt } = entitlement;
  if (!isPro) return expiresAt === null ? 'free' : 'expired';
  if (nowMs > getGraceEnd(entitlement)) return 'expired';
  if (expiresAt !== null && nowMs >= expiresAt) return 'grace';
  return periodType === 'trial' ? 'trial' : 'subscribed';
}

export function isProStatus(status: ProStatus): boolean {
  return status !== 'free' && status !== 'expired';
}

/** Returns the time at which the status next changes without a store answer, or null for never. */
export function getNextStatusChange(entitlement: Entitlement, nowMs: number): number | null {
  if (!isProStatus(getProStatus(entitlement, nowMs))) return null;
  const { expiresAt } = entitlement;
  return expiresAt !== null && nowMs < expiresAt ? expiresAt : getGraceEnd(entitlement) + 1;
}

/** A store omits lapsed subscriptions, so the plan and its end date are kept from `cached`. */
export function mergeEntitlement(cached: Entitlement, reported: Entitlement): Entitlement {
  if (reported.isPro || cached.expiresAt === null) return reported;
  const { checkedAt } = reported;
  return { ...cached, isPro: false, expiresAt: Math.min(cached.expiresAt, checkedAt), checkedAt };
}
