import {createEmulatorConfig} from '../../dev/emulatorClients';
import {emulatorUrls} from '../../dev/environment';
import {runBackgroundSync} from '../../lib/Services/backgroundSyncService';
import {changeValue} from '../../lib/Services/operationService';
import {addMember, createUpDownCounter} from '../support/counterBuilders';
import {getCounterView, waitForDialog} from '../support/headlessCounters';
import {startHeadlessPhone, type HeadlessPhone} from '../support/headlessPhone';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

/** Starts the phone of a member who has joined a counter for each name. */
async function startMemberPhone(...names: string[]) {
  const [owner, device] = await Promise.all([
    createTestDevice(),
    createTestDevice(),
  ]);
  const counterIds = await Promise.all(
    names.map(name => createUpDownCounter(owner, {name})),
  );
  await Promise.all(counterIds.map(id => addMember(owner, id, device)));
  const phone = await startHeadlessPhone({device});
  await waitUntil(() => counterIds.every(id => getCounterView(phone, id)));

  async function deleteCounters() {
    for (const counterId of counterIds) {
      await owner.callFunction('deleteCounter', {counterId});
    }
  }

  async function deleteCountersDuringHeadlessTask() {
    await phone.context.stores.flushStores();
    phone.stopApp();
    await deleteCounters();
    phone.goOnline();
    await runBackgroundSync(
      phone.createServices(createEmulatorConfig(emulatorUrls), device),
    );
  }

  return {phone, counterIds, deleteCounters, deleteCountersDuringHeadlessTask};
}

function getToastMessage(phone: HeadlessPhone): string | null {
  return phone.context.stores.overlays.getState().toast?.message ?? null;
}

async function relaunchApp(phone: HeadlessPhone): Promise<void> {
  await phone.restart();
  await phone.waitForSignIn();
}

test('the next launch shows a removal that the headless task saw', async () => {
  const {phone, deleteCountersDuringHeadlessTask} =
    await startMemberPhone('Laps');
  await deleteCountersDuringHeadlessTask();

  await relaunchApp(phone);

  expect(getToastMessage(phone)).toBe('Counter removed: “Laps”');
});

test('a later launch does not repeat the removal', async () => {
  const {phone, deleteCountersDuringHeadlessTask} =
    await startMemberPhone('Laps');
  await deleteCountersDuringHeadlessTask();
  await relaunchApp(phone);

  await relaunchApp(phone);

  expect(getToastMessage(phone)).toBeNull();
});

test('one toast covers several removals', async () => {
  const {phone, deleteCountersDuringHeadlessTask} = await startMemberPhone(
    'A',
    'B',
    'C',
    'D',
  );
  await deleteCountersDuringHeadlessTask();

  await relaunchApp(phone);

  expect(getToastMessage(phone)).toMatch(
    /^Counters removed: “\w”, “\w”, “\w” and 1 more$/,
  );
});

test('the next launch reports a tap that the headless task dropped', async () => {
  const {phone, counterIds, deleteCountersDuringHeadlessTask} =
    await startMemberPhone('Laps');
  phone.goOffline();
  changeValue(phone.context, counterIds[0]!, 1);
  await deleteCountersDuringHeadlessTask();

  await relaunchApp(phone);

  expect((await waitForDialog(phone)).message).toMatch(
    /^Your change to “Laps” couldn't be saved/,
  );
});

test('a launch in the background keeps a removal for the foreground', async () => {
  const {phone, deleteCountersDuringHeadlessTask} =
    await startMemberPhone('Laps');
  await deleteCountersDuringHeadlessTask();
  phone.lifecycle.setForeground(false);
  await relaunchApp(phone);
  expect(getToastMessage(phone)).toBeNull();

  phone.lifecycle.setForeground(true);

  expect(getToastMessage(phone)).toBe('Counter removed: “Laps”');
});

test('a removal in the background waits for the foreground', async () => {
  const {phone, counterIds, deleteCounters} = await startMemberPhone('Laps');
  phone.lifecycle.setForeground(false);
  await deleteCounters();
  await waitUntil(() => getCounterView(phone, counterIds[0]!) === null);
  expect(getToastMessage(phone)).toBeNull();

  phone.lifecycle.setForeground(true);

  expect(getToastMessage(phone)).toBe('Counter removed: “Laps”');
});
