import type { InputEvent } from './inputEvent';

/** `latencyMs` runs from the Mac's capture to decoding. Delivering and drawing the input add this. */
const INPUT_DELAY_MS = 40;

/** A longer wait for a frame means that the desktop is not changing, so no line is coming. */
const MAX_FRAME_WAIT_MS = 150;

/** A longer trail would hide what the Mac draws. */
const MAX_TRAIL_DURATION_MS = 400;

export const TRAIL_SEGMENT_COUNT = 24;

export interface TrailPoint extends Pick<InputEvent, 'x' | 'y' | 'pressure'> {
  /** On the caller's clock. A late batch also reaches the Mac late, so `InputEvent.t` would not do. */
  sentAtMs: number;
}

/** The end of the current pen stroke that the Mac's picture cannot show yet. */
export class StrokeTrail {
  private points: TrailPoint[] = [];
  private lastFrameAtMs = -Infinity;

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

  /** A slow link skips frames, so the picture can be older than `latencyMs` alone implies. */
  recordDecodedFrame(nowMs: number): void {
    this.lastFrameAtMs = nowMs;
  }

  /** Drops what the picture shows by now. Returns the rest, oldest first, evenly thinned out. */
  advance(nowMs: number, latencyMs: number): TrailPoint[] {
    const frameWaitMs = Math.min(nowMs - this.lastFrameAtMs, MAX_FRAME_WAIT_MS);
    const durationMs = Math.min(INPUT_DELAY_MS + latencyMs + frameWaitMs, MAX_TRAIL_DURATION_MS);
    this.points = this.points.filter(({ sentAtMs }) => nowMs - sentAtMs < durationMs);

    const lastIndex = this.points.length - 1;
    const stride = Math.max(1, Math.ceil(lastIndex / TRAIL_SEGMENT_COUNT));
    // Counted from the newest point, so that the trail always reaches the pen tip.
    return this.points.filter((_, index) => (lastIndex - index) % stride === 0);
  }
}
