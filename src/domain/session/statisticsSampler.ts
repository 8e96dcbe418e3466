import type { HostLink } from '../protocol/types';

import { STATISTICS_INTERVAL_MS } from './constants';
import type { StreamStatistics } from './types';
import { createWeakNetworkDetector } from './weakNetworkDetector';

const LATENCY_HISTORY_LENGTH = 40;
/** The frame rate is averaged over this many sampling intervals. */
const FRAME_RATE_INTERVAL_COUNT = 2;

/** The history and the weak-network state carry over from one `start` to the next. */
interface StatisticsSampler {
  start(link: Pick<HostLink, 'latency'>): void;
  stop(): void;
}

export function createStatisticsSampler(
  frameCounter: { readonly decodedFrameCount: number },
  onSample: (statistics: StreamStatistics) => void,
): StatisticsSampler {
  const detectWeakNetwork = createWeakNetworkDetector();
  let latencyHistoryMs: number[] = [];
  let frameSamples: { timeMs: number; frameCount: number }[] = [];
  let timer: ReturnType<typeof setInterval> | undefined;

  function measureFrameRate(): number {
    const newest = { timeMs: performance.now(), frameCount: frameCounter.decodedFrameCount };
    const oldest = frameSamples[0] ?? newest;
    frameSamples = [...frameSamples, newest].slice(-FRAME_RATE_INTERVAL_COUNT);
    const elapsedMs = newest.timeMs - oldest.timeMs;
    return elapsedMs > 0
      ? Math.round(((newest.frameCount - oldest.frameCount) * 1000) / elapsedMs)
      : 0;
  }

  function takeSample(latencyMs: number): void {
    latencyHistoryMs = [...latencyHistoryMs, latencyMs].slice(-LATENCY_HISTORY_LENGTH);
    onSample({
      latencyMs,
      fps: measureFrameRate(),
      latencyHistoryMs,
      isNetworkWeak: detectWeakNetwork(latencyMs),
    });
  }

  return {
    start(link) {
      clearInterval(timer);
      frameSamples = [{ timeMs: performance.now(), frameCount: frameCounter.decodedFrameCount }];
      timer = setInterval(() => takeSample(Math.round(link.latency)), STATISTICS_INTERVAL_MS);
    },
    stop: () => clearInterval(timer),
  };
}
