import type {
  CallableResponse,
  ParsedRequest,
} from '../../../lib/Domain/callables';
import {normalizeRecoveryCode} from '../../../lib/Domain/recoveryCode';
import {hashSecret} from '../../../lib/Domain/secrets';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/dependencies';
import {RequestError} from '../core/errors';
import {createSessionToken} from './authUsers';

export async function restoreDevice(
  {firestore, auth}: Dependencies,
  {recoveryCode}: ParsedRequest<'restoreDevice'>,
): Promise<CallableResponse<'restoreDevice'>> {
  const secretHash = hashSecret(normalizeRecoveryCode(recoveryCode));
  const {devices} = getCollections(firestore);
  const {docs} = await devices.where('secretHash', '==', secretHash).get();
  const device = docs[0]?.data();
  if (device?.deletedAt !== null) {
    throw new RequestError(
      'invalid_recovery_code',
      'recoveryCode matches no device',
    );
  }
  return createSessionToken(auth, device);
}
