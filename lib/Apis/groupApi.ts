import {
  deleteDoc,
  doc,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import type {Group} from '../Domain/documents';
import type {Database} from './liveData';

export function writeGroup({firestore}: Database, group: Group): Promise<void> {
  return setDoc(doc(firestore, 'groups', group.id), group);
}

export function writeGroupName(
  {firestore}: Database,
  groupId: string,
  name: string,
): Promise<void> {
  return updateDoc(doc(firestore, 'groups', groupId), {name});
}

export function writeGroupSorts(
  {firestore}: Database,
  groups: Pick<Group, 'id' | 'sort'>[],
): Promise<void> {
  const batch = writeBatch(firestore);
  groups.forEach(({id, sort}) =>
    batch.update(doc(firestore, 'groups', id), {sort}),
  );
  return batch.commit();
}

export function deleteGroupDocument(
  {firestore}: Database,
  groupId: string,
): Promise<void> {
  return deleteDoc(doc(firestore, 'groups', groupId));
}
