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
