/** The counters from which fixtures/widgetSnapshot.json was built. */
import {getTargetInstant} from '../../../lib/Domain/countdown';
import type {Counter, CountdownCounter} from '../../../lib/Domain/counter';
import type {Role} from '../../../lib/Domain/documents';
import type {WidgetCounter} from '../../../lib/Domain/widgetSnapshot';
import {buildWidgetCounter} from '../../../lib/Helpers/widgetHelper';
import type {LocaleSettings} from '../../../lib/Platform/system';

const NOW_MS = Date.parse('2027-01-11T10:00Z');

const LOCALE: LocaleSettings = {
  languageTag: 'en-GB',
  timeZone: 'Europe/London',
  uses24HourClock: true,
  firstWeekday: 1,
};

const COMMON_FIELDS = {
  colour: 'rose',
  icon: 'heart',
  background: 'plain',
  ownerDeviceId: 'owner',
  memberCount: 1,
  createdAt: NOW_MS,
  deletedAt: null,
  value: 0,
  version: 7,
  updatedAt: NOW_MS,
} as const;

function createUpDownCounter(id: string): Counter {
  return {
    ...COMMON_FIELDS,
    id,
    name: 'Guests in',
    type: 'up_down',
    value: 1480,
    startValue: 0,
    step: 2,
    min: null,
    max: 1485,
    target: 1484,
  };
}

function createCountdown(
  id: string,
  overrides: Partial<CountdownCounter>,
): Counter {
  const countdown = {
    ...COMMON_FIELDS,
    id,
    name: 'Event',
    type: 'countdown' as const,
    targetLocalDateTime: '2027-02-22T16:00',
    timeZone: 'Europe/London',
    isAllDay: false,
    recurrence: null,
    scheduledAt: NOW_MS,
    ...overrides,
  };
  return {...countdown, targetAt: getTargetInstant(countdown)};
}

function buildCounter(counter: Counter, role: Role = 'owner'): WidgetCounter {
  const streak = {
    counterId: counter.id,
    best: 120,
    lastResetAt: null,
    pastStreaks: [],
  };
  return buildWidgetCounter({counter, streak}, role, NOW_MS, LOCALE);
}

export function buildFixtureCounters(): WidgetCounter[] {
  return [
    buildCounter(createUpDownCounter('tally')),
    buildCounter(createUpDownCounter('viewed-tally'), 'viewer'),
    buildCounter({
      ...COMMON_FIELDS,
      id: 'streak',
      name: 'Smoke-free',
      type: 'days_since',
      startAt: '2026-09-19',
      timeZone: 'Europe/London',
      milestones: [7, 30, 100],
    }),
    buildCounter(createCountdown('timed', {})),
    buildCounter(
      createCountdown('all-day', {
        targetLocalDateTime: '2027-03-28T00:00',
        isAllDay: true,
      }),
    ),
    buildCounter(
      createCountdown('monthly', {
        targetLocalDateTime: '2027-01-31T09:00',
        recurrence: 'monthly',
      }),
    ),
    buildCounter(
      createCountdown('weekly-all-day', {
        targetLocalDateTime: '2027-01-15T00:00',
        isAllDay: true,
        recurrence: 'weekly',
      }),
    ),
  ];
}
