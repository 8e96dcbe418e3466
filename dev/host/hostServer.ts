import type { ByteStream } from '@/domain/protocol/byteStream';
import type { ControlMessage } from '@/domain/protocol/controlMessages';
import type { CryptoPrimitives, KeyPair } from '@/domain/protocol/cryptoPrimitives';

import { delayWrites } from './delayedStream';
import { ExtendedDisplay } from './extendedDisplay';
import type { HostContext } from './hostContext';
import { PairingPrompt } from './pairingPrompt';
import { answerHandshake, type AuthenticatedTablet } from './responderHandshake';
import { TabletConnection } from './tabletConnection';

/** Takes each connection from its handshake to a refusal, the pairing prompt or a display. */
export class HostServer {
  readonly pairingPrompt: PairingPrompt;
  /** Both are keyed by the tablet's public key in hex. */
  readonly trustedKeys = new Set<string>();
  readonly displays = new Map<string, ExtendedDisplay>();
  private readonly handshakeAborts = new Set<() => void>();
  private readonly connections = new Set<TabletConnection>();

  constructor(
    private readonly crypto: CryptoPrimitives,
    private readonly context: HostContext,
    private readonly onChanged: () => void,
  ) {
    this.pairingPrompt = new PairingPrompt(crypto, onChanged);
  }

  acceptStream(stream: ByteStream, keyPair: KeyPair): void {
    const { settings } = this.context;
    const delayedStream = delayWrites(stream, () => settings.latencyMs);
    const abortHandshake = answerHandshake(delayedStream, {
      crypto: this.crypto,
      keyPair,
      hostName: settings.hostName,
      protocolVersion: settings.protocolVersion,
      onAuthenticated: (tablet) => {
        this.handshakeAborts.delete(abortHandshake);
        this.answerHello(tablet);
      },
      onClosed: () => this.handshakeAborts.delete(abortHandshake),
    });
    this.handshakeAborts.add(abortHandshake);
  }

  approvePairing(): void {
    const connection = this.pairingPrompt.takeConnection();
    if (!connection) return;
    this.trustedKeys.add(connection.hello.publicKey);
    this.startSession(connection);
  }

  declinePairing(): void {
    this.pairingPrompt.takeConnection()?.close({ type: 'pairingDeclined', body: {} });
  }

  closeConnections(finalMessage?: ControlMessage): void {
    for (const abortHandshake of [...this.handshakeAborts]) abortHandshake();
    for (const connection of [...this.connections]) connection.close(finalMessage);
  }

  /** Closes every connection and removes every display. */
  endSessions(finalMessage?: ControlMessage): void {
    this.closeConnections(finalMessage);
    for (const display of [...this.displays.values()]) display.remove();
  }

  private answerHello(tablet: AuthenticatedTablet): void {
    const { settings } = this.context;
    const connection: TabletConnection = new TabletConnection(tablet, {
      getLatencyMs: () => settings.latencyMs,
      onClosed: () => this.connections.delete(connection),
    });
    this.connections.add(connection);

    const { publicKey, isPairingRequested } = tablet.hello;
    const isTrusted = this.trustedKeys.has(publicKey) && !isPairingRequested;
    if (!settings.isBusy && isTrusted) {
      this.startSession(connection);
    } else if (settings.isBusy || !this.pairingPrompt.startPairing(connection)) {
      connection.close({ type: 'sessionClose', body: { reason: 'hostBusy' } });
    }
  }

  private startSession(connection: TabletConnection): void {
    const { hello } = connection;
    const display =
      this.displays.get(hello.publicKey) ??
      new ExtendedDisplay(hello, this.context, () => {
        this.displays.delete(hello.publicKey);
        this.onChanged();
      });
    this.displays.set(hello.publicKey, display);
    display.attachConnection(connection);
    this.onChanged();
  }
}
