import {splitDuration, type RemainingTime} from '../Domain/countdown';
import type {LocaleSettings} from '../Platform/system';
import {formatCount, formatNumber} from './numberHelper';

export interface DurationPart {
  count: number;
  unit: 'd' | 'h' | 'm' | 's';
}

const UNIT_NAMES = {d: 'day', h: 'hour', m: 'minute', s: 'second'};

/** Days, hours and minutes without leading zero days; minutes and seconds in the last hour. */
export function listDurationParts({
  days,
  hours,
  minutes,
  seconds,
}: RemainingTime): [DurationPart, ...DurationPart[]] {
  const minutesPart: DurationPart = {count: minutes, unit: 'm'};
  const hoursPart: DurationPart = {count: hours, unit: 'h'};
  if (days > 0) {
    return [{count: days, unit: 'd'}, hoursPart, minutesPart];
  }
  return hours > 0
    ? [hoursPart, minutesPart]
    : [minutesPart, {count: seconds, unit: 's'}];
}

/** `42d 6h 18m` */
export function formatDurationParts(
  parts: DurationPart[],
  locale: LocaleSettings,
): string {
  return parts
    .map(({count, unit}) => formatNumber(count, locale) + unit)
    .join(' ');
}

/** `42 days, 6 hours, 18 minutes`, for screen readers. */
export function describeDurationParts(
  parts: DurationPart[],
  locale: LocaleSettings,
): string {
  return parts
    .map(({count, unit}) => formatCount(count, UNIT_NAMES[unit], locale))
    .join(', ');
}

/** `45 s`, `14 min`, `2 h 14 min`, `3 days` */
export function formatElapsedTime(
  durationMs: number,
  locale: LocaleSettings,
): string {
  const {days, hours, minutes, seconds} = splitDuration(
    Math.max(0, durationMs),
  );
  if (days > 0) {
    return formatCount(days, 'day', locale);
  }
  if (hours > 0) {
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  }
  return minutes > 0 ? `${minutes} min` : `${seconds} s`;
}
