import { dialFakeSocket } from '../../tests/support/dialFakeSocket';

const INTERFACES = [
  { name: 'rmnet0', address: '10.20.0.2', prefixLength: 24, networkType: 'cellular' },
  { name: 'wlan0', address: '192.168.1.7', prefixLength: 24, networkType: 'wifi' },
  { name: 'swlan0', address: '192.168.43.1', prefixLength: 24, networkType: null },
];
const getInterfaces = async () => INTERFACES;

describe('connecting', () => {
  test('sets TCP_NODELAY before it resolves', async () => {
    const { dial, nativeSocket } = await dialFakeSocket();
    nativeSocket.completeConnect();
    await dial;
    expect(nativeSocket.isNoDelay).toBe(true);
  });

  test('rejects with the endpoint and the native error', async () => {
    const { dial, nativeSocket } = await dialFakeSocket();
    nativeSocket.fail('ECONNREFUSED');
    await expect(dial).rejects.toThrow('TCP connect to 192.168.1.20:28620 failed: ECONNREFUSED');
  });

  test('bounds the native connect, which has no default timeout', async () => {
    const { nativeSocket } = await dialFakeSocket();
    expect(nativeSocket.options.connectTimeout).toBe(10_000);
  });
});

describe('aborting', () => {
  test('rejects without waiting for the native connect', async () => {
    const { dial, abortController } = await dialFakeSocket();
    abortController.abort();
    await expect(dial).rejects.toThrow('aborted');
  });

  test('destroys a socket that connects after the abort', async () => {
    const { abortController, nativeSocket } = await dialFakeSocket();
    abortController.abort();
    nativeSocket.completeConnect();
    expect(nativeSocket.isDestroyed).toBe(true);
  });

  test('opens no socket if the signal is already aborted', async () => {
    const abortController = new AbortController();
    abortController.abort();
    const { dial, nativeSocket } = await dialFakeSocket({ abortController });
    await expect(dial).rejects.toThrow('aborted');
    expect(nativeSocket).toBeUndefined();
  });

  test('leaves an established connection open', async () => {
    const { abortController, nativeSocket } = await dialFakeSocket();
    nativeSocket.completeConnect();
    abortController.abort();
    expect(nativeSocket.isDestroyed).toBe(false);
  });
});

describe('routing', () => {
  test('binds to the Wi-Fi interface of the address, with no option that binds the process', async () => {
    const { nativeSocket } = await dialFakeSocket({ getInterfaces });
    expect(nativeSocket.options).toEqual({
      host: '192.168.1.20',
      port: 28620,
      connectTimeout: 10_000,
      interfaceName: 'wlan0',
    });
  });

  test.each([
    ['hotspot', '192.168.43.9'],
    ['loopback', '127.0.0.1'],
  ])('leaves a %s socket unbound', async (_kind, address) => {
    const { nativeSocket } = await dialFakeSocket({ address, getInterfaces });
    expect(nativeSocket.options).not.toHaveProperty('interfaceName');
  });

  test('connects on the hotspot while a Wi-Fi dial hangs', async () => {
    await dialFakeSocket({ getInterfaces });
    const { dial, nativeSocket } = await dialFakeSocket({ address: '192.168.43.9', getInterfaces });
    nativeSocket.completeConnect();
    await expect(dial).resolves.toMatchObject({ isOpen: true });
  });

  test('dials unbound if the interfaces cannot be listed', async () => {
    const { nativeSocket } = await dialFakeSocket({
      getInterfaces: () => Promise.reject(new Error('SocketException')),
    });
    expect(nativeSocket.options).not.toHaveProperty('interfaceName');
  });
});
