import type { FrameOutcome } from '@/domain/protocol/types';

import { clampValue } from '../clampValue';

import type { FlowControl, FlowControlOptions } from './types';

const MIN_BITRATE_BPS = 2_000_000;
const MIN_WINDOW_FRAME_COUNT = 2;
const MAX_WINDOW_FRAME_COUNT = 8;
/** The window has one spare frame for each multiple of this frame rate. */
const FPS_PER_SPARE_FRAME = 60;
/** The minimum acknowledgement time covers the current period and the previous one. */
const MIN_ACK_PERIOD_MS = 5000;
/** A window that was capped for a slow decoder regains one frame in this time. */
const CAP_RECOVERY_MS = 10_000;

const LATE_QUEUE_DELAY_MS = 20;
const CUT_FACTOR = 0.8;
const CUT_INTERVAL_MS = 250;
const MIN_LATE_RUN_MS = 30;

const RAISE_QUEUE_DELAY_MS = 15;
const RAISE_FACTOR = 1.05;
const RAISE_INTERVAL_MS = 100;
const RAISE_HOLD_MS = 500;

interface SentFrame {
  sendTimeMs: number;
  byteCount: number;
  isKeyFrame: boolean;
}

/** Consecutive late acknowledgements. `byteCount` leaves out the first, which starts the clock. */
interface LateRun {
  startTimeMs: number;
  byteCount: number;
}

/** The policy of docs/protocol.md: a window sized by the round trip, and a delay-based bitrate. */
export class AdaptiveFlowControl implements FlowControl {
  bitrateBps: number;
  private readonly framesInFlight = new Map<number, SentFrame>();
  private lateRun: LateRun | null = null;
  private periodStartTimeMs = performance.now();
  private periodMinAckMs = Infinity;
  private previousMinAckMs = Infinity;
  private windowCap = MAX_WINDOW_FRAME_COUNT;
  private capTimeMs = -Infinity;
  private cutTimeMs = -Infinity;
  private raiseTimeMs = -Infinity;

  constructor(private readonly options: FlowControlOptions) {
    this.bitrateBps = options.maxBitrateBps;
  }

  get canSendFrame(): boolean {
    return this.framesInFlight.size < this.windowFrameCount;
  }

  recordSentFrame(frameId: number, byteCount: number, isKeyFrame: boolean): void {
    this.framesInFlight.set(frameId, { sendTimeMs: performance.now(), byteCount, isKeyFrame });
  }

  recordAck(frameId: number, outcome: FrameOutcome): void {
    const frame = this.framesInFlight.get(frameId);
    if (!frame) return;
    this.framesInFlight.delete(frameId);
    const timeMs = performance.now();
    if (this.lateRun) this.lateRun.byteCount += frame.byteCount;
    if (outcome === 'discarded') {
      // An earlier frame is still inside the decoder, so the decoder is the bottleneck.
      const [oldestFrameId = frameId] = this.framesInFlight.keys();
      if (oldestFrameId < frameId) this.lowerWindowCap(timeMs);
      return;
    }
    const ackMs = timeMs - frame.sendTimeMs;
    this.recordAckTime(timeMs, ackMs);
    // A key frame is slow because it is large, which says nothing about the queue.
    if (!frame.isKeyFrame) this.adjustBitrate(timeMs, ackMs - this.minAckMs);
  }

  private get windowFrameCount(): number {
    const { minAckMs } = this;
    if (minAckMs === Infinity) return MIN_WINDOW_FRAME_COUNT;
    const roundTripFrameCount = Math.ceil((minAckMs * this.options.fps) / 1000);
    const spareFrameCount = Math.ceil(this.options.fps / FPS_PER_SPARE_FRAME);
    const regainedFrameCount = Math.floor((performance.now() - this.capTimeMs) / CAP_RECOVERY_MS);
    const cap = Math.min(MAX_WINDOW_FRAME_COUNT, this.windowCap + regainedFrameCount);
    return clampValue(roundTripFrameCount + spareFrameCount, MIN_WINDOW_FRAME_COUNT, cap);
  }

  private lowerWindowCap(timeMs: number): void {
    if (timeMs - this.capTimeMs < CUT_INTERVAL_MS) return;
    this.windowCap = Math.max(MIN_WINDOW_FRAME_COUNT, this.windowFrameCount - 1);
    this.capTimeMs = timeMs;
  }

  private get minAckMs(): number {
    return Math.min(this.periodMinAckMs, this.previousMinAckMs);
  }

  private recordAckTime(timeMs: number, ackMs: number): void {
    if (timeMs - this.periodStartTimeMs >= MIN_ACK_PERIOD_MS) {
      this.periodStartTimeMs = timeMs;
      this.previousMinAckMs = this.periodMinAckMs;
      this.periodMinAckMs = Infinity;
    }
    this.periodMinAckMs = Math.min(this.periodMinAckMs, ackMs);
  }

  private adjustBitrate(timeMs: number, queueDelayMs: number): void {
    if (queueDelayMs > LATE_QUEUE_DELAY_MS) return this.recordLateAck(timeMs);
    this.lateRun = null;
    if (
      queueDelayMs < RAISE_QUEUE_DELAY_MS &&
      timeMs - this.cutTimeMs >= RAISE_HOLD_MS &&
      timeMs - this.raiseTimeMs >= RAISE_INTERVAL_MS
    ) {
      this.raiseTimeMs = timeMs;
      this.bitrateBps = Math.min(this.bitrateBps * RAISE_FACTOR, this.options.maxBitrateBps);
    }
  }

  /**
   * Late frames leave a queue back to back, so their rate is the link's capacity. After a short
   * Wi-Fi stall that rate is high, and the bitrate stays.
   */
  private recordLateAck(timeMs: number): void {
    const { startTimeMs, byteCount } = (this.lateRun ??= { startTimeMs: timeMs, byteCount: 0 });
    const runMs = timeMs - startTimeMs;
    if (runMs < MIN_LATE_RUN_MS || timeMs - this.cutTimeMs < CUT_INTERVAL_MS) return;
    this.lateRun = { startTimeMs: timeMs, byteCount: 0 };
    const deliveredRateBps = (byteCount * 8 * 1000) / runMs;
    const cutBitrateBps = Math.max(MIN_BITRATE_BPS, CUT_FACTOR * deliveredRateBps);
    if (cutBitrateBps >= this.bitrateBps) return;
    this.cutTimeMs = timeMs;
    this.bitrateBps = cutBitrateBps;
  }
}
