import type {ComponentType} from 'react';
import type {Billing} from './billing';
import type {CrashReporter} from './crashReporter';
import type {DateTimePickerProps, QrScanner} from './inputDevices';
import type {BackgroundTasks, PushService} from './pushService';
import type {
  AppLifecycle,
  ClipboardAccess,
  Clock,
  Connectivity,
  Haptics,
  KeepAwake,
  KeyValueStorage,
  Links,
  LocaleSource,
  SecretStorage,
  ShareSheet,
} from './system';
import type {WidgetBridge} from './widgetBridge';

export interface AppConfig {
  /** Base URL of `servePages`, without a trailing slash: invite links and policies. */
  linkOrigin: string;
  /** Base URL of `serveApi`, without a trailing slash or `/v1`. */
  apiOrigin: string;
  supportEmail: string;
}

/** Everything that the app needs from the phone. An entry point hands it in. */
export interface PlatformServices {
  config: AppConfig;
  storage: KeyValueStorage;
  secretStorage: SecretStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  clock: Clock;
  locale: LocaleSource;
  haptics: Haptics;
  clipboard: ClipboardAccess;
  shareSheet: ShareSheet;
  links: Links;
  keepAwake: KeepAwake;
  push: PushService;
  backgroundTasks: BackgroundTasks;
  billing: Billing;
  crashReporter: CrashReporter;
  widgets: WidgetBridge;
  qrScanner: QrScanner;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
