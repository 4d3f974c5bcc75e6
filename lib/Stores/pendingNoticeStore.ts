import {createStore} from 'zustand/vanilla';

/** What the user has not been told yet. Persisted, since a background task has no screen. */
export interface PendingNoticeState {
  removedCounterNames: string[];
  droppedChangeMessages: string[];
}

export function createPendingNoticeStore() {
  return createStore<PendingNoticeState>(() => ({
    removedCounterNames: [],
    droppedChangeMessages: [],
  }));
}
