import {
  getIdTokenResult,
  onAuthStateChanged,
  signInAnonymously,
  signInWithCustomToken,
  signOut,
  type Auth,
  type AuthError,
} from 'firebase/auth';
import {doc, getDocFromServer, type Firestore} from 'firebase/firestore';
import type {Device} from '../Domain/documents';
import type {Unsubscribe} from '../Platform/system';
import {ApiError, type FailureReason} from './apiError';

export interface AuthSession {
  uid: string;
  /** The ID token's claim. A device with a higher version has revoked this session. */
  sessionVersion: number;
}

const FAILURE_REASONS: Record<string, FailureReason> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/too-many-requests': 'sign_up_limit_exceeded',
};

/** The refresh token is revoked for good. Any other refresh error can be temporary. */
const REVOKED_TOKEN_CODES = [
  'auth/user-token-expired',
  'auth/invalid-user-token',
  'auth/invalid-refresh-token',
  'auth/user-not-found',
];

function throwApiError({code, message}: AuthError): never {
  throw new ApiError(FAILURE_REASONS[code] ?? 'sign_in_refused', message);
}

/** Returns the persisted session, refreshing an expired ID token, or null if there is none. */
export async function getAuthSession(auth: Auth): Promise<AuthSession | null> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user) {
    return null;
  }
  return getIdTokenResult(user).then(
    ({claims}) => ({
      uid: user.uid,
      sessionVersion: Number(claims.sessionVersion ?? 0),
    }),
    (error: AuthError) =>
      REVOKED_TOKEN_CODES.includes(error.code) ? null : throwApiError(error),
  );
}

/** Resolves to the new user's UID. */
export function signInAsNewUser(auth: Auth): Promise<string> {
  return signInAnonymously(auth).then(({user}) => user.uid, throwApiError);
}

/** Resolves to the UID that `customToken` names. */
export function signInWithToken(
  auth: Auth,
  customToken: string,
): Promise<string> {
  return signInWithCustomToken(auth, customToken).then(
    ({user}) => user.uid,
    throwApiError,
  );
}

export function signOutUser(auth: Auth): Promise<void> {
  return signOut(auth);
}

/** The SDK signs out by itself when a token refresh finds the session revoked. */
export function subscribeToSignOut(
  auth: Auth,
  listener: () => void,
): Unsubscribe {
  return onAuthStateChanged(auth, user => !user && listener());
}

/** Resolves to null only when the server confirms that the document is missing. */
export async function fetchDevice(
  firestore: Firestore,
  deviceId: string,
): Promise<Device | null> {
  const snapshot = await getDocFromServer(doc(firestore, 'devices', deviceId));
  return (snapshot.data() as Device | undefined) ?? null;
}
