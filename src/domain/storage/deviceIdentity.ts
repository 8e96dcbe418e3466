import { base64 } from '@scure/base';
import { z } from 'zod';

import { KEY_BYTE_COUNT } from '../protocol/constants';
import type { CryptoPrimitives, KeyPair } from '../protocol/cryptoPrimitives';

import { decodeStoredKey } from './storedKey';
import { type KeyStore, type RecordStorage, StorageError } from './types';
import { tryWrite } from './updateQueue';

const IDENTITY_KEY = 'deviceIdentity';
const PRIVATE_KEY_ALIAS = 'sparepane.identityKey';

const identityRecordSchema = z.object({
  deviceId: z.uuid(),
  /** Base64. */
  publicKey: z.string(),
  /** The private key's alias in the key store. */
  privateKeyRef: z.literal(PRIVATE_KEY_ALIAS),
  /** Epoch milliseconds. */
  createdAt: z.number(),
});

type IdentityRecord = z.infer<typeof identityRecordSchema>;

interface DeviceIdentity {
  deviceId: string;
  keyPair: KeyPair;
}

/** Each part is null if it is absent or corrupt. */
interface StoredIdentity {
  record: IdentityRecord | null;
  privateKey: Uint8Array | null;
}

interface IdentityServices {
  crypto: CryptoPrimitives;
  keyStore: KeyStore;
}

async function accessKeyStore<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new StorageError('keyStoreUnavailable', `Failed to access alias ${PRIVATE_KEY_ALIAS}`, {
      cause,
    });
  }
}

/** Writes nothing. Rejects with a `StorageError` if either part cannot be read. */
export async function readStoredIdentity(
  { keyStore }: IdentityServices,
  recordStorage: RecordStorage,
): Promise<StoredIdentity> {
  const [record, secret] = await Promise.all([
    recordStorage.readRecord(IDENTITY_KEY, identityRecordSchema),
    accessKeyStore(() => keyStore.getSecret(PRIVATE_KEY_ALIAS)),
  ]);
  return { record, privateKey: secret === null ? null : decodeStoredKey(secret) };
}

async function createPrivateKey({ crypto, keyStore }: IdentityServices): Promise<Uint8Array> {
  const privateKey = crypto.createRandomBytes(KEY_BYTE_COUNT);
  await accessKeyStore(() => keyStore.setSecret(PRIVATE_KEY_ALIAS, base64.encode(privateKey)));
  return privateKey;
}

/**
 * Creates and stores whichever part of `stored` is missing. Hosts recognize the tablet by its key,
 * so a usable key is always kept, and a failed write of the record alone is not fatal.
 */
export async function ensureDeviceIdentity(
  services: IdentityServices,
  recordStorage: RecordStorage,
  stored: StoredIdentity,
): Promise<DeviceIdentity> {
  const privateKey = stored.privateKey ?? (await createPrivateKey(services));
  const keyPair = { privateKey, publicKey: services.crypto.derivePublicKey(privateKey) };
  const publicKey = base64.encode(keyPair.publicKey);
  if (stored.record?.publicKey === publicKey) return { deviceId: stored.record.deviceId, keyPair };

  const record: IdentityRecord = {
    deviceId: services.crypto.createUuid(),
    publicKey,
    privateKeyRef: PRIVATE_KEY_ALIAS,
    createdAt: Date.now(),
  };
  await tryWrite(() => recordStorage.writeRecord(IDENTITY_KEY, record));
  return { deviceId: record.deviceId, keyPair };
}
