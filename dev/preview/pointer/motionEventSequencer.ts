import { MotionAction, type RawPointerSample } from '@/domain/input/rawPointerSample';

import type { PointerAxes, PointerReading } from './pointerReading';

/** The samples of one MotionEvent. */
export type MotionSamples = Partial<RawPointerSample>[];

interface Contact {
  pointerId: number;
  axes: PointerAxes;
}

/** Turns the readings of one input device into MotionEvents, in the order that Android sends them. */
export class MotionEventSequencer {
  /** By DOM pointer ID. */
  private readonly contacts = new Map<number, Contact>();
  private isHovering = false;

  constructor(private readonly emit: (samples: MotionSamples) => void) {}

  /** `history` holds the earlier readings that the browser coalesced into `reading`. */
  update(reading: PointerReading, history: readonly PointerReading[] = []): void {
    const contact = this.contacts.get(reading.domPointerId);
    if (contact && reading.isInContact) this.moveContact(contact, [...history, reading]);
    else if (contact) this.endContact(contact, reading);
    else if (reading.isInContact) this.beginContact(reading);
    else if (reading.device !== 'touch') this.moveHover([...history, reading]);
  }

  endHover({ axes }: PointerReading): void {
    if (!this.isHovering) return;
    this.isHovering = false;
    this.emit([{ ...axes, pressure: 0, action: MotionAction.hoverExit }]);
  }

  /** As on Android, a cancel ends every contact of the gesture. */
  cancelContacts(timeMs: number): void {
    if (this.contacts.size === 0) return;
    this.emit(this.sampleContacts(timeMs, () => MotionAction.cancel));
    this.contacts.clear();
  }

  private beginContact(reading: PointerReading): void {
    this.endHover(reading);
    const usedIds = new Set([...this.contacts.values()].map(({ pointerId }) => pointerId));
    const contact = { pointerId: 0, axes: reading.axes };
    while (usedIds.has(contact.pointerId)) contact.pointerId += 1;
    this.contacts.set(reading.domPointerId, contact);
    this.emitTransition(
      contact,
      this.contacts.size === 1 ? MotionAction.down : MotionAction.pointerDown,
    );
  }

  private moveContact(contact: Contact, readings: readonly PointerReading[]): void {
    const samples = readings.flatMap(({ axes }) => {
      contact.axes = axes;
      return this.sampleContacts(axes.timeMs, () => MotionAction.move);
    });
    this.emit(samples);
  }

  /** An up repeats the contact's last tool, size and pressure, which the browser has already reset. */
  private endContact(contact: Contact, reading: PointerReading): void {
    const { timeMs, xPx, yPx, buttonState } = reading.axes;
    contact.axes = { ...contact.axes, timeMs, xPx, yPx, buttonState };
    this.emitTransition(
      contact,
      this.contacts.size === 1 ? MotionAction.up : MotionAction.pointerUp,
    );
    this.contacts.delete(reading.domPointerId);
    if (reading.device !== 'touch') this.moveHover([reading]);
  }

  private moveHover(readings: readonly PointerReading[]): void {
    const samples = readings.map(({ axes }) => ({ ...axes, action: MotionAction.hoverMove }));
    if (!this.isHovering) this.emit([{ ...samples.shift(), action: MotionAction.hoverEnter }]);
    this.isHovering = true;
    if (samples.length > 0) this.emit(samples);
  }

  private emitTransition(subject: Contact, action: number): void {
    const getAction = (contact: Contact): number =>
      contact === subject ? action : MotionAction.move;
    this.emit(this.sampleContacts(subject.axes.timeMs, getAction));
  }

  private sampleContacts(
    timeMs: number | undefined,
    getAction: (contact: Contact) => number,
  ): MotionSamples {
    return [...this.contacts.values()].map((contact) => ({
      ...contact.axes,
      timeMs,
      pointerId: contact.pointerId,
      action: getAction(contact),
    }));
  }
}
