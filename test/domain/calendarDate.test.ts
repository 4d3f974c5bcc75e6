import fc from 'fast-check';
import {DateTime, IANAZone} from 'luxon';
import {
  addToDate,
  countDaysBetween,
  getInstant,
  getLocalDateTime,
  getStartOfDay,
} from '../../lib/Domain/calendarDate';
import {
  dateArbitrary,
  PROPERTY_OPTIONS,
  readWallClock,
  searchInstant,
  zonedTimeArbitrary,
} from '../support/timeOracle';

describe('getLocalDateTime', () => {
  test('agrees with Intl across zones and offset changes', () => {
    fc.assert(
      fc.property(zonedTimeArbitrary, ({instantMs, timeZone}) => {
        expect(getLocalDateTime(instantMs, timeZone)).toBe(
          readWallClock(instantMs, timeZone),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getInstant', () => {
  test('agrees with a search of all offsets across zones and offset changes', () => {
    fc.assert(
      fc.property(zonedTimeArbitrary, ({localDateTime, timeZone}) => {
        expect(getInstant(localDateTime, timeZone)).toBe(
          searchInstant(localDateTime, timeZone),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    [
      'a half-hour gap',
      '2027-10-03T02:15',
      'Australia/Lord_Howe',
      '2027-10-02T15:45:00Z',
    ],
    [
      'a half-hour overlap',
      '2027-04-04T01:45',
      'Australia/Lord_Howe',
      '2027-04-03T14:45:00Z',
    ],
    [
      'a skipped day',
      '2011-12-30T12:00',
      'Pacific/Apia',
      '2011-12-30T22:00:00Z',
    ],
    [
      'an offset with seconds',
      '1900-01-01T12:00',
      'Europe/Paris',
      '1900-01-01T11:50:39Z',
    ],
  ])('resolves %s', (_title, localDateTime, timeZone, expected) => {
    expect(getInstant(localDateTime, timeZone)).toBe(Date.parse(expected));
  });
});

describe('a phone whose zone database lacks Europe/Kyiv', () => {
  afterEach(() => jest.restoreAllMocks());

  test('reads times with the former name', () => {
    jest
      .spyOn(IANAZone, 'isValidZone')
      .mockImplementation(name => name !== 'Europe/Kyiv');

    expect(getInstant('2023-06-12T15:00', 'Europe/Kyiv')).toBe(
      Date.parse('2023-06-12T12:00:00Z'),
    );
  });
});

describe('getStartOfDay', () => {
  test('returns 01:00 on a date without a midnight', () => {
    const startMs = getStartOfDay('2024-09-08', 'America/Santiago');

    expect(readWallClock(startMs, 'America/Santiago')).toBe('2024-09-08T01:00');
  });
});

describe('addToDate', () => {
  const countArbitrary = fc.integer({min: -40, max: 40});

  test('agrees with luxon', () => {
    const offsetArbitrary = fc.record(
      {
        days: countArbitrary,
        weeks: countArbitrary,
        months: countArbitrary,
        years: countArbitrary,
      },
      {requiredKeys: []},
    );
    fc.assert(
      fc.property(dateArbitrary, offsetArbitrary, (date, offset) => {
        expect(addToDate(date, offset)).toBe(
          DateTime.fromISO(date, {zone: 'utc'}).plus(offset).toISODate(),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is inverted by countDaysBetween', () => {
    fc.assert(
      fc.property(dateArbitrary, countArbitrary, (date, days) => {
        expect(countDaysBetween(date, addToDate(date, {days}))).toBe(days);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
