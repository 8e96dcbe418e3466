import type { InputEvent } from './inputEvent';

/**
 * What `latencyMs` leaves out: delivering the input, and waiting for the Mac's next capture and the
 * tablet's next refresh. It errs high, since a gap in the line shows more than an overlap.
 */
const UNMEASURED_DELAY_MS = 50;

/** A longer trail would hide what the Mac draws. */
const MAX_TRAIL_DURATION_MS = 300;

export const TRAIL_SEGMENT_COUNT = 24;

export interface TrailPoint extends Pick<InputEvent, 'x' | 'y' | 'pressure'> {
  /** On the caller's clock. A late batch also reaches the Mac late, so `InputEvent.t` would not do. */
  sentAtMs: number;
}

/** The end of the current pen stroke that the Mac's picture cannot show yet. */
export class StrokeTrail {
  private points: TrailPoint[] = [];

  get isEmpty(): boolean {
    return this.points.length === 0;
  }

  addEvents(events: readonly InputEvent[], nowMs: number): void {
    for (const { type, phase, toolType, button, x, y, pressure } of events) {
      if (type !== 'pen') continue;
      if (phase === 'begin' || phase === 'cancel') this.points = [];
      const isInk = toolType === 'pen' && button === 'primary';
      if (isInk && (phase === 'begin' || phase === 'move')) {
        this.points.push({ x, y, pressure, sentAtMs: nowMs });
      }
    }
  }

  /** Drops what the picture shows by now. Returns the rest, oldest first, evenly thinned out. */
  advance(nowMs: number, latencyMs: number): TrailPoint[] {
    const durationMs = Math.min(latencyMs + UNMEASURED_DELAY_MS, MAX_TRAIL_DURATION_MS);
    this.points = this.points.filter(({ sentAtMs }) => nowMs - sentAtMs < durationMs);

    const lastIndex = this.points.length - 1;
    const stride = Math.max(1, Math.ceil(lastIndex / TRAIL_SEGMENT_COUNT));
    // Counted from the newest point, so that the trail always reaches the pen tip.
    return this.points.filter((_, index) => (lastIndex - index) % stride === 0);
  }
}
