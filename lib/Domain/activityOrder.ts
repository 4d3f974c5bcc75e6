import type {ActivityEntry} from './documents';

export type ActivityCursor = Pick<ActivityEntry, 'at' | 'version' | 'id'>;

/** Mirrors the order of activity queries: `at`, then `version`, then `id`. */
export function isOlderThan(
  entry: ActivityCursor,
  cursor: ActivityCursor,
): boolean {
  if (entry.at !== cursor.at) {
    return entry.at < cursor.at;
  }
  return entry.version !== cursor.version
    ? entry.version < cursor.version
    : entry.id < cursor.id;
}
