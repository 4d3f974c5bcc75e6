import {collection, doc, query, updateDoc, where} from 'firebase/firestore';
import type {Device, Group, Reminder} from '../Domain/documents';
import type {Unsubscribe} from '../Platform/system';
import {subscribeToDocument, subscribeToQuery, type Database} from './liveData';

export function subscribeToDevice(
  database: Database,
  deviceId: string,
  listener: (device: Device | null) => void,
): Unsubscribe {
  return subscribeToDocument(
    database,
    doc(database.firestore, 'devices', deviceId),
    listener,
  );
}

export function updateDevice(
  {firestore}: Database,
  deviceId: string,
  changes: Partial<Pick<Device, 'notificationSettings' | 'pushToken'>>,
): Promise<void> {
  return updateDoc(doc(firestore, 'devices', deviceId), changes);
}

export function subscribeToGroups(
  database: Database,
  deviceId: string,
  listener: (groups: Group[]) => void,
): Unsubscribe {
  const groups = query(
    collection(database.firestore, 'groups'),
    where('ownerDeviceId', '==', deviceId),
  );
  return subscribeToQuery(database, groups, listener);
}

export function subscribeToReminders(
  database: Database,
  deviceId: string,
  listener: (reminders: Reminder[]) => void,
): Unsubscribe {
  const reminders = query(
    collection(database.firestore, 'reminders'),
    where('deviceId', '==', deviceId),
  );
  return subscribeToQuery(database, reminders, listener);
}
