import { base64 } from '@scure/base';

import { dialFakeSocket, flushTasks } from '../../tests/support/dialFakeSocket';

/** Returns a connected stream and its events. `beforeConnect` runs ahead of the `connect` event. */
async function openStream(beforeConnect = (_nativeSocket) => {}) {
  const { dial, nativeSocket } = await dialFakeSocket();
  beforeConnect(nativeSocket);
  nativeSocket.completeConnect();
  const stream = await dial;
  const events = [];
  stream.on('data', (bytes) => events.push(bytes));
  stream.on('close', () => events.push('close'));
  await flushTasks();
  return { stream, nativeSocket, events };
}

const encode = (...bytes) => base64.encode(Uint8Array.from(bytes));

describe('reading', () => {
  test('emits each read synchronously as a plain Uint8Array', async () => {
    const { nativeSocket, events } = await openStream();
    nativeSocket.receiveBase64(encode(1, 2, 255));
    expect(events).toStrictEqual([Uint8Array.of(1, 2, 255)]);
  });

  test('keeps a read that precedes the connect event', async () => {
    const { events } = await openStream((socket) => socket.receiveBase64(encode(7)));
    expect(events).toEqual([Uint8Array.of(7)]);
  });
});

describe('writing', () => {
  test('sends only the bytes of a view', async () => {
    const { stream, nativeSocket } = await openStream();
    stream.write(Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
    nativeSocket.flushWrites();
    expect(nativeSocket.sentChunks).toEqual([Uint8Array.of(2, 3)]);
  });

  test('counts bytes as pending until the native write returns', async () => {
    const { stream, nativeSocket } = await openStream();
    stream.write(new Uint8Array(3));
    stream.write(new Uint8Array(40));
    expect(stream.pendingByteCount).toBe(43);
    nativeSocket.flushWrites();
    expect(stream.pendingByteCount).toBe(0);
  });
});

describe.each([
  ['the peer ends the stream', (socket) => socket.receiveEnd()],
  ['the socket fails', (socket) => socket.fail('Broken pipe')],
])('when %s', (_cause, breakSocket) => {
  test('emits close once', async () => {
    const { nativeSocket, events } = await openStream();
    breakSocket(nativeSocket);
    await flushTasks();
    expect(events).toEqual(['close']);
  });

  test('frees the native socket', async () => {
    const { nativeSocket } = await openStream();
    breakSocket(nativeSocket);
    expect(nativeSocket.isDestroyed).toBe(true);
  });

  test('a later write does not reach the native module, which would throw', async () => {
    const { stream, nativeSocket } = await openStream();
    breakSocket(nativeSocket);
    expect(() => stream.write(Uint8Array.of(1))).not.toThrow();
    expect(() => stream.close(Uint8Array.of(1))).not.toThrow();
  });
});

describe('when the peer ends the stream before the connect event', () => {
  const replyAndEnd = (socket) => {
    socket.receiveBase64(encode(7));
    socket.receiveEnd();
  };

  test('emits its last bytes, then close', async () => {
    const { events } = await openStream(replyAndEnd);
    expect(events).toEqual([Uint8Array.of(7), 'close']);
  });

  test('frees the native socket', async () => {
    const { nativeSocket } = await openStream(replyAndEnd);
    expect(nativeSocket.isDestroyed).toBe(true);
  });
});

describe('close', () => {
  test('flushes earlier writes and the final bytes before it destroys the socket', async () => {
    const { stream, nativeSocket } = await openStream();
    stream.write(Uint8Array.of(1));
    stream.close(Uint8Array.of(2));
    nativeSocket.flushWrites();
    expect(nativeSocket.sentChunks).toEqual([Uint8Array.of(1), Uint8Array.of(2)]);
    expect(nativeSocket.isDestroyed).toBe(true);
  });

  test('flushes earlier writes without final bytes too', async () => {
    const { stream, nativeSocket } = await openStream();
    stream.write(Uint8Array.of(1));
    stream.close();
    nativeSocket.flushWrites();
    expect(nativeSocket.sentChunks).toEqual([Uint8Array.of(1)]);
  });

  test('destroys an idle socket at once', async () => {
    const { stream, nativeSocket } = await openStream();
    stream.close();
    expect(nativeSocket.isDestroyed).toBe(true);
  });

  test('sends the final bytes of the first call only', async () => {
    const { stream, nativeSocket } = await openStream();
    stream.close(Uint8Array.of(1));
    stream.close(Uint8Array.of(2));
    nativeSocket.flushWrites();
    expect(nativeSocket.sentChunks).toEqual([Uint8Array.of(1)]);
  });

  test('is followed by no event', async () => {
    const { stream, nativeSocket, events } = await openStream();
    stream.close();
    nativeSocket.receiveBase64(encode(7));
    await flushTasks();
    expect(events).toEqual([]);
  });
});
