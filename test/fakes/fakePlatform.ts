import {createCallFunction} from '../../lib/Apis/callableApi';
import type {FirebaseClients} from '../../lib/Apis/firebaseClients';
import {createPushMessageSource} from '../../lib/Apis/pushMessageApi';
import type {CameraStatus} from '../../lib/Platform/inputDevices';
import type {AppConfig} from '../../lib/Platform/platformServices';
import type {LocaleSettings, PermissionStatus} from '../../lib/Platform/system';
import type {Services} from '../../lib/Services/services';
import type {PreferenceState} from '../../lib/Stores/preferenceStore';
import {FakeBilling} from './fakeBilling';
import {FakeDateTimePicker, FakeQrScanner} from './fakeInputDevices';
import {FakeLinks} from './fakeLinks';
import {FakeNetwork} from './fakeNetwork';
import {
  FakeClipboard,
  FakeCrashReporter,
  FakeHaptics,
  FakeKeepAwake,
  FakeShareSheet,
  FakeWidgetBridge,
} from './fakeOutputs';
import {FakeBackgroundTasks, FakePushService} from './fakePushService';
import {FakeSecretStorage, FakeStorage} from './fakeStorage';
import {
  FakeClock,
  FakeConnectivity,
  FakeLifecycle,
  FakeLocale,
} from './fakeSystem';
import type {TestLogin} from './onboarding';

/** The phone's state before the app launches. Serializable, so that it can reach a browser. */
export interface PlatformOptions {
  /** The identity with which first launch was completed. Without it, the phone is a fresh install. */
  device?: TestLogin;
  /** Stored along with `device`. */
  preferences?: Partial<PreferenceState>;
  /** A keychain item that survived a reinstall. */
  recoveryCode?: string;
  initialUrl?: string;
  isOffline?: boolean;
  locale?: Partial<LocaleSettings>;
  /** Simulated time at launch, on the phone and in `getServerTime` responses. */
  nowMs?: number;
  clockSkewMs?: number;
  /** Defaults to `granted` with a `device` and to `undetermined` without. */
  notificationPermission?: PermissionStatus;
  cameraStatus?: CameraStatus;
}

/** One phone's hardware and operating system. It outlives restarts of the app. */
export class FakePlatform {
  readonly storage = new FakeStorage();
  readonly secretStorage = new FakeSecretStorage();
  readonly connectivity = new FakeConnectivity();
  readonly lifecycle = new FakeLifecycle();
  readonly clock = new FakeClock();
  readonly locale = new FakeLocale();
  readonly haptics = new FakeHaptics();
  readonly clipboard = new FakeClipboard();
  readonly shareSheet = new FakeShareSheet();
  readonly links = new FakeLinks();
  readonly keepAwake = new FakeKeepAwake();
  readonly push = new FakePushService();
  readonly backgroundTasks = new FakeBackgroundTasks();
  readonly billing = new FakeBilling();
  readonly crashReporter = new FakeCrashReporter();
  readonly widgets = new FakeWidgetBridge();
  readonly qrScanner = new FakeQrScanner();
  readonly dateTimePicker = new FakeDateTimePicker();
  readonly network = new FakeNetwork(this.connectivity, this.clock);

  constructor(options: PlatformOptions = {}) {
    this.secretStorage.secret = options.recoveryCode ?? null;
    this.links.initialUrl = options.initialUrl ?? null;
    this.connectivity.isConnected = !options.isOffline;
    this.locale.updateSettings(options.locale ?? {});
    this.clock.skewMs = options.clockSkewMs ?? 0;
    this.push.permission =
      options.notificationPermission ??
      (options.device ? 'granted' : 'undetermined');
    this.qrScanner.cameraStatus = options.cameraStatus ?? 'undetermined';
    if (options.nowMs !== undefined) {
      this.clock.advanceTo(options.nowMs);
    }
  }

  /** Returns the services for one launch of the app. */
  createServices(config: AppConfig, firebase: FirebaseClients): Services {
    this.push.messageSource = createPushMessageSource(firebase);
    return {
      ...this,
      config,
      firebase,
      callFunction: this.network.wrapCallFunction(
        createCallFunction(firebase.functions),
      ),
      DateTimePicker: this.dateTimePicker.PickerView,
    };
  }
}
