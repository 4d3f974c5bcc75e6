import {createStore} from 'zustand/vanilla';

export interface TriggerRecord {
  /** Trigger instant on the phone's clock. */
  at: number;
  /** Time and text, to skip rescheduling an unchanged trigger. */
  signature: string;
}

/** Persisted, since a trigger fires without running JavaScript. */
export interface NotificationState {
  /** Triggers handed to the system and not yet due, by notification ID. */
  triggers: Record<string, TriggerRecord>;
  /** Instant at which each notification showed, by notification ID. */
  deliveredAt: Record<string, number>;
  /** `createdAt` of the newest handled server message; null before the first sign-in. */
  messageCursorMs: number | null;
}

export function createNotificationStore() {
  return createStore<NotificationState>(() => ({
    triggers: {},
    deliveredAt: {},
    messageCursorMs: null,
  }));
}
