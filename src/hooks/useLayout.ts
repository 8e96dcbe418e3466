import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH_DP = 900;
const STACKED_WIDTH_DP = 820;
const SHORT_HEIGHT_DP = 720;
const TALL_HEIGHT_DP = 1000;

interface Layout {
  /** Below 900 dp: page padding is 24 dp instead of 56 dp. */
  isCompact: boolean;
  /** Below 820 dp: two panes stack into one. */
  isStacked: boolean;
  /** Below 720 dp of height: illustrations and vertical padding shrink. */
  isShort: boolean;
  /** From 1000 dp of height: stacked panes both fit at full size. */
  isTall: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    isCompact: width < COMPACT_WIDTH_DP,
    isStacked: width < STACKED_WIDTH_DP,
    isShort: height < SHORT_HEIGHT_DP,
    isTall: height >= TALL_HEIGHT_DP,
  };
}
