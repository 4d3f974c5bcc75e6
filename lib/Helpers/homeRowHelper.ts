import {getCountdownStatus} from '../Domain/countdown';
import type {CountdownInfo, UpDownCounter} from '../Domain/counter';
import {getElapsedDays} from '../Domain/daysSince';
import {hasReachedTarget} from '../Domain/upDown';
import type {LocaleSettings} from '../Platform/system';
import type {CounterView} from '../Stores/counterStore';
import {
  formatShortDate,
  formatStatusDate,
  formatTimeAgo,
} from './dateTimeHelper';
import {formatCount, formatNumber} from './numberHelper';
import {
  getCountFigure,
  getRemainingFigure,
  PASSED_FIGURE,
  TODAY_FIGURE,
  type RowFigure,
} from './rowFigureHelper';

interface RowContent {
  figure: RowFigure;
  subtitle: string;
}

function describeUpDown(
  counter: UpDownCounter,
  nowMs: number,
  locale: LocaleSettings,
): string {
  if (counter.target !== null) {
    return hasReachedTarget(counter.value, counter)
      ? 'Target reached'
      : `Target ${formatNumber(counter.target, locale)}`;
  }
  const verb = counter.updatedAt === counter.createdAt ? 'Created' : 'Changed';
  return `${verb} ${formatTimeAgo(counter.updatedAt, nowMs, locale)}`;
}

function describeCountdown(
  counter: CountdownInfo,
  nowMs: number,
  locale: LocaleSettings,
): RowContent {
  const status = getCountdownStatus(counter, nowMs);
  const subtitle = formatStatusDate(counter, status, nowMs, locale);
  switch (status.phase) {
    case 'upcoming':
      return {figure: getRemainingFigure(status.remaining, locale), subtitle};
    case 'today':
      return {figure: TODAY_FIGURE, subtitle: 'All day'};
    case 'passed':
      return {figure: PASSED_FIGURE, subtitle};
  }
}

export function describeHomeRow(
  {counter, membership, pendingCount}: CounterView,
  isOffline: boolean,
  nowMs: number,
  locale: LocaleSettings,
): RowContent {
  switch (counter.type) {
    case 'countdown':
      return describeCountdown(counter, nowMs, locale);
    case 'days_since':
      return {
        figure: getCountFigure(
          getElapsedDays(counter.startAt, nowMs, locale.timeZone),
          'day',
          locale,
        ),
        subtitle: `Since ${formatShortDate(counter.startAt, nowMs, locale)}`,
      };
    case 'up_down': {
      const text = formatNumber(counter.value, locale);
      const figure = {text, description: text};
      if (membership.role === 'viewer') {
        return {figure, subtitle: 'View only'};
      }
      return isOffline && pendingCount > 0
        ? {
            figure,
            subtitle: formatCount(pendingCount, 'unsent change', locale),
          }
        : {
            figure,
            subtitle: describeUpDown(
              pendingCount > 0 ? {...counter, updatedAt: nowMs} : counter,
              nowMs,
              locale,
            ),
          };
    }
  }
}
