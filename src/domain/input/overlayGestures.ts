import { FINGER_HOLD_MS, LONG_PRESS_MS, TOUCH_SLOP_MM } from './gestureThresholds';
import { type InputContext, measureDistanceMm } from './inputContext';
import type { FingerAction } from './palmFilter';
import type { RawPointerSample } from './rawPointerSample';

const EDGE_WIDTH_MM = 5;
const EDGE_SWIPE_DISTANCE_MM = 8;
const TAP_FINGER_COUNT = 3;
/** Three fingers rarely land as cleanly as one. */
const TAP_SLOP_MM = 5;

/** `claimed`: the fingers may be making an overlay gesture, so the Mac must get nothing from them. */
type RecognitionResult = 'none' | 'claimed' | 'recognized';

/** Recognizes a finger that swipes inward from the view's left or right edge. */
export class EdgeSwipeRecognizer {
  private swipe: { landing: RawPointerSample; inwardSign: 1 | -1; isClaimed: boolean } | null =
    null;

  constructor(private readonly context: InputContext) {}

  handleFinger(sample: RawPointerSample, action: FingerAction): RecognitionResult {
    if (action === 'down') return this.handleLanding(sample);
    const { swipe } = this;
    if (swipe?.landing.pointerId !== sample.pointerId) return 'none';
    if (action !== 'move') this.swipe = null;
    if (action === 'cancel') return 'none';

    const { settings } = this.context;
    const distanceMm = measureDistanceMm(swipe.landing, sample, settings);
    const inwardMm = ((sample.xPx - swipe.landing.xPx) * swipe.inwardSign) / settings.pixelsPerMm;
    if (!swipe.isClaimed) {
      if (distanceMm < TOUCH_SLOP_MM) return 'none';
      // Within 60° of straight inward. A steeper movement is a drag, such as of a scroll bar.
      swipe.isClaimed = inwardMm >= distanceMm / 2;
    }
    if (swipe.isClaimed && inwardMm < EDGE_SWIPE_DISTANCE_MM) return 'claimed';
    this.swipe = null;
    return swipe.isClaimed ? 'recognized' : 'none';
  }

  private handleLanding(landing: RawPointerSample): RecognitionResult {
    const { viewWidthPx, pixelsPerMm } = this.context.settings;
    const edgeDistanceMm = Math.min(landing.xPx, viewWidthPx - landing.xPx) / pixelsPerMm;
    const inwardSign = landing.xPx < viewWidthPx / 2 ? 1 : -1;
    this.swipe = edgeDistanceMm <= EDGE_WIDTH_MM ? { landing, inwardSign, isClaimed: false } : null;
    return 'none';
  }
}

/** Recognizes three fingers that land in quick succession and lift without moving. */
export class ThreeFingerTapRecognizer {
  /** The fingers of the current attempt, in landing order. */
  private landings: RawPointerSample[] = [];
  private liftCount = 0;

  constructor(private readonly context: InputContext) {}

  handleFinger(sample: RawPointerSample, action: FingerAction): RecognitionResult {
    if (action === 'down') return this.handleLanding(sample);
    const landing = this.landings.find(({ pointerId }) => pointerId === sample.pointerId);
    if (!landing) return 'none';

    const isTap =
      action !== 'cancel' &&
      (action === 'move' || this.landings.length === TAP_FINGER_COUNT) &&
      sample.timeMs - this.lastLandingTimeMs < LONG_PRESS_MS &&
      measureDistanceMm(landing, sample, this.context.settings) <= TAP_SLOP_MM;
    if (!isTap) this.reset();
    else if (action === 'up') this.liftCount += 1;
    if (this.liftCount < TAP_FINGER_COUNT) return 'none';
    this.reset();
    return 'recognized';
  }

  private get lastLandingTimeMs(): number {
    return this.landings[this.landings.length - 1]?.timeMs ?? -Infinity;
  }

  private handleLanding(sample: RawPointerSample): RecognitionResult {
    if (sample.timeMs - this.lastLandingTimeMs > FINGER_HOLD_MS || this.liftCount > 0) this.reset();
    this.landings.push(sample);
    return this.landings.length >= TAP_FINGER_COUNT ? 'claimed' : 'none';
  }

  private reset(): void {
    this.landings = [];
    this.liftCount = 0;
  }
}
