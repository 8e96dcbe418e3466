import { createCancelEvent } from '@/domain/input/inputContext';
import type { InputEvent } from '@/domain/input/inputEvent';

/** Passes on the events that are legal for their contact, and can release what is still pressed. */
export class InputInjector {
  /** The latest event of each pressed contact. */
  private readonly pressedContacts = new Map<string, InputEvent>();
  private latestHover: InputEvent | null = null;

  constructor(private readonly applyEvent: (event: InputEvent) => void) {}

  injectEvent(event: InputEvent): void {
    const { phase } = event;
    const contactKey = `${event.type}:${event.pointerId}`;
    const requiresPress = phase === 'move' || phase === 'end' || phase === 'cancel';
    if (this.pressedContacts.has(contactKey) !== requiresPress) return;

    if (phase === 'begin' || phase === 'move') this.pressedContacts.set(contactKey, event);
    else this.pressedContacts.delete(contactKey);
    if (event.type === 'pen') this.latestHover = phase === 'hover' ? event : null;
    this.applyEvent(event);
  }

  /** Cancels each pressed contact at its last position, and takes a hovering pen out of range. */
  releaseAll(): void {
    if (this.latestHover) this.injectEvent({ ...this.latestHover, phase: 'exit' });
    for (const event of [...this.pressedContacts.values()]) {
      this.injectEvent(createCancelEvent(event));
    }
  }
}
