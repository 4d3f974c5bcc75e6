import {doc, setDoc} from 'firebase/firestore';
import type {Group} from '../../lib/Domain/documents';
import {createUuid} from '../../lib/Domain/random';
import type {TestDevice} from './testDevice';

/** Returns the group's ID. */
export async function createGroup(
  {firestore, deviceId}: TestDevice,
  name: string,
  sort = 0,
): Promise<string> {
  const group: Group = {id: createUuid(), ownerDeviceId: deviceId, name, sort};
  await setDoc(doc(firestore, 'groups', group.id), group);
  return group.id;
}
