/** Slow, direct implementations of the date rules that share no code with lib/Domain or luxon. */
import fc from 'fast-check';
import type {Recurrence} from '../../lib/Domain/counter';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
/** Every offset since 1980 in ZONES is a multiple of this. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

export const PROPERTY_OPTIONS = {seed: 20270111, numRuns: 300};

/** Includes half-hour changes, changes at midnight, both hemispheres and both sides of the date line. */
const ZONES = [
  'UTC',
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'America/Los_Angeles',
  'America/St_Johns',
  'America/Santiago',
  'America/Havana',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Swedish writes dates and times in ISO order. */
export function readWallClock(instantMs: number, timeZone: string): string {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
  formatters.set(timeZone, formatter);
  return formatter.format(instantMs).replace(' ', 'T');
}

export function shiftWallClock(localDateTime: string, durationMs: number) {
  const shiftedMs = Date.parse(`${localDateTime}Z`) + durationMs;
  return new Date(shiftedMs).toISOString().slice(0, 16);
}

/** Tries every offset, earliest instant first. A skipped time lies one hour after the time an hour before it. */
export function searchInstant(localDateTime: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${localDateTime}Z`);
  for (
    let instantMs = wallClockMs - 14 * HOUR_MS;
    instantMs <= wallClockMs + 12 * HOUR_MS;
    instantMs += OFFSET_STEP_MS
  ) {
    if (readWallClock(instantMs, timeZone) === localDateTime) {
      return instantMs;
    }
  }
  const hourBefore = shiftWallClock(localDateTime, -HOUR_MS);
  return searchInstant(hourBefore, timeZone) + HOUR_MS;
}

export function getNextDate(date: string): string {
  return shiftWallClock(`${date}T00:00`, DAY_MS).slice(0, 10);
}

/** Decides from the two dates alone whether a repeat from `startDate` falls on `date`. */
export function isRepeatDate(
  startDate: string,
  date: string,
  recurrence: Recurrence,
): boolean {
  if (recurrence === 'weekly') {
    return new Date(date).getUTCDay() === new Date(startDate).getUTCDay();
  }
  const isMonthEnd = getNextDate(date).endsWith('-01');
  const isRepeatDay =
    date.slice(8) === startDate.slice(8) ||
    (isMonthEnd && date.slice(8) < startDate.slice(8));
  return (
    isRepeatDay &&
    (recurrence === 'monthly' || date.slice(5, 7) === startDate.slice(5, 7))
  );
}

function readOffsetMs(instantMs: number, timeZone: string): number {
  return Date.parse(`${readWallClock(instantMs, timeZone)}Z`) - instantMs;
}

/** Returns the hour of the first offset change after `startMs`, or a time a year later without one. */
function findOffsetChange(startMs: number, timeZone: string): number {
  const startOffsetMs = readOffsetMs(startMs, timeZone);
  let instantMs = startMs;
  for (const stepMs of [7 * DAY_MS, DAY_MS, HOUR_MS]) {
    while (
      instantMs < startMs + 366 * DAY_MS &&
      readOffsetMs(instantMs + stepMs, timeZone) === startOffsetMs
    ) {
      instantMs += stepMs;
    }
  }
  return instantMs;
}

const zoneArbitrary = fc.constantFrom(...ZONES);

export const instantArbitrary = fc
  .integer({
    min: Date.parse('2015-01-01') / MINUTE_MS,
    max: Date.parse('2040-01-01') / MINUTE_MS,
  })
  .map(minuteIndex => minuteIndex * MINUTE_MS);

/** A zone with an instant and a wall-clock time; half of them lie within three hours of an offset change. */
export const zonedTimeArbitrary = fc
  .tuple(
    zoneArbitrary,
    instantArbitrary,
    fc.boolean(),
    fc.integer({min: -12, max: 12}),
  )
  .map(([timeZone, randomMs, isNearChange, stepCount]) => {
    const baseMs = isNearChange
      ? findOffsetChange(randomMs, timeZone)
      : randomMs;
    const shiftMs = stepCount * OFFSET_STEP_MS;
    return {
      timeZone,
      instantMs: baseMs + shiftMs,
      localDateTime: shiftWallClock(readWallClock(baseMs, timeZone), shiftMs),
    };
  });

/** Half of these dates are among the last days of a month. */
export const dateArbitrary = fc
  .oneof(
    instantArbitrary.map(instantMs => readWallClock(instantMs, 'UTC')),
    fc
      .tuple(
        fc.integer({min: 2015, max: 2040}),
        fc.constantFrom(1, 2, 3, 8, 12),
        fc.integer({min: -2, max: 0}),
      )
      .map(([year, month, day]) =>
        readWallClock(Date.UTC(year, month, day), 'UTC'),
      ),
  )
  .map(localDateTime => localDateTime.slice(0, 10));
