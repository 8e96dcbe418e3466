import { createEmitter } from '@/domain/events';
import type { ByteStream, ByteStreamEvents } from '@/domain/protocol/byteStream';

/** Undelivered bytes up to this size count as accepted by the operating system. */
const SOCKET_BUFFER_BYTE_COUNT = 64 * 1024;

export interface MemoryStreamPair {
  clientStream: ByteStream;
  serverStream: ByteStream;
  /** True holds back data and closes in both directions. False delivers them. */
  setPaused(isPaused: boolean): void;
  /** Drops undelivered data and emits `close` on both streams, like a TCP reset. */
  reset(): void;
}

/** One direction. It delivers in a microtask, so it needs no timer. */
class Pipe {
  readonly emitter = createEmitter<ByteStreamEvents>();
  queuedByteCount = 0;
  isPaused = false;
  /** Like a socket, the pipe buffers until its reader listens. */
  hasReader = false;
  isReaderClosed = false;
  private isEnded = false;
  private isDeliveryScheduled = false;
  private chunks: Uint8Array[] = [];

  write(bytes: Uint8Array): void {
    if (this.isEnded || this.isReaderClosed) return;
    this.chunks.push(bytes);
    this.queuedByteCount += bytes.length;
    this.scheduleDelivery();
  }

  end(): void {
    this.isEnded = true;
    this.scheduleDelivery();
  }

  reset(): void {
    this.chunks = [];
    this.queuedByteCount = 0;
    this.isPaused = false;
    this.end();
  }

  scheduleDelivery(): void {
    if (this.isDeliveryScheduled) return;
    this.isDeliveryScheduled = true;
    void Promise.resolve().then(() => this.deliverChunks());
  }

  private deliverChunks(): void {
    this.isDeliveryScheduled = false;
    while (this.hasReader && !this.isPaused && !this.isReaderClosed) {
      const chunk = this.chunks.shift();
      if (chunk) {
        this.queuedByteCount -= chunk.length;
        this.emitter.emit('data', chunk);
      } else if (this.isEnded) {
        this.isReaderClosed = true;
        this.emitter.emit('close');
      } else {
        return;
      }
    }
  }
}

function createStream(incoming: Pipe, outgoing: Pipe): ByteStream {
  return {
    get pendingByteCount() {
      return Math.max(0, outgoing.queuedByteCount - SOCKET_BUFFER_BYTE_COUNT);
    },
    on(name, listener) {
      if (name === 'data') incoming.hasReader = true;
      incoming.scheduleDelivery();
      return incoming.emitter.on(name, listener);
    },
    write: (bytes) => outgoing.write(bytes),
    close(finalBytes) {
      if (finalBytes) outgoing.write(finalBytes);
      outgoing.end();
      incoming.isReaderClosed = true;
    },
  };
}

export function createMemoryStreamPair(): MemoryStreamPair {
  const toServer = new Pipe();
  const toClient = new Pipe();
  return {
    clientStream: createStream(toClient, toServer),
    serverStream: createStream(toServer, toClient),
    setPaused(isPaused) {
      for (const pipe of [toServer, toClient]) {
        pipe.isPaused = isPaused;
        pipe.scheduleDelivery();
      }
    },
    reset() {
      toServer.reset();
      toClient.reset();
    },
  };
}
