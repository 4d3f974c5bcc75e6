/** One counter with a member of each role, under firestore.rules in a project of its own. */
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {doc, setLogLevel, writeBatch, type Firestore} from 'firebase/firestore';
import {readFileSync} from 'node:fs';
import {emulatorUrls} from '../../dev/environment';
import {resolveFromRoot} from '../../dev/paths';
import {DEFAULT_NOTIFICATION_SETTINGS} from '../../lib/Domain/documents';
import {createUuid} from '../../lib/Domain/random';
import {addTestCleanup} from '../support/cleanup';

export const CALLER_NAMES = [
  'owner',
  'editor',
  'viewer',
  'stranger',
  'signedOut',
  'removedMember',
  'erasedDevice',
  'staleSession',
] as const;
export type CallerName = (typeof CALLER_NAMES)[number];

/** `staleSession` is the owner's phone after the recovery code was replaced on another. */
const ID_TOKENS: Record<CallerName, [uid: string, claims?: object] | null> = {
  owner: ['owner', {sessionVersion: 1}],
  editor: ['editor'],
  viewer: ['viewer'],
  stranger: ['stranger'],
  signedOut: null,
  removedMember: ['removedMember'],
  erasedDevice: ['erasedDevice'],
  staleSession: ['owner'],
};

function getUid(callerName: CallerName): string {
  return ID_TOKENS[callerName]?.[0] ?? 'nobody';
}

export function buildGroup(id: string, ownerDeviceId = 'owner') {
  return {id, ownerDeviceId, name: 'Family', sort: 0};
}

export function buildReminder(id: string, deviceId = 'owner') {
  return {
    id,
    counterId: 'counter',
    deviceId,
    kind: 'daily',
    time: '22:30',
    offsetMinutes: null,
    enabled: true,
  };
}

function buildDevice(id: string, overrides: object = {}) {
  return {
    id,
    displayName: id,
    sessionVersion: 0,
    isPro: false,
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    pushToken: null,
    deletedAt: null,
    ...overrides,
  };
}

function buildMembership(role: string) {
  return {counterId: 'counter', deviceId: role, role, joinedAt: 1};
}

/** Every document that belongs to one device is the owner's. */
export const SEED_DOCUMENTS: Record<string, object> = {
  'devices/owner': buildDevice('owner', {sessionVersion: 1}),
  'devices/editor': buildDevice('editor', {isPro: true}),
  'devices/viewer': buildDevice('viewer'),
  'devices/stranger': buildDevice('stranger', {isPro: true}),
  'devices/removedMember': buildDevice('removedMember'),
  'devices/erasedDevice': buildDevice('erasedDevice', {deletedAt: 1}),
  'counters/counter': {id: 'counter', ownerDeviceId: 'owner', value: 1},
  'streaks/counter': {counterId: 'counter', best: 12},
  'memberships/counter_owner': buildMembership('owner'),
  'memberships/counter_editor': buildMembership('editor'),
  'memberships/counter_viewer': buildMembership('viewer'),
  'activity/counter_recent': {
    counterId: 'counter',
    deviceId: 'removedMember',
    isVisible: true,
    delta: 1,
    version: 1,
    at: Date.now(),
  },
  'invites/token': {counterId: 'counter', createdBy: 'owner', role: 'editor'},
  'groups/group': buildGroup('group'),
  'reminders/reminder': buildReminder('reminder'),
  'apiKeys/key': {deviceId: 'owner', revokedAt: null},
  'pushMessages/message': {deviceId: 'owner', createdAt: 1},
  'secretHashes/hash': {deviceId: 'owner'},
  'purchases/purchase': {deviceId: 'owner'},
  'rateLimits/key': {expiresAt: 1},
};

export const COLLECTION_NAMES = [
  ...new Set(Object.keys(SEED_DOCUMENTS).map(path => path.split('/')[0]!)),
];

/** Resolves to false if the rules deny `request`. Rethrows any other error. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as {code?: string}).code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

export class RulesEnvironment {
  readonly clients: Record<CallerName, Firestore>;

  constructor(private readonly environment: RulesTestEnvironment) {
    const entries = Object.entries(ID_TOKENS).map(([name, idToken]) => {
      const context = idToken
        ? environment.authenticatedContext(idToken[0], {...idToken[1]})
        : environment.unauthenticatedContext();
      return [name, context.firestore()];
    });
    this.clients = Object.fromEntries(entries);
  }

  /** Writes documents by path, bypassing the rules. */
  seedDocuments(documents: Record<string, object>): Promise<void> {
    return this.environment.withSecurityRulesDisabled(context => {
      const firestore = context.firestore() as unknown as Firestore;
      const batch = writeBatch(firestore);
      for (const [path, data] of Object.entries(documents)) {
        batch.set(doc(firestore, path), data);
      }
      return batch.commit();
    });
  }

  /** Sends a request as each caller, and returns those whom the rules allow. */
  async listAllowedCallers(
    sendRequest: (firestore: Firestore, uid: string) => Promise<unknown>,
  ): Promise<CallerName[]> {
    const results = await Promise.all(
      CALLER_NAMES.map(name =>
        isAllowed(sendRequest(this.clients[name], getUid(name))),
      ),
    );
    return CALLER_NAMES.filter((_, index) => results[index]);
  }
}

export async function createRulesEnvironment(): Promise<RulesEnvironment> {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-${createUuid()}`,
    firestore: {
      host: emulatorUrls.host,
      port: emulatorUrls.ports.firestore,
      rules: readFileSync(resolveFromRoot('firestore.rules'), 'utf8'),
    },
  });
  addTestCleanup(() => environment.cleanup());
  const rules = new RulesEnvironment(environment);
  await rules.seedDocuments(SEED_DOCUMENTS);
  return rules;
}
