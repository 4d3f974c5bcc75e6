import {LARGE_FONT_SCALE} from '../../dev/preview/phoneOptions';
import {
  openBrowserPhone,
  type BrowserPhoneOptions,
} from '../support/browser/browserPhone';
import {pressButton} from '../support/browser/gestures';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

async function openSmallPhone(options?: BrowserPhoneOptions) {
  const {page} = await openBrowserPhone({
    ...options,
    fontScale: LARGE_FONT_SCALE,
  });
  await page.setViewportSize({width: 320, height: 640});
  return page;
}

test('first launch shows the name field above its button', async () => {
  const page = await openSmallPhone();

  await waitUntil(async () => {
    const field = await page.getByRole('textbox').boundingBox();
    const button = await page
      .getByRole('button', {name: 'Start counting'})
      .boundingBox();
    expect(field!.y + field!.height).toBeLessThanOrEqual(button!.y);
  });
});

test('a date chip leaves its label on one line', async () => {
  const page = await openSmallPhone({device: await createTestDevice()});
  await pressButton(page, 'Create');

  await page.getByText('Days since').click();

  const label = await page.getByText('Started').boundingBox();
  expect(label!.width).toBeGreaterThan(2 * label!.height);
});
