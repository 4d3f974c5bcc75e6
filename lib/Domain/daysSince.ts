import {addToDate, countDaysBetween, getLocalDate} from './calendarDate';
import type {DaysSinceSettings, PastStreak, Streak} from './counter';
import {MAX_PAST_STREAKS} from './limits';

export const DEFAULT_MILESTONES = [7, 30, 100, 365];

export type MilestoneSettings = Pick<
  DaysSinceSettings,
  'startAt' | 'milestones'
>;

export interface Milestone {
  date: string;
  days: number;
  /** Set when `date` is an anniversary of `startAt`. */
  years: number | null;
}

/** Counts calendar days in `timeZone`; never negative. */
export function getElapsedDays(
  startAt: string,
  nowMs: number,
  timeZone: string,
): number {
  return Math.max(0, countDaysBetween(startAt, getLocalDate(nowMs, timeZone)));
}

/** Returns the latest date that is "today" in any zone: tomorrow in UTC. */
export function getLatestStartDate(nowMs: number): string {
  return addToDate(getLocalDate(nowMs, 'UTC'), {days: 1});
}

function getAnniversary(startAt: string, years: number): Milestone {
  const date = addToDate(startAt, {years});
  return {date, days: countDaysBetween(startAt, date), years};
}

/**
 * Returns the first milestone or anniversary after `elapsedDays`. A milestone
 * on an anniversary's date is returned once, as the anniversary.
 */
export function getNextMilestone(
  {startAt, milestones}: MilestoneSettings,
  elapsedDays: number,
): Milestone {
  let years = Math.max(1, Math.floor(elapsedDays / 366));
  while (getAnniversary(startAt, years).days <= elapsedDays) {
    years += 1;
  }
  const anniversary = getAnniversary(startAt, years);
  const days = milestones.find(milestoneDays => milestoneDays > elapsedDays);
  return days !== undefined && days < anniversary.days
    ? {date: addToDate(startAt, {days}), days, years: null}
    : anniversary;
}

/** Lists milestones and anniversaries from day `firstDay` to day `lastDay`, inclusive. */
export function listMilestones(
  settings: MilestoneSettings,
  firstDay: number,
  lastDay: number,
): Milestone[] {
  const milestones: Milestone[] = [];
  let milestone = getNextMilestone(settings, firstDay - 1);
  while (milestone.days <= lastDay) {
    milestones.push(milestone);
    milestone = getNextMilestone(settings, milestone.days);
  }
  return milestones;
}

export function getBestStreak(
  streak: Streak | null,
  currentDays: number,
): number {
  return Math.max(streak?.best ?? 0, currentDays);
}

/** Returns `streak` after the run from `startAt` ends on `endAt`. A 0-day run is not listed. */
export function finishStreak(
  streak: Streak,
  startAt: string,
  endAt: string,
): Streak {
  const finished: PastStreak = {
    startAt,
    endAt,
    days: countDaysBetween(startAt, endAt),
  };
  if (finished.days <= 0) {
    return streak;
  }
  return {
    ...streak,
    best: Math.max(streak.best, finished.days),
    pastStreaks: [finished, ...streak.pastStreaks].slice(0, MAX_PAST_STREAKS),
  };
}
