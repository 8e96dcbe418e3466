import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { SessionState } from './types';

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    session: { state: 'idle' },
    statistics: null,
    isFolded: false,
  }));
}

/** Keeps the identity of an unchanged `session`, and notifies nobody if nothing changed. */
export function applySessionSnapshot(store: StoreApi<SessionState>, snapshot: SessionState): void {
  const previous = store.getState();
  const isSameSession = JSON.stringify(previous.session) === JSON.stringify(snapshot.session);
  const next = isSameSession ? { ...snapshot, session: previous.session } : snapshot;
  if (!shallow(previous, next)) store.setState(next);
}
