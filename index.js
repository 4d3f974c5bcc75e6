import {
  API_ORIGIN,
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  LINK_ORIGIN,
  SUPPORT_EMAIL,
} from '@env';
import {createNativeServices, registerApp} from './nativeApp';
import {parseReleaseSettings} from './lib/Platform/releaseSettings';

const {config, firebaseOptions} = parseReleaseSettings({
  API_ORIGIN,
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  LINK_ORIGIN,
  SUPPORT_EMAIL,
});

registerApp(createNativeServices(config, firebaseOptions));
