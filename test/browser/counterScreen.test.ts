import {MAX_VALUE} from '../../lib/Domain/limits';
import {getPastNoon, insertEntries} from '../support/activityBuilders';
import {openBrowserPhone} from '../support/browser/browserPhone';
import {applyDeltas, createUpDownCounter} from '../support/counterBuilders';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

/** The counter's log has `entryCount` older entries, whose deltas are 1 to `entryCount`, oldest last. */
async function openCounterPage(startValue: number, entryCount: number) {
  const owner = await createTestDevice();
  const counterId = await createUpDownCounter(owner, {startValue});
  await insertEntries(
    counterId,
    owner,
    Array.from({length: entryCount}, (_, index) => ({
      at: getPastNoon(1) - index,
      delta: index + 1,
    })),
  );
  const {page} = await openBrowserPhone({device: owner});
  await page.getByRole('button', {name: /^Push-ups, /}).click();
  return {page, owner, counterId};
}

test('every digit of the lowest value is visible at 320 pt', async () => {
  const {page} = await openCounterPage(-MAX_VALUE, 0);
  await page.setViewportSize({width: 320, height: 640});
  const value = page.getByTestId('counter-value');

  expect(await value.textContent()).toBe('−999,999,999,999');
  await waitUntil(async () => {
    const textBounds = await value.evaluate(element => {
      const range = element.ownerDocument.createRange();
      range.selectNodeContents(element);
      const {left, right} = range.getBoundingClientRect();
      return {left, right, lineCount: range.getClientRects().length};
    });
    expect(textBounds.lineCount).toBe(1);
    expect(textBounds.left).toBeGreaterThanOrEqual(0);
    expect(textBounds.right).toBeLessThanOrEqual(320);
  });
});

test('+ stays in position while new entries appear below it', async () => {
  const {page} = await openCounterPage(0, 40);
  const button = page.getByRole('button', {name: 'Add 1', exact: true});
  await page.getByTestId('activity-entry').first().waitFor();
  const initialBox = await button.boundingBox();

  await button.click({clickCount: 3});
  await page.getByText('2 → 3').waitFor();

  await waitUntil(async () =>
    expect(await button.boundingBox()).toEqual(initialBox),
  );
});

test('scrolling loads the whole log while few rows stay mounted', async () => {
  const {page} = await openCounterPage(0, 200);
  const oldestEntry = page.getByText('You added 200');

  await waitUntil(async () => {
    await page
      .getByTestId('counter-list')
      .evaluate(list => (list.scrollTop = list.scrollHeight));
    return oldestEntry.isVisible();
  });

  expect(await page.getByTestId('activity-entry').count()).toBeLessThan(60);
});

test('the row being read stays in position while others tap', async () => {
  const {page, owner, counterId} = await openCounterPage(0, 100);
  const list = page.getByTestId('counter-list');
  const row = page.getByText('You added 10', {exact: true});
  await page.getByTestId('activity-entry').first().waitFor();
  await list.evaluate(element => (element.scrollTop = 1200));
  const initialBox = await row.boundingBox();

  await applyDeltas(owner, counterId, [1, 1, 1]);

  await waitUntil(() => list.evaluate(element => element.scrollTop > 1200));
  await waitUntil(async () =>
    expect(await row.boundingBox()).toEqual(initialBox),
  );
});
