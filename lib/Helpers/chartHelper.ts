import {getLocalDate} from '../Domain/calendarDate';
import type {ChartPeriod, TimeRange} from '../Domain/chartBuckets';
import type {LocaleSettings} from '../Platform/system';
import {formatDate, formatInstantTime} from './dateTimeHelper';

export const PERIOD_OPTIONS = [
  {value: 'today', label: 'Today'},
  {value: 'week', label: 'Week'},
  {value: 'month', label: 'Month'},
] as const;

/** `2:00 pm` for today, `Tue` for the week, `16 Oct` for the month. */
export function formatBucketLabel(
  period: ChartPeriod,
  {startAt}: TimeRange,
  locale: LocaleSettings,
): string {
  if (period === 'today') {
    return formatInstantTime(startAt, locale);
  }
  const date = getLocalDate(startAt, locale.timeZone);
  return formatDate(date, locale, period === 'week' ? 'weekday' : 'dayMonth');
}
