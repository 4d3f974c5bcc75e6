/**
 * Keeps the recovery codes, oldest first. A code is stored before the request
 * that makes it valid, and its predecessors are removed only after the server
 * confirms it, so a crash or a lost response never leaves the phone without
 * the valid one.
 */
import {ApiError} from '../Apis/apiError';
import {hashSecret} from '../Domain/secrets';
import type {AppContext} from './appContext';

const CODE_SEPARATOR = ',';

function throwKeychainError(): never {
  throw new ApiError('keychain_unavailable', 'secretStorage rejected');
}

/** Rejects when the keychain is unreadable, which must not pass for an empty one. */
export async function readCodes({services}: AppContext): Promise<string[]> {
  const secret = await services.secretStorage
    .getSecret()
    .catch(throwKeychainError);
  return secret ? secret.split(CODE_SEPARATOR) : [];
}

export function writeCodes(
  {services}: AppContext,
  codes: string[],
): Promise<void> {
  return services.secretStorage
    .setSecret(codes.join(CODE_SEPARATOR))
    .catch(throwKeychainError);
}

/** Overwrites an unreadable item, since entering or replacing the code is how users repair it. */
export async function appendCode(
  context: AppContext,
  code: string,
): Promise<void> {
  const codes = await readCodes(context).catch(() => []);
  await writeCodes(context, [...codes.filter(other => other !== code), code]);
}

/** Returns the stored code whose hash is `secretHash`, or null. */
export async function findCode(
  context: AppContext,
  secretHash: string,
): Promise<string | null> {
  const codes = await readCodes(context);
  return codes.find(code => hashSecret(code) === secretHash) ?? null;
}

/** Keeps later codes, because the request that activates one may still be in flight. */
export async function removeSupersededCodes(
  context: AppContext,
  secretHash: string,
): Promise<void> {
  const codes = await readCodes(context);
  const currentIndex = codes.map(hashSecret).indexOf(secretHash);
  if (currentIndex > 0) {
    await writeCodes(context, codes.slice(currentIndex));
  }
}
