import {DAY_MS, HOUR_MS, MINUTE_MS} from './durations';
import {FREE_HISTORY_DAYS} from './limits';

/** Interval at which `getHistoryStart` changes, and listeners must resubscribe. */
export const HISTORY_START_INTERVAL_MS = 30 * MINUTE_MS;

/**
 * Returns the earliest `at` that a device may query. The rules refuse a free
 * device's query unless all of it is inside FREE_HISTORY_DAYS, so the result
 * keeps a margin of 30 to 60 minutes for latency and clock error.
 */
export function getHistoryStart(isPro: boolean, nowMs: number): number {
  const intervalStart = nowMs - (nowMs % HISTORY_START_INTERVAL_MS);
  return isPro ? 0 : intervalStart - FREE_HISTORY_DAYS * DAY_MS + HOUR_MS;
}
