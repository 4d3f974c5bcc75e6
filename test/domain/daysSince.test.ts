import fc from 'fast-check';
import type {Streak} from '../../lib/Domain/counter';
import {
  finishStreak,
  getBestStreak,
  getElapsedDays,
  getLatestStartDate,
  getNextMilestone,
  listMilestones,
  type Milestone,
} from '../../lib/Domain/daysSince';
import {DAY_MS} from '../../lib/Domain/durations';
import {MAX_PAST_STREAKS} from '../../lib/Domain/limits';
import {
  dateArbitrary,
  getNextDate,
  isRepeatDate,
  PROPERTY_OPTIONS,
  readWallClock,
  shiftWallClock,
  zonedTimeArbitrary,
} from '../support/timeOracle';

/** Walks the calendar day by day. */
function searchMilestones(
  startAt: string,
  milestones: number[],
  lastDay: number,
): Milestone[] {
  const found: Milestone[] = [];
  let date = startAt;
  let anniversaryCount = 0;
  for (let days = 1; days <= lastDay; days += 1) {
    date = getNextDate(date);
    if (isRepeatDate(startAt, date, 'yearly')) {
      anniversaryCount += 1;
      found.push({date, days, years: anniversaryCount});
    } else if (milestones.includes(days)) {
      found.push({date, days, years: null});
    }
  }
  return found;
}

describe('getElapsedDays', () => {
  test.each([
    ['2027-03-28', '2027-03-28T22:00:00Z', 'Europe/Berlin', 1],
    ['2027-01-10', '2027-01-11T22:59:00Z', 'Europe/Berlin', 1],
    ['2027-01-10', '2027-01-11T23:00:00Z', 'Europe/Berlin', 2],
    ['2021-12-05', '2022-12-09T12:00:00Z', 'UTC', 369],
    ['2027-01-12', '2027-01-11T20:00:00Z', 'America/Los_Angeles', 0],
  ])('from %s to %s in %s is %d', (startAt, now, timeZone, expected) => {
    expect(getElapsedDays(startAt, Date.parse(now), timeZone)).toBe(expected);
  });

  test('counts calendar days, never below zero, across zones and offset changes', () => {
    const dayCountArbitrary = fc.integer({min: -3, max: 4000});
    fc.assert(
      fc.property(
        zonedTimeArbitrary,
        dayCountArbitrary,
        ({instantMs, timeZone}, dayCount) => {
          const now = readWallClock(instantMs, timeZone);
          const startAt = shiftWallClock(now, -dayCount * DAY_MS).slice(0, 10);

          expect(getElapsedDays(startAt, instantMs, timeZone)).toBe(
            Math.max(0, dayCount),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getLatestStartDate', () => {
  test('is not before today in any zone', () => {
    fc.assert(
      fc.property(zonedTimeArbitrary, ({instantMs, timeZone}) => {
        const today = readWallClock(instantMs, timeZone).slice(0, 10);

        expect(today <= getLatestStartDate(instantMs)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('milestones', () => {
  test('agree with a day-by-day search', () => {
    const milestonesArbitrary = fc
      .uniqueArray(
        fc.oneof(fc.integer({min: 1, max: 900}), fc.constantFrom(365, 366)),
      )
      .map(days => days.sort((a, b) => a - b));
    fc.assert(
      fc.property(
        dateArbitrary,
        milestonesArbitrary,
        fc.integer({min: -30, max: 800}),
        (startAt, milestones, firstDay) => {
          expect(listMilestones({startAt, milestones}, firstDay, 800)).toEqual(
            searchMilestones(startAt, milestones, 800).filter(
              ({days}) => days >= firstDay,
            ),
          );
        },
      ),
      {...PROPERTY_OPTIONS, numRuns: 100},
    );
  });

  test('continue with anniversaries after the last one', () => {
    const settings = {startAt: '2024-02-29', milestones: [7, 30]};

    expect(getNextMilestone(settings, 400)).toEqual({
      date: '2026-02-28',
      days: 730,
      years: 2,
    });
  });
});

describe('streaks', () => {
  const streak: Streak = {
    counterId: 'counter-1',
    best: 10,
    lastResetAt: null,
    pastStreaks: [],
  };

  test('show the current run as the best once it is longer', () => {
    expect([getBestStreak(streak, 9), getBestStreak(streak, 12)]).toEqual([
      10, 12,
    ]);
  });

  test('record a finished run', () => {
    expect(finishStreak(streak, '2027-01-01', '2027-01-13')).toMatchObject({
      best: 12,
      pastStreaks: [{startAt: '2027-01-01', endAt: '2027-01-13', days: 12}],
    });
  });

  test('do not record a run of 0 days', () => {
    expect(finishStreak(streak, '2027-01-01', '2027-01-01')).toEqual(streak);
  });

  test('drop the oldest run beyond MAX_PAST_STREAKS', () => {
    const run = {startAt: '2026-01-01', endAt: '2026-01-02', days: 1};
    const full = {...streak, pastStreaks: Array(MAX_PAST_STREAKS).fill(run)};

    const {pastStreaks} = finishStreak(full, '2027-01-01', '2027-01-04');

    expect(pastStreaks).toHaveLength(MAX_PAST_STREAKS);
    expect(pastStreaks[0]?.days).toBe(3);
  });
});
