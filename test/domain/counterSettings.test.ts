import {
  counterSettingsSchema,
  findSettingsProblems,
} from '../../lib/Domain/counterSettings';

const NOW_MS = Date.parse('2027-01-11T12:00:00Z');

const UP_DOWN = {type: 'up_down', name: 'Laps', colour: 'navy'};
const COUNTDOWN = {
  type: 'countdown',
  name: 'Wedding',
  colour: 'rose',
  targetLocalDateTime: '2027-06-12T15:00',
  timeZone: 'Europe/Rome',
};
const DAYS_SINCE = {
  type: 'days_since',
  name: 'No sugar',
  colour: 'green',
  startAt: '2026-10-16',
  timeZone: 'UTC',
};
const PASSED = {...COUNTDOWN, targetLocalDateTime: '2027-01-11T13:00'};

function findProblems(input: object, previous?: object) {
  return findSettingsProblems(
    counterSettingsSchema.parse(input),
    previous ? counterSettingsSchema.parse(previous) : null,
    NOW_MS,
  );
}

describe('counterSettingsSchema', () => {
  test('fills the defaults of an up/down counter', () => {
    expect(counterSettingsSchema.parse(UP_DOWN)).toEqual({
      ...UP_DOWN,
      icon: 'plus-minus',
      background: 'plain',
      startValue: 0,
      step: 1,
      min: null,
      max: null,
      target: null,
    });
  });

  test('drops the fields of other types', () => {
    const settings = counterSettingsSchema.parse({...COUNTDOWN, step: 5});

    expect(settings).not.toHaveProperty('step');
  });

  test('moves an all-day event to midnight', () => {
    expect(
      counterSettingsSchema.parse({...COUNTDOWN, isAllDay: true}),
    ).toMatchObject({targetLocalDateTime: '2027-06-12T00:00'});
  });

  test('sorts milestones and removes duplicates', () => {
    expect(
      counterSettingsSchema.parse({
        ...DAYS_SINCE,
        milestones: [30, 7, 30, 100],
      }),
    ).toMatchObject({milestones: [7, 30, 100]});
  });

  test.each([
    ['  Cafe\u0301 ', 'Café'],
    [`${'a'.repeat(58)}🇵🇹`, `${'a'.repeat(58)}🇵🇹`],
  ])('stores the name %j as %j', (name, expected) => {
    expect(counterSettingsSchema.parse({...UP_DOWN, name}).name).toBe(expected);
  });

  test.each([
    ['name', ' ', UP_DOWN],
    ['name', 'a'.repeat(61), UP_DOWN],
    ['name', 'two\nlines', UP_DOWN],
    ['colour', '#FF0000', UP_DOWN],
    ['step', 0, UP_DOWN],
    ['step', 1001, UP_DOWN],
    ['startValue', 1.5, UP_DOWN],
    ['max', 1e12, UP_DOWN],
    ['targetLocalDateTime', '2027-02-29T10:00', COUNTDOWN],
    ['targetLocalDateTime', '2027-06-12T24:00', COUNTDOWN],
    ['targetLocalDateTime', '2027-06-12T15:00Z', COUNTDOWN],
    ['targetLocalDateTime', '2201-01-01T00:00', COUNTDOWN],
    ['timeZone', 'Mars/Olympus', COUNTDOWN],
    ['timeZone', '+01:00', COUNTDOWN],
    ['recurrence', 'daily', COUNTDOWN],
    ['startAt', '1899-12-31', DAYS_SINCE],
    ['startAt', '2026-10-16T00:00:00Z', DAYS_SINCE],
    ['milestones', [0], DAYS_SINCE],
    ['milestones', Array.from({length: 21}, (_, i) => i + 1), DAYS_SINCE],
  ])('refuses %s = %j', (field, value, valid) => {
    const {error} = counterSettingsSchema.safeParse({...valid, [field]: value});

    expect(error?.issues[0]?.path[0]).toBe(field);
  });
});

describe('findSettingsProblems', () => {
  test.each([
    ['max', 'below_min', {...UP_DOWN, min: 5, max: 4}],
    ['startValue', 'out_of_bounds', {...UP_DOWN, min: 1}],
    ['target', 'out_of_bounds', {...UP_DOWN, max: 10, target: 11}],
    ['targetLocalDateTime', 'in_past', PASSED],
    ['startAt', 'in_future', {...DAYS_SINCE, startAt: '2027-01-13'}],
  ])('reports %s as %s', (field, code, input) => {
    expect(findProblems(input)).toEqual([{field, code}]);
  });

  test.each([
    ['equal bounds', {...UP_DOWN, min: 0, max: 0}],
    [
      'a repeating event that began in the past',
      {...PASSED, recurrence: 'yearly'},
    ],
    ['an all-day event today', {...PASSED, isAllDay: true}],
    [
      'a start date that is today in another zone',
      {...DAYS_SINCE, startAt: '2027-01-12'},
    ],
  ])('accepts %s', (_title, input) => {
    expect(findProblems(input)).toEqual([]);
  });

  test('accepts a new name for a passed event', () => {
    expect(findProblems({...PASSED, name: 'Our day'}, PASSED)).toEqual([]);
  });

  test('refuses to move a passed event within the past', () => {
    expect(findProblems({...PASSED, timeZone: 'Asia/Tokyo'}, PASSED)).toEqual([
      {field: 'targetLocalDateTime', code: 'in_past'},
    ]);
  });
});
