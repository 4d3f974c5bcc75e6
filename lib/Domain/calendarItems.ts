/** The dated items of the Calendar tab. */
import {addToDate, countDaysBetween, getStartOfDay} from './calendarDate';
import {
  findOccurrenceAfter,
  getEventZone,
  getViewerDate,
  type Occurrence,
} from './countdown';
import type {CountdownInfo, CounterInfo, DaysSinceInfo} from './counter';
import {listMilestones, type Milestone} from './daysSince';

/** Calendar dates, both inclusive. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export type CalendarItem = {date: string} & (
  | {kind: 'event'; counter: CountdownInfo; occurrence: Occurrence}
  | {kind: 'milestone'; counter: DaysSinceInfo; milestone: Milestone}
);

export function getMonthRange(date: string): DateRange {
  const firstDate = `${date.slice(0, 7)}-01`;
  return {firstDate, lastDate: addToDate(firstDate, {months: 1, days: -1})};
}

function listEvents(
  counter: CountdownInfo,
  {firstDate, lastDate}: DateRange,
  viewerTimeZone: string,
): CalendarItem[] {
  const dateZone = counter.isAllDay ? getEventZone(counter) : viewerTimeZone;
  const items: CalendarItem[] = [];
  let occurrence = findOccurrenceAfter(
    counter,
    getStartOfDay(firstDate, dateZone) - 1,
  );
  while (occurrence) {
    const date = getViewerDate(counter, occurrence, viewerTimeZone);
    if (date > lastDate) {
      break;
    }
    items.push({kind: 'event', date, counter, occurrence});
    occurrence = findOccurrenceAfter(counter, occurrence.at);
  }
  return items;
}

function listStreakMilestones(
  counter: DaysSinceInfo,
  {firstDate, lastDate}: DateRange,
): CalendarItem[] {
  return listMilestones(
    counter,
    countDaysBetween(counter.startAt, firstDate),
    countDaysBetween(counter.startAt, lastDate),
  ).map(milestone => ({
    kind: 'milestone',
    date: milestone.date,
    counter,
    milestone,
  }));
}

/** Items without a time come first on their date. */
function getSortTime(item: CalendarItem): number {
  return item.kind === 'event' && !item.counter.isAllDay
    ? item.occurrence.at
    : Number.MIN_SAFE_INTEGER;
}

/** Lists events, repeats, milestones and anniversaries in `range`, in chronological order. */
export function listCalendarItems(
  counters: CounterInfo[],
  range: DateRange,
  viewerTimeZone: string,
): CalendarItem[] {
  return counters
    .flatMap(counter => {
      switch (counter.type) {
        case 'countdown':
          return listEvents(counter, range, viewerTimeZone);
        case 'days_since':
          return listStreakMilestones(counter, range);
        case 'up_down':
          return [];
      }
    })
    .sort(
      (a, b) =>
        countDaysBetween(b.date, a.date) || getSortTime(a) - getSortTime(b),
    );
}
