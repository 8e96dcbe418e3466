import * as fc from 'fast-check';

import {
  createDiscoveryHarness,
  createFingerprint,
  createRecords,
  encodeReply,
  WIFI,
} from '../../../tests/support/discoveryHarness';

import { isOnLinkAddress } from './interfaces';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Answers with only the records that match the question, and no additionals. */
function answerMinimally(records) {
  return ({ type, name }) => [
    encodeReply(records.filter((record) => record.type === type && record.name === name)),
  ];
}

async function discoverFromReplies(replies, responderOptions) {
  const harness = createDiscoveryHarness();
  harness.addResponder(() => replies, responderOptions);
  await harness.startDiscovery();
  harness.discovery.stop();
  return harness;
}

describe('joining records', () => {
  test('reads additionals without asking again', async () => {
    const [ptrRecord, ...additionals] = createRecords();
    const harness = await discoverFromReplies([encodeReply([ptrRecord], additionals)]);
    expect(harness.getHosts()).toHaveLength(1);
    expect(harness.sentQuestions).toHaveLength(1);
  });

  test('accepts records in any order', async () => {
    const harness = await discoverFromReplies([encodeReply(createRecords().reverse())]);
    expect(harness.getHosts()).toHaveLength(1);
  });

  test('asks for a missing SRV, TXT and A record in the same round', async () => {
    const { addResponder, getHosts, sentQuestions, startDiscovery } = createDiscoveryHarness();
    addResponder(answerMinimally(createRecords()));
    await startDiscovery();
    expect(sentQuestions.slice(1)).toMatchObject([
      { type: 'SRV', name: 'Studio._sparepane._tcp.local' },
      { type: 'TXT', name: 'Studio._sparepane._tcp.local' },
      { type: 'A', name: 'Studio.local' },
    ]);
    expect(getHosts()).toHaveLength(1);
  });

  test('completes each instance of a truncated reply', async () => {
    const { advertise, addResponder, getHosts, startDiscovery } = createDiscoveryHarness();
    const [first, second, third] = [1, 2, 3].map((index) =>
      createRecords({ label: `Mac ${index}`, fingerprint: createFingerprint(index) }),
    );
    advertise([...first, ...second.slice(0, 2), third[0]]);
    addResponder(answerMinimally([...second.slice(1), ...third.slice(1)]));
    await startDiscovery();
    expect(getHosts().map(({ serviceName }) => serviceName)).toEqual(['Mac 1', 'Mac 2', 'Mac 3']);
  });

  test('asks an unanswered question once per round', async () => {
    const { addResponder, sentQuestions, startDiscovery } = createDiscoveryHarness();
    addResponder(() => [encodeReply(createRecords({ addresses: [] }))]);
    await startDiscovery();
    await jest.advanceTimersByTimeAsync(2_000);
    expect(sentQuestions.map(({ type }) => type)).toEqual(['PTR', 'A', 'PTR', 'A']);
  });

  test('a PTR record alone does not keep a host listed', async () => {
    const { advertise, getHosts, startDiscovery } = createDiscoveryHarness();
    const silence = advertise(createRecords());
    advertise(createRecords().slice(0, 1));
    await startDiscovery();
    silence();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getHosts()).toEqual([]);
  });

  test('matches names in any letter case', async () => {
    const [ptr, srv, txt, a] = createRecords();
    const records = [ptr, txt, a].map((record) => ({ ...record, name: record.name.toUpperCase() }));
    const harness = await discoverFromReplies([encodeReply([...records, srv])]);
    expect(harness.getHosts()).toMatchObject([{ serviceName: 'Studio' }]);
  });

  test('ignores another service type', async () => {
    const records = createRecords()
      .slice(1)
      .map((record) => ({ ...record, name: record.name.replace('_sparepane', '_ipp') }));
    const harness = await discoverFromReplies([encodeReply(records)]);
    expect(harness.getHosts()).toEqual([]);
    expect(harness.sentQuestions).toHaveLength(1);
  });

  test('ignores a service on port 0', async () => {
    const harness = await discoverFromReplies([encodeReply(createRecords({ port: 0 }))]);
    expect(harness.getHosts()).toEqual([]);
  });
});

describe('untrusted replies', () => {
  test.each(['203.0.113.9', '127.0.0.1', '192.168.2.10', '192.168.1.2'])(
    'drops the address %s',
    async (address) => {
      const records = createRecords({ addresses: [address, '192.168.1.10'] });
      const harness = await discoverFromReplies([encodeReply(records)]);
      expect(harness.getHosts()).toMatchObject([{ addresses: ['192.168.1.10'] }]);
    },
  );

  test('does not list a host without an on-link address', async () => {
    const records = createRecords({ addresses: ['203.0.113.9'] });
    const harness = await discoverFromReplies([encodeReply(records)]);
    expect(harness.getHosts()).toEqual([]);
  });

  test('ignores a reply from an off-link sender', async () => {
    const replies = [encodeReply(createRecords())];
    const harness = await discoverFromReplies(replies, { senderAddress: '203.0.113.9' });
    expect(harness.getHosts()).toEqual([]);
  });

  describe('after 1,000 incomplete instances', () => {
    const floodReplies = Array.from({ length: 1_000 }, (_, index) =>
      encodeReply(createRecords({ label: `Flood ${index}` }).slice(0, 1)),
    );

    async function discoverAfterFlood(reply) {
      const harness = createDiscoveryHarness();
      harness.addResponder(({ type }) => (type === 'PTR' ? [...floodReplies, reply] : []));
      await harness.startDiscovery();
      return harness;
    }

    test('only 64 of them are followed up', async () => {
      const harness = await discoverAfterFlood(encodeReply([]));
      expect(harness.sentQuestions.filter(({ type }) => type === 'SRV')).toHaveLength(64);
    });

    test('a complete reply is still listed', async () => {
      const harness = await discoverAfterFlood(encodeReply(createRecords()));
      expect(harness.getHosts()).toMatchObject([{ serviceName: 'Studio' }]);
    });
  });

  test('any corruption yields only valid hosts and does not hide an intact reply', async () => {
    const reply = encodeReply(createRecords());
    const intactReply = encodeReply(
      createRecords({ label: 'Intact', fingerprint: createFingerprint(2) }),
    );
    const byteChanges = fc.array(fc.tuple(fc.nat(reply.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    });
    await fc.assert(
      fc.asyncProperty(byteChanges, async (changes) => {
        const corruptedReply = reply.slice();
        for (const [offset, value] of changes) corruptedReply[offset] = value;
        const hosts = (await discoverFromReplies([corruptedReply, intactReply])).getHosts();
        expect(hosts.map(({ serviceName }) => serviceName)).toContain('Intact');
        for (const { fingerprint, addresses, hostName } of hosts) {
          expect(fingerprint).toMatch(/^[0-9a-f]{64}$/);
          expect(hostName).not.toMatch(/\p{Cc}/u);
          expect(addresses.filter((address) => !isOnLinkAddress(address, WIFI))).toEqual([]);
        }
      }),
      { seed: 5353, numRuns: 400 },
    );
  });
});
