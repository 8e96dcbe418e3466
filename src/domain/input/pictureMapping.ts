export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export const EMPTY_RECT: Rect = { x: 0, y: 0, width: 0, height: 0 };

/** Returns the largest centered rectangle in `viewSize` with the aspect ratio of `streamSize`. */
export function fitPicture(viewSize: Size, streamSize: Size): Rect {
  // Multiplying before dividing keeps whole results exact, so edge pixels stay inside the picture.
  const width = Math.min(viewSize.width, (viewSize.height * streamSize.width) / streamSize.height);
  const height = Math.min(viewSize.height, (viewSize.width * streamSize.height) / streamSize.width);
  return { x: (viewSize.width - width) / 2, y: (viewSize.height - height) / 2, width, height };
}

export function scaleRect({ x, y, width, height }: Rect, factor: number): Rect {
  return { x: x * factor, y: y * factor, width: width * factor, height: height * factor };
}

export function isSameRect(first: Rect, second: Rect): boolean {
  return (
    first.x === second.x &&
    first.y === second.y &&
    first.width === second.width &&
    first.height === second.height
  );
}

/** Edges are inside. An empty `rect` contains no point. */
export function isInsideRect(x: number, y: number, rect: Rect): boolean {
  return (
    rect.width > 0 &&
    x >= rect.x &&
    x <= rect.x + rect.width &&
    y >= rect.y &&
    y <= rect.y + rect.height
  );
}

/** Clamps `value` to 0–1. NaN gives 0. */
export function clampToUnit(value: number): number {
  if (value >= 1) return 1;
  return value > 0 ? value : 0;
}
