import { AUTO_CONNECT_DELAY_MS } from './constants';
import type { Countdown } from './types';

interface CountdownTimer {
  readonly countdown: Countdown | null;
  /** Keeps a running countdown to the same host, restarts for another, and stops for null. */
  setHost(hostId: string | null): void;
}

export function createCountdownTimer(onElapsed: (hostId: string) => void): CountdownTimer {
  let countdown: Countdown | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setHost(hostId: string | null): void {
    if (hostId === (countdown?.hostId ?? null)) return;
    clearTimeout(timer);
    countdown = null;
    if (hostId === null) return;
    countdown = { hostId, endsAt: Date.now() + AUTO_CONNECT_DELAY_MS };
    timer = setTimeout(() => {
      countdown = null;
      onElapsed(hostId);
    }, AUTO_CONNECT_DELAY_MS);
  }

  return {
    get countdown() {
      return countdown;
    },
    setHost,
  };
}
