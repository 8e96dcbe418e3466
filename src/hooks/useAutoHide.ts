import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/providers/ServicesProvider';

/**
 * Calls `onTimeout` once `isVisible` has been true for `timeoutMs`, or for longer if the user's
 * accessibility settings ask for it. Returns a function that restarts the timeout.
 */
export function useAutoHide(
  isVisible: boolean,
  timeoutMs: number,
  onTimeout: () => void,
): () => void {
  const { systemUi } = useServices();
  const [restartCount, setRestartCount] = useState(0);
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!isVisible) return;
    const timer = systemUi
      .getRecommendedTimeout(timeoutMs)
      .then((recommendedMs) => setTimeout(() => handleTimeout(), recommendedMs));
    return () => void timer.then(clearTimeout);
  }, [systemUi, isVisible, timeoutMs, restartCount]);

  return () => setRestartCount((count) => count + 1);
}
