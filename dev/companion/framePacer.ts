/** Unused bitrate accumulates for at most this long. */
const MAX_BURST_MS = 100;

/** A token bucket that holds a stream to a changing bitrate by delaying its next frame. */
interface FramePacer {
  readonly isFrameAllowed: boolean;
  recordFrame(byteCount: number, bitrateBps: number): void;
}

export function createFramePacer(): FramePacer {
  let nextFrameAtMs = -Infinity;
  return {
    get isFrameAllowed() {
      return performance.now() >= nextFrameAtMs;
    },
    recordFrame(byteCount, bitrateBps) {
      const transmitTimeMs = ((byteCount * 8) / bitrateBps) * 1000;
      nextFrameAtMs = Math.max(nextFrameAtMs, performance.now() - MAX_BURST_MS) + transmitTimeMs;
    },
  };
}
