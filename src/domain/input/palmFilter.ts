import type { InputContext } from './inputContext';
import { HOVER_TIMEOUT_MS } from './penTracker';
import { MotionAction, type RawPointerSample } from './rawPointerSample';
import type { SampleAction } from './sampleAction';

export const PEN_COOLDOWN_MS = 500;
const MAX_FINGER_SIZE_MM = 30;

/** Each contact is one `down`, any number of `move`, then one `up` or `cancel`. */
export type FingerAction = Extract<SampleAction, 'down' | 'move' | 'up' | 'cancel'>;

interface PalmFilterListener {
  onFinger(sample: RawPointerSample, action: FingerAction): void;
  onPalmRejected(): void;
}

/**
 * Passes on the finger contacts that are not palms. It compares sample times only, so a late batch
 * gives the same result as a punctual one.
 */
export class PalmFilter {
  /** The latest sample of each accepted contact, by pointer ID. */
  private readonly fingers = new Map<number, RawPointerSample>();
  private isPenInContact = false;
  /** The sample time until which a pen that is not in contact counts as near. */
  private penNearUntilMs = -Infinity;

  constructor(
    private readonly context: InputContext,
    private readonly listener: PalmFilterListener,
  ) {}

  handlePenSample({ timeMs }: RawPointerSample, action: SampleAction): void {
    this.isPenInContact = action === 'down' || action === 'move';
    const isPenInRange = this.isPenInContact || action === 'hover';
    this.penNearUntilMs = timeMs + (isPenInRange ? HOVER_TIMEOUT_MS : PEN_COOLDOWN_MS);

    if (this.fingers.size > 0 && this.context.settings.palmRejection) {
      this.release();
      this.listener.onPalmRejected();
    }
  }

  handleFingerSample(sample: RawPointerSample, action: SampleAction): void {
    if (action === 'down') return this.handleLanding(sample);
    if (!this.fingers.has(sample.pointerId)) return;

    if (sample.isCanceled || this.isOversized(sample)) {
      this.forward(sample, 'cancel');
      this.listener.onPalmRejected();
    } else if (action === 'move' || action === 'up' || action === 'cancel') {
      this.forward(sample, action);
    }
  }

  /** Lets the pen's range expire, in case its `up` never arrives. Its next `move` undoes this. */
  clearPenContact(): void {
    this.isPenInContact = false;
  }

  /** Cancels every accepted contact and ignores it until it lifts. */
  release(): void {
    for (const sample of this.fingers.values()) this.forward(sample, 'cancel');
  }

  private handleLanding(sample: RawPointerSample): void {
    // `ACTION_DOWN` is a gesture's first contact, so any other is stale: its `up` never arrived.
    if (sample.action === MotionAction.down || this.fingers.has(sample.pointerId)) this.release();

    const isPenNear = this.isPenInContact || sample.timeMs <= this.penNearUntilMs;
    const isPalm = (isPenNear && this.context.settings.palmRejection) || this.isOversized(sample);
    if (isPalm) this.listener.onPalmRejected();
    else this.forward(sample, 'down');
  }

  private isOversized({ touchMajorPx }: RawPointerSample): boolean {
    // Tenths of a millimeter: the rounding of `touchMajorPx` must not push 30 mm over the limit.
    const sizeMm = Math.round((touchMajorPx / this.context.settings.pixelsPerMm) * 10) / 10;
    return sizeMm > MAX_FINGER_SIZE_MM;
  }

  private forward(sample: RawPointerSample, action: FingerAction): void {
    if (action === 'down' || action === 'move') this.fingers.set(sample.pointerId, sample);
    else this.fingers.delete(sample.pointerId);
    this.listener.onFinger(sample, action);
  }
}
