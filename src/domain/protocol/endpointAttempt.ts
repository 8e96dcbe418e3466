import { concatBytes } from './bytes';
import type { ByteStream, DialStream, Endpoint } from './byteStream';
import { CONNECT_TIMEOUT_MS, HANDSHAKE_TIMEOUT_MS, PROTOCOL_VERSION } from './constants';
import type { CryptoPrimitives, KeyPair } from './cryptoPrimitives';
import { computeFingerprint } from './fingerprint';
import { decodeHostInfo } from './handshakePayloads';
import { sanitizeHostName } from './hostName';
import { LinkError } from './linkError';
import { NoiseHandshake } from './noiseHandshake';
import { encodePreamble, encodeRecord } from './records';
import { RecordStream } from './recordStream';
import type { AuthenticatedHost, LinkFailure } from './types';

/** A connection whose host has the expected key. Message 3 has not been sent. */
export interface VerifiedConnection {
  host: AuthenticatedHost;
  records: RecordStream;
  handshake: NoiseHandshake;
}

/** Exactly one callback is called, unless the attempt is aborted first. */
export interface AttemptOptions {
  crypto: CryptoPrimitives;
  dial: DialStream;
  keyPair: KeyPair;
  expectedFingerprint: string | null;
  /** Must replace the handler of `connection.records` before it returns. */
  onVerified(connection: VerifiedConnection): void;
  onFailure(failure: LinkFailure): void;
}

/** Dials one endpoint and runs the handshake up to the check of the host's key. */
export class EndpointAttempt {
  private readonly dialController = new AbortController();
  private records: RecordStream | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private isSettled = false;

  constructor(
    private readonly endpoint: Endpoint,
    private readonly options: AttemptOptions,
  ) {
    this.armTimer(CONNECT_TIMEOUT_MS, 'TCP connect');
    void this.dialEndpoint();
  }

  /** Does nothing once a callback has been called. */
  abort(): void {
    if (this.isSettled) return;
    this.settle();
    if (this.records) this.records.close();
    else this.dialController.abort();
  }

  private async dialEndpoint(): Promise<void> {
    let stream: ByteStream;
    try {
      stream = await this.options.dial(this.endpoint, this.dialController.signal);
    } catch (error) {
      this.fail({ code: 'unreachable', detail: String(error) });
      return;
    }
    if (this.isSettled) stream.close();
    else this.startHandshake(stream);
  }

  private startHandshake(stream: ByteStream): void {
    this.armTimer(HANDSHAKE_TIMEOUT_MS, 'handshake');
    const preamble = encodePreamble(PROTOCOL_VERSION);
    const handshake = new NoiseHandshake(this.options.crypto, this.options.keyPair, preamble);
    const records: RecordStream = new RecordStream(stream, {
      onPreamble: assertProtocolVersion,
      onRecord: (message2) => {
        const host = this.verifyHost(handshake, message2);
        this.settle();
        this.options.onVerified({ host, records, handshake });
      },
      // adb accepts a loopback connection and then closes it if no companion is listening.
      onFailure: ({ code, detail }) =>
        this.fail({ code: code === 'connectionLost' ? 'unreachable' : code, detail }),
    });
    this.records = records;
    stream.write(concatBytes(preamble, encodeRecord(handshake.writeMessage1())));
  }

  private verifyHost(handshake: NoiseHandshake, message2: Uint8Array): AuthenticatedHost {
    const { crypto, expectedFingerprint } = this.options;
    const { publicKey, payload } = handshake.readMessage2(message2);
    const fingerprint = computeFingerprint(crypto, publicKey);
    if (expectedFingerprint !== null && fingerprint !== expectedFingerprint) {
      throw new LinkError(
        'identityChanged',
        `fingerprint is ${fingerprint}, expected ${expectedFingerprint}`,
      );
    }
    const hostName = sanitizeHostName(decodeHostInfo(payload).hostName) || this.endpoint.address;
    return { fingerprint, publicKey, hostName, endpoint: this.endpoint };
  }

  private armTimer(timeoutMs: number, stepName: string): void {
    clearTimeout(this.timer);
    const detail = `${stepName} timed out after ${timeoutMs} ms`;
    this.timer = setTimeout(() => this.fail({ code: 'unreachable', detail }), timeoutMs);
  }

  private settle(): void {
    this.isSettled = true;
    clearTimeout(this.timer);
  }

  private fail({ code, detail }: LinkFailure): void {
    if (this.isSettled) return;
    this.abort();
    const { address, port } = this.endpoint;
    this.options.onFailure({ code, detail: `${address}:${port}: ${detail}` });
  }
}

function assertProtocolVersion(protocolVersion: number): void {
  if (protocolVersion === PROTOCOL_VERSION) return;
  throw new LinkError(
    'versionMismatch',
    `protocolVersion is ${protocolVersion}, expected ${PROTOCOL_VERSION}`,
  );
}
