/** The steps that change, set, reset and undo have in common. */
import type {WriteResult} from '../../../lib/Domain/callables';
import type {ActivityEntry} from '../../../lib/Domain/documents';
import {hasReachedTarget} from '../../../lib/Domain/upDown';
import type {CallerContext} from '../core/caller';
import {getActivityRef} from '../core/collections';
import {RequestError} from '../core/errors';
import type {Actor, CounterDraft, EntryContent} from './counterDraft';
import {requireRole, requireType, runMemberTransaction} from './memberAccess';

export function getWriteResult({counter}: CounterDraft): WriteResult {
  return {value: counter.value, version: counter.version};
}

export function requireVersion(
  draft: CounterDraft,
  expectedVersion: number,
): void {
  if (draft.counter.version !== expectedVersion) {
    throw new RequestError(
      'version_conflict',
      `expectedVersion must be ${draft.counter.version}, received ${expectedVersion}`,
      getWriteResult(draft),
    );
  }
}

/** Stores the value of an up/down counter, logs it and queues the resulting notices. */
export function writeValue(
  draft: CounterDraft,
  actor: Actor,
  content: EntryContent & {newValue: number},
): ActivityEntry {
  const counter = requireType(draft.counter, 'up_down');
  const oldValue = counter.value;
  const {newValue} = content;
  counter.value = newValue;
  counter.version += 1;
  if (newValue !== oldValue) {
    draft.queueNotice({kind: 'value_changed', value: newValue}, actor.deviceId);
  }
  if (
    counter.target !== null &&
    !draft.bookkeeping.isTargetReached &&
    hasReachedTarget(newValue, counter)
  ) {
    draft.bookkeeping.isTargetReached = true;
    draft.queueNotice({kind: 'target_reached', target: counter.target}, null);
  }
  return draft.addEntry(actor, {...content, oldValue});
}

/** Runs `applyOperation` for an editor, unless `opId` is already in the log. */
export function runOperationOnce(
  context: CallerContext,
  {counterId, opId}: {counterId: string; opId: string},
  applyOperation: (draft: CounterDraft, actor: Actor) => Promise<void> | void,
): Promise<WriteResult> {
  const entryRef = getActivityRef(context.firestore, counterId, opId);
  return runMemberTransaction(
    context,
    {counterId, minimumRole: 'viewer', prefetchRefs: [entryRef]},
    async (draft, {membership, actor}) => {
      // A retry is acknowledged even if its sender has become a viewer since.
      if (!(await draft.transaction.get(entryRef))) {
        requireRole(membership, 'editor');
        await applyOperation(draft, actor);
        draft.saveChanges();
      }
      return getWriteResult(draft);
    },
  );
}
