import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 250;

function getRemainingSeconds(endsAt: number): number {
  return Math.max(0, Math.ceil((endsAt - Date.now()) / 1000));
}

/** Returns the whole seconds until `endsAt` (epoch milliseconds), rounded up and never negative. */
export function useRemainingSeconds(endsAt: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(() => getRemainingSeconds(endsAt));
  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(getRemainingSeconds(endsAt)),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [endsAt]);
  return remainingSeconds;
}
