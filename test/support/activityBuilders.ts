/** Arranges history that no callable can write, since the server sets `at`. */
import type {ActivityEntry} from '../../lib/Domain/documents';
import {DAY_MS} from '../../lib/Domain/durations';
import {createUuid} from '../../lib/Domain/random';
import {adminFirestore} from '../../dev/emulatorAdmin';
import {getRelativeDate} from './counterBuilders';

type Actor = Pick<ActivityEntry, 'deviceId' | 'displayName'>;
type EntryFields = Partial<ActivityEntry> & Pick<ActivityEntry, 'at'>;

/** Returns noon UTC of the day `dayCount` days before today. */
export function getPastNoon(dayCount: number): number {
  return Date.parse(`${getRelativeDate({days: -dayCount})}T12:00:00Z`);
}

/** Stores one increment or decrement per item of `entries`. The counter's value stays as it is. */
export async function insertEntries(
  counterId: string,
  {deviceId, displayName}: Actor,
  entries: EntryFields[],
): Promise<void> {
  const batch = adminFirestore.batch();
  for (const {delta = 1, ...fields} of entries) {
    const entry: ActivityEntry = {
      id: `${counterId}_${createUuid()}`,
      counterId,
      deviceId,
      displayName,
      action: delta > 0 ? 'increment' : 'decrement',
      oldValue: 0,
      newValue: delta,
      delta,
      detail: null,
      source: 'app',
      isVisible: true,
      version: 0,
      ...fields,
    };
    batch.set(adminFirestore.doc(`activity/${entry.id}`), entry);
  }
  await batch.commit();
}

export async function backdateCounter(
  counterId: string,
  dayCount: number,
): Promise<void> {
  await adminFirestore
    .doc(`counters/${counterId}`)
    .update({createdAt: Date.now() - dayCount * DAY_MS});
}
