/** The text of notifications. It must stay true however late it is read, so it uses no relative dates. */
import {getLocalDate} from '../Domain/calendarDate';
import {
  countSleeps,
  findOccurrenceAfter,
  getEventZone,
} from '../Domain/countdown';
import type {CounterInfo} from '../Domain/counter';
import {getElapsedDays} from '../Domain/daysSince';
import type {PushContent} from '../Domain/documents';
import type {PlannedContent} from '../Domain/notificationPlan';
import type {
  LocalNotification,
  NotificationKind,
} from '../Platform/pushService';
import type {LocaleSettings} from '../Platform/system';
import {formatDate, formatInstantTime} from './dateTimeHelper';
import {formatCount, formatNumber} from './numberHelper';
import {formatOffset} from './reminderHelper';

type Content = PlannedContent | PushContent;

interface NotificationSubject {
  id: string;
  counter: CounterInfo;
  content: Content;
  at: number;
}

const NOTIFICATION_KINDS: Record<Content['kind'], NotificationKind> = {
  event_reached: 'milestones',
  milestone: 'milestones',
  target_reached: 'milestones',
  before_event: 'reminders',
  daily: 'reminders',
  value_changed: 'updates',
  streak_reset: 'updates',
  date_moved: 'updates',
  member_joined: 'updates',
};

/** `Mon 22 Feb, 4:00 pm`; an all-day event has no time and keeps its own date. */
function formatEventTime(
  counter: CounterInfo,
  occurrenceAt: number,
  locale: LocaleSettings,
): string {
  if (counter.type === 'countdown' && counter.isAllDay) {
    return formatDate(
      getLocalDate(occurrenceAt, getEventZone(counter)),
      locale,
      'weekdayDayMonth',
    );
  }
  const date = getLocalDate(occurrenceAt, locale.timeZone);
  return `${formatDate(date, locale, 'weekdayDayMonth')}, ${formatInstantTime(occurrenceAt, locale)}`;
}

function composeDailyBody(
  {counter, at}: NotificationSubject,
  locale: LocaleSettings,
): string {
  if (counter.type === 'days_since') {
    const days = getElapsedDays(counter.startAt, at, locale.timeZone);
    return `Day ${formatNumber(days, locale)}. Keep it going.`;
  }
  const occurrence =
    counter.type === 'countdown' && findOccurrenceAfter(counter, at);
  if (!occurrence) {
    return 'Time to update your count.';
  }
  const sleepCount = countSleeps(counter, occurrence, at, locale.timeZone);
  const remaining =
    sleepCount === 0
      ? 'Today'
      : `${formatCount(sleepCount, 'sleep', locale)} to go`;
  return `${remaining} · ${formatEventTime(counter, occurrence.at, locale)}`;
}

function composeMovedBody(
  {counter, at}: NotificationSubject,
  locale: LocaleSettings,
): string {
  const occurrence =
    counter.type === 'countdown' && findOccurrenceAfter(counter, at);
  return occurrence
    ? `Moved to ${formatEventTime(counter, occurrence.at, locale)}`
    : 'The date was moved.';
}

function composeBody(
  subject: NotificationSubject,
  locale: LocaleSettings,
): string {
  const {counter, content} = subject;
  switch (content.kind) {
    case 'event_reached':
      return `It's here! ${formatEventTime(counter, content.occurrenceAt, locale)}`;
    case 'before_event':
      return `${formatOffset(content.offsetMinutes, locale)} to go · ${formatEventTime(counter, content.occurrenceAt, locale)}`;
    case 'milestone': {
      const {days, years} = content.milestone;
      return years
        ? `${formatCount(years, 'year', locale)} today. Happy anniversary!`
        : `Milestone reached: ${formatCount(days, 'day', locale)}!`;
    }
    case 'daily':
      return composeDailyBody(subject, locale);
    case 'target_reached':
      return `Target of ${formatNumber(content.target, locale)} reached!`;
    case 'value_changed':
      return `Changed to ${formatNumber(content.value, locale)}`;
    case 'streak_reset':
      return 'The streak was reset.';
    case 'date_moved':
      return composeMovedBody(subject, locale);
    case 'member_joined':
      return 'Someone new joined.';
  }
}

/** Only the title holds a name, which `hidesNames` replaces. */
export function composeNotification(
  subject: NotificationSubject,
  locale: LocaleSettings,
  hidesNames: boolean,
): LocalNotification {
  return {
    id: subject.id,
    kind: NOTIFICATION_KINDS[subject.content.kind],
    counterId: subject.counter.id,
    title: hidesNames ? 'One of your counters' : subject.counter.name,
    body: composeBody(subject, locale),
  };
}
