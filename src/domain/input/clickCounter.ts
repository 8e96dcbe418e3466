import { LONG_PRESS_MS } from './gestureThresholds';
import { type InputContext, measureDistanceMm } from './inputContext';
import type { InputEvent } from './inputEvent';
import type { PointerPosition } from './rawPointerSample';

const MULTI_CLICK_INTERVAL_MS = 300;
const MULTI_CLICK_RADIUS_MM = 3;

interface Click {
  start: PointerPosition;
  button: InputEvent['button'];
  clickCount: InputEvent['clickCount'];
  /** Null until the press ends as a tap. A drag, a long press or a cancel leaves it null. */
  liftTimeMs: number | null;
}

/** Numbers consecutive taps of one pointer, because macOS does not detect double clicks itself. */
export class ClickCounter {
  private lastClick: Click | null = null;

  constructor(private readonly context: InputContext) {}

  /** Records a press at `start` and returns its click count. */
  countPress(start: PointerPosition, button: InputEvent['button']): InputEvent['clickCount'] {
    const previous = this.lastClick;
    let clickCount: InputEvent['clickCount'] = 1;
    if (
      previous?.button === button &&
      previous.liftTimeMs !== null &&
      start.timeMs - previous.liftTimeMs <= MULTI_CLICK_INTERVAL_MS &&
      this.isNear(previous.start, start)
    ) {
      clickCount = previous.clickCount === 1 ? 2 : 3;
    }
    this.lastClick = { start, button, clickCount, liftTimeMs: null };
    return clickCount;
  }

  recordLift(lift: PointerPosition): void {
    const click = this.lastClick;
    if (
      click &&
      lift.timeMs - click.start.timeMs < LONG_PRESS_MS &&
      this.isNear(click.start, lift)
    ) {
      click.liftTimeMs = lift.timeMs;
    }
  }

  private isNear(first: PointerPosition, second: PointerPosition): boolean {
    return measureDistanceMm(first, second, this.context.settings) <= MULTI_CLICK_RADIUS_MM;
  }
}
