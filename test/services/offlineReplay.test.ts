import {MAX_SEND_TRIES} from '../../lib/Domain/limits';
import {
  changeValue,
  getSeenState,
  setValue,
} from '../../lib/Services/operationService';
import {readActivity} from '../support/admin';
import {applyDeltas, createUpDownCounter} from '../support/counterBuilders';
import {
  getCounterView,
  startPhoneWithCounter,
  waitForEmptyQueue,
} from '../support/headlessCounters';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

async function startPhone(max: number | null = null) {
  const device = await createTestDevice();
  const counterId = await createUpDownCounter(device, {max});
  return {
    device,
    counterId,
    phone: await startPhoneWithCounter(counterId, {device}),
  };
}

test('replays taps and a set in the order in which they were made', async () => {
  const {counterId, phone} = await startPhone();
  const {context} = phone;
  phone.goOffline();
  changeValue(context, counterId, 3);
  changeValue(context, counterId, -1);
  setValue(context, counterId, 50, getSeenState(context, counterId));
  changeValue(context, counterId, 4);

  phone.goOnline();
  await waitForEmptyQueue(phone, counterId);

  const entries = await readActivity(counterId);
  expect(entries.map(({newValue}) => newValue)).toEqual([0, 3, 2, 50, 54]);
});

test('uses no tries for requests that fail because the phone goes offline', async () => {
  const {counterId, phone} = await startPhone();
  phone.network.interceptCalls('changeCounter', sendRequest => {
    phone.goOffline();
    return sendRequest();
  });

  changeValue(phone.context, counterId, 1);
  await waitUntil(() => {
    phone.goOnline();
    return phone.network.countCalls('changeCounter') > MAX_SEND_TRIES;
  });

  expect(getCounterView(phone, counterId)).toMatchObject({
    failedCount: 0,
    pendingCount: 1,
  });
});

test('shows "Limit reached" when the server clamps a replayed tap', async () => {
  const {device, counterId, phone} = await startPhone(10);
  phone.goOffline();
  changeValue(phone.context, counterId, 1);
  await applyDeltas(device, counterId, [10]);

  phone.goOnline();
  await waitForEmptyQueue(phone, counterId);

  expect(phone.context.stores.overlays.getState().toast?.message).toBe(
    'Limit reached',
  );
});
