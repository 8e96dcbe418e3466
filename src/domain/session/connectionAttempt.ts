import { createSubscriptions } from '../subscriptions';

import { type HostDial, isTransientError } from './hostDial';
import type { DialListener, Phase } from './phase';
import type { SessionErrorCode } from './types';

interface AttemptListener extends DialListener {
  /** A dial failed and another will follow. `retryCount` counts the failed ones. */
  onRetrying(retryCount: number): void;
}

/** Dials once, and again after each of `retryDelaysMs` while the failure is transient. */
export function startConnectionAttempt(
  createDial: () => HostDial,
  retryDelaysMs: readonly number[],
  listener: AttemptListener,
): Phase {
  const subscriptions = createSubscriptions();
  let retryCount = 0;
  let currentDial = startDial();

  function startDial(): HostDial {
    const dial = createDial();
    subscriptions.add(
      dial.link.on('pairingStarted', () => {
        subscriptions.clear();
        listener.onPairingStarted(dial);
      }),
      dial.link.on('accepted', (host) => {
        subscriptions.clear();
        listener.onAccepted(dial.link, host);
      }),
      dial.onFailed(handleFailure),
    );
    return dial;
  }

  function handleFailure(errorCode: SessionErrorCode): void {
    subscriptions.clear();
    const delayMs = retryDelaysMs[retryCount];
    if (delayMs === undefined || !isTransientError(errorCode)) {
      listener.onFailed(errorCode);
      return;
    }
    subscriptions.addTimeout(() => (currentDial = startDial()), delayMs);
    retryCount += 1;
    listener.onRetrying(retryCount);
  }

  return {
    stop(reason) {
      subscriptions.clear();
      currentDial.link.close(reason);
    },
  };
}
