import type { FoldMetrics } from './types';

/** Android's boundary between phone-sized and tablet-sized screens. */
const MIN_UNFOLDED_WIDTH_DP = 600;

/** A small screen without a hinge is not folded: there is nothing to unfold. */
export function isFolded({ hasHingeSensor, smallestWidthDp }: FoldMetrics): boolean {
  return hasHingeSensor && smallestWidthDp < MIN_UNFOLDED_WIDTH_DP;
}
