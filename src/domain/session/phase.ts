import type { AuthenticatedHost, HostLink } from '../protocol/types';

import type { HostDial } from './hostDial';
import type { SessionErrorCode } from './types';

export type CloseReason = NonNullable<Parameters<HostLink['close']>[0]>;

/** One step of a connection. It stops by itself before it reports an outcome to its listener. */
export interface Phase {
  /** Closes the phase's links and removes its timers. Its listener is not called afterwards. */
  stop(reason?: CloseReason): void;
}

/** The outcomes of a phase that dials. The first two hand the open link to the listener. */
export interface DialListener {
  onAccepted(link: HostLink, host: AuthenticatedHost): void;
  /** The dialing phase ends here, so no automatic retry can follow a pairing commitment. */
  onPairingStarted(dial: HostDial): void;
  onFailed(errorCode: SessionErrorCode): void;
}
