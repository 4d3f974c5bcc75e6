import {
  getStreakBreakdown,
  isMilestoneDay,
  listTrackMilestones,
} from '../../lib/Domain/streakProgress';

const SETTINGS = {startAt: '2025-01-01', milestones: [7, 30, 100, 365]};

test.each([
  [0, [7, 30, 100, 365, 730]],
  [87, [7, 30, 100, 365, 730]],
  [400, [100, 365, 730, 1095, 1461]],
])('the track on day %d is %j', (elapsedDays, expectedDays) => {
  const track = listTrackMilestones(SETTINGS, elapsedDays);

  expect(track.map(({days}) => days)).toEqual(expectedDays);
});

test.each([
  [0, false],
  [7, true],
  [8, false],
  [730, true],
])('isMilestoneDay on day %d is %s', (elapsedDays, expected) => {
  expect(isMilestoneDay(SETTINGS, elapsedDays)).toBe(expected);
});

test.each([
  ['2025-01-01', 400, {years: 1, months: 1, days: 4}],
  ['2025-01-31', 28, {years: 0, months: 1, days: 0}],
  ['2024-02-29', 365, {years: 1, months: 0, days: 0}],
])('from %s, %d days are %j', (startAt, elapsedDays, expected) => {
  expect(getStreakBreakdown(startAt, elapsedDays)).toEqual(expected);
});
