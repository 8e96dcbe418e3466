import { installFakeExpoModule } from '../../tests/support/fakeExpoModules';

const nativeModule = installFakeExpoModule('LocalNetwork', [
  'openSocket',
  'sendDatagram',
  'closeSocket',
]);
const { createLocalNetwork } = jest.requireActual('./localNetworkAdapter');

const WIFI = { name: 'wlan0', address: '192.168.1.7', prefixLength: 24, networkType: 'wifi' };
const BYTES = Uint8Array.of(1);

async function openSocket() {
  const socket = await createLocalNetwork({}).openDatagramSocket(WIFI);
  const [socketId] = nativeModule.openSocket.mock.lastCall;
  const onMessage = jest.fn();
  socket.on('message', onMessage);
  const receiveDatagram = () =>
    nativeModule.emit('onDatagram', { socketId, bytes: BYTES, senderAddress: '192.168.1.20' });
  return { socket, socketId, onMessage, receiveDatagram };
}

test('emits changed for a native network change', () => {
  const onChanged = jest.fn();
  createLocalNetwork({}).on('changed', onChanged);
  nativeModule.emit('onNetworkChanged', {});
  expect(onChanged.mock.calls).toEqual([[]]);
});

test('opens a socket on the name and address of the interface', async () => {
  const { socketId } = await openSocket();
  expect(nativeModule.openSocket).toHaveBeenLastCalledWith(socketId, 'wlan0', '192.168.1.7');
});

test('sends through its own native socket', async () => {
  const { socket, socketId } = await openSocket();
  await openSocket();
  socket.send(BYTES, { address: '224.0.0.251', port: 5353 });
  expect(nativeModule.sendDatagram).toHaveBeenLastCalledWith(socketId, BYTES, '224.0.0.251', 5353);
});

test('gives a datagram only to the socket that received it', async () => {
  const first = await openSocket();
  const second = await openSocket();
  second.receiveDatagram();
  expect(second.onMessage.mock.calls).toEqual([[BYTES, '192.168.1.20']]);
  expect(first.onMessage).not.toHaveBeenCalled();
});

test('closes the native socket and drops a datagram that was in flight', async () => {
  const { socket, socketId, onMessage, receiveDatagram } = await openSocket();
  socket.close();
  receiveDatagram();
  expect(nativeModule.closeSocket).toHaveBeenLastCalledWith(socketId);
  expect(onMessage).not.toHaveBeenCalled();
});
