import {createStore} from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone: 'info' | 'success' | 'warning';
  action?: {label: string; onPress(): void};
}

export interface DialogOptions {
  icon: 'conflict' | 'warning' | 'delete' | 'question';
  title: string;
  message: string;
  confirmLabel: string;
  /** Omitted for a notice with one button. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialog extends DialogOptions {
  /** Closes the dialog. */
  submitAnswer(isConfirmed: boolean): void;
}

export type ProReason = 'counters' | 'members' | 'history' | 'api' | 'widgets';

export interface ProPrompt {
  /** Null when the user opened the screen without meeting a limit. */
  reason: ProReason | null;
  /** Clears the prompt; the Pro screen calls it when it closes. */
  submitAnswer(isPro: boolean): void;
}

export interface OverlayState {
  /** Every `showToast` stores a new object. */
  toast: Toast | null;
  /** Shown one at a time, from the first. */
  dialogs: Dialog[];
  proPrompt: ProPrompt | null;
  /** A counter that a notification or link asked to open. */
  requestedCounterId: string | null;
}

export function createOverlayStore() {
  return createStore<OverlayState>(() => ({
    toast: null,
    dialogs: [],
    proPrompt: null,
    requestedCounterId: null,
  }));
}
