import {SECOND_MS} from './durations';

const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 30 * SECOND_MS;

/** Returns an exponential delay with jitter. `retryIndex` is 0 before the first retry. */
export function getBackoffDelayMs(retryIndex: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** retryIndex, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
