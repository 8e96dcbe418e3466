import { createHostBrowser } from '@/domain/session/hostBrowser';
import { createSessionController } from '@/domain/session/sessionController';
import { createTabletProfile } from '@/domain/session/tabletProfile';
import { ensureDeviceIdentity, readStoredIdentity } from '@/domain/storage/deviceIdentity';
import { loadPairedHostRepository } from '@/domain/storage/pairedHostRepository';
import { createRecordStorage } from '@/domain/storage/recordStorage';
import { createVideoReceiver } from '@/domain/video/videoReceiver';
import type { Services } from '@/services/types';

import { createDiscoveredHostsStore } from './discoveredHostsStore';
import { loadEntitlementStore } from './entitlementStore';
import { createPairedHostsStore } from './pairedHostsStore';
import { loadPreferencesStore } from './preferencesStore';
import { createSaveStatusStore, reportSaveFailures } from './saveStatusStore';
import { applySessionSnapshot, createSessionStore } from './sessionStore';
import type { Stores } from './types';

/**
 * Reads everything that is stored and builds the app's state on it. If a read fails, it rejects
 * with a `StorageError` before anything is written, so calling it again is safe.
 */
export async function loadStores(services: Services): Promise<Stores> {
  const saveStatus = createSaveStatusStore();
  const recordStorage = reportSaveFailures(createRecordStorage(services.storage), saveStatus);

  const [storedIdentity, pairedHosts, preferences, decoders] = await Promise.all([
    readStoredIdentity(services, recordStorage),
    loadPairedHostRepository(services.crypto, recordStorage),
    loadPreferencesStore(recordStorage),
    services.videoDecoder.getCapabilities(),
  ]);
  // This read comes last, because the store check that follows it can write.
  const entitlement = await loadEntitlementStore(services, recordStorage);
  const identity = await ensureDeviceIdentity(services, recordStorage, storedIdentity).catch(
    (error: unknown) => {
      entitlement.getState().dispose();
      throw error;
    },
  );

  const browser = createHostBrowser(services.discovery, services.network);
  const session = createSessionStore();
  const sessionController = createSessionController({
    browser,
    pairedHosts,
    device: services.device,
    receiver: createVideoReceiver(services.videoDecoder),
    createLink() {
      const { quality } = preferences.getState().preferences;
      return services.createHostLink(
        createTabletProfile(services.device, { ...identity, decoders, quality }),
      );
    },
    getPreferences: () => preferences.getState().preferences,
    isPro: () => entitlement.getState().isPro,
    onSnapshot: (snapshot) => applySessionSnapshot(session, snapshot),
  });

  return {
    session,
    discoveredHosts: createDiscoveredHostsStore(browser),
    pairedHosts: createPairedHostsStore(pairedHosts),
    preferences,
    entitlement,
    saveStatus,
    sessionController,
    dispose() {
      sessionController.dispose();
      browser.dispose();
      entitlement.getState().dispose();
    },
  };
}
