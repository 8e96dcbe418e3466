/** The monotonic clock in whole microseconds, as `ping`, `pong` and frames carry it. */
export function getTimeUs(): number {
  return Math.round(performance.now() * 1000);
}
