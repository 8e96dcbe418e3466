import type { Subscribable } from '../events';
import type { InputEvent } from '../input/inputEvent';
import type { HostStatus, LinkErrorCode } from '../protocol/types';
import type { Transport } from '../storage/pairedHost';
import type { StreamConfig } from '../video/types';

export type SessionErrorCode = Exclude<LinkErrorCode, 'cancelled'> | 'videoUnsupported';

/** `hostId` and `hostName` are empty for a `versionMismatch` over USB, which precedes the handshake. */
export interface SessionHost {
  /** The host's fingerprint. */
  hostId: string;
  /** The paired host's `displayName`, else the name that the host reports. */
  hostName: string;
  transport: Transport;
}

export interface ActiveStream extends SessionHost {
  startedAt: number;
  /** Null until the first `streamConfig`. */
  config: StreamConfig | null;
  /** True from the session's first decoded frame. */
  hasPicture: boolean;
  hostStatus: HostStatus;
  /** The code of the pairing that began this session, for its first 10 s. */
  pairingCode: string | null;
}

export interface Countdown {
  hostId: string;
  /** Epoch milliseconds. */
  endsAt: number;
}

/** Times are epoch milliseconds. */
export type Session =
  | { state: 'idle' }
  | { state: 'discovering'; countdown: Countdown | null }
  /** `retryCount` is 0 during the first attempt, then counts the failed ones. */
  | ({ state: 'connecting'; retryCount: number } & SessionHost)
  | ({ state: 'awaitingApproval'; pairingCode: string; expiresAt: number } & SessionHost)
  | ({ state: 'streaming' } & ActiveStream)
  /** `expiresAt` is null while the session is suspended: in the background, or folded. */
  | ({ state: 'reconnecting'; expiresAt: number | null } & ActiveStream)
  /** The user disconnected. */
  | ({ state: 'ended' } & SessionHost)
  | ({
      state: 'failed';
      errorCode: SessionErrorCode;
      /** For `identityChanged`: the paired host to forget. It differs from `hostId` on a name clash. */
      conflictingHostId: string | null;
    } & SessionHost);

/** A host is being dialed, or has yet to approve the tablet. */
export type PendingSession = Extract<Session, { state: 'connecting' | 'awaitingApproval' }>;

/** There is a stream, whether or not its link is up. */
export type ActiveSession = Extract<Session, { state: 'streaming' | 'reconnecting' }>;

export type FailedSession = Extract<Session, { state: 'failed' }>;

export interface SessionSnapshot {
  session: Session;
  /** Replaced at most twice a second, and without replacing `session`. Null until measured. */
  statistics: StreamStatistics | null;
  isFolded: boolean;
}

export interface StreamStatistics {
  latencyMs: number;
  fps: number;
  /** One sample every 500 ms, oldest first. */
  latencyHistoryMs: number[];
  isNetworkWeak: boolean;
}

/** The screen in front. Discovery runs for both; auto-connect only for `connect`. */
export type HostListScreen = 'connect' | 'devices';

export interface SessionControllerEvents {
  /**
   * Input is about to stop reaching the host: a disconnect, suspension, stall, link loss or
   * resolution change. A release that the listener passes to `sendInput` is still written.
   */
  inputInterrupted(): void;
}

export interface SessionController extends Subscribable<SessionControllerEvents> {
  /** Registers a focused host list until the returned function is called. */
  showHostList(screen: HostListScreen): () => void;
  /** Connects to a discovered host. Does nothing while that host is already being connected. */
  connectToHost(hostId: string): void;
  /** Like `connectToHost`, for a new host that has the name of a paired one. */
  pairAsDifferentHost(hostId: string): void;
  /**
   * Dials the USB endpoint once. Resolves to true if a host answered, after which the session
   * proceeds or fails as on Wi-Fi; to false, with no error, if none did or `signal` aborted.
   */
  connectOverUsb(signal: AbortSignal): Promise<boolean>;
  /** Cancels the countdown, the connection attempt or the approval, or ends the stream. */
  disconnect(): void;
  /** Leaves the `failed` state. */
  dismissError(): void;
  /** Writes `events` synchronously while `streaming`, and drops them otherwise. */
  sendInput(events: readonly InputEvent[]): void;
}
