import type {
  CallableResponse,
  ParsedRequest,
} from '../../../lib/Domain/callables';
import {readLiveDevice, type CallerContext} from '../core/caller';
import {getCollections} from '../core/collections';
import {runOptimisticTransaction} from '../core/optimisticTransaction';
import {createSessionToken} from './authUsers';
import {claimSecretHash, releaseSecretHash} from './secretHashes';

/**
 * Signs out every phone, and returns a token for the caller's next session. If
 * the response is lost, the caller uses `restoreDevice` with the new code: a
 * retry proves nothing, since signed-out phones can still read `secretHash`.
 */
export async function replaceRecoveryCode(
  {firestore, auth, clock, caller}: CallerContext,
  {secretHash}: ParsedRequest<'replaceRecoveryCode'>,
): Promise<CallableResponse<'replaceRecoveryCode'>> {
  const {devices, apiKeys} = getCollections(firestore);
  const {deviceId} = caller;
  const sessionVersion = caller.sessionVersion + 1;
  await runOptimisticTransaction(firestore, async transaction => {
    const device = await readLiveDevice(transaction, caller);
    await claimSecretHash(transaction, secretHash, deviceId);
    await releaseSecretHash(transaction, device.secretHash);
    transaction.update(devices.doc(deviceId), {
      secretHash,
      sessionVersion,
      pushToken: null,
    });
    const liveKeys = await transaction.runQuery(
      apiKeys.where('deviceId', '==', deviceId).where('revokedAt', '==', null),
    );
    for (const {ref} of liveKeys) {
      transaction.update(ref, {revokedAt: clock.getNowMs()});
    }
  });
  await auth.revokeRefreshTokens(deviceId);
  return createSessionToken(auth, {id: deviceId, sessionVersion});
}
