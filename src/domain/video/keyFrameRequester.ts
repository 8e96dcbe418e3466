const MIN_REQUEST_INTERVAL_MS = 500;

/** Sends at most one request every 500 ms. A request inside that interval is deferred, not lost. */
export class KeyFrameRequester {
  private cooldownTimer: ReturnType<typeof setTimeout> | null = null;
  private isDeferred = false;

  constructor(private readonly sendRequest: () => void) {}

  requestKeyFrame(): void {
    this.isDeferred = this.cooldownTimer !== null;
    if (this.isDeferred) return;
    this.cooldownTimer = setTimeout(() => {
      this.cooldownTimer = null;
      if (this.isDeferred) this.requestKeyFrame();
    }, MIN_REQUEST_INTERVAL_MS);
    this.sendRequest();
  }

  cancelDeferredRequest(): void {
    this.isDeferred = false;
  }

  stop(): void {
    if (this.cooldownTimer !== null) clearTimeout(this.cooldownTimer);
  }
}
