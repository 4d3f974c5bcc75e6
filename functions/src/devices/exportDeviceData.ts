import {
  FieldPath,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import type {
  DataExportPage,
  ParsedRequest,
} from '../../../lib/Domain/callables';
import type {DeviceContext} from '../core/caller';
import {getCollections} from '../core/collections';
import {createFieldError} from '../core/errors';

export const EXPORT_PAGE_SIZE = 2000;

/** Each exported collection, with the field that holds the device's ID. */
export const EXPORT_SOURCES = Object.entries({
  devices: 'id',
  groups: 'ownerDeviceId',
  counters: 'ownerDeviceId',
  memberships: 'deviceId',
  invites: 'createdBy',
  reminders: 'deviceId',
  apiKeys: 'deviceId',
  purchases: 'deviceId',
  pushMessages: 'deviceId',
  activity: 'deviceId',
});

/** Credentials, and notices that name other members, stay out of a file that gets shared. */
const OMITTED_FIELDS = [
  'secretHash',
  'pushToken',
  'hash',
  'token',
  'bookkeeping',
];

/** `{index in EXPORT_SOURCES}:{ID of the last exported document}` */
const CURSOR_PATTERN = /^(\d):((?!__.*__$)[\w-]+)$/;

function parseCursor(cursor: string | null | undefined) {
  if (!cursor) {
    return {sourceIndex: 0, lastId: undefined};
  }
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match) {
    throw createFieldError('cursor', 'must be the nextCursor of a page');
  }
  return {sourceIndex: Number(match[1]), lastId: match[2]};
}

function getExportedFields(snapshot: DocumentSnapshot): object {
  return Object.fromEntries(
    Object.entries(snapshot.data() ?? {}).filter(
      ([field]) => !OMITTED_FIELDS.includes(field),
    ),
  );
}

async function readStreaks(
  firestore: Firestore,
  counters: DocumentSnapshot[],
): Promise<object[]> {
  const {streaks} = getCollections(firestore);
  const refs = counters
    .filter(counter => counter.get('type') === 'days_since')
    .map(counter => streaks.doc(counter.id));
  const snapshots = refs.length > 0 ? await firestore.getAll(...refs) : [];
  return snapshots.map(getExportedFields);
}

export async function exportDeviceData(
  {firestore, device}: DeviceContext,
  {cursor}: ParsedRequest<'exportDeviceData'>,
): Promise<DataExportPage> {
  const start = parseCursor(cursor);
  const collections: DataExportPage['collections'] = {};
  let remainingCount = EXPORT_PAGE_SIZE;

  for (const [sourceIndex, [name, idField]] of EXPORT_SOURCES.entries()) {
    if (sourceIndex < start.sourceIndex) {
      continue;
    }
    let query = firestore
      .collection(name)
      .where(idField, '==', device.id)
      .orderBy(FieldPath.documentId())
      .limit(remainingCount);
    if (sourceIndex === start.sourceIndex && start.lastId) {
      query = query.startAfter(start.lastId);
    }
    const {docs} = await query.get();
    collections[name] = docs.map(getExportedFields);
    if (name === 'counters') {
      collections.streaks = await readStreaks(firestore, docs);
    }
    remainingCount -= docs.length;
    if (remainingCount === 0) {
      return {collections, nextCursor: `${sourceIndex}:${docs.at(-1)?.id}`};
    }
  }
  return {collections, nextCursor: null};
}
