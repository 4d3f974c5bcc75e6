import type {CrashReporter} from '../crashReporter';
import type {AppConfig, PlatformServices} from '../platformServices';
import type {PushMessageSource} from '../pushService';
import {createBackgroundTasks} from './backgroundTasks';
import {billing} from './billing';
import {clipboard} from './clipboard';
import {createConnectivity} from './connectivity';
import {DateTimePicker} from './DateTimePicker';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {lifecycle} from './lifecycle';
import {links} from './links';
import {locale} from './locale';
import {createPushService} from './pushService';
import {qrScanner} from './qrScanner';
import {secretStorage} from './secretStorage';
import {shareSheet} from './shareSheet';
import NativeWidgetBridge from './specs/NativeWidgetBridge';
import {appStorage} from './storage';

export function createNativePlatform(
  config: AppConfig,
  messageSource: PushMessageSource,
  crashReporter: CrashReporter,
): PlatformServices {
  return {
    config,
    storage: appStorage,
    secretStorage,
    connectivity: createConnectivity(),
    lifecycle,
    clock: {getNowMs: () => Date.now()},
    locale,
    haptics,
    clipboard,
    shareSheet,
    links,
    keepAwake,
    push: createPushService(messageSource),
    backgroundTasks: createBackgroundTasks(crashReporter),
    billing,
    crashReporter,
    widgets: NativeWidgetBridge,
    qrScanner,
    DateTimePicker,
  };
}
