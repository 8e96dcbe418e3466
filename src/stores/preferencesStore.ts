import { createStore, type StoreApi } from 'zustand/vanilla';

import { readPreferences, writePreferences } from '@/domain/storage/preferences';
import type { RecordStorage } from '@/domain/storage/types';
import { createUpdateQueue } from '@/domain/storage/updateQueue';

import type { PreferencesState } from './types';

export async function loadPreferencesStore(
  recordStorage: RecordStorage,
): Promise<StoreApi<PreferencesState>> {
  const storedPreferences = await readPreferences(recordStorage);
  const enqueueUpdate = createUpdateQueue();
  return createStore<PreferencesState>((setState, getState) => ({
    preferences: storedPreferences,
    updatePreferences: (changes) =>
      enqueueUpdate(async () => {
        const preferences = { ...getState().preferences, ...changes };
        await writePreferences(recordStorage, preferences);
        setState({ preferences });
      }),
  }));
}
