import {API_KEY_PLACEHOLDER} from '../../../lib/Helpers/curlHelper';
import {pressButton, waitForText} from '../../support/browser/gestures';
import {runCurlCommand} from '../../support/shellCommand';
import {
  buyPro,
  fillField,
  installApp,
  readClipboard,
  waitForValue,
} from './journeySteps';

test('a purchase of Pro lets a script change a counter until its key is revoked', async () => {
  const phone = await installApp('Kai');
  const {page} = phone;
  await pressButton(page, 'Create');
  await fillField(page, 'Name', 'Deploys');
  await fillField(page, 'Start value', '+1,000');
  await fillField(page, 'Step', '5');
  await pressButton(page, 'Save');
  await pressButton(page, 'More');
  await pressButton(page, 'API details');
  await pressButton(page, 'Copy command');
  const template = await readClipboard(phone);

  await pressButton(page, 'API keys');
  await pressButton(page, 'New key');
  await buyPro(page);
  await fillField(page, 'Label', 'build server');
  await pressButton(page, 'Create key');
  await pressButton(page, 'Copy key');
  const apiKey = await readClipboard(phone);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  const command = template.replace(API_KEY_PLACEHOLDER, apiKey);
  expect(await runCurlCommand(command)).toMatchObject({value: 1005});
  await waitForValue(page, '1,005');
  await waitForText(page, '· API');

  await pressButton(page, 'More');
  await pressButton(page, 'API details');
  await pressButton(page, 'API keys');
  await pressButton(page, 'Revoke build server');
  await pressButton(page, 'Revoke key');
  await waitForText(page, 'Key revoked');
  expect(await runCurlCommand(command)).toMatchObject({
    error: {reason: 'invalid_api_key'},
  });
});
