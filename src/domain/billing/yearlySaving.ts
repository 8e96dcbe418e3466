import type { Plan } from './types';

const MONTHS_PER_YEAR = 12;

/**
 * Returns what the yearly plan saves over 12 monthly payments, as a whole percentage that is
 * rounded down so that it never overstates. Null if a plan is missing or the saving is under 1%.
 */
export function getYearlySavingPercent(plans: readonly Plan[]): number | null {
  const yearly = plans.find(({ productId }) => productId === 'yearly');
  const monthly = plans.find(({ productId }) => productId === 'monthly');
  if (!yearly || !monthly) return null;
  const monthlyTotalMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  const savedMicros = monthlyTotalMicros - yearly.priceMicros;
  const percent = Math.floor((100 * savedMicros) / monthlyTotalMicros);
  return percent >= 1 ? percent : null;
}
