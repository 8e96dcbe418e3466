import type { DiscoveredHost } from '@/domain/discovery/types';
import type { Endpoint } from '@/domain/protocol/byteStream';
import type { LinkErrorCode } from '@/domain/protocol/types';
import type { Session } from '@/domain/session/types';

import { createNodeCommand } from './managedProcess';
import type { NetworkNamespace } from './namespaces';
import { waitUntil } from './waitUntil';

export interface TabletCommand {
  /** The host to connect to. */
  hostId: string;
}

export type TabletEventData =
  | { type: 'started' }
  | { type: 'found'; host: DiscoveredHost }
  | { type: 'lost'; host: DiscoveredHost }
  | { type: 'session'; session: Session }
  | { type: 'linkAccepted'; endpoint: Endpoint }
  | { type: 'linkStalled' }
  | { type: 'linkClosed'; code: LinkErrorCode }
  | { type: 'frameDecoded' };

/** `timeMs` is taken in the tablet's process, so it excludes the delay of the test's own. */
type TabletEvent<Type = TabletEventData['type']> = Extract<TabletEventData, { type: Type }> & {
  timeMs: number;
};

/** Starts the app's stores in `namespace`, with the Connect screen in front. */
export async function startTablet(namespace: NetworkNamespace) {
  const command = createNodeCommand('tests/network/support/tabletMain.ts');
  const tabletProcess = namespace.startProcess(command, { hasIpcChannel: true });
  const events: TabletEvent[] = [];
  let nextEventIndex = 0;
  tabletProcess.child.on('message', (event: TabletEvent) => events.push(event));

  /** Resolves to the first matching event after the one that the previous call returned. */
  async function waitForEvent<Type extends TabletEventData['type']>(
    type: Type,
    isMatch: (event: TabletEvent<Type>) => boolean = () => true,
  ): Promise<TabletEvent<Type>> {
    const describe = (): string => {
      const log = events.filter((event) => event.type !== 'frameDecoded').slice(-20);
      return `"${type}" after:\n${log.map((event) => JSON.stringify(event)).join('\n')}\n${tabletProcess.output}`;
    };
    const event = await waitUntil(
      () =>
        events
          .slice(nextEventIndex)
          .filter((candidate): candidate is TabletEvent<Type> => candidate.type === type)
          .find(isMatch),
      describe,
    );
    nextEventIndex = events.indexOf(event) + 1;
    return event;
  }

  async function waitForSession<State extends Session['state']>(state: State) {
    const event = await waitForEvent('session', ({ session }) => session.state === state);
    return { ...(event.session as Extract<Session, { state: State }>), timeMs: event.timeMs };
  }

  const { timeMs: startedAtMs } = await waitForEvent('started');
  return {
    startedAtMs,
    events,
    waitForEvent,
    waitForSession,
    /** Excludes every event so far from later waits. */
    skipEvents: () => void (nextEventIndex = events.length),
    connectToHost: (hostId: string) => tabletProcess.child.send({ hostId } satisfies TabletCommand),
  };
}
