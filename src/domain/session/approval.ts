import type { AuthenticatedHost } from '../protocol/types';
import { createSubscriptions } from '../subscriptions';

import type { HostDial } from './hostDial';
import type { Phase } from './phase';
import type { SessionErrorCode } from './types';

interface ApprovalListener {
  onPairingCode(pairingCode: string): void;
  onApproved(host: AuthenticatedHost, pairingCode: string): void;
  onFailed(errorCode: SessionErrorCode): void;
}

/** Follows a dial from the host's pairing commitment to its verdict. Never dials again. */
export function startApproval(dial: HostDial, listener: ApprovalListener): Phase {
  const subscriptions = createSubscriptions();

  function handlePairingCode(pairingCode: string): void {
    subscriptions.add(
      dial.link.on('accepted', (host) => {
        subscriptions.clear();
        listener.onApproved(host, pairingCode);
      }),
    );
    listener.onPairingCode(pairingCode);
  }

  subscriptions.add(
    dial.link.on('pairingCode', handlePairingCode),
    dial.onFailed((errorCode) => {
      subscriptions.clear();
      listener.onFailed(errorCode);
    }),
  );

  return {
    stop(reason) {
      subscriptions.clear();
      dial.link.close(reason);
    },
  };
}
