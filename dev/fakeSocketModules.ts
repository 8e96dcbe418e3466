import { Buffer } from 'node:buffer';

/** A stand-in for `NativeModules.QuickBase64`. Node's codec is native code too. */
export const fakeQuickBase64 = {
  base64ToArrayBuffer(text: string): ArrayBuffer {
    const buffer = new ArrayBuffer(Buffer.byteLength(text, 'base64'));
    Buffer.from(buffer).write(text, 'base64');
    return buffer;
  },
  base64FromArrayBuffer(buffer: ArrayBuffer): string {
    return Buffer.from(buffer).toString('base64');
  },
};

type EmitDeviceEvent = (name: string, payload: object) => void;

/** One native socket. Nothing happens by itself: the caller plays the peer and the native threads. */
export class FakeNativeSocket {
  /** The writes that reached the operating system. */
  readonly sentChunks: Uint8Array[] = [];
  isNoDelay = false;
  isConnected = false;
  isDestroyed = false;
  private queuedWrites: { base64: string; msgId: number }[] = [];

  constructor(
    private readonly id: number,
    readonly options: Record<string, unknown>,
    private readonly emitDeviceEvent: EmitDeviceEvent,
  ) {}

  completeConnect(): void {
    this.isConnected = true;
    this.emit('connect', { connection: {} });
  }

  /** Fails the connect or a write. */
  fail(error: string): void {
    this.emit('error', { error });
  }

  /** Delivers one read, encoded as the native side encodes it. */
  receiveBase64(data: string): void {
    this.emit('data', { data });
  }

  receiveEnd(): void {
    this.emit('end', {});
  }

  /** Runs the native write thread until its queue is empty. */
  flushWrites(): void {
    const writes = this.queuedWrites;
    this.queuedWrites = [];
    for (const { base64, msgId } of writes) {
      this.sentChunks.push(new Uint8Array(fakeQuickBase64.base64ToArrayBuffer(base64)));
      this.emit('written', { msgId });
    }
  }

  queueWrite(base64: string, msgId: number): void {
    this.queuedWrites.push({ base64, msgId });
  }

  /** Discards queued writes. `close` follows from another thread, so it is asynchronous. */
  destroy(): void {
    this.isDestroyed = true;
    this.queuedWrites = [];
    void Promise.resolve().then(() => this.emit('close', { hadError: false }));
  }

  private emit(name: string, payload: object): void {
    this.emitDeviceEvent(name, { id: this.id, ...payload });
  }
}

/** A stand-in for `NativeModules.TcpSockets` that keeps the defects of `TcpSocketModule.java`. */
export class FakeTcpSockets {
  /** The socket of the latest `connect`. */
  lastSocket: FakeNativeSocket | undefined;
  private readonly sockets = new Map<number, FakeNativeSocket>();

  /** `emitDeviceEvent` stands for `DeviceEventEmitter.emit`. */
  constructor(private readonly emitDeviceEvent: EmitDeviceEvent) {}

  connect(id: number, _host: string, _port: number, options: Record<string, unknown>): void {
    this.lastSocket = new FakeNativeSocket(id, options, this.emitDeviceEvent);
    this.sockets.set(id, this.lastSocket);
  }

  write(id: number, base64: string, msgId: number): void {
    this.getSocket(id).queueWrite(base64, msgId);
  }

  setNoDelay(id: number, isNoDelay: boolean): void {
    this.getSocket(id).isNoDelay = isNoDelay;
  }

  /** Takes the worst side of the native race: a socket that is still connecting is missed. */
  end(id: number): void {
    const socket = this.sockets.get(id);
    if (!socket?.isConnected) return;
    this.sockets.delete(id);
    socket.destroy();
  }

  destroy(id: number): void {
    this.end(id);
  }

  /** `NativeEventEmitter` requires these two methods, which are empty in Java too. */
  addListener(): void {}

  removeListeners(): void {}

  /** On Android this exception is uncaught and ends the process. */
  private getSocket(id: number): FakeNativeSocket {
    const socket = this.sockets.get(id);
    if (!socket) throw new Error(`No socket with id ${id}`);
    return socket;
  }
}
