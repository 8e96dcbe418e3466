import { getTimeUs } from './clock';
import type { ControlBody } from './controlMessages';

/** 10 s of pings: long enough to hold an undelayed one, short enough to follow clock drift. */
const RECENT_PING_COUNT = 20;
const FRAME_AGE_WINDOW_US = 1_000_000;

interface PingSample {
  roundTripUs: number;
  /** Host clock minus tablet clock. */
  clockOffsetUs: number;
}

interface FrameSample {
  captureTimeUs: number;
  decodeTimeUs: number;
}

export class LatencyEstimator {
  private readonly pings: PingSample[] = [];
  private readonly frames: FrameSample[] = [];

  /** The median frame age over the last second, else the latest round trip, else 0. */
  get latencyMs(): number {
    const latestPing = this.pings[this.pings.length - 1];
    if (!latestPing) return 0;
    this.dropOldFrames(getTimeUs());
    // The fastest exchange had the least queueing, so its offset has the smallest error.
    const { clockOffsetUs } = this.pings.reduce((fastest, ping) =>
      ping.roundTripUs <= fastest.roundTripUs ? ping : fastest,
    );
    const agesUs = this.frames
      .map(({ captureTimeUs, decodeTimeUs }) => decodeTimeUs + clockOffsetUs - captureTimeUs)
      .sort((left, right) => left - right);
    const latencyUs = agesUs[Math.floor(agesUs.length / 2)] ?? latestPing.roundTripUs;
    return Math.max(0, latencyUs / 1000);
  }

  recordPong({ pingTimeUs, timeUs }: ControlBody<'pong'>): void {
    const roundTripUs = getTimeUs() - pingTimeUs;
    if (roundTripUs < 0) return;
    this.pings.push({ roundTripUs, clockOffsetUs: timeUs - (pingTimeUs + roundTripUs / 2) });
    if (this.pings.length > RECENT_PING_COUNT) this.pings.shift();
  }

  recordDecodedFrame(captureTimeUs: number): void {
    const decodeTimeUs = getTimeUs();
    this.frames.push({ captureTimeUs, decodeTimeUs });
    this.dropOldFrames(decodeTimeUs);
  }

  private dropOldFrames(timeUs: number): void {
    while (this.frames[0] && timeUs - this.frames[0].decodeTimeUs > FRAME_AGE_WINDOW_US) {
      this.frames.shift();
    }
  }
}
