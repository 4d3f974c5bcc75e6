import type {BackgroundName, ColourName, IconName} from './appearance';

export const COUNTER_TYPES = ['up_down', 'countdown', 'days_since'] as const;
export type CounterType = (typeof COUNTER_TYPES)[number];

export const RECURRENCES = ['weekly', 'monthly', 'yearly'] as const;
export type Recurrence = (typeof RECURRENCES)[number];

export interface UpDownSettings {
  type: 'up_down';
  startValue: number;
  step: number;
  min: number | null;
  max: number | null;
  target: number | null;
}

export interface CountdownSettings {
  type: 'countdown';
  /** Wall-clock time of the first occurrence in `timeZone`: `2027-06-12T15:00`. */
  targetLocalDateTime: string;
  timeZone: string;
  isAllDay: boolean;
  recurrence: Recurrence | null;
}

export interface DaysSinceSettings {
  type: 'days_since';
  /** Calendar date on which the current streak began: `2026-10-16`. */
  startAt: string;
  /** Zone in which the server counts days when the caller has none. */
  timeZone: string;
  /** Day counts, ascending. */
  milestones: number[];
}

export interface CounterAppearance {
  name: string;
  colour: ColourName;
  icon: IconName;
  background: BackgroundName;
}

/** Everything that the owner chooses in the counter form. */
export type CounterSettings = CounterAppearance &
  (UpDownSettings | CountdownSettings | DaysSinceSettings);

interface CounterBase extends CounterAppearance {
  id: string;
  ownerDeviceId: string;
  memberCount: number;
  createdAt: number;
  deletedAt: number | null;
}

export type UpDownInfo = CounterBase & UpDownSettings;
export type CountdownInfo = CounterBase &
  CountdownSettings & {
    /** Instant of the first occurrence. */
    targetAt: number;
    /** Instant at which the date was last set; the progress ring starts here. */
    scheduledAt: number;
  };
export type DaysSinceInfo = CounterBase & DaysSinceSettings;

/** A counter without the fields that every tap changes. */
export type CounterInfo = UpDownInfo | CountdownInfo | DaysSinceInfo;

export interface CounterState {
  /** Always 0 for countdown and days-since counters. */
  value: number;
  /** Increments whenever `value`, `startAt` or `type` changes. */
  version: number;
  updatedAt: number;
}

export type UpDownCounter = UpDownInfo & CounterState;
export type CountdownCounter = CountdownInfo & CounterState;
export type DaysSinceCounter = DaysSinceInfo & CounterState;

/** `counters/{id}` */
export type Counter = UpDownCounter | CountdownCounter | DaysSinceCounter;

export interface PastStreak {
  startAt: string;
  endAt: string;
  days: number;
}

/** `streaks/{counterId}`; exists for every days-since counter. */
export interface Streak {
  counterId: string;
  /** Longest finished streak, in days. */
  best: number;
  lastResetAt: number | null;
  /** Newest first, at most MAX_PAST_STREAKS. */
  pastStreaks: PastStreak[];
}
