import type {CounterType} from '../../../lib/Domain/counter';
import {getWidgetDisplay} from '../../../lib/Domain/widgetDisplay';
import {formatNumber} from '../../../lib/Helpers/numberHelper';
import {buildWidgetCounter} from '../../../lib/Helpers/widgetHelper';
import {
  useCounterEntries,
  useCounterView,
  useLocale,
} from '../../Hooks/storeHooks';
import {useNow} from '../../Hooks/useNow';
import {WidgetPreview, type WidgetPreviewContent} from './WidgetPreview';

interface Props {
  type: CounterType;
  isWide?: boolean;
}

const EXAMPLES: Record<CounterType, WidgetPreviewContent> = {
  countdown: {
    appearance: {name: 'Summer holiday', colour: 'rose', icon: 'plane'},
    display: {
      headline: [
        {text: '42', unit: 'd'},
        {text: '6', unit: 'h'},
      ],
      caption: 'Example countdown',
      progress: 0.72,
      canIncrement: false,
    },
  },
  up_down: {
    appearance: {name: 'Guests in', colour: 'navy', icon: 'door-open'},
    display: {
      headline: [{text: '148', unit: ''}],
      caption: 'Example count',
      progress: null,
      canIncrement: true,
    },
  },
  days_since: {
    appearance: {name: 'Smoke-free', colour: 'green', icon: 'seedling'},
    display: {
      headline: [{text: '87', unit: ''}],
      caption: 'Example streak',
      progress: null,
      canIncrement: false,
    },
  },
};

/** Previews the user's first counter of `type`, or an example when there is none. */
export function CounterWidgetPreview({type, isWide = false}: Props) {
  const entry = useCounterEntries().find(({counter}) => counter.type === type);
  const view = useCounterView(entry?.counter.id ?? '');
  const locale = useLocale();
  const nowMs = useNow();
  if (!view) {
    return <WidgetPreview {...EXAMPLES[type]} isWide={isWide} />;
  }
  const counter = buildWidgetCounter(view, view.membership.role, nowMs, locale);
  const display = getWidgetDisplay(
    {...counter, syncedAt: nowMs},
    {
      nowMs,
      clockOffsetMs: 0,
      timeZone: locale.timeZone,
      formatNumber: value => formatNumber(value, locale),
    },
  );
  return (
    <WidgetPreview
      appearance={view.counter}
      display={display}
      isWide={isWide}
    />
  );
}
