import type { Subscribable } from '../events';
import type { InputEvent } from '../input/inputEvent';
import type { Quality } from '../storage/preferences';
import type { DecoderCapability, StreamConfig, VideoFrame } from '../video/types';

import type { Endpoint } from './byteStream';
import type { KeyPair } from './cryptoPrimitives';

/** The tablet's identity and the facts that it reports in `hello`. */
export interface TabletProfile {
  keyPair: KeyPair;
  deviceId: string;
  deviceName: string;
  display: { widthPx: number; heightPx: number; densityDpi: number; refreshRateHz: number };
  decoders: DecoderCapability[];
  quality: Quality;
}

export interface HostTarget {
  /** Dialed concurrently. The first to complete handshake message 2 with the expected key is used. */
  endpoints: Endpoint[];
  /** Null accepts any host key: over USB the handshake identifies the host. */
  expectedFingerprint: string | null;
  /** Whether a PairedHost exists for the handshake key. `isPairingRequested` is its negation. */
  isPaired(fingerprint: string): boolean;
}

/** A host that proved possession of its static key in the handshake. */
export interface AuthenticatedHost {
  /** SHA-256 of `publicKey`, in lowercase hex. */
  fingerprint: string;
  publicKey: Uint8Array;
  hostName: string;
  endpoint: Endpoint;
}

export interface HostStatus {
  isCapturePermitted: boolean;
  isInputPermitted: boolean;
}

export type LinkErrorCode =
  /** No endpoint completed the TCP connect and the handshake in time. */
  | 'unreachable'
  | 'versionMismatch'
  | 'identityChanged'
  | 'declined'
  | 'approvalTimeout'
  | 'hostBusy'
  | 'hostEnded'
  /** The stream closed, or was silent for 15 s, after the handshake. */
  | 'connectionLost'
  /** A failed tag, a malformed or oversized message, or one that is illegal in the current state. */
  | 'protocolViolation'
  /** `close()` was called while `connect` was pending. */
  | 'cancelled';

export interface LinkFailure {
  code: LinkErrorCode;
  /** Technical description for tests and the conformance check. Never shown to users. */
  detail: string;
}

export type ConnectResult =
  { status: 'accepted'; host: AuthenticatedHost } | { status: 'failed'; failure: LinkFailure };

export interface HostLinkEvents {
  /** Handshake message 2 was verified and `hello` was sent. */
  authenticated(host: AuthenticatedHost): void;
  /** `pairingCommitment` arrived. From here on the attempt must not be retried automatically. */
  pairingStarted(): void;
  /** The reveal was verified. Starts the 60 s approval timeout. */
  pairingCode(pairingCode: string): void;
  /** Emitted before any `streamConfig`, which can precede the continuation of `connect`. */
  accepted(host: AuthenticatedHost): void;
  streamConfig(config: StreamConfig): void;
  videoFrame(frame: VideoFrame): void;
  hostStatus(status: HostStatus): void;
  /** An accepted link received no byte for 2 s. It stays open and writable. */
  stalled(): void;
  /** A stalled link received a byte. */
  recovered(): void;
  /** An accepted link ended for a reason other than `close()`. */
  closed(failure: LinkFailure): void;
}

/** `pending` acknowledges a frame that the decoder still holds after 100 ms without output. */
export type FrameOutcome = 'decoded' | 'discarded' | 'pending';

/** One encrypted connection to a host. Single use: attach listeners, then call `connect` once. */
export interface HostLink extends Subscribable<HostLinkEvents> {
  /** Median capture-to-decoded age over the last second, else the round-trip time, in ms. */
  readonly latency: number;
  /** Milliseconds since the last received byte. */
  readonly silenceMs: number;
  /** Never rejects. */
  connect(host: HostTarget): Promise<ConnectResult>;
  /** Writes `events` synchronously as `inputBatch`. Does nothing unless the link is accepted. */
  send(events: readonly InputEvent[]): void;
  acknowledgeFrame(
    frame: Pick<VideoFrame, 'frameId' | 'captureTimeUs'>,
    outcome: FrameOutcome,
  ): void;
  requestKeyFrame(): void;
  /** Sends `sessionClose` if `reason` is given and the handshake is complete. Uses no timer. */
  close(reason?: 'userDisconnected' | 'suspended'): void;
}

export type HostLinkFactory = (tablet: TabletProfile) => HostLink;
