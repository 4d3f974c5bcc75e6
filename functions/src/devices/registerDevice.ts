import type {ParsedRequest} from '../../../lib/Domain/callables';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  FIRESTORE_FORMAT_VERSION,
} from '../../../lib/Domain/documents';
import {requireLiveDevice, type CallerContext} from '../core/caller';
import {getCollections} from '../core/collections';
import {RequestError} from '../core/errors';
import {runOptimisticTransaction} from '../core/optimisticTransaction';
import {hasAuthUser} from './authUsers';
import {claimSecretHash} from './secretHashes';

/** A repeated request changes nothing. */
export function registerDevice(
  {firestore, auth, clock, caller}: CallerContext,
  {displayName, secretHash}: ParsedRequest<'registerDevice'>,
): Promise<void> {
  const {deviceId, sessionVersion} = caller;
  const deviceRef = getCollections(firestore).devices.doc(deviceId);
  return runOptimisticTransaction(firestore, async transaction => {
    const device = await transaction.get(deviceRef);
    if (device) {
      requireLiveDevice(device, caller);
      return;
    }
    // An erased device's ID token stays valid for up to an hour.
    if (!(await hasAuthUser(auth, deviceId))) {
      throw new RequestError('session_revoked', 'Auth user does not exist');
    }
    await claimSecretHash(transaction, secretHash, deviceId);
    transaction.set(deviceRef, {
      id: deviceId,
      displayName,
      secretHash,
      sessionVersion,
      isPro: false,
      ownedCounterCount: 0,
      notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
      pushToken: null,
      createdAt: clock.getNowMs(),
      deletedAt: null,
      formatVersion: FIRESTORE_FORMAT_VERSION,
    });
  });
}
