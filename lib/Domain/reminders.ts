import type {Reminder} from './documents';

/** When a reminder fires, apart from whose it is. */
export type ReminderTime =
  {kind: 'daily'; time: string} | {kind: 'before_event'; offsetMinutes: number};

export const OFFSET_UNIT_MINUTES = {
  minute: 1,
  hour: 60,
  day: 24 * 60,
  week: 7 * 24 * 60,
};
export type OffsetUnit = keyof typeof OFFSET_UNIT_MINUTES;

/** Equal times have equal keys, so saving a reminder twice stores it once. */
export function getReminderKey(reminder: ReminderTime): string {
  return reminder.kind === 'daily'
    ? `daily-${reminder.time.replace(':', '')}`
    : `before-${reminder.offsetMinutes}`;
}

export function getReminderTime({
  kind,
  time,
  offsetMinutes,
}: Reminder): ReminderTime {
  return kind === 'daily'
    ? {kind, time: time ?? ''}
    : {kind, offsetMinutes: offsetMinutes ?? 0};
}

/** Puts event reminders first, earliest first, then daily ones by time. */
function compareReminderTimes(a: ReminderTime, b: ReminderTime): number {
  if (a.kind === 'before_event' && b.kind === 'before_event') {
    return b.offsetMinutes - a.offsetMinutes;
  }
  return getReminderKey(a) < getReminderKey(b) ? -1 : 1;
}

export function normalizeReminderTimes(times: ReminderTime[]): ReminderTime[] {
  const timesByKey = new Map(times.map(time => [getReminderKey(time), time]));
  return [...timesByKey.values()].sort(compareReminderTimes);
}

export function listReminderTimes(
  reminders: Reminder[],
  counterId: string,
): ReminderTime[] {
  return normalizeReminderTimes(
    reminders
      .filter(reminder => reminder.counterId === counterId)
      .map(getReminderTime),
  );
}
