/** The figures of the countdown dial. */
import {
  countSleeps,
  splitDuration,
  type Occurrence,
  type Schedule,
} from '../Domain/countdown';
import {HOUR_MS, MINUTE_MS} from '../Domain/durations';
import type {LocaleSettings} from '../Platform/system';
import type {CountdownUnit} from '../Stores/preferenceStore';
import {formatNumber, pluralizeNoun} from './numberHelper';

type FigureUnit = 'week' | 'sleep' | 'day' | 'hour' | 'minute' | 'second';

export interface CountdownFigure {
  count: number;
  unit: FigureUnit;
  text: string;
  /** `unit`, in the number that `count` needs. */
  label: string;
}

export interface CountdownFigures {
  main: CountdownFigure;
  /** Smaller units, largest first. */
  details: CountdownFigure[];
}

type UnitCount = [FigureUnit, number];

const DAYS_PER_WEEK = 7;

/** Units that have reached zero drop out, except for the one that the user chose. */
function listUnitCounts(
  unit: CountdownUnit,
  remainingMs: number,
  sleepCount: number,
): [UnitCount, ...UnitCount[]] {
  const {days, hours, minutes, seconds} = splitDuration(remainingMs);
  const hour: UnitCount = ['hour', hours];
  const minute: UnitCount = ['minute', minutes];
  const second: UnitCount = ['second', seconds];
  if (remainingMs < MINUTE_MS) {
    return [second];
  }
  if (remainingMs < HOUR_MS) {
    return [minute, second];
  }
  switch (unit) {
    case 'days':
      return days > 0
        ? [['day', days], hour, minute, second]
        : [hour, minute, second];
    case 'weeks':
      return [
        ['week', Math.floor(days / DAYS_PER_WEEK)],
        ['day', days % DAYS_PER_WEEK],
        hour,
        minute,
        second,
      ];
    case 'sleeps':
      return [['sleep', sleepCount], ['day', days], hour, minute, second];
    case 'hours':
      return [['hour', Math.floor(remainingMs / HOUR_MS)], minute, second];
  }
}

export function getCountdownFigures(
  schedule: Schedule,
  occurrence: Occurrence,
  unit: CountdownUnit,
  nowMs: number,
  locale: LocaleSettings,
): CountdownFigures {
  function createFigure([figureUnit, count]: UnitCount): CountdownFigure {
    const label = pluralizeNoun(count, figureUnit);
    return {count, unit: figureUnit, text: formatNumber(count, locale), label};
  }
  const [main, ...details] = listUnitCounts(
    unit,
    Math.max(0, occurrence.at - nowMs),
    countSleeps(schedule, occurrence, nowMs, locale.timeZone),
  );
  const zero = formatNumber(0, locale);
  return {
    main: createFigure(main),
    details: details.map(createFigure).map(figure => ({
      ...figure,
      text: figure.unit === 'day' ? figure.text : figure.text.padStart(2, zero),
    })),
  };
}
