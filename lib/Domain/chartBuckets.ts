import {addToDate, getInstant, getStartOfDay} from './calendarDate';

export type ChartPeriod = 'today' | 'week' | 'month';

/** Includes `startAt` and excludes `endAt`. */
export interface TimeRange {
  startAt: number;
  endAt: number;
}

const HOURS_PER_BUCKET = 2;
const DAY_COUNTS = {week: 7, month: 30};

function listBoundaries(
  period: ChartPeriod,
  today: string,
  timeZone: string,
): number[] {
  if (period === 'today') {
    return Array.from({length: 24 / HOURS_PER_BUCKET}, (_, index) => {
      const hour = String(index * HOURS_PER_BUCKET).padStart(2, '0');
      return getInstant(`${today}T${hour}:00`, timeZone);
    });
  }
  const dayCount = DAY_COUNTS[period];
  return Array.from({length: dayCount}, (_, index) =>
    getStartOfDay(addToDate(today, {days: index + 1 - dayCount}), timeZone),
  );
}

/** Returns contiguous ranges, oldest first, that end with the date `today` in `timeZone`. */
export function listChartBuckets(
  period: ChartPeriod,
  today: string,
  timeZone: string,
): TimeRange[] {
  const endOfDay = getStartOfDay(addToDate(today, {days: 1}), timeZone);
  return listBoundaries(period, today, timeZone).map(
    (startAt, index, boundaries) => ({
      startAt,
      endAt: boundaries[index + 1] ?? endOfDay,
    }),
  );
}
