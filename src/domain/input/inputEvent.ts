import type { Subscribable } from '../events';

export type InputType = 'touch' | 'pen' | 'scroll' | 'pinch';

/** `exit` reports that the pen left range. `cancel` releases without a click, and implies `exit`. */
export type InputPhase = 'begin' | 'move' | 'end' | 'hover' | 'cancel' | 'exit';

/** One event for the host. A field that does not apply to `type` holds its neutral value. */
export interface InputEvent {
  type: InputType;
  phase: InputPhase;
  /** 0–1 across the picture, left to right. */
  x: number;
  /** 0–1 across the picture, top to bottom. */
  y: number;
  /** 0–1, after the pressure curve. */
  pressure: number;
  /** Degrees, −90 to 90. Positive leans right. */
  tiltX: number;
  /** Degrees, −90 to 90. Positive leans toward the bottom of the screen. */
  tiltY: number;
  pointerId: number;
  /** Milliseconds on the tablet's monotonic clock. */
  t: number;
  /** Neutral: `pen`. */
  toolType: 'pen' | 'eraser';
  /** Neutral: `primary`. */
  button: 'primary' | 'secondary';
  /** Neutral: 1. */
  clickCount: 1 | 2 | 3;
  /** Distance that the content moves right, as a fraction of the picture width. Neutral: 0. */
  scrollDeltaX: number;
  /** Distance that the content moves down, as a fraction of the picture height. Neutral: 0. */
  scrollDeltaY: number;
  /** Ratio of the finger distance to that of the previous event. Neutral: 1. */
  pinchScale: number;
}

/** Reports each batch of events that a pipeline delivered, for feedback drawn on the tablet. */
export type InputEventSource = Subscribable<{ events(events: readonly InputEvent[]): void }>;
