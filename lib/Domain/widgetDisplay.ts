/**
 * What a widget shows at an instant. The previews in Settings draw this, and
 * WidgetDisplay.swift and WidgetDisplay.kt follow the same rules.
 */
import {addToDate, getLocalDate, getStartOfDay} from './calendarDate';
import {splitDuration} from './countdown';
import {getElapsedDays} from './daysSince';
import {DAY_MS, HOUR_MS} from './durations';
import type {
  WidgetCounter,
  WidgetOccurrence,
  WidgetStreak,
  WidgetUpDown,
} from './widgetSnapshot';

const STALE_AFTER_MS = 3 * HOUR_MS;

/** A large text with an optional small unit: `42` and `d`. */
export interface HeadlinePart {
  text: string;
  unit: string;
}

export interface WidgetDisplay {
  headline: HeadlinePart[];
  /** Set on a countdown's last day, when a system timer replaces `headline`. */
  timerEndsAt: number | null;
  caption: string;
  /** Ring fraction from 0 to 1; null draws no ring. */
  progress: number | null;
  canIncrement: boolean;
  /** Next instant at which the display differs. */
  changesAt: number | null;
}

export interface DisplayEnvironment {
  /** The phone's clock, like the instants of the result. */
  nowMs: number;
  clockOffsetMs: number;
  timeZone: string;
  formatNumber(value: number): string;
}

function createTextDisplay(text: string, caption: string): WidgetDisplay {
  return {
    headline: [{text, unit: ''}],
    timerEndsAt: null,
    caption,
    progress: null,
    canIncrement: false,
    changesAt: null,
  };
}

function getUpDownDisplay(
  {canEdit, syncedAt}: WidgetCounter,
  upDown: WidgetUpDown,
  {nowMs, formatNumber}: DisplayEnvironment,
): WidgetDisplay {
  const ageMs = nowMs - syncedAt;
  const isStale = ageMs >= STALE_AFTER_MS;
  const {days, hours} = splitDuration(ageMs);
  const staleCaption = `Updated ${days > 0 ? `${days}d` : `${hours}h`} ago`;
  const currentCaption = canEdit ? upDown.caption : 'View only';
  return {
    ...createTextDisplay(
      formatNumber(upDown.value),
      isStale ? staleCaption : currentCaption,
    ),
    canIncrement: canEdit,
    changesAt: isStale
      ? nowMs + HOUR_MS - (ageMs % HOUR_MS)
      : syncedAt + STALE_AFTER_MS,
  };
}

function getStreakDisplay(
  {startAt, best, milestoneDays}: WidgetStreak,
  {nowMs, timeZone, formatNumber}: DisplayEnvironment,
): WidgetDisplay {
  const days = getElapsedDays(startAt, nowMs, timeZone);
  const unit = days === 1 ? 'day' : 'days';
  const nextMilestone = milestoneDays.find(milestone => milestone > days);
  const tomorrow = addToDate(getLocalDate(nowMs, timeZone), {days: 1});
  return {
    ...createTextDisplay(
      formatNumber(days),
      best > days ? `${unit} · best ${formatNumber(best)}` : unit,
    ),
    progress: nextMilestone === undefined ? 1 : days / nextMilestone,
    changesAt: getStartOfDay(tomorrow, timeZone),
  };
}

function getCountdownDisplay(
  {waitStartsAt, at, endsAt, replacedAt, caption}: WidgetOccurrence,
  nextOccurrence: WidgetOccurrence | undefined,
  {nowMs, clockOffsetMs, formatNumber}: DisplayEnvironment,
): WidgetDisplay {
  const serverNowMs = nowMs + clockOffsetMs;
  const remainingMs = at - serverNowMs;
  if (remainingMs <= 0) {
    const isToday = serverNowMs < endsAt;
    const phaseEndsAt = isToday ? endsAt : replacedAt;
    const passedCaption = nextOccurrence
      ? `Next: ${nextOccurrence.caption}`
      : caption;
    return {
      ...createTextDisplay(
        isToday ? 'Today' : 'Event passed',
        isToday ? caption : passedCaption,
      ),
      progress: 1,
      changesAt: phaseEndsAt === null ? null : phaseEndsAt - clockOffsetMs,
    };
  }
  const {days, hours} = splitDuration(remainingMs);
  const timerEndsAt = remainingMs < DAY_MS ? nowMs + remainingMs : null;
  return {
    headline: [
      {text: formatNumber(days), unit: 'd'},
      {text: formatNumber(hours), unit: 'h'},
    ],
    timerEndsAt,
    caption,
    progress: 1 - remainingMs / Math.max(remainingMs, at - waitStartsAt),
    canIncrement: false,
    changesAt: timerEndsAt ?? nowMs + (remainingMs % HOUR_MS) + 1,
  };
}

export function getWidgetDisplay(
  counter: WidgetCounter,
  environment: DisplayEnvironment,
): WidgetDisplay {
  if (counter.upDown) {
    return getUpDownDisplay(counter, counter.upDown, environment);
  }
  if (counter.streak) {
    return getStreakDisplay(counter.streak, environment);
  }
  const serverNowMs = environment.nowMs + environment.clockOffsetMs;
  const occurrence = counter.occurrences.find(
    ({replacedAt}) => replacedAt === null || serverNowMs < replacedAt,
  );
  const nextOccurrence = counter.occurrences.find(({at}) => serverNowMs < at);
  return getCountdownDisplay(occurrence!, nextOccurrence, environment);
}
