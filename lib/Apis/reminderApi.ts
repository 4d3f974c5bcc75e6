import {doc, writeBatch} from 'firebase/firestore';
import type {Reminder} from '../Domain/documents';
import type {Database} from './liveData';

export function writeReminders(
  {firestore}: Database,
  saved: Reminder[],
  deleted: Reminder[],
): Promise<void> {
  const batch = writeBatch(firestore);
  saved.forEach(reminder =>
    batch.set(doc(firestore, 'reminders', reminder.id), reminder),
  );
  deleted.forEach(({id}) => batch.delete(doc(firestore, 'reminders', id)));
  return batch.commit();
}
