import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage, LocaleSettings} from '../Platform/system';
import {createAccountStore} from './accountStore';
import {createCounterStore} from './counterStore';
import {createNotificationStore} from './notificationStore';
import {createOverlayStore} from './overlayStore';
import {createPendingNoticeStore} from './pendingNoticeStore';
import {createPersistence, type StorageProblem} from './persistence';
import {createPreferenceStore} from './preferenceStore';
import {createIdentityStore, createSessionStore} from './sessionStore';
import {createSystemStore} from './systemStore';

export function createStores(storage: KeyValueStorage, locale: LocaleSettings) {
  const storageHealth = createStore<{problem: StorageProblem | null}>(() => ({
    problem: null,
  }));
  const persistence = createPersistence(storage, problem =>
    storageHealth.setState({problem}),
  );
  const counters = createCounterStore(persistence);
  const session = createSessionStore();
  const persisted = {
    identity: createIdentityStore(),
    account: createAccountStore(),
    preferences: createPreferenceStore(),
    notifications: createNotificationStore(),
    pendingNotices: createPendingNoticeStore(),
  };
  const persistedEntries = Object.entries<StoreApi<object>>(persisted);

  /** Loads the persisted stores, which from then on save every change. */
  async function hydrateStores(): Promise<void> {
    const states = await persistence.loadStates();
    for (const [key, store] of persistedEntries) {
      store.setState(states.get(key) ?? {});
      store.subscribe(state => persistence.saveState(key, state));
    }
    counters.hydrateRecords(states);
    session.setState({isHydrated: true});
  }

  /** Returns the persisted stores to their first-launch state and removes their keys. */
  async function clearStores(): Promise<void> {
    persistedEntries.forEach(([, store]) =>
      store.setState(store.getInitialState(), true),
    );
    counters.list.setState(counters.list.getInitialState());
    await Promise.all([
      ...persistedEntries.map(([key]) => persistence.saveState(key, null)),
      ...counters
        .getCounterIds()
        .map(counterId => counters.setRecord(counterId, null)),
    ]);
  }

  /** Resolves once the current state of the persisted stores is written. */
  async function flushStores(): Promise<void> {
    await Promise.all(
      persistedEntries.map(([key, store]) =>
        persistence.saveState(key, store.getState()),
      ),
    );
  }

  return {
    ...persisted,
    counters,
    session,
    storageHealth,
    system: createSystemStore(locale),
    overlays: createOverlayStore(),
    hydrateStores,
    clearStores,
    flushStores,
  };
}

export type Stores = ReturnType<typeof createStores>;
