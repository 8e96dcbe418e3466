/** Advances fake timers, and lets pending promises settle. A rendered app needs `advanceTime`. */
export function advanceTimers(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
