/** Counts what a headless phone persists and downloads. */
import {collection, getDocsFromCache} from 'firebase/firestore';
import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import type {Socket} from 'node:net';
import {ports} from '../../dev/environment';
import {createActivityFeed} from '../../lib/Services/activityFeedService';
import {getReadableHistoryStart} from '../../lib/Services/historyService';
import {changeValue} from '../../lib/Services/operationService';
import {addFileCleanup} from './cleanup';
import type {HeadlessPhone} from './headlessPhone';
import {waitUntil} from './waitUntil';

const firestoreSockets: Socket[] = [];

function recordSocket(message: unknown): void {
  const {socket} = message as {socket: Socket};
  socket.once('connect', () => {
    if (socket.remotePort === ports.firestore) {
      firestoreSockets.push(socket);
    }
  });
}

// gRPC clients share connections, so recording starts before the first one opens.
subscribe('net.client.socket', recordSocket);
addFileCleanup(() => void unsubscribe('net.client.socket', recordSocket));

/** Completes the fake storage's writes, but runs no timer, so no snapshot arrives meanwhile. */
async function drainMicrotasks(): Promise<void> {
  // A tick that a microtask schedules runs once the microtask queue is empty.
  await Promise.resolve();
  await new Promise(resolve => process.nextTick(resolve));
}

/** Taps once on an offline `phone`, and returns the size of all the values that it stores as a result. */
export async function countBytesPerTap(
  {context, storage}: HeadlessPhone,
  counterId: string,
): Promise<number> {
  await drainMicrotasks();
  const previousItems = new Map(storage.items);
  changeValue(context, counterId, 1);
  await drainMicrotasks();
  return [...storage.items]
    .filter(([key, value]) => value !== previousItems.get(key))
    .reduce((total, [, value]) => total + Buffer.byteLength(value), 0);
}

/** Opens the activity feed. The SDK's cache then holds every entry that its listener received. */
export async function countFirstPageDocuments(
  {context}: HeadlessPhone,
  counterId: string,
): Promise<number> {
  const feed = createActivityFeed(context, counterId);
  const unsubscribeFromFeed = feed.subscribe(getReadableHistoryStart(context));
  await waitUntil(() => feed.store.getState().entries);
  const {size} = await getDocsFromCache(
    collection(context.database.firestore, 'activity'),
  );
  unsubscribeFromFeed();
  return size;
}

/** Counts the bytes that this process receives from Firestore during `action`. */
export async function countDownloadedBytes(
  action: () => Promise<unknown>,
): Promise<number> {
  const getByteCount = () =>
    firestoreSockets.reduce((total, {bytesRead}) => total + bytesRead, 0);
  const initialByteCount = getByteCount();
  await action();
  return getByteCount() - initialByteCount;
}
