import { BillingError, type BillingErrorCode } from './types';

/** Returns the code of a rejected store request. An untyped failure counts as `storeUnavailable`. */
export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'storeUnavailable';
}
