import {addToDate, countDaysBetween} from '../../../lib/Domain/calendarDate';
import type {ParsedRequest, WriteResult} from '../../../lib/Domain/callables';
import {
  finishStreak,
  getElapsedDays,
  getLatestStartDate,
} from '../../../lib/Domain/daysSince';
import {hasReachedTarget} from '../../../lib/Domain/upDown';
import type {CallerContext} from '../core/caller';
import {createFieldError} from '../core/errors';
import type {Actor, CounterDraft} from './counterDraft';
import {requireType} from './memberAccess';
import {readStreak, writeStreak} from './streakDocument';
import {requireVersion, runOperationOnce, writeValue} from './valueOperations';

type Request = ParsedRequest<'resetCounter'>;

function resetValue(draft: CounterDraft, actor: Actor, request: Request): void {
  const {opId, expectedVersion} = request;
  const counter = requireType(draft.counter, 'up_down');
  if (expectedVersion !== undefined) {
    requireVersion(draft, expectedVersion);
  } else if (actor.source === 'app') {
    throw createFieldError('expectedVersion', 'is required for up_down');
  }
  const newValue = counter.startValue;
  draft.bookkeeping.isTargetReached = hasReachedTarget(newValue, counter);
  writeValue(draft, actor, {opId, action: 'reset', newValue});
}

async function resetStreak(
  draft: CounterDraft,
  actor: Actor,
  {opId, localDate}: Request,
): Promise<void> {
  const counter = requireType(draft.counter, 'days_since');
  const {startAt: oldStartAt, timeZone} = counter;
  if (localDate === undefined && actor.source === 'app') {
    throw createFieldError('localDate', 'is required for days_since');
  }
  const elapsedDays = getElapsedDays(oldStartAt, draft.nowMs, timeZone);
  const newStartAt = localDate ?? addToDate(oldStartAt, {days: elapsedDays});
  const latestDate = getLatestStartDate(draft.nowMs);
  if (newStartAt < oldStartAt || newStartAt > latestDate) {
    throw createFieldError(
      'localDate',
      `must be from ${oldStartAt} to ${latestDate}, received ${newStartAt}`,
    );
  }

  const streak = await readStreak(draft);
  writeStreak(draft, {
    ...finishStreak(streak, oldStartAt, newStartAt),
    lastResetAt: draft.nowMs,
  });
  counter.startAt = newStartAt;
  counter.version += 1;
  draft.queueNotice({kind: 'streak_reset'}, actor.deviceId);
  draft.addEntry(actor, {
    opId,
    action: 'reset',
    oldValue: countDaysBetween(oldStartAt, newStartAt),
    newValue: 0,
    detail: {
      kind: 'streak_reset',
      oldStartAt,
      newStartAt,
      oldBest: streak.best,
      oldLastResetAt: streak.lastResetAt,
    },
  });
}

/**
 * Sources other than the app may omit `expectedVersion`, to reset whatever the
 * value is, and `localDate`, which then is today in the counter's `timeZone`.
 */
export function resetCounter(
  context: CallerContext,
  request: Request,
): Promise<WriteResult> {
  return runOperationOnce(context, request, (draft, actor) =>
    draft.counter.type === 'days_since'
      ? resetStreak(draft, actor, request)
      : resetValue(draft, actor, request),
  );
}
