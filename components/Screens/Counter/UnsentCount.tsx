import {useEffect, useState} from 'react';
import {formatCount} from '../../../lib/Helpers/numberHelper';
import {MAX_COMPACT_FONT_SCALE} from '../../../styles';
import {AppText} from '../../Controls';
import {useIsOffline, useLocale} from '../../Hooks/storeHooks';
import {useCounterSelection} from '../../Hooks/useCounterSelection';

interface Props {
  counterId: string;
}

/** On a working connection the queue empties sooner, so the count does not flicker. */
const SLOW_QUEUE_DELAY_MS = 2000;

export function UnsentCount({counterId}: Props) {
  const locale = useLocale();
  const isOffline = useIsOffline();
  const count = useCounterSelection(counterId, view => view?.pendingCount ?? 0);
  const hasPendingOps = count > 0;
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!hasPendingOps) {
      return;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_QUEUE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [hasPendingOps]);

  if (!hasPendingOps || !(isOffline || isSlow)) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      tone="onGradient"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {formatCount(count, 'unsent change', locale)}
    </AppText>
  );
}
