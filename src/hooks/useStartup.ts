import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { StorageError, type StorageErrorCode } from '@/domain/storage/types';
import type { Services } from '@/services/types';
import { loadStores } from '@/stores/loadStores';
import type { Stores } from '@/stores/types';
import { fontAssets } from '@/theme/fonts';

export type FatalErrorCode = StorageErrorCode | 'crash';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; errorCode: FatalErrorCode }
  | { status: 'ready'; stores: Stores };

const LOADING: Startup = { status: 'loading' };

/** Loads the fonts and stores behind the splash screen, and disposes the stores on unmount. */
export function useStartup(services: Services): { startup: Startup; retryStartup(): void } {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [storeStartup, setStoreStartup] = useState<Startup>(LOADING);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => services.systemUi.lockLandscape(), [services]);

  useEffect(() => {
    const loading = loadStores(services).then(
      (stores): Startup => ({ status: 'ready', stores }),
      (error: unknown): Startup => ({
        status: 'failed',
        errorCode: error instanceof StorageError ? error.code : 'crash',
      }),
    );
    void loading.then(setStoreStartup);
    return () => {
      void loading.then((result) => result.status === 'ready' && result.stores.dispose());
    };
  }, [services, attemptCount]);

  // Without its fonts the app is still usable in the system typeface.
  const startup = areFontsLoaded || fontError ? storeStartup : LOADING;

  useEffect(() => {
    if (startup.status !== 'loading') services.systemUi.hideSplashScreen();
  }, [services, startup.status]);

  return { startup, retryStartup: () => setAttemptCount((count) => count + 1) };
}
