import type { PressureCurve } from '../storage/preferences';

import { clampToUnit } from './pictureMapping';

const EXPONENTS: Record<PressureCurve, number> = { soft: 1.6, normal: 1, firm: 0.6 };

/** Returns 0–1. Digitizers report `rawPressure` above 1 when they are calibrated low. */
export function applyPressureCurve(rawPressure: number, curve: PressureCurve): number {
  return clampToUnit(rawPressure) ** EXPONENTS[curve];
}

/** Returns the raw pressure that `curve` maps to `pressure`. */
export function invertPressureCurve(pressure: number, curve: PressureCurve): number {
  return pressure ** (1 / EXPONENTS[curve]);
}
