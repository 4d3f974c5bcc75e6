import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import {
  createFirebaseClients,
  type FirebaseClients,
} from '../lib/Apis/firebaseClients';
import type {AppConfig} from '../lib/Platform/platformServices';
import {PROJECT_ID, type EmulatorUrls} from './addresses';

export const EMULATOR_FIREBASE_OPTIONS = {
  projectId: PROJECT_ID,
  apiKey: 'demo-api-key',
};

/** Points `clients` at the emulators. The result calls functions through the router. */
export function connectEmulators(
  {auth, firestore, functions}: FirebaseClients,
  urls: EmulatorUrls,
): FirebaseClients {
  connectAuthEmulator(auth, urls.authOrigin, {disableWarnings: true});
  connectFirestoreEmulator(firestore, urls.host, urls.ports.firestore);
  connectFunctionsEmulator(functions, urls.host, urls.ports.functions);
  return {
    auth,
    firestore,
    functions: getFunctions(auth.app, urls.routerOrigin),
  };
}

export function createEmulatorClients(
  urls: EmulatorUrls,
  persistence: Persistence,
  appName: string,
): FirebaseClients {
  return connectEmulators(
    createFirebaseClients(EMULATOR_FIREBASE_OPTIONS, persistence, appName),
    urls,
  );
}

export function createEmulatorConfig(urls: EmulatorUrls): AppConfig {
  return {
    linkOrigin: urls.linkOrigin,
    apiOrigin: urls.apiOrigin,
    supportEmail: 'support@example.com',
  };
}
