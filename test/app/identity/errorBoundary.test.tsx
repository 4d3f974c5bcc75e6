import {allowConsoleMessage} from '../../support/consoleGuard';
import {createUpDownCounter} from '../../support/counterBuilders';
import {renderApp} from '../../support/renderApp';
import {pressControl} from '../../support/counterScreen';
import {createTestDevice} from '../../support/testDevice';

const renderError = new Error('The camera module failed');

async function renderCrashedApp() {
  allowConsoleMessage(/The camera module failed/);
  const device = await createTestDevice();
  await createUpDownCounter(device, {name: 'Laps'});
  const phone = await renderApp({device});
  phone.network.holdRequests('changeCounter');
  await pressControl(phone, 'Increase Laps');
  jest.spyOn(phone.qrScanner, 'getCameraStatus').mockImplementation(() => {
    throw renderError;
  });
  await pressControl(phone, 'Join', 'tab');
  await phone.screen.findByText('Something went wrong');
  return phone;
}

test('reports the error of a screen', async () => {
  const phone = await renderCrashedApp();

  expect(phone.crashReporter.reportedErrors).toEqual([renderError]);
});

test('restarts on Home with the unsent taps', async () => {
  const phone = await renderCrashedApp();

  await pressControl(phone, 'Restart Countalong');

  expect(
    await phone.screen.findByRole('button', {name: /^Laps, 1,/}),
  ).toBeVisible();
});
