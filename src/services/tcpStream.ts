import { fromByteArray } from 'react-native-quick-base64';
import type TcpSocket from 'react-native-tcp-socket';

import { createEmitter, type Unsubscribe } from '@/domain/events';
import { toPlainBytes } from '@/domain/protocol/bytes';
import type { ByteStream, ByteStreamEvents } from '@/domain/protocol/byteStream';

/**
 * A react-native-tcp-socket connection. It wraps the socket before `connect`, because the native
 * reader starts first: `data` and `end` can both precede that event.
 */
export class TcpStream implements ByteStream {
  pendingByteCount = 0;
  private readonly emitter = createEmitter<ByteStreamEvents>();
  /** `peerClosed`: the native socket is gone, and writing to it would crash the app. */
  private state: 'open' | 'peerClosed' | 'closed' = 'open';
  /** Events that arrived before the first listener. Null once they have been delivered. */
  private earlyEvents: (() => void)[] | null = [];

  constructor(private readonly socket: TcpSocket.Socket) {
    socket.on('data', (data) => this.handleData(data as Uint8Array));
    socket.on('end', () => this.handlePeerClose());
    socket.on('error', () => this.handlePeerClose());
    socket.on('close', () => this.handlePeerClose());
  }

  get isOpen(): boolean {
    return this.state === 'open';
  }

  on<Name extends keyof ByteStreamEvents>(
    name: Name,
    listener: ByteStreamEvents[Name],
  ): Unsubscribe {
    if (this.earlyEvents) void Promise.resolve().then(() => this.deliverEarlyEvents());
    return this.emitter.on(name, listener);
  }

  write(bytes: Uint8Array): void {
    if (!this.isOpen) return;
    const byteCount = bytes.length;
    this.pendingByteCount += byteCount;
    // The library forwards a base64 string as it is, but encodes bytes in JavaScript.
    this.socket.write(fromByteArray(bytes), 'base64', () => {
      this.pendingByteCount -= byteCount;
      this.destroyIfFlushed();
    });
  }

  close(finalBytes?: Uint8Array): void {
    if (finalBytes) this.write(finalBytes);
    this.state = 'closed';
    this.destroyIfFlushed();
  }

  /** The library's `end()` and `destroy()` both discard writes that are still queued natively. */
  private destroyIfFlushed(): void {
    if (this.state === 'closed' && this.pendingByteCount === 0) this.socket.destroy();
  }

  private handleData(buffer: Uint8Array): void {
    const bytes = toPlainBytes(buffer);
    this.deliver(() => this.emitter.emit('data', bytes));
  }

  private handlePeerClose(): void {
    if (!this.isOpen) return;
    this.state = 'peerClosed';
    // The library leaves a socket open if `end` precedes `connect`.
    if (this.socket.pending) this.socket.once('connect', () => this.socket.destroy());
    this.deliver(() => this.emitter.emit('close'));
  }

  private deliver(emitEvent: () => void): void {
    if (this.state === 'closed') return;
    if (this.earlyEvents) this.earlyEvents.push(emitEvent);
    else emitEvent();
  }

  private deliverEarlyEvents(): void {
    const events = this.earlyEvents ?? [];
    this.earlyEvents = null;
    for (const emitEvent of events) this.deliver(emitEvent);
  }
}
