import { z } from 'zod';

import { FakeStorage } from '../../../dev/fakeStorage';

import { createRecordStorage } from './recordStorage';

const schema = z.object({ count: z.number() });

function createStorage(entries = {}) {
  const storage = new FakeStorage();
  for (const [key, text] of Object.entries(entries)) storage.entries.set(key, text);
  return { storage, records: createRecordStorage(storage) };
}

test('writes a record in an envelope with its format version', async () => {
  const { storage, records } = createStorage();
  await records.writeRecord('a', { count: 1 });
  expect(storage.entries.get('a')).toBe('{"formatVersion":1,"value":{"count":1}}');
});

test('reads an absent record as null', async () => {
  expect(await createStorage().records.readRecord('a', schema)).toBeNull();
});

test.each([
  '',
  '{"formatVersion":1,"val',
  'null',
  '{"count":1}',
  '{"formatVersion":"1","value":{"count":1}}',
  '{"formatVersion":0,"value":{"count":1}}',
  '{"formatVersion":1,"value":{"count":"1"}}',
])('skips the corrupt record %j without deleting it', async (text) => {
  const { storage, records } = createStorage({ a: text });
  expect(await records.readRecord('a', schema)).toBeNull();
  expect(storage.entries.get('a')).toBe(text);
});

test('reads the intact records under a prefix', async () => {
  const { records } = createStorage({
    'item/1': '{',
    'item/2': '{"formatVersion":1,"value":{"count":2}}',
    other: '{"formatVersion":1,"value":{"count":3}}',
  });
  expect(await records.readRecords('item/', schema)).toEqual([{ count: 2 }]);
});

test('rejects a newer format whatever its other fields are', async () => {
  const { records } = createStorage({ a: '{"formatVersion":2,"payload":[]}' });
  await expect(records.readRecord('a', schema)).rejects.toMatchObject({ code: 'newerFormat' });
});

test.each([
  ['readRecord', ['a', schema]],
  ['readRecords', ['item/', schema]],
  ['writeRecord', ['a', {}]],
  ['removeRecord', ['a']],
])('%s rejects with storageUnavailable when the storage throws', async (method, args) => {
  const { storage, records } = createStorage();
  storage.isReadFailing = true;
  storage.isWriteFailing = true;
  await expect(records[method](...args)).rejects.toMatchObject({ code: 'storageUnavailable' });
});
