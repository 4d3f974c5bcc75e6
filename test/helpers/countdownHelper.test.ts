import {
  getCountdownStatus,
  getOccurrence,
  type Schedule,
} from '../../lib/Domain/countdown';
import {getCountdownFigures} from '../../lib/Helpers/countdownFigureHelper';
import {
  describeReachedEvent,
  describeRecurrence,
  describeSchedule,
} from '../../lib/Helpers/countdownHelper';
import {createSchedule} from '../support/scheduleBuilders';
import {createLocale} from './localeBuilder';

const LOCALE = createLocale({timeZone: 'Europe/Rome', uses24HourClock: true});
const ALL_DAY = {targetLocalDateTime: '2027-06-12T00:00', isAllDay: true};

describe('getCountdownFigures for 12 June, 15:00', () => {
  test.each([
    ['days', '04-30T20:41:33', '42 days, 18 hours, 18 minutes, 27 seconds'],
    [
      'weeks',
      '04-28T20:41:33',
      '6 weeks, 2 days, 18 hours, 18 minutes, 27 seconds',
    ],
    [
      'sleeps',
      '06-11T23:00:00',
      '1 sleep, 0 days, 16 hours, 00 minutes, 00 seconds',
    ],
    ['hours', '04-30T20:41:33', '1,026 hours, 18 minutes, 27 seconds'],
    ['days', '06-12T13:58:59', '1 hour, 01 minute, 01 second'],
    ['weeks', '06-12T14:47:30', '12 minutes, 30 seconds'],
    ['sleeps', '06-12T14:59:01', '59 seconds'],
  ] as const)('in %s at %s gives %s', (unit, now, expected) => {
    const schedule = createSchedule();
    const {main, details} = getCountdownFigures(
      schedule,
      getOccurrence(schedule, 0),
      unit,
      Date.parse(`2027-${now}+02:00`),
      LOCALE,
    );

    expect(
      [main, ...details].map(({text, label}) => `${text} ${label}`).join(', '),
    ).toBe(expected);
  });
});

describe('describeSchedule', () => {
  test.each<[Partial<Schedule>, string, string]>([
    [{}, 'Europe/Paris', 'Rome time'],
    [{}, 'Europe/London', '15:00 in Rome, where it happens'],
    [{}, 'Pacific/Auckland', 'Sat 15:00 in Rome, where it happens'],
    [ALL_DAY, 'Asia/Tokyo', 'Starts at midnight in Rome\nAll day'],
    [{...ALL_DAY, recurrence: 'yearly'}, 'Europe/Rome', 'All day · Every year'],
  ])('describes %j in %s as %j', (overrides, timeZone, expected) => {
    const schedule = createSchedule(overrides);

    expect(
      describeSchedule(schedule, getOccurrence(schedule, 0), {
        ...LOCALE,
        timeZone,
      }),
    ).toBe(expected);
  });
});

describe('describeReachedEvent', () => {
  test.each<[Partial<Schedule>, string, string]>([
    [{}, '06-12T15:00:30', 'Just now · Today, 15:00'],
    [{}, '06-12T17:14:00', '2 h 14 min ago · Today, 15:00'],
    [ALL_DAY, '06-12T17:14:00', 'Saturday, June 12, 2027'],
    [ALL_DAY, '06-15T08:00:00', '3 days ago · Sat, Jun 12'],
  ])('describes %j at %s as %s', (overrides, now, expected) => {
    const schedule = createSchedule(overrides);
    const nowMs = Date.parse(`2027-${now}+02:00`);
    const status = getCountdownStatus(schedule, nowMs);

    expect(describeReachedEvent(schedule, status, nowMs, LOCALE)).toBe(
      expected,
    );
  });
});

describe('describeRecurrence', () => {
  test.each([
    ['weekly', '2027-06-12', 'On Saturday'],
    ['monthly', '2027-01-31', 'On day 31, or the last day of a shorter month'],
    ['yearly', '2028-02-29', 'On Feb 29, or the day before in other years'],
  ] as const)('describes %s from %s', (recurrence, date, expected) => {
    expect(describeRecurrence(recurrence, date, LOCALE)).toBe(expected);
  });
});
