import {getCollections} from '../core/collections';
import {RequestError} from '../core/errors';
import type {OptimisticTransaction} from '../core/optimisticTransaction';

export async function claimSecretHash(
  transaction: OptimisticTransaction,
  secretHash: string,
  deviceId: string,
): Promise<void> {
  const {secretHashes} = getCollections(transaction.firestore);
  const ref = secretHashes.doc(secretHash);
  if (await transaction.get(ref)) {
    throw new RequestError('secret_in_use', 'secretHash must be unused');
  }
  transaction.set(ref, {deviceId});
}

export async function releaseSecretHash(
  transaction: OptimisticTransaction,
  secretHash: string,
): Promise<void> {
  const {secretHashes} = getCollections(transaction.firestore);
  const ref = secretHashes.doc(secretHash);
  if (await transaction.get(ref)) {
    transaction.delete(ref);
  }
}
