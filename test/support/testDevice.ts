import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInAnonymously} from 'firebase/auth';
import {terminate} from 'firebase/firestore';
import {createEmulatorClients} from '../../dev/emulatorClients';
import {emulatorUrls} from '../../dev/environment';
import {
  createCallFunction,
  type CallFunction,
} from '../../lib/Apis/callableApi';
import type {FirebaseClients} from '../../lib/Apis/firebaseClients';
import {createUuid} from '../../lib/Domain/random';
import {createRecoveryCode} from '../../lib/Domain/recoveryCode';
import {hashSecret} from '../../lib/Domain/secrets';
import type {TestLogin} from '../fakes/onboarding';
import {adminFirestore} from './admin';
import {addTestCleanup} from './cleanup';

export interface TestClient extends FirebaseClients {
  callFunction: CallFunction;
}

export type TestDevice = TestClient & TestLogin;

export interface TestDeviceOptions {
  displayName?: string;
  isPro?: boolean;
}

/** Returns signed-out Firebase clients, which are closed after the test. */
export function createTestClient(urls = emulatorUrls): TestClient {
  const clients = createEmulatorClients(
    urls,
    inMemoryPersistence,
    createUuid(),
  );
  addTestCleanup(async () => {
    await terminate(clients.firestore);
    await deleteApp(clients.auth.app);
  });
  return {...clients, callFunction: createCallFunction(clients.functions)};
}

export async function setPro(deviceId: string, isPro: boolean): Promise<void> {
  await adminFirestore.doc(`devices/${deviceId}`).update({isPro});
}

/** Signs in anonymously and registers a device, as first launch does. */
export async function createTestDevice({
  displayName = 'Sam',
  isPro = false,
}: TestDeviceOptions = {}): Promise<TestDevice> {
  const client = createTestClient();
  const recoveryCode = createRecoveryCode();
  const {user} = await signInAnonymously(client.auth);
  await client.callFunction('registerDevice', {
    displayName,
    secretHash: hashSecret(recoveryCode),
  });
  if (isPro) {
    await setPro(user.uid, true);
  }
  return {...client, deviceId: user.uid, displayName, recoveryCode};
}
