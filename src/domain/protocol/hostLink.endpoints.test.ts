import { nodeCrypto } from '../../../dev/nodeCrypto';
import { advanceTimers } from '../../../tests/support/advanceTimers';
import {
  connectLink,
  connectPaired,
  createTabletProfile,
  createTestHost,
  TEST_ENDPOINT,
} from '../../../tests/support/protocolFixtures';
import { connectScripted, ScriptedHost } from '../../../tests/support/scriptedHost';

import { createHostLinkFactory } from './hostLink';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const BAD_ENDPOINTS = {
  dead: () => null,
  silent: () => ({ acceptConnection() {} }),
  closing: () => ({ acceptConnection: (stream) => stream.close() }),
  garbage: () => ({ acceptConnection: (stream) => stream.write(new Uint8Array(64).fill(0x47)) }),
  'wrong-key': () => createTestHost(),
  'wrong-version': () => {
    const host = createTestHost();
    host.setProtocolVersion(2);
    return host;
  },
};

async function raceAgainstGoodHost(badHost, latencyMs) {
  const host = createTestHost();
  const tablet = createTabletProfile();
  host.trustTablet(tablet.keyPair.publicKey);
  host.setLatency(latencyMs);
  return connectLink([badHost, host], { tablet, expectedFingerprint: host.fingerprint });
}

async function raceBadEndpoints(kinds) {
  const hosts = kinds.map((kind) => BAD_ENDPOINTS[kind]());
  const connection = await connectLink(hosts, { expectedFingerprint: '0'.repeat(64) });
  await advanceTimers(5000);
  return connection;
}

describe.each(Object.keys(BAD_ENDPOINTS))('a %s endpoint', (kind) => {
  test('does not delay a good one', async () => {
    const { result } = await raceAgainstGoodHost(BAD_ENDPOINTS[kind](), 0);

    expect(result.host.endpoint.port).toBe(TEST_ENDPOINT.port + 1);
  });

  test('does not cut a slower good one short', async () => {
    const connection = await raceAgainstGoodHost(BAD_ENDPOINTS[kind](), 1000);

    await advanceTimers(6000);

    expect(connection.result.status).toBe('accepted');
    expect(connection.failure).toBeUndefined();
  });
});

test.each([
  [[], 'unreachable'],
  [['dead'], 'unreachable'],
  [['silent'], 'unreachable'],
  [['closing'], 'unreachable'],
  [['garbage', 'dead'], 'protocolViolation'],
  [['closing', 'wrong-version', 'garbage', 'dead'], 'versionMismatch'],
  [['wrong-version', 'wrong-key', 'silent'], 'identityChanged'],
])('reports %j as %s', async (kinds, code) => {
  expect((await raceBadEndpoints(kinds)).failure.code).toBe(code);
});

test('is still dialing 1 ms before the connect timeout', async () => {
  const connection = await connectLink([null]);

  await advanceTimers(4999);

  expect(connection.result).toBeNull();
});

test('sends message 3 to only one of two good endpoints', async () => {
  const hosts = [new ScriptedHost(), new ScriptedHost()];

  await connectLink(hosts);

  expect(hosts.map((host) => host.tablet !== undefined)).toEqual([true, false]);
  expect(hosts[1].isClosed).toBe(true);
});

test('sends no message 3 to a host with the wrong key', async () => {
  const { host } = await connectScripted({ expectedFingerprint: '0'.repeat(64) });

  expect(host.isClosed).toBe(true);
  expect(host.tablet).toBeUndefined();
});

test('fails with identityChanged once the host handshakes with a new key', async () => {
  const host = createTestHost();
  host.replaceHandshakeKey();

  const { failure } = await connectPaired(host, { expectedFingerprint: host.fingerprint });

  expect(failure.code).toBe('identityChanged');
});

test('fails with unreachable if hello gets no answer for 5 s', async () => {
  const connection = await connectScripted();

  await advanceTimers(5000);

  expect(connection.failure.code).toBe('unreachable');
});

test('resolves to cancelled and leaves no timer when closed while dialing', async () => {
  const connection = await connectLink([null, BAD_ENDPOINTS.silent()]);

  connection.link.close();
  await advanceTimers();

  expect(connection.failure.code).toBe('cancelled');
  expect(jest.getTimerCount()).toBe(0);
});

test('closes a stream that connects just as the link is closed', async () => {
  const stream = { close: jest.fn() };
  const link = createHostLinkFactory(nodeCrypto, async () => stream)(createTabletProfile());

  void link.connect({ endpoints: [TEST_ENDPOINT] });
  link.close();
  await advanceTimers();

  expect(stream.close).toHaveBeenCalledTimes(1);
});

test('refuses a second connect', async () => {
  const { link } = await connectPaired();

  const result = await link.connect({ endpoints: [TEST_ENDPOINT] });

  expect(result.failure.code).toBe('cancelled');
});

test.each([
  ['Studio\nMac\u202e', 'Studio Mac'],
  ['\u0000 ', TEST_ENDPOINT.address],
])('reports the host name %j as %s', async (hostName, expectedName) => {
  const { listeners } = await connectLink(new ScriptedHost(hostName));

  expect(listeners.authenticated.mock.calls[0][0].hostName).toBe(expectedName);
});
