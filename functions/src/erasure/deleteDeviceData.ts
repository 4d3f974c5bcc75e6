import {SECOND_MS} from '../../../lib/Domain/durations';
import {createDeadline} from '../core/bulkWrites';
import {readLiveDevice, type CallerContext} from '../core/caller';
import {getCollections} from '../core/collections';
import {logError} from '../core/logging';
import {runOptimisticTransaction} from '../core/optimisticTransaction';
import {eraseDevice} from './eraseDevice';

/** Leaves room for a cold start within the app's 10 s timeout. */
export const INLINE_ERASURE_MS = 4 * SECOND_MS;

/** Succeeds once `deletedAt` is stored; `resumeErasures` finishes whatever remains. */
export async function deleteDeviceData(context: CallerContext): Promise<void> {
  const {firestore, clock, logger, caller} = context;
  const deadline = createDeadline(clock, INLINE_ERASURE_MS);
  await runOptimisticTransaction(firestore, async transaction => {
    const {id} = await readLiveDevice(transaction, caller);
    transaction.update(getCollections(firestore).devices.doc(id), {
      deletedAt: clock.getNowMs(),
      pushToken: null,
    });
  });
  try {
    await eraseDevice(context, caller.deviceId, deadline);
  } catch (error) {
    logError(logger, 'erasure_interrupted', error);
  }
}
