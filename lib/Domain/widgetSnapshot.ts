/**
 * The data that widgets and shortcuts read while no JavaScript runs. Time zones,
 * repeats, milestones and date formats are resolved here, which leaves native
 * code one subtraction per counter type. WidgetState.swift and WidgetState.kt
 * declare the same fields.
 */
import type {IconName} from './appearance';
import {
  getCountdownStatus,
  getOccurrence,
  getOccurrenceEnd,
  getResumeInstant,
  getWaitStart,
  type Occurrence,
} from './countdown';
import type {CountdownInfo, DaysSinceInfo, UpDownCounter} from './counter';
import {getElapsedDays, listMilestones} from './daysSince';
import {MAX_VALUE} from './limits';

export const WIDGET_FORMAT_VERSION = 1;

/** Widgets learn later repeats from the API. */
const OCCURRENCE_COUNT = 4;
const MILESTONE_HORIZON_DAYS = 2 * 366;

export interface WidgetUpDown {
  value: number;
  step: number;
  min: number;
  max: number;
  caption: string;
}

export interface WidgetStreak {
  startAt: string;
  best: number;
  /** Day counts of milestones and anniversaries, ascending. */
  milestoneDays: number[];
}

/** Instants are on the server's clock. */
export interface WidgetOccurrence {
  /** Start of the progress ring. */
  waitStartsAt: number;
  at: number;
  /** The widget reads "Today" from `at` until this instant, then "Event passed". */
  endsAt: number;
  /** Instant at which the next occurrence takes over; null for the last one. */
  replacedAt: number | null;
  caption: string;
}

/** Exactly one of `upDown`, `streak` and `occurrences` has content. */
export interface WidgetReading {
  upDown: WidgetUpDown | null;
  streak: WidgetStreak | null;
  occurrences: WidgetOccurrence[];
}

export interface WidgetCounter extends WidgetReading {
  id: string;
  name: string;
  icon: IconName;
  /** Gradient stops: `#1D4ED8`. */
  baseColour: string;
  darkColour: string;
  canEdit: boolean;
  version: number;
  /** Latest instant, on the phone's clock, at which the counter was known to be current. */
  syncedAt: number;
}

export interface WidgetIcon {
  /** SF Symbols name, drawn on iOS. */
  symbolName: string;
  /** SVG path data, drawn on Android. */
  path: string;
}

export interface WidgetSnapshot {
  formatVersion: typeof WIDGET_FORMAT_VERSION;
  apiOrigin: string;
  isPro: boolean;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  counters: WidgetCounter[];
  icons: Partial<Record<IconName, WidgetIcon>>;
}

export function buildWidgetUpDown(
  {value, step, min, max}: UpDownCounter,
  caption: string,
): WidgetUpDown {
  return {value, step, min: min ?? -MAX_VALUE, max: max ?? MAX_VALUE, caption};
}

export function buildWidgetStreak(
  counter: DaysSinceInfo,
  best: number,
  nowMs: number,
): WidgetStreak {
  const {startAt, timeZone} = counter;
  const lastDay =
    getElapsedDays(startAt, nowMs, timeZone) + MILESTONE_HORIZON_DAYS;
  const milestones = listMilestones(counter, 1, lastDay);
  return {startAt, best, milestoneDays: milestones.map(({days}) => days)};
}

/** Lists the occurrence shown at `nowMs` and the repeats that follow it. */
export function buildWidgetOccurrences(
  counter: CountdownInfo,
  nowMs: number,
  formatCaption: (occurrence: Occurrence) => string,
): WidgetOccurrence[] {
  const firstIndex = getCountdownStatus(counter, nowMs).occurrence.index;
  const length = counter.recurrence ? OCCURRENCE_COUNT : 1;
  return Array.from({length}, (_, offset) => {
    const occurrence = getOccurrence(counter, firstIndex + offset);
    return {
      waitStartsAt: getWaitStart(counter, occurrence),
      at: occurrence.at,
      endsAt: getOccurrenceEnd(counter, occurrence),
      replacedAt:
        offset < length - 1 ? getResumeInstant(counter, occurrence) : null,
      caption: formatCaption(occurrence),
    };
  });
}
