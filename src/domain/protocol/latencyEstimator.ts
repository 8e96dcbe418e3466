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

/** Each offset is within half its round trip of the true one, unless a clock stopped in between. */
function isSameClockOffset(first: PingSample, second: PingSample): boolean {
  const maxErrorUs = (first.roundTripUs + second.roundTripUs) / 2;
  return Math.abs(first.clockOffsetUs - second.clockOffsetUs) <= maxErrorUs;
}

export class LatencyEstimator {
  private pings: PingSample[] = [];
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
    const sample = { roundTripUs, clockOffsetUs: timeUs - (pingTimeUs + roundTripUs / 2) };
    // A Mac's clock stops while it sleeps, and a link outlasts a short sleep.
    const validPings = this.pings.filter((ping) => isSameClockOffset(ping, sample));
    this.pings = [...validPings, sample].slice(-RECENT_PING_COUNT);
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
