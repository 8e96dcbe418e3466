/**
 * A one-shot timeout that is cheap to postpone. `start` is called for every hover sample, so it
 * keeps a pending native timer, which re-arms itself for the remainder when it fires early.
 */
export class Deadline {
  private timer: ReturnType<typeof setTimeout> | null = null;
  private expiresAtMs = 0;

  constructor(private readonly onExpire: () => void) {}

  /** Replaces any pending expiry with one in `delayMs`. */
  start(delayMs: number): void {
    const expiresAtMs = performance.now() + delayMs;
    if (expiresAtMs < this.expiresAtMs) this.clear();
    this.expiresAtMs = expiresAtMs;
    this.timer ??= setTimeout(() => this.handleTimeout(), delayMs);
  }

  clear(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }

  private handleTimeout(): void {
    this.timer = null;
    const remainingMs = this.expiresAtMs - performance.now();
    if (remainingMs >= 1) this.start(remainingMs);
    else this.onExpire();
  }
}
