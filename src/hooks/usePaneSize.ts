import { useWindowDimensions } from 'react-native';

import { useLayout } from './useLayout';

/** The fraction of a pane's height that is text, and so grows with the font scale. */
const TEXT_FRACTION = 0.5;
const STACKED_HERO_HEIGHT_DP = 420;
const MIN_HEIGHTS_DP = { medium: 660, large: 760, extraLarge: 900 };

export type PaneSize = 'small' | keyof typeof MIN_HEIGHTS_DP;

/** Classifies the height beside or under a hero, for panes that should fill it without scrolling. */
export function usePaneSize(): PaneSize {
  const { height, fontScale } = useWindowDimensions();
  const { isStacked } = useLayout();
  const remainingDp = isStacked ? height - STACKED_HERO_HEIGHT_DP : height;
  const usableDp = remainingDp / (1 + (fontScale - 1) * TEXT_FRACTION);
  if (usableDp >= MIN_HEIGHTS_DP.extraLarge) return 'extraLarge';
  if (usableDp >= MIN_HEIGHTS_DP.large) return 'large';
  return usableDp >= MIN_HEIGHTS_DP.medium ? 'medium' : 'small';
}

export function isDensePane(size: PaneSize): boolean {
  return size === 'small' || size === 'medium';
}
