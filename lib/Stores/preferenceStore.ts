import {createStore} from 'zustand/vanilla';

export type CountdownUnit = 'days' | 'weeks' | 'sleeps' | 'hours';

/** Persisted state that belongs to this phone alone. */
export interface PreferenceState {
  collapsedSectionIds: string[];
  /** By counter ID. */
  countdownUnits: Record<string, CountdownUnit>;
  /** ID of the last event or milestone that played confetti, by counter ID. */
  celebrationIds: Record<string, string>;
  isNotificationPromptAnswered: boolean;
  isRecoveryCardDismissed: boolean;
  /** An opened invite, kept until it is accepted or declined. */
  pendingInviteToken: string | null;
  /** ID of the API key that widgets and shortcuts use. */
  widgetKeyId: string | null;
  /** Server time minus phone time. */
  clockOffsetMs: number;
}

export function createPreferenceStore() {
  return createStore<PreferenceState>(() => ({
    collapsedSectionIds: [],
    countdownUnits: {},
    celebrationIds: {},
    isNotificationPromptAnswered: false,
    isRecoveryCardDismissed: false,
    pendingInviteToken: null,
    widgetKeyId: null,
    clockOffsetMs: 0,
  }));
}
