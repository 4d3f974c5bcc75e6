import type {ParsedRequest, WriteResult} from '../../../lib/Domain/callables';
import type {ActivityDetail} from '../../../lib/Domain/documents';
import {clampValue, hasReachedTarget} from '../../../lib/Domain/upDown';
import type {CallerContext} from '../core/caller';
import {getActivityRef} from '../core/collections';
import {createFieldError} from '../core/errors';
import type {CounterDraft} from './counterDraft';
import {requireType} from './memberAccess';
import {readStreak, writeStreak} from './streakDocument';
import {requireVersion, runOperationOnce, writeValue} from './valueOperations';

async function restoreStreak(
  draft: CounterDraft,
  reset: Extract<ActivityDetail, {kind: 'streak_reset'}>,
): Promise<void> {
  const counter = requireType(draft.counter, 'days_since');
  const streak = await readStreak(draft);
  const hasListedStreak = reset.newStartAt > reset.oldStartAt;
  writeStreak(draft, {
    counterId: counter.id,
    best: reset.oldBest,
    lastResetAt: reset.oldLastResetAt ?? null,
    pastStreaks: streak.pastStreaks.slice(hasListedStreak ? 1 : 0),
  });
  counter.startAt = reset.oldStartAt;
  counter.version += 1;
  draft.cancelNotice('streak_reset');
}

/** Reverts the set or reset `targetOpId`, provided that nothing has changed the version since. */
export function undoOperation(
  context: CallerContext,
  request: ParsedRequest<'undoOperation'>,
): Promise<WriteResult> {
  const {counterId, opId, targetOpId} = request;
  return runOperationOnce(context, request, async (draft, actor) => {
    const entry = await draft.transaction.get(
      getActivityRef(context.firestore, counterId, targetOpId),
    );
    const isUndoable = entry?.action === 'set' || entry?.action === 'reset';
    if (!isUndoable || entry.oldValue === null) {
      throw createFieldError('targetOpId', 'must name a set or a reset');
    }
    requireVersion(draft, entry.version);

    if (entry.detail?.kind === 'streak_reset') {
      await restoreStreak(draft, entry.detail);
      draft.addEntry(actor, {
        opId,
        action: 'undo',
        oldValue: entry.newValue,
        newValue: entry.oldValue,
        detail: entry.detail,
      });
    } else {
      const counter = requireType(draft.counter, 'up_down');
      const newValue = clampValue(entry.oldValue, counter);
      // Returning to a value beyond the target is not a new milestone.
      draft.bookkeeping.isTargetReached ||= hasReachedTarget(newValue, counter);
      writeValue(draft, actor, {opId, action: 'undo', newValue});
    }
  });
}
