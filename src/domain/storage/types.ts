import type { ZodType } from 'zod';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Secrets protected by the Android Keystore. */
export interface KeyStore {
  getSecret(alias: string): Promise<string | null>;
  setSecret(alias: string, secret: string): Promise<void>;
}

export type StorageErrorCode = 'storageUnavailable' | 'newerFormat' | 'keyStoreUnavailable';

export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Versioned, validated JSON records, one per key. Every method rejects with a `StorageError`. */
export interface RecordStorage {
  /** Resolves to null if the record is absent or fails `schema`. */
  readRecord<Value>(key: string, schema: ZodType<Value>): Promise<Value | null>;
  /** Reads every record under `keyPrefix`, skipping those that fail `schema`. */
  readRecords<Value>(keyPrefix: string, schema: ZodType<Value>): Promise<Value[]>;
  writeRecord(key: string, value: unknown): Promise<void>;
  removeRecord(key: string): Promise<void>;
}
