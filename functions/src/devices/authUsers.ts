import type {Auth} from 'firebase-admin/auth';
import type {Device} from '../../../lib/Domain/documents';

/** The rules and `requireLiveDevice` compare the claim with the device document. */
export async function createSessionToken(
  auth: Auth,
  {id, sessionVersion}: Pick<Device, 'id' | 'sessionVersion'>,
): Promise<{customToken: string}> {
  return {customToken: await auth.createCustomToken(id, {sessionVersion})};
}

export async function hasAuthUser(auth: Auth, uid: string): Promise<boolean> {
  const {users} = await auth.getUsers([{uid}]);
  return users.length > 0;
}
