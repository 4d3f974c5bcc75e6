/** Turns a CounterDraft into settings, and the shared rules' problems into messages. */
import {getDatePart, getLocalDate} from '../Domain/calendarDate';
import type {CountdownSettings, CounterSettings} from '../Domain/counter';
import {
  counterSettingsSchema,
  findSettingsProblems,
  type SettingsProblem,
} from '../Domain/counterSettings';
import {
  MAX_COUNTER_NAME_LENGTH,
  MAX_STEP,
  MAX_YEAR,
  MIN_YEAR,
} from '../Domain/limits';
import {normalizeName} from '../Domain/names';
import type {LocaleSettings} from '../Platform/system';
import {
  DEFAULT_NUMBER_FIELDS,
  getDraftIcon,
  type CounterDraft,
} from './counterDraftHelper';
import {describeBounds, readIntegerField} from './integerFieldHelper';
import {getNameError} from './nameHelper';

export type NumberField = keyof typeof DEFAULT_NUMBER_FIELDS;

export type DraftErrors = Partial<
  Record<'name' | 'date' | 'startAt' | NumberField, string>
>;

export interface DraftResult {
  /** Holds a default in place of each unreadable number, so the preview can always show it. */
  settings: CounterSettings;
  errors: DraftErrors;
}

interface DraftContext {
  /** The stored settings; null for a new counter. */
  previous: CounterSettings | null;
  nowMs: number;
  locale: LocaleSettings;
}

const FUTURE_START_ERROR = 'Pick today or an earlier date';

/** A blank field takes its default. */
function readNumberFields(draft: CounterDraft, locale: LocaleSettings) {
  const errors: DraftErrors = {};
  function readField(field: NumberField): number | null {
    if (draft[field].trim() === '') {
      return null;
    }
    const bounds = field === 'step' ? {min: 1, max: MAX_STEP} : undefined;
    const {value, error} = readIntegerField(draft[field], locale, bounds);
    if (error) {
      errors[field] = error;
    }
    return value ?? null;
  }
  const numbers = {
    startValue: readField('startValue') ?? 0,
    step: readField('step') ?? 1,
    min: readField('min'),
    max: readField('max'),
    target: readField('target'),
  };
  return {numbers, errors};
}

function readFields(
  draft: CounterDraft,
  {previous, nowMs, locale}: DraftContext,
): DraftResult {
  const appearance = {
    name: normalizeName(draft.name),
    colour: draft.colour,
    icon: getDraftIcon(draft),
    background: draft.background,
  };
  switch (draft.type) {
    case 'up_down': {
      const {numbers, errors} = readNumberFields(draft, locale);
      return {settings: {...appearance, type: 'up_down', ...numbers}, errors};
    }
    case 'countdown':
      return {
        settings: {
          ...appearance,
          type: 'countdown',
          targetLocalDateTime: `${draft.date}T${draft.isAllDay ? '00:00' : draft.time}`,
          timeZone: draft.timeZone,
          isAllDay: draft.isAllDay,
          recurrence: draft.recurrence,
        },
        errors: {},
      };
    case 'days_since': {
      const stored = previous?.type === 'days_since' ? previous : null;
      // The server allows the latest date of any zone; the phone knows its own.
      const isMovedAhead =
        draft.startAt !== stored?.startAt &&
        draft.startAt > getLocalDate(nowMs, locale.timeZone);
      return {
        settings: {
          ...appearance,
          type: 'days_since',
          startAt: draft.startAt,
          timeZone: stored?.timeZone ?? locale.timeZone,
          milestones: draft.milestones,
        },
        errors: isMovedAhead ? {startAt: FUTURE_START_ERROR} : {},
      };
    }
  }
}

function isEventToday(settings: CountdownSettings, nowMs: number): boolean {
  const today = getLocalDate(nowMs, settings.timeZone);
  return getDatePart(settings.targetLocalDateTime) === today;
}

function describeProblem(
  problem: SettingsProblem,
  settings: CounterSettings,
  {nowMs, locale}: DraftContext,
): DraftErrors {
  switch (problem.code) {
    case 'below_min':
      return {max: "Can't be below the minimum"};
    case 'out_of_bounds':
      return settings.type === 'up_down'
        ? {[problem.field]: `Must be ${describeBounds(settings, locale)}`}
        : {};
    case 'in_past':
      return settings.type === 'countdown' && isEventToday(settings, nowMs)
        ? {date: 'That time has passed. Pick a later one'}
        : {date: 'Pick a date in the future'};
    case 'in_future':
      return {startAt: FUTURE_START_ERROR};
  }
}

/** Covers the schema's rules for the fields that come from pickers. */
function findPickerErrors(settings: CounterSettings): DraftErrors {
  const issues = counterSettingsSchema.safeParse(settings).error?.issues ?? [];
  const fields = issues.map(({path}) => path[0]);
  const yearError = `Pick a year from ${MIN_YEAR} to ${MAX_YEAR}`;
  return {
    ...(fields.includes('targetLocalDateTime') && {date: yearError}),
    ...(fields.includes('startAt') && {startAt: yearError}),
  };
}

export function validateDraft(
  draft: CounterDraft,
  context: DraftContext,
): DraftResult {
  const {settings, errors} = readFields(draft, context);
  const nameError = getNameError(draft.name, MAX_COUNTER_NAME_LENGTH);
  const problemErrors = findSettingsProblems(
    settings,
    context.previous,
    context.nowMs,
  ).map(problem => describeProblem(problem, settings, context));
  return {
    settings,
    errors: Object.assign(
      nameError ? {name: nameError} : {},
      ...problemErrors,
      findPickerErrors(settings),
      errors,
    ),
  };
}
