import { ClickCounter } from './clickCounter';
import { createCancelEvent, createInputEvent, type InputContext } from './inputContext';
import type { InputEvent, InputPhase } from './inputEvent';
import type { RawPointerSample } from './rawPointerSample';

/** What W3C Pointer Events reports for a pressed device without a pressure sensor. */
const TOUCH_PRESSURE = 0.5;

type EventFactory = (phase: InputPhase, sample: RawPointerSample) => InputEvent;

/**
 * The button of one pointer. Each `begin` gets exactly one `end` or `cancel`, and samples outside
 * a press emit nothing, so the rest of a cancelled contact is ignored.
 */
export class Press {
  private readonly clickCounter: ClickCounter;
  /** Null while released. */
  private lastEvent: InputEvent | null = null;

  constructor(
    private readonly context: InputContext,
    private readonly createEvent: EventFactory,
  ) {
    this.clickCounter = new ClickCounter(context);
  }

  get isActive(): boolean {
    return this.lastEvent !== null;
  }

  begin(sample: RawPointerSample, button: InputEvent['button']): void {
    this.cancel();
    const event = this.createEvent('begin', sample);
    event.button = button;
    event.clickCount = this.clickCounter.countPress(sample, button);
    this.lastEvent = event;
    this.context.emit(event);
  }

  move(sample: RawPointerSample): void {
    if (this.lastEvent) this.lastEvent = this.emitNext('move', sample, this.lastEvent);
  }

  end(sample: RawPointerSample): void {
    if (!this.lastEvent) return;
    this.emitNext('end', sample, this.lastEvent);
    this.clickCounter.recordLift(sample);
    this.lastEvent = null;
  }

  cancel(): void {
    if (this.lastEvent) this.context.emit(createCancelEvent(this.lastEvent));
    this.lastEvent = null;
  }

  private emitNext(phase: InputPhase, sample: RawPointerSample, previous: InputEvent): InputEvent {
    const event = this.createEvent(phase, sample);
    event.pointerId = previous.pointerId;
    event.button = previous.button;
    event.clickCount = previous.clickCount;
    this.context.emit(event);
    return event;
  }
}

/** Returns the press of a finger or a mouse. */
export function createTouchPress(context: InputContext): Press {
  return new Press(context, (phase, sample) => ({
    ...createInputEvent('touch', phase, sample, context.settings),
    pressure: TOUCH_PRESSURE,
  }));
}
