const MAX_TEXT_SIZE_PX = 120;
const SCALED_PROPERTIES = ['font-size', 'line-height'];
/** Icons are glyphs that opt out of font scaling. */
const NOT_ICON_SELECTOR = ':not([style*="ionicons" i])';

/**
 * Multiplies text sizes and line heights by `fontScale`, which react-native-web ignores. The scaling
 * is linear, as before Android 14; later versions enlarge large text less.
 */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const sheet = new CSSStyleSheet();
  for (const property of SCALED_PROPERTIES) {
    // react-native-web writes each text size as an inline style, which a selector can match.
    for (let sizePx = 1; sizePx <= MAX_TEXT_SIZE_PX; sizePx += 1) {
      const selector = `[style*="${property}: ${sizePx}px"]${NOT_ICON_SELECTOR}`;
      sheet.insertRule(`${selector} { ${property}: ${sizePx * fontScale}px !important }`);
    }
  }
  document.adoptedStyleSheets.push(sheet);
}
