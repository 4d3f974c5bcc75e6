/** Adds colours, icons and localized captions to the widget snapshot's domain data. */
import {COUNTER_ICONS} from '../../styles/counterIcons';
import {COUNTER_SYMBOLS} from '../../styles/counterSymbols';
import {PALETTES} from '../../styles/palettes';
import type {IconName} from '../Domain/appearance';
import {getViewerDate, type Occurrence} from '../Domain/countdown';
import type {CountdownInfo} from '../Domain/counter';
import type {Role} from '../Domain/documents';
import type {CounterWithStreak} from '../Domain/pendingOp';
import {hasRole} from '../Domain/roles';
import {
  buildWidgetOccurrences,
  buildWidgetStreak,
  buildWidgetUpDown,
  type WidgetCounter,
  type WidgetIcon,
  type WidgetReading,
} from '../Domain/widgetSnapshot';
import type {LocaleSettings} from '../Platform/system';
import {formatInstantTime, formatShortDate} from './dateTimeHelper';
import {formatNumber} from './numberHelper';

/** Has no "Today" or "Tomorrow", because a widget can show the text for weeks. */
function formatEventCaption(
  counter: CountdownInfo,
  occurrence: Occurrence,
  nowMs: number,
  locale: LocaleSettings,
): string {
  const date = getViewerDate(counter, occurrence, locale.timeZone);
  const dateText = formatShortDate(date, nowMs, locale);
  return counter.isAllDay
    ? dateText
    : `${dateText}, ${formatInstantTime(occurrence.at, locale)}`;
}

function buildReading(
  {counter, streak}: CounterWithStreak,
  nowMs: number,
  locale: LocaleSettings,
): WidgetReading {
  const emptyReading = {upDown: null, streak: null, occurrences: []};
  switch (counter.type) {
    case 'up_down': {
      const {target} = counter;
      const caption =
        target === null ? '' : `Target ${formatNumber(target, locale)}`;
      return {...emptyReading, upDown: buildWidgetUpDown(counter, caption)};
    }
    case 'days_since':
      return {
        ...emptyReading,
        streak: buildWidgetStreak(counter, streak?.best ?? 0, nowMs),
      };
    case 'countdown':
      return {
        ...emptyReading,
        occurrences: buildWidgetOccurrences(counter, nowMs, occurrence =>
          formatEventCaption(counter, occurrence, nowMs, locale),
        ),
      };
  }
}

/** `nowMs` is on the server's clock. The result's `syncedAt` is the counter's last change. */
export function buildWidgetCounter(
  state: CounterWithStreak,
  role: Role,
  nowMs: number,
  locale: LocaleSettings,
): WidgetCounter {
  const {id, name, icon, colour, version, updatedAt} = state.counter;
  return {
    id,
    name,
    icon,
    baseColour: PALETTES[colour].base,
    darkColour: PALETTES[colour].dark,
    canEdit: hasRole(role, 'editor'),
    version,
    syncedAt: updatedAt,
    ...buildReading(state, nowMs, locale),
  };
}

export function getWidgetIcon(iconName: IconName): WidgetIcon {
  const [, , , , pathData] = COUNTER_ICONS[iconName].icon;
  return {
    symbolName: COUNTER_SYMBOLS[iconName],
    path: [pathData].flat().join(' '),
  };
}
