/** Decides which local notifications a phone schedules, and when. */
import {addToDate, getInstant, getLocalDate} from './calendarDate';
import {
  findNotifiedOccurrence,
  findOccurrenceAfter,
  getNotificationInstant,
  MORNING_NOTIFICATION_TIME,
} from './countdown';
import type {CountdownInfo, CounterInfo, DaysSinceInfo} from './counter';
import {getElapsedDays, getNextMilestone, type Milestone} from './daysSince';
import {
  getEventNotificationId,
  type NotificationSettings,
  type Reminder,
} from './documents';
import {DAY_MS, MINUTE_MS} from './durations';
import {getReminderKey, getReminderTime} from './reminders';

/** Notifee's limit on Android, and below the 64 of iOS. */
export const MAX_TRIGGERS = 50;

export type PlannedContent =
  | {kind: 'event_reached'; occurrenceAt: number}
  | {kind: 'before_event'; occurrenceAt: number; offsetMinutes: number}
  | {kind: 'milestone'; milestone: Milestone}
  | {kind: 'daily'};

export interface PlannedNotification {
  id: string;
  counter: CounterInfo;
  content: PlannedContent;
  at: number;
}

export interface PlanInput {
  /** Muted counters are left out by the caller. */
  counters: CounterInfo[];
  reminders: Reminder[];
  settings: NotificationSettings;
  timeZone: string;
}

/** Returns the first notification of a series after an instant. */
type Series = (afterMs: number) => PlannedNotification | null;

function createEventSeries(counter: CountdownInfo): Series {
  return afterMs => {
    const occurrence = findNotifiedOccurrence(counter, afterMs);
    return (
      occurrence && {
        id: getEventNotificationId(counter.id, occurrence.at),
        counter,
        content: {kind: 'event_reached', occurrenceAt: occurrence.at},
        at: getNotificationInstant(counter, occurrence),
      }
    );
  };
}

function createBeforeEventSeries(
  counter: CountdownInfo,
  offsetMinutes: number,
): Series {
  const offsetMs = offsetMinutes * MINUTE_MS;
  return afterMs => {
    const occurrence = findNotifiedOccurrence(counter, afterMs + offsetMs);
    return (
      occurrence && {
        id: `before-${offsetMinutes}_${counter.id}_${occurrence.at}`,
        counter,
        content: {
          kind: 'before_event',
          occurrenceAt: occurrence.at,
          offsetMinutes,
        },
        at: getNotificationInstant(counter, occurrence) - offsetMs,
      }
    );
  };
}

/** The ID holds no instant, so a milestone notifies once per streak in whichever zone. */
function createMilestoneSeries(
  counter: DaysSinceInfo,
  timeZone: string,
): Series {
  function planMilestoneAfter(elapsedDays: number): PlannedNotification {
    const milestone = getNextMilestone(counter, elapsedDays);
    return {
      id: `milestone_${counter.id}_${counter.startAt}_${milestone.days}`,
      counter,
      content: {kind: 'milestone', milestone},
      at: getInstant(
        `${milestone.date}T${MORNING_NOTIFICATION_TIME}`,
        timeZone,
      ),
    };
  }

  return afterMs => {
    const elapsedDays = getElapsedDays(counter.startAt, afterMs, timeZone);
    const fromToday = planMilestoneAfter(elapsedDays - 1);
    return fromToday.at > afterMs ? fromToday : planMilestoneAfter(elapsedDays);
  };
}

/** A countdown's daily reminder ends with its last event. */
function createDailySeries(
  counter: CounterInfo,
  time: string,
  timeZone: string,
): Series {
  function planDay(date: string): PlannedNotification {
    return {
      id: `${getReminderKey({kind: 'daily', time})}_${counter.id}_${date}`,
      counter,
      content: {kind: 'daily'},
      at: getInstant(`${date}T${time}`, timeZone),
    };
  }

  return afterMs => {
    const date = getLocalDate(afterMs, timeZone);
    const today = planDay(date);
    const next =
      today.at > afterMs ? today : planDay(addToDate(date, {days: 1}));
    const hasEnded =
      counter.type === 'countdown' && !findOccurrenceAfter(counter, next.at);
    return hasEnded ? null : next;
  };
}

function listMilestoneSeries({
  counters,
  settings,
  timeZone,
}: PlanInput): Series[] {
  return (settings.milestones ? counters : []).flatMap(counter => {
    if (counter.type === 'countdown') {
      return createEventSeries(counter);
    }
    return counter.type === 'days_since'
      ? createMilestoneSeries(counter, timeZone)
      : [];
  });
}

function listReminderSeries({
  counters,
  reminders,
  settings,
  timeZone,
}: PlanInput): Series[] {
  const countersById = new Map(counters.map(counter => [counter.id, counter]));
  return (settings.reminders ? reminders : []).flatMap(reminder => {
    const counter = countersById.get(reminder.counterId);
    const time = getReminderTime(reminder);
    if (!counter || !reminder.enabled) {
      return [];
    }
    if (time.kind === 'daily') {
      return createDailySeries(counter, time.time, timeZone);
    }
    return counter.type === 'countdown'
      ? createBeforeEventSeries(counter, time.offsetMinutes)
      : [];
  });
}

interface Cursor {
  series: Series;
  next: PlannedNotification;
}

/** Returns the first notification of each series after `afterMs`, earliest first. */
function openCursors(seriesList: Series[], afterMs: number): Cursor[] {
  return seriesList
    .flatMap(series => {
      const next = series(afterMs);
      return next ? {series, next} : [];
    })
    .sort(compareCursors);
}

function compareCursors(a: Cursor, b: Cursor): number {
  return a.next.at - b.next.at;
}

/**
 * Returns at most MAX_TRIGGERS notifications after `nowMs`. Each counter's next
 * event or milestone comes first; the earliest of all others fill the rest.
 */
export function planNotifications(
  input: PlanInput,
  nowMs: number,
): PlannedNotification[] {
  const firstMilestones = openCursors(listMilestoneSeries(input), nowMs).slice(
    0,
    MAX_TRIGGERS,
  );
  const plan = firstMilestones.map(({next}) => next);
  const cursors = [
    ...firstMilestones.flatMap(({series, next}) =>
      openCursors([series], next.at),
    ),
    ...openCursors(listReminderSeries(input), nowMs),
  ];
  while (plan.length < MAX_TRIGGERS) {
    const earliest = cursors.sort(compareCursors).shift();
    if (!earliest) {
      break;
    }
    plan.push(earliest.next);
    cursors.push(...openCursors([earliest.series], earliest.next.at));
  }
  return plan;
}

/** Returns the notifications that became due in the day before `nowMs`. */
export function listRecentNotifications(
  input: PlanInput,
  nowMs: number,
): PlannedNotification[] {
  return openCursors(
    [...listMilestoneSeries(input), ...listReminderSeries(input)],
    nowMs - DAY_MS,
  )
    .map(({next}) => next)
    .filter(({at}) => at <= nowMs);
}
