import type { Page } from '@playwright/test';

const CSS_PX_PER_MM = 160 / 25.4;
const FINGERTIP_MM = 8;

/** `x` and `y` are CSS pixels of the page. Tilt is in degrees. */
export interface PenPoint {
  x: number;
  y: number;
  pressure?: number;
  tiltX?: number;
  tiltY?: number;
}

export interface TouchPoint {
  x: number;
  y: number;
  /** The contact's major axis. Default: a fingertip. */
  sizeMm?: number;
}

/** Returns a pen that sends trusted pointer events through the DevTools protocol. */
export async function createPen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let button: 'none' | 'left' | 'right' = 'none';

  function dispatchPenEvent(
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    point: PenPoint,
  ) {
    const { x, y, pressure = 0.5, tiltX = 0, tiltY = 0 } = point;
    const isInContact = button !== 'none' && type !== 'mouseReleased';
    return session.send('Input.dispatchMouseEvent', {
      type,
      pointerType: 'pen',
      x,
      y,
      tiltX,
      tiltY,
      button,
      buttons: isInContact ? { left: 1, right: 2 }[button] : 0,
      clickCount: type === 'mouseMoved' ? 0 : 1,
      force: isInContact ? pressure : 0,
    });
  }

  const pen = {
    /** Hovers, or draws while the pen is down. */
    moveTo: (point: PenPoint) => dispatchPenEvent('mouseMoved', point),
    async pressAt(point: PenPoint, { isSideButtonHeld = false } = {}) {
      button = isSideButtonHeld ? 'right' : 'left';
      await dispatchPenEvent('mousePressed', point);
    },
    async liftAt(point: PenPoint) {
      await dispatchPenEvent('mouseReleased', point);
      button = 'none';
    },
    async drawStroke(points: PenPoint[]) {
      await pen.pressAt(points[0]);
      for (const point of points.slice(1)) await pen.moveTo(point);
      await pen.liftAt(points.at(-1)!);
    },
    /** Takes the pen out of hover range. */
    leaveRange: () => dispatchPenEvent('mouseMoved', { x: -1, y: -1 }),
  };
  return pen;
}

/** Returns a touchscreen that sends trusted multi-touch events through the DevTools protocol. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);

  function dispatchTouchEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: TouchPoint[],
    timestamp?: number,
  ) {
    const touchPoints = points.map(({ x, y, sizeMm = FINGERTIP_MM }, id) => {
      const radius = (sizeMm * CSS_PX_PER_MM) / 2;
      return { id, x, y, radiusX: radius, radiusY: radius };
    });
    return session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  return {
    /** A finger is identified by its index in `points`, which lists every finger that is down. */
    pressAt: (points: TouchPoint[]) => dispatchTouchEvent('touchStart', points),
    moveTo: (points: TouchPoint[]) => dispatchTouchEvent('touchMove', points),
    liftAll: () => dispatchTouchEvent('touchEnd', []),
    cancelAll: () => dispatchTouchEvent('touchCancel', []),
    /** Sends both events at once with one timestamp, so that load cannot make it a long press. */
    async tapAt(...points: TouchPoint[]) {
      const timestamp = Date.now() / 1000;
      await Promise.all([
        dispatchTouchEvent('touchStart', points, timestamp),
        dispatchTouchEvent('touchEnd', [], timestamp),
      ]);
    },
  };
}
