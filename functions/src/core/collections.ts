import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import type {Streak} from '../../../lib/Domain/counter';
import {
  getMembershipId,
  type ActivityEntry,
  type ApiKey,
  type Group,
  type Invite,
  type Membership,
  type PushMessage,
  type Reminder,
} from '../../../lib/Domain/documents';
import type {
  Purchase,
  RateLimit,
  SecretHashOwner,
  StoredCounter,
  StoredDevice,
} from './storedDocuments';

function createCollections(firestore: Firestore) {
  const getCollection = <Data>(name: string) =>
    firestore.collection(name) as CollectionReference<Data>;
  return {
    devices: getCollection<StoredDevice>('devices'),
    secretHashes: getCollection<SecretHashOwner>('secretHashes'),
    groups: getCollection<Group>('groups'),
    counters: getCollection<StoredCounter>('counters'),
    streaks: getCollection<Streak>('streaks'),
    memberships: getCollection<Membership>('memberships'),
    invites: getCollection<Invite>('invites'),
    activity: getCollection<ActivityEntry>('activity'),
    reminders: getCollection<Reminder>('reminders'),
    pushMessages: getCollection<PushMessage>('pushMessages'),
    apiKeys: getCollection<ApiKey>('apiKeys'),
    purchases: getCollection<Purchase>('purchases'),
    rateLimits: getCollection<RateLimit>('rateLimits'),
  };
}

type Collections = ReturnType<typeof createCollections>;

// A batch of 100 taps asks for them 200 times, and each reference validates its path.
const collectionsCache = new WeakMap<Firestore, Collections>();

export function getCollections(firestore: Firestore): Collections {
  const collections =
    collectionsCache.get(firestore) ?? createCollections(firestore);
  collectionsCache.set(firestore, collections);
  return collections;
}

export function getMembershipRef(
  firestore: Firestore,
  counterId: string,
  deviceId: string,
): DocumentReference<Membership> {
  const {memberships} = getCollections(firestore);
  return memberships.doc(getMembershipId(counterId, deviceId));
}

/** The ID contains `opId`, so an operation can be stored only once. */
export function getActivityRef(
  firestore: Firestore,
  counterId: string,
  opId: string,
): DocumentReference<ActivityEntry> {
  return getCollections(firestore).activity.doc(`${counterId}_${opId}`);
}
