/** Writes a countdown as an iCalendar file (RFC 5545). */
import {utf8ToBytes} from '@noble/hashes/utils.js';
import {getDatePart, getOffsetMinutes} from './calendarDate';
import {
  findOccurrenceAfter,
  getEventZone,
  getOccurrence,
  getOccurrenceTime,
  type Occurrence,
  type Schedule,
} from './countdown';
import {DAY_MS, MINUTE_MS} from './durations';

export const CALENDAR_FILE_MIME_TYPE = 'text/calendar';

export interface CalendarEvent {
  id: string;
  name: string;
  schedule: Schedule;
}

const MAX_LINE_BYTES = 75;
/** A repeating event lists its zone's offsets and its shortened dates for this long. */
const COVERED_YEARS = 10;
/** Shorter than the interval between two offset changes in any zone. */
const OFFSET_SCAN_STEP_MS = 14 * DAY_MS;

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');
}

/** Never splits a code point. */
function foldLine(line: string): string {
  let folded = '';
  let lineBytes = 0;
  for (const character of line) {
    const characterBytes = utf8ToBytes(character).length;
    if (lineBytes + characterBytes > MAX_LINE_BYTES) {
      folded += '\r\n ';
      lineBytes = 1;
    }
    folded += character;
    lineBytes += characterBytes;
  }
  return folded;
}

/** `2027-06-12T15:00` becomes `20270612T1500`. */
function removeSeparators(isoText: string): string {
  return isoText.replace(/[-:]/g, '');
}

function formatUtcFields(instantMs: number): string {
  return removeSeparators(new Date(instantMs).toISOString().slice(0, 19));
}

function formatOffset(offsetMinutes: number): string {
  const digits = formatUtcFields(Math.abs(offsetMinutes) * MINUTE_MS);
  return `${offsetMinutes < 0 ? '-' : '+'}${digits.slice(9, 13)}`;
}

/** Bisects to the first minute after `startMs` with another offset. Both bounds are whole minutes. */
function findOffsetChange(timeZone: string, startMs: number, endMs: number) {
  const startOffset = getOffsetMinutes(startMs, timeZone);
  let lowMs = startMs;
  let highMs = endMs;
  while (highMs - lowMs > MINUTE_MS) {
    const middleMs = Math.floor((lowMs + highMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (getOffsetMinutes(middleMs, timeZone) === startOffset) {
      lowMs = middleMs;
    } else {
      highMs = middleMs;
    }
  }
  return highMs;
}

function buildObservance(onsetMs: number, from: number, to: number): string[] {
  const kind = to > from ? 'DAYLIGHT' : 'STANDARD';
  return [
    `BEGIN:${kind}`,
    `DTSTART:${formatUtcFields(onsetMs + from * MINUTE_MS)}`,
    `TZOFFSETFROM:${formatOffset(from)}`,
    `TZOFFSETTO:${formatOffset(to)}`,
    `END:${kind}`,
  ];
}

function buildTimeZone(schedule: Schedule, first: Occurrence): string[] {
  const timeZone = getEventZone(schedule);
  const startMs = Math.floor(first.at / DAY_MS) * DAY_MS - 2 * DAY_MS;
  const endMs =
    first.at + (schedule.recurrence ? COVERED_YEARS * 366 * DAY_MS : 0);
  let offset = getOffsetMinutes(startMs, timeZone);
  const observances = buildObservance(startMs, offset, offset);
  for (let scanMs = startMs; scanMs < endMs; scanMs += OFFSET_SCAN_STEP_MS) {
    const nextScanMs = scanMs + OFFSET_SCAN_STEP_MS;
    const nextOffset = getOffsetMinutes(nextScanMs, timeZone);
    if (nextOffset !== offset) {
      const onsetMs = findOffsetChange(timeZone, scanMs, nextScanMs);
      observances.push(...buildObservance(onsetMs, offset, nextOffset));
      offset = nextOffset;
    }
  }
  return [
    'BEGIN:VTIMEZONE',
    `TZID:${schedule.timeZone}`,
    ...observances,
    'END:VTIMEZONE',
  ];
}

function getDayOfMonth(localDateTime: string): number {
  return Number(localDateTime.slice(8, 10));
}

function formatTimeProperty(
  name: string,
  schedule: Schedule,
  localDateTime: string,
): string {
  return schedule.isAllDay
    ? `${name};VALUE=DATE:${removeSeparators(getDatePart(localDateTime))}`
    : `${name};TZID=${schedule.timeZone}:${removeSeparators(localDateTime)}00`;
}

/**
 * A monthly rule for the 29th or 30th skips a shorter February, so those dates
 * are listed. BYSETPOS would express them, but Thunderbird's parser misreads it.
 */
function buildMonthlyRule(schedule: Schedule, first: Occurrence): string[] {
  const day = getDayOfMonth(schedule.targetLocalDateTime);
  if (day === 31) {
    return ['RRULE:FREQ=MONTHLY;BYMONTHDAY=-1'];
  }
  const shortenedTimes = Array.from({length: COVERED_YEARS * 12}, (_, index) =>
    getOccurrenceTime(schedule, first.index + index),
  ).filter(localDateTime => getDayOfMonth(localDateTime) !== day);
  return [
    `RRULE:FREQ=MONTHLY;BYMONTHDAY=${day}`,
    ...shortenedTimes.map(time => formatTimeProperty('RDATE', schedule, time)),
  ];
}

function buildRepeatRule(schedule: Schedule, first: Occurrence): string[] {
  switch (schedule.recurrence) {
    case null:
      return [];
    case 'weekly':
      return ['RRULE:FREQ=WEEKLY'];
    case 'monthly':
      return buildMonthlyRule(schedule, first);
    case 'yearly':
      return schedule.targetLocalDateTime.includes('-02-29')
        ? ['RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1']
        : ['RRULE:FREQ=YEARLY'];
  }
}

/** DTSTART must match the rule, so a monthly event never starts on a shortened date. */
function getFirstOccurrence(schedule: Schedule, nowMs: number): Occurrence {
  const current =
    findOccurrenceAfter(schedule, nowMs - DAY_MS) ?? getOccurrence(schedule, 0);
  const isShortened =
    getDayOfMonth(current.localDateTime) !==
    getDayOfMonth(schedule.targetLocalDateTime);
  return schedule.recurrence === 'monthly' && isShortened
    ? getOccurrence(schedule, current.index - 1)
    : current;
}

/**
 * A repeating event starts at its current or next occurrence. The UID is stable
 * and SEQUENCE grows with `nowMs`, so importing a moved event replaces the old one.
 */
export function buildCalendarFile(
  {id, name, schedule}: CalendarEvent,
  nowMs: number,
): string {
  const first = getFirstOccurrence(schedule, nowMs);
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Countalong//Countdown//EN',
    ...(schedule.isAllDay ? [] : buildTimeZone(schedule, first)),
    'BEGIN:VEVENT',
    `UID:${id}@countalong`,
    `DTSTAMP:${formatUtcFields(nowMs)}Z`,
    `SEQUENCE:${Math.floor(nowMs / MINUTE_MS)}`,
    `SUMMARY:${escapeText(name)}`,
    formatTimeProperty('DTSTART', schedule, first.localDateTime),
    schedule.isAllDay ? 'DURATION:P1D' : 'DURATION:PT1H',
    ...buildRepeatRule(schedule, first),
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return lines.map(line => `${foldLine(line)}\r\n`).join('');
}
