import { setTimeout as sleep } from 'node:timers/promises';

/** Far above any expected delay, so that only a fault reaches it, even on a loaded machine. */
const TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 20;

/** Resolves to the first truthy result of `getValue`. `describe` names it in the timeout error. */
export async function waitUntil<Value>(
  getValue: () => Value,
  describe: () => string = () => String(getValue),
): Promise<NonNullable<Value>> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const value = getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${describe()}`);
}
