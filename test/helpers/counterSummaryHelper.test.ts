import {
  summarizeCounter,
  type SummarySettings,
} from '../../lib/Helpers/counterSummaryHelper';
import {createLocale} from './localeBuilder';

const locale = createLocale({uses24HourClock: true});
const appearance = {
  name: 'Sample',
  colour: 'navy',
  icon: 'star',
  background: 'plain',
} as const;
const countdown = {
  ...appearance,
  type: 'countdown',
  targetLocalDateTime: '2027-01-21T00:00',
  timeZone: 'UTC',
  isAllDay: false,
  recurrence: null,
  scheduledAt: Date.parse('2027-01-01T00:00Z'),
} as const;

function summarizeAt(settings: SummarySettings, isoTime: string, value = 0) {
  return summarizeCounter(settings, value, Date.parse(isoTime), locale);
}

test('summarizes an upcoming countdown', () => {
  expect(summarizeAt(countdown, '2027-01-11T00:00Z')).toMatchObject({
    description: '10 days, 0 hours, 0 minutes left',
    caption: 'Thu, Jan 21, 00:00',
    progress: 0.5,
  });
});

test.each([
  [false, 'Event passed'],
  [true, 'Today'],
])(
  'summarizes an event at noon on its date with isAllDay=%s',
  (isAllDay, text) => {
    expect(
      summarizeAt({...countdown, isAllDay}, '2027-01-21T12:00Z').parts,
    ).toEqual([{text}]);
  },
);

test('captions a passed repeat with its next date', () => {
  expect(
    summarizeAt({...countdown, recurrence: 'weekly'}, '2027-01-21T12:00Z'),
  ).toMatchObject({
    description: 'Event passed',
    caption: 'Next: Thu, Jan 28, 00:00',
  });
});

test('measures a streak against its next milestone', () => {
  const streak: SummarySettings = {
    ...appearance,
    type: 'days_since',
    startAt: '2027-01-01',
    timeZone: 'UTC',
    milestones: [7, 40],
  };
  expect(summarizeAt(streak, '2027-01-11T12:00Z')).toMatchObject({
    description: '10 days',
    progress: 0.25,
  });
});

test.each([
  [200, 0.25],
  [null, null],
])('gives a tally at 50 with target %s the progress %s', (target, progress) => {
  const tally: SummarySettings = {
    ...appearance,
    type: 'up_down',
    startValue: 0,
    step: 1,
    min: null,
    max: null,
    target,
  };
  expect(summarizeAt(tally, '2027-01-11T12:00Z', 50).progress).toBe(progress);
});
