import type {KeyValueStorage} from '../Platform/system';

const LOCAL_FORMAT_VERSION = 1;

/** Separates the app's keys from those of Firebase Auth in the same storage. */
const KEY_PREFIX = 'countalong/';

export type StorageProblem = 'unreadable' | 'unwritable';

export interface Persistence {
  /** Returns every readable state by key. */
  loadStates(): Promise<Map<string, object>>;
  /** Null removes the key. Resolves once this state or a later one is written or has failed. */
  saveState(key: string, state: object | null): Promise<void>;
  /** Removes a corrupt state and reports the problem. */
  discardState(key: string): void;
}

function parseState(json: string | null): object | null {
  try {
    const {formatVersion, state} = JSON.parse(json ?? '');
    return formatVersion === LOCAL_FORMAT_VERSION && typeof state === 'object'
      ? state
      : null;
  } catch {
    return null;
  }
}

export function createPersistence(
  storage: KeyValueStorage,
  onProblem: (problem: StorageProblem) => void,
): Persistence {
  const unwrittenStates = new Map<string, object | null>();
  const lastWrites = new Map<string, Promise<void>>();

  function writeNewestState(key: string): Promise<void> {
    const state = unwrittenStates.get(key);
    unwrittenStates.delete(key);
    return state
      ? storage.setItem(
          KEY_PREFIX + key,
          JSON.stringify({formatVersion: LOCAL_FORMAT_VERSION, state}),
        )
      : storage.removeMany([KEY_PREFIX + key]);
  }

  // Writes of one key run in order, and states that arrive during a write share the next one.
  function saveState(key: string, state: object | null): Promise<void> {
    const isWriteQueued = unwrittenStates.has(key);
    const lastWrite = lastWrites.get(key) ?? Promise.resolve();
    unwrittenStates.set(key, state);
    if (isWriteQueued) {
      return lastWrite;
    }
    const write = lastWrite
      .then(() => writeNewestState(key))
      .catch(() => onProblem('unwritable'));
    lastWrites.set(key, write);
    return write;
  }

  function discardState(key: string): void {
    onProblem('unreadable');
    saveState(key, null);
  }

  async function readItems(): Promise<Record<string, string | null>> {
    try {
      const keys = await storage.getAllKeys();
      return await storage.getMany(
        keys.filter(key => key.startsWith(KEY_PREFIX)),
      );
    } catch {
      onProblem('unreadable');
      return {};
    }
  }

  async function loadStates(): Promise<Map<string, object>> {
    const states = new Map<string, object>();
    for (const [storageKey, json] of Object.entries(await readItems())) {
      const key = storageKey.slice(KEY_PREFIX.length);
      const state = parseState(json);
      if (state) {
        states.set(key, state);
      } else {
        discardState(key);
      }
    }
    return states;
  }

  return {loadStates, saveState, discardState};
}
