import { FINGER_HOLD_MS, TOUCH_SLOP_MM } from './gestureThresholds';
import {
  createCancelEvent,
  createInputEvent,
  type InputContext,
  measureDistanceMm,
} from './inputContext';
import type { InputEvent, InputType } from './inputEvent';
import type { PointerPosition, RawPointerSample } from './rawPointerSample';

/** Keeps `pinchScale` finite when the digitizer reports both fingers at one point. */
const MIN_SPAN_MM = 5;

interface FingerPair {
  midpoint: PointerPosition;
  spanMm: number;
}

/** Two fingers from the second landing to the first lift: a scroll or a pinch, decided once. */
export class TwoFingerGesture {
  private readonly start: FingerPair;
  /** Null until the gesture begins. */
  private reported: { event: InputEvent; spanMm: number } | null = null;

  constructor(
    private readonly context: InputContext,
    private first: RawPointerSample,
    private second: RawPointerSample,
  ) {
    this.start = this.measurePair();
  }

  /** The sample time after which withheld movement may be sent. Null if none is withheld. */
  get holdEndMs(): number | null {
    const isWithheld = !this.reported && this.classifyMovement() !== null;
    return isWithheld ? this.start.midpoint.timeMs + FINGER_HOLD_MS : null;
  }

  move(sample: RawPointerSample): void {
    if (sample.pointerId === this.first.pointerId) this.first = sample;
    else this.second = sample;
  }

  /** Begins the scroll or pinch, if the fingers have moved enough to tell which. */
  endHold(): void {
    const type = this.classifyMovement();
    if (type === null) return;
    const event = createInputEvent(type, 'begin', this.start.midpoint, this.context.settings);
    this.reported = { event, spanMm: this.start.spanMm };
    this.context.emit(event);
    this.reportMovement();
  }

  /** Emits the change since the previous event. Call it once both fingers' samples are in. */
  reportMovement(): void {
    if (!this.reported) return;
    const { event: previous, spanMm: previousSpanMm } = this.reported;
    const { midpoint, spanMm } = this.measurePair();
    const event = createInputEvent(previous.type, 'move', midpoint, this.context.settings);
    if (event.x === previous.x && event.y === previous.y && spanMm === previousSpanMm) return;

    if (event.type === 'pinch') {
      event.pinchScale = spanMm / previousSpanMm;
    } else {
      event.scrollDeltaX = event.x - previous.x;
      event.scrollDeltaY = event.y - previous.y;
    }
    this.reported = { event, spanMm };
    this.context.emit(event);
  }

  lift(sample: RawPointerSample): void {
    this.move(sample);
    if (this.reported) this.reportMovement();
    else this.endHold();
    if (!this.reported) return;
    const { midpoint } = this.measurePair();
    const { type } = this.reported.event;
    this.context.emit(createInputEvent(type, 'end', midpoint, this.context.settings));
  }

  cancel(): void {
    if (this.reported) this.context.emit(createCancelEvent(this.reported.event));
  }

  private classifyMovement(): InputType | null {
    const { midpoint, spanMm } = this.measurePair();
    const travelMm = measureDistanceMm(this.start.midpoint, midpoint, this.context.settings);
    const spanChangeMm = Math.abs(spanMm - this.start.spanMm);
    if (Math.max(travelMm, spanChangeMm) < TOUCH_SLOP_MM) return null;
    return spanChangeMm > travelMm ? 'pinch' : 'scroll';
  }

  private measurePair(): FingerPair {
    const { first, second } = this;
    const spanMm = measureDistanceMm(first, second, this.context.settings);
    return {
      midpoint: {
        timeMs: Math.max(first.timeMs, second.timeMs),
        pointerId: first.pointerId,
        xPx: (first.xPx + second.xPx) / 2,
        yPx: (first.yPx + second.yPx) / 2,
      },
      spanMm: spanMm > MIN_SPAN_MM ? spanMm : MIN_SPAN_MM,
    };
  }
}
