import type { PairedHost } from '../storage/pairedHost';

import { isTransientError } from './hostDial';
import type { ConnectionStage } from './sessionConnection';
import type { FailedSession } from './types';

/** From weakest to strongest. A trigger lifts the suppressions that wait for it or a weaker one. */
const TRIGGERS = ['hostReturned', 'networkChanged', 'appOpened'] as const;

type Trigger = (typeof TRIGGERS)[number];

/** A host whose stream was lost, and that never left the list, counts as returned after this. */
const LOST_STREAM_RETRY_DELAY_MS = 10_000;

interface Suppression {
  until: Trigger;
  /** From this monotonic time, any reply of the host is a `hostReturned` trigger. */
  returnTimeMs: number;
}

/** Decides which host, if any, may be connected without a tap. */
interface AutoConnectPolicy {
  suppressHost(hostId: string, until: Trigger): void;
  /** Suppresses the failed host, and holds back the others so that they cannot replace its error. */
  recordFailure(failure: FailedSession, stage: ConnectionStage): void;
  recordErrorShown(): void;
  recordErrorCleared(): void;
  recordHostSeen(hostId: string, isNew: boolean): void;
  recordTrigger(trigger: Exclude<Trigger, 'hostReturned'>): void;
  /** Returns the id of the first eligible entry of `pairedHosts`, or null. */
  selectHost(pairedHosts: readonly PairedHost[]): string | null;
}

function getRetryTrigger({ errorCode, transport }: FailedSession, stage: ConnectionStage): Trigger {
  // Each further pairing attempt would give an interceptor one more guess at matching codes.
  if (stage === 'pairing') return 'appOpened';
  if (errorCode === 'hostEnded') return 'networkChanged';
  if (!isTransientError(errorCode)) return 'appOpened';
  // Discovery is off during a USB session, so the host would appear to return at once.
  return transport === 'usb' ? 'networkChanged' : 'hostReturned';
}

export function createAutoConnectPolicy(): AutoConnectPolicy {
  const suppressions = new Map<string, Suppression>();
  /** A host that last replied before the latest trigger may be on a network that is gone. */
  const seenHostIds = new Set<string>();
  let pendingError: { hostId: string; isShown: boolean } | null = null;

  function liftSuppression(hostId: string, trigger: Trigger): void {
    const until = suppressions.get(hostId)?.until;
    if (until && TRIGGERS.indexOf(until) <= TRIGGERS.indexOf(trigger)) suppressions.delete(hostId);
  }

  function isEligible({ id, autoConnect }: PairedHost): boolean {
    if (pendingError && pendingError.hostId !== id) return false;
    return autoConnect && seenHostIds.has(id) && !suppressions.has(id);
  }

  return {
    suppressHost: (hostId, until) => suppressions.set(hostId, { until, returnTimeMs: Infinity }),
    recordFailure(failure, stage) {
      suppressions.set(failure.hostId, {
        until: getRetryTrigger(failure, stage),
        returnTimeMs:
          stage === 'streaming' ? performance.now() + LOST_STREAM_RETRY_DELAY_MS : Infinity,
      });
      pendingError = { hostId: failure.hostId, isShown: false };
    },
    recordErrorShown() {
      if (pendingError) pendingError.isShown = true;
    },
    recordErrorCleared() {
      pendingError = null;
    },
    recordHostSeen(hostId, isNew) {
      seenHostIds.add(hostId);
      const returnTimeMs = suppressions.get(hostId)?.returnTimeMs ?? Infinity;
      if (isNew || performance.now() >= returnTimeMs) liftSuppression(hostId, 'hostReturned');
    },
    recordTrigger(trigger) {
      seenHostIds.clear();
      for (const hostId of [...suppressions.keys()]) liftSuppression(hostId, trigger);
      if (pendingError?.isShown) pendingError = null;
    },
    selectHost: (pairedHosts) => pairedHosts.find(isEligible)?.id ?? null,
  };
}
