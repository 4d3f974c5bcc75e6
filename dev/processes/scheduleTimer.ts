import {setTimeout as sleep} from 'node:timers/promises';
import {HOUR_MS, SECOND_MS} from '../../lib/Domain/durations';
import {emulatorUrls} from '../environment';

/** Shorter than production's one minute, so that notifications appear while a developer watches. */
const INTERVALS_MS = {
  processDueEvents: 5 * SECOND_MS,
  resumeErasures: 30 * SECOND_MS,
  purgeExpiredData: HOUR_MS,
};

async function runRepeatedly(
  name: string,
  intervalMs: number,
  signal: AbortSignal,
) {
  while (!signal.aborted) {
    // A request fails while the emulator reloads the functions; the next one retries.
    await fetch(`${emulatorUrls.routerOrigin}/${name}`, {
      method: 'POST',
      signal,
    })
      .then(response => response.text())
      .catch(() => {});
    await sleep(intervalMs);
  }
}

/** Runs the scheduled functions, which the emulator ignores. Returns the function that stops them. */
export function startScheduleTimer(): () => void {
  const controller = new AbortController();
  for (const [name, intervalMs] of Object.entries(INTERVALS_MS)) {
    runRepeatedly(name, intervalMs, controller.signal);
  }
  return () => controller.abort();
}
