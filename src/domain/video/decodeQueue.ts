import type { FrameOutcome } from '../protocol/types';

import type { VideoFrame } from './types';

/** After this long without output, the frames in the decoder are acknowledged as `pending`. */
const OUTPUT_TIMEOUT_MS = 100;
/** A frame that would take longer than this to leave the decoder is not worth showing. */
const MAX_DECODE_WAIT_MS = 140;
/** The host's smallest window, so that a host that keeps to it never causes a discard. */
const MIN_BACKLOG_FRAME_COUNT = 2;
/** Even a slow decoder that is silent for this long is waiting for input. */
const HOLDING_THRESHOLD_MS = 400;
const SLOW_DECODE_TIME_MS = 50;
const MAX_FRAME_COUNT = 32;
const DECODE_TIME_SMOOTHING = 0.125;

type FrameReference = Pick<VideoFrame, 'frameId' | 'captureTimeUs'>;

interface QueuedFrame extends FrameReference {
  isAcknowledged: boolean;
}

/** Tracks the frames inside the decoder, and acknowledges each of them exactly once. */
export class DecodeQueue {
  private frames: QueuedFrame[] = [];
  /** When the decoder last produced output, or received a frame while it had none. */
  private progressTimeMs = 0;
  /** When the 100 ms wait for output began. */
  private waitStartTimeMs = 0;
  private meanDecodeTimeMs: number | null = null;
  /** Frames that the decoder keeps until later ones arrive. They are not a backlog. */
  private heldFrameCount = 0;
  private outputTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly acknowledgeFrame: (frame: FrameReference, outcome: FrameOutcome) => void,
  ) {}

  /** How long the decoder has had frames without producing output. */
  get blockedMs(): number {
    return this.frames.length === 0 ? 0 : performance.now() - this.progressTimeMs;
  }

  /** Whether one more frame would be stale by the time it is decoded. */
  get isBackedUp(): boolean {
    if (this.frames.length >= MAX_FRAME_COUNT) return true;
    if (this.blockedMs > HOLDING_THRESHOLD_MS) return false;
    const backlogCount = this.frames.length - this.heldFrameCount;
    const waitMs = (backlogCount + 1) * (this.meanDecodeTimeMs ?? 0);
    return backlogCount >= MIN_BACKLOG_FRAME_COUNT && waitMs > MAX_DECODE_WAIT_MS;
  }

  /** Whether the decoder is still working through frames that it received earlier. */
  get isDraining(): boolean {
    return this.frames.length > 0 && this.isKnownSlow && this.blockedMs <= HOLDING_THRESHOLD_MS;
  }

  addFrame({ frameId, captureTimeUs }: FrameReference): void {
    const timeMs = performance.now();
    if (this.frames.length === 0) this.progressTimeMs = timeMs;
    if (this.blockedMs > HOLDING_THRESHOLD_MS) this.heldFrameCount = this.frames.length;
    if (!this.hasUnacknowledgedFrame()) this.waitStartTimeMs = timeMs;
    this.frames.push({ frameId, captureTimeUs, isAcknowledged: false });
    if (this.outputTimer === null) this.armOutputTimer(OUTPUT_TIMEOUT_MS);
  }

  /** Returns false if `frameId` is not in the queue. */
  completeFrame(frameId: number): boolean {
    const index = this.frames.findIndex((frame) => frame.frameId === frameId);
    if (index < 0) return false;
    this.recordOutput();
    // Output is in order, so the decoder has skipped any earlier frame.
    for (const frame of this.frames.splice(0, index + 1)) {
      this.settleFrame(frame, frame.frameId === frameId ? 'decoded' : 'discarded');
    }
    this.heldFrameCount = Math.min(this.heldFrameCount, this.frames.length);
    return true;
  }

  /** Call when the decoder has dropped its frames. */
  discardFrames(): void {
    for (const frame of this.frames) this.settleFrame(frame, 'discarded');
    this.frames = [];
    this.heldFrameCount = 0;
    this.meanDecodeTimeMs = null;
  }

  stop(): void {
    if (this.outputTimer !== null) clearTimeout(this.outputTimer);
  }

  private get isKnownSlow(): boolean {
    return (this.meanDecodeTimeMs ?? 0) > SLOW_DECODE_TIME_MS;
  }

  private hasUnacknowledgedFrame(): boolean {
    return this.frames[this.frames.length - 1]?.isAcknowledged === false;
  }

  private settleFrame(frame: QueuedFrame, outcome: FrameOutcome): void {
    if (frame.isAcknowledged) return;
    frame.isAcknowledged = true;
    this.acknowledgeFrame(frame, outcome);
  }

  private recordOutput(): void {
    const timeMs = performance.now();
    // The cap keeps a slow codec start from passing for a slow decoder.
    const decodeTimeMs = Math.min(timeMs - this.progressTimeMs, OUTPUT_TIMEOUT_MS);
    const meanMs = this.meanDecodeTimeMs ?? decodeTimeMs;
    this.meanDecodeTimeMs = meanMs + (decodeTimeMs - meanMs) * DECODE_TIME_SMOOTHING;
    this.progressTimeMs = timeMs;
    this.waitStartTimeMs = timeMs;
  }

  /** The timer is left running between frames, which saves two timer calls for each. */
  private armOutputTimer(delayMs: number): void {
    this.outputTimer = setTimeout(() => this.checkOutput(), Math.ceil(delayMs));
  }

  private checkOutput(): void {
    this.outputTimer = null;
    if (!this.hasUnacknowledgedFrame()) return;
    const remainingMs = this.waitStartTimeMs + OUTPUT_TIMEOUT_MS - performance.now();
    if (remainingMs > 0) {
      this.armOutputTimer(remainingMs);
      return;
    }
    // Unless the decoder is known to be slow, this silence means that it is waiting for input.
    if (!this.isKnownSlow) this.heldFrameCount = this.frames.length;
    for (const frame of this.frames) this.settleFrame(frame, 'pending');
  }
}
