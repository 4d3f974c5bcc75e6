/**
 * Keeps a test from running across midnight in UTC, the zone of the test phones.
 * The emulators use the real clock, so "today" would change during the test.
 */
import {setTimeout as sleep} from 'node:timers/promises';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../../lib/Domain/durations';

/** Equals `testTimeout` in jest.config.js. */
const MARGIN_MS = 2 * MINUTE_MS;

beforeEach(async () => {
  const remainingMs = DAY_MS - (Date.now() % DAY_MS);
  if (remainingMs < MARGIN_MS) {
    await sleep(remainingMs + SECOND_MS);
  }
}, 2 * MARGIN_MS);
