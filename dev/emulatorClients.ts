import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import {
  createFirebaseClients,
  type FirebaseClients,
} from '../lib/Apis/firebaseClients';
import type {AppConfig} from '../lib/Platform/platformServices';
import {PROJECT_ID, type EmulatorUrls} from './addresses';

export function createEmulatorClients(
  urls: EmulatorUrls,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const {auth, firestore} = createFirebaseClients(
    {projectId: PROJECT_ID, apiKey: 'demo-api-key'},
    persistence,
    appName,
  );
  connectAuthEmulator(auth, urls.authOrigin, {disableWarnings: true});
  connectFirestoreEmulator(firestore, urls.firestoreHost, urls.firestorePort);
  return {
    auth,
    firestore,
    functions: getFunctions(auth.app, urls.routerOrigin),
  };
}

export function createEmulatorConfig(urls: EmulatorUrls): AppConfig {
  return {
    linkOrigin: urls.linkOrigin,
    apiOrigin: urls.apiOrigin,
    supportEmail: 'support@example.com',
  };
}
