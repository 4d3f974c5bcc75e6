/**
 * Holds one zustand store per counter and one for the list, so that a tap
 * notifies and persists only its own counter.
 */
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Counter, CounterInfo, Streak} from '../Domain/counter';
import {getDisplayedState, type CounterRecord} from '../Domain/counterRecord';
import type {Membership} from '../Domain/documents';
import type {Unsubscribe} from '../Platform/system';
import type {Persistence} from './persistence';

const RECORD_KEY_PREFIX = 'counter/';

/** A counter as screens show it, with pending operations applied. */
export interface CounterView {
  counter: Counter;
  streak: Streak | null;
  membership: Membership;
  pendingCount: number;
  failedCount: number;
  /** Increments when someone else changes the displayed value. */
  remoteChangeCount: number;
}

/** The part of a view that taps do not change. */
export interface CounterEntry {
  counter: CounterInfo;
  streak: Streak | null;
  membership: Membership;
}

export interface CounterListState {
  /** In the order in which this member joined them. */
  entries: CounterEntry[];
  /** IDs of the server-confirmed memberships; null until the server has answered. */
  memberCounterIds: string[] | null;
}

type RecordUpdate = (record: CounterRecord) => CounterRecord;

export interface CounterStore {
  list: StoreApi<CounterListState>;
  getViewStore(counterId: string): StoreApi<CounterView | null>;
  getRecord(counterId: string): CounterRecord | undefined;
  getCounterIds(): string[];
  /** Null removes the record. Resolves once the change is persisted. */
  setRecord(counterId: string, record: CounterRecord | null): Promise<void>;
  /** Does nothing for an unknown `counterId`. */
  updateRecord(
    counterId: string,
    update: RecordUpdate,
    origin?: 'local' | 'server',
  ): Promise<void>;
  subscribeToRecords(listener: (counterId: string) => void): Unsubscribe;
  hydrateRecords(states: Map<string, object>): void;
}

function isCompleteRecord(
  record: Partial<CounterRecord>,
): record is CounterRecord {
  const {counter, membership, pendingOps, failedOps} = record;
  return Boolean(counter && membership && pendingOps && failedOps);
}

function createEntry(record: CounterRecord): CounterEntry {
  const {counter, streak} = getDisplayedState(record);
  const {value, version, updatedAt, ...info} = counter;
  return {counter: info, streak, membership: record.membership};
}

function createView(
  record: CounterRecord,
  remoteChangeCount: number,
): CounterView {
  const {counter, streak} = getDisplayedState(record);
  return {
    counter,
    streak,
    membership: record.membership,
    pendingCount: record.pendingOps.length,
    failedCount: record.failedOps.length,
    remoteChangeCount,
  };
}

export function createCounterStore(persistence: Persistence): CounterStore {
  const records = new Map<string, CounterRecord>();
  const entries = new Map<string, CounterEntry>();
  const viewStores = new Map<string, StoreApi<CounterView | null>>();
  const recordListeners = new Set<(counterId: string) => void>();
  const list = createStore<CounterListState>(() => ({
    entries: [],
    memberCounterIds: null,
  }));
  let listTimer: ReturnType<typeof setTimeout> | undefined;

  function publishList() {
    list.setState({
      entries: [...entries.values()].sort(
        (a, b) => a.membership.joinedAt - b.membership.joinedAt,
      ),
    });
  }

  function updateEntry(counterId: string, record: CounterRecord | null) {
    const entry = record ? createEntry(record) : undefined;
    if (JSON.stringify(entry) === JSON.stringify(entries.get(counterId))) {
      return;
    }
    if (entry) {
      entries.set(counterId, entry);
    } else {
      entries.delete(counterId);
    }
    // A first sync delivers one snapshot per counter; the list renders once for the burst.
    clearTimeout(listTimer);
    listTimer = setTimeout(publishList, 0);
  }

  function updateView(
    counterId: string,
    record: CounterRecord | null,
    isFromServer: boolean,
  ) {
    viewStores.get(counterId)?.setState(previous => {
      const view =
        record && createView(record, previous?.remoteChangeCount ?? 0);
      if (
        view &&
        previous &&
        isFromServer &&
        view.counter.value !== previous.counter.value
      ) {
        view.remoteChangeCount += 1;
      }
      return view;
    }, true);
  }

  function setRecord(
    counterId: string,
    record: CounterRecord | null,
    isFromServer = false,
  ) {
    if (record) {
      records.set(counterId, record);
    } else {
      records.delete(counterId);
    }
    const write = persistence.saveState(RECORD_KEY_PREFIX + counterId, record);
    updateView(counterId, record, isFromServer);
    updateEntry(counterId, record);
    recordListeners.forEach(listener => listener(counterId));
    return write;
  }

  function hydrateRecord(key: string, record: Partial<CounterRecord>) {
    if (!isCompleteRecord(record)) {
      persistence.discardState(key);
      return;
    }
    records.set(record.counter.id, record);
    entries.set(record.counter.id, createEntry(record));
    updateView(record.counter.id, record, false);
  }

  return {
    list,
    setRecord,
    getRecord: counterId => records.get(counterId),
    getCounterIds: () => [...records.keys()],

    getViewStore(counterId) {
      const record = records.get(counterId);
      const viewStore =
        viewStores.get(counterId) ??
        createStore<CounterView | null>(() =>
          record ? createView(record, 0) : null,
        );
      viewStores.set(counterId, viewStore);
      return viewStore;
    },

    async updateRecord(counterId, update, origin = 'local') {
      const record = records.get(counterId);
      if (record) {
        await setRecord(counterId, update(record), origin === 'server');
      }
    },

    subscribeToRecords(listener) {
      recordListeners.add(listener);
      return () => recordListeners.delete(listener);
    },

    hydrateRecords(states) {
      for (const [key, state] of states) {
        if (key.startsWith(RECORD_KEY_PREFIX)) {
          hydrateRecord(key, state as Partial<CounterRecord>);
        }
      }
      publishList();
    },
  };
}
