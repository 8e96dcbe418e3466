import type { DeviceStatus } from '../device/types';
import type { DiscoveredHost } from '../discovery/types';
import { createEmitter } from '../events';
import { PROTOCOL_VERSION } from '../protocol/constants';
import { createSubscriptions } from '../subscriptions';

import { createAppVisibility } from './appVisibility';
import { createAutoConnectPolicy } from './autoConnectPolicy';
import { RETRY_DELAYS_MS } from './constants';
import { createCountdownTimer } from './countdownTimer';
import { findNameClash } from './nameClash';
import type { CloseReason } from './phase';
import { createSessionConnection, type SessionConnection } from './sessionConnection';
import { describeDiscoveredHost, type SessionContext } from './sessionContext';
import type {
  Session,
  SessionController,
  SessionControllerEvents,
  SessionErrorCode,
  SessionHost,
  SessionSnapshot,
} from './types';

interface ControllerOptions extends SessionContext {
  device: DeviceStatus;
  isPro(): boolean;
  /** Called after every event that can change the snapshot, even if it did not. */
  onSnapshot(snapshot: SessionSnapshot): void;
}

type Outcome = Extract<Session, { state: 'ended' | 'failed' }>;

/** Decides when a connection starts and ends, and derives the `Session` from it. */
export function createSessionController(
  options: ControllerOptions,
): SessionController & { dispose(): void } {
  const { browser, pairedHosts } = options;
  const emitter = createEmitter<SessionControllerEvents>();
  const subscriptions = createSubscriptions();
  const policy = createAutoConnectPolicy();
  const countdownTimer = createCountdownTimer(connectAutomatically);
  const visibility = createAppVisibility(options.device);
  let connection: SessionConnection | null = null;
  let isAutomatic = false;
  /** How the last connection ended. Cleared when the next countdown or connection begins. */
  let outcome: Outcome | null = null;

  function isAutoConnecting(): boolean {
    return isAutomatic && connection?.stage === 'dialing';
  }

  function getSession(): Session {
    const session = connection?.getSession() ?? outcome;
    if (session) {
      const hostName = pairedHosts.findHost(session.hostId)?.displayName ?? session.hostName;
      return { ...session, hostName };
    }
    if (!visibility.hasHostList()) return { state: 'idle' };
    return { state: 'discovering', countdown: countdownTimer.countdown };
  }

  /** Brings the countdown, discovery and the snapshot in line with the current state. */
  function reconcileState(): void {
    const foundHosts = pairedHosts.hosts.filter(({ id }) => browser.findHost(id));
    countdownTimer.setHost(
      visibility.isConnectInFront() && !connection ? policy.selectHost(foundHosts) : null,
    );
    if (countdownTimer.countdown || connection?.getSession()) clearOutcome();
    if (visibility.isConnectInFront()) policy.recordErrorShown();

    const session = getSession();
    const isRedialing =
      session.state === 'reconnecting' && session.expiresAt !== null && session.transport !== 'usb';
    browser.setActive(visibility.isForeground() && (visibility.hasHostList() || isRedialing));
    options.onSnapshot({
      session,
      statistics: connection?.statistics ?? null,
      isFolded: visibility.isFolded(),
    });
  }

  function clearOutcome(): void {
    outcome = null;
    policy.recordErrorCleared();
  }

  function fail(host: SessionHost, errorCode: SessionErrorCode, clashingHostId?: string): void {
    const conflictingHostId =
      errorCode === 'identityChanged'
        ? (clashingHostId ?? pairedHosts.findHost(host.hostId)?.id ?? null)
        : null;
    outcome = { state: 'failed', errorCode, conflictingHostId, ...host };
    policy.recordFailure(outcome, connection?.stage ?? 'dialing');
    connection = null;
    reconcileState();
  }

  function closeConnection(reason: CloseReason): void {
    const hostId = connection?.getSession()?.hostId;
    if (hostId && connection?.stage === 'pairing') policy.suppressHost(hostId, 'appOpened');
    connection?.close(reason);
    connection = null;
  }

  function replaceConnection(isStartedAutomatically: boolean): SessionConnection {
    closeConnection('userDisconnected');
    isAutomatic = isStartedAutomatically;
    connection = createSessionConnection(options, {
      onChanged: reconcileState,
      onInputInterrupted: () => emitter.emit('inputInterrupted'),
      onFailed: fail,
      onUnanswered() {
        connection = null;
        reconcileState();
      },
    });
    return connection;
  }

  function refuseHost(
    host: DiscoveredHost,
    errorCode: SessionErrorCode,
    clashingHostId?: string,
  ): void {
    closeConnection('userDisconnected');
    fail(describeDiscoveredHost(browser, host), errorCode, clashingHostId);
  }

  function startConnection(host: DiscoveredHost, isStartedAutomatically: boolean): void {
    if (host.protocolVersion !== PROTOCOL_VERSION) {
      refuseHost(host, 'versionMismatch');
      return;
    }
    // A tap dials once, so that its error and the hotspot help appear without a long wait.
    const retryDelaysMs = isStartedAutomatically ? RETRY_DELAYS_MS : [];
    replaceConnection(isStartedAutomatically).connect(host, retryDelaysMs);
  }

  function findConnectableHost(hostId: string): DiscoveredHost | undefined {
    const isBusy = connection?.stream || connection?.getSession()?.hostId === hostId;
    return visibility.canConnect() && !isBusy ? browser.findHost(hostId) : undefined;
  }

  function connectAutomatically(hostId: string): void {
    const host = findConnectableHost(hostId);
    if (host) startConnection(host, true);
  }

  function disconnect(): void {
    const session = connection?.getSession();
    const hostId = session?.hostId ?? countdownTimer.countdown?.hostId;
    const hadStream = Boolean(connection?.stream);
    if (hostId) policy.suppressHost(hostId, 'networkChanged');
    // Closing a pairing replaces that suppression with a longer one.
    closeConnection('userDisconnected');
    if (session && hadStream) {
      const { hostName, transport } = session;
      outcome = { state: 'ended', hostId: session.hostId, hostName, transport };
    }
    reconcileState();
  }

  function handleVisibilityChange(): void {
    if (connection?.stream) {
      connection.stream.setSuspended(!visibility.canConnect());
    } else if (!visibility.canConnect() || (isAutoConnecting() && !visibility.isConnectInFront())) {
      closeConnection('suspended');
    }
    reconcileState();
  }

  function handleForgottenHost(hostId: string): void {
    if (connection?.getSession()?.hostId === hostId) closeConnection('userDisconnected');
    const isConflicting = outcome?.state === 'failed' && outcome.conflictingHostId === hostId;
    if (outcome?.hostId === hostId || isConflicting) clearOutcome();
  }

  subscriptions.add(
    visibility.on('opened', () => policy.recordTrigger('appOpened')),
    visibility.on('changed', handleVisibilityChange),
    browser.on('networkChanged', () => {
      policy.recordTrigger('networkChanged');
      // The host being retried may be on the previous network: choose again among those found now.
      if (isAutoConnecting()) closeConnection('suspended');
      reconcileState();
    }),
    browser.on('hostSeen', (hostId, isNew) => {
      policy.recordHostSeen(hostId, isNew);
      reconcileState();
    }),
    browser.on('changed', reconcileState),
    pairedHosts.on('forgotten', handleForgottenHost),
    pairedHosts.on('changed', reconcileState),
  );
  reconcileState();

  return {
    on: emitter.on,
    showHostList: visibility.showHostList,
    connectToHost(hostId) {
      const host = findConnectableHost(hostId);
      if (!host) return;
      const clashingHost = findNameClash(host, pairedHosts.hosts, browser.state.hosts);
      if (clashingHost) refuseHost(host, 'identityChanged', clashingHost.id);
      else startConnection(host, false);
    },
    pairAsDifferentHost(hostId) {
      const host = findConnectableHost(hostId);
      if (host) startConnection(host, false);
    },
    async connectOverUsb(signal) {
      const canProbe = options.isPro() && visibility.canConnect() && !connection?.stream;
      if (!canProbe || signal.aborted) return false;
      const hasAnswered = replaceConnection(false).probeUsb(signal);
      reconcileState();
      return hasAnswered;
    },
    disconnect,
    dismissError() {
      clearOutcome();
      reconcileState();
    },
    sendInput: (events) => connection?.stream?.sendInput(events),
    dispose() {
      visibility.dispose();
      subscriptions.clear();
      closeConnection('userDisconnected');
      reconcileState();
    },
  };
}
