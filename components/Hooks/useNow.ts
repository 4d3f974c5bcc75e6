import {useCallback, useSyncExternalStore} from 'react';
import {getCountdownStatus, type Schedule} from '../../lib/Domain/countdown';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../lib/Domain/durations';
import {useAppContext} from './useAppContext';

/** Returns the server-corrected time, and re-renders at each multiple of `intervalMs`. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const {ticker} = useAppContext();
  const subscribe = useCallback(
    (listener: () => void) => ticker.subscribe(intervalMs, listener),
    [ticker, intervalMs],
  );
  // One millisecond into the interval, a remaining time rounds down as it does for the rest of it.
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(ticker.getNowMs() / intervalMs) * intervalMs + 1,
  );
}

/** Ticks every second during the last hour of `schedule`, and every minute otherwise. */
export function useCountdownNow(schedule: Schedule | null): number {
  const minuteMs = useNow(MINUTE_MS);
  const status = schedule && getCountdownStatus(schedule, minuteMs);
  const isLastHour =
    status?.phase === 'upcoming' && status.occurrence.at - minuteMs < HOUR_MS;
  return useNow(isLastHour ? SECOND_MS : MINUTE_MS);
}
