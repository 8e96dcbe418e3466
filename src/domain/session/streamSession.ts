import type { InputEvent } from '../input/inputEvent';
import type { Endpoint } from '../protocol/byteStream';
import { SILENCE_TIMEOUT_MS } from '../protocol/constants';
import type { AuthenticatedHost, HostLink, LinkFailure } from '../protocol/types';
import { createSubscriptions } from '../subscriptions';
import type { StreamConfig } from '../video/types';

import { PAIRING_CODE_DURATION_MS } from './constants';
import { dialHost, type HostDial } from './hostDial';
import type { CloseReason, DialListener, Phase } from './phase';
import { startReconnection } from './reconnection';
import { describeHost, type SessionContext } from './sessionContext';
import { createStatisticsSampler } from './statisticsSampler';
import type { ActiveSession, ActiveStream, SessionErrorCode, StreamStatistics } from './types';

/** A host that keeps dropping the link as soon as it accepts would otherwise cause a busy loop. */
const MAX_IMMEDIATE_REDIAL_COUNT = 5;
const SHORT_LIVED_LINK_MS = 1000;

export interface AcceptedLink {
  link: HostLink;
  host: AuthenticatedHost;
  /** Null if the host accepted the tablet without an approval. */
  pairingCode: string | null;
}

interface StreamListener extends Omit<DialListener, 'onAccepted'> {
  onChanged(): void;
  onStatistics(statistics: StreamStatistics): void;
  onInputInterrupted(): void;
}

export interface StreamSession extends Phase {
  getSession(): ActiveSession;
  sendInput(events: readonly InputEvent[]): void;
  /** Suspending uses no timer. Resuming starts a reconnection with a full timeout. */
  setSuspended(isSuspended: boolean): void;
}

type LinkStatus =
  | { name: 'streaming' }
  | { name: 'reconnecting'; reconnection: Phase; expiresAt: number }
  | { name: 'suspended' };

/** Runs one stream across any number of links. Call it in the first link's `accepted` listener. */
export function startStreamSession(
  context: SessionContext,
  accepted: AcceptedLink,
  listener: StreamListener,
): StreamSession {
  const { browser, pairedHosts, receiver } = context;
  const sessionSubscriptions = createSubscriptions();
  const linkSubscriptions = createSubscriptions();
  const sampler = createStatisticsSampler(receiver, listener.onStatistics);
  let link: HostLink | null = null;
  /** Consecutive links, the current one included, that have not lasted `SHORT_LIVED_LINK_MS`. */
  let shortLivedLinkCount = 0;
  let lastEndpoint = accepted.host.endpoint;
  let status: LinkStatus = { name: 'streaming' };
  let stream: ActiveStream = {
    ...describeHost(browser, accepted.host),
    startedAt: Date.now(),
    config: null,
    hasPicture: false,
    hostStatus: { isCapturePermitted: true, isInputPermitted: true },
    pairingCode: accepted.pairingCode,
  };

  function updateStream(changes: Partial<ActiveStream>): void {
    stream = { ...stream, ...changes };
    listener.onChanged();
  }

  function adoptLink(newLink: HostLink): void {
    link = newLink;
    shortLivedLinkCount += 1;
    linkSubscriptions.addTimeout(() => (shortLivedLinkCount = 0), SHORT_LIVED_LINK_MS);
    receiver.attach(newLink);
    sampler.start(newLink);
    linkSubscriptions.add(
      newLink.on('streamConfig', handleStreamConfig),
      newLink.on('hostStatus', (hostStatus) => updateStream({ hostStatus })),
      newLink.on('stalled', () => reconnect(SILENCE_TIMEOUT_MS - newLink.silenceMs)),
      newLink.on('recovered', () => handleRecovery(newLink)),
      newLink.on('closed', (failure) => handleClosure(failure, newLink.silenceMs)),
    );
  }

  function closeLink(reason?: CloseReason): void {
    linkSubscriptions.clear();
    link?.close(reason);
    link = null;
  }

  function handleStreamConfig(config: StreamConfig): void {
    const previous = stream.config;
    if (
      previous &&
      (previous.widthPx !== config.widthPx || previous.heightPx !== config.heightPx)
    ) {
      listener.onInputInterrupted();
    }
    updateStream({ config });
  }

  function handleRecovery(recoveredLink: HostLink): void {
    leaveStatus();
    status = { name: 'streaming' };
    sampler.start(recoveredLink);
    listener.onChanged();
  }

  function handleClosure({ code }: LinkFailure, silenceMs: number): void {
    closeLink();
    if (code === 'connectionLost' || code === 'cancelled') {
      reconnect(SILENCE_TIMEOUT_MS - silenceMs);
    } else fail(code);
  }

  function handleReconnected(newLink: HostLink, host: AuthenticatedHost): void {
    const sessionHost = describeHost(browser, host);
    lastEndpoint = host.endpoint;
    status = { name: 'streaming' };
    adoptLink(newLink);
    void pairedHosts.recordConnection(host, sessionHost.transport);
    updateStream(sessionHost);
  }

  function createDial(endpoints: Endpoint[]): HostDial {
    // The host stays trusted for this stream even if its pairing could not be stored.
    const target = { endpoints, expectedFingerprint: stream.hostId, isPaired: () => true };
    return dialHost(context.createLink(), target);
  }

  /** Leaves a stalled link open: it is the fastest way back if the network recovers. */
  function reconnect(timeoutMs: number): void {
    if (status.name === 'reconnecting') return;
    leaveStatus();
    const isUsb = stream.transport === 'usb';
    const isThrottled = shortLivedLinkCount > MAX_IMMEDIATE_REDIAL_COUNT;
    const reconnection = startReconnection(
      { browser, hostId: stream.hostId, lastEndpoint, isUsb, isThrottled, timeoutMs, createDial },
      {
        onAuthenticated: closeLink,
        onAccepted: handleReconnected,
        onPairingStarted(dial) {
          stop();
          listener.onPairingStarted(dial);
        },
        onFailed: fail,
      },
    );
    status = { name: 'reconnecting', reconnection, expiresAt: Date.now() + timeoutMs };
    listener.onChanged();
  }

  /** Ends the work of the current status. The input listener can still write its release. */
  function leaveStatus(reason?: CloseReason): void {
    if (status.name === 'streaming') listener.onInputInterrupted();
    if (status.name === 'reconnecting') status.reconnection.stop(reason);
    sampler.stop();
  }

  function releaseResources(reason?: CloseReason): void {
    leaveStatus(reason);
    status = { name: 'suspended' };
    closeLink(reason);
    receiver.detach();
  }

  function stop(reason?: CloseReason): void {
    sessionSubscriptions.clear();
    releaseResources(reason);
  }

  function fail(errorCode: SessionErrorCode): void {
    // After a loss the host keeps the display for the tablet's return, unless it is told otherwise.
    stop(errorCode === 'videoUnsupported' ? 'userDisconnected' : undefined);
    listener.onFailed(errorCode);
  }

  sessionSubscriptions.add(
    receiver.on('pictureShown', () => updateStream({ hasPicture: true })),
    receiver.on('unsupported', () => fail('videoUnsupported')),
  );
  if (accepted.pairingCode !== null) {
    sessionSubscriptions.addTimeout(
      () => updateStream({ pairingCode: null }),
      PAIRING_CODE_DURATION_MS,
    );
  }
  adoptLink(accepted.link);

  return {
    stop,
    getSession() {
      if (status.name === 'streaming') return { state: 'streaming', ...stream };
      const expiresAt = status.name === 'reconnecting' ? status.expiresAt : null;
      return { state: 'reconnecting', expiresAt, ...stream };
    },
    sendInput(events) {
      if (status.name === 'streaming') link?.send(events);
    },
    setSuspended(isSuspended) {
      if (isSuspended === (status.name === 'suspended')) return;
      if (isSuspended) {
        releaseResources('suspended');
        listener.onChanged();
      } else {
        reconnect(SILENCE_TIMEOUT_MS);
      }
    },
  };
}
