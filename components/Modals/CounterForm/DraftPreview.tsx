import type {Counter, CounterSettings} from '../../../lib/Domain/counter';
import {hasScheduleChanged} from '../../../lib/Domain/counterSettings';
import {clampValue} from '../../../lib/Domain/upDown';
import {CounterCard} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useCountdownNow} from '../../Hooks/useNow';

interface Props {
  settings: CounterSettings;
  storedCounter: Counter | null;
}

const PLACEHOLDER_NAMES = {
  up_down: 'Your counter',
  countdown: 'Your countdown',
  days_since: 'Your streak',
};

export function DraftPreview({settings, storedCounter}: Props) {
  const locale = useLocale();
  const nowMs = useCountdownNow(
    settings.type === 'countdown' ? settings : null,
  );
  const keepsSchedule =
    settings.type === 'countdown' &&
    storedCounter?.type === 'countdown' &&
    !hasScheduleChanged(storedCounter, settings);
  return (
    <CounterCard
      isCompact
      settings={{
        ...settings,
        name: settings.name || PLACEHOLDER_NAMES[settings.type],
        scheduledAt: keepsSchedule ? storedCounter.scheduledAt : undefined,
      }}
      value={
        settings.type === 'up_down'
          ? clampValue(storedCounter?.value ?? settings.startValue, settings)
          : 0
      }
      nowMs={nowMs}
      locale={locale}
    />
  );
}
