import type {
  CallableResponse,
  ParsedRequest,
} from '../../../lib/Domain/callables';
import {MAX_API_KEYS} from '../../../lib/Domain/limits';
import {createRandomString, createUuid} from '../../../lib/Domain/random';
import {hashSecret} from '../../../lib/Domain/secrets';
import {readLiveDevice, type CallerContext} from '../core/caller';
import {getCollections} from '../core/collections';
import {RequestError} from '../core/errors';
import {runOptimisticTransaction} from '../core/optimisticTransaction';
import {requirePro} from './requirePro';

/** A reinstalled app cannot revoke its old key, so a new phone key displaces the oldest. */
export const MAX_PHONE_KEYS = 10;

const KEY_MARKER = 'cnt_';
const KEY_ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';
/** 160 bits. */
const KEY_RANDOM_LENGTH = 32;
const PREFIX_LENGTH = KEY_MARKER.length + 4;

export async function createApiKey(
  {firestore, clock, caller}: CallerContext,
  {label, kind}: ParsedRequest<'createApiKey'>,
): Promise<CallableResponse<'createApiKey'>> {
  const {devices, apiKeys} = getCollections(firestore);
  const {deviceId} = caller;
  const apiKey =
    KEY_MARKER + createRandomString(KEY_ALPHABET, KEY_RANDOM_LENGTH);
  const keyId = createUuid();

  await runOptimisticTransaction(firestore, async transaction => {
    const device = await readLiveDevice(transaction, caller);
    requirePro(device);
    const liveKeys = await transaction.runQuery(
      apiKeys
        .where('deviceId', '==', deviceId)
        .where('kind', '==', kind)
        .where('revokedAt', '==', null),
    );
    const nowMs = clock.getNowMs();
    if (kind === 'phone') {
      liveKeys
        .sort((a, b) => b.data().createdAt - a.data().createdAt)
        .slice(MAX_PHONE_KEYS - 1)
        .forEach(({ref}) => transaction.update(ref, {revokedAt: nowMs}));
    } else if (liveKeys.length >= MAX_API_KEYS) {
      throw new RequestError(
        'api_key_limit_exceeded',
        `a device can have at most ${MAX_API_KEYS} API keys`,
      );
    }

    transaction.update(devices.doc(deviceId), {
      createdApiKeyCount: (device.createdApiKeyCount ?? 0) + 1,
    });
    transaction.set(apiKeys.doc(keyId), {
      id: keyId,
      deviceId,
      kind,
      prefix: apiKey.slice(0, PREFIX_LENGTH),
      hash: hashSecret(apiKey),
      label,
      createdAt: nowMs,
      revokedAt: null,
    });
  });
  return {apiKey, keyId};
}
