import ICAL from 'ical.js';
import {buildCalendarFile} from '../../lib/Domain/calendarFile';
import {getOccurrence, type Schedule} from '../../lib/Domain/countdown';
import {createSchedule} from '../support/scheduleBuilders';

const NOW_MS = Date.parse('2027-01-11T12:00:00Z');

function buildFile(schedule: Schedule, name = 'Wedding', nowMs = NOW_MS) {
  return buildCalendarFile({id: 'counter-1', name, schedule}, nowMs);
}

/** The parser knows no zones other than those in `file`. */
function parseEvent(file: string) {
  const calendar = new ICAL.Component(ICAL.parse(file));
  return new ICAL.Event(calendar.getFirstSubcomponent('vevent')!);
}

function listStartTimes(schedule: Schedule, count: number) {
  const iterator = parseEvent(buildFile(schedule)).iterator();
  return Array.from({length: count}, () => iterator.next().clone());
}

describe('buildCalendarFile', () => {
  test.each([
    ['Europe/Rome', '2027-06-12T13:00:00Z'],
    ['America/St_Johns', '2027-06-12T17:30:00Z'],
    ['Asia/Kathmandu', '2027-06-12T09:15:00Z'],
    ['UTC', '2027-06-12T15:00:00Z'],
  ])('starts at the target instant in %s', (timeZone, expected) => {
    const {startDate} = parseEvent(buildFile(createSchedule({timeZone})));

    expect(startDate.toUnixTime() * 1000).toBe(Date.parse(expected));
  });

  test('names the zone of a timed event', () => {
    const {startDate} = parseEvent(buildFile(createSchedule()));

    expect(startDate.zone.tzid).toBe('Europe/Rome');
  });

  test('writes an all-day event as one date without a zone', () => {
    const event = parseEvent(
      buildFile(
        createSchedule({
          targetLocalDateTime: '2027-12-31T00:00',
          isAllDay: true,
        }),
      ),
    );

    expect([event.startDate.toString(), event.endDate.toString()]).toEqual([
      '2027-12-31',
      '2028-01-01',
    ]);
  });

  test('writes no rule for a single event', () => {
    expect(parseEvent(buildFile(createSchedule())).isRecurring()).toBe(false);
  });

  test.each([
    ['weekly', '2027-03-05T18:00', 'America/Los_Angeles', 500],
    ['weekly', '2027-01-17T10:00', 'Africa/Casablanca', 200],
    ['weekly', '2027-01-17T10:00', 'Australia/Lord_Howe', 200],
    ['monthly', '2027-01-15T09:00', 'Europe/Paris', 40],
    ['monthly', '2027-01-29T09:00', 'Europe/Paris', 40],
    ['monthly', '2027-01-30T09:00', 'Europe/Paris', 40],
    ['monthly', '2027-01-31T09:00', 'Europe/Paris', 40],
    ['yearly', '2027-03-28T12:00', 'Europe/London', 10],
    ['yearly', '2028-02-29T10:00', 'Europe/London', 10],
  ] as const)(
    'repeats %s from %s in %s at the instants of the countdown',
    (recurrence, targetLocalDateTime, timeZone, count) => {
      const schedule = createSchedule({
        recurrence,
        targetLocalDateTime,
        timeZone,
      });

      const startTimes = listStartTimes(schedule, count);

      expect(startTimes.map(time => time.toUnixTime() * 1000)).toEqual(
        startTimes.map((_, index) => getOccurrence(schedule, index).at),
      );
    },
  );

  test('starts a past 29 February birthday at its next occurrence', () => {
    const schedule = createSchedule({
      targetLocalDateTime: '1996-02-29T00:00',
      isAllDay: true,
      recurrence: 'yearly',
    });

    expect(listStartTimes(schedule, 3).map(String)).toEqual([
      '2027-02-28',
      '2028-02-29',
      '2029-02-28',
    ]);
  });

  test('keeps the 30th when exported in February', () => {
    const schedule = createSchedule({
      targetLocalDateTime: '2027-01-30T00:00',
      isAllDay: true,
      recurrence: 'monthly',
    });
    const file = buildFile(schedule, 'Rent', Date.parse('2027-02-10'));
    const iterator = parseEvent(file).iterator();

    expect([1, 2, 3].map(() => iterator.next().toString())).toEqual([
      '2027-01-30',
      '2027-02-28',
      '2027-03-30',
    ]);
  });

  test.each([
    'Mia, Jon; and a \\n backslash',
    'Party\nEND:VEVENT\nBEGIN:VEVENT',
    `${'誕'.repeat(58)}🇵🇹`,
  ])('keeps the name %j as text', name => {
    expect(parseEvent(buildFile(createSchedule(), name)).summary).toBe(name);
  });

  test('folds lines at 75 bytes without splitting a code point', () => {
    const lines = buildFile(createSchedule(), '🎉'.repeat(60)).split('\r\n');

    expect(lines.filter(line => Buffer.byteLength(line) > 75)).toEqual([]);
    expect(lines.filter(line => /\p{Cs}/u.test(line))).toEqual([]);
  });

  test('supersedes an earlier export of the same counter', () => {
    const earlier = parseEvent(buildFile(createSchedule()));
    const later = parseEvent(
      buildFile(createSchedule(), 'Wedding', NOW_MS + 60_000),
    );

    expect(later.uid).toBe(earlier.uid);
    expect(later.sequence).toBeGreaterThan(earlier.sequence);
  });
});
