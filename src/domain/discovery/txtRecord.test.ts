import { parseTxtRecord } from './txtRecord';

const FINGERPRINT = 'ab'.repeat(32);
const VALID_ENTRIES = ['protocolVersion=1', `fingerprint=${FINGERPRINT}`, 'hostName=Studio Mac'];

/** `entry` takes precedence over the valid entry with the same key. */
function parseWithEntry(entry) {
  return parseTxtRecord([entry, ...VALID_ENTRIES], 'Instance');
}

test('reads keys and the fingerprint in any letter case', () => {
  const entries = VALID_ENTRIES.map((entry) => entry.toUpperCase());
  expect(parseTxtRecord(entries, 'Instance')).toEqual({
    hostName: 'STUDIO MAC',
    fingerprint: FINGERPRINT,
    protocolVersion: 1,
  });
});

test('ignores unknown keys', () => {
  expect(parseWithEntry('hostNameSuffix=Pro')).toEqual(parseTxtRecord(VALID_ENTRIES, 'Instance'));
});

test('keeps a protocol version that this app does not speak', () => {
  expect(parseWithEntry('protocolVersion=2').protocolVersion).toBe(2);
});

test.each([
  'fingerprint=',
  `fingerprint=${FINGERPRINT.slice(1)}`,
  `fingerprint=${'g'.repeat(64)}`,
  'protocolVersion=',
  'protocolVersion=-1',
  'protocolVersion=1.5',
  'protocolVersion=65536',
])('rejects %s', (entry) => {
  expect(parseWithEntry(entry)).toBeNull();
});

test.each(['Mac mini v2.1.local', 'Studio 🎨', 'ماك بوك', 'a=b <i>c</i>'])(
  'keeps the host name %s unchanged',
  (hostName) => {
    expect(parseWithEntry(`hostName=${hostName}`).hostName).toBe(hostName);
  },
);

test('reduces a host name with control characters to one line', () => {
  expect(parseWithEntry('hostName=Studio\r\n\u202eMac\u0000').hostName).toBe('Studio Mac');
});

test('uses the instance label when the host name is blank', () => {
  expect(parseWithEntry('hostName=\u0007 ').hostName).toBe('Instance');
});
