import type { DialStream, Endpoint } from '@/domain/protocol/byteStream';
import type { CryptoPrimitives } from '@/domain/protocol/cryptoPrimitives';
import { createHostLinkFactory } from '@/domain/protocol/hostLink';
import type { HostLink, LinkFailure, TabletProfile } from '@/domain/protocol/types';
import type { VideoFrame } from '@/domain/video/types';

import { waitUntil } from './timers';

export interface CompanionTarget {
  crypto: CryptoPrimitives;
  dial: DialStream;
  endpoint: Endpoint;
}

export interface ProbeOptions {
  tablet: TabletProfile;
  expectedFingerprint: string | null;
  isPairingRequested: boolean;
}

/** One connection of the app's own `HostLink`, with a log of what arrives and hooks on what leaves. */
export class Probe {
  readonly link: HostLink;
  readonly frames: VideoFrame[] = [];
  /** The plaintext of each transport message from the companion. */
  readonly plaintexts: Uint8Array[] = [];
  fingerprint: string | null = null;
  isPairingStarted = false;
  isAccepted = false;
  failure: LinkFailure | null = null;

  isAcknowledgingFrames = true;
  /** Changes an outgoing transport message before its encryption. */
  rewriteMessage = (plaintext: Uint8Array): Uint8Array => plaintext;
  /** Changes one write to the socket. Null drops it. */
  rewriteBytes = (bytes: Uint8Array): Uint8Array | null => bytes;

  constructor(target: CompanionTarget, options: ProbeOptions) {
    const createLink = createHostLinkFactory(
      this.interceptCrypto(target.crypto),
      this.interceptDial(target),
    );
    const link = createLink(options.tablet);
    this.link = link;
    link.on('authenticated', (host) => (this.fingerprint = host.fingerprint));
    link.on('pairingStarted', () => (this.isPairingStarted = true));
    link.on('accepted', () => (this.isAccepted = true));
    link.on('closed', (failure) => (this.failure = failure));
    link.on('videoFrame', (frame) => {
      this.frames.push(frame);
      if (this.isAcknowledgingFrames) link.acknowledgeFrame(frame, 'decoded');
    });
    void link
      .connect({
        endpoints: [target.endpoint],
        expectedFingerprint: options.expectedFingerprint,
        isPaired: () => !options.isPairingRequested,
      })
      .then((result) => {
        if (result.status === 'failed') this.failure = result.failure;
      });
  }

  /** Throws the link's failure, or `problem` after `timeoutMs`, unless `isDone` becomes true first. */
  async expectEvent(isDone: () => boolean, timeoutMs: number, problem: string): Promise<void> {
    await waitUntil(() => isDone() || this.failure !== null, timeoutMs);
    if (isDone()) return;
    this.assertOpen();
    throw new Error(`${problem} within ${timeoutMs} ms`);
  }

  async expectClosed(timeoutMs: number): Promise<void> {
    const isClosed = await waitUntil(() => this.failure !== null, timeoutMs);
    if (!isClosed) throw new Error(`the connection was still open after ${timeoutMs} ms`);
  }

  assertOpen(): void {
    if (this.failure) throw new Error(`${this.failure.code}: ${this.failure.detail}`);
  }

  /** Only transport messages have no associated data. */
  private interceptCrypto(crypto: CryptoPrimitives): CryptoPrimitives {
    return {
      ...crypto,
      encryptAesGcm: (key, nonce, associatedData, plaintext) => {
        const message = associatedData.length === 0 ? this.rewriteMessage(plaintext) : plaintext;
        return crypto.encryptAesGcm(key, nonce, associatedData, message);
      },
      decryptAesGcm: (key, nonce, associatedData, ciphertextWithTag) => {
        const plaintext = crypto.decryptAesGcm(key, nonce, associatedData, ciphertextWithTag);
        if (associatedData.length === 0) this.plaintexts.push(plaintext);
        return plaintext;
      },
    };
  }

  private interceptDial({ dial }: CompanionTarget): DialStream {
    return async (endpoint, signal) => {
      const stream = await dial(endpoint, signal);
      return {
        get pendingByteCount() {
          return stream.pendingByteCount;
        },
        on: (name, listener) => stream.on(name, listener),
        close: (finalBytes) => stream.close(finalBytes),
        write: (bytes) => {
          const rewrittenBytes = this.rewriteBytes(bytes);
          if (rewrittenBytes) stream.write(rewrittenBytes);
        },
      };
    };
  }
}
