import { useStore } from 'zustand';

import type { FailedSession } from '@/domain/session/types';
import type { PairedHost } from '@/domain/storage/pairedHost';
import { useStores } from '@/providers/StoresProvider';

import { useUsbShortcut } from './useUsbShortcut';

/** An action is null where it cannot help with the failure. */
interface FailureActions {
  /** The paired host whose key no longer matches, for the Forget action. */
  conflictingHost: PairedHost | null;
  retry: (() => void) | null;
  pairAsDifferentHost: (() => void) | null;
  dismiss(): void;
}

export function useFailureActions(failure: FailedSession): FailureActions {
  const { hostId, transport, conflictingHostId } = failure;
  const { discoveredHosts, pairedHosts, sessionController } = useStores();
  const { connectOrOpenSetup } = useUsbShortcut();
  const isHostNearby = useStore(discoveredHosts, ({ hosts }) =>
    hosts.some(({ fingerprint }) => fingerprint === hostId),
  );
  const conflictingHost = useStore(
    pairedHosts,
    ({ hosts }) => hosts.find(({ id }) => id === conflictingHostId) ?? null,
  );

  function getRetry(): (() => void) | null {
    if (conflictingHost) return null;
    if (transport === 'usb') return connectOrOpenSetup;
    return isHostNearby ? () => sessionController.connectToHost(hostId) : null;
  }

  const isNameClash = conflictingHost !== null && conflictingHost.id !== hostId;
  return {
    conflictingHost,
    retry: getRetry(),
    pairAsDifferentHost:
      isNameClash && isHostNearby ? () => sessionController.pairAsDifferentHost(hostId) : null,
    dismiss: () => sessionController.dismissError(),
  };
}
