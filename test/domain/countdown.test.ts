import fc from 'fast-check';
import {
  countSleeps,
  getCountdownProgress,
  getCountdownStatus,
  getNextOccurrence,
  getNotificationInstant,
  getOccurrence,
  getRemainingTime,
  getTargetInstant,
  getViewerDate,
  isSchedulable,
  type Schedule,
} from '../../lib/Domain/countdown';
import {RECURRENCES, type Recurrence} from '../../lib/Domain/counter';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../lib/Domain/durations';
import {createSchedule} from '../support/scheduleBuilders';
import {
  dateArbitrary,
  getNextDate,
  instantArbitrary,
  isRepeatDate,
  PROPERTY_OPTIONS,
  readWallClock,
  searchInstant,
  zonedTimeArbitrary,
} from '../support/timeOracle';

function getPhase(schedule: Schedule, now: string) {
  return getCountdownStatus(schedule, Date.parse(now)).phase;
}

/** Walks the calendar day by day. */
function searchNextOccurrence(
  schedule: Schedule & {recurrence: Recurrence},
  nowMs: number,
): number {
  const {targetLocalDateTime, timeZone, recurrence} = schedule;
  const startDate = targetLocalDateTime.slice(0, 10);
  const recentDate = readWallClock(nowMs - 2 * DAY_MS, timeZone).slice(0, 10);
  let date = recentDate > startDate ? recentDate : startDate;
  for (; ; date = getNextDate(date)) {
    if (isRepeatDate(startDate, date, recurrence)) {
      const at = searchInstant(date + targetLocalDateTime.slice(10), timeZone);
      if (at > nowMs) {
        return at;
      }
    }
  }
}

describe('getTargetInstant', () => {
  test.each([
    ['2027-06-09T00:00', 'America/Chicago', '2027-06-09T05:00:00Z'],
    ['2027-03-14T02:30', 'America/New_York', '2027-03-14T07:30:00Z'],
    ['2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30:00Z'],
    ['2027-10-31T02:30', 'Europe/Berlin', '2027-10-31T00:30:00Z'],
    ['2027-06-12T15:00', 'Asia/Kolkata', '2027-06-12T09:30:00Z'],
  ])('resolves %s in %s to %s', (targetLocalDateTime, timeZone, expected) => {
    expect(getTargetInstant({targetLocalDateTime, timeZone})).toBe(
      Date.parse(expected),
    );
  });
});

describe('getNextOccurrence', () => {
  // prettier-ignore
  test.each([
    ['yearly', '2024-02-29T10:00', 'Europe/London', '2027-01-11T00:00:00Z', '2027-02-28T10:00:00Z'],
    ['yearly', '2024-02-29T10:00', 'Europe/London', '2027-03-01T00:00:00Z', '2028-02-29T10:00:00Z'],
    ['monthly', '2027-01-31T09:00', 'Europe/Paris', '2027-03-01T00:00:00Z', '2027-03-31T07:00:00Z'],
    ['weekly', '2027-03-05T18:00', 'America/Los_Angeles', '2027-03-15T00:00:00Z', '2027-03-20T01:00:00Z'],
    ['monthly', '1900-01-31T12:00', 'UTC', '2200-02-28T11:59:00Z', '2200-02-28T12:00:00Z'],
  ] as const)(
    'repeats %s from %s in %s, after %s, at %s',
    (recurrence, targetLocalDateTime, timeZone, now, expected) => {
      const schedule = {targetLocalDateTime, timeZone, recurrence};

      expect(getNextOccurrence(schedule, Date.parse(now))).toBe(
        Date.parse(expected),
      );
    },
  );

  const repeatArbitrary = fc
    .tuple(
      zonedTimeArbitrary,
      fc.option(dateArbitrary, {freq: 2}),
      fc.constantFrom(...RECURRENCES),
    )
    .map(([{localDateTime, timeZone}, date, recurrence]) => ({
      targetLocalDateTime: date
        ? date + localDateTime.slice(10)
        : localDateTime,
      timeZone,
      isAllDay: false,
      recurrence,
    }));

  test('agrees with a day-by-day search', () => {
    fc.assert(
      fc.property(repeatArbitrary, instantArbitrary, (schedule, nowMs) => {
        expect(getNextOccurrence(schedule, nowMs)).toBe(
          searchNextOccurrence(schedule, nowMs),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('moves on exactly at an occurrence', () => {
    fc.assert(
      fc.property(repeatArbitrary, fc.nat(200), (schedule, index) => {
        const {at} = getOccurrence(schedule, index);

        expect(getNextOccurrence(schedule, at - 1)).toBe(at);
        expect(getNextOccurrence(schedule, at)).toBe(
          getOccurrence(schedule, index + 1).at,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getRemainingTime', () => {
  test.each([
    ['2027-11-07T13:00:00Z', '2027-11-06T12:00:00Z', 1, 1, 0, 0],
    ['2027-12-25T00:00:00Z', '2027-12-23T12:00:00Z', 1, 12, 0, 0],
    ['2027-12-25T00:00:00Z', '2027-12-24T23:59:01Z', 0, 0, 0, 59],
  ])(
    'until %s from %s is %d d %d h %d min %d s',
    (target, now, days, hours, minutes, seconds) => {
      expect(getRemainingTime(Date.parse(target), Date.parse(now))).toEqual({
        days,
        hours,
        minutes,
        seconds,
      });
    },
  );

  test('is null at the target', () => {
    const targetAtMs = Date.parse('2027-12-25T00:00:00Z');

    expect(getRemainingTime(targetAtMs, targetAtMs)).toBeNull();
  });
});

describe('getCountdownStatus', () => {
  const timed = createSchedule({targetLocalDateTime: '2027-06-12T15:00'});
  const allDay = createSchedule({
    targetLocalDateTime: '2027-10-31T00:00',
    isAllDay: true,
  });

  test.each([
    ['2027-05-13T13:00:00Z', 'upcoming'],
    ['2027-06-12T12:59:59.999Z', 'upcoming'],
    ['2027-06-12T13:00:00Z', 'passed'],
    ['2030-01-01T00:00:00Z', 'passed'],
  ])('gives a timed event at %s the phase %s', (now, expected) => {
    expect(getPhase(timed, now)).toBe(expected);
  });

  test.each([
    ['2027-10-30T21:59:59Z', 'upcoming'],
    ['2027-10-30T22:00:00Z', 'today'],
    ['2027-10-31T22:59:59Z', 'today'],
    ['2027-10-31T23:00:00Z', 'passed'],
  ])('gives a 25-hour all-day event at %s the phase %s', (now, expected) => {
    expect(getPhase(allDay, now)).toBe(expected);
  });

  test.each([
    ['2027-06-13T12:59:59Z', 'passed'],
    ['2027-06-13T13:00:00Z', 'upcoming'],
    ['2027-06-19T13:00:00Z', 'passed'],
  ])('gives a weekly event at %s the phase %s', (now, expected) => {
    expect(getPhase({...timed, recurrence: 'weekly'}, now)).toBe(expected);
  });
});

describe('an all-day event', () => {
  const schedule = createSchedule({
    targetLocalDateTime: '2027-06-12T00:00',
    isAllDay: true,
  });
  const occurrence = getOccurrence(schedule, 0);

  test('keeps its date for a viewer in another zone', () => {
    expect(getViewerDate(schedule, occurrence, 'Pacific/Honolulu')).toBe(
      '2027-06-12',
    );
  });

  test('notifies at 09:00 in its zone', () => {
    expect(getNotificationInstant(schedule, occurrence)).toBe(
      Date.parse('2027-06-12T07:00:00Z'),
    );
  });

  test('can be scheduled until its date ends', () => {
    expect(isSchedulable(schedule, occurrence.at + DAY_MS - 1)).toBe(true);
    expect(isSchedulable(schedule, occurrence.at + DAY_MS)).toBe(false);
  });
});

describe('countSleeps', () => {
  test.each([
    ['Europe/Rome', 1],
    ['America/New_York', 0],
  ])("counts the viewer's midnights in %s", (viewerTimeZone, expected) => {
    const schedule = createSchedule({targetLocalDateTime: '2027-06-12T00:10'});
    const occurrence = getOccurrence(schedule, 0);
    const nowMs = occurrence.at - 20 * MINUTE_MS;

    expect(countSleeps(schedule, occurrence, nowMs, viewerTimeZone)).toBe(
      expected,
    );
  });
});

describe('getCountdownProgress', () => {
  const schedule = createSchedule({recurrence: 'weekly'});
  const first = getOccurrence(schedule, 0);
  const countdown = {...schedule, scheduledAt: first.at - 4 * HOUR_MS};

  test('measures the first occurrence from scheduledAt', () => {
    expect(getCountdownProgress(countdown, first, first.at - HOUR_MS)).toBe(
      0.75,
    );
  });

  test('measures a repeat from the previous occurrence', () => {
    const second = getOccurrence(schedule, 1);

    expect(
      getCountdownProgress(countdown, second, first.at + 3.5 * DAY_MS),
    ).toBe(0.5);
  });
});
