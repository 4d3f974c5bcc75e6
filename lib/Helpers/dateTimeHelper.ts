/** Dates and times in the phone's locale. Examples show `en-GB` with a 12-hour clock. */
import {
  countDaysBetween,
  getDatePart,
  getLocalDate,
  getLocalDateTime,
  getTimePart,
} from '../Domain/calendarDate';
import {
  findOccurrenceAfter,
  getViewerDate,
  type CountdownStatus,
  type Occurrence,
  type Schedule,
} from '../Domain/countdown';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../Domain/durations';
import type {LocaleSettings} from '../Platform/system';

const FORMATS = {
  dayMonth: {day: 'numeric', month: 'short'},
  dayMonthYear: {day: 'numeric', month: 'short', year: 'numeric'},
  weekdayDayMonth: {weekday: 'short', day: 'numeric', month: 'short'},
  weekdayDayMonthYear: {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  },
  full: {weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'},
  month: {month: 'long'},
  monthYear: {month: 'long', year: 'numeric'},
  weekday: {weekday: 'short'},
  weekdayLong: {weekday: 'long'},
  weekdayNarrow: {weekday: 'narrow'},
  time12: {hour: 'numeric', minute: '2-digit', hourCycle: 'h12'},
  time24: {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMATS;
export type DateStyle = Exclude<FormatName, 'time12' | 'time24'>;

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

// Constructing an Intl formatter crosses into native code on Hermes.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Reads and prints `localDateTime` as UTC, so the runtime's own zone has no effect. */
function formatWallClock(
  localDateTime: string,
  formatName: FormatName,
  {languageTag}: LocaleSettings,
): string {
  const cacheKey = `${languageTag} ${formatName}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(languageTag, {
      ...FORMATS[formatName],
      // The month grid is Gregorian, whichever calendar the locale prefers.
      calendar: 'gregory',
      timeZone: 'UTC',
    });
  formatterCache.set(cacheKey, formatter);
  return formatter.format(Date.parse(`${localDateTime}:00Z`));
}

/** `date` is a calendar date: `2027-04-16` gives `Fri, 16 Apr 2027` by default. */
export function formatDate(
  date: string,
  locale: LocaleSettings,
  style: DateStyle = 'weekdayDayMonthYear',
): string {
  return formatWallClock(`${date}T12:00`, style, locale);
}

/** `time` is `HH:mm`: `16:00` gives `4:00 pm` or `16:00`. */
export function formatTime(time: string, locale: LocaleSettings): string {
  const formatName = locale.uses24HourClock ? 'time24' : 'time12';
  return formatWallClock(`2000-01-01T${time}`, formatName, locale);
}

/** Returns the time of day of an instant in `timeZone`. */
export function formatInstantTime(
  instantMs: number,
  locale: LocaleSettings,
  timeZone = locale.timeZone,
): string {
  return formatTime(getTimePart(getLocalDateTime(instantMs, timeZone)), locale);
}

function isInCurrentYear(
  date: string,
  nowMs: number,
  timeZone: string,
): boolean {
  return date.slice(0, 4) === getLocalDate(nowMs, timeZone).slice(0, 4);
}

/** `16 Oct`, with the year outside the current one. */
export function formatShortDate(
  date: string,
  nowMs: number,
  locale: LocaleSettings,
): string {
  const hasYear = !isInCurrentYear(date, nowMs, locale.timeZone);
  return formatDate(date, locale, hasYear ? 'dayMonthYear' : 'dayMonth');
}

/** `Today`, `Yesterday`, `Tomorrow` or `Mon 22 Feb`, with the year outside the current one. */
export function formatRelativeDate(
  date: string,
  nowMs: number,
  locale: LocaleSettings,
): string {
  const dayOffset = countDaysBetween(
    getLocalDate(nowMs, locale.timeZone),
    date,
  );
  const style = isInCurrentYear(date, nowMs, locale.timeZone)
    ? 'weekdayDayMonth'
    : 'weekdayDayMonthYear';
  return RELATIVE_DAY_NAMES[dayOffset] ?? formatDate(date, locale, style);
}

/** `Today, 7:27 am` or `Mon 22 Feb, 4:00 pm`, in the phone's zone. */
export function formatDateTime(
  instantMs: number,
  nowMs: number,
  locale: LocaleSettings,
): string {
  const localDateTime = getLocalDateTime(instantMs, locale.timeZone);
  const dateText = formatRelativeDate(
    getDatePart(localDateTime),
    nowMs,
    locale,
  );
  return `${dateText}, ${formatTime(getTimePart(localDateTime), locale)}`;
}

/** Like `formatDateTime`; an all-day event has no time and keeps its date in every zone. */
export function formatOccurrence(
  schedule: Pick<Schedule, 'isAllDay'>,
  occurrence: Occurrence,
  nowMs: number,
  locale: LocaleSettings,
): string {
  if (!schedule.isAllDay) {
    return formatDateTime(occurrence.at, nowMs, locale);
  }
  const date = getViewerDate(schedule, occurrence, locale.timeZone);
  return formatRelativeDate(date, nowMs, locale);
}

/** The date of `occurrence`, or `Next: Sat 19 Jun, 3:00 pm` once it has passed and the event repeats. */
export function formatStatusDate(
  schedule: Schedule,
  {phase, occurrence}: CountdownStatus,
  nowMs: number,
  locale: LocaleSettings,
): string {
  const next = phase === 'passed' && findOccurrenceAfter(schedule, nowMs);
  return next
    ? `Next: ${formatOccurrence(schedule, next, nowMs, locale)}`
    : formatOccurrence(schedule, occurrence, nowMs, locale);
}

/** `just now`, `5 min ago`, `2 h ago`, `yesterday`, `3 days ago`, then `16 Oct`. */
export function formatTimeAgo(
  instantMs: number,
  nowMs: number,
  locale: LocaleSettings,
): string {
  const elapsedMs = nowMs - instantMs;
  if (elapsedMs < MINUTE_MS) {
    return 'just now';
  }
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  }
  if (elapsedMs < DAY_MS) {
    return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  }
  const date = getLocalDate(instantMs, locale.timeZone);
  const dayCount = countDaysBetween(date, getLocalDate(nowMs, locale.timeZone));
  if (dayCount <= 1) {
    return 'yesterday';
  }
  return dayCount < 7
    ? `${dayCount} days ago`
    : formatShortDate(date, nowMs, locale);
}

/** `America/New_York` gives `New York`. */
export function formatZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
