import {
  getDatePart,
  getLocalDateTime,
  getTimePart,
  isKnownZone,
} from '../Domain/calendarDate';
import {getTargetInstant} from '../Domain/countdown';
import type {CounterType} from '../Domain/counter';
import type {
  ActivityAction,
  ActivityDetail,
  ActivityEntry,
  ActivitySource,
  EventTime,
} from '../Domain/documents';
import {HOUR_MS} from '../Domain/durations';
import type {LocaleSettings} from '../Platform/system';
import {
  formatInstantTime,
  formatShortDate,
  formatTime,
  formatTimeAgo,
  formatZoneCity,
} from './dateTimeHelper';
import {formatNumber} from './numberHelper';
import {capitalizeText} from './textHelper';

export interface EntryContext {
  counterType: CounterType;
  /** The sentence's subject is "You". */
  isOwn: boolean;
  nowMs: number;
  locale: LocaleSettings;
}

const SOURCE_LABELS: Record<ActivitySource, string | null> = {
  app: null,
  widget: 'Widget',
  shortcut: 'Shortcut',
  api: 'API',
};

export function getActorName({displayName}: ActivityEntry): string {
  return displayName ?? 'Former member';
}

/** In the viewer's zone; as entered if it is all-day or the phone does not know its zone. */
function formatEventTime(time: EventTime, {nowMs, locale}: EntryContext) {
  const isConverted = !time.isAllDay && isKnownZone(time.timeZone);
  const localDateTime = isConverted
    ? getLocalDateTime(getTargetInstant(time), locale.timeZone)
    : time.targetLocalDateTime;
  const date = formatShortDate(getDatePart(localDateTime), nowMs, locale);
  if (time.isAllDay) {
    return date;
  }
  const text = `${date}, ${formatTime(getTimePart(localDateTime), locale)}`;
  return isConverted ? text : `${text} in ${formatZoneCity(time.timeZone)}`;
}

function describeDetail(
  detail: ActivityDetail,
  action: ActivityAction,
  context: EntryContext,
): string {
  switch (detail.kind) {
    case 'renamed':
      return `renamed “${detail.oldName}” to “${detail.newName}”`;
    case 'moved':
      return `moved it from ${formatEventTime(detail.oldTime, context)} to ${formatEventTime(detail.newTime, context)}`;
    case 'converted':
      return 'started counting the days since';
    case 'streak_reset':
      return action === 'undo' ? 'restored the streak' : 'reset the streak';
    case 'removed_by_owner':
      return context.isOwn ? 'were removed' : 'was removed';
    case 'became_owner':
      return 'became the owner';
  }
}

/** Returns the words that follow the member's name: `added 4`, `joined`. */
export function describeAction(
  {action, detail, delta}: ActivityEntry,
  context: EntryContext,
): string {
  if (detail) {
    return describeDetail(detail, action, context);
  }
  const amount = formatNumber(Math.abs(delta), context.locale);
  const noun = context.counterType === 'countdown' ? 'countdown' : 'counter';
  return {
    create: `created this ${noun}`,
    increment: `added ${amount}`,
    decrement: `took away ${amount}`,
    set: 'set the value',
    reset: 'reset the counter',
    undo: 'undid a change',
    rename: 'renamed it',
    settings: 'changed the settings',
    join: 'joined',
    leave: 'left',
  }[action];
}

/** `Just now`, `5 min ago · API`, `4:00 pm · Widget`; the day's heading gives the date. */
export function formatEntryCaption(
  {at, source}: ActivityEntry,
  nowMs: number,
  locale: LocaleSettings,
): string {
  const time =
    nowMs - at < HOUR_MS
      ? capitalizeText(formatTimeAgo(at, nowMs, locale))
      : formatInstantTime(at, locale);
  return [time, SOURCE_LABELS[source]].filter(Boolean).join(' · ');
}
