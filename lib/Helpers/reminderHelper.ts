import {
  OFFSET_UNIT_MINUTES,
  type OffsetUnit,
  type ReminderTime,
} from '../Domain/reminders';
import type {LocaleSettings} from '../Platform/system';
import {formatTime} from './dateTimeHelper';
import {formatCount} from './numberHelper';

const UNITS_LARGEST_FIRST: OffsetUnit[] = ['week', 'day', 'hour'];

/** Uses the largest unit that divides `offsetMinutes`: `1 week`, `36 hours`. */
export function formatOffset(
  offsetMinutes: number,
  locale: LocaleSettings,
): string {
  const unit =
    UNITS_LARGEST_FIRST.find(
      name => offsetMinutes % OFFSET_UNIT_MINUTES[name] === 0,
    ) ?? 'minute';
  return formatCount(offsetMinutes / OFFSET_UNIT_MINUTES[unit], unit, locale);
}

/** `1 day before` or `Daily at 9:00 am` */
export function formatReminder(
  reminder: ReminderTime,
  locale: LocaleSettings,
): string {
  return reminder.kind === 'daily'
    ? `Daily at ${formatTime(reminder.time, locale)}`
    : `${formatOffset(reminder.offsetMinutes, locale)} before`;
}

/** `Never`, `1 week, 1 day before` or `3 reminders` */
export function summarizeReminders(
  reminders: ReminderTime[],
  locale: LocaleSettings,
): string {
  const [first, second] = reminders;
  if (!first) {
    return 'Never';
  }
  if (!second) {
    return formatReminder(first, locale);
  }
  return reminders.length === 2 &&
    first.kind === 'before_event' &&
    second.kind === 'before_event'
    ? `${formatOffset(first.offsetMinutes, locale)}, ${formatReminder(second, locale)}`
    : formatCount(reminders.length, 'reminder', locale);
}
