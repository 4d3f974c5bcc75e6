/** State transitions of a phone's copy of one counter and its operation queue. */
import type {WriteResult} from './callables';
import type {Counter} from './counter';
import type {Membership} from './documents';
import {MAX_SEND_TRIES} from './limits';
import {
  applyOperation,
  type CounterWithStreak,
  type PendingOp,
} from './pendingOp';

export interface CounterRecord extends CounterWithStreak {
  membership: Membership;
  pendingOps: PendingOp[];
  /** Operations that used all their tries and wait for Retry or Discard. */
  failedOps: PendingOp[];
  /** Newest server state that may include a sent, unacknowledged operation. */
  buffered: WriteResult | null;
}

export function createRecord(
  counter: Counter,
  membership: Membership,
): CounterRecord {
  return {
    counter,
    membership,
    streak: null,
    pendingOps: [],
    failedOps: [],
    buffered: null,
  };
}

// Records are immutable. One tap reads its record's state several times, and an offline queue can be long.
const displayedStateCache = new WeakMap<CounterRecord, CounterWithStreak>();

/** Returns the confirmed state with the pending operations applied in order. */
export function getDisplayedState(record: CounterRecord): CounterWithStreak {
  const state =
    displayedStateCache.get(record) ??
    record.pendingOps
      .filter(({isOptimistic}) => isOptimistic)
      .reduce<CounterWithStreak>(applyOperation, {
        counter: record.counter,
        streak: record.streak,
      });
  displayedStateCache.set(record, state);
  return state;
}

/**
 * Takes `result` unless a higher version is known. While a displayed operation
 * is unacknowledged the result is buffered, since it may already include it.
 */
function receiveResult(
  record: CounterRecord,
  result: WriteResult = record.counter,
): CounterRecord {
  const {value, version} = [record.buffered ?? record.counter, result].reduce(
    (newest, candidate) =>
      candidate.version > newest.version ? candidate : newest,
    record.counter,
  );
  const isAwaitingResponse = record.pendingOps.some(
    op => op.isSent && op.isOptimistic,
  );
  return isAwaitingResponse
    ? {...record, buffered: {value, version}}
    : {...record, buffered: null, counter: {...record.counter, value, version}};
}

export function receiveSnapshot(
  record: CounterRecord,
  snapshot: Counter,
): CounterRecord {
  const confirmed = record.counter;
  const counter = {
    ...snapshot,
    value: confirmed.value,
    version: confirmed.version,
  };
  const isOutdated = snapshot.version < confirmed.version;
  if (
    isOutdated &&
    counter.type === 'days_since' &&
    confirmed.type === 'days_since'
  ) {
    counter.startAt = confirmed.startAt;
  }
  return receiveResult({...record, counter}, snapshot);
}

export function appendOperation(
  record: CounterRecord,
  op: PendingOp,
): CounterRecord {
  return {...record, pendingOps: [...record.pendingOps, op]};
}

/** Applies `changes` to the queued copies of `batch`. */
export function updateOperations(
  record: CounterRecord,
  batch: PendingOp[],
  changes: Partial<PendingOp>,
  result?: WriteResult,
): CounterRecord {
  const opIds = new Set(batch.map(({opId}) => opId));
  const pendingOps = record.pendingOps.map(op =>
    opIds.has(op.opId) ? ({...op, ...changes} as PendingOp) : op,
  );
  return receiveResult({...record, pendingOps}, result);
}

export function removeOperations(
  record: CounterRecord,
  batch: PendingOp[],
  result?: WriteResult,
): CounterRecord {
  const opIds = new Set(batch.map(({opId}) => opId));
  const pendingOps = record.pendingOps.filter(({opId}) => !opIds.has(opId));
  return receiveResult({...record, pendingOps}, result);
}

/** Removes `batch` and takes `result` in one step, so the displayed value neither doubles nor dips. */
export function acknowledgeOperations(
  record: CounterRecord,
  batch: PendingOp[],
  result: WriteResult,
): CounterRecord {
  // A result carries no `startAt`, so a streak keeps its prediction until the snapshot arrives.
  const isAheadOfSnapshots =
    result.version > (record.buffered ?? record.counter).version;
  const predicted =
    record.counter.type === 'days_since' && isAheadOfSnapshots
      ? batch.reduce<CounterWithStreak>(applyOperation, record)
      : record;
  return removeOperations({...record, ...predicted}, batch, result);
}

/** Counts one failed try for `batch`, and fails it after MAX_SEND_TRIES. */
export function countFailedTry(
  record: CounterRecord,
  batch: PendingOp[],
): CounterRecord {
  const tries = (batch[0]?.tries ?? 0) + 1;
  if (tries < MAX_SEND_TRIES) {
    return updateOperations(record, batch, {tries});
  }
  return {
    ...removeOperations(record, batch),
    failedOps: [...record.failedOps, ...batch],
  };
}

/** Requeued operations stay out of the displayed value, which may already include them. */
export function requeueFailedOperations(record: CounterRecord): CounterRecord {
  const requeued = record.failedOps.map(op => ({
    ...op,
    tries: 0,
    isOptimistic: false,
  }));
  return {
    ...record,
    pendingOps: [...record.pendingOps, ...requeued],
    failedOps: [],
  };
}
