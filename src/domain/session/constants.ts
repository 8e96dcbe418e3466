export const AUTO_CONNECT_DELAY_MS = 2000;
/** The wait after each failed attempt of an automatic connection. */
export const RETRY_DELAYS_MS: readonly number[] = [1000, 2000, 4000, 8000];
/** How long a new pairing's code stays on Display. */
export const PAIRING_CODE_DURATION_MS = 10_000;
export const STATISTICS_INTERVAL_MS = 500;
/** A latency above this value is weak; this value itself is not. */
export const WEAK_LATENCY_MS = 150;
