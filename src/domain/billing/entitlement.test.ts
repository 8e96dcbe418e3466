import {
  DAY_MS,
  FREE_ENTITLEMENT,
  getNextStatusChange,
  getProStatus,
  mergeEntitlement,
} from './entitlement';
import type { Entitlement } from './types';

const EXPIRES_AT = 100 * DAY_MS;
const PAID: Entitlement = {
  isPro: true,
  productId: 'yearly',
  periodType: 'normal',
  expiresAt: EXPIRES_AT,
  checkedAt: 0,
};

describe('getProStatus', () => {
  it.each([
    ['subscribed', '1 ms before expiresAt', EXPIRES_AT - 1],
    ['grace', 'at expiresAt', EXPIRES_AT],
    ['grace', '3 days after expiresAt', EXPIRES_AT + 3 * DAY_MS],
    ['expired', '3 days and 1 ms after expiresAt', EXPIRES_AT + 3 * DAY_MS + 1],
  ])('is %s %s', (expected, _, nowMs) => {
    expect(getProStatus(PAID, nowMs)).toBe(expected);
  });

  it('is trial during a trial period', () => {
    expect(getProStatus({ ...PAID, periodType: 'trial' }, 0)).toBe('trial');
  });

  it('is free for a user who never subscribed', () => {
    expect(getProStatus(FREE_ENTITLEMENT, 0)).toBe('free');
  });

  it('gives no grace period to a subscription that the store reported as ended', () => {
    expect(getProStatus({ ...PAID, isPro: false }, EXPIRES_AT)).toBe('expired');
  });

  it('trusts an entitlement without expiresAt for 3 days from checkedAt', () => {
    const entitlement = { ...PAID, expiresAt: null };
    expect(getProStatus(entitlement, 3 * DAY_MS)).toBe('subscribed');
    expect(getProStatus(entitlement, 3 * DAY_MS + 1)).toBe('expired');
  });
});

describe('getNextStatusChange', () => {
  it('is expiresAt during the period', () => {
    expect(getNextStatusChange(PAID, 0)).toBe(EXPIRES_AT);
  });

  it('is the first millisecond without Pro during the grace period', () => {
    expect(getNextStatusChange(PAID, EXPIRES_AT)).toBe(EXPIRES_AT + 3 * DAY_MS + 1);
  });

  it('is null without Pro', () => {
    expect(getNextStatusChange(PAID, EXPIRES_AT + 4 * DAY_MS)).toBeNull();
  });
});

describe('mergeEntitlement', () => {
  it('replaces the cache with an active subscription', () => {
    const reported: Entitlement = { ...PAID, productId: 'monthly', checkedAt: 5 };
    expect(mergeEntitlement(PAID, reported)).toEqual(reported);
  });

  it('keeps the plan and end date of a lapsed subscription', () => {
    const checkedAt = EXPIRES_AT + DAY_MS;
    expect(mergeEntitlement(PAID, { ...FREE_ENTITLEMENT, checkedAt })).toEqual({
      ...PAID,
      isPro: false,
      checkedAt,
    });
  });

  it('dates a subscription revoked mid-period at the check', () => {
    expect(mergeEntitlement(PAID, { ...FREE_ENTITLEMENT, checkedAt: 5 }).expiresAt).toBe(5);
  });
});
