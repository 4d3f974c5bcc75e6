import type {CalendarItem} from '../Domain/calendarItems';
import {getOccurrenceEnd, getRemainingTime} from '../Domain/countdown';
import type {LocaleSettings} from '../Platform/system';
import {RECURRENCE_LABELS} from './countdownHelper';
import {formatOccurrence, formatRelativeDate} from './dateTimeHelper';
import {
  getCountFigure,
  getRemainingFigure,
  PASSED_FIGURE,
  TODAY_FIGURE,
  type RowFigure,
} from './rowFigureHelper';

/** `Sun 14 Feb · Every year` or `Thu 4 Feb · Milestone` */
export function describeCalendarItem(
  item: CalendarItem,
  nowMs: number,
  locale: LocaleSettings,
): string {
  if (item.kind === 'milestone') {
    const kind = item.milestone.years === null ? 'Milestone' : 'Anniversary';
    return `${formatRelativeDate(item.date, nowMs, locale)} · ${kind}`;
  }
  const {counter, occurrence} = item;
  const dateText = formatOccurrence(counter, occurrence, nowMs, locale);
  return counter.recurrence
    ? `${dateText} · ${RECURRENCE_LABELS[counter.recurrence]}`
    : dateText;
}

export function getCalendarItemFigure(
  item: CalendarItem,
  nowMs: number,
  locale: LocaleSettings,
): RowFigure {
  if (item.kind === 'milestone') {
    const {days, years} = item.milestone;
    return years === null
      ? getCountFigure(days, 'day', locale)
      : getCountFigure(years, 'year', locale);
  }
  const remaining = getRemainingTime(item.occurrence.at, nowMs);
  if (remaining) {
    return getRemainingFigure(remaining, locale);
  }
  const isOngoing = nowMs < getOccurrenceEnd(item.counter, item.occurrence);
  return isOngoing ? TODAY_FIGURE : PASSED_FIGURE;
}
