/** Validation of counter settings, shared by the counter form and the server. */
import {z} from 'zod';
import {
  BACKGROUND_NAMES,
  COLOUR_NAMES,
  DEFAULT_BACKGROUND,
  DEFAULT_ICONS,
  ICON_NAMES,
} from './appearance';
import {getDatePart} from './calendarDate';
import {isSchedulable} from './countdown';
import {
  RECURRENCES,
  type CountdownSettings,
  type CounterSettings,
  type CounterType,
  type UpDownSettings,
} from './counter';
import {DEFAULT_MILESTONES, getLatestStartDate} from './daysSince';
import {
  calendarDateSchema,
  createIntegerSchema,
  createNameSchema,
  localDateTimeSchema,
  timeZoneSchema,
  valueSchema,
} from './fieldSchemas';
import {
  MAX_COUNTER_NAME_LENGTH,
  MAX_MILESTONE_DAYS,
  MAX_MILESTONES,
  MAX_STEP,
} from './limits';
import {clampValue} from './upDown';

/** Every editable field, without defaults. */
export const settingsFields = {
  name: createNameSchema(MAX_COUNTER_NAME_LENGTH),
  colour: z.enum(COLOUR_NAMES),
  icon: z.enum(ICON_NAMES),
  background: z.enum(BACKGROUND_NAMES),
  startValue: valueSchema,
  step: createIntegerSchema(1, MAX_STEP),
  min: valueSchema.nullable(),
  max: valueSchema.nullable(),
  target: valueSchema.nullable(),
  targetLocalDateTime: localDateTimeSchema,
  timeZone: timeZoneSchema,
  isAllDay: z.boolean(),
  recurrence: z.enum(RECURRENCES).nullable(),
  startAt: calendarDateSchema,
  milestones: z
    .array(createIntegerSchema(1, MAX_MILESTONE_DAYS))
    .max(MAX_MILESTONES)
    .overwrite(days => [...new Set(days)].sort((a, b) => a - b)),
};

function createSettingsSchema<Type extends CounterType>(type: Type) {
  return z.object({
    type: z.literal(type),
    name: settingsFields.name,
    colour: settingsFields.colour,
    icon: settingsFields.icon.default(DEFAULT_ICONS[type]),
    background: settingsFields.background.default(DEFAULT_BACKGROUND),
  });
}

/** Fills defaults and drops the fields of other counter types. */
export const counterSettingsSchema = z.discriminatedUnion('type', [
  createSettingsSchema('up_down').extend({
    startValue: settingsFields.startValue.default(0),
    step: settingsFields.step.default(1),
    min: settingsFields.min.default(null),
    max: settingsFields.max.default(null),
    target: settingsFields.target.default(null),
  }),
  createSettingsSchema('countdown')
    .extend({
      targetLocalDateTime: settingsFields.targetLocalDateTime,
      timeZone: settingsFields.timeZone,
      isAllDay: settingsFields.isAllDay.default(false),
      recurrence: settingsFields.recurrence.default(null),
    })
    .overwrite(settings =>
      settings.isAllDay
        ? {
            ...settings,
            targetLocalDateTime: `${getDatePart(settings.targetLocalDateTime)}T00:00`,
          }
        : settings,
    ),
  createSettingsSchema('days_since').extend({
    startAt: settingsFields.startAt,
    timeZone: settingsFields.timeZone,
    milestones: settingsFields.milestones.default(DEFAULT_MILESTONES),
  }),
]);

/** Violations of the rules that span fields or depend on the current time. */
export type SettingsProblem =
  | {field: 'max'; code: 'below_min'}
  | {field: 'startValue' | 'target'; code: 'out_of_bounds'}
  | {field: 'targetLocalDateTime'; code: 'in_past'}
  | {field: 'startAt'; code: 'in_future'};

function findUpDownProblems(settings: UpDownSettings): SettingsProblem[] {
  const {min, max} = settings;
  if (min !== null && max !== null && max < min) {
    return [{field: 'max', code: 'below_min'}];
  }
  return (['startValue', 'target'] as const)
    .filter(field => {
      const value = settings[field];
      return value !== null && clampValue(value, settings) !== value;
    })
    .map(field => ({field, code: 'out_of_bounds'}));
}

export function hasScheduleChanged(
  previous: CountdownSettings,
  next: CountdownSettings,
): boolean {
  return (
    previous.targetLocalDateTime !== next.targetLocalDateTime ||
    previous.timeZone !== next.timeZone ||
    previous.isAllDay !== next.isAllDay ||
    previous.recurrence !== next.recurrence
  );
}

/** `previous` is null for a new counter. A passed event stays valid while its schedule is unchanged. */
export function findSettingsProblems(
  settings: CounterSettings,
  previous: CounterSettings | null,
  nowMs: number,
): SettingsProblem[] {
  switch (settings.type) {
    case 'up_down':
      return findUpDownProblems(settings);
    case 'countdown': {
      const isUnchanged =
        previous?.type === 'countdown' &&
        !hasScheduleChanged(previous, settings);
      return isUnchanged || isSchedulable(settings, nowMs)
        ? []
        : [{field: 'targetLocalDateTime', code: 'in_past'}];
    }
    case 'days_since':
      return settings.startAt > getLatestStartDate(nowMs)
        ? [{field: 'startAt', code: 'in_future'}]
        : [];
  }
}
