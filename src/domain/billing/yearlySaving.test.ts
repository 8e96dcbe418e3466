import type { Plan, ProductId } from './types';
import { getYearlySavingPercent } from './yearlySaving';

function createPlan(productId: ProductId, priceMicros: number): Plan {
  return { productId, priceMicros, localizedPrice: '', trialEligible: false };
}

it.each([
  ['compares the yearly price with 12 monthly payments', 60_000_000, 10_000_000, 50],
  ['rounds 44.9% down', 66_120_000, 10_000_000, 44],
  ['is null for equal totals', 120_000_000, 10_000_000, null],
  ['is null when the yearly plan costs more', 130_000_000, 10_000_000, null],
  ['is null for a saving under 1%', 119_000_000, 10_000_000, null],
  ['is null for prices of zero', 0, 0, null],
])('%s', (_, yearlyMicros, monthlyMicros, expected) => {
  const plans = [createPlan('monthly', monthlyMicros), createPlan('yearly', yearlyMicros)];
  expect(getYearlySavingPercent(plans)).toBe(expected);
});

it('is null when the store has only one plan', () => {
  expect(getYearlySavingPercent([createPlan('yearly', 60_000_000)])).toBeNull();
});
