/** Sends each counter's queue in order, with one request in flight per counter. */
import {getFailureReason, type ApiError} from '../Apis/apiError';
import type {CallableResponse} from '../Domain/callables';
import {
  acknowledgeOperations,
  countFailedTry,
  updateOperations,
} from '../Domain/counterRecord';
import {getNextBatch, type PendingOp} from '../Domain/pendingOp';
import type {Unsubscribe} from '../Platform/system';
import {selectIsOnline} from '../Stores/systemStore';
import {callServer} from './actionService';
import type {AppContext} from './appContext';
import {showLimitReached} from './operationService';
import {showToast} from './overlayService';
import {
  dropOperations,
  isFinalRefusal,
  resolveConflict,
} from './refusalService';
import {combineSubscriptions, subscribeToSelection} from './subscriptions';
import {waitBeforeRetry} from './systemService';

type SendResult = CallableResponse<'setCounter'> &
  Partial<CallableResponse<'changeCounter'>>;

function sendRequest(
  context: AppContext,
  counterId: string,
  batch: PendingOp[],
  first: PendingOp,
): Promise<SendResult> {
  const request = {counterId, opId: first.opId};
  switch (first.kind) {
    case 'delta': {
      const operations = batch.flatMap(op =>
        op.kind === 'delta' ? [{opId: op.opId, delta: op.delta}] : [],
      );
      return callServer(context, 'changeCounter', {counterId, operations});
    }
    case 'set':
      return callServer(context, 'setCounter', {
        ...request,
        value: first.value,
        expectedVersion: first.expectedVersion,
      });
    case 'reset':
      return callServer(context, 'resetCounter', {
        ...request,
        expectedVersion: first.expectedVersion,
      });
    case 'streak_reset':
      return callServer(context, 'resetCounter', {
        ...request,
        localDate: first.localDate,
      });
    case 'undo':
      return callServer(context, 'undoOperation', {
        ...request,
        targetOpId: first.targetOpId,
      });
  }
}

/** Time spent offline and contention use no tries. */
function recordTransientFailure(
  context: AppContext,
  counterId: string,
  batch: PendingOp[],
  error: unknown,
): void {
  const {counters, system} = context.stores;
  const reason = getFailureReason(error);
  if (
    !selectIsOnline(system.getState()) ||
    reason === 'contention' ||
    reason === 'offline'
  ) {
    return;
  }
  const getFailedCount = () =>
    counters.getRecord(counterId)?.failedOps.length ?? 0;
  const previousFailedCount = getFailedCount();
  counters.updateRecord(counterId, record => countFailedTry(record, batch));
  if (getFailedCount() > previousFailedCount) {
    showToast(context, {message: 'Change not saved', tone: 'warning'});
  }
}

/** Resolves to false when the server gave no answer and the batch needs a retry. */
async function sendBatch(
  context: AppContext,
  counterId: string,
  batch: PendingOp[],
  first: PendingOp,
  signal: AbortSignal,
): Promise<boolean> {
  const {counters} = context.stores;
  // `isSent` is persisted first, so that after a restart a snapshot cannot count the batch twice.
  await counters.updateRecord(counterId, record =>
    updateOperations(record, batch, {isSent: true}),
  );
  const outcome = await sendRequest(context, counterId, batch, first).then(
    result => ({result}),
    (error: ApiError) => ({error}),
  );
  if (signal.aborted) {
    return true;
  }
  if ('result' in outcome) {
    const {result} = outcome;
    counters.updateRecord(
      counterId,
      record => acknowledgeOperations(record, batch, result),
      'server',
    );
    if (result.isClamped) {
      showLimitReached(context);
    }
    return true;
  }
  const reason = getFailureReason(outcome.error);
  if (reason === 'version_conflict') {
    await resolveConflict(context, counterId, first, outcome.error.details);
    return true;
  }
  if (isFinalRefusal(reason)) {
    dropOperations(context, counterId, batch, reason);
    return true;
  }
  recordTransientFailure(context, counterId, batch, outcome.error);
  return false;
}

export function startOperationSender(context: AppContext): Unsubscribe {
  const {counters, system} = context.stores;
  const controller = new AbortController();
  const {signal} = controller;
  const sendingCounterIds = new Set<string>();

  async function flushPendingOps(counterId: string): Promise<void> {
    if (sendingCounterIds.has(counterId)) {
      return;
    }
    sendingCounterIds.add(counterId);
    let retryIndex = 0;
    while (!signal.aborted && system.getState().isConnected) {
      const batch = getNextBatch(
        counters.getRecord(counterId)?.pendingOps ?? [],
      );
      const [first] = batch;
      if (!first) {
        break;
      }
      if (await sendBatch(context, counterId, batch, first, signal)) {
        retryIndex = 0;
      } else {
        await waitBeforeRetry(context, retryIndex++, signal);
      }
    }
    sendingCounterIds.delete(counterId);
  }

  function flushAllQueues() {
    counters.getCounterIds().forEach(flushPendingOps);
  }

  flushAllQueues();
  return combineSubscriptions([
    counters.subscribeToRecords(flushPendingOps),
    subscribeToSelection(system, state => state.isConnected, flushAllQueues),
    () => controller.abort(),
  ]);
}
