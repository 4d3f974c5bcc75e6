import type {Device} from '../../lib/Domain/documents';
import {MINUTE_MS} from '../../lib/Domain/durations';
import {runBackgroundSync} from '../../lib/Services/backgroundSyncService';
import {updateNotificationSettings} from '../../lib/Services/notificationSettingsService';
import {FAKE_PUSH_TOKEN} from '../fakes/fakePushService';
import {createEmulatorConfig} from '../../dev/emulatorClients';
import {emulatorUrls} from '../../dev/environment';
import {readDocument} from '../support/admin';
import {
  addMember,
  applyDeltas,
  createUpDownCounter,
} from '../support/counterBuilders';
import {startPhoneWithCounter} from '../support/headlessCounters';
import {processNoticesAt} from '../support/notices';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

async function setUpMember() {
  const [owner, device] = await Promise.all([
    createTestDevice(),
    createTestDevice(),
  ]);
  const counterId = await createUpDownCounter(owner);
  await addMember(owner, counterId, device);
  await processNoticesAt(counterId, Date.now());
  const phone = await startPhoneWithCounter(counterId, {device});

  async function notifyOfChange() {
    await applyDeltas(owner, counterId, [3]);
    await processNoticesAt(counterId, Date.now() + 6 * MINUTE_MS);
  }
  function fireValueMessage(value: number) {
    phone.push.fireMessage({
      notificationId: `value_${value}`,
      deviceId: device.deviceId,
      counterId,
      content: {kind: 'value_changed', value},
      createdAt: Date.now(),
    });
  }
  return {device, counterId, phone, notifyOfChange, fireValueMessage};
}

test("shows another member's change on each of the member's phones", async () => {
  const {device, counterId, phone, notifyOfChange} = await setUpMember();
  const secondPhone = await startPhoneWithCounter(counterId, {device});

  await notifyOfChange();

  const expected = [
    {counterId, kind: 'updates', title: 'Push-ups', body: 'Changed to 3'},
  ];
  await waitUntil(() => expect(phone.push.shown).toMatchObject(expected));
  await waitUntil(() => expect(secondPhone.push.shown).toMatchObject(expected));
});

test('does not repeat a message after a restart and a background fetch', async () => {
  const {phone, notifyOfChange} = await setUpMember();
  await notifyOfChange();
  await waitUntil(() => phone.push.shown.length === 1);
  await phone.context.stores.flushStores();

  await phone.restart();
  await phone.waitForSignIn();
  await phone.backgroundTasks.runTasks();

  expect(phone.push.shown).toHaveLength(1);
});

test('collects a message in the headless task while the app is closed', async () => {
  const {device, phone, notifyOfChange} = await setUpMember();
  await phone.context.stores.flushStores();
  phone.stopApp();
  await notifyOfChange();

  await runBackgroundSync(
    phone.createServices(createEmulatorConfig(emulatorUrls), device),
  );

  expect(phone.push.shown).toMatchObject([{body: 'Changed to 3'}]);
});

test('shows only the newest of a backlog of value changes', async () => {
  const {phone, fireValueMessage} = await setUpMember();

  [1, 2, 3].forEach(fireValueMessage);
  await phone.backgroundTasks.runTasks();

  expect(phone.push.shown).toMatchObject([{body: 'Changed to 3'}]);
});

test('shows no update when updates are switched off', async () => {
  const {phone, fireValueMessage} = await setUpMember();
  await waitUntil(() => phone.context.stores.account.getState().device);
  await updateNotificationSettings(phone.context, {updates: false});

  fireValueMessage(1);
  await phone.backgroundTasks.runTasks();

  expect(phone.push.shown).toEqual([]);
});

test("stores the transport's token on the device", async () => {
  const {device} = await setUpMember();

  await waitUntil(async () =>
    expect(
      await readDocument<Device>(`devices/${device.deviceId}`),
    ).toMatchObject({pushToken: FAKE_PUSH_TOKEN}),
  );
});
