import type {Firestore} from 'firebase-admin/firestore';
import {deleteMatches, type Deadline} from '../core/bulkWrites';
import {getCollections} from '../core/collections';
import {detachMembers} from '../counters/deleteCounter';

/**
 * Removes a deleted counter with everything under it. Returns false if `deadline`
 * passed first; the counter document goes last, so the next run finds it again.
 */
export async function purgeCounter(
  firestore: Firestore,
  counterId: string,
  deadline: Deadline,
): Promise<boolean> {
  const {counters, streaks, activity, pushMessages} = getCollections(firestore);
  await detachMembers(firestore, counterId);
  const isComplete = await deleteMatches(
    [
      pushMessages.where('counterId', '==', counterId),
      activity.where('counterId', '==', counterId),
    ],
    deadline,
  );
  if (isComplete) {
    await firestore
      .batch()
      .delete(streaks.doc(counterId))
      .delete(counters.doc(counterId))
      .commit();
  }
  return isComplete;
}
