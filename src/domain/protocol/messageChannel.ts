import { SILENCE_TIMEOUT_MS } from './constants';
import { type ControlMessage, encodeControlMessage } from './controlMessages';
import { decodeMessage, type Message } from './messages';
import type { NoiseSession } from './noiseHandshake';
import type { RecordStream } from './recordStream';
import { SilenceMonitor } from './silenceMonitor';
import type { LinkFailure } from './types';

interface MessageHandler {
  /** May throw a `LinkError` to end the connection. */
  onMessage(message: Message): void;
  onStalled(): void;
  onRecovered(): void;
  /** The channel is already closed. Called at most once, and not after `close`. */
  onFailure(failure: LinkFailure): void;
}

/** A connection after its handshake, for either peer: encrypted messages and silence detection. */
export class MessageChannel {
  private isClosed = false;
  private readonly silenceMonitor: SilenceMonitor;

  constructor(
    private readonly records: RecordStream,
    private readonly session: NoiseSession,
    private readonly handler: MessageHandler,
  ) {
    this.silenceMonitor = new SilenceMonitor({
      onStalled: () => handler.onStalled(),
      onRecovered: () => handler.onRecovered(),
      onSilent: () =>
        this.fail({ code: 'connectionLost', detail: `no byte for ${SILENCE_TIMEOUT_MS} ms` }),
    });
    records.setHandler({
      onBytes: () => this.silenceMonitor.recordBytes(),
      onRecord: (body) => {
        const message = decodeMessage(session.receiveCipher.decrypt(body));
        if (message) handler.onMessage(message);
      },
      onFailure: (failure) => this.fail(failure),
    });
  }

  get silenceMs(): number {
    return this.silenceMonitor.silenceMs;
  }

  get pendingByteCount(): number {
    return this.records.pendingByteCount;
  }

  sendControl(message: ControlMessage): void {
    this.sendPlaintext(encodeControlMessage(message));
  }

  sendPlaintext(plaintext: Uint8Array): void {
    if (!this.isClosed) this.records.writeRecord(this.session.sendCipher.encrypt(plaintext));
  }

  close(finalMessage?: ControlMessage): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.silenceMonitor.stop();
    const { sendCipher } = this.session;
    this.records.close(finalMessage && sendCipher.encrypt(encodeControlMessage(finalMessage)));
  }

  private fail(failure: LinkFailure): void {
    this.close();
    this.handler.onFailure(failure);
  }
}
