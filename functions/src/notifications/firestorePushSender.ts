import type {Firestore} from 'firebase-admin/firestore';
import {getCollections} from '../core/collections';
import {runOptimisticTransaction} from '../core/optimisticTransaction';
import type {PushSender} from './pushSender';

/**
 * Stores messages in `pushMessages`, where the recipient's phones collect them.
 * The commit depends on each recipient's device document, so a message either
 * precedes an erasure, which then deletes it, or is not stored.
 */
export function createFirestorePushSender(firestore: Firestore): PushSender {
  const {devices, pushMessages} = getCollections(firestore);
  return {
    sendMessages: deliveries =>
      runOptimisticTransaction(firestore, async transaction => {
        const writes = deliveries.map(({message}) => ({
          deviceRef: devices.doc(message.deviceId),
          messageRef: pushMessages.doc(
            `${message.deviceId}_${message.notificationId}`,
          ),
          message,
        }));
        // One request; the reads below are served from the transaction's snapshots.
        await transaction.getAll(
          ...writes.flatMap(({deviceRef, messageRef}) => [
            deviceRef,
            messageRef,
          ]),
        );
        for (const {deviceRef, messageRef, message} of writes) {
          const [device, storedMessage] = await transaction.getAll(
            deviceRef,
            messageRef,
          );
          if (device?.deletedAt === null && !storedMessage) {
            transaction.requireUnchanged(deviceRef);
            transaction.set(messageRef, message);
          }
        }
      }),
  };
}
