import { StorageError } from './types';

/** Resolves to false if `update` rejects with a `StorageError`. */
type EnqueueUpdate = (update: () => Promise<void>) => Promise<boolean>;

/** Resolves to whether `write` succeeded. Any error other than a `StorageError` propagates. */
export async function tryWrite(write: () => Promise<void>): Promise<boolean> {
  try {
    await write();
    return true;
  } catch (error) {
    if (error instanceof StorageError) return false;
    throw error;
  }
}

/** Runs read-modify-write updates one at a time, so that each sees the previous one's result. */
export function createUpdateQueue(): EnqueueUpdate {
  let previousUpdate: Promise<unknown> = Promise.resolve();
  return (update) => {
    const result = previousUpdate.then(() => tryWrite(update));
    previousUpdate = result.catch(() => undefined);
    return result;
  };
}
