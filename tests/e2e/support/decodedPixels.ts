import { expect, type Page } from '@playwright/test';

import { desktopLayout, getPointInRect, type Point } from '../../../dev/desktop/layout';
import { palette } from '../../../dev/desktop/palette';

/** Per channel. It covers H.264 quantization and the conversion to YUV and back. */
const COLOR_TOLERANCE = 24;

type Rgb = [number, number, number];

/** The last decoded frame, without anything that the app draws over it. */
export interface DecodedFrame {
  widthPx: number;
  heightPx: number;
  /** Returns the color at a normalized point. */
  getColor(point: Point): Rgb;
}

export async function readDecodedFrame(page: Page): Promise<DecodedFrame> {
  const { widthPx, heightPx, base64 } = await page
    .getByTestId('video-canvas')
    .evaluate((canvas: HTMLCanvasElement) => {
      const { width, height } = canvas;
      const { data } = canvas.getContext('2d')!.getImageData(0, 0, width, height);
      return { widthPx: width, heightPx: height, base64: new Uint8Array(data.buffer).toBase64() };
    });
  const rgba = Buffer.from(base64, 'base64');
  return {
    widthPx,
    heightPx,
    getColor({ x, y }) {
      const column = Math.min(widthPx - 1, Math.floor(x * widthPx));
      const row = Math.min(heightPx - 1, Math.floor(y * heightPx));
      const offset = (row * widthPx + column) * 4;
      return [rgba[offset], rgba[offset + 1], rgba[offset + 2]];
    },
  };
}

/** Whether `color` is `expectedHex` (`#rrggbb`, as in the desktop's palette) after lossy coding. */
export function isColorNear(color: Rgb, expectedHex: string) {
  const expected = Buffer.from(expectedHex.slice(1), 'hex');
  return color.every((channel, index) => Math.abs(channel - expected[index]) <= COLOR_TOLERANCE);
}

/** Asserts that the decoded frame has the desktop's paper, button and sample ink where they belong. */
export async function expectDesktopPixels(page: Page) {
  const frame = await readDecodedFrame(page);
  const expectedColors = [
    [getPointInRect(desktopLayout.sketchPaper, 0.05, 0.95), palette.paper],
    [getPointInRect(desktopLayout.counterButton, 0.1, 0.5), palette.accent],
    [getPointInRect(desktopLayout.sketchPaper, 0.5, 0.745), palette.touchInk],
  ] as const;
  for (const [point, expectedHex] of expectedColors) {
    const color = frame.getColor(point);
    expect(isColorNear(color, expectedHex), `rgb(${color}) is near ${expectedHex}`).toBe(true);
  }
}
