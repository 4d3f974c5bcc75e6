import {createStore} from 'zustand/vanilla';
import type {Device, Group, Reminder} from '../Domain/documents';

/** Last-seen copies of the documents that belong to this identity. */
export interface AccountState {
  device: Device | null;
  /** Ordered by `sort`. */
  groups: Group[];
  reminders: Reminder[];
}

export function createAccountStore() {
  return createStore<AccountState>(() => ({
    device: null,
    groups: [],
    reminders: [],
  }));
}

export function selectIsPro({device}: AccountState): boolean {
  return device?.isPro ?? false;
}
