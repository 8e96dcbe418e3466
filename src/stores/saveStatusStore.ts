import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStorage } from '@/domain/storage/types';

import type { SaveStatusState } from './types';

export function createSaveStatusStore(): StoreApi<SaveStatusState> {
  return createStore<SaveStatusState>((setState) => ({
    hasSaveFailed: false,
    dismissSaveFailure: () => setState({ hasSaveFailed: false }),
  }));
}

/** Returns `recordStorage` with writes and removals that also report a failure to `saveStatus`. */
export function reportSaveFailures(
  recordStorage: RecordStorage,
  saveStatus: StoreApi<SaveStatusState>,
): RecordStorage {
  function reportFailure(error: unknown): never {
    saveStatus.setState({ hasSaveFailed: true });
    throw error;
  }

  return {
    ...recordStorage,
    writeRecord: (key, value) => recordStorage.writeRecord(key, value).catch(reportFailure),
    removeRecord: (key) => recordStorage.removeRecord(key).catch(reportFailure),
  };
}
