import { openURL } from 'expo-linking';

import { BillingError, type BillingService } from '@/domain/billing/types';

const ANDROID_PACKAGE = 'app.sparepane';
const MANAGE_URL = 'https://play.google.com/store/account/subscriptions';
const REDEEM_URL = 'https://play.google.com/redeem';

async function rejectAsUnavailable(): Promise<never> {
  throw new BillingError('storeUnavailable');
}

async function openStorePage(url: string): Promise<void> {
  // `openURL` rejects when neither Google Play nor a browser is installed.
  await openURL(url).catch(rejectAsUnavailable);
}

/**
 * Google Play reports prices and takes purchases only through its Billing Library, which the app
 * does not include, so only the store's pages work. docs/release.md describes connecting it.
 */
export const playBilling: BillingService = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  openManage: (productId) =>
    openStorePage(
      productId === null ? MANAGE_URL : `${MANAGE_URL}?sku=${productId}&package=${ANDROID_PACKAGE}`,
    ),
  openRedeem: () => openStorePage(REDEEM_URL),
  // Purchase updates also arrive only through the library.
  on: () => () => {},
};
