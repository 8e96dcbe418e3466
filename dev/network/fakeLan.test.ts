import { createHostDiscovery } from '@/domain/discovery/hostDiscovery';
import { dnsCodec } from '@/services/dnsCodec';

import { createFakeLan } from './fakeLan';

const WIFI_ENDPOINT = { address: '192.168.1.10', port: 28620 };
const USB_ENDPOINT = { address: '127.0.0.1', port: 28620 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createEchoHost(hostName = 'Studio Mac') {
  return {
    advertisement: { hostName, fingerprint: 'ab'.repeat(32), protocolVersion: 1 },
    acceptConnection: (stream) => stream.on('data', stream.write),
  };
}

function createLanWithHost(attachment, host = createEchoHost()) {
  const lan = createFakeLan();
  lan.attachHost(host, attachment);
  return { lan, host };
}

async function discoverHost(lan) {
  const discovery = createHostDiscovery(lan.network, dnsCodec);
  const onFound = jest.fn();
  discovery.on('found', onFound);
  discovery.start();
  await jest.advanceTimersByTimeAsync(0);
  discovery.stop();
  return onFound.mock.lastCall?.[0];
}

async function openConnection(lan, endpoint) {
  const stream = await lan.dial(endpoint, new AbortController().signal);
  const listeners = { onData: jest.fn(), onClose: jest.fn() };
  stream.on('data', listeners.onData);
  stream.on('close', listeners.onClose);
  return { stream, ...listeners };
}

test('a host on the hotspot is discovered only while the hotspot is up', async () => {
  const { lan } = createLanWithHost({ segment: 'hotspot', port: 4000 });
  expect(await discoverHost(lan)).toBeUndefined();
  lan.setSegmentUp('hotspot', true);
  expect(await discoverHost(lan)).toMatchObject({ addresses: ['192.168.43.10'], port: 4000 });
});

test('a host name longer than a TXT string is cut between code points', async () => {
  const { lan } = createLanWithHost({}, createEchoHost('🎨'.repeat(100)));
  expect((await discoverHost(lan)).hostName).toBe('🎨'.repeat(61));
});

test('a dial to another port is refused', async () => {
  const { lan } = createLanWithHost();
  await expect(openConnection(lan, { ...WIFI_ENDPOINT, port: 1 })).rejects.toThrow('refused');
});

test('a dial to an unreachable host ends only when it is aborted', async () => {
  const { lan } = createLanWithHost({ isReachable: false });
  const controller = new AbortController();
  const dialing = lan.dial(WIFI_ENDPOINT, controller.signal);
  await jest.advanceTimersByTimeAsync(60_000);
  controller.abort();
  await expect(dialing).rejects.toThrow('aborted');
});

test.each([
  ['blackholed', (lan, isBlocked) => lan.setBlackholed(isBlocked)],
  ['Wi-Fi is down', (lan, isBlocked) => lan.setSegmentUp('wifi', !isBlocked)],
])('data is held back while %s, then delivered', async (_, setBlocked) => {
  const { lan } = createLanWithHost();
  const { stream, onData } = await openConnection(lan, WIFI_ENDPOINT);
  setBlocked(lan, true);
  stream.write(Uint8Array.of(7));
  await jest.advanceTimersByTimeAsync(0);
  expect(onData).not.toHaveBeenCalled();
  setBlocked(lan, false);
  await jest.advanceTimersByTimeAsync(0);
  expect(onData).toHaveBeenCalledWith(Uint8Array.of(7));
});

test('a connection stays silent after its host is detached and attached again', async () => {
  const { lan, host } = createLanWithHost();
  const { stream, onData, onClose } = await openConnection(lan, WIFI_ENDPOINT);
  lan.detachHost(host);
  lan.attachHost(host);
  stream.write(Uint8Array.of(7));
  await jest.advanceTimersByTimeAsync(0);
  expect(onData).not.toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

test('unplugging USB closes its connection and refuses the next', async () => {
  const { lan, host } = createLanWithHost();
  lan.setUsbHost(host);
  const { onClose } = await openConnection(lan, USB_ENDPOINT);
  lan.setUsbHost(null);
  await expect(openConnection(lan, USB_ENDPOINT)).rejects.toThrow('refused');
  expect(onClose).toHaveBeenCalledTimes(1);
});
