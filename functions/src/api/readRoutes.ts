import type {Request} from 'express';
import {FieldPath, type Query} from 'firebase-admin/firestore';
import {
  getMembershipId,
  type ActivityEntry,
  type Role,
} from '../../../lib/Domain/documents';
import {getCollections} from '../core/collections';
import {runOptimisticTransaction} from '../core/optimisticTransaction';
import type {StoredCounter} from '../core/storedDocuments';
import {parseInput} from '../core/validation';
import {readMemberAccess} from '../counters/memberAccess';
import type {ApiContext} from './authenticateRequest';
import {buildCounterResource} from './counterResource';
import {
  activityQuerySchema,
  counterListQuerySchema,
  counterPathSchema,
  counterQuerySchema,
} from './requestSchemas';

/** Reads one document beyond `limit`, so that the last page has no cursor. */
async function readPage<Data>(
  query: Query<Data>,
  limit: number,
  getCursor: (item: Data) => string,
) {
  const {docs} = await query.limit(limit + 1).get();
  const items = docs.slice(0, limit).map(document => document.data());
  const lastItem = docs.length > limit ? items.at(-1) : undefined;
  return {items, nextCursor: lastItem ? getCursor(lastItem) : null};
}

function readAccess({firestore, caller}: ApiContext, request: Request) {
  const {counterId} = parseInput(counterPathSchema, request.params);
  return runOptimisticTransaction(firestore, transaction =>
    readMemberAccess(transaction, caller, counterId),
  );
}

async function readCounterResource(
  {firestore, clock}: ApiContext,
  counter: StoredCounter,
  role: Role,
  timeZone?: string,
) {
  const streakRef = getCollections(firestore).streaks.doc(counter.id);
  const streak =
    counter.type === 'days_since' ? (await streakRef.get()).data() : null;
  return buildCounterResource(counter, {
    role,
    streak: streak ?? null,
    nowMs: clock.getNowMs(),
    timeZone,
  });
}

export async function getCounter(context: ApiContext, request: Request) {
  const {timeZone} = parseInput(counterQuerySchema, request.query);
  const {storedCounter, membership} = await readAccess(context, request);
  return readCounterResource(context, storedCounter, membership.role, timeZone);
}

export async function listCounters(context: ApiContext, request: Request) {
  const {limit, cursor, timeZone} = parseInput(
    counterListQuerySchema,
    request.query,
  );
  const {deviceId} = context.caller;
  const {memberships, counters} = getCollections(context.firestore);
  const query = memberships
    .where('deviceId', '==', deviceId)
    .orderBy(FieldPath.documentId());
  const {items, nextCursor} = await readPage(
    cursor ? query.startAfter(getMembershipId(cursor, deviceId)) : query,
    limit,
    ({counterId}) => counterId,
  );
  const resources = await Promise.all(
    items.map(async ({counterId, role}) => {
      const counter = (await counters.doc(counterId).get()).data();
      return counter?.deletedAt === null
        ? [await readCounterResource(context, counter, role, timeZone)]
        : [];
    }),
  );
  return {counters: resources.flat(), nextCursor};
}

function buildEntryResource(entry: ActivityEntry) {
  const {id, action, displayName, oldValue, newValue, source, version, at} =
    entry;
  return {id, action, displayName, oldValue, newValue, source, version, at};
}

function parseActivityCursor(cursor: string) {
  const [at, version, id] = cursor.split('.');
  return [Number(at), Number(version), id];
}

export async function listActivity(context: ApiContext, request: Request) {
  const {limit, cursor} = parseInput(activityQuerySchema, request.query);
  const {storedCounter} = await readAccess(context, request);
  const query = getCollections(context.firestore)
    .activity.where('counterId', '==', storedCounter.id)
    .where('isVisible', '==', true)
    .orderBy('at', 'desc')
    .orderBy('version', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const {items, nextCursor} = await readPage(
    cursor ? query.startAfter(...parseActivityCursor(cursor)) : query,
    limit,
    ({at, version, id}) => [at, version, id].join('.'),
  );
  return {entries: items.map(buildEntryResource), nextCursor};
}
