/** Fakes of the phone state that the app observes. */
import type {
  AppLifecycle,
  Clock,
  Connectivity,
  LocaleSettings,
  LocaleSource,
} from '../../lib/Platform/system';
import {Emitter} from './emitter';

export class FakeConnectivity implements Connectivity {
  isConnected = true;
  private readonly changes = new Emitter<boolean>();

  subscribe(listener: (isConnected: boolean) => void) {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}

export class FakeLifecycle implements AppLifecycle {
  private readonly changes = new Emitter<boolean>();
  private isInForeground = true;

  isForeground(): boolean {
    return this.isInForeground;
  }

  subscribe(listener: (isForeground: boolean) => void) {
    return this.changes.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.changes.emit(isForeground);
  }

  /** Backgrounds and foregrounds the app, which then rereads the clock, locale and permissions. */
  resumeApp(): void {
    this.setForeground(false);
    this.setForeground(true);
  }
}

/** Runs at real speed from an adjustable origin. */
export class FakeClock implements Clock {
  /** Error of the phone's clock against the server's. */
  skewMs = 0;
  /** Simulated time, which FakeNetwork also adds to `getServerTime` responses. */
  advancedMs = 0;

  getNowMs() {
    return Date.now() + this.advancedMs + this.skewMs;
  }

  advanceBy(durationMs: number): void {
    this.advancedMs += durationMs;
  }

  advanceTo(nowMs: number): void {
    this.advancedMs = nowMs - Date.now();
  }
}

export class FakeLocale implements LocaleSource {
  private settings: LocaleSettings = {
    languageTag: 'en-US',
    timeZone: 'UTC',
    uses24HourClock: false,
    firstWeekday: 0,
  };

  getLocaleSettings() {
    return this.settings;
  }

  updateSettings(changes: Partial<LocaleSettings>): void {
    this.settings = {...this.settings, ...changes};
  }
}
