import type {
  CallableResponse,
  ParsedRequest,
} from '../../../lib/Domain/callables';
import type {ActivityEntry} from '../../../lib/Domain/documents';
import {applyDelta} from '../../../lib/Domain/upDown';
import type {Caller, CallerContext} from '../core/caller';
import {getActivityRef} from '../core/collections';
import type {Dependencies} from '../core/dependencies';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import {CounterDraft, type Actor} from './counterDraft';
import {
  getAccessRefs,
  readMemberAccess,
  requireRole,
  requireType,
} from './memberAccess';
import {getWriteResult, writeValue} from './valueOperations';

type Request = ParsedRequest<'changeCounter'>;
type Response = CallableResponse<'changeCounter'>;
type Operation = Request['operations'][number];

interface CallerOperations {
  caller: Caller;
  operations: Operation[];
}

function applyOperation(
  draft: CounterDraft,
  actor: Actor,
  {opId, delta}: Operation,
): ActivityEntry {
  const counter = requireType(draft.counter, 'up_down');
  const oldValue = counter.value;
  const newValue = applyDelta(oldValue, delta, counter).value;
  const action = delta > 0 ? 'increment' : 'decrement';
  const content = {opId, action, oldValue, newValue} as const;
  // The invisible entry stops a replay from applying once the bound allows it.
  return newValue === oldValue
    ? draft.addEntry(actor, {...content, isVisible: false})
    : writeValue(draft, actor, {...content, delta: newValue - oldValue});
}

/** Reads everything that the group needs in one request. Returns the logged entries by `opId`. */
async function readGroupDocuments(
  transaction: OptimisticTransaction,
  counterId: string,
  group: CallerOperations[],
): Promise<Map<string, ActivityEntry | undefined>> {
  const {firestore} = transaction;
  const opIds = group.flatMap(({operations}) => operations.map(op => op.opId));
  const entryRefs = opIds.map(id => getActivityRef(firestore, counterId, id));
  const accessRefs = group.flatMap(({caller}) =>
    getAccessRefs(firestore, caller.deviceId, counterId),
  );
  await transaction.getAll(...accessRefs, ...entryRefs);
  const entries = await transaction.getAll(...entryRefs);
  return new Map(opIds.map((opId, index) => [opId, entries[index]]));
}

/** Applies several callers' operations in one commit. A refused caller affects no other. */
function commitGroup(
  {firestore, clock}: Dependencies,
  counterId: string,
  group: CallerOperations[],
): Promise<PromiseSettledResult<Response>[]> {
  return runOptimisticTransaction(firestore, async transaction => {
    const entries = await readGroupDocuments(transaction, counterId, group);
    let draft: CounterDraft | undefined;
    let hasNewEntries = false;

    async function applyOperations({caller, operations}: CallerOperations) {
      const access = await readMemberAccess(transaction, caller, counterId);
      draft ??= new CounterDraft(
        transaction,
        access.storedCounter,
        clock.getNowMs(),
      );
      let isClamped = false;
      for (const operation of operations) {
        let entry = entries.get(operation.opId);
        if (!entry) {
          requireRole(access.membership, 'editor');
          entry = applyOperation(draft, access.actor, operation);
          entries.set(operation.opId, entry);
          hasNewEntries = true;
        }
        isClamped ||= entry.delta !== operation.delta;
      }
      return {...getWriteResult(draft), isClamped};
    }

    const outcomes = await Promise.allSettled(group.map(applyOperations));
    if (hasNewEntries) {
      draft?.saveChanges();
    }
    return outcomes;
  });
}

export function changeCounter(
  context: CallerContext,
  {counterId, operations}: Request,
): Promise<Response> {
  return context.groupCommitter.submitRequest<CallerOperations, Response>(
    counterId,
    {
      item: {caller: context.caller, operations},
      writeCount: operations.length,
      commitGroup: group => commitGroup(context, counterId, group),
    },
  );
}
