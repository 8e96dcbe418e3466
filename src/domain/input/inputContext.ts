import type { Preferences } from '../storage/preferences';

import type { Deadline } from './deadline';
import type { InputEvent, InputPhase, InputType } from './inputEvent';
import { clampToUnit, isInsideRect, type Rect } from './pictureMapping';
import type { PointerPosition } from './rawPointerSample';

export interface InputSettings extends Pick<
  Preferences,
  'pressureCurve' | 'hoverCursor' | 'palmRejection'
> {
  /** In the capture view's coordinates. Empty while there is no picture. */
  pictureRectPx: Rect;
  viewWidthPx: number;
  pixelsPerMm: number;
}

/** What the pipeline shares with its parts. */
export interface InputContext {
  settings: InputSettings;
  /** Queues `event` for the pipeline's next write. */
  emit(event: InputEvent): void;
  /** Returns a deadline that writes the events which `onExpire` emits. */
  createDeadline(onExpire: () => void): Deadline;
}

export function isOnPicture(position: PointerPosition, settings: InputSettings): boolean {
  return isInsideRect(position.xPx, position.yPx, settings.pictureRectPx);
}

export function measureDistanceMm(
  first: PointerPosition,
  second: PointerPosition,
  settings: InputSettings,
): number {
  return Math.hypot(second.xPx - first.xPx, second.yPx - first.yPx) / settings.pixelsPerMm;
}

/** Returns an event at `position`, clamped to the picture, with every other field neutral. */
export function createInputEvent(
  type: InputType,
  phase: InputPhase,
  position: PointerPosition,
  { pictureRectPx }: InputSettings,
): InputEvent {
  return {
    type,
    phase,
    x: clampToUnit((position.xPx - pictureRectPx.x) / pictureRectPx.width),
    y: clampToUnit((position.yPx - pictureRectPx.y) / pictureRectPx.height),
    pressure: 0,
    tiltX: 0,
    tiltY: 0,
    pointerId: position.pointerId,
    t: Math.round(position.timeMs),
    toolType: 'pen',
    button: 'primary',
    clickCount: 1,
    scrollDeltaX: 0,
    scrollDeltaY: 0,
    pinchScale: 1,
  };
}

/** Returns the `cancel` of the press or gesture whose latest event is `lastEvent`. */
export function createCancelEvent(lastEvent: InputEvent): InputEvent {
  const neutralFields = { pressure: 0, scrollDeltaX: 0, scrollDeltaY: 0, pinchScale: 1 };
  return { ...lastEvent, ...neutralFields, phase: 'cancel' };
}
