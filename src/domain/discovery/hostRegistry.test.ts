import {
  createDiscoveryHarness,
  createFingerprint,
  createRecords,
  HOTSPOT,
  WIFI,
} from '../../../tests/support/discoveryHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('identity', () => {
  test('one host on two interfaces is one entry with both addresses', async () => {
    const { advertise, getHosts, startDiscovery } = createDiscoveryHarness([WIFI, HOTSPOT]);
    advertise(createRecords());
    advertise(createRecords({ addresses: ['192.168.43.10'] }), { networkInterface: HOTSPOT });
    await startDiscovery();
    expect(getHosts()).toMatchObject([{ addresses: ['192.168.1.10', '192.168.43.10'] }]);
  });

  test('two instances with one fingerprint are one entry', async () => {
    const { advertise, getHosts, startDiscovery } = createDiscoveryHarness();
    advertise(createRecords());
    advertise(createRecords({ label: 'Studio (2)', addresses: ['192.168.1.11'] }));
    await startDiscovery();
    expect(getHosts()).toMatchObject([{ addresses: ['192.168.1.10', '192.168.1.11'] }]);
  });

  test('two hosts with the same host name and instance name are two entries', async () => {
    const { advertise, getHosts, startDiscovery } = createDiscoveryHarness();
    advertise(createRecords());
    advertise(createRecords({ fingerprint: createFingerprint(2), addresses: ['192.168.1.11'] }));
    await startDiscovery();
    expect(getHosts()).toMatchObject([
      { addresses: ['192.168.1.10'] },
      { addresses: ['192.168.1.11'] },
    ]);
  });

  test('a host that returns with another address, port and name replaces its entry', async () => {
    const { advertise, getHosts, startDiscovery } = createDiscoveryHarness();
    const silence = advertise(createRecords());
    await startDiscovery();
    silence();
    const changes = { hostName: 'Renamed', addresses: ['192.168.1.77'], port: 4000 };
    advertise(createRecords({ label: 'Other', ...changes }));
    await jest.advanceTimersByTimeAsync(2_000);
    expect(getHosts()).toMatchObject([{ fingerprint: createFingerprint(1), ...changes }]);
  });
});

describe('expiry', () => {
  test('a host that answers for 60 s is never lost', async () => {
    const { advertise, discovery, getHosts, startDiscovery } = createDiscoveryHarness();
    const onLost = jest.fn();
    discovery.on('lost', onLost);
    advertise(createRecords());
    await startDiscovery();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(onLost).not.toHaveBeenCalled();
    expect(getHosts()).toMatchObject([{ seenAt: Date.now() }]);
  });

  test('a host is lost exactly 10 s after its last reply', async () => {
    const { advertise, getHosts, startDiscovery } = createDiscoveryHarness();
    const silence = advertise(createRecords());
    await startDiscovery();
    await jest.advanceTimersByTimeAsync(60_000);
    silence();
    await jest.advanceTimersByTimeAsync(9_999);
    expect(getHosts()).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(getHosts()).toEqual([]);
  });

  test('a host is still lost after discovery stops', async () => {
    const { advertise, discovery, getHosts, startDiscovery } = createDiscoveryHarness();
    advertise(createRecords());
    await startDiscovery();
    discovery.stop();
    expect(getHosts()).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getHosts()).toEqual([]);
  });

  test('an address expires after 10 s while the host answers on another', async () => {
    const { advertise, getHosts, startDiscovery } = createDiscoveryHarness();
    const silence = advertise(createRecords());
    advertise(createRecords({ addresses: ['192.168.1.11'] }));
    await startDiscovery();
    silence();
    await jest.advanceTimersByTimeAsync(8_000);
    expect(getHosts()).toMatchObject([{ addresses: ['192.168.1.10', '192.168.1.11'] }]);
    await jest.advanceTimersByTimeAsync(2_000);
    expect(getHosts()).toMatchObject([{ addresses: ['192.168.1.11'] }]);
  });

  test('an address still expires after the wall clock is set back', async () => {
    const { advertise, getHosts, startDiscovery } = createDiscoveryHarness();
    const silence = advertise(createRecords());
    advertise(createRecords({ addresses: ['192.168.1.11'] }));
    await startDiscovery();
    silence();
    jest.setSystemTime(Date.now() - 3_600_000);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getHosts()).toMatchObject([{ addresses: ['192.168.1.11'] }]);
  });
});

describe('limits', () => {
  function advertiseHosts(advertise, hostCount) {
    return Array.from({ length: hostCount }, (_, index) =>
      advertise(createRecords({ label: `Mac ${index}`, fingerprint: createFingerprint(index) })),
    );
  }

  test('a new address displaces the least recently seen of 8', async () => {
    const { advertise, getHosts, startDiscovery } = createDiscoveryHarness();
    const addresses = Array.from({ length: 9 }, (_, index) => `192.168.1.${10 + index}`);
    const silence = advertise(createRecords({ addresses: addresses.slice(0, 8) }));
    await startDiscovery();
    silence();
    advertise(createRecords({ addresses: addresses.slice(1) }));
    await jest.advanceTimersByTimeAsync(2_000);
    expect(getHosts()).toMatchObject([{ addresses: addresses.slice(1) }]);
  });

  test('the 65th host is ignored while the first 64 stay listed', async () => {
    const { advertise, getHosts, startDiscovery } = createDiscoveryHarness();
    advertiseHosts(advertise, 65);
    await startDiscovery();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(getHosts()).toHaveLength(64);
    expect(getHosts().at(-1).serviceName).toBe('Mac 63');
  });

  test('the 65th host is listed once another is lost', async () => {
    const { advertise, getHosts, startDiscovery } = createDiscoveryHarness();
    const [silenceFirstHost] = advertiseHosts(advertise, 65);
    await startDiscovery();
    silenceFirstHost();
    await jest.advanceTimersByTimeAsync(12_000);
    expect(getHosts().at(-1).serviceName).toBe('Mac 64');
  });
});
