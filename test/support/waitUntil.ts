import {setTimeout as sleep} from 'node:timers/promises';

/** Generous, because it only elapses in a failing test. */
export const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

/**
 * Polls `check` until it neither throws nor returns false or null, and returns
 * its result. `check` can be a predicate, a look-up or a block of `expect` calls.
 */
export async function waitUntil<Result>(
  check: () => Result | Promise<Result>,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<Exclude<Result, false | null>> {
  const timeoutError = new Error(`Not true within ${timeoutMs} ms: ${check}`);
  const deadlineMs = performance.now() + timeoutMs;
  let lastError: unknown;
  do {
    try {
      const result = await check();
      if (result !== false && result !== null) {
        return result as Exclude<Result, false | null>;
      }
      lastError = timeoutError;
    } catch (error) {
      lastError = error;
    }
    await sleep(POLL_INTERVAL_MS);
  } while (performance.now() < deadlineMs);
  throw lastError;
}
