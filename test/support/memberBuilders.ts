import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import {
  getCollections,
  getMembershipRef,
} from '../../functions/src/core/collections';
import {createUuid} from '../../lib/Domain/random';

/** Stores `count` editors directly, in far less time than as many sign-ins and joins. */
export async function insertMembers(
  firestore: Firestore,
  counterId: string,
  count: number,
): Promise<void> {
  const batch = firestore.batch();
  for (let index = 0; index < count; index++) {
    const deviceId = createUuid();
    batch.create(getMembershipRef(firestore, counterId, deviceId), {
      counterId,
      deviceId,
      displayName: `Member ${index}`,
      role: 'editor',
      groupId: null,
      isMuted: false,
      joinedAt: Date.now(),
    });
  }
  batch.update(getCollections(firestore).counters.doc(counterId), {
    memberCount: FieldValue.increment(count),
  });
  await batch.commit();
}
