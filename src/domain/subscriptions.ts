import type { Unsubscribe } from './events';

/** Listeners and timers that end together. */
export interface Subscriptions {
  add(...unsubscribes: Unsubscribe[]): void;
  addTimeout(callback: () => void, delayMs: number): void;
  addInterval(callback: () => void, intervalMs: number): void;
  /** Removes everything added so far. The object stays usable. */
  clear(): void;
}

export function createSubscriptions(...initialUnsubscribes: Unsubscribe[]): Subscriptions {
  const active = initialUnsubscribes;
  return {
    add: (...unsubscribes) => active.push(...unsubscribes),
    addTimeout(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      active.push(() => clearTimeout(timer));
    },
    addInterval(callback, intervalMs) {
      const timer = setInterval(callback, intervalMs);
      active.push(() => clearInterval(timer));
    },
    clear: () => active.splice(0).forEach((unsubscribe) => unsubscribe()),
  };
}
