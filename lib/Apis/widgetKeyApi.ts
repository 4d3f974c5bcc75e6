import {collection, query, where} from 'firebase/firestore';
import type {ApiKey} from '../Domain/documents';
import type {Unsubscribe} from '../Platform/system';
import {subscribeToQuery, type Database} from './liveData';

/**
 * Calls `listener` once the server confirms that the key is revoked or deleted.
 * A query reports a deleted key as no result, where a document read is denied.
 */
export function subscribeToKeyRevocation(
  database: Database,
  deviceId: string,
  keyId: string,
  listener: () => void,
): Unsubscribe {
  const keys = query(
    collection(database.firestore, 'apiKeys'),
    where('deviceId', '==', deviceId),
    where('id', '==', keyId),
  );
  return subscribeToQuery<ApiKey>(database, keys, ([key]) => {
    if (!key || key.revokedAt !== null) {
      listener();
    }
  });
}
