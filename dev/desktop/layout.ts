import { isInsideRect, type Rect } from '@/domain/input/pictureMapping';

/** Coordinates are fractions of the desktop's width and height, as in an `InputEvent`. */
export interface Point {
  x: number;
  y: number;
}

/** The desktop size at which one scene unit is one pixel. */
export const REFERENCE_SIZE = { width: 1280, height: 800 } as const;

export const TITLE_BAR_HEIGHT = 44 / REFERENCE_SIZE.height;
export const LIST_ROW_HEIGHT = 52 / REFERENCE_SIZE.height;
export const LIST_ROW_COUNT = 40;

function normalizeRect(x: number, y: number, width: number, height: number): Rect {
  return {
    x: x / REFERENCE_SIZE.width,
    y: y / REFERENCE_SIZE.height,
    width: width / REFERENCE_SIZE.width,
    height: height / REFERENCE_SIZE.height,
  };
}

/** The same at every resolution. The counter's rectangles are those before any drag. */
export const desktopLayout = {
  menuBar: normalizeRect(0, 0, 1280, 30),
  sketchWindow: normalizeRect(48, 70, 840, 660),
  sketchPaper: normalizeRect(48, 114, 840, 616),
  sketchClearButton: normalizeRect(812, 78, 64, 28),
  counterWindow: normalizeRect(920, 70, 312, 236),
  counterTitleBar: normalizeRect(920, 70, 312, 44),
  counterButton: normalizeRect(944, 138, 264, 76),
  listWindow: normalizeRect(920, 338, 312, 392),
  listViewport: normalizeRect(920, 382, 312, 348),
} as const;

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return isInsideRect(x, y, rect);
}

export function translateRect(rect: Rect, offset: Point): Rect {
  return { ...rect, x: rect.x + offset.x, y: rect.y + offset.y };
}

/** Returns the point at the given fractions of `rect`: its center by default. */
export function getPointInRect(rect: Rect, fractionX = 0.5, fractionY = 0.5): Point {
  return { x: rect.x + rect.width * fractionX, y: rect.y + rect.height * fractionY };
}
