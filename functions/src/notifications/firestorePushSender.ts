import type {Firestore} from 'firebase-admin/firestore';
import {getCollections} from '../core/collections';
import {runOptimisticTransaction} from '../core/optimisticTransaction';
import type {PushSender} from './pushSender';

/** Stores messages in `pushMessages`, where the recipient's phones collect them. */
export function createFirestorePushSender(firestore: Firestore): PushSender {
  const {pushMessages} = getCollections(firestore);
  return {
    sendMessages: deliveries =>
      runOptimisticTransaction(firestore, async transaction => {
        const writes = deliveries.map(({message}) => ({
          ref: pushMessages.doc(
            `${message.deviceId}_${message.notificationId}`,
          ),
          message,
        }));
        const stored = await transaction.getAll(...writes.map(({ref}) => ref));
        writes
          .filter((_, index) => stored[index] === undefined)
          .forEach(({ref, message}) => transaction.set(ref, message));
      }),
  };
}
