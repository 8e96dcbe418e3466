import { createInputEvent, type InputSettings } from '@/domain/input/inputContext';
import type { InputEvent } from '@/domain/input/inputEvent';
import { InputPipeline } from '@/domain/input/inputPipeline';

import { packPointerSamples } from '../../dev/packPointerSamples';

import { PIXELS_PER_MM, type Sample } from './pointerSamples';

export const FULL_SCREEN_SETTINGS: InputSettings = {
  pictureRectPx: { x: 0, y: 0, width: 2560, height: 1600 },
  viewWidthPx: 2560,
  pixelsPerMm: PIXELS_PER_MM,
  pressureCurve: 'normal',
  hoverCursor: true,
  palmRejection: true,
};

/** A 1920 × 1080 stream, with 80 px bars above and below. */
export const LETTERBOXED = { pictureRectPx: { x: 0, y: 80, width: 2560, height: 1440 } };

/** Returns "pen begin" and the like, for each event. */
export function describeEvents(events: readonly InputEvent[]) {
  return events.map(({ type, phase }) => `${type} ${phase}`);
}

/** Returns a configured pipeline under fake timers, with everything that it reports. */
export function createPipelineHarness(settings: Partial<InputSettings> = {}) {
  jest.useFakeTimers();
  const events: InputEvent[] = [];
  const listener = {
    onEvents: jest.fn((batch: readonly InputEvent[]) => events.push(...batch)),
    onOverlayGesture: jest.fn(),
    onPalmRejected: jest.fn(),
  };
  const pipeline = new InputPipeline(listener);

  function configure(changes: Partial<InputSettings>) {
    pipeline.configure({ ...FULL_SCREEN_SETTINGS, ...settings, ...changes });
  }
  /** Each argument is one MotionEvent: a sample, or an array of them. */
  function feedBatches(...batches: (Sample | Sample[])[]) {
    for (const batch of batches) pipeline.handleBatch(packPointerSamples([batch].flat()));
  }

  configure({});
  return {
    ...listener,
    pipeline,
    events,
    configure,
    feedBatches,
    getSummary: () => describeEvents(events),
  };
}

/** Returns a pen event at the center of the picture, for the parts that consume events. */
export function createCenteredPenEvent(
  phase: InputEvent['phase'],
  fields: Partial<InputEvent> = {},
) {
  const position = { timeMs: 0, pointerId: 0, xPx: 1280, yPx: 800 };
  return { ...createInputEvent('pen', phase, position, FULL_SCREEN_SETTINGS), ...fields };
}
