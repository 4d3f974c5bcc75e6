/** The benchmarks' write baseline: one call and one `runTransaction` per tap. */
import type {Firestore} from 'firebase-admin/firestore';
import {HttpsError, onCall} from 'firebase-functions/https';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  getActivityRef,
  getCollections,
  getMembershipRef,
} from '../../functions/src/core/collections';
import type {WriteResult} from '../../lib/Domain/callables';
import type {UpDownCounter} from '../../lib/Domain/counter';
import {applyDelta} from '../../lib/Domain/upDown';

export const PER_TAP_CALLABLE_NAME = 'changeCounterPerTap';

export interface PerTapRequest {
  counterId: string;
  opId: string;
  delta: number;
}

/** The transaction holds its locks during `commitDelayMs`, as it does during a real commit. */
export function createPerTapCallable(firestore: Firestore, commitDelayMs = 0) {
  return onCall<PerTapRequest>(({auth, data: {counterId, opId, delta}}) =>
    firestore.runTransaction(async (transaction): Promise<WriteResult> => {
      const deviceId = auth!.uid;
      const counterRef = getCollections(firestore).counters.doc(counterId);
      const entryRef = getActivityRef(firestore, counterId, opId);
      const [counterSnapshot, membership, entry] = await transaction.getAll(
        firestore.doc(counterRef.path),
        firestore.doc(getMembershipRef(firestore, counterId, deviceId).path),
        firestore.doc(entryRef.path),
      );
      if (!['owner', 'editor'].includes(membership!.get('role'))) {
        throw new HttpsError(
          'permission-denied',
          'role must be at least editor',
        );
      }
      const counter = counterSnapshot!.data() as UpDownCounter;
      if (entry!.exists) {
        return {value: counter.value, version: counter.version};
      }
      const {value} = applyDelta(counter.value, delta, counter);
      const version = counter.version + 1;
      const at = Date.now();
      transaction.update(counterRef, {value, version, updatedAt: at});
      transaction.create(entryRef, {
        id: entryRef.id,
        counterId,
        deviceId,
        displayName: membership!.get('displayName'),
        action: delta > 0 ? 'increment' : 'decrement',
        oldValue: counter.value,
        newValue: value,
        delta,
        detail: null,
        source: 'app',
        isVisible: true,
        version,
        at,
      });
      if (commitDelayMs > 0) {
        await sleep(commitDelayMs);
      }
      return {value, version};
    }),
  );
}
