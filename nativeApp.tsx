/** Wiring shared by the release entry point and the debug entry point. */
import 'react-native-get-random-values';
import type {FirebaseOptions} from 'firebase/app';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createCallFunction} from './lib/Apis/callableApi';
import {createCrashReporter} from './lib/Apis/crashApi';
import {createFirebaseClients} from './lib/Apis/firebaseClients';
import {createPushMessageSource} from './lib/Apis/pushMessageApi';
import {registerHeadlessTask} from './lib/Platform/Native/backgroundTasks';
import {registerBackgroundTimers} from './lib/Platform/Native/backgroundTimers';
import {createNativePlatform} from './lib/Platform/Native/nativePlatform';
import {authStorage} from './lib/Platform/Native/storage';
import type {AppConfig} from './lib/Platform/platformServices';
import {runBackgroundSync} from './lib/Services/backgroundSyncService';
import {reportUncaughtErrors} from './lib/Services/crashService';
import type {Services} from './lib/Services/services';

export function createNativeServices(
  config: AppConfig,
  firebaseOptions: FirebaseOptions,
): Services {
  const firebase = createFirebaseClients(
    firebaseOptions,
    getReactNativePersistence(authStorage),
  );
  const callFunction = createCallFunction(firebase.functions);
  const platform = createNativePlatform(
    config,
    createPushMessageSource(firebase),
    createCrashReporter(callFunction),
  );
  return {...platform, firebase, callFunction};
}

export function registerApp(services: Services): void {
  reportUncaughtErrors(ErrorUtils, services.crashReporter);
  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} />
  ));
  registerBackgroundTimers();
  registerHeadlessTask(
    () => runBackgroundSync(services),
    services.crashReporter,
  );
}
