import { QUERY_INTERVAL_MS } from '../discovery/constants';
import type { Endpoint } from '../protocol/byteStream';
import { createSubscriptions, type Subscriptions } from '../subscriptions';

import type { HostBrowser } from './hostBrowser';
import { getEndpoints, type HostDial, isTransientError } from './hostDial';
import type { CloseReason, DialListener, Phase } from './phase';

/** From the first dial: intervals of 1, 2 and 4 s. */
const REDIAL_TIMES_MS = [1000, 3000, 7000];
/** One query round can bring several replies, and one dial serves them all. */
const DUPLICATE_DIAL_WINDOW_MS = 500;
const MAX_PENDING_DIAL_COUNT = 8;

interface ReconnectionOptions {
  browser: HostBrowser;
  hostId: string;
  lastEndpoint: Endpoint;
  isUsb: boolean;
  timeoutMs: number;
  /** True skips the dial at time 0. */
  isThrottled: boolean;
  createDial(endpoints: Endpoint[]): HostDial;
}

interface ReconnectionListener extends DialListener {
  /** A dial sent `hello`, upon which the host drops the tablet's earlier connection. */
  onAuthenticated(): void;
}

/**
 * Dials until the host accepts or `timeoutMs` passes. Dials overlap, so one that hangs on a dead
 * address delays no other.
 */
export function startReconnection(
  options: ReconnectionOptions,
  listener: ReconnectionListener,
): Phase {
  const { browser, hostId, lastEndpoint, isUsb } = options;
  const triggers = createSubscriptions();
  /** Oldest first. */
  const pendingDials = new Map<HostDial, Subscriptions>();
  let lastDial = { endpointsKey: JSON.stringify(listEndpoints()), timeMs: performance.now() };

  function listEndpoints(): Endpoint[] {
    const discovered = isUsb ? undefined : browser.findHost(hostId);
    const otherEndpoints = (discovered ? getEndpoints(discovered) : []).filter(
      ({ address, port }) => address !== lastEndpoint.address || port !== lastEndpoint.port,
    );
    return [lastEndpoint, ...otherEndpoints];
  }

  function releaseDial(dial: HostDial): void {
    pendingDials.get(dial)?.clear();
    pendingDials.delete(dial);
  }

  function closeDial(dial: HostDial, reason?: CloseReason): void {
    releaseDial(dial);
    dial.link.close(reason);
  }

  function stop(reason?: CloseReason): void {
    triggers.clear();
    for (const dial of [...pendingDials.keys()]) closeDial(dial, reason);
  }

  function watchDial(dial: HostDial): Subscriptions {
    const subscriptions = createSubscriptions();
    let isAuthenticated = false;
    subscriptions.add(
      dial.link.on('authenticated', () => {
        isAuthenticated = true;
        for (const other of [...pendingDials.keys()]) if (other !== dial) closeDial(other);
        listener.onAuthenticated();
      }),
      dial.link.on('pairingStarted', () => {
        releaseDial(dial);
        stop();
        listener.onPairingStarted(dial);
      }),
      dial.link.on('accepted', (host) => {
        releaseDial(dial);
        stop();
        listener.onAccepted(dial.link, host);
      }),
      dial.onFailed((errorCode) => {
        releaseDial(dial);
        // Before authentication, the failure can come from another device at a stale address.
        if (!isAuthenticated || isTransientError(errorCode)) return;
        stop();
        listener.onFailed(errorCode);
      }),
    );
    return subscriptions;
  }

  function startDial(): void {
    const [oldestDial] = pendingDials.keys();
    if (oldestDial && pendingDials.size >= MAX_PENDING_DIAL_COUNT) closeDial(oldestDial);
    const endpoints = listEndpoints();
    lastDial = { endpointsKey: JSON.stringify(endpoints), timeMs: performance.now() };
    const dial = options.createDial(endpoints);
    pendingDials.set(dial, watchDial(dial));
  }

  function handleHostSeen(seenHostId: string): void {
    if (seenHostId !== hostId) return;
    const isDuplicate =
      JSON.stringify(listEndpoints()) === lastDial.endpointsKey &&
      performance.now() - lastDial.timeMs < DUPLICATE_DIAL_WINDOW_MS;
    if (!isDuplicate) startDial();
  }

  triggers.addTimeout(() => {
    stop();
    listener.onFailed('connectionLost');
  }, options.timeoutMs);
  for (const timeMs of REDIAL_TIMES_MS) triggers.addTimeout(startDial, timeMs);
  // Nothing announces a restored cable, so USB polls as often as discovery would query.
  if (isUsb) triggers.addInterval(startDial, QUERY_INTERVAL_MS);
  else {
    triggers.add(browser.on('networkChanged', startDial), browser.on('hostSeen', handleHostSeen));
  }
  if (!options.isThrottled) startDial();

  return { stop };
}
