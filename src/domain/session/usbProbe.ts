import type { AuthenticatedHost } from '../protocol/types';
import { createSubscriptions } from '../subscriptions';

import type { HostDial } from './hostDial';
import type { Phase } from './phase';

interface UsbProbeListener {
  /** Hands over the open link, whose host has yet to answer `hello`. */
  onAuthenticated(host: AuthenticatedHost): void;
  /** A companion answered with another protocol version, so it did not identify itself. */
  onVersionMismatch(): void;
  onUnanswered(): void;
}

/** Waits for a handshake on `dial`: a loopback connect can succeed with no host behind it. */
export function startUsbProbe(
  dial: HostDial,
  signal: AbortSignal,
  listener: UsbProbeListener,
): Phase {
  const subscriptions = createSubscriptions();

  function stop(): void {
    subscriptions.clear();
    dial.link.close();
  }

  function handleAbort(): void {
    stop();
    listener.onUnanswered();
  }

  signal.addEventListener('abort', handleAbort);
  subscriptions.add(
    () => signal.removeEventListener('abort', handleAbort),
    dial.link.on('authenticated', (host) => {
      subscriptions.clear();
      listener.onAuthenticated(host);
    }),
    dial.onFailed((errorCode) => {
      subscriptions.clear();
      if (errorCode === 'versionMismatch') listener.onVersionMismatch();
      else listener.onUnanswered();
    }),
  );

  return { stop };
}
