/** Handles queued operations that the server refused. */
import type {ApiError, FailureReason} from '../Apis/apiError';
import {removeOperations, updateOperations} from '../Domain/counterRecord';
import type {PendingOp} from '../Domain/pendingOp';
import {formatNumber} from '../Helpers/numberHelper';
import type {AppContext} from './appContext';
import {dismissToast, showDialog, showToast} from './overlayService';
import {queueDroppedChangeNotice} from './pendingNoticeService';

/** Why a change was dropped, for each reason that a retry cannot fix. */
const FINAL_REFUSAL_CAUSES = {
  insufficient_role: 'you can only view it now',
  counter_removed: 'it was deleted, or you were removed from it',
  wrong_counter_type: 'it became another kind of counter',
  invalid_argument: 'its settings no longer allow that value',
} satisfies Partial<Record<FailureReason, string>>;

type FinalReason = keyof typeof FINAL_REFUSAL_CAUSES;

export function isFinalRefusal(reason: FailureReason): reason is FinalReason {
  return reason in FINAL_REFUSAL_CAUSES;
}

export function reportDroppedChanges(
  context: AppContext,
  counterName: string,
  count: number,
  reason: FinalReason,
): void {
  const subject = count === 1 ? 'Your change' : `Your ${count} changes`;
  queueDroppedChangeNotice(
    context,
    `${subject} to “${counterName}” couldn't be saved because ${FINAL_REFUSAL_CAUSES[reason]}.`,
  );
}

/** Lost access drops the whole queue; any other refusal drops only `batch`. */
export function dropOperations(
  context: AppContext,
  counterId: string,
  batch: PendingOp[],
  reason: FinalReason,
): void {
  const {counters} = context.stores;
  const record = counters.getRecord(counterId);
  if (!record) {
    return;
  }
  const dropped = reason === 'invalid_argument' ? batch : record.pendingOps;
  counters.updateRecord(counterId, current =>
    removeOperations(current, dropped),
  );
  reportDroppedChanges(context, record.counter.name, dropped.length, reason);
}

function askToOverwrite(
  context: AppContext,
  counterId: string,
  op: PendingOp,
  serverValue: number,
): Promise<boolean> {
  const {locale} = context.stores.system.getState();
  const name = context.stores.counters.getRecord(counterId)?.counter.name;
  const current = formatNumber(serverValue, locale);
  dismissToast(context);
  return showDialog(context, {
    icon: 'conflict',
    title: `Value changed to ${current} — apply anyway?`,
    message: `Someone changed “${name}” before your change arrived.`,
    confirmLabel:
      op.kind === 'set'
        ? `Set to ${formatNumber(op.value, locale)}`
        : 'Reset anyway',
    cancelLabel: `Keep ${current}`,
  });
}

/** Resends a set or reset when the server has the value that the user saw, and asks otherwise. */
export async function resolveConflict(
  context: AppContext,
  counterId: string,
  op: PendingOp,
  {value = 0, version = 0}: ApiError['details'],
): Promise<void> {
  const {counters} = context.stores;
  const result = {value, version};
  if (op.kind !== 'set' && op.kind !== 'reset') {
    counters.updateRecord(counterId, record =>
      removeOperations(record, [op], result),
    );
    showToast(context, {
      message: "Can't undo: the counter has changed since.",
      tone: 'warning',
    });
    return;
  }
  if (op.seenValue !== value) {
    counters.updateRecord(counterId, record =>
      updateOperations(
        record,
        [op],
        {isSent: false, isOptimistic: false},
        result,
      ),
    );
    if (!(await askToOverwrite(context, counterId, op, value))) {
      counters.updateRecord(counterId, record =>
        removeOperations(record, [op]),
      );
      return;
    }
  }
  const rebased = {
    seenValue: value,
    expectedVersion: version,
    isSent: false,
    isOptimistic: true,
  };
  counters.updateRecord(counterId, record =>
    updateOperations(record, [op], rebased, result),
  );
}
