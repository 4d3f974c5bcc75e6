/**
 * Keeps `purchases` and `devices.isPro` consistent: a device has Pro while it
 * holds a purchase that is not revoked. That rule spans a query, so these are
 * locking transactions rather than optimistic ones.
 */
import type {
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import {hashSecret} from '../../../lib/Domain/secrets';
import {requireLiveDevice, type CallerContext} from '../core/caller';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/dependencies';
import {RequestError} from '../core/errors';
import type {Purchase} from '../core/storedDocuments';
import type {PurchaseStatus} from './storeClients';

function getPurchaseRef(
  firestore: Firestore,
  {store, storePurchaseId}: PurchaseStatus,
) {
  const {purchases} = getCollections(firestore);
  return purchases.doc(`${store}_${hashSecret(storePurchaseId)}`);
}

function createPurchase({store}: PurchaseStatus, createdAt: number): Purchase {
  return {
    store,
    deviceId: null,
    revokedAt: null,
    statusChangedAt: 0,
    createdAt,
  };
}

async function hasOtherPurchase(
  transaction: Transaction,
  deviceId: string,
  excludedRef: DocumentReference<Purchase>,
): Promise<boolean> {
  const {docs} = await transaction.get(
    excludedRef.parent
      .where('deviceId', '==', deviceId)
      .where('revokedAt', '==', null),
  );
  return docs.some(({id}) => id !== excludedRef.id);
}

/** Gives the caller a purchase that its store has confirmed. Only `isRestore` takes it from another device. */
export function claimPurchase(
  {firestore, clock, caller}: CallerContext,
  status: PurchaseStatus,
  isRestore: boolean,
): Promise<void> {
  const {devices} = getCollections(firestore);
  const purchaseRef = getPurchaseRef(firestore, status);
  const deviceRef = devices.doc(caller.deviceId);
  return firestore.runTransaction(async transaction => {
    const purchase =
      (await transaction.get(purchaseRef)).data() ??
      createPurchase(status, clock.getNowMs());
    requireLiveDevice((await transaction.get(deviceRef)).data(), caller);
    // A transaction that Apple signed before the refund still verifies.
    if (purchase.revokedAt !== null) {
      throw new RequestError('purchase_refunded', 'the purchase was refunded');
    }

    const holderId = purchase.deviceId;
    if (holderId !== null && holderId !== caller.deviceId) {
      if (!isRestore) {
        throw new RequestError(
          'purchase_owned_elsewhere',
          'another device holds the purchase and isRestore is false',
        );
      }
      const isPro = await hasOtherPurchase(transaction, holderId, purchaseRef);
      transaction.update(devices.doc(holderId), {isPro});
    }
    transaction.set(purchaseRef, {...purchase, deviceId: caller.deviceId});
    transaction.update(deviceRef, {isPro: true});
  });
}

/** Records a refund or its reversal, also for a purchase that nobody has claimed yet. */
export function recordPurchaseStatus(
  {firestore, clock}: Dependencies,
  status: PurchaseStatus,
): Promise<void> {
  const {devices} = getCollections(firestore);
  const purchaseRef = getPurchaseRef(firestore, status);
  const {isRevoked, reportedAt} = status;
  return firestore.runTransaction(async transaction => {
    const purchase =
      (await transaction.get(purchaseRef)).data() ??
      createPurchase(status, clock.getNowMs());
    // Apple's notifications can arrive out of order.
    if (reportedAt <= purchase.statusChangedAt) {
      return;
    }

    const holderId = purchase.deviceId;
    if (holderId !== null) {
      const isPro =
        !isRevoked ||
        (await hasOtherPurchase(transaction, holderId, purchaseRef));
      transaction.update(devices.doc(holderId), {isPro});
    }
    transaction.set(purchaseRef, {
      ...purchase,
      revokedAt: isRevoked ? (purchase.revokedAt ?? reportedAt) : null,
      statusChangedAt: reportedAt,
    });
  });
}
