import {readCounter} from '../../support/admin';
import {createUpDownCounter} from '../../support/counterBuilders';
import {renderApp} from '../../support/renderApp';
import {pressControl} from '../../support/counterScreen';
import {createTestDevice} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';

async function renderPhoneWithCounter() {
  const device = await createTestDevice();
  const counterId = await createUpDownCounter(device, {name: 'Laps'});
  const phone = await renderApp({device});
  await phone.screen.findByText('Laps');
  return {device, counterId, phone};
}

test('relaunching offline, then reconnecting, keeps the identity and its counters', async () => {
  const {device, counterId, phone} = await renderPhoneWithCounter();
  phone.goOffline();

  await phone.restart();
  await pressControl(phone, 'Increase Laps');
  phone.goOnline();

  await waitUntil(async () => (await readCounter(counterId)).value === 1);
  expect(phone.deviceId).toBe(device.deviceId);
  expect(phone.network.countCalls('registerDevice')).toBe(0);
});

test('an unreachable sign-in opens on the cached counters', async () => {
  const {phone} = await renderPhoneWithCounter();
  phone.setAuthBehaviour('unreachable');

  await phone.restart({losesAuthSession: true});

  await phone.screen.findByText(/You're offline/);
  expect(phone.screen.getByText('Laps')).toBeVisible();
});

test('a reinstall with a surviving keychain brings back the counters without a name', async () => {
  const {device, phone} = await renderPhoneWithCounter();

  await phone.restart({losesStorage: true});

  expect(await phone.screen.findByText('Laps')).toBeVisible();
  expect(phone.deviceId).toBe(device.deviceId);
});
