import {timeZoneSchema} from '../../lib/Domain/fieldSchemas';
import {
  formatZoneOffset,
  searchTimeZones,
  suggestTimeZones,
} from '../../lib/Helpers/timeZoneHelper';

describe('searchTimeZones', () => {
  test.each([
    ['lisb', 'Europe/Lisbon'],
    ['  NEW   york ', 'America/New_York'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['zürich', 'Europe/Zurich'],
    ['Milan', 'Europe/Rome'],
    ['Paris, France', 'Europe/Paris'],
    ['india', 'Asia/Kolkata'],
    ['Calcutta', 'Asia/Kolkata'],
    ['U.K.', 'Europe/London'],
    ['las vegas', 'America/Los_Angeles'],
    ['hawaii', 'Pacific/Honolulu'],
    ['pacific time', 'America/Los_Angeles'],
    ['EST', 'America/New_York'],
    ['utc', 'UTC'],
    ['Asia/Tokyo', 'Asia/Tokyo'],
    ["st john's", 'America/St_Johns'],
  ])('ranks first for %j the zone %s', (query, expected) => {
    expect(searchTimeZones(query)[0]?.timeZone).toBe(expected);
  });

  test('names the city that matched', () => {
    expect(searchTimeZones('milan')[0]).toMatchObject({
      city: 'Milan',
      description: 'Italy · Rome time',
    });
  });

  test('finds nothing for an unknown place', () => {
    expect(searchTimeZones('Atlantis')).toEqual([]);
  });

  test('returns only zones that the server accepts', () => {
    const refused = [...'abcdefghijklmnopqrstuvwxyz']
      .flatMap(letter => searchTimeZones(letter))
      .filter(({timeZone}) => !timeZoneSchema.safeParse(timeZone).success);

    expect(refused).toEqual([]);
  });
});

describe('suggestTimeZones', () => {
  test('lists a pinned zone first and once', () => {
    const zones = suggestTimeZones(['Asia/Tokyo', 'Asia/Tokyo']).map(
      ({timeZone}) => timeZone,
    );

    expect(zones.lastIndexOf('Asia/Tokyo')).toBe(0);
  });
});

describe('formatZoneOffset', () => {
  test.each([
    ['Europe/London', '2027-01-15', 'GMT'],
    ['Europe/London', '2027-07-15', 'GMT+1'],
    ['America/St_Johns', '2027-01-15', 'GMT−3:30'],
  ])('formats %s on %s as %s', (timeZone, date, expected) => {
    expect(formatZoneOffset(timeZone, Date.parse(date))).toBe(expected);
  });
});
