import {
  CELLULAR,
  createDiscoveryHarness,
  createFingerprint,
  createRecords,
  HOTSPOT,
  WIFI,
} from '../../../tests/support/discoveryHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function recordEvents(discovery, eventName) {
  const listener = jest.fn();
  discovery.on(eventName, listener);
  return listener;
}

describe('querying', () => {
  test('reports every field of a host in the first round', async () => {
    const harness = createDiscoveryHarness();
    harness.advertise(createRecords());
    await harness.startDiscovery();
    expect(harness.getHosts()).toEqual([
      {
        serviceName: 'Studio',
        hostName: 'Studio Mac',
        addresses: ['192.168.1.10'],
        port: 28620,
        fingerprint: createFingerprint(1),
        protocolVersion: 1,
        seenAt: Date.now(),
      },
    ]);
  });

  test('queries at once, then every 2 s', async () => {
    const { sentQuestions, startDiscovery } = createDiscoveryHarness();
    await startDiscovery();
    await jest.advanceTimersByTimeAsync(1_999);
    expect(sentQuestions).toEqual([
      { interfaceName: 'wlan0', type: 'PTR', name: '_sparepane._tcp.local' },
    ]);
    await jest.advanceTimersByTimeAsync(1);
    expect(sentQuestions).toHaveLength(2);
  });

  test('queries on a new socket at once after a network change', async () => {
    const { network, sentQuestions, startDiscovery } = createDiscoveryHarness();
    await startDiscovery();
    const openSocket = jest.spyOn(network, 'openDatagramSocket');
    network.changeInterfaces([WIFI]);
    await jest.advanceTimersByTimeAsync(0);
    expect(openSocket).toHaveBeenCalledTimes(1);
    expect(sentQuestions).toHaveLength(2);
  });
});

describe('interfaces', () => {
  test.each([
    ['cellular as the default network', [CELLULAR, HOTSPOT]],
    ['no other network', [HOTSPOT]],
  ])('finds a host on the hotspot with %s', async (_, interfaces) => {
    const harness = createDiscoveryHarness(interfaces);
    const onInterfacesChanged = recordEvents(harness.discovery, 'interfacesChanged');
    harness.advertise(createRecords({ addresses: ['192.168.43.10'] }), {
      networkInterface: HOTSPOT,
    });
    await harness.startDiscovery();
    expect(harness.getHosts()).toMatchObject([{ addresses: ['192.168.43.10'] }]);
    expect(onInterfacesChanged.mock.calls).toEqual([[[HOTSPOT]]]);
  });

  test('sends nothing on a cellular interface', async () => {
    const { sentQuestions, startDiscovery } = createDiscoveryHarness([CELLULAR]);
    await startDiscovery();
    expect(sentQuestions).toEqual([]);
  });

  test('queries a hotspot that starts without a network change in the next round', async () => {
    const { network, sentQuestions, startDiscovery } = createDiscoveryHarness([]);
    await startDiscovery();
    network.interfaces = [HOTSPOT];
    await jest.advanceTimersByTimeAsync(2_000);
    expect(sentQuestions).toMatchObject([{ interfaceName: 'ap0' }]);
  });

  test('closes the socket of an interface that disappears', async () => {
    const { network, startDiscovery } = createDiscoveryHarness([WIFI, HOTSPOT]);
    await startDiscovery();
    network.interfaces = [WIFI];
    await jest.advanceTimersByTimeAsync(2_000);
    expect(network.openSocketCount).toBe(1);
  });

  test('does not emit interfacesChanged when only the order differs', async () => {
    const { network, discovery, startDiscovery } = createDiscoveryHarness([WIFI, HOTSPOT]);
    await startDiscovery();
    const onInterfacesChanged = recordEvents(discovery, 'interfacesChanged');
    network.changeInterfaces([HOTSPOT, WIFI]);
    await jest.advanceTimersByTimeAsync(4_000);
    expect(onInterfacesChanged).not.toHaveBeenCalled();
  });

  test('emits interfacesChanged after each start, also with no interface', async () => {
    const { discovery, startDiscovery } = createDiscoveryHarness([]);
    const onInterfacesChanged = recordEvents(discovery, 'interfacesChanged');
    await startDiscovery();
    discovery.stop();
    await startDiscovery();
    expect(onInterfacesChanged.mock.calls).toEqual([[[]], [[]]]);
  });

  test('a socket that fails to open delays only its own interface, by one round', async () => {
    const { network, sentQuestions, startDiscovery } = createDiscoveryHarness([WIFI, HOTSPOT]);
    jest.spyOn(network, 'openDatagramSocket').mockRejectedValueOnce(new Error('EADDRNOTAVAIL'));
    await startDiscovery();
    await jest.advanceTimersByTimeAsync(2_000);
    expect(sentQuestions.map(({ interfaceName }) => interfaceName).sort()).toEqual([
      'ap0',
      'ap0',
      'wlan0',
    ]);
  });

  test('recovers in the next round when enumeration fails', async () => {
    const { network, sentQuestions, startDiscovery } = createDiscoveryHarness();
    jest.spyOn(network, 'getInterfaces').mockRejectedValueOnce(new Error('SocketException'));
    await startDiscovery();
    await jest.advanceTimersByTimeAsync(2_000);
    expect(sentQuestions).toHaveLength(1);
  });
});

describe('permission', () => {
  test.each(['undetermined', 'denied'])('reports %s once and sends nothing', async (status) => {
    const { network, discovery, sentQuestions, startDiscovery } = createDiscoveryHarness();
    const onPermissionDenied = recordEvents(discovery, 'permissionDenied');
    network.permissionStatus = status;
    await startDiscovery();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onPermissionDenied.mock.calls).toEqual([[status]]);
    expect(sentQuestions).toEqual([]);
  });

  test('finds hosts when started again after the grant', async () => {
    const harness = createDiscoveryHarness();
    harness.advertise(createRecords());
    harness.network.permissionStatus = 'undetermined';
    await harness.startDiscovery();
    await harness.network.requestPermission();
    await harness.startDiscovery();
    expect(harness.getHosts()).toHaveLength(1);
  });

  test('closes its sockets when the permission is revoked', async () => {
    const { network, startDiscovery } = createDiscoveryHarness();
    await startDiscovery();
    network.permissionStatus = 'denied';
    await jest.advanceTimersByTimeAsync(2_000);
    expect(network.openSocketCount).toBe(0);
  });
});

describe('start and stop', () => {
  test('a second start adds no query', async () => {
    const { discovery, sentQuestions, startDiscovery } = createDiscoveryHarness();
    discovery.start();
    await startDiscovery();
    await jest.advanceTimersByTimeAsync(2_000);
    expect(sentQuestions).toHaveLength(2);
  });

  test('stop leaves no socket, timer or network listener', async () => {
    const { network, discovery, startDiscovery } = createDiscoveryHarness();
    await startDiscovery();
    discovery.stop();
    const getInterfaces = jest.spyOn(network, 'getInterfaces');
    network.changeInterfaces([HOTSPOT]);
    expect(getInterfaces).not.toHaveBeenCalled();
    expect(network.openSocketCount).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a stop during the permission check suppresses its result', async () => {
    const { network, discovery } = createDiscoveryHarness();
    const onPermissionDenied = recordEvents(discovery, 'permissionDenied');
    network.permissionStatus = 'denied';
    discovery.start();
    discovery.stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(onPermissionDenied).not.toHaveBeenCalled();
  });

  test('a socket that opens after stop is closed unused', async () => {
    const { network, discovery, sentQuestions, startDiscovery } = createDiscoveryHarness();
    const openSocket = network.openDatagramSocket;
    network.openDatagramSocket = (networkInterface) =>
      new Promise((resolve) => setTimeout(() => resolve(openSocket(networkInterface)), 100));
    await startDiscovery();
    discovery.stop();
    await jest.advanceTimersByTimeAsync(100);
    expect(network.openSocketCount).toBe(0);
    expect(sentQuestions).toEqual([]);
  });

  test('start, stop and start in one tick send one query', async () => {
    const { discovery, sentQuestions, startDiscovery } = createDiscoveryHarness();
    discovery.start();
    discovery.stop();
    await startDiscovery();
    expect(sentQuestions).toHaveLength(1);
  });

  test('a stop from an interfacesChanged listener leaves no socket', async () => {
    const { network, discovery, startDiscovery } = createDiscoveryHarness();
    discovery.on('interfacesChanged', discovery.stop);
    await startDiscovery();
    expect(network.openSocketCount).toBe(0);
  });
});
