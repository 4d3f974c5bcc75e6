import {collection, orderBy, query, where} from 'firebase/firestore';
import type {PushMessage} from '../Domain/documents';
import type {PushMessageSource} from '../Platform/pushService';
import type {FirebaseClients} from './firebaseClients';
import {fetchQuery, subscribeToQuery} from './liveData';

/** Reads the signed-in device's `pushMessages`. A message can be reported more than once. */
export function createPushMessageSource({
  auth,
  firestore,
}: FirebaseClients): PushMessageSource {
  function buildQuery(cursorMs: number) {
    return query(
      collection(firestore, 'pushMessages'),
      where('deviceId', '==', auth.currentUser?.uid ?? null),
      where('createdAt', '>', cursorMs),
      orderBy('createdAt'),
    );
  }

  return {
    onMessage: (listener, cursorMs) =>
      subscribeToQuery<PushMessage>(
        // Late messages do not make the app offline.
        {firestore, onListenerFailure: () => {}},
        buildQuery(cursorMs),
        messages => messages.forEach(message => listener(message)),
      ),

    fetchMessages: cursorMs => fetchQuery(firestore, buildQuery(cursorMs)),
  };
}
