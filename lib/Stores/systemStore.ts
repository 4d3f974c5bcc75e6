import {createStore} from 'zustand/vanilla';
import type {LocaleSettings, PermissionStatus} from '../Platform/system';

export interface SystemState {
  /** The phone has a network connection. */
  isConnected: boolean;
  /** False while Firestore serves from its cache. */
  isServerReachable: boolean;
  failedListenerCount: number;
  isForeground: boolean;
  locale: LocaleSettings;
  /** Null until it has been read. */
  notificationPermission: PermissionStatus | null;
  canScheduleExactly: boolean;
}

export function createSystemStore(locale: LocaleSettings) {
  return createStore<SystemState>(() => ({
    isConnected: true,
    isServerReachable: true,
    failedListenerCount: 0,
    isForeground: true,
    locale,
    notificationPermission: null,
    canScheduleExactly: true,
  }));
}

export function selectIsOnline(state: SystemState): boolean {
  return (
    state.isConnected &&
    state.isServerReachable &&
    state.failedListenerCount === 0
  );
}
