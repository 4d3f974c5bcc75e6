import {MAX_VALUE} from '../../lib/Domain/limits';
import {openBrowserPhone} from '../support/browser/browserPhone';
import {dragElement, pressButton} from '../support/browser/gestures';
import {createUpDownCounter} from '../support/counterBuilders';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

async function openHome(startValue = 0) {
  const device = await createTestDevice();
  await createUpDownCounter(device, {name: 'Laps', startValue});
  const {page} = await openBrowserPhone({device});
  const row = page.getByRole('button', {name: /^Laps,/});
  await row.waitFor();
  return {page, row};
}

test('swiping a row reveals its actions', async () => {
  const {page, row} = await openHome();
  await dragElement(row, -100, 0);
  await pressButton(page, 'Move');
  expect(await page.getByRole('dialog').getAttribute('aria-label')).toBe(
    'Choose a group',
  );
});

test('dragging a sheet down closes it', async () => {
  const {page} = await openHome();
  await pressButton(page, 'Groups');
  await pressButton(page, 'New group');
  await dragElement(page.getByRole('heading', {name: 'New group'}), 0, 160);
  await page.getByRole('heading', {name: 'Groups', exact: true}).waitFor();
  expect(await page.getByRole('dialog').count()).toBe(0);
});

test('a row shows every digit of the longest value at 320 pt', async () => {
  const {page} = await openHome(-MAX_VALUE);
  await page.setViewportSize({width: 320, height: 640});
  const getButtonBox = async (name: string) =>
    (await page.getByRole('button', {name}).boundingBox())!;
  await waitUntil(
    async () => (await getButtonBox('Increase Laps')).x < 320 - 44,
  );

  const minus = await getButtonBox('Decrease Laps');
  const plus = await getButtonBox('Increase Laps');
  const value = (await page.getByText('−999,999,999,999').boundingBox())!;
  expect(value.x).toBeGreaterThanOrEqual(minus.x + minus.width);
  expect(value.x + value.width).toBeLessThanOrEqual(plus.x);
});
