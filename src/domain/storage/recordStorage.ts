import { z, type ZodType } from 'zod';

import { type KeyValueStorage, type RecordStorage, StorageError } from './types';

/** Raise this only together with a migration: every earlier format must still open. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.int().min(1), value: z.unknown().optional() });

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

async function accessStorage<Result>(
  description: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new StorageError('storageUnavailable', `Failed to ${description}`, { cause });
  }
}

/** Stores each record as `{formatVersion, value}` in JSON. Reading never modifies `storage`. */
export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  async function readRecord<Value>(key: string, schema: ZodType<Value>): Promise<Value | null> {
    const text = await accessStorage(`read key ${key}`, () => storage.getItem(key));
    const envelope = text === null ? null : parseEnvelope(text);
    if (envelope === null) return null;
    if (envelope.formatVersion > FORMAT_VERSION) {
      throw new StorageError(
        'newerFormat',
        `Key ${key} has formatVersion ${envelope.formatVersion}; the maximum is ${FORMAT_VERSION}`,
      );
    }
    return schema.safeParse(envelope.value).data ?? null;
  }

  async function readRecords<Value>(keyPrefix: string, schema: ZodType<Value>): Promise<Value[]> {
    const keys = await accessStorage('list keys', () => storage.getAllKeys());
    const records = await Promise.all(
      keys.filter((key) => key.startsWith(keyPrefix)).map((key) => readRecord(key, schema)),
    );
    return records.filter((record) => record !== null);
  }

  return {
    readRecord,
    readRecords,
    writeRecord: (key, value) =>
      accessStorage(`write key ${key}`, () =>
        storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value })),
      ),
    removeRecord: (key) => accessStorage(`remove key ${key}`, () => storage.removeItem(key)),
  };
}
