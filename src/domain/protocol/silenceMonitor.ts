import { PING_INTERVAL_MS, SILENCE_TIMEOUT_MS, STALL_TIMEOUT_MS } from './constants';

const MAX_TIMER_LATENESS_MS = 250;

interface SilenceListener {
  onStalled(): void;
  onRecovered(): void;
  /** The monitor has stopped. */
  onSilent(): void;
}

/** Reports 2 s and 15 s without a byte. A byte costs one clock read and no timer call. */
export class SilenceMonitor {
  private lastByteTimeMs = performance.now();
  private isStalled = false;
  private isRearmed = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly listener: SilenceListener) {
    this.armTimer(STALL_TIMEOUT_MS);
  }

  get silenceMs(): number {
    return performance.now() - this.lastByteTimeMs;
  }

  recordBytes(): void {
    this.lastByteTimeMs = performance.now();
    this.isRearmed = false;
    if (!this.isStalled) return;
    this.isStalled = false;
    this.armTimer(STALL_TIMEOUT_MS);
    this.listener.onRecovered();
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private armTimer(delayMs: number): void {
    clearTimeout(this.timer);
    const dueTimeMs = performance.now() + delayMs;
    this.timer = setTimeout(() => this.checkSilence(dueTimeMs), Math.ceil(delayMs));
  }

  private checkSilence(dueTimeMs: number): void {
    const remainingMs = (this.isStalled ? SILENCE_TIMEOUT_MS : STALL_TIMEOUT_MS) - this.silenceMs;
    const isLate = performance.now() - dueTimeMs > MAX_TIMER_LATENESS_MS;
    if (remainingMs > 0) {
      this.armTimer(remainingMs);
    } else if (isLate && !this.isRearmed) {
      // This thread was blocked, so received bytes may still be queued behind this timer.
      this.isRearmed = true;
      this.armTimer(PING_INTERVAL_MS);
    } else if (this.isStalled) {
      this.listener.onSilent();
    } else {
      this.isStalled = true;
      this.isRearmed = false;
      this.armTimer(Math.max(0, SILENCE_TIMEOUT_MS - this.silenceMs));
      this.listener.onStalled();
    }
  }
}
