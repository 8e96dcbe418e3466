import type { InputEvent } from '../input/inputEvent';

import { encodeInputBatch, MAX_BATCH_EVENT_COUNT } from './inputMessages';
import type { MessageChannel } from './messageChannel';

/** About 1 s of pen samples. */
const BACKPRESSURE_BYTE_COUNT = 32 * 1024;

/** A later event replaces a `move` or `hover`. Losing any other phase would leave the host wrong. */
function isStateChange({ phase }: InputEvent): boolean {
  return phase !== 'move' && phase !== 'hover';
}

/** Writes `events` in order. Under backpressure it writes only those that change a state. */
export function sendInputEvents(channel: MessageChannel, events: readonly InputEvent[]): void {
  const isBackedUp = channel.pendingByteCount > BACKPRESSURE_BYTE_COUNT;
  let remainingEvents = isBackedUp ? events.filter(isStateChange) : events;
  while (remainingEvents.length > MAX_BATCH_EVENT_COUNT) {
    channel.sendPlaintext(encodeInputBatch(remainingEvents.slice(0, MAX_BATCH_EVENT_COUNT)));
    remainingEvents = remainingEvents.slice(MAX_BATCH_EVENT_COUNT);
  }
  if (remainingEvents.length > 0) channel.sendPlaintext(encodeInputBatch(remainingEvents));
}
