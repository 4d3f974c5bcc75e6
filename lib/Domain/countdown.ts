import {
  addToDate,
  countDaysBetween,
  getDatePart,
  getFixedOffsetZone,
  getInstant,
  getLocalDate,
  getStartOfDay,
  getTimePart,
  isKnownZone,
} from './calendarDate';
import type {CountdownSettings, Recurrence} from './counter';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from './durations';

interface Target extends Pick<
  CountdownSettings,
  'targetLocalDateTime' | 'timeZone'
> {
  /** The server's instant for `targetLocalDateTime`; absent until the event is saved. */
  targetAt?: number;
}

export type Schedule = Target &
  Pick<CountdownSettings, 'isAllDay' | 'recurrence'>;

export interface RemainingTime {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

export interface Occurrence {
  /** 0 for the first occurrence. */
  index: number;
  /** Wall-clock time in the event's zone. */
  localDateTime: string;
  at: number;
}

export type CountdownStatus =
  | {phase: 'upcoming'; occurrence: Occurrence; remaining: RemainingTime}
  | {phase: 'today' | 'passed'; occurrence: Occurrence};

/** Wall-clock time from which all-day events and streak milestones notify. */
export const MORNING_NOTIFICATION_TIME = '09:00';

const REPEAT_PASSED_DURATION_MS = DAY_MS;

const PERIODS = {
  weekly: {unit: 'weeks', meanDays: 7},
  monthly: {unit: 'months', meanDays: 365.2425 / 12},
  yearly: {unit: 'years', meanDays: 365.2425},
} as const;

/**
 * Returns the zone for an event's arithmetic. A phone that does not know
 * `timeZone` uses the offset that `targetAt` implies, so it agrees with the other
 * members until the zone's clocks change.
 */
export function getEventZone({
  targetLocalDateTime,
  timeZone,
  targetAt,
}: Target): string {
  return targetAt === undefined || isKnownZone(timeZone)
    ? timeZone
    : getFixedOffsetZone(targetLocalDateTime, targetAt);
}

export function getTargetInstant(target: Target): number {
  return getInstant(target.targetLocalDateTime, target.timeZone);
}

/** Computes from the original date, so 31 January gives 28 February, then 31 March. */
export function getOccurrenceTime(
  schedule: Target & Pick<Schedule, 'recurrence'>,
  index: number,
): string {
  const {targetLocalDateTime, recurrence} = schedule;
  if (recurrence === null || index === 0) {
    return targetLocalDateTime;
  }
  const offset = {[PERIODS[recurrence].unit]: index};
  const date = addToDate(getDatePart(targetLocalDateTime), offset);
  return `${date}T${getTimePart(targetLocalDateTime)}`;
}

export function getOccurrence(
  schedule: Target & Pick<Schedule, 'recurrence'>,
  index: number,
): Occurrence {
  const localDateTime = getOccurrenceTime(schedule, index);
  const at = getInstant(localDateTime, getEventZone(schedule));
  return {index, localDateTime, at};
}

function findRepeatAfter(
  schedule: Target & {recurrence: Recurrence},
  afterMs: number,
): Occurrence {
  // Reading the first occurrence as UTC saves its zone look-ups. An occurrence is
  // still never a whole period away from its mean position, so this skips none.
  const elapsedMs = afterMs - Date.parse(`${schedule.targetLocalDateTime}:00Z`);
  const meanPeriodMs = PERIODS[schedule.recurrence].meanDays * DAY_MS;
  const lowerBoundIndex = Math.max(0, Math.floor(elapsedMs / meanPeriodMs));
  let occurrence = getOccurrence(schedule, lowerBoundIndex);
  while (occurrence.at <= afterMs) {
    occurrence = getOccurrence(schedule, occurrence.index + 1);
  }
  return occurrence;
}

/** Returns the instant of the first occurrence after `nowMs`. */
export function getNextOccurrence(
  schedule: Target & {recurrence: Recurrence},
  nowMs: number,
): number {
  return findRepeatAfter(schedule, nowMs).at;
}

/** Returns null once a non-repeating event has started. */
export function findOccurrenceAfter(
  schedule: Schedule,
  afterMs: number,
): Occurrence | null {
  const {recurrence} = schedule;
  if (recurrence) {
    return findRepeatAfter({...schedule, recurrence}, afterMs);
  }
  const occurrence = getOccurrence(schedule, 0);
  return occurrence.at > afterMs ? occurrence : null;
}

/** Rounds each unit down. */
export function splitDuration(durationMs: number): RemainingTime {
  return {
    days: Math.floor(durationMs / DAY_MS),
    hours: Math.floor((durationMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}

/** Returns null from `targetAtMs` on. */
export function getRemainingTime(
  targetAtMs: number,
  nowMs: number,
): RemainingTime | null {
  return targetAtMs > nowMs ? splitDuration(targetAtMs - nowMs) : null;
}

/** An all-day event ends at the next midnight in its zone; a timed event when it starts. */
export function getOccurrenceEnd(
  schedule: Schedule,
  occurrence: Occurrence,
): number {
  if (!schedule.isAllDay) {
    return occurrence.at;
  }
  const nextDate = addToDate(getDatePart(occurrence.localDateTime), {days: 1});
  return getStartOfDay(nextDate, getEventZone(schedule));
}

/** Returns the instant at which an occurrence notifies and from which its reminders count. */
export function getNotificationInstant(
  schedule: Schedule,
  occurrence: Occurrence,
): number {
  if (!schedule.isAllDay) {
    return occurrence.at;
  }
  const date = getDatePart(occurrence.localDateTime);
  return getInstant(
    `${date}T${MORNING_NOTIFICATION_TIME}`,
    getEventZone(schedule),
  );
}

/** Returns the first occurrence whose notification instant is after `afterMs`. */
export function findNotifiedOccurrence(
  schedule: Schedule,
  afterMs: number,
): Occurrence | null {
  // An all-day event notifies hours after it starts.
  const occurrence = findOccurrenceAfter(schedule, afterMs - DAY_MS);
  return occurrence && getNotificationInstant(schedule, occurrence) <= afterMs
    ? findOccurrenceAfter(schedule, occurrence.at)
    : occurrence;
}

/** Returns the instant at which a repeating event counts down again after `occurrence`. */
export function getResumeInstant(
  schedule: Schedule,
  occurrence: Occurrence,
): number {
  return getOccurrenceEnd(schedule, occurrence) + REPEAT_PASSED_DURATION_MS;
}

function getDisplayedOccurrence(schedule: Schedule, nowMs: number): Occurrence {
  const next = findOccurrenceAfter(schedule, nowMs);
  if (next === null || next.index === 0) {
    return next ?? getOccurrence(schedule, 0);
  }
  const previous = getOccurrence(schedule, next.index - 1);
  return nowMs < getResumeInstant(schedule, previous) ? previous : next;
}

/** A repeating event stays `passed` for 24 hours, then counts down to its next occurrence. */
export function getCountdownStatus(
  schedule: Schedule,
  nowMs: number,
): CountdownStatus {
  const occurrence = getDisplayedOccurrence(schedule, nowMs);
  const remaining = getRemainingTime(occurrence.at, nowMs);
  if (remaining) {
    return {phase: 'upcoming', occurrence, remaining};
  }
  const isOngoing = nowMs < getOccurrenceEnd(schedule, occurrence);
  return {phase: isOngoing ? 'today' : 'passed', occurrence};
}

/** The wait for `occurrence` starts at the previous one, or when the date was set. */
export function getWaitStart(
  countdown: Schedule & {scheduledAt: number},
  {index}: Occurrence,
): number {
  return index > 0
    ? getOccurrence(countdown, index - 1).at
    : countdown.scheduledAt;
}

/** Returns the elapsed fraction, 0 to 1, of the wait for `occurrence`. */
export function getCountdownProgress(
  countdown: Schedule & {scheduledAt: number},
  occurrence: Occurrence,
  nowMs: number,
): number {
  if (nowMs >= occurrence.at) {
    return 1;
  }
  const startMs = getWaitStart(countdown, occurrence);
  return nowMs > startMs ? (nowMs - startMs) / (occurrence.at - startMs) : 0;
}

/** An all-day event keeps its date for every viewer. */
export function getViewerDate(
  schedule: Pick<Schedule, 'isAllDay'>,
  occurrence: Occurrence,
  viewerTimeZone: string,
): string {
  return schedule.isAllDay
    ? getDatePart(occurrence.localDateTime)
    : getLocalDate(occurrence.at, viewerTimeZone);
}

/** Counts the viewer's midnights until `occurrence`. */
export function countSleeps(
  schedule: Pick<Schedule, 'isAllDay'>,
  occurrence: Occurrence,
  nowMs: number,
  viewerTimeZone: string,
): number {
  const today = getLocalDate(nowMs, viewerTimeZone);
  const eventDate = getViewerDate(schedule, occurrence, viewerTimeZone);
  return Math.max(0, countDaysBetween(today, eventDate));
}

/** A new or moved event must repeat, or not have ended yet. */
export function isSchedulable(schedule: Schedule, nowMs: number): boolean {
  return (
    schedule.recurrence !== null ||
    getOccurrenceEnd(schedule, getOccurrence(schedule, 0)) > nowMs
  );
}
