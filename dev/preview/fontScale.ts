import { Dimensions } from 'react-native';

import { typeScale } from '@/theme/tokens';

const MAX_TEXT_SIZE_PX = 120;
const SCALED_PROPERTIES = ['font-size', 'line-height'];
/** Icons are glyphs that opt out of font scaling. */
const NOT_ICON_SELECTOR = ':not([style*="ionicons" i])';

/** react-native-web writes each `Text` size as an inline style, which a selector can match. */
function scaleText(fontScale: number): void {
  const sheet = new CSSStyleSheet();
  for (const property of SCALED_PROPERTIES) {
    for (let sizePx = 1; sizePx <= MAX_TEXT_SIZE_PX; sizePx += 1) {
      const selector = `[style*="${property}: ${sizePx}px"]${NOT_ICON_SELECTOR}`;
      sheet.insertRule(`${selector} { ${property}: ${sizePx * fontScale}px !important }`);
    }
  }
  sheet.insertRule(`input { font-size: ${typeScale.body.fontSize * fontScale}px !important }`);
  document.adoptedStyleSheets.push(sheet);
}

/** The listener precedes those of components, so `useWindowDimensions` reads the new value. */
function reportFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
}

/**
 * Applies Android's font scale, which react-native-web fixes at 1. The scaling is linear, as before
 * Android 14; later versions enlarge large text less.
 */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  scaleText(fontScale);
  reportFontScale(fontScale);
}
