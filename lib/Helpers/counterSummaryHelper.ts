import {getCountdownProgress, getCountdownStatus} from '../Domain/countdown';
import type {
  CountdownSettings,
  CounterSettings,
  CounterType,
  DaysSinceSettings,
  UpDownSettings,
} from '../Domain/counter';
import {getElapsedDays, getNextMilestone} from '../Domain/daysSince';
import {getTargetProgress} from '../Domain/upDown';
import type {LocaleSettings} from '../Platform/system';
import {formatShortDate, formatStatusDate} from './dateTimeHelper';
import {describeDurationParts, listDurationParts} from './durationHelper';
import {formatCount, formatNumber, pluralizeNoun} from './numberHelper';

export const COUNTER_TYPE_LABELS: Record<CounterType, string> = {
  up_down: 'Up / down',
  countdown: 'Countdown',
  days_since: 'Days since',
};

export interface ValuePart {
  text: string;
  unit?: string;
}

/** What a card shows of a counter at one instant. */
export interface CounterSummary {
  parts: ValuePart[];
  /** `parts` in words, for screen readers. */
  description: string;
  caption: string;
  /** 0 to 1; null for an up/down counter without a target. */
  progress: number | null;
}

/** A stored countdown has `scheduledAt`; an unsaved one starts its ring now. */
export type SummarySettings = CounterSettings & {scheduledAt?: number};

function summarizeUpDown(
  settings: UpDownSettings,
  value: number,
  locale: LocaleSettings,
): CounterSummary {
  const {target, step} = settings;
  const text = formatNumber(value, locale);
  return {
    parts: [{text}],
    description: text,
    caption:
      target === null
        ? `Counts by ${formatNumber(step, locale)}`
        : `Target ${formatNumber(target, locale)}`,
    progress: target === null ? null : getTargetProgress(value, settings),
  };
}

function summarizeCountdown(
  settings: CountdownSettings & {scheduledAt?: number},
  nowMs: number,
  locale: LocaleSettings,
): CounterSummary {
  const status = getCountdownStatus(settings, nowMs);
  const caption = formatStatusDate(settings, status, nowMs, locale);
  if (status.phase !== 'upcoming') {
    const text = status.phase === 'today' ? 'Today' : 'Event passed';
    return {
      parts: [{text}],
      description: text,
      caption: status.phase === 'today' ? 'All day' : caption,
      progress: 1,
    };
  }
  const durationParts = listDurationParts(status.remaining);
  const scheduledAt = settings.scheduledAt ?? nowMs;
  return {
    parts: durationParts.map(({count, unit}) => ({
      text: formatNumber(count, locale),
      unit,
    })),
    description: `${describeDurationParts(durationParts, locale)} left`,
    caption,
    progress: getCountdownProgress(
      {...settings, scheduledAt},
      status.occurrence,
      nowMs,
    ),
  };
}

function summarizeDaysSince(
  settings: DaysSinceSettings,
  nowMs: number,
  locale: LocaleSettings,
): CounterSummary {
  const days = getElapsedDays(settings.startAt, nowMs, locale.timeZone);
  return {
    parts: [
      {text: formatNumber(days, locale), unit: pluralizeNoun(days, 'day')},
    ],
    description: formatCount(days, 'day', locale),
    caption: `Since ${formatShortDate(settings.startAt, nowMs, locale)}`,
    progress: days / getNextMilestone(settings, days).days,
  };
}

export function summarizeCounter(
  settings: SummarySettings,
  value: number,
  nowMs: number,
  locale: LocaleSettings,
): CounterSummary {
  switch (settings.type) {
    case 'up_down':
      return summarizeUpDown(settings, value, locale);
    case 'countdown':
      return summarizeCountdown(settings, nowMs, locale);
    case 'days_since':
      return summarizeDaysSince(settings, nowMs, locale);
  }
}
