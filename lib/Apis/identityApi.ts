import {
  signInAnonymously,
  signInWithCustomToken,
  signOut,
  type Auth,
  type AuthError,
  type UserCredential,
} from 'firebase/auth';
import {ApiError, type FailureReason} from './apiError';

const FAILURE_REASONS: Record<string, FailureReason> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/too-many-requests': 'sign_up_limit_exceeded',
};

async function getSignedInUid(
  signIn: Promise<UserCredential>,
): Promise<string> {
  try {
    return (await signIn).user.uid;
  } catch (error) {
    const {code, message} = error as AuthError;
    throw new ApiError(FAILURE_REASONS[code] ?? 'sign_in_refused', message);
  }
}

export async function getPersistedUid(auth: Auth): Promise<string | null> {
  await auth.authStateReady();
  return auth.currentUser?.uid ?? null;
}

export function signInAsNewUser(auth: Auth): Promise<string> {
  return getSignedInUid(signInAnonymously(auth));
}

export function signInWithToken(
  auth: Auth,
  customToken: string,
): Promise<string> {
  return getSignedInUid(signInWithCustomToken(auth, customToken));
}

export function signOutUser(auth: Auth): Promise<void> {
  return signOut(auth);
}
