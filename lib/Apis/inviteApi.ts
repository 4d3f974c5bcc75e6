import {doc} from 'firebase/firestore';
import type {Invite} from '../Domain/documents';
import type {Unsubscribe} from '../Platform/system';
import {subscribeToDocument, type Database} from './liveData';

export function subscribeToInvite(
  database: Database,
  token: string,
  listener: (invite: Invite | null) => void,
): Unsubscribe {
  return subscribeToDocument(
    database,
    doc(database.firestore, 'invites', token),
    listener,
  );
}
