import { createInputEvent, type InputContext, isOnPicture } from './inputContext';
import { createTouchPress, type Press } from './press';
import { MotionButton, type RawPointerSample } from './rawPointerSample';
import type { SampleAction } from './sampleAction';

/** Android numbers each device's pointers from 0, so a mouse's own ID could equal a finger's. */
const MOUSE_POINTER_ID = 255;

const WHEEL_STEP_MM = 10;

/** Limits one step to the picture's size. NaN gives 0. */
function clampScrollDelta(delta: number): number {
  return Math.max(-1, Math.min(1, delta)) || 0;
}

/** Turns the samples of a mouse or trackpad into pointer movement, clicks and scrolling. */
export class MouseTracker {
  private readonly press: Press;

  constructor(private readonly context: InputContext) {
    this.press = createTouchPress(context);
  }

  handleSample(rawSample: RawPointerSample, action: SampleAction): void {
    const sample = { ...rawSample, pointerId: MOUSE_POINTER_ID };
    switch (action) {
      case 'down':
        return this.beginPress(sample);
      case 'move':
        return this.press.move(sample);
      case 'up':
        return this.press.end(sample);
      case 'cancel':
        return this.release();
      case 'hover':
        return this.handleHover(sample);
      case 'wheel':
        return this.handleWheel(sample);
    }
  }

  release(): void {
    this.press.cancel();
  }

  private beginPress(sample: RawPointerSample): void {
    const { buttonState } = sample;
    if (!isOnPicture(sample, this.context.settings)) return this.release();
    if (buttonState & MotionButton.secondary) return this.press.begin(sample, 'secondary');
    // A trackpad tap can report no button. The middle, Back and Forward buttons have no wire value.
    if (buttonState === 0 || buttonState & MotionButton.primary) {
      this.press.begin(sample, 'primary');
    }
  }

  private handleHover(sample: RawPointerSample): void {
    const { settings } = this.context;
    // A hovering mouse has no button down, even if its `up` never arrived.
    this.release();
    if (isOnPicture(sample, settings)) {
      this.context.emit(createInputEvent('touch', 'hover', sample, settings));
    }
  }

  /** A wheel reports no phases, so each step is a complete scroll gesture. */
  private handleWheel(sample: RawPointerSample): void {
    const { settings } = this.context;
    if (!isOnPicture(sample, settings)) return;
    const { width, height } = settings.pictureRectPx;
    const stepPx = WHEEL_STEP_MM * settings.pixelsPerMm;
    this.context.emit(createInputEvent('scroll', 'begin', sample, settings));
    this.context.emit({
      ...createInputEvent('scroll', 'move', sample, settings),
      scrollDeltaX: clampScrollDelta((-sample.horizontalScroll * stepPx) / width),
      scrollDeltaY: clampScrollDelta((sample.verticalScroll * stepPx) / height),
    });
    this.context.emit(createInputEvent('scroll', 'end', sample, settings));
  }
}
