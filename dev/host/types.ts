import type { Subscribable } from '@/domain/events';
import type { InputEvent } from '@/domain/input/inputEvent';
import type { ByteStream } from '@/domain/protocol/byteStream';
import type { CryptoPrimitives } from '@/domain/protocol/cryptoPrimitives';
import type { FrameOutcome, HostStatus } from '@/domain/protocol/types';
import type { Quality } from '@/domain/storage/preferences';
import type { StreamConfig } from '@/domain/video/types';

/** A simulated desktop and its encoder. One exists per virtual display. */
export interface FrameSource {
  /** False while the desktop is unchanged since the last `encodeFrame`. */
  readonly hasChanged: boolean;
  configure(config: StreamConfig): void;
  /** Captures the desktop now and resolves to one Annex B access unit. Calls never overlap. */
  encodeFrame(request: { isKeyFrame: boolean; bitrateBps: number }): Promise<Uint8Array>;
  applyInput(event: InputEvent): void;
  close(): void;
}

/** Decides when the next frame is captured, and at what bitrate. One exists per `streamConfig`. */
export interface FlowControl {
  readonly canSendFrame: boolean;
  readonly bitrateBps: number;
  recordSentFrame(frameId: number, byteCount: number, isKeyFrame: boolean): void;
  /** `frameId` can be that of a frame from before the `streamConfig`. */
  recordAck(frameId: number, outcome: FrameOutcome): void;
}

export interface FlowControlOptions {
  fps: number;
  /** The limit of the tablet's preferred quality. */
  maxBitrateBps: number;
}

export interface Resolution {
  widthPx: number;
  heightPx: number;
}

/** The positions of the simulated Mac's switches. */
export interface HostSettings {
  hostName: string;
  protocolVersion: number;
  isRunning: boolean;
  isBusy: boolean;
  isDesktopStatic: boolean;
  latencyMs: number;
  /** Null lets each tablet's display and quality decide. */
  resolution: Resolution | null;
  status: HostStatus;
}

export interface VirtualDisplay extends StreamConfig {
  deviceId: string;
  deviceName: string;
  mode: 'extended';
  quality: Quality;
}

/** The TXT record. */
export interface HostAdvertisement {
  hostName: string;
  fingerprint: string;
  protocolVersion: number;
}

export interface FakeHostOptions {
  crypto: CryptoPrimitives;
  hostName: string;
  /** Default: a random key. */
  privateKey?: Uint8Array;
  /** Time from creation until `advertisement` is non-null. Default: 0. */
  appearDelayMs?: number;
  /** Default: an always-changing source of synthetic bytes that no decoder can display. */
  createFrameSource?(): FrameSource;
  /** Default: `AdaptiveFlowControl`. */
  createFlowControl?(options: FlowControlOptions): FlowControl;
  /** False leaves both input event lists empty, so that a long run does not grow. Default: true. */
  isInputRecorded?: boolean;
}

/** A simulated Mac. `changed` reports a new pairing code, display list, trusted key or setting. */
export interface FakeHost extends Subscribable<{ changed(): void }> {
  readonly hostName: string;
  readonly publicKey: Uint8Array;
  readonly fingerprint: string;
  readonly settings: Readonly<HostSettings>;
  readonly trustedTabletKeys: readonly Uint8Array[];
  /** Null while the companion is not running or has not appeared yet. */
  readonly advertisement: HostAdvertisement | null;
  /** The code on the Mac's screen, while it awaits approval. */
  readonly pairingCode: string | null;
  readonly virtualDisplays: readonly VirtualDisplay[];
  /** Every decoded event from the wire. */
  readonly receivedInputEvents: readonly InputEvent[];
  /** What the desktop was given: the received events that were legal, and the host's own releases. */
  readonly appliedInputEvents: readonly InputEvent[];
  /** The number of streams passed to `acceptConnection`. */
  readonly connectionCount: number;

  /** Speaks the protocol on `stream`. Closes it at once if the companion is not running. */
  acceptConnection(stream: ByteStream): void;
  approvePairing(): void;
  declinePairing(): void;
  /** Pairs without a prompt, as if the tablet had been approved earlier. */
  trustTablet(tabletPublicKey: Uint8Array): void;
  forgetTablets(): void;
  /** Closes every connection without `sessionClose`. */
  dropLink(): void;
  /** Sends `sessionClose` with `hostEnded`. */
  endSession(): void;
  /** False closes every connection, refuses new ones and stops the advertisement. */
  setRunning(isRunning: boolean): void;
  /** True answers each `hello` with `hostBusy`. */
  setBusy(isBusy: boolean): void;
  /** Delays every byte that the host sends by `latencyMs`. */
  setLatency(latencyMs: number): void;
  setResolution(widthPx: number, heightPx: number): void;
  /** True sends no frames except key frames, as for an unchanging desktop. */
  setDesktopStatic(isStatic: boolean): void;
  setHostStatus(status: Partial<HostStatus>): void;
  setHostName(hostName: string): void;
  setProtocolVersion(protocolVersion: number): void;
  /** Handshakes with a new key from now on, while still advertising the old fingerprint. */
  replaceHandshakeKey(): void;
  dispose(): void;
}
