import { FINGER_HOLD_MS, LONG_PRESS_MS, TOUCH_SLOP_MM } from './gestureThresholds';
import { type InputContext, measureDistanceMm } from './inputContext';
import type { Press } from './press';
import type { RawPointerSample } from './rawPointerSample';

/** One finger from landing to lift: a tap, a long press (secondary click) or a drag. */
export class OneFingerGesture {
  /** The movement that `begin` still withholds. Empty while the finger is at rest. */
  private heldMoves: RawPointerSample[] = [];

  constructor(
    private readonly context: InputContext,
    private readonly press: Press,
    private readonly landing: RawPointerSample,
  ) {}

  /** The sample time after which withheld movement may be sent. Null if none is withheld. */
  get holdEndMs(): number | null {
    return this.heldMoves.length > 0 ? this.landing.timeMs + FINGER_HOLD_MS : null;
  }

  move(sample: RawPointerSample): void {
    if (this.press.isActive) this.press.move(sample);
    else if (this.hasMoved(sample)) this.heldMoves.push(sample);
  }

  /** Starts the drag from the landing point, with the movement so far. */
  endHold(): void {
    this.press.begin(this.landing, 'primary');
    for (const sample of this.heldMoves) this.press.move(sample);
    this.heldMoves = [];
  }

  lift(sample: RawPointerSample): void {
    if (this.press.isActive) return this.press.end(sample);
    if (this.hasMoved(sample)) {
      this.endHold();
      return this.press.end(sample);
    }
    const isLongPress = sample.timeMs - this.landing.timeMs >= LONG_PRESS_MS;
    this.press.begin(this.landing, isLongPress ? 'secondary' : 'primary');
    // A click ends where it began: a fingertip rolls as it lifts, which the Mac would take as a drag.
    this.press.end({ ...this.landing, timeMs: sample.timeMs });
  }

  cancel(): void {
    this.press.cancel();
  }

  private hasMoved(sample: RawPointerSample): boolean {
    return (
      this.heldMoves.length > 0 ||
      measureDistanceMm(this.landing, sample, this.context.settings) >= TOUCH_SLOP_MM
    );
  }
}
