import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../lib/Domain/durations';
import {WEDDING, WEDDING_MS} from '../../support/countdownScreen';
import {createCountdown} from '../../support/counterBuilders';
import {renderApp} from '../../support/renderApp';
import {createTestDevice} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';
import {findRow, queryRow} from './homeQueries';

/** Returns a function that reads the label of the countdown's row. */
async function renderRow(
  nowMs: number,
  overrides: Parameters<typeof createCountdown>[1] = {},
) {
  const device = await createTestDevice();
  await createCountdown(device, {...WEDDING, ...overrides});
  const phone = await renderApp({device, nowMs});
  await findRow(phone, 'Wedding');
  return (): string => queryRow(phone, 'Wedding')?.props.accessibilityLabel;
}

test('shows days, hours and minutes', async () => {
  const readLabel = await renderRow(WEDDING_MS - 3 * DAY_MS - 2.5 * HOUR_MS);

  expect(readLabel()).toMatch(/^Wedding, 3 days, 2 hours, 2\d minutes left/);
});

test('ticks in minutes and seconds during the last hour', async () => {
  const readLabel = await renderRow(WEDDING_MS - 30 * MINUTE_MS);
  const initialLabel = readLabel();

  await waitUntil(() => readLabel() !== initialLabel);

  expect(readLabel()).toMatch(/^Wedding, 2\d minutes, \d+ seconds? left/);
});

test('shows "Event passed" with the next date of a repeat', async () => {
  const readLabel = await renderRow(WEDDING_MS + HOUR_MS, {
    recurrence: 'weekly',
  });

  expect(readLabel()).toMatch(/^Wedding, Event passed, Next: \w+, Jun 19, /);
});
