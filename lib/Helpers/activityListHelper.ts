import {getLocalDate, getStartOfDay} from '../Domain/calendarDate';
import type {ActivityEntry} from '../Domain/documents';
import {getNameTags} from './memberHelper';

export type ActivityItem =
  | {kind: 'heading'; key: string; date: string}
  | {
      kind: 'entry';
      key: string;
      entry: ActivityEntry;
      /** Set when another listed member has the same name. */
      nameTag: string | undefined;
      /** First of its day, like `isLast`. */
      isFirst: boolean;
      isLast: boolean;
    };

function listActors(entries: ActivityEntry[]) {
  const names = new Map(
    entries.map(entry => [entry.deviceId, entry.displayName]),
  );
  return [...names].flatMap(([deviceId, displayName]) =>
    deviceId && displayName ? [{deviceId, displayName}] : [],
  );
}

/**
 * Puts a heading before each day of newest-first `entries`. A log that holds
 * only the counter's creation has no changes, and gives no items.
 */
export function listActivityItems(
  entries: ActivityEntry[],
  timeZone: string,
): ActivityItem[] {
  if (entries.every(({action}) => action === 'create')) {
    return [];
  }
  const nameTags = getNameTags(listActors(entries));
  const items: ActivityItem[] = [];
  let dayStartAt = Infinity;
  entries.forEach((entry, index) => {
    const isFirst = entry.at < dayStartAt;
    if (isFirst) {
      const date = getLocalDate(entry.at, timeZone);
      dayStartAt = getStartOfDay(date, timeZone);
      items.push({kind: 'heading', key: date, date});
    }
    const isLast = (entries[index + 1]?.at ?? -Infinity) < dayStartAt;
    const nameTag = nameTags.get(entry.deviceId ?? '');
    items.push({kind: 'entry', key: entry.id, entry, nameTag, isFirst, isLast});
  });
  return items;
}
