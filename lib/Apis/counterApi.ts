import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import type {Counter, Streak} from '../Domain/counter';
import {settingsFields} from '../Domain/counterSettings';
import type {Membership} from '../Domain/documents';
import type {Unsubscribe} from '../Platform/system';
import {subscribeToDocument, subscribeToQuery, type Database} from './liveData';

const COUNTER_FIELDS = [
  ...Object.keys(settingsFields),
  'id',
  'type',
  'ownerDeviceId',
  'memberCount',
  'createdAt',
  'deletedAt',
  'targetAt',
  'scheduledAt',
  'value',
  'version',
  'updatedAt',
];

/** Drops the server's bookkeeping fields, which change on taps and would re-render the list. */
function pickCounterFields(data: Record<string, unknown>): Counter {
  const fields = COUNTER_FIELDS.filter(field => field in data);
  return Object.fromEntries(
    fields.map(field => [field, data[field]]),
  ) as unknown as Counter;
}

export function subscribeToCounter(
  database: Database,
  counterId: string,
  listener: (counter: Counter) => void,
  onAccessDenied: () => void,
): Unsubscribe {
  return subscribeToDocument<Record<string, unknown>>(
    database,
    doc(database.firestore, 'counters', counterId),
    data => data && listener(pickCounterFields(data)),
    onAccessDenied,
  );
}

/**
 * Resolves to null if the counter is unreadable or the server unreachable. It
 * shares the target of an open listener, which receives the same snapshot first.
 */
export async function fetchCounter(
  {firestore}: Database,
  counterId: string,
): Promise<Counter | null> {
  const snapshot = await getDocFromServer(
    doc(firestore, 'counters', counterId),
  ).catch(() => null);
  const data = snapshot?.data();
  return data ? pickCounterFields(data) : null;
}

export function subscribeToStreak(
  database: Database,
  counterId: string,
  listener: (streak: Streak | null) => void,
): Unsubscribe {
  return subscribeToDocument(
    database,
    doc(database.firestore, 'streaks', counterId),
    listener,
  );
}

export function subscribeToOwnMemberships(
  database: Database,
  deviceId: string,
  listener: (memberships: Membership[]) => void,
  onCacheState: (isFromCache: boolean) => void,
): Unsubscribe {
  const memberships = query(
    collection(database.firestore, 'memberships'),
    where('deviceId', '==', deviceId),
  );
  return subscribeToQuery(database, memberships, listener, onCacheState);
}

/** Reports a counter's members in the order in which they joined. */
export function subscribeToMembers(
  database: Database,
  counterId: string,
  listener: (members: Membership[]) => void,
  maxCount?: number,
): Unsubscribe {
  const members = query(
    collection(database.firestore, 'memberships'),
    where('counterId', '==', counterId),
    orderBy('joinedAt'),
    ...(maxCount ? [limit(maxCount)] : []),
  );
  return subscribeToQuery(database, members, listener);
}
