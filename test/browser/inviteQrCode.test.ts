import jsQR from 'jsqr';
import {PNG} from 'pngjs';
import {openBrowserPhone} from '../support/browser/browserPhone';
import {createUpDownCounter} from '../support/counterBuilders';
import {createTestDevice} from '../support/testDevice';

test('renders a QR code that decodes to the invite link', async () => {
  const device = await createTestDevice();
  const counterId = await createUpDownCounter(device);
  const phone = await openBrowserPhone({
    device,
    initialUrl: `countalong://counter/${counterId}`,
    deviceScaleFactor: 2,
  });
  await phone.page.getByRole('button', {name: 'Share'}).click();
  await phone.page.getByRole('button', {name: 'Copy link'}).click();

  const {data, width, height} = PNG.sync.read(await phone.page.screenshot());

  const link = await phone.control(({clipboard}) => clipboard.getText());
  expect(link).toContain('/join#');
  expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe(link);
});
