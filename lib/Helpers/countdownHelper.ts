/** Wording of a countdown's date, zone and repeat. */
import {
  countDaysBetween,
  getDatePart,
  getLocalDate,
  getLocalDateTime,
  getOffsetMinutes,
  getTimePart,
} from '../Domain/calendarDate';
import {
  getEventZone,
  type CountdownStatus,
  type Occurrence,
  type Schedule,
} from '../Domain/countdown';
import type {Recurrence} from '../Domain/counter';
import {MINUTE_MS} from '../Domain/durations';
import type {LocaleSettings} from '../Platform/system';
import {
  formatDate,
  formatOccurrence,
  formatTime,
  formatZoneCity,
} from './dateTimeHelper';
import {formatElapsedTime} from './durationHelper';
import {formatCount} from './numberHelper';

export const RECURRENCE_LABELS: Record<Recurrence, string> = {
  weekly: 'Every week',
  monthly: 'Every month',
  yearly: 'Every year',
};

const SHORTEST_MONTH_DAYS = 28;

/** Says on which days a repeat from `date` falls. */
export function describeRecurrence(
  recurrence: Recurrence,
  date: string,
  locale: LocaleSettings,
): string {
  const day = Number(date.slice(8));
  switch (recurrence) {
    case 'weekly':
      return `On ${formatDate(date, locale, 'weekdayLong')}`;
    case 'monthly':
      return day > SHORTEST_MONTH_DAYS
        ? `On day ${day}, or the last day of a shorter month`
        : `On day ${day}`;
    case 'yearly': {
      const text = `On ${formatDate(date, locale, 'dayMonth')}`;
      return date.endsWith('-02-29')
        ? `${text}, or the day before in other years`
        : text;
    }
  }
}

/** `5:00 PM in Rome, where it happens`; null when the viewer's clock reads the same. */
function describeEventZoneTime(
  schedule: Schedule,
  {at}: Occurrence,
  locale: LocaleSettings,
): string | null {
  const timeZone = getEventZone(schedule);
  if (
    getOffsetMinutes(at, timeZone) === getOffsetMinutes(at, locale.timeZone)
  ) {
    return null;
  }
  const city = formatZoneCity(schedule.timeZone);
  if (schedule.isAllDay) {
    return `Starts at midnight in ${city}`;
  }
  const eventTime = getLocalDateTime(at, timeZone);
  const eventDate = getDatePart(eventTime);
  const isSameDate =
    eventDate === getDatePart(getLocalDateTime(at, locale.timeZone));
  const weekday = isSameDate
    ? ''
    : `${formatDate(eventDate, locale, 'weekday')} `;
  return `${weekday}${formatTime(getTimePart(eventTime), locale)} in ${city}, where it happens`;
}

/** The lines below an event's date: its time in its own zone, then `All day · Every year`; `Rome time` without either. */
export function describeSchedule(
  schedule: Schedule,
  occurrence: Occurrence,
  locale: LocaleSettings,
): string {
  const {isAllDay, recurrence} = schedule;
  const traits = [
    isAllDay && 'All day',
    recurrence && RECURRENCE_LABELS[recurrence],
  ];
  const lines = [
    describeEventZoneTime(schedule, occurrence, locale),
    traits.filter(Boolean).join(' · '),
  ].filter(Boolean);
  return lines.join('\n') || `${formatZoneCity(schedule.timeZone)} time`;
}

/** `2 h 14 min ago · Today, 7:27 AM`; an all-day event counts whole dates. */
export function describeReachedEvent(
  schedule: Schedule,
  {phase, occurrence}: CountdownStatus,
  nowMs: number,
  locale: LocaleSettings,
): string {
  const date = getDatePart(occurrence.localDateTime);
  if (phase === 'today') {
    return formatDate(date, locale, 'full');
  }
  const dateText = formatOccurrence(schedule, occurrence, nowMs, locale);
  if (schedule.isAllDay) {
    const days = countDaysBetween(date, getLocalDate(nowMs, locale.timeZone));
    return days > 1
      ? `${formatCount(days, 'day', locale)} ago · ${dateText}`
      : formatDate(date, locale, 'full');
  }
  const elapsedMs = nowMs - occurrence.at;
  return elapsedMs < MINUTE_MS
    ? `Just now · ${dateText}`
    : `${formatElapsedTime(elapsedMs, locale)} ago · ${dateText}`;
}
