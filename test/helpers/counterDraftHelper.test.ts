import {
  createDraft,
  fillDraft,
  listDraftReminders,
  pickLeastUsedColour,
  type CounterDraft,
} from '../../lib/Helpers/counterDraftHelper';
import {
  applyTemplate,
  COUNTER_TEMPLATES,
} from '../../lib/Helpers/counterTemplateHelper';
import {validateDraft} from '../../lib/Helpers/draftValidationHelper';
import {createLocale} from './localeBuilder';

const NOW_MS = Date.parse('2027-01-11T15:20:00Z');
const locale = createLocale();
const BLANK_DRAFT = createDraft({colour: 'navy'}, NOW_MS, 'UTC');

function validateChanges(changes: Partial<CounterDraft>) {
  const draft = {...BLANK_DRAFT, name: 'Laps', ...changes};
  return validateDraft(draft, {previous: null, nowMs: NOW_MS, locale});
}

describe('createDraft', () => {
  test.each([
    ['Europe/London', '2027-08-14T23:15:00Z', '2027-08-15'],
    ['America/Los_Angeles', '2027-08-16T03:00:00Z', '2027-08-15'],
  ])("starts a streak on the phone's date in %s", (timeZone, now, expected) => {
    const draft = createDraft({colour: 'navy'}, Date.parse(now), timeZone);

    expect(draft.startAt).toBe(expected);
  });

  test.each([
    ['08:00', '12:00'],
    ['15:20', '16:00'],
    ['23:10', '23:59'],
  ])('at %s offers %s for an event today', (time, expected) => {
    const nowMs = Date.parse(`2027-01-11T${time}:00Z`);

    const draft = createDraft(
      {colour: 'navy', date: '2027-01-11'},
      nowMs,
      'UTC',
    );

    expect(draft.time).toBe(expected);
  });
});

describe('validateDraft', () => {
  test.each<[Partial<CounterDraft>, object]>([
    [{name: ' '}, {name: 'Enter a name'}],
    [{name: 'a'.repeat(61)}, {name: 'Use 60 characters or fewer'}],
    [{step: '0'}, {step: 'Must be from 1 to 1,000'}],
    [{step: '2.5'}, {step: 'Use a whole number, without decimals'}],
    [{min: '5', max: '4'}, {max: "Can't be below the minimum"}],
    [{min: '1', max: '9'}, {startValue: 'Must be from 1 to 9'}],
    [{max: '9', target: '10'}, {target: 'Must be 9 or less'}],
    [
      {type: 'countdown', date: '2027-01-10'},
      {date: 'Pick a date in the future'},
    ],
    [
      {type: 'countdown', date: '2027-01-11'},
      {date: 'That time has passed. Pick a later one'},
    ],
    [
      {type: 'countdown', date: '2201-01-01'},
      {date: 'Pick a year from 1900 to 2200'},
    ],
    [
      {type: 'days_since', startAt: '2027-01-12'},
      {startAt: 'Pick today or an earlier date'},
    ],
  ])('gives %j the errors %j', (changes, expected) => {
    expect(validateChanges(changes).errors).toEqual(expected);
  });

  test('ignores the fields of other types', () => {
    expect(validateChanges({type: 'countdown', step: 'x'}).errors).toEqual({});
  });

  test('gives blank number fields their defaults', () => {
    expect(validateChanges({startValue: '', step: ' '}).settings).toMatchObject(
      {
        startValue: 0,
        step: 1,
        min: null,
      },
    );
  });
});

describe.each(COUNTER_TEMPLATES)('the template $name', template => {
  const {settings, errors} = validateChanges(
    applyTemplate(BLANK_DRAFT, template),
  );

  test('can be saved unchanged', () => {
    expect(errors).toEqual({});
  });

  test('has the same settings after loading them for editing', () => {
    expect(validateChanges(fillDraft(BLANK_DRAFT, settings)).settings).toEqual(
      settings,
    );
  });
});

describe('applyTemplate', () => {
  test('gives Attendance no min that could clamp an exit', () => {
    const template = COUNTER_TEMPLATES.find(({name}) => name === 'Attendance')!;

    expect(
      validateChanges(applyTemplate(BLANK_DRAFT, template)).settings,
    ).toMatchObject({min: null});
  });

  test.each([
    ['Rome', 'Rome'],
    ['Birthday', 'Trip'],
  ])('turns the name %s into %s', (name, expected) => {
    const draft = applyTemplate({...BLANK_DRAFT, name}, COUNTER_TEMPLATES[0]!);

    expect(draft.name).toBe(expected);
  });
});

test('listDraftReminders drops event reminders from a tally', () => {
  const daily = {kind: 'daily', time: '09:00'} as const;
  const beforeEvent = {kind: 'before_event', offsetMinutes: 60} as const;

  expect(
    listDraftReminders({...BLANK_DRAFT, reminders: [beforeEvent, daily]}),
  ).toEqual([daily]);
});

test('pickLeastUsedColour skips the colours in use', () => {
  expect(pickLeastUsedColour(['navy', 'rose', 'amber'])).toBe('orange');
});
