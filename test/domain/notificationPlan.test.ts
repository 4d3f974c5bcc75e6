import fc from 'fast-check';
import {getLocalDateTime} from '../../lib/Domain/calendarDate';
import type {
  CountdownInfo,
  CounterInfo,
  DaysSinceInfo,
} from '../../lib/Domain/counter';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  type Reminder,
} from '../../lib/Domain/documents';
import {
  MAX_TRIGGERS,
  planNotifications,
  type PlanInput,
} from '../../lib/Domain/notificationPlan';
import type {ReminderTime} from '../../lib/Domain/reminders';

const NOW_MS = Date.parse('2027-01-11T12:00:00Z');

function createCountdown(overrides: Partial<CountdownInfo> = {}): CounterInfo {
  const schedule = {
    targetLocalDateTime: '2027-06-12T15:00',
    timeZone: 'UTC',
    isAllDay: false,
    recurrence: null,
  };
  return {
    id: 'event',
    type: 'countdown',
    ...schedule,
    ...overrides,
  } as CountdownInfo;
}

function createStreak(startAt: string, milestones: number[]): CounterInfo {
  return {
    id: 'streak',
    type: 'days_since',
    startAt,
    milestones,
  } as DaysSinceInfo;
}

function createReminder(counterId: string, time: ReminderTime): Reminder {
  return {
    id: 'reminder',
    counterId,
    deviceId: 'device',
    time: null,
    offsetMinutes: null,
    enabled: true,
    ...time,
  };
}

function createPlan(input: Partial<PlanInput>, nowMs = NOW_MS) {
  return planNotifications(
    {
      counters: [],
      reminders: [],
      settings: DEFAULT_NOTIFICATION_SETTINGS,
      timeZone: 'UTC',
      ...input,
    },
    nowMs,
  );
}

function listPlannedTimes(input: Partial<PlanInput>, nowMs = NOW_MS): string[] {
  return createPlan(input, nowMs)
    .map(({at}) => getLocalDateTime(at, 'UTC'))
    .sort();
}

const ALL_DAY_IN_TOKYO = createCountdown({
  targetLocalDateTime: '2027-06-12T00:00',
  timeZone: 'Asia/Tokyo',
  isAllDay: true,
});

test('counts an all-day event and its reminder from 09:00 in its zone', () => {
  const reminders = [
    createReminder('event', {kind: 'before_event', offsetMinutes: 60}),
  ];

  expect(listPlannedTimes({counters: [ALL_DAY_IN_TOKYO], reminders})).toEqual([
    '2027-06-11T23:00',
    '2027-06-12T00:00',
  ]);
});

test('keeps an all-day event planned between its midnight and 09:00', () => {
  const nowMs = Date.parse('2027-06-12T03:00:00+09:00');

  expect(listPlannedTimes({counters: [ALL_DAY_IN_TOKYO]}, nowMs)).toEqual([
    '2027-06-12T00:00',
  ]);
});

test('plans each repeat from the original date', () => {
  const counters = [
    createCountdown({
      targetLocalDateTime: '2027-01-31T09:00',
      recurrence: 'monthly',
    }),
  ];

  expect(listPlannedTimes({counters}).slice(0, 3)).toEqual([
    '2027-01-31T09:00',
    '2027-02-28T09:00',
    '2027-03-31T09:00',
  ]);
});

test('plans one notification for a milestone on an anniversary', () => {
  const times = listPlannedTimes({
    counters: [createStreak('2026-06-01', [365])],
  });

  expect(times.slice(0, 2)).toEqual(['2027-06-01T09:00', '2028-06-01T09:00']);
});

test('gives the milestone of a new streak an ID of its own, so that it notifies again', () => {
  const [first, second] = ['2027-01-08', '2027-01-10'].map(
    startAt => createPlan({counters: [createStreak(startAt, [7])]})[0]!,
  );

  expect(second!.id).not.toBe(first!.id);
});

test('gives a distant event a trigger ahead of nearer daily reminders', () => {
  const plan = createPlan({
    counters: [createCountdown()],
    reminders: [createReminder('event', {kind: 'daily', time: '08:00'})],
  });

  expect(plan).toHaveLength(MAX_TRIGGERS);
  expect(
    plan.filter(({content}) => content.kind === 'event_reached'),
  ).toHaveLength(1);
});

test('keeps the nearest events when they exceed MAX_TRIGGERS', () => {
  const counters = Array.from({length: 60}, (_, index) =>
    createCountdown({
      id: `event-${index}`,
      targetLocalDateTime: `${2090 - index}-06-12T15:00`,
    }),
  );

  expect(listPlannedTimes({counters}).at(-1)).toBe('2080-06-12T15:00');
});

test('ends the daily reminder of a countdown with its event', () => {
  const input = {
    counters: [createCountdown({targetLocalDateTime: '2027-01-13T15:00'})],
    reminders: [createReminder('event', {kind: 'daily', time: '08:00'})],
  };

  expect(listPlannedTimes(input)).toEqual([
    '2027-01-12T08:00',
    '2027-01-13T08:00',
    '2027-01-13T15:00',
  ]);
});

test.each([
  ['milestones', 'before_event'],
  ['reminders', 'event_reached'],
])('with %s switched off plans only %s', (setting, expectedKind) => {
  const plan = createPlan({
    counters: [createCountdown()],
    reminders: [
      createReminder('event', {kind: 'before_event', offsetMinutes: 60}),
    ],
    settings: {...DEFAULT_NOTIFICATION_SETTINGS, [setting]: false},
  });

  expect(plan.map(({content}) => content.kind)).toEqual([expectedKind]);
});

test('keeps a daily reminder at its wall-clock time across clock changes in any zone', () => {
  const zones = fc.constantFrom(
    'Europe/London',
    'America/New_York',
    'Australia/Lord_Howe',
    'America/Santiago',
    'Asia/Kathmandu',
  );
  fc.assert(
    fc.property(
      zones,
      fc.integer({min: NOW_MS, max: NOW_MS + 3e10}),
      (timeZone, nowMs) => {
        const reminders = [
          createReminder('streak', {kind: 'daily', time: '15:00'}),
        ];
        const plan = createPlan(
          {counters: [createStreak('2026-06-01', [])], reminders, timeZone},
          nowMs,
        );
        const times = plan
          .filter(({content}) => content.kind === 'daily')
          .map(({at}) => getLocalDateTime(at, timeZone).slice(11));
        expect(new Set(times)).toEqual(new Set(['15:00']));
      },
    ),
    {seed: 1, numRuns: 40},
  );
});
