import {MAX_SEND_TRIES} from '../../lib/Domain/limits';
import {
  changeValue,
  discardFailedOperations,
  retryFailedOperations,
} from '../../lib/Services/operationService';
import {readActivity, readCounter} from '../support/admin';
import {
  addMember,
  applyDeltas,
  createUpDownCounter,
} from '../support/counterBuilders';
import {
  getCounterView,
  getDisplayedValue,
  recordDisplayedValues,
  startPhoneWithCounter,
  waitForDialog,
  waitForEmptyQueue,
} from '../support/headlessCounters';
import type {HeadlessPhone} from '../support/headlessPhone';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

async function setUpEditor(step = 1) {
  const [owner, device] = await Promise.all([
    createTestDevice(),
    createTestDevice(),
  ]);
  const counterId = await createUpDownCounter(owner, {step});
  await addMember(owner, counterId, device);
  const phone = await startPhoneWithCounter(counterId, {device});
  function tapCounter(tapCount = 1) {
    for (let index = 0; index < tapCount; index += 1) {
      changeValue(phone.context, counterId, step);
    }
  }
  return {owner, counterId, phone, tapCounter};
}

async function countIncrements(counterId: string): Promise<number> {
  return (await readActivity(counterId)).filter(
    ({action}) => action === 'increment',
  ).length;
}

function getBufferedValue(phone: HeadlessPhone, counterId: string) {
  return phone.context.stores.counters.getRecord(counterId)?.buffered?.value;
}

/** Each return to the foreground ends a backoff delay. Setting the store avoids the reconnect of a real resume. */
async function skipBackoffUntil(phone: HeadlessPhone, isDone: () => boolean) {
  const {system} = phone.context.stores;
  await waitUntil(() => {
    system.setState({isForeground: false});
    system.setState({isForeground: true});
    return isDone();
  });
}

async function failOneTap() {
  const setup = await setUpEditor();
  const {phone, counterId} = setup;
  const restoreRequests = phone.network.dropRequests('changeCounter');
  setup.tapCounter();
  await skipBackoffUntil(
    phone,
    () => getCounterView(phone, counterId)?.failedCount === 1,
  );
  restoreRequests();
  return setup;
}

describe('sending', () => {
  test('sends 250 offline taps in 3 requests', async () => {
    const {phone, counterId, tapCounter} = await setUpEditor();
    phone.goOffline();
    tapCounter(250);

    phone.goOnline();
    await waitForEmptyQueue(phone, counterId);

    expect(phone.network.countCalls('changeCounter')).toBe(3);
    expect(await readCounter(counterId)).toMatchObject({value: 250});
  });

  test('keeps five offline taps across a restart', async () => {
    const {phone, counterId, tapCounter} = await setUpEditor(2);
    phone.goOffline();
    tapCounter(5);
    await phone.context.stores.counters.updateRecord(
      counterId,
      record => record,
    );

    await phone.restart();
    await waitUntil(() => getDisplayedValue(phone, counterId) === 10);
    phone.goOnline();
    await waitForEmptyQueue(phone, counterId);

    expect(await readCounter(counterId)).toMatchObject({value: 10});
    expect(await countIncrements(counterId)).toBe(5);
  });

  test('counts 400 taps from 8 phones on every phone and in the log', async () => {
    const owner = await createTestDevice({isPro: true});
    const counterId = await createUpDownCounter(owner);
    const phones = await Promise.all(
      Array.from({length: 8}, async () => {
        const device = await createTestDevice();
        await addMember(owner, counterId, device);
        return startPhoneWithCounter(counterId, {device});
      }),
    );

    for (let tapIndex = 0; tapIndex < 50; tapIndex += 1) {
      phones.forEach(({context}) => changeValue(context, counterId, 1));
      await new Promise(setImmediate);
    }
    await Promise.all(phones.map(phone => waitForEmptyQueue(phone, counterId)));

    await waitUntil(() =>
      expect(phones.map(phone => getDisplayedValue(phone, counterId))).toEqual(
        Array(8).fill(400),
      ),
    );
    expect(await countIncrements(counterId)).toBe(400);
  });
});

describe('displayed value', () => {
  test('neither doubles nor dips while responses are dropped', async () => {
    const {phone, counterId, tapCounter} = await setUpEditor();
    const values: number[] = [];
    recordDisplayedValues(phone, counterId, values);
    const restoreResponses = phone.network.dropResponses('changeCounter');

    tapCounter();
    await waitUntil(() => getBufferedValue(phone, counterId) === 1);
    tapCounter();
    restoreResponses();
    await waitForEmptyQueue(phone, counterId);

    expect(values).toEqual([1, 2]);
  });

  test('neither doubles nor dips after a restart mid-request', async () => {
    const {phone, counterId, tapCounter} = await setUpEditor();
    const releaseResponses = phone.network.holdResponses('changeCounter');
    tapCounter();
    await waitUntil(() => getBufferedValue(phone, counterId) === 1);

    await phone.restart();
    const values: number[] = [];
    recordDisplayedValues(phone, counterId, values);
    await waitUntil(
      () => phone.context.stores.counters.list.getState().memberCounterIds,
    );
    releaseResponses();
    await waitForEmptyQueue(phone, counterId);

    expect(values).toEqual([1]);
    expect(await countIncrements(counterId)).toBe(1);
  });

  test("includes another member's change that arrived during a request", async () => {
    const {owner, phone, counterId, tapCounter} = await setUpEditor();
    const releaseResponses = phone.network.holdResponses('changeCounter');
    tapCounter();
    await waitUntil(() => getBufferedValue(phone, counterId) === 1);
    await applyDeltas(owner, counterId, [10]);
    await waitUntil(() => getBufferedValue(phone, counterId) === 11);

    releaseResponses();
    await waitForEmptyQueue(phone, counterId);

    expect(getDisplayedValue(phone, counterId)).toBe(11);
  });
});

describe('failed tries', () => {
  test('leaves a tap out of the value after MAX_SEND_TRIES requests', async () => {
    const {phone, counterId} = await failOneTap();

    expect(phone.network.countCalls('changeCounter')).toBe(MAX_SEND_TRIES);
    expect(getDisplayedValue(phone, counterId)).toBe(0);
    expect(phone.context.stores.overlays.getState().toast?.message).toBe(
      'Change not saved',
    );
  });

  test('applies a failed tap on Retry', async () => {
    const {phone, counterId} = await failOneTap();

    retryFailedOperations(phone.context, counterId);
    await waitForEmptyQueue(phone, counterId);

    expect(getCounterView(phone, counterId)).toMatchObject({
      failedCount: 0,
      counter: {value: 1},
    });
  });

  test('forgets a failed tap on Discard', async () => {
    const {phone, counterId} = await failOneTap();

    discardFailedOperations(phone.context, counterId);

    expect(getCounterView(phone, counterId)).toMatchObject({
      failedCount: 0,
      pendingCount: 0,
      counter: {value: 0},
    });
  });

  test('uses no tries for contention', async () => {
    const {phone, counterId, tapCounter} = await setUpEditor();
    phone.network.refuseCalls('changeCounter', 'contention');

    tapCounter();
    await skipBackoffUntil(
      phone,
      () => phone.network.countCalls('changeCounter') > MAX_SEND_TRIES,
    );

    expect(getCounterView(phone, counterId)).toMatchObject({
      failedCount: 0,
      pendingCount: 1,
    });
  });
});

describe('final refusals', () => {
  test('drops offline taps and names the cause after a change to viewer', async () => {
    const {owner, phone, counterId, tapCounter} = await setUpEditor();
    phone.goOffline();
    tapCounter(2);
    await owner.callFunction('changeMemberRole', {
      counterId,
      deviceId: phone.deviceId,
      role: 'viewer',
    });

    phone.goOnline();

    expect(await waitForDialog(phone)).toMatchObject({
      title: 'Change not saved',
      message:
        "Your 2 changes to “Push-ups” couldn't be saved because you can only view it now.",
    });
    expect(getDisplayedValue(phone, counterId)).toBe(0);
  });

  test('names the cause when the counter of offline taps was deleted', async () => {
    const {owner, phone, counterId, tapCounter} = await setUpEditor();
    phone.goOffline();
    tapCounter();
    await owner.callFunction('deleteCounter', {counterId});

    phone.goOnline();

    expect((await waitForDialog(phone)).message).toMatch(/it was deleted/);
  });
});
