import { MotionAction, MotionToolType } from '@/domain/input/rawPointerSample';

import { packPointerSamples } from '../../packPointerSamples';

import { MotionEventSequencer, type MotionSamples } from './motionEventSequencer';
import {
  type CaptureGeometry,
  type MouseEmulation,
  type PointerReading,
  readPointer,
  readPosition,
} from './pointerReading';

const WHEEL_DETENT_CSS_PX = 100;

/** Reports the pointer and wheel events on `element` as packed MotionEvents, until `signal` aborts. */
export function capturePointers(
  element: HTMLElement,
  emulation: MouseEmulation,
  onBatch: (batch: Uint8Array) => void,
  signal: AbortSignal,
): void {
  const emit = (samples: MotionSamples): void => onBatch(packPointerSamples(samples));
  // Android reports each input device as its own stream, with pointer IDs from 0.
  const sequencers = {
    touch: new MotionEventSequencer(emit),
    pen: new MotionEventSequencer(emit),
    mouse: new MotionEventSequencer(emit),
  };

  function measureElement(): CaptureGeometry {
    const { left, top } = element.getBoundingClientRect();
    return { left, top, pixelRatio: window.devicePixelRatio };
  }

  function readEvent(event: PointerEvent): PointerReading {
    return readPointer(event, measureElement(), emulation);
  }

  function handleTransition(event: PointerEvent): void {
    // Touches are captured implicitly.
    if (event.type === 'pointerdown' && event.pointerType !== 'touch') {
      element.setPointerCapture(event.pointerId);
    }
    const reading = readEvent(event);
    sequencers[reading.device].update(reading);
  }

  function handleMove(event: PointerEvent): void {
    const reading = readEvent(event);
    const history = event.getCoalescedEvents().slice(0, -1).map(readEvent);
    sequencers[reading.device].update(reading, history);
  }

  function handleLeave(event: PointerEvent): void {
    const reading = readEvent(event);
    sequencers[reading.device].endHover(reading);
  }

  function handleCancel(event: PointerEvent): void {
    sequencers[readEvent(event).device].cancelContacts(event.timeStamp);
  }

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    emit([
      {
        ...readPosition(event, measureElement()),
        action: MotionAction.scroll,
        toolType: MotionToolType.mouse,
        horizontalScroll: event.deltaX / WHEEL_DETENT_CSS_PX,
        verticalScroll: -event.deltaY / WHEEL_DETENT_CSS_PX,
      },
    ]);
  }

  element.addEventListener('pointerdown', handleTransition, { signal });
  element.addEventListener('pointerup', handleTransition, { signal });
  element.addEventListener('pointermove', handleMove, { signal });
  element.addEventListener('pointerleave', handleLeave, { signal });
  element.addEventListener('pointercancel', handleCancel, { signal });
  element.addEventListener('wheel', handleWheel, { signal, passive: false });
  for (const type of ['contextmenu', 'selectstart', 'dragstart']) {
    element.addEventListener(type, (event) => event.preventDefault(), { signal });
  }
}
