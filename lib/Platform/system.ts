/** Interfaces of the phone's basic facilities. */

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Keeps the recovery code in the keychain. */
export interface SecretStorage {
  getSecret(): Promise<string | null>;
  setSecret(secret: string): Promise<void>;
  clearSecret(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** False when the system launches the app for a background task. */
  isForeground(): boolean;
  /** Calls `listener` on every change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** The phone's own time, without the server offset. */
  getNowMs(): number;
}

export interface LocaleSettings {
  languageTag: string;
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface LocaleSource {
  getLocaleSettings(): LocaleSettings;
}

export type HapticKind =
  'selection' | 'increment' | 'decrement' | 'success' | 'warning';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}

export interface ClipboardAccess {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Both methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface Links {
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface KeepAwake {
  setKeepAwake(isEnabled: boolean): void;
}

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
