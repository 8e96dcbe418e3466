import type { DiscoveredHost } from '../discovery/types';
import type { Endpoint } from '../protocol/byteStream';
import { APPROVAL_TIMEOUT_MS } from '../protocol/constants';

import { startApproval } from './approval';
import { startConnectionAttempt } from './connectionAttempt';
import { dialHost, getEndpoints, type HostDial, USB_ENDPOINT } from './hostDial';
import type { CloseReason, Phase } from './phase';
import { describeDiscoveredHost, describeHost, type SessionContext } from './sessionContext';
import { type AcceptedLink, startStreamSession, type StreamSession } from './streamSession';
import type {
  ActiveSession,
  PendingSession,
  SessionErrorCode,
  SessionHost,
  StreamStatistics,
} from './types';
import { startUsbProbe } from './usbProbe';

/** A companion with another protocol version closes before it names itself. */
const UNIDENTIFIED_USB_HOST: SessionHost = { hostId: '', hostName: '', transport: 'usb' };

/** `pairing` lasts from the host's commitment until its approval. */
export type ConnectionStage = 'dialing' | 'pairing' | 'streaming';

interface ConnectionListener {
  /** The result of `getSession`, or `statistics`, may have changed. */
  onChanged(): void;
  onInputInterrupted(): void;
  /** The connection is over. */
  onFailed(host: SessionHost, errorCode: SessionErrorCode): void;
  /** The connection is over: no host answered the USB probe. */
  onUnanswered(): void;
}

/** Single use: call `connect` or `probeUsb` once. */
export interface SessionConnection {
  /** Null until the host has accepted the tablet. */
  readonly stream: StreamSession | null;
  readonly statistics: StreamStatistics | null;
  readonly stage: ConnectionStage;
  /** Null while a USB probe has no answer. */
  getSession(): PendingSession | ActiveSession | null;
  connect(host: DiscoveredHost, retryDelaysMs: readonly number[]): void;
  /** Resolves to whether a host answered before `signal` aborted or `close` was called. */
  probeUsb(signal: AbortSignal): Promise<boolean>;
  close(reason?: CloseReason): void;
}

/** Moves one connection through its phases: attempt or USB probe, approval if needed, stream. */
export function createSessionConnection(
  context: SessionContext,
  listener: ConnectionListener,
): SessionConnection {
  const { browser, pairedHosts } = context;
  let phase: Phase | null = null;
  let pendingSession: PendingSession | null = null;
  let stream: StreamSession | null = null;
  let statistics: StreamStatistics | null = null;
  let stage: ConnectionStage = 'dialing';
  let resolveProbe: ((hasAnswered: boolean) => void) | null = null;

  function showPending(session: PendingSession): void {
    pendingSession = session;
    listener.onChanged();
  }

  function createDial(endpoints: Endpoint[], expectedFingerprint: string | null): HostDial {
    const isPaired = (hostId: string): boolean => pairedHosts.findHost(hostId) !== undefined;
    return dialHost(context.createLink(), { endpoints, expectedFingerprint, isPaired });
  }

  function enterAttempt(
    host: SessionHost,
    getDial: () => HostDial,
    retryDelaysMs: readonly number[],
  ): void {
    phase = startConnectionAttempt(getDial, retryDelaysMs, {
      onRetrying: (retryCount) => showPending({ state: 'connecting', retryCount, ...host }),
      onPairingStarted: (dial) => enterApproval(host, dial),
      onAccepted: (link, acceptedHost) =>
        enterStream({ link, host: acceptedHost, pairingCode: null }),
      onFailed: (errorCode) => listener.onFailed(host, errorCode),
    });
    showPending({ state: 'connecting', retryCount: 0, ...host });
  }

  function enterApproval(host: SessionHost, dial: HostDial): void {
    stage = 'pairing';
    stream = null;
    statistics = null;
    phase = startApproval(dial, {
      onPairingCode(pairingCode) {
        const expiresAt = Date.now() + APPROVAL_TIMEOUT_MS;
        showPending({ state: 'awaitingApproval', pairingCode, expiresAt, ...host });
      },
      onApproved: (approvedHost, pairingCode) =>
        enterStream({ link: dial.link, host: approvedHost, pairingCode }),
      onFailed: (errorCode) => listener.onFailed(host, errorCode),
    });
    showPending({ state: 'connecting', retryCount: 0, ...host });
  }

  function enterStream(accepted: AcceptedLink): void {
    const host = describeHost(browser, accepted.host);
    // The stream does not wait for the write, and continues if it fails.
    void (stage === 'pairing'
      ? pairedHosts.savePairing(
          accepted.host,
          host.transport,
          context.getPreferences().autoConnectDefault,
        )
      : pairedHosts.recordConnection(accepted.host, host.transport));
    stage = 'streaming';
    stream = startStreamSession(context, accepted, {
      onChanged: listener.onChanged,
      onInputInterrupted: listener.onInputInterrupted,
      onStatistics(sample) {
        statistics = sample;
        listener.onChanged();
      },
      onPairingStarted: (dial) => enterApproval(host, dial),
      onFailed: (errorCode) => listener.onFailed(host, errorCode),
    });
    phase = stream;
    listener.onChanged();
  }

  function connect(host: DiscoveredHost, retryDelaysMs: readonly number[]): void {
    const hostId = host.fingerprint;
    // A retry uses the newest advertisement, in case the host has moved.
    const getDial = (): HostDial =>
      createDial(getEndpoints(browser.findHost(hostId) ?? host), hostId);
    enterAttempt(describeDiscoveredHost(browser, host), getDial, retryDelaysMs);
  }

  function probeUsb(signal: AbortSignal): Promise<boolean> {
    const dial = createDial([USB_ENDPOINT], null);
    return new Promise((resolve) => {
      resolveProbe = resolve;
      phase = startUsbProbe(dial, signal, {
        onAuthenticated(host) {
          resolve(true);
          enterAttempt(describeHost(browser, host), () => dial, []);
        },
        onVersionMismatch() {
          resolve(true);
          listener.onFailed(UNIDENTIFIED_USB_HOST, 'versionMismatch');
        },
        onUnanswered() {
          resolve(false);
          listener.onUnanswered();
        },
      });
    });
  }

  return {
    get stream() {
      return stream;
    },
    get statistics() {
      return statistics;
    },
    get stage() {
      return stage;
    },
    getSession: () => stream?.getSession() ?? pendingSession,
    connect,
    probeUsb,
    close(reason) {
      phase?.stop(reason);
      resolveProbe?.(false);
    },
  };
}
