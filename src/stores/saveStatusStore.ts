import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStorage } from '@/domain/storage/types';

import type { SaveStatusState } from './types';

export function createSaveStatusStore(): StoreApi<SaveStatusState> {
  return createStore<SaveStatusState>((setState) => ({
    hasSaveFailed: false,
    dismissSaveFailure: () => setState({ hasSaveFailed: false }),
  }));
}

/**
 * Returns `recordStorage` with writes and removals that also report a failure to `saveStatus`. The
 * report is withdrawn once every record that failed has been saved.
 */
export function reportSaveFailures(
  recordStorage: RecordStorage,
  saveStatus: StoreApi<SaveStatusState>,
): RecordStorage {
  const failedKeys = new Set<string>();

  async function reportResult(key: string, save: Promise<void>): Promise<void> {
    try {
      await save;
    } catch (error) {
      // The failures that the user has dismissed no longer count.
      if (!saveStatus.getState().hasSaveFailed) failedKeys.clear();
      failedKeys.add(key);
      saveStatus.setState({ hasSaveFailed: true });
      throw error;
    }
    const wasFailed = failedKeys.delete(key);
    if (wasFailed && failedKeys.size === 0) saveStatus.setState({ hasSaveFailed: false });
  }

  return {
    ...recordStorage,
    writeRecord: (key, value) => reportResult(key, recordStorage.writeRecord(key, value)),
    removeRecord: (key) => reportResult(key, recordStorage.removeRecord(key)),
  };
}
