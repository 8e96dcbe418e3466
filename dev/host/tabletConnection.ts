import { getTimeUs } from '@/domain/protocol/clock';
import type { ControlMessage } from '@/domain/protocol/controlMessages';
import type { Hello } from '@/domain/protocol/handshakePayloads';
import { createViolation } from '@/domain/protocol/linkError';
import { MessageChannel } from '@/domain/protocol/messageChannel';
import type { Message } from '@/domain/protocol/messages';

import type { AuthenticatedTablet } from './responderHandshake';

export type CloseCause = 'userDisconnected' | 'other';

/** The current owner of a connection: the pairing prompt or a display. */
interface ConnectionOwner {
  /** Returns false if `message` is illegal in the owner's state. */
  onMessage(message: Message): boolean;
  onStalled?(): void;
  onClosed(cause: CloseCause): void;
}

interface ConnectionOptions {
  getLatencyMs(): number;
  onClosed(): void;
}

/** The host's end of a connection after the handshake. It answers pings and routes the rest. */
export class TabletConnection {
  readonly hello: Hello;
  readonly handshakeHash: Uint8Array;
  readonly channel: MessageChannel;
  owner: ConnectionOwner | null = null;
  /** The time of the ping sent at the last stall, until its pong arrives. */
  private stallPingTimeUs: number | null = null;

  constructor(
    { hello, records, session }: AuthenticatedTablet,
    private readonly options: ConnectionOptions,
  ) {
    this.hello = hello;
    this.handshakeHash = session.handshakeHash;
    this.channel = new MessageChannel(records, session, {
      onMessage: (message) => this.receiveMessage(message),
      onStalled: () => this.handleStall(),
      onRecovered() {},
      onFailure: () => this.close(),
    });
  }

  /** True while arriving input may have been written during an outage. */
  get isInputStale(): boolean {
    return this.stallPingTimeUs !== null;
  }

  close(finalMessage?: ControlMessage, cause: CloseCause = 'other'): void {
    const { owner } = this;
    this.owner = null;
    this.channel.close(finalMessage);
    this.options.onClosed();
    owner?.onClosed(cause);
  }

  private handleStall(): void {
    this.stallPingTimeUs = getTimeUs();
    this.channel.sendControl({ type: 'ping', body: { timeUs: this.stallPingTimeUs } });
    this.owner?.onStalled?.();
  }

  private receiveMessage(message: Message): void {
    if (message.type === 'ping') {
      this.sendPong(message.body.timeUs);
    } else if (message.type === 'pong') {
      if (message.body.pingTimeUs === this.stallPingTimeUs) this.stallPingTimeUs = null;
    } else if (message.type === 'sessionClose') {
      const { reason } = message.body;
      this.close(undefined, reason === 'userDisconnected' ? reason : 'other');
    } else if (!this.owner?.onMessage(message)) {
      throw createViolation(`${message.type} is illegal in the host's current state`);
    }
  }

  private sendPong(pingTimeUs: number): void {
    // The tablet assumes a symmetric path, and would report half of a one-way delay. A pong that
    // is stamped halfway through the simulated delay keeps its clock offset exact.
    const timeUs = getTimeUs() + Math.round((this.options.getLatencyMs() * 1000) / 2);
    this.channel.sendControl({ type: 'pong', body: { pingTimeUs, timeUs } });
  }
}
