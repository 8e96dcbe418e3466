import type { Emitter } from '../events';
import type { InputEvent } from '../input/inputEvent';
import type { VideoFrame } from '../video/types';

import { Admission } from './admission';
import { getTimeUs } from './clock';
import { PING_INTERVAL_MS } from './constants';
import type { CryptoPrimitives } from './cryptoPrimitives';
import { sendInputEvents } from './inputSender';
import { LatencyEstimator } from './latencyEstimator';
import { LinkError } from './linkError';
import { MessageChannel } from './messageChannel';
import type { Message } from './messages';
import type { NoiseSession } from './noiseHandshake';
import type { RecordStream } from './recordStream';
import { StreamReader } from './streamReader';
import type { FrameOutcome, HostLinkEvents, LinkFailure } from './types';
import { encodeFrameAck } from './videoMessages';

/** A host that leaves this much unread is treated as lost, which bounds the send queue. */
const MAX_PENDING_BYTE_COUNT = 1024 * 1024;

interface HostConnectionOptions {
  crypto: CryptoPrimitives;
  records: RecordStream;
  session: NoiseSession;
  isPairingRequested: boolean;
  emitter: Emitter<HostLinkEvents>;
  onAccepted(): void;
  /** The connection is already closed. */
  onFailure(failure: LinkFailure): void;
}

/** The tablet's end of a connection after the handshake. */
export class HostConnection {
  readonly latencyEstimator = new LatencyEstimator();
  private readonly channel: MessageChannel;
  private readonly admission: Admission;
  private readonly streamReader: StreamReader;
  private readonly pingTimer: ReturnType<typeof setInterval>;
  private isAccepted = false;

  constructor(private readonly options: HostConnectionOptions) {
    const { crypto, records, session, isPairingRequested, emitter } = options;
    this.channel = new MessageChannel(records, session, {
      onMessage: (message) => this.receiveMessage(message),
      onStalled: () => this.isAccepted && emitter.emit('stalled'),
      onRecovered: () => this.isAccepted && emitter.emit('recovered'),
      onFailure: (failure) => this.fail(failure),
    });
    this.admission = new Admission({
      crypto,
      handshakeHash: session.handshakeHash,
      isPairingRequested,
      onCommitment: (nonce) => {
        emitter.emit('pairingStarted');
        this.channel.sendControl({ type: 'pairingNonce', body: { nonce } });
      },
      onPairingCode: (pairingCode) => emitter.emit('pairingCode', pairingCode),
      onAccepted: () => {
        this.isAccepted = true;
        options.onAccepted();
      },
      onTimeout: (failure) => this.fail(failure),
    });
    this.streamReader = new StreamReader(emitter, (frame) =>
      this.acknowledgeFrame(frame, 'discarded'),
    );
    this.pingTimer = setInterval(() => this.sendPing(), PING_INTERVAL_MS);
    this.sendPing();
  }

  get silenceMs(): number {
    return this.channel.silenceMs;
  }

  sendInput(events: readonly InputEvent[]): void {
    if (this.isAccepted) sendInputEvents(this.channel, events);
  }

  acknowledgeFrame(
    frame: Pick<VideoFrame, 'frameId' | 'captureTimeUs'>,
    outcome: FrameOutcome,
  ): void {
    if (!this.isAccepted) return;
    this.channel.sendPlaintext(encodeFrameAck(frame.frameId, outcome));
    if (outcome === 'decoded') this.latencyEstimator.recordDecodedFrame(frame.captureTimeUs);
  }

  requestKeyFrame(): void {
    if (this.isAccepted) this.channel.sendControl({ type: 'keyFrameRequest', body: {} });
  }

  close(reason?: 'userDisconnected' | 'suspended'): void {
    clearInterval(this.pingTimer);
    this.admission.stop();
    this.channel.close(reason && { type: 'sessionClose', body: { reason } });
  }

  private receiveMessage(message: Message): void {
    switch (message.type) {
      case 'ping': {
        const body = { pingTimeUs: message.body.timeUs, timeUs: getTimeUs() };
        return this.channel.sendControl({ type: 'pong', body });
      }
      case 'pong':
        return this.latencyEstimator.recordPong(message.body);
      case 'sessionClose': {
        const { reason } = message.body;
        const code = reason === 'hostBusy' ? 'hostBusy' : 'hostEnded';
        throw new LinkError(code, `the host sent sessionClose with reason ${reason}`);
      }
      default:
        return (this.isAccepted ? this.streamReader : this.admission).receiveMessage(message);
    }
  }

  private sendPing(): void {
    const { pendingByteCount } = this.channel;
    if (pendingByteCount > MAX_PENDING_BYTE_COUNT) {
      this.fail({ code: 'connectionLost', detail: `${pendingByteCount} bytes are unsent` });
      return;
    }
    this.channel.sendControl({ type: 'ping', body: { timeUs: getTimeUs() } });
  }

  private fail(failure: LinkFailure): void {
    this.close();
    this.options.onFailure(failure);
  }
}
