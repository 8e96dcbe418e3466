import { createEmitter } from '../events';

import type { DialStream } from './byteStream';
import type { CryptoPrimitives } from './cryptoPrimitives';
import type { VerifiedConnection } from './endpointAttempt';
import { raceEndpoints } from './endpointRace';
import { encodeHello } from './handshakePayloads';
import { HostConnection } from './hostConnection';
import type {
  ConnectResult,
  HostLink,
  HostLinkEvents,
  HostLinkFactory,
  HostTarget,
  LinkFailure,
  TabletProfile,
} from './types';

export function createHostLinkFactory(crypto: CryptoPrimitives, dial: DialStream): HostLinkFactory {
  return (tablet) => createHostLink(crypto, dial, tablet);
}

function createHostLink(
  crypto: CryptoPrimitives,
  dial: DialStream,
  tablet: TabletProfile,
): HostLink {
  const emitter = createEmitter<HostLinkEvents>();
  let isUsed = false;
  let abortRace: (() => void) | null = null;
  let connection: HostConnection | null = null;
  /** Non-null while `connect` is pending. */
  let resolveConnect: ((result: ConnectResult) => void) | null = null;

  function settleConnect(result: ConnectResult): void {
    resolveConnect?.(result);
    resolveConnect = null;
  }

  function reportFailure(failure: LinkFailure): void {
    if (resolveConnect) settleConnect({ status: 'failed', failure });
    else emitter.emit('closed', failure);
  }

  /** Sends message 3, the first that identifies the tablet. Only the race's winner gets here. */
  function completeHandshake(verified: VerifiedConnection, target: HostTarget): void {
    const { host, records, handshake } = verified;
    const isPairingRequested = !target.isPaired(host.fingerprint);
    const { message, session } = handshake.writeMessage3(encodeHello(tablet, isPairingRequested));
    records.writeRecord(message);
    connection = new HostConnection({
      crypto,
      records,
      session,
      isPairingRequested,
      emitter,
      onAccepted() {
        settleConnect({ status: 'accepted', host });
        emitter.emit('accepted', host);
      },
      onFailure: reportFailure,
    });
    emitter.emit('authenticated', host);
  }

  function connect(target: HostTarget): Promise<ConnectResult> {
    if (isUsed) {
      const detail = 'connect was called after connect or close';
      return Promise.resolve({ status: 'failed', failure: { code: 'cancelled', detail } });
    }
    isUsed = true;
    return new Promise((resolve) => {
      resolveConnect = resolve;
      abortRace = raceEndpoints(target.endpoints, {
        crypto,
        dial,
        keyPair: tablet.keyPair,
        expectedFingerprint: target.expectedFingerprint,
        onVerified: (verified) => completeHandshake(verified, target),
        onFailure: reportFailure,
      });
    });
  }

  return {
    on: emitter.on,
    get latency() {
      return connection?.latencyEstimator.latencyMs ?? 0;
    },
    get silenceMs() {
      return connection?.silenceMs ?? 0;
    },
    connect,
    send: (events) => connection?.sendInput(events),
    acknowledgeFrame: (frame, outcome) => connection?.acknowledgeFrame(frame, outcome),
    requestKeyFrame: () => connection?.requestKeyFrame(),
    close(reason) {
      isUsed = true;
      abortRace?.();
      connection?.close(reason);
      const detail = 'close was called while connect was pending';
      settleConnect({ status: 'failed', failure: { code: 'cancelled', detail } });
    },
  };
}
