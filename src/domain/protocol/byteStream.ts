import type { Subscribable } from '../events';

export interface ByteStreamEvents {
  /** The listener owns `bytes`: the stream never reuses the buffer. */
  data(bytes: Uint8Array): void;
  /** The peer ended the stream, or it failed. Emitted at most once, and not after `close()`. */
  close(): void;
}

/** A connected, ordered byte stream, such as a TCP socket with TCP_NODELAY. */
export interface ByteStream extends Subscribable<ByteStreamEvents> {
  /** Bytes passed to `write` that the operating system has not accepted yet. */
  readonly pendingByteCount: number;
  /** Does nothing once the stream is closed. */
  write(bytes: Uint8Array): void;
  /** Flushes earlier writes and `finalBytes`, then closes. Uses no timer. Idempotent. */
  close(finalBytes?: Uint8Array): void;
}

export interface Endpoint {
  /** An IPv4 address in dotted-decimal form. */
  address: string;
  port: number;
}

/** Rejects if the connection fails or `signal` aborts. The caller owns the timeout. */
export type DialStream = (endpoint: Endpoint, signal: AbortSignal) => Promise<ByteStream>;
