import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance of an sRGB color. */
function computeLuminance(rgb: number[]) {
  const [red, green, blue] = rgb.map((channel) => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** `textColor` is a computed `rgb()` or `rgba()` value, and `backgroundColor` is 0xRRGGBB. */
function computeContrastRatio(textColor: string, backgroundColor: number) {
  const backgroundRgb = [16, 8, 0].map((shift) => (backgroundColor >> shift) & 0xff);
  const [red, green, blue, alpha = 1] = textColor.match(/[\d.]+/g)!.map(Number);
  const textRgb = [red, green, blue].map(
    (channel, index) => channel * alpha + backgroundRgb[index] * (1 - alpha),
  );
  const luminances = [computeLuminance(textRgb), computeLuminance(backgroundRgb)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

async function capturePixels(page: Page, style: string) {
  const image = await loadImage(await page.screenshot({ style }));
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return Buffer.from(context.getImageData(0, 0, image.width, image.height).data);
}

/**
 * Measures the elements of `selectors` against the rendered pixels behind them, which axe cannot do
 * over a gradient or the picture. Parts that are covered, dimmed or scrolled away are left out.
 */
export async function findLowContrastText(page: Page, selectors: string[]) {
  const texts = await page.evaluate(
    (candidates) =>
      candidates.flatMap((selector) => {
        const element = document.querySelector(selector);
        if (!element) return [];
        return { selector, content: element.textContent, color: getComputedStyle(element).color };
      }),
    selectors,
  );
  if (texts.length === 0) return [];

  // The second capture marks each element's visible pixels as magenta, with its index as green.
  const hiddenTextStyle = '* { color: transparent !important }';
  const markerStyles = texts.map(
    ({ selector }, index) => `${selector} { background: rgb(255 ${index} 254) !important }`,
  );
  const background = await capturePixels(page, hiddenTextStyle);
  const markers = await capturePixels(page, [hiddenTextStyle, ...markerStyles].join('\n'));

  const backgroundColors = texts.map(() => new Set<number>());
  for (let offset = 0; offset < markers.length; offset += 4) {
    const index = markers[offset + 1];
    if (markers[offset] !== 255 || markers[offset + 2] !== 254 || !texts[index]) continue;
    backgroundColors[index].add(background.readUIntBE(offset, 3));
  }
  return texts.flatMap(({ content, color }, index) => {
    const ratio = Math.min(
      ...[...backgroundColors[index]].map((rgb) => computeContrastRatio(color, rgb)),
    );
    if (ratio >= MIN_CONTRAST_RATIO) return [];
    return `color-contrast: "${content}" has a ratio of ${ratio.toFixed(2)}`;
  });
}
