import {openBrowserPhone} from '../support/browser/browserPhone';
import {dragElement} from '../support/browser/gestures';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

test('swiping the calendar left shows the next month', async () => {
  const {page} = await openBrowserPhone({
    device: await createTestDevice(),
    nowMs: Date.parse('2027-06-07T10:00:00Z'),
  });
  await page.getByRole('tab', {name: 'Calendar'}).click();

  await dragElement(page.getByRole('button', {name: 'June 18, 2027'}), -220, 0);

  await waitUntil(async () =>
    expect(await page.getByRole('heading').allTextContents()).toContain(
      'July 2027',
    ),
  );
});

test('day columns are 44 pt apart in a 320 pt window', async () => {
  const {page} = await openBrowserPhone({
    device: await createTestDevice(),
    nowMs: Date.parse('2027-06-07T10:00:00Z'),
  });
  await page.setViewportSize({width: 320, height: 640});
  await page.getByRole('tab', {name: 'Calendar'}).click();

  const [thursday, friday] = await Promise.all(
    ['June 17, 2027', 'June 18, 2027'].map(name =>
      page.getByRole('button', {name}).boundingBox(),
    ),
  );

  expect(friday!.x - thursday!.x).toBeGreaterThanOrEqual(44);
});
