import { PRESSURE_CURVES } from '../storage/preferences';

import { applyPressureCurve, invertPressureCurve } from './pressureCurve';

test.each([
  ['soft', 0.1088],
  ['normal', 0.25],
  ['firm', 0.4353],
])('maps raw pressure 0.25 on the %s curve to %d', (curve, expected) => {
  expect(applyPressureCurve(0.25, curve)).toBeCloseTo(expected, 4);
});

describe.each(PRESSURE_CURVES)('the %s curve', (curve) => {
  test.each([
    [1.3, 1],
    [NaN, 0],
    [-0.2, 0],
  ])('clamps raw pressure %d to %d', (rawPressure, expected) => {
    expect(applyPressureCurve(rawPressure, curve)).toBe(expected);
  });

  test('is undone by its inverse', () => {
    expect(invertPressureCurve(applyPressureCurve(0.4, curve), curve)).toBeCloseTo(0.4);
  });
});
