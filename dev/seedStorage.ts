import { DAY_MS } from '@/domain/billing/entitlement';
import type { Entitlement } from '@/domain/billing/types';
import { ensureDeviceIdentity, readStoredIdentity } from '@/domain/storage/deviceIdentity';
import type { PairedHost } from '@/domain/storage/pairedHost';
import { createPairedHost, writePairedHost } from '@/domain/storage/pairedHostRepository';
import { type Preferences, readPreferences, writePreferences } from '@/domain/storage/preferences';
import { createRecordStorage } from '@/domain/storage/recordStorage';
import { ENTITLEMENT_KEY } from '@/stores/entitlementStore';

import type { FakeHost } from './host/types';
import type { Simulation } from './simulation';

/** Pairs the tablet with `host` on both sides, with auto-connect on. Call it before launch. */
export async function seedPairing(
  { services, fakeHost }: Simulation,
  host: FakeHost = fakeHost,
  overrides: Partial<PairedHost> = {},
): Promise<void> {
  const recordStorage = createRecordStorage(services.storage);
  const storedIdentity = await readStoredIdentity(services, recordStorage);
  const { keyPair } = await ensureDeviceIdentity(services, recordStorage, storedIdentity);
  host.trustTablet(keyPair.publicKey);
  await writePairedHost(recordStorage, { ...createPairedHost(host, 'wifi', true), ...overrides });
}

/** Applies `changes` to the stored preferences. Call it before launch. */
export async function seedPreferences(
  { services }: Simulation,
  changes: Partial<Preferences>,
): Promise<void> {
  const recordStorage = createRecordStorage(services.storage);
  await writePreferences(recordStorage, { ...(await readPreferences(recordStorage)), ...changes });
}

/** Caches a yearly subscription that the fake store does not have. Call it before launch. */
export async function seedCachedPro({ services }: Simulation, expiresAt: number): Promise<void> {
  const entitlement: Entitlement = {
    isPro: true,
    productId: 'yearly',
    periodType: 'normal',
    expiresAt,
    checkedAt: Math.min(expiresAt, Date.now()) - DAY_MS,
  };
  await createRecordStorage(services.storage).writeRecord(ENTITLEMENT_KEY, entitlement);
}
