import {
  adminFirestore,
  readDocument,
  readDocuments,
} from '../../dev/emulatorAdmin';
import type {Counter} from '../../lib/Domain/counter';
import type {ActivityEntry} from '../../lib/Domain/documents';
import {addFileCleanup} from './cleanup';

export * from '../../dev/emulatorAdmin';

addFileCleanup(() => adminFirestore.terminate());

export async function readCounter<Data extends Counter = Counter>(
  counterId: string,
): Promise<Data> {
  const counter = await readDocument<Data>(`counters/${counterId}`);
  if (!counter) {
    throw new Error(`counters/${counterId} does not exist`);
  }
  return counter;
}

/** Returns a counter's entries, hidden ones included, oldest first. */
export async function readActivity(
  counterId: string,
): Promise<ActivityEntry[]> {
  const entries = await readDocuments<ActivityEntry>('activity', {counterId});
  return entries.sort((a, b) => a.at - b.at || a.version - b.version);
}
