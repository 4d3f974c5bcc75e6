import {
  changeValue,
  getSeenState,
  setValue,
} from '../../lib/Services/operationService';
import {readActivity, readCounter} from '../support/admin';
import {applyDeltas, createUpDownCounter} from '../support/counterBuilders';
import {
  getDisplayedValue,
  startPhoneWithCounter,
  waitForDialog,
  waitForEmptyQueue,
} from '../support/headlessCounters';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

async function setUpOfflinePhone() {
  const device = await createTestDevice();
  const counterId = await createUpDownCounter(device);
  const phone = await startPhoneWithCounter(counterId, {device});
  phone.goOffline();
  function queueSet(value: number) {
    setValue(
      phone.context,
      counterId,
      value,
      getSeenState(phone.context, counterId),
    );
  }
  return {device, counterId, phone, queueSet};
}

test("applies a queued set after the user's own taps without asking", async () => {
  const {phone, counterId, queueSet} = await setUpOfflinePhone();
  changeValue(phone.context, counterId, 1);
  queueSet(50);

  phone.goOnline();
  await waitForEmptyQueue(phone, counterId);

  expect(await readCounter(counterId)).toMatchObject({value: 50});
});

test("keeps another phone's value when the user declines a queued set", async () => {
  const {device, phone, counterId, queueSet} = await setUpOfflinePhone();
  queueSet(50);
  await applyDeltas(device, counterId, [7]);
  phone.goOnline();

  const dialog = await waitForDialog(phone);
  dialog.submitAnswer(false);
  await waitForEmptyQueue(phone, counterId);

  expect(dialog.title).toBe('Value changed to 7 — apply anyway?');
  expect(getDisplayedValue(phone, counterId)).toBe(7);
});

test('asks again after a restart with the question unanswered', async () => {
  const {device, phone, counterId, queueSet} = await setUpOfflinePhone();
  queueSet(50);
  await applyDeltas(device, counterId, [7]);
  phone.goOnline();
  await waitForDialog(phone);

  await phone.restart();
  (await waitForDialog(phone)).submitAnswer(true);
  await waitForEmptyQueue(phone, counterId);

  expect(await readCounter(counterId)).toMatchObject({value: 50});
});

test('does not treat its own retried set as a conflict', async () => {
  const {phone, counterId, queueSet} = await setUpOfflinePhone();
  const restoreResponses = phone.network.dropResponses('setCounter');
  queueSet(50);
  phone.goOnline();
  await waitUntil(async () => (await readCounter(counterId)).value === 50);

  restoreResponses();
  await waitForEmptyQueue(phone, counterId);

  expect((await readActivity(counterId)).map(({action}) => action)).toEqual([
    'create',
    'set',
  ]);
});

test('sends nothing for a set that is undone while offline', async () => {
  const {phone, counterId, queueSet} = await setUpOfflinePhone();
  queueSet(50);

  phone.context.stores.overlays.getState().toast?.action?.onPress();

  expect(
    phone.context.stores.counters.getRecord(counterId)?.pendingOps,
  ).toEqual([]);
});
