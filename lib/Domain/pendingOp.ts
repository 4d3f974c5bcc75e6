import type {Counter, Streak} from './counter';
import {finishStreak} from './daysSince';
import {MAX_OPERATIONS_PER_REQUEST} from './limits';
import {clampValue} from './upDown';

/** The displayed value and confirmed version on which the user based a set or reset. */
export interface SeenState {
  seenValue: number;
  expectedVersion: number;
}

export type Operation =
  | {kind: 'delta'; delta: number}
  | ({kind: 'set'; value: number} & SeenState)
  | ({kind: 'reset'} & SeenState)
  | {kind: 'streak_reset'; localDate: string}
  | {
      kind: 'undo';
      targetOpId: string;
      restoredValue: number;
      restoredStartAt: string | null;
      restoredBest: number;
    };

export type PendingOp = Operation & {
  opId: string;
  createdAt: number;
  tries: number;
  /** True from the first request until the server answers, so it may already be applied. */
  isSent: boolean;
  /** False while the operation is left out of the displayed value. */
  isOptimistic: boolean;
};

export interface CounterWithStreak {
  counter: Counter;
  streak: Streak | null;
}

/** Predicts the server's result. `pastStreaks` is left to the server. */
export function applyOperation(
  state: CounterWithStreak,
  operation: Operation,
): CounterWithStreak {
  const {counter, streak} = state;
  if (counter.type === 'up_down') {
    const value = clampValue(getRequestedValue(counter, operation), counter);
    return {counter: {...counter, value}, streak};
  }
  if (counter.type === 'days_since' && operation.kind === 'streak_reset') {
    const {localDate} = operation;
    return {
      counter: {...counter, startAt: localDate},
      streak: streak && {
        ...streak,
        best: finishStreak(streak, counter.startAt, localDate).best,
      },
    };
  }
  if (counter.type === 'days_since' && operation.kind === 'undo') {
    return {
      counter: {
        ...counter,
        startAt: operation.restoredStartAt ?? counter.startAt,
      },
      streak: streak && {...streak, best: operation.restoredBest},
    };
  }
  return state;
}

function getRequestedValue(
  {value, startValue}: {value: number; startValue: number},
  operation: Operation,
): number {
  switch (operation.kind) {
    case 'delta':
      return value + operation.delta;
    case 'set':
      return operation.value;
    case 'reset':
      return startValue;
    case 'undo':
      return operation.restoredValue;
    case 'streak_reset':
      return value;
  }
}

/** Returns the leading deltas that fit one request, or the first other operation alone. */
export function getNextBatch(pendingOps: PendingOp[]): PendingOp[] {
  const candidates = pendingOps.slice(0, MAX_OPERATIONS_PER_REQUEST);
  const stopIndex = candidates.findIndex(({kind}) => kind !== 'delta');
  return stopIndex === -1 ? candidates : candidates.slice(0, stopIndex || 1);
}
