import type {ParsedRequest} from '../../../lib/Domain/callables';
import type {DeviceContext} from '../core/caller';
import {getCollections} from '../core/collections';
import {createFieldError} from '../core/errors';

/** Needs no Pro, and can be repeated. */
export async function revokeApiKey(
  {firestore, clock, device}: DeviceContext,
  {keyId}: ParsedRequest<'revokeApiKey'>,
): Promise<void> {
  const ref = getCollections(firestore).apiKeys.doc(keyId);
  const key = (await ref.get()).data();
  if (key?.deviceId !== device.id) {
    throw createFieldError('keyId', 'names no API key of this device');
  }
  if (key.revokedAt === null) {
    await ref.update({revokedAt: clock.getNowMs()});
  }
}
