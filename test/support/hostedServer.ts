/**
 * Hosts the function handlers in the test process, with a manual clock and a
 * Firestore project of their own, so that scheduled jobs touch no other test's data.
 */
import {deleteApp, initializeApp} from 'firebase-admin/app';
import type {DocumentData} from 'firebase-admin/firestore';
import {createIntegrationStandIns} from '../../dev/functions/integrationStandIns';
import type {Endpoint} from '../../functions/src/core/callable';
import {
  createDependencies,
  type Dependencies,
} from '../../functions/src/core/dependencies';
import {RequestError} from '../../functions/src/core/errors';
import type {StoredCounter} from '../../functions/src/core/storedDocuments';
import {endpoints} from '../../functions/src/endpoints';
import {
  integrationEndpoints,
  type IntegrationDependencies,
} from '../../functions/src/integrations';
import {ApiError} from '../../lib/Apis/apiError';
import type {CallFunction} from '../../lib/Apis/callableApi';
import type {CallableName} from '../../lib/Domain/callables';
import type {ActivityEntry} from '../../lib/Domain/documents';
import {createUuid} from '../../lib/Domain/random';
import {createRecoveryCode} from '../../lib/Domain/recoveryCode';
import {hashSecret} from '../../lib/Domain/secrets';
import {adminAuth} from './admin';
import {addTestCleanup} from './cleanup';
import type {TestDeviceOptions} from './testDevice';

const ENDPOINTS: Record<CallableName, Endpoint<IntegrationDependencies>> = {
  ...endpoints,
  ...integrationEndpoints,
};

export interface HostedClient {
  callFunction: CallFunction;
}

export interface HostedDevice extends HostedClient {
  deviceId: string;
  displayName: string;
  recoveryCode: string;
}

export class HostedServer {
  nowMs = Date.now();
  readonly logEntries: object[] = [];
  readonly dependencies: Dependencies & IntegrationDependencies;

  constructor() {
    const projectId = `demo-${createUuid()}`;
    const app = initializeApp({projectId}, projectId);
    this.dependencies = {
      ...createDependencies(app),
      ...createIntegrationStandIns(),
      auth: adminAuth,
      clock: {getNowMs: () => this.nowMs},
      logger: {
        error: (event, fields) => this.logEntries.push({event, ...fields}),
      },
    };
    addTestCleanup(async () => {
      await this.firestore.terminate();
      await deleteApp(app);
    });
  }

  get firestore() {
    return this.dependencies.firestore;
  }

  /** Returns a client with the ID token of `uid`, or without a token. */
  createClient(uid?: string, sessionVersion?: number): HostedClient {
    const auth = uid ? {uid, token: {sessionVersion}} : undefined;
    const callEndpoint = async (name: CallableName, data: unknown) => {
      try {
        return await ENDPOINTS[name](this.dependencies, {auth, data});
      } catch (error) {
        throw error instanceof RequestError
          ? new ApiError(error.details.reason, error.message, error.details)
          : error;
      }
    };
    return {callFunction: callEndpoint as CallFunction};
  }

  async createDevice({
    displayName = 'Sam',
    isPro = false,
  }: TestDeviceOptions = {}): Promise<HostedDevice> {
    const {uid} = await adminAuth.createUser({});
    const client = this.createClient(uid);
    const recoveryCode = createRecoveryCode();
    await client.callFunction('registerDevice', {
      displayName,
      secretHash: hashSecret(recoveryCode),
    });
    if (isPro) {
      await this.firestore.doc(`devices/${uid}`).update({isPro});
    }
    return {...client, deviceId: uid, displayName, recoveryCode};
  }

  createDevices(count: number): Promise<HostedDevice[]> {
    return Promise.all(Array.from({length: count}, () => this.createDevice()));
  }

  async readDocument<Data = DocumentData>(path: string) {
    return (await this.firestore.doc(path).get()).data() as Data | undefined;
  }

  async readCollection<Data = DocumentData>(name: string): Promise<Data[]> {
    const {docs} = await this.firestore.collection(name).get();
    return docs.map(snapshot => snapshot.data() as Data);
  }

  async readCounter(counterId: string): Promise<StoredCounter> {
    return (await this.readDocument<StoredCounter>(`counters/${counterId}`))!;
  }

  /** Returns the entries of all counters with one of `actions`, oldest first. */
  async readEntries(...actions: ActivityEntry['action'][]) {
    return (await this.readCollection<ActivityEntry>('activity'))
      .filter(entry => actions.includes(entry.action))
      .sort((a, b) => a.at - b.at || a.version - b.version);
  }

  /** Returns every stored document by its path. */
  async readDatabase(): Promise<Record<string, DocumentData>> {
    const collections = await this.firestore.listCollections();
    const snapshots = await Promise.all(collections.map(ref => ref.get()));
    return Object.fromEntries(
      snapshots.flatMap(({docs}) =>
        docs.map(doc => [doc.ref.path, doc.data()]),
      ),
    );
  }
}
