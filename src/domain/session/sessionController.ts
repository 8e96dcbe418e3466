import { isFolded } from '../device/fold';
import type { DeviceStatus } from '../device/types';
import type { DiscoveredHost } from '../discovery/types';
import { createEmitter } from '../events';
import { PROTOCOL_VERSION } from '../protocol/constants';
import { createAutoConnectPolicy } from './autoConnectPolicy';
import { RETRY_DELAYS_MS } from './constants';
import { createCountdownTimer } from './countdownTimer';
import { createSessionConnection, type SessionConnection } from './sessionConnection';
import { findNameClash } from './nameClash';
import type { CloseReason } from './phase';
import { describeDiscoveredHost, type SessionContext } from './sessionContext';
import { createSubscriptions } from './subscriptions';
import type {
  HostListScreen,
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
  const { browser, pairedHosts, device } = options;
  const emitter = createEmitter<SessionControllerEvents>();
  const subscriptions = createSubscriptions();
  const policy = createAutoConnectPolicy();
  const countdownTimer = createCountdownTimer(connectAutomatically);
  const hostLists = new Set<{ screen: HostListScreen }>();
  let connection: SessionConnection | null = null;
  let isAutomatic = false;
  /** How the last connection ended. Cleared when the next countdown or connection begins. */
  let outcome: Outcome | null = null;
  let isDeviceFolded = isFolded(device.getFoldMetrics());
  let isDisposed = false;

  function canConnect(): boolean {
    return device.isForeground && !isDeviceFolded && !isDisposed;
  }

  function isConnectInFront(): boolean {
    return canConnect() && [...hostLists].some(({ screen }) => screen === 'connect');
  }

  function isAutoConnecting(): boolean {
    return isAutomatic && connection !== null && !connection.stream && !connection.isPairing;
  }

  function getSession(): Session {
    const session = connection?.getSession() ?? outcome;
    if (session) {
      const hostName = pairedHosts.findHost(session.hostId)?.displayName ?? session.hostName;
      return { ...session, hostName };
    }
    if (hostLists.size === 0) return { state: 'idle' };
    return { state: 'discovering', countdown: countdownTimer.countdown };
  }

  /** Brings the countdown, discovery and the snapshot in line with the current state. */
  function reconcileState(): void {
    const foundHosts = pairedHosts.hosts.filter(({ id }) => browser.findHost(id));
    countdownTimer.setHost(
      isConnectInFront() && !connection ? policy.selectHost(foundHosts) : null,
    );
    if (countdownTimer.countdown || connection?.getSession()) clearOutcome();
    if (isConnectInFront()) policy.recordErrorShown();

    const session = getSession();
    const isRedialing =
      session.state === 'reconnecting' && session.expiresAt !== null && session.transport !== 'usb';
    browser.setActive(device.isForeground && !isDisposed && (hostLists.size > 0 || isRedialing));
    options.onSnapshot({
      session,
      statistics: connection?.statistics ?? null,
      isFolded: isDeviceFolded,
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
    policy.recordFailure(outcome, connection?.isPairing ?? false);
    connection = null;
    reconcileState();
  }

  function closeConnection(reason: CloseReason): void {
    const hostId = connection?.getSession()?.hostId;
    if (hostId && connection?.isPairing) policy.suppressHost(hostId, 'appOpened');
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
    if (host.protocolVersion !== PROTOCOL_VERSION) refuseHost(host, 'versionMismatch');
    else
      replaceConnection(isStartedAutomatically).connect(
        host,
        isStartedAutomatically ? RETRY_DELAYS_MS : [],
      );
  }

  function findConnectableHost(hostId: string): DiscoveredHost | undefined {
    const isBusy = connection?.stream || connection?.getSession()?.hostId === hostId;
    return canConnect() && !isBusy ? browser.findHost(hostId) : undefined;
  }

  function connectAutomatically(hostId: string): void {
    const host = findConnectableHost(hostId);
    if (host) startConnection(host, true);
  }

  function disconnect(): void {
    const session = connection?.getSession();
    const hostId = session?.hostId ?? countdownTimer.countdown?.hostId;
    const hadStream = Boolean(connection?.stream);
    closeConnection('userDisconnected');
    if (hostId) policy.suppressHost(hostId, 'networkChanged');
    if (session && hadStream) {
      const { hostName, transport } = session;
      outcome = { state: 'ended', hostId: session.hostId, hostName, transport };
    }
    reconcileState();
  }

  /** Applies a change of foreground state, fold state or the screen in front. */
  function handleVisibilityChange(): void {
    isDeviceFolded = isFolded(device.getFoldMetrics());
    if (connection?.stream) {
      connection.stream.setSuspended(!canConnect());
    } else if (!canConnect() || (isAutoConnecting() && !isConnectInFront())) {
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
    device.on('displayChanged', handleVisibilityChange),
    device.on('foregroundChanged', (isForeground) => {
      if (isForeground) policy.recordTrigger('appOpened');
      handleVisibilityChange();
    }),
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
    showHostList(screen) {
      const registration = { screen };
      hostLists.add(registration);
      handleVisibilityChange();
      return () => {
        hostLists.delete(registration);
        handleVisibilityChange();
      };
    },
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
      if (!options.isPro() || !canConnect() || connection?.stream || signal.aborted) return false;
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
      isDisposed = true;
      subscriptions.clear();
      closeConnection('userDisconnected');
      reconcileState();
    },
  };
}
