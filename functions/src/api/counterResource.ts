/** The API's representation of a counter; see Counter in docs/openapi.yaml. */
import {getCountdownStatus} from '../../../lib/Domain/countdown';
import type {
  CountdownCounter,
  Counter,
  DaysSinceCounter,
  Streak,
  UpDownCounter,
} from '../../../lib/Domain/counter';
import {
  getBestStreak,
  getElapsedDays,
  getNextMilestone,
} from '../../../lib/Domain/daysSince';
import type {Role} from '../../../lib/Domain/documents';

interface ResourceContext {
  role: Role;
  streak: Streak | null;
  nowMs: number;
  /** Overrides the zone in which a streak's days are counted. */
  timeZone?: string;
}

function getUpDownFields(counter: UpDownCounter) {
  const {value, startValue, step, min, max, target} = counter;
  return {value, startValue, step, min, max, target};
}

function getCountdownFields(counter: CountdownCounter, nowMs: number) {
  const status = getCountdownStatus(counter, nowMs);
  const remaining = status.phase === 'upcoming' ? status.remaining : null;
  return {
    value: remaining?.days ?? 0,
    status: status.phase,
    targetAt: status.occurrence.at,
    targetLocalDateTime: status.occurrence.localDateTime,
    timeZone: counter.timeZone,
    isAllDay: counter.isAllDay,
    recurrence: counter.recurrence,
    remainingMs: Math.max(0, status.occurrence.at - nowMs),
    remaining,
  };
}

function getDaysSinceFields(
  counter: DaysSinceCounter,
  {streak, nowMs, timeZone = counter.timeZone}: ResourceContext,
) {
  const days = getElapsedDays(counter.startAt, nowMs, timeZone);
  const milestone = getNextMilestone(counter, days);
  return {
    value: days,
    startAt: counter.startAt,
    timeZone,
    days,
    bestStreak: getBestStreak(streak, days),
    nextMilestone: {date: milestone.date, days: milestone.days},
  };
}

function getTypeFields(counter: Counter, context: ResourceContext) {
  switch (counter.type) {
    case 'up_down':
      return getUpDownFields(counter);
    case 'countdown':
      return getCountdownFields(counter, context.nowMs);
    case 'days_since':
      return getDaysSinceFields(counter, context);
  }
}

export function buildCounterResource(
  counter: Counter,
  context: ResourceContext,
) {
  const {id, name, type, colour, icon, version, updatedAt} = counter;
  return {
    id,
    name,
    type,
    colour,
    icon,
    role: context.role,
    ...getTypeFields(counter, context),
    version,
    updatedAt,
  };
}
