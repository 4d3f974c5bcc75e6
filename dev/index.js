/** Entry point of the phone's debug build: real native services, local emulators, a fake store. */
import {COUNTALONG_PORT_OFFSET, EMULATOR_HOST} from '@env';
import {Platform} from 'react-native';
import {createNativeServices, registerApp} from '../nativeApp';
import {createCallFunction} from '../lib/Apis/callableApi';
import {FakeBilling} from '../test/fakes/fakeBilling';
import {getEmulatorUrls, LOOPBACK_HOST} from './addresses';
import {
  connectEmulators,
  createEmulatorConfig,
  EMULATOR_FIREBASE_OPTIONS,
} from './emulatorClients';

/** The Android emulator reaches the computer's loopback interface at this address. */
const ANDROID_HOST_ALIAS = '10.0.2.2';

const urls = getEmulatorUrls(
  EMULATOR_HOST ??
    Platform.select({android: ANDROID_HOST_ALIAS, default: LOOPBACK_HOST}),
  Number(COUNTALONG_PORT_OFFSET ?? 0),
);
const services = createNativeServices(
  createEmulatorConfig(urls),
  EMULATOR_FIREBASE_OPTIONS,
);
const firebase = connectEmulators(services.firebase, urls);

registerApp({
  ...services,
  firebase,
  callFunction: createCallFunction(firebase.functions),
  billing: new FakeBilling(),
});
