import {createStore} from 'zustand/vanilla';

/** Explains on the first-launch screen why the previous session ended. */
export interface SignOutNotice {
  unsentOperationCount: number;
}

/** Persisted, so that Home opens before Auth resolves. */
export interface IdentityState {
  /** Null until first launch has a name. */
  displayName: string | null;
  /** Null until the server has registered this identity. */
  deviceId: string | null;
  signOutNotice: SignOutNotice | null;
}

export type SessionStatus =
  | 'connecting'
  | 'signed_in'
  /** The phone holds no identity, and first launch has no name yet. */
  | 'signed_out'
  | 'unreachable'
  | 'refused'
  | 'sign_up_limit_exceeded';

export interface SessionState {
  isHydrated: boolean;
  status: SessionStatus;
  /** Incrementing it makes the session service verify the session again. */
  signInRequestCount: number;
  /** Settles when every queued change to the Auth user or the keychain has finished. */
  lastIdentityTask: Promise<unknown>;
  /** An invite postpones the notification question to the next launch. */
  isNotificationPromptDeferred: boolean;
}

export function createIdentityStore() {
  return createStore<IdentityState>(() => ({
    displayName: null,
    deviceId: null,
    signOutNotice: null,
  }));
}

export function createSessionStore() {
  return createStore<SessionState>(() => ({
    isHydrated: false,
    status: 'connecting',
    signInRequestCount: 0,
    lastIdentityTask: Promise.resolve(),
    isNotificationPromptDeferred: false,
  }));
}
