import { once } from 'node:events';
import { connect, type Socket } from 'node:net';

import { createEmitter } from '@/domain/events';
import { toPlainBytes } from '@/domain/protocol/bytes';
import type { ByteStream, ByteStreamEvents, DialStream } from '@/domain/protocol/byteStream';

/** Wraps a connected socket. Attach listeners before returning to the event loop. */
export function wrapNodeSocket(socket: Socket): ByteStream {
  const emitter = createEmitter<ByteStreamEvents>();
  let isClosed = false;

  function handlePeerClose(): void {
    if (isClosed) return;
    isClosed = true;
    socket.destroy();
    emitter.emit('close');
  }

  socket.setNoDelay(true);
  socket.on('data', (chunk) => {
    // A plain Uint8Array, as on the tablet: Buffer overrides `slice` to share memory.
    if (!isClosed) {
      emitter.emit('data', toPlainBytes(chunk));
    }
  });
  socket.on('end', handlePeerClose).on('error', handlePeerClose).on('close', handlePeerClose);

  return {
    on: emitter.on,
    get pendingByteCount() {
      return socket.writableLength;
    },
    write(bytes) {
      if (!isClosed) socket.write(bytes);
    },
    close(finalBytes) {
      if (isClosed) return;
      isClosed = true;
      if (finalBytes) socket.write(finalBytes);
      // Keep reading until the peer's FIN: closing with unread data sends RST, and the peer may
      // then lose `finalBytes`. A peer that never answers must not keep the process alive.
      socket.end().unref();
    },
  };
}

export const dialNodeStream: DialStream = async ({ address, port }, signal) => {
  signal.throwIfAborted();
  // Not connect's `signal` option, which would also destroy the established connection.
  const socket = connect({ host: address, port });
  try {
    await once(socket, 'connect', { signal });
  } catch (error) {
    socket.destroy();
    throw error;
  }
  return wrapNodeSocket(socket);
};
