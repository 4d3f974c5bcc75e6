import {getOccurrence} from '../../lib/Domain/countdown';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../lib/Domain/durations';
import {
  formatDate,
  formatDateTime,
  formatOccurrence,
  formatRelativeDate,
  formatShortDate,
  formatTime,
  formatTimeAgo,
  formatZoneCity,
} from '../../lib/Helpers/dateTimeHelper';
import {createLocale} from './localeBuilder';

const NOW_MS = Date.parse('2027-01-11T09:41:00Z');
const locale = createLocale();

describe('formatDate', () => {
  test.each([
    ['en-US', 'Apr 16, 2027'],
    ['en-GB', '16 Apr 2027'],
    ['de-DE', '16. Apr. 2027'],
  ])('follows %s', (languageTag, expected) => {
    expect(
      formatDate('2027-04-16', createLocale({languageTag}), 'dayMonthYear'),
    ).toBe(expected);
  });

  test('names Gregorian months in a locale that prefers another calendar', () => {
    expect(
      formatDate('2027-01-11', createLocale({languageTag: 'fa-IR'}), 'month'),
    ).toBe('ژانویه');
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'keeps the calendar date in %s',
    timeZone => {
      expect(
        formatDate('2027-04-16', createLocale({timeZone}), 'dayMonth'),
      ).toBe('Apr 16');
    },
  );
});

describe('formatTime', () => {
  test.each([
    ['16:00', false, /^4:00\sPM$/],
    ['00:05', false, /^12:05\sAM$/],
    ['16:00', true, /^16:00$/],
    ['00:05', true, /^00:05$/],
  ])(
    'formats %s with uses24HourClock=%s',
    (time, uses24HourClock, expected) => {
      expect(formatTime(time, createLocale({uses24HourClock}))).toMatch(
        expected,
      );
    },
  );
});

describe('formatRelativeDate', () => {
  test.each([
    ['2027-01-10', 'Yesterday'],
    ['2027-01-11', 'Today'],
    ['2027-01-12', 'Tomorrow'],
    ['2027-02-22', 'Mon, Feb 22'],
    ['2028-02-22', 'Tue, Feb 22, 2028'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatRelativeDate(date, NOW_MS, locale)).toBe(expected);
  });

  test("takes today from the phone's zone", () => {
    expect(
      formatRelativeDate(
        '2027-01-10',
        NOW_MS,
        createLocale({timeZone: 'Pacific/Honolulu'}),
      ),
    ).toBe('Today');
  });
});

test('formatShortDate adds the year outside the current one', () => {
  expect(formatShortDate('2027-01-02', NOW_MS, locale)).toBe('Jan 2');
  expect(formatShortDate('2026-10-16', NOW_MS, locale)).toBe('Oct 16, 2026');
});

test("formatDateTime converts an instant to the phone's zone", () => {
  const tokyo = createLocale({timeZone: 'Asia/Tokyo', uses24HourClock: true});
  expect(
    formatDateTime(Date.parse('2027-01-11T16:00:00Z'), NOW_MS, tokyo),
  ).toBe('Tomorrow, 01:00');
});

test('formatOccurrence keeps the date of an all-day event in another zone', () => {
  const schedule = {
    targetLocalDateTime: '2027-02-22T00:00',
    timeZone: 'Asia/Tokyo',
    isAllDay: true,
    recurrence: null,
  };
  const losAngeles = createLocale({timeZone: 'America/Los_Angeles'});
  expect(
    formatOccurrence(schedule, getOccurrence(schedule, 0), NOW_MS, losAngeles),
  ).toBe('Mon, Feb 22');
});

test.each([
  [-5 * MINUTE_MS, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [MINUTE_MS, '1 min ago'],
  [2 * HOUR_MS, '2 h ago'],
  [DAY_MS, 'yesterday'],
  [DAY_MS + 10 * HOUR_MS, '2 days ago'],
  [7 * DAY_MS, 'Jan 4'],
])('formatTimeAgo formats %i ms as "%s"', (elapsedMs, expected) => {
  expect(formatTimeAgo(NOW_MS - elapsedMs, NOW_MS, locale)).toBe(expected);
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['Europe/Lisbon', 'Lisbon'],
  ['UTC', 'UTC'],
])('formatZoneCity formats %s as %s', (timeZone, expected) => {
  expect(formatZoneCity(timeZone)).toBe(expected);
});
