/** Finds, restores or registers this phone's device on the server. */
import {ApiError, getFailureReason} from '../Apis/apiError';
import {
  fetchDevice,
  getAuthSession,
  signInAsNewUser,
  signInWithToken,
  signOutUser,
} from '../Apis/identityApi';
import type {Device} from '../Domain/documents';
import {createRecoveryCode} from '../Domain/recoveryCode';
import {hashSecret} from '../Domain/secrets';
import {requireConnection} from './actionService';
import type {AppContext} from './appContext';
import {readCodes, writeCodes} from './keychainService';

async function requireDevice(
  {database}: AppContext,
  deviceId: string,
): Promise<Device> {
  const device = await fetchDevice(database.firestore, deviceId);
  if (!device) {
    throw new ApiError('unreachable', 'the device document is not visible yet');
  }
  return device;
}

/** Returns the device of the persisted Auth session, unless it is unregistered, erased or revoked. */
async function findSignedInDevice(context: AppContext): Promise<Device | null> {
  const {auth, firestore} = context.services.firebase;
  const session = await getAuthSession(auth);
  if (!session) {
    return null;
  }
  requireConnection(context);
  const device = await fetchDevice(firestore, session.uid);
  if (
    device &&
    (device.deletedAt !== null ||
      device.sessionVersion > session.sessionVersion)
  ) {
    await signOutUser(auth);
    return null;
  }
  return device;
}

/** Resolves to null when the server knows no device with `recoveryCode`. */
export async function fetchRestoreToken(
  context: AppContext,
  recoveryCode: string,
): Promise<string | null> {
  requireConnection(context);
  try {
    const response = await context.services.callFunction('restoreDevice', {
      recoveryCode,
    });
    return response.customToken;
  } catch (error) {
    if (getFailureReason(error) === 'invalid_recovery_code') {
      return null;
    }
    throw error;
  }
}

export async function signInAsDevice(
  context: AppContext,
  customToken: string,
): Promise<Device> {
  const {auth} = context.services.firebase;
  return requireDevice(context, await signInWithToken(auth, customToken));
}

async function restoreFromKeychain(
  context: AppContext,
): Promise<Device | null> {
  for (const code of await readCodes(context)) {
    const customToken = await fetchRestoreToken(context, code);
    if (customToken) {
      return signInAsDevice(context, customToken);
    }
  }
  return null;
}

/**
 * Signs in with the Auth session or the keychain. Resolves to null only when
 * each is empty or the server has refused it; any doubt rejects, so that no
 * caller registers a second identity or clears a live one.
 */
export async function findExistingDevice(
  context: AppContext,
): Promise<Device | null> {
  return (await findSignedInDevice(context)) ?? restoreFromKeychain(context);
}

/** Call only after `findExistingDevice` has resolved to null. */
export async function registerDevice(
  context: AppContext,
  displayName: string,
): Promise<Device> {
  const {firebase, callFunction} = context.services;
  requireConnection(context);
  // The code is stored before the Auth user exists. With a user, the stored code
  // belongs to an interrupted registration; without one, it is revoked or unused.
  const session = await getAuthSession(firebase.auth);
  const [storedCode] = session ? await readCodes(context) : [];
  const code = storedCode ?? createRecoveryCode();
  await writeCodes(context, [code]);
  const uid = session?.uid ?? (await signInAsNewUser(firebase.auth));
  try {
    await callFunction('registerDevice', {
      displayName,
      secretHash: hashSecret(code),
    });
  } catch (error) {
    const reason = getFailureReason(error);
    if (reason === 'session_revoked' || reason === 'secret_in_use') {
      await signOutUser(firebase.auth);
    }
    throw error;
  }
  return requireDevice(context, uid);
}
