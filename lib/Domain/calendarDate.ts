/** Arithmetic on calendar dates (`2027-06-12`), which have no time zone. */
import {DateTime, IANAZone} from 'luxon';
import {DAY_MS, MINUTE_MS} from './durations';

/** Positive east of Greenwich. */
export function getOffsetMinutes(instantMs: number, timeZone: string): number {
  return IANAZone.create(timeZone).offset(instantMs);
}

/** Returns the wall-clock time in `timeZone` at an instant: `2027-06-12T15:00`. */
export function getLocalDateTime(instantMs: number, timeZone: string): string {
  const offsetMs = getOffsetMinutes(instantMs, timeZone) * MINUTE_MS;
  return new Date(instantMs + offsetMs).toISOString().slice(0, 16);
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
 * moves forward by the gap, and an ambiguous time takes the earlier instant.
 * Luxon alone resolves ambiguous times by the zone's offset at the current date.
 */
export function getInstant(localDateTime: string, timeZone: string): number {
  const candidates = DateTime.fromISO(localDateTime, {zone: timeZone})
    .getPossibleOffsets()
    .map(candidate => candidate.toMillis());
  return Math.min(...candidates);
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

/** A day that the resulting month lacks becomes that month's last day. */
export function addToDate(date: string, offset: DateOffset): string {
  const shifted = DateTime.fromISO(date, {zone: 'utc'}).plus(offset);
  return getDatePart(shifted.toJSDate().toISOString());
}
