import { STATISTICS_INTERVAL_MS, WEAK_LATENCY_MS } from './constants';

const WEAK_ONSET_MS = 5000;
const WEAK_RECOVERY_MS = 3000;

/**
 * Returns a function that takes one latency sample every `STATISTICS_INTERVAL_MS` and returns
 * whether the network is weak. The result flips once consecutive samples that contradict it span
 * `WEAK_ONSET_MS` or `WEAK_RECOVERY_MS`.
 */
export function createWeakNetworkDetector(): (latencyMs: number) => boolean {
  let isWeak = false;
  let contradictingSampleCount = 0;
  return (latencyMs) => {
    const isSampleWeak = latencyMs > WEAK_LATENCY_MS;
    contradictingSampleCount = isSampleWeak === isWeak ? 0 : contradictingSampleCount + 1;
    const spanMs = (contradictingSampleCount - 1) * STATISTICS_INTERVAL_MS;
    if (spanMs >= (isWeak ? WEAK_RECOVERY_MS : WEAK_ONSET_MS)) {
      isWeak = isSampleWeak;
      contradictingSampleCount = 0;
    }
    return isWeak;
  };
}
