/** Queues changes to a counter's value. They show at once and work offline. */
import type {CounterInfo} from '../Domain/counter';
import {
  appendOperation,
  getDisplayedState,
  removeOperations,
  requeueFailedOperations,
  type CounterRecord,
} from '../Domain/counterRecord';
import type {Operation, SeenState} from '../Domain/pendingOp';
import {createUuid} from '../Domain/random';
import {hasRole} from '../Domain/roles';
import {applyDelta} from '../Domain/upDown';
import type {AppContext} from './appContext';
import {showDialog, showToast} from './overlayService';

function getEditableRecord(
  {stores}: AppContext,
  counterId: string,
): CounterRecord | null {
  const record = stores.counters.getRecord(counterId);
  return record && hasRole(record.membership.role, 'editor') ? record : null;
}

function enqueueOperation(
  context: AppContext,
  counterId: string,
  operation: Operation,
): string {
  const opId = createUuid();
  const createdAt = context.ticker.getNowMs();
  context.stores.counters.updateRecord(counterId, record =>
    appendOperation(record, {
      ...operation,
      opId,
      createdAt,
      tries: 0,
      isSent: false,
      isOptimistic: true,
    }),
  );
  return opId;
}

export function showLimitReached(context: AppContext): void {
  showToast(context, {message: 'Limit reached', tone: 'warning'});
}

/** Returns false when the value cannot move the whole `delta`, so that hold-to-repeat can stop. */
export function changeValue(
  context: AppContext,
  counterId: string,
  delta: number,
): boolean {
  const record = getEditableRecord(context, counterId);
  const counter = record && getDisplayedState(record).counter;
  if (counter?.type !== 'up_down') {
    return false;
  }
  const {value, isClamped} = applyDelta(counter.value, delta, counter);
  if (value !== counter.value) {
    enqueueOperation(context, counterId, {kind: 'delta', delta});
  }
  if (isClamped) {
    showLimitReached(context);
  }
  const direction = delta > 0 ? 'increment' : 'decrement';
  context.services.haptics.playHaptic(isClamped ? 'warning' : direction);
  return !isClamped;
}

/** Read it when the user starts a set or reset, so that later changes count as a conflict. */
export function getSeenState(
  {stores}: AppContext,
  counterId: string,
): SeenState {
  const record = stores.counters.getRecord(counterId);
  return {
    seenValue: record ? getDisplayedState(record).counter.value : 0,
    expectedVersion: record?.counter.version ?? 0,
  };
}

function undoOperation(
  context: AppContext,
  counterId: string,
  undo: Extract<Operation, {kind: 'undo'}>,
): void {
  const {counters} = context.stores;
  const target = counters
    .getRecord(counterId)
    ?.pendingOps.find(({opId}) => opId === undo.targetOpId);
  if (target && !target.isSent) {
    counters.updateRecord(counterId, record =>
      removeOperations(record, [target]),
    );
  } else {
    enqueueOperation(context, counterId, undo);
  }
}

function enqueueWithUndo(
  context: AppContext,
  counterId: string,
  operation: Operation,
  message: string,
): void {
  const record = getEditableRecord(context, counterId);
  if (!record) {
    return;
  }
  const {counter, streak} = getDisplayedState(record);
  const undo = {
    kind: 'undo',
    targetOpId: enqueueOperation(context, counterId, operation),
    restoredValue: counter.value,
    restoredStartAt: counter.type === 'days_since' ? counter.startAt : null,
    restoredBest: streak?.best ?? 0,
  } as const;
  showToast(context, {
    message,
    tone: 'success',
    action: {
      label: 'Undo',
      onPress: () => undoOperation(context, counterId, undo),
    },
  });
}

export function setValue(
  context: AppContext,
  counterId: string,
  value: number,
  seenState: SeenState,
): void {
  enqueueWithUndo(
    context,
    counterId,
    {kind: 'set', value, ...seenState},
    'Value set',
  );
}

export function resetValue(context: AppContext, counterId: string): void {
  const seenState = getSeenState(context, counterId);
  enqueueWithUndo(
    context,
    counterId,
    {kind: 'reset', ...seenState},
    'Counter reset',
  );
}

/** Asks first on a shared counter, where another member's next tap ends Undo. */
export async function requestValueReset(
  context: AppContext,
  {id, name, memberCount}: CounterInfo,
): Promise<void> {
  const isConfirmed =
    memberCount === 1 ||
    (await showDialog(context, {
      icon: 'question',
      title: `Reset “${name}”?`,
      message:
        'It returns to its start value for every member. You can undo that only until someone counts again.',
      confirmLabel: 'Reset for everyone',
      cancelLabel: 'Keep the count',
      isDestructive: true,
    }));
  if (isConfirmed) {
    resetValue(context, id);
  }
}

/** `localDate` is the day on which the new streak starts. */
export function resetStreak(
  context: AppContext,
  counterId: string,
  localDate: string,
): void {
  enqueueWithUndo(
    context,
    counterId,
    {kind: 'streak_reset', localDate},
    'Streak reset',
  );
}

export function retryFailedOperations(
  {stores}: AppContext,
  counterId: string,
): void {
  stores.counters.updateRecord(counterId, requeueFailedOperations);
}

export function discardFailedOperations(
  {stores}: AppContext,
  counterId: string,
): void {
  stores.counters.updateRecord(counterId, record => ({
    ...record,
    failedOps: [],
  }));
}
