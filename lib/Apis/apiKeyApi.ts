import {collection, query, where} from 'firebase/firestore';
import type {ApiKey} from '../Domain/documents';
import type {Unsubscribe} from '../Platform/system';
import {subscribeToQuery, type Database} from './liveData';

/** Reports the device's valid personal keys, in no particular order. */
export function subscribeToApiKeys(
  database: Database,
  deviceId: string,
  listener: (keys: ApiKey[]) => void,
): Unsubscribe {
  const keys = query(
    collection(database.firestore, 'apiKeys'),
    where('deviceId', '==', deviceId),
    where('kind', '==', 'personal'),
    where('revokedAt', '==', null),
  );
  return subscribeToQuery(database, keys, listener);
}
