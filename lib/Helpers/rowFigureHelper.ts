import type {RemainingTime} from '../Domain/countdown';
import type {LocaleSettings} from '../Platform/system';
import {
  describeDurationParts,
  formatDurationParts,
  listDurationParts,
} from './durationHelper';
import {formatCount, formatNumber, pluralizeNoun} from './numberHelper';

/** The figure at the end of a counter's row. */
export interface RowFigure {
  text: string;
  caption?: string;
  /** `text` and `caption` in words, for screen readers. */
  description: string;
  /** Draws a phrase in place of a large number. */
  isMuted?: boolean;
}

export const TODAY_FIGURE: RowFigure = {text: 'Today', description: 'Today'};
export const PASSED_FIGURE: RowFigure = {
  text: 'Event passed',
  description: 'Event passed',
  isMuted: true,
};

/** `95d` above `2h 49m left` */
export function getRemainingFigure(
  remaining: RemainingTime,
  locale: LocaleSettings,
): RowFigure {
  const parts = listDurationParts(remaining);
  const [largestPart, ...smallerParts] = parts;
  return {
    text: formatDurationParts([largestPart], locale),
    caption: `${formatDurationParts(smallerParts, locale)} left`,
    description: `${describeDurationParts(parts, locale)} left`,
  };
}

/** `87` above `days` */
export function getCountFigure(
  count: number,
  singular: string,
  locale: LocaleSettings,
): RowFigure {
  return {
    text: formatNumber(count, locale),
    caption: pluralizeNoun(count, singular),
    description: formatCount(count, singular, locale),
  };
}
