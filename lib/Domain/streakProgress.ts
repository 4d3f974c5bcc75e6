import {DateTime} from 'luxon';
import {
  getNextMilestone,
  listMilestones,
  type Milestone,
  type MilestoneSettings,
} from './daysSince';

export interface StreakBreakdown {
  years: number;
  months: number;
  days: number;
}

const TRACK_LENGTH = 5;
const MAX_REACHED_IN_TRACK = 2;

/** Returns the last milestones reached, then the upcoming ones. */
export function listTrackMilestones(
  settings: MilestoneSettings,
  elapsedDays: number,
): Milestone[] {
  const track = listMilestones(settings, 1, elapsedDays).slice(
    -MAX_REACHED_IN_TRACK,
  );
  let lastDay = elapsedDays;
  while (track.length < TRACK_LENGTH) {
    const milestone = getNextMilestone(settings, lastDay);
    track.push(milestone);
    lastDay = milestone.days;
  }
  return track;
}

export function isMilestoneDay(
  settings: MilestoneSettings,
  elapsedDays: number,
): boolean {
  return getNextMilestone(settings, elapsedDays - 1).days === elapsedDays;
}

/** Splits `elapsedDays` into calendar years, months and days counted from `startAt`. */
export function getStreakBreakdown(
  startAt: string,
  elapsedDays: number,
): StreakBreakdown {
  const start = DateTime.fromISO(startAt, {zone: 'utc'});
  const {years, months, days} = start
    .plus({days: elapsedDays})
    .diff(start, ['years', 'months', 'days']);
  return {years, months, days};
}
