import { createPenEvent } from '../../../dev/penEvent';
import { advanceTimers } from '../../../tests/support/advanceTimers';
import {
  connectPaired,
  createTestHost,
  overrideStream,
} from '../../../tests/support/protocolFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createEvents(...phases) {
  return phases.map((phase) => createPenEvent({ phase }));
}

function getPhases(events) {
  return events.map((event) => event.phase);
}

async function connectWithSocket() {
  const socket = { pendingByteCount: 0, writeCount: 0 };
  const wrapStream = (stream) =>
    overrideStream(stream, {
      get pendingByteCount() {
        return socket.pendingByteCount;
      },
      write(bytes) {
        socket.writeCount += 1;
        stream.write(bytes);
      },
    });
  return Object.assign(await connectPaired(createTestHost(), { wrapStream }), { socket });
}

test('writes a batch synchronously, in one write', async () => {
  const { link, socket } = await connectWithSocket();
  socket.writeCount = 0;

  link.send(createEvents('begin', 'move', 'end'));

  expect(socket.writeCount).toBe(1);
});

test('delivers in order a batch that is larger than one record', async () => {
  const { link, host } = await connectPaired();
  const events = Array.from({ length: 2000 }, (_, t) => createPenEvent({ t }));

  link.send(events);
  await advanceTimers();

  expect(host.receivedInputEvents).toEqual(events);
});

test('drops only moves and hovers while the socket is backed up', async () => {
  const { link, host, socket } = await connectWithSocket();
  socket.pendingByteCount = 100_000;

  link.send(createEvents('hover', 'begin', 'move', 'end', 'begin', 'move', 'cancel', 'exit'));
  await advanceTimers();

  expect(getPhases(host.receivedInputEvents)).toEqual(['begin', 'end', 'begin', 'cancel', 'exit']);
});

test('sends moves again once the socket has drained', async () => {
  const { link, host, socket } = await connectWithSocket();
  socket.pendingByteCount = 100_000;
  link.send(createEvents('begin', 'move'));

  socket.pendingByteCount = 0;
  link.send(createEvents('move'));
  await advanceTimers();

  expect(getPhases(host.receivedInputEvents)).toEqual(['begin', 'move']);
});

test('closes a link whose host has left over 1 MiB unread', async () => {
  const connection = await connectWithSocket();

  connection.socket.pendingByteCount = 1024 * 1024 + 1;
  await advanceTimers(500);

  expect(connection.failure.code).toBe('connectionLost');
});

test('writes nothing after close', async () => {
  const { link, socket } = await connectWithSocket();
  link.close();
  socket.writeCount = 0;

  link.send(createEvents('begin'));

  expect(socket.writeCount).toBe(0);
});
