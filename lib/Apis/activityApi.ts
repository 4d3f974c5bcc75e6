import {
  collection,
  documentId,
  getAggregateFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  sum,
  where,
  type Query,
} from 'firebase/firestore';
import type {ActivityCursor} from '../Domain/activityOrder';
import type {TimeRange} from '../Domain/chartBuckets';
import type {ActivityEntry} from '../Domain/documents';
import type {Unsubscribe} from '../Platform/system';
import {fetchQuery, subscribeToQuery, type Database} from './liveData';

export interface ActivityPageRequest {
  counterId: string;
  /** Earliest `at` to include. */
  startAt: number;
  pageSize: number;
  /** The page continues after this entry; without it, the page is the newest. */
  cursor?: ActivityCursor;
}

export type DeltaFilter = {action: 'increment'} | {deviceId: string} | null;

function createPageQuery(
  {firestore}: Database,
  {counterId, startAt, pageSize, cursor}: ActivityPageRequest,
): Query {
  return query(
    collection(firestore, 'activity'),
    where('counterId', '==', counterId),
    where('isVisible', '==', true),
    where('at', '>=', startAt),
    orderBy('at', 'desc'),
    orderBy('version', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(cursor.at, cursor.version, cursor.id)] : []),
    limit(pageSize),
  );
}

export function subscribeToActivityPage(
  database: Database,
  request: ActivityPageRequest,
  listener: (entries: ActivityEntry[]) => void,
): Unsubscribe {
  return subscribeToQuery(
    database,
    createPageQuery(database, request),
    listener,
  );
}

export function fetchActivityPage(
  database: Database,
  request: ActivityPageRequest,
): Promise<ActivityEntry[]> {
  return fetchQuery(database.firestore, createPageQuery(database, request));
}

/** Sums `delta` on the server, without downloading any entry. */
export async function fetchDeltaSum(
  {firestore}: Database,
  counterId: string,
  {startAt, endAt}: TimeRange,
  filter: DeltaFilter,
): Promise<number> {
  const entries = query(
    collection(firestore, 'activity'),
    where('counterId', '==', counterId),
    ...Object.entries(filter ?? {}).map(([field, value]) =>
      where(field, '==', value),
    ),
    where('at', '>=', startAt),
    where('at', '<', endAt),
  );
  const snapshot = await getAggregateFromServer(entries, {total: sum('delta')});
  return snapshot.data().total;
}
