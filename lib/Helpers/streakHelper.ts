import type {Milestone} from '../Domain/daysSince';
import {getStreakBreakdown} from '../Domain/streakProgress';
import type {LocaleSettings} from '../Platform/system';
import {formatCount, formatNumber} from './numberHelper';

/** `1 year, 1 month, 4 days`, without the units that are zero. */
export function formatStreakBreakdown(
  startAt: string,
  elapsedDays: number,
  locale: LocaleSettings,
): string {
  const {years, months, days} = getStreakBreakdown(startAt, elapsedDays);
  const parts = Object.entries({year: years, month: months, day: days})
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit, locale));
  return parts.join(', ') || 'The first day';
}

/** `100`, or `2 y` for an anniversary. */
export function formatMilestone(
  {days, years}: Milestone,
  locale: LocaleSettings,
): string {
  return years === null
    ? formatNumber(days, locale)
    : `${formatNumber(years, locale)} y`;
}

/** `100 days`, or `2 years` for an anniversary. */
export function describeMilestone(
  {days, years}: Milestone,
  locale: LocaleSettings,
): string {
  return years === null
    ? formatCount(days, 'day', locale)
    : formatCount(years, 'year', locale);
}
