import { DEFAULT_PREFERENCES } from '../storage/preferences';

import { Deadline } from './deadline';
import { FingerTracker } from './fingerTracker';
import type { InputContext, InputSettings } from './inputContext';
import type { InputEvent } from './inputEvent';
import { MouseTracker } from './mouseTracker';
import { EdgeSwipeRecognizer, ThreeFingerTapRecognizer } from './overlayGestures';
import { type FingerAction, PalmFilter } from './palmFilter';
import { PenTracker } from './penTracker';
import { EMPTY_RECT, isSameRect } from './pictureMapping';
import { MotionToolType, type RawPointerSample, unpackPointerSamples } from './rawPointerSample';
import { getSampleAction } from './sampleAction';

interface PipelineListener {
  /** Called at most once per batch, release or expired deadline, and never with no events. */
  onEvents(events: readonly InputEvent[]): void;
  /** Without it, a three-finger tap and an edge swipe are not recognized. */
  onOverlayGesture?(): void;
  onPalmRejected?(): void;
}

const UNCONFIGURED_SETTINGS: InputSettings = {
  ...DEFAULT_PREFERENCES,
  pictureRectPx: EMPTY_RECT,
  viewWidthPx: 0,
  pixelsPerMm: 1,
};

/** Turns packed pointer samples into input events, synchronously, once `configure` gives a picture. */
export class InputPipeline {
  private readonly context: InputContext;
  private readonly pen: PenTracker;
  private readonly mouse: MouseTracker;
  private readonly palmFilter: PalmFilter;
  private readonly fingers: FingerTracker;
  private readonly overlayRecognizers: (EdgeSwipeRecognizer | ThreeFingerTapRecognizer)[];
  private pendingEvents: InputEvent[] = [];

  constructor(private readonly listener: PipelineListener) {
    const context: InputContext = {
      settings: UNCONFIGURED_SETTINGS,
      emit: (event) => this.pendingEvents.push(event),
      createDeadline: (onExpire) =>
        new Deadline(() => {
          onExpire();
          this.flush();
        }),
    };
    this.context = context;
    this.pen = new PenTracker(context);
    this.mouse = new MouseTracker(context);
    this.fingers = new FingerTracker(context);
    this.palmFilter = new PalmFilter(context, {
      onFinger: (sample, action) => this.routeFinger(sample, action),
      onPalmRejected: () => listener.onPalmRejected?.(),
    });
    this.overlayRecognizers = listener.onOverlayGesture
      ? [new EdgeSwipeRecognizer(context), new ThreeFingerTapRecognizer(context)]
      : [];
  }

  handleBatch(batch: Uint8Array): void {
    /** The time of the finger samples that `fingers` has not evaluated yet. */
    let frameTimeMs: number | null = null;
    for (const sample of unpackPointerSamples(batch)) {
      const action = getSampleAction(sample);
      if (action === undefined) continue;
      const { toolType, timeMs } = sample;
      if (action === 'cancel' && toolType === MotionToolType.unknown) {
        // A parent view's own `ACTION_CANCEL` does not identify the pointers that it ends.
        this.palmFilter.release();
        this.release();
      } else if (toolType === MotionToolType.stylus || toolType === MotionToolType.eraser) {
        this.palmFilter.handlePenSample(sample, action);
        this.pen.handleSample(sample, action);
      } else if (toolType === MotionToolType.mouse) {
        this.mouse.handleSample(sample, action);
      } else {
        if (frameTimeMs !== null && frameTimeMs !== timeMs) this.fingers.finishFrame(frameTimeMs);
        frameTimeMs = timeMs;
        this.palmFilter.handleFingerSample(sample, action);
      }
    }
    if (frameTimeMs !== null) this.fingers.finishFrame(frameTimeMs);
    this.flush();
  }

  /** A new picture rectangle releases everything, since a stroke would jump. */
  configure(settings: InputSettings): void {
    if (!isSameRect(settings.pictureRectPx, this.context.settings.pictureRectPx)) this.release();
    this.context.settings = settings;
  }

  /** Releases every press, ignores the rest of each current contact, and clears all timers. */
  release(): void {
    this.pen.release();
    this.mouse.release();
    this.fingers.cancelGesture();
    this.palmFilter.clearPenContact();
    this.flush();
  }

  private routeFinger(sample: RawPointerSample, action: FingerAction): void {
    const results = this.overlayRecognizers.map((recognizer) =>
      recognizer.handleFinger(sample, action),
    );
    const isClaimed = results.some((result) => result !== 'none');
    // Cancelling first keeps a claimed lift from clicking; cancelling last covers a claimed landing.
    if (isClaimed) this.fingers.cancelGesture();
    this.fingers.handleFinger(sample, action);
    if (isClaimed) this.fingers.cancelGesture();
    if (results.includes('recognized')) this.listener.onOverlayGesture?.();
  }

  private flush(): void {
    const events = this.pendingEvents;
    if (events.length === 0) return;
    // Replaced first: a failed write interrupts the session, which calls `release` reentrantly.
    this.pendingEvents = [];
    this.listener.onEvents(events);
  }
}
