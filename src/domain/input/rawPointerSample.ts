/** `MotionEvent.getActionMasked()` values. Samsung's codes replace four while the side button is held. */
export const MotionAction = {
  down: 0,
  up: 1,
  move: 2,
  cancel: 3,
  pointerDown: 5,
  pointerUp: 6,
  hoverMove: 7,
  scroll: 8,
  hoverEnter: 9,
  hoverExit: 10,
  samsungButtonDown: 211,
  samsungButtonUp: 212,
  samsungButtonMove: 213,
  samsungButtonCancel: 214,
} as const;

/** `MotionEvent.getToolType()` values. */
export const MotionToolType = { unknown: 0, finger: 1, stylus: 2, mouse: 3, eraser: 4 } as const;

/** Bits of `MotionEvent.getButtonState()`. */
export const MotionButton = { primary: 1, secondary: 2, stylusPrimary: 32 } as const;

/**
 * One pointer of one MotionEvent sample, with Android's values unchanged. A pointer that is not
 * the subject of a `pointerDown` or `pointerUp` carries `move`.
 */
export interface RawPointerSample {
  /** On the `SystemClock.uptimeMillis` time base. */
  timeMs: number;
  action: number;
  toolType: number;
  pointerId: number;
  /** `FLAG_CANCELED`: the system judged the lifted pointer to be a palm. */
  isCanceled: boolean;
  buttonState: number;
  /** Physical pixels from the capture view's left edge. */
  xPx: number;
  /** Physical pixels from the capture view's top edge. */
  yPx: number;
  pressure: number;
  tiltRad: number;
  orientationRad: number;
  touchMajorPx: number;
  /** `AXIS_HSCROLL`, in wheel detents. Positive scrolls right. */
  horizontalScroll: number;
  /** `AXIS_VSCROLL`, in wheel detents. Positive scrolls up. */
  verticalScroll: number;
}

/** Where and when a pointer was. */
export type PointerPosition = Pick<RawPointerSample, 'timeMs' | 'pointerId' | 'xPx' | 'yPx'>;

export const RAW_SAMPLE_BYTE_COUNT = 48;

/** Unpacks one MotionEvent's samples, oldest first. The layout is big-endian and mirrored in Kotlin. */
export function unpackPointerSamples(batch: Uint8Array): RawPointerSample[] {
  const view = new DataView(batch.buffer, batch.byteOffset, batch.byteLength);
  const samples: RawPointerSample[] = [];
  for (let offset = 0; offset < batch.byteLength; offset += RAW_SAMPLE_BYTE_COUNT) {
    samples.push({
      timeMs: view.getFloat64(offset),
      action: view.getUint8(offset + 8),
      toolType: view.getUint8(offset + 9),
      pointerId: view.getUint8(offset + 10),
      isCanceled: view.getUint8(offset + 11) !== 0,
      buttonState: view.getUint32(offset + 12),
      xPx: view.getFloat32(offset + 16),
      yPx: view.getFloat32(offset + 20),
      pressure: view.getFloat32(offset + 24),
      tiltRad: view.getFloat32(offset + 28),
      orientationRad: view.getFloat32(offset + 32),
      touchMajorPx: view.getFloat32(offset + 36),
      horizontalScroll: view.getFloat32(offset + 40),
      verticalScroll: view.getFloat32(offset + 44),
    });
  }
  return samples;
}
