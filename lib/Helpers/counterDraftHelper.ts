/** The counter form's state, which holds the fields of all three types as typed. */
import {
  COLOUR_NAMES,
  DEFAULT_BACKGROUND,
  DEFAULT_ICONS,
  type BackgroundName,
  type ColourName,
  type IconName,
} from '../Domain/appearance';
import {
  addToDate,
  getDatePart,
  getLocalDate,
  getLocalDateTime,
  getTimePart,
} from '../Domain/calendarDate';
import type {CounterSettings, CounterType, Recurrence} from '../Domain/counter';
import {DEFAULT_MILESTONES} from '../Domain/daysSince';
import {HOUR_MS} from '../Domain/durations';
import type {ReminderTime} from '../Domain/reminders';

export interface CounterDraft {
  type: CounterType;
  name: string;
  colour: ColourName;
  /** Null follows `type`. */
  icon: IconName | null;
  background: BackgroundName;
  groupId: string | null;
  reminders: ReminderTime[];

  startValue: string;
  step: string;
  min: string;
  max: string;
  target: string;

  date: string;
  time: string;
  timeZone: string;
  isAllDay: boolean;
  recurrence: Recurrence | null;

  startAt: string;
  milestones: number[];
}

export const DEFAULT_NUMBER_FIELDS = {
  startValue: '0',
  step: '1',
  min: '',
  max: '',
  target: '',
};

const DEFAULT_TIME = '12:00';
const DEFAULT_LEAD_DAYS = 7;

export function getDraftIcon({icon, type}: CounterDraft): IconName {
  return icon ?? DEFAULT_ICONS[type];
}

/** Returns the first of the colours that occur least in `usedColours`. */
export function pickLeastUsedColour(usedColours: ColourName[]): ColourName {
  const countUses = (colour: ColourName) =>
    usedColours.filter(used => used === colour).length;
  return COLOUR_NAMES.reduce((least, colour) =>
    countUses(colour) < countUses(least) ? colour : least,
  );
}

/** Noon, or a later hour when noon on `date` has already passed. */
function getDefaultTime(date: string, nowMs: number, timeZone: string): string {
  const inOneHour = getLocalDateTime(nowMs + HOUR_MS, timeZone);
  if (date !== getLocalDate(nowMs, timeZone)) {
    return DEFAULT_TIME;
  }
  if (getDatePart(inOneHour) !== date) {
    return '23:59';
  }
  const nextHour = `${getTimePart(inOneHour).slice(0, 2)}:00`;
  return nextHour > DEFAULT_TIME ? nextHour : DEFAULT_TIME;
}

/** A `date` up to today also presets the start of a days-since counter. */
export function createDraft(
  preset: {type?: CounterType; date?: string; colour: ColourName},
  nowMs: number,
  timeZone: string,
): CounterDraft {
  const today = getLocalDate(nowMs, timeZone);
  const date = preset.date ?? addToDate(today, {days: DEFAULT_LEAD_DAYS});
  return {
    type: preset.type ?? 'up_down',
    name: '',
    colour: preset.colour,
    icon: null,
    background: DEFAULT_BACKGROUND,
    groupId: null,
    reminders: [],
    ...DEFAULT_NUMBER_FIELDS,
    date,
    time: getDefaultTime(date, nowMs, timeZone),
    timeZone,
    isAllDay: false,
    recurrence: null,
    startAt: date < today ? date : today,
    milestones: DEFAULT_MILESTONES,
  };
}

/** Returns `draft` with the stored values of `settings`. */
export function fillDraft(
  draft: CounterDraft,
  settings: CounterSettings,
): CounterDraft {
  const {type, name, colour, icon, background} = settings;
  const filled = {...draft, type, name, colour, icon, background};
  switch (settings.type) {
    case 'up_down':
      return {
        ...filled,
        startValue: String(settings.startValue),
        step: String(settings.step),
        min: String(settings.min ?? ''),
        max: String(settings.max ?? ''),
        target: String(settings.target ?? ''),
      };
    case 'countdown':
      return {
        ...filled,
        date: getDatePart(settings.targetLocalDateTime),
        time: settings.isAllDay
          ? DEFAULT_TIME
          : getTimePart(settings.targetLocalDateTime),
        timeZone: settings.timeZone,
        isAllDay: settings.isAllDay,
        recurrence: settings.recurrence,
      };
    case 'days_since':
      return {
        ...filled,
        startAt: settings.startAt,
        milestones: settings.milestones,
      };
  }
}

/** Choosing a type alone is no change worth a confirmation. */
export function hasDraftChanged(
  initial: CounterDraft,
  draft: CounterDraft,
): boolean {
  return (
    JSON.stringify({...draft, type: initial.type}) !== JSON.stringify(initial)
  );
}

/** Leaves out the reminders that the draft's type cannot have. */
export function listDraftReminders(draft: CounterDraft): ReminderTime[] {
  return draft.reminders.filter(
    ({kind}) => kind === 'daily' || draft.type === 'countdown',
  );
}
