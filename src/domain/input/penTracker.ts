import type { PressureCurve } from '../storage/preferences';

import type { Deadline } from './deadline';
import { createInputEvent, type InputContext, isOnPicture } from './inputContext';
import type { InputEvent, InputPhase } from './inputEvent';
import { Press } from './press';
import { applyPressureCurve } from './pressureCurve';
import {
  MotionAction,
  MotionButton,
  MotionToolType,
  type RawPointerSample,
} from './rawPointerSample';
import type { SampleAction } from './sampleAction';
import { convertTilt } from './tilt';

/** Android ends hover before each contact and restarts it afterwards, so `exit` waits for either. */
const EXIT_DELAY_MS = 50;

/** Some digitizers never report that the pen left range. */
export const HOVER_TIMEOUT_MS = 2000;

/** Older Android versions report the side button as the secondary mouse button. */
const SIDE_BUTTON_MASK = MotionButton.stylusPrimary | MotionButton.secondary;

function getButton({ action, buttonState }: RawPointerSample): InputEvent['button'] {
  const isSideButtonHeld =
    action === MotionAction.samsungButtonDown || (buttonState & SIDE_BUTTON_MASK) !== 0;
  return isSideButtonHeld ? 'secondary' : 'primary';
}

/** Turns stylus and eraser samples into strokes, hover and proximity. */
export class PenTracker {
  private readonly press: Press;
  private readonly exitDeadline: Deadline;
  /** The curve at the stroke's `begin`, so that a line never changes width midway. */
  private strokeCurve: PressureCurve = 'normal';
  /** The sample of the latest event. Null while the host considers the pen out of range. */
  private reportedSample: RawPointerSample | null = null;

  constructor(private readonly context: InputContext) {
    this.press = new Press(context, (phase, sample) => this.createEvent(phase, sample));
    this.exitDeadline = context.createDeadline(() => this.release());
  }

  handleSample(sample: RawPointerSample, action: SampleAction): void {
    if (this.reportedSample && this.reportedSample.toolType !== sample.toolType) {
      const isMidStroke = this.press.isActive && action === 'move';
      this.leaveRange();
      if (isMidStroke) return this.beginStroke(sample);
    }
    switch (action) {
      case 'move':
        return this.press.move(sample);
      case 'down':
        return this.beginStroke(sample);
      case 'up':
        this.press.end(sample);
        return this.scheduleExit(EXIT_DELAY_MS);
      case 'hover':
        return this.handleHover(sample);
      case 'hoverExit':
        return this.scheduleExit(EXIT_DELAY_MS);
      case 'cancel':
        return this.release();
    }
  }

  /** Emits at most one event: `cancel`, which also ends proximity, or else `exit`. */
  release(): void {
    if (this.press.isActive) this.press.cancel();
    else if (this.reportedSample) this.context.emit(this.createEvent('exit', this.reportedSample));
    this.reportedSample = null;
    this.exitDeadline.clear();
  }

  private beginStroke(sample: RawPointerSample): void {
    const { settings } = this.context;
    if (!isOnPicture(sample, settings)) return this.release();
    this.exitDeadline.clear();
    this.strokeCurve = settings.pressureCurve;
    this.press.begin(sample, getButton(sample));
  }

  private handleHover(sample: RawPointerSample): void {
    const { settings } = this.context;
    // A hovering pen is not in contact, even if its `up` never arrived.
    if (this.reportedSample) this.press.end(this.reportedSample);
    if (!isOnPicture(sample, settings)) return this.release();
    if (settings.hoverCursor) this.context.emit(this.createEvent('hover', sample));
    this.scheduleExit(HOVER_TIMEOUT_MS);
  }

  private leaveRange(): void {
    if (this.reportedSample) this.press.end(this.reportedSample);
    this.release();
  }

  private scheduleExit(delayMs: number): void {
    if (this.reportedSample && !this.press.isActive) this.exitDeadline.start(delayMs);
  }

  private createEvent(phase: InputPhase, sample: RawPointerSample): InputEvent {
    const event = createInputEvent('pen', phase, sample, this.context.settings);
    const { tiltX, tiltY } = convertTilt(sample.tiltRad, sample.orientationRad);
    event.tiltX = tiltX;
    event.tiltY = tiltY;
    if (sample.toolType === MotionToolType.eraser) event.toolType = 'eraser';
    if (phase !== 'hover' && phase !== 'exit') {
      event.pressure = applyPressureCurve(sample.pressure, this.strokeCurve);
    }
    this.reportedSample = sample;
    return event;
  }
}
