/** Arithmetic on calendar dates (`2027-06-12`), and their conversion to and from instants. */
import {FixedOffsetZone, IANAZone, type Zone} from 'luxon';
import {DAY_MS, MINUTE_MS} from './durations';

/** Zones added since 2016, which an older phone lacks, and an older zone with the same clock. */
const EQUIVALENT_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Argentina/Ushuaia',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Argentina/Ushuaia',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

function findIanaZone(timeZone: string): IANAZone | undefined {
  const zone = IANAZone.create(timeZone);
  if (zone.isValid) {
    return zone;
  }
  const equivalent = IANAZone.create(EQUIVALENT_ZONES[timeZone] ?? timeZone);
  return equivalent.isValid ? equivalent : undefined;
}

/** False for a zone that is newer than this runtime's database and has no equivalent. */
export function isKnownZone(timeZone: string): boolean {
  return findIanaZone(timeZone) !== undefined;
}

/** Returns the fixed-offset zone, such as `UTC+5:30`, in which `instantMs` is `localDateTime`. */
export function getFixedOffsetZone(
  localDateTime: string,
  instantMs: number,
): string {
  const offsetMs = Date.parse(`${localDateTime}:00Z`) - instantMs;
  return FixedOffsetZone.instance(Math.round(offsetMs / MINUTE_MS)).name;
}

/** An unknown zone reads as UTC, since another member's counter can name one. */
function getZone(timeZone: string): Zone {
  return (
    findIanaZone(timeZone) ??
    FixedOffsetZone.parseSpecifier(timeZone) ??
    FixedOffsetZone.utcInstance
  );
}

const MAX_CACHED_OFFSETS = 20_000;

// Each look-up formats a date through Intl, which crosses into native code on Hermes.
const midnightOffsetCache = new Map<string, number>();

function getMidnightOffset(utcDayIndex: number, timeZone: string): number {
  const cacheKey = `${timeZone} ${utcDayIndex}`;
  let offset = midnightOffsetCache.get(cacheKey);
  if (offset === undefined) {
    if (midnightOffsetCache.size >= MAX_CACHED_OFFSETS) {
      midnightOffsetCache.clear();
    }
    offset = getZone(timeZone).offset(utcDayIndex * DAY_MS);
    midnightOffsetCache.set(cacheKey, offset);
  }
  return offset;
}

/** Positive east of Greenwich. No zone changes its offset twice in one day. */
export function getOffsetMinutes(instantMs: number, timeZone: string): number {
  const utcDayIndex = Math.floor(instantMs / DAY_MS);
  const offset = getMidnightOffset(utcDayIndex, timeZone);
  return offset === getMidnightOffset(utcDayIndex + 1, timeZone)
    ? offset
    : getZone(timeZone).offset(instantMs);
}

function getOffsetMs(instantMs: number, timeZone: string): number {
  return Math.round(getOffsetMinutes(instantMs, timeZone) * MINUTE_MS);
}

/** Returns the wall-clock time in `timeZone` at an instant: `2027-06-12T15:00`. */
export function getLocalDateTime(instantMs: number, timeZone: string): string {
  const wallClockMs = instantMs + getOffsetMs(instantMs, timeZone);
  return new Date(wallClockMs).toISOString().slice(0, 16);
}

export function getDatePart(localDateTime: string): string {
  return localDateTime.slice(0, 10);
}

export function getTimePart(localDateTime: string): string {
  return localDateTime.slice(11, 16);
}

export function getLocalDate(instantMs: number, timeZone: string): string {
  return getDatePart(getLocalDateTime(instantMs, timeZone));
}

/**
 * Returns the instant of a wall-clock time. A time inside a daylight-saving gap
 * moves forward by the gap, and an ambiguous time takes the earlier instant:
 * both read the time with the offset from before the change.
 */
export function getInstant(localDateTime: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${localDateTime}:00Z`);
  const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const offsetMs = [offsetBeforeMs, offsetAfterMs].find(
    candidateMs =>
      getOffsetMs(wallClockMs - candidateMs, timeZone) === candidateMs,
  );
  return wallClockMs - (offsetMs ?? offsetBeforeMs);
}

export function getStartOfDay(date: string, timeZone: string): number {
  return getInstant(`${date}T00:00`, timeZone);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export interface DateOffset {
  days?: number;
  weeks?: number;
  months?: number;
  years?: number;
}

/** Adds years and months first; a day that the resulting month lacks becomes that month's last day. */
export function addToDate(
  date: string,
  {days = 0, weeks = 0, months = 0, years = 0}: DateOffset,
): string {
  const start = new Date(date);
  const year = start.getUTCFullYear() + years;
  const month = start.getUTCMonth() + months;
  const sameDayMs = Date.UTC(year, month, start.getUTCDate());
  const lastDayMs = Date.UTC(year, month + 1, 0);
  const resultMs = Math.min(sameDayMs, lastDayMs) + (weeks * 7 + days) * DAY_MS;
  return getDatePart(new Date(resultMs).toISOString());
}
