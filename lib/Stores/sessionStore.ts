import {createStore} from 'zustand/vanilla';

/** Persisted, so that Home opens before Auth resolves. */
export interface IdentityState {
  /** Null until first launch has a name. */
  displayName: string | null;
  /** Null until the server has registered this identity. */
  deviceId: string | null;
}

export type SessionStatus =
  | 'connecting'
  | 'signed_in'
  | 'unreachable'
  | 'refused'
  | 'sign_up_limit_exceeded';

export interface SessionState {
  isHydrated: boolean;
  status: SessionStatus;
  /** Incrementing it makes the session service sign in again. */
  signInRequestCount: number;
}

export function createIdentityStore() {
  return createStore<IdentityState>(() => ({
    displayName: null,
    deviceId: null,
  }));
}

export function createSessionStore() {
  return createStore<SessionState>(() => ({
    isHydrated: false,
    status: 'connecting',
    signInRequestCount: 0,
  }));
}
