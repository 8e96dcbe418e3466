import type { Deadline } from './deadline';
import { type InputContext, isOnPicture } from './inputContext';
import { OneFingerGesture } from './oneFingerGesture';
import type { FingerAction } from './palmFilter';
import { createTouchPress, type Press } from './press';
import type { RawPointerSample } from './rawPointerSample';
import { TwoFingerGesture } from './twoFingerGesture';

/** Chooses the gesture for the fingers on the picture, and times its initial hold. */
export class FingerTracker {
  /** The latest sample of each contact that landed on the picture, by pointer ID. */
  private readonly fingers = new Map<number, RawPointerSample>();
  private readonly press: Press;
  private readonly holdDeadline: Deadline;
  /** Null with fingers down means that they are ignored until all have lifted. */
  private gesture: OneFingerGesture | TwoFingerGesture | null = null;

  constructor(private readonly context: InputContext) {
    this.press = createTouchPress(context);
    this.holdDeadline = context.createDeadline(() => this.gesture?.endHold());
  }

  handleFinger(sample: RawPointerSample, action: FingerAction): void {
    if (action === 'down') return this.handleLanding(sample);
    if (!this.fingers.has(sample.pointerId)) return;
    if (action === 'move') {
      this.fingers.set(sample.pointerId, sample);
      return this.gesture?.move(sample);
    }
    this.fingers.delete(sample.pointerId);
    if (action === 'cancel') return this.cancelGesture();
    this.gesture?.lift(sample);
    this.clearGesture();
  }

  /** Call after the last finger sample of `timeMs`, when every finger's position is current. */
  finishFrame(timeMs: number): void {
    const { gesture } = this;
    if (gesture instanceof TwoFingerGesture) gesture.reportMovement();

    const holdEndMs = gesture?.holdEndMs ?? null;
    if (holdEndMs !== null && timeMs <= holdEndMs) {
      // Fingers that stop moving send no further sample. The extra 1 ms keeps the hold inclusive.
      return this.holdDeadline.start(holdEndMs - timeMs + 1);
    }
    this.holdDeadline.clear();
    if (holdEndMs !== null) gesture?.endHold();
  }

  cancelGesture(): void {
    this.gesture?.cancel();
    this.clearGesture();
  }

  private handleLanding(sample: RawPointerSample): void {
    if (!isOnPicture(sample, this.context.settings)) return;
    const [firstFinger] = this.fingers.values();
    const isSecondFinger = this.gesture instanceof OneFingerGesture;
    this.fingers.set(sample.pointerId, sample);
    this.cancelGesture();
    if (!firstFinger) this.gesture = new OneFingerGesture(this.context, this.press, sample);
    else if (isSecondFinger) this.gesture = new TwoFingerGesture(this.context, firstFinger, sample);
  }

  private clearGesture(): void {
    this.gesture = null;
    this.holdDeadline.clear();
  }
}
