import type {IconName} from '../Domain/appearance';
import {DEFAULT_NUMBER_FIELDS, type CounterDraft} from './counterDraftHelper';

/** A starting point of the counter form. */
export type CounterTemplate = Partial<CounterDraft> &
  Pick<CounterDraft, 'type' | 'name' | 'colour' | 'background'> & {
    icon: IconName;
  };

export const COUNTER_TEMPLATES: CounterTemplate[] = [
  {
    name: 'Trip',
    type: 'countdown',
    icon: 'plane',
    colour: 'teal',
    background: 'mountains',
  },
  {
    name: 'Habit',
    type: 'days_since',
    icon: 'seedling',
    colour: 'green',
    background: 'blossoms',
  },
  {
    name: 'Birthday',
    type: 'countdown',
    icon: 'cake-candles',
    colour: 'violet',
    background: 'confetti',
    isAllDay: true,
    recurrence: 'yearly',
  },
  {
    name: 'Fitness challenge',
    type: 'up_down',
    icon: 'dumbbell',
    colour: 'orange',
    background: 'mountains',
    step: '10',
    min: '0',
    target: '1000',
  },
  {
    name: 'Attendance',
    type: 'up_down',
    icon: 'door-open',
    colour: 'navy',
    background: 'city',
    // No `min`: it would clamp exits that arrive before an offline door's entries.
  },
  {
    name: 'Stock',
    type: 'up_down',
    icon: 'box',
    colour: 'amber',
    background: 'plain',
    min: '0',
  },
  {
    name: 'Game score',
    type: 'up_down',
    icon: 'trophy',
    colour: 'rose',
    background: 'stars',
  },
];

/** Keeps a name that the user typed, and the chosen dates, group and reminders. */
export function applyTemplate(
  draft: CounterDraft,
  template: CounterTemplate,
): CounterDraft {
  const hasOwnName =
    draft.name.trim() !== '' &&
    !COUNTER_TEMPLATES.some(({name}) => name === draft.name);
  return {
    ...draft,
    ...DEFAULT_NUMBER_FIELDS,
    isAllDay: false,
    recurrence: null,
    ...template,
    name: hasOwnName ? draft.name : template.name,
  };
}
