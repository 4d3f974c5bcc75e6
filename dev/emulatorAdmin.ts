/** Admin SDK clients of the emulators, which bypass the security rules. */
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {LOOPBACK_HOST, PROJECT_ID} from './addresses';
import {ports} from './environment';

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

export const adminApp = initializeApp(
  {projectId: PROJECT_ID},
  'emulator-admin',
);
export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

// React Native's Jest preset defines `window`, which would select the REST transport.
adminFirestore.settings({fallback: false});

/** Returns the document at `documentPath`, or null if it does not exist. */
export async function readDocument<Data>(
  documentPath: string,
): Promise<Data | null> {
  const snapshot = await adminFirestore.doc(documentPath).get();
  return (snapshot.data() as Data | undefined) ?? null;
}

/** Returns the documents of `collectionName` whose fields equal those of `filter`. */
export async function readDocuments<Data>(
  collectionName: string,
  filter: Partial<Data>,
): Promise<Data[]> {
  const query = Object.entries(filter).reduce(
    (partialQuery, [field, value]) => partialQuery.where(field, '==', value),
    adminFirestore.collection(collectionName) as FirebaseFirestore.Query,
  );
  return (await query.get()).docs.map(snapshot => snapshot.data() as Data);
}
