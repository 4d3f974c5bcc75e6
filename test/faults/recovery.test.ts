import {MINUTE_MS} from '../../lib/Domain/durations';
import {changeValue} from '../../lib/Services/operationService';
import {readActivity, readCounter} from '../support/admin';
import {createUpDownCounter} from '../support/counterBuilders';
import {redirectTaps, startFunctionsProcess} from '../support/functionsProcess';
import {
  getDisplayedValue,
  startPhoneWithCounter,
  waitForDialog,
  waitForEmptyQueue,
} from '../support/headlessCounters';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

async function setUpPhone() {
  const device = await createTestDevice();
  const counterId = await createUpDownCounter(device);
  const phone = await startPhoneWithCounter(counterId, {device});
  return {device, counterId, phone};
}

test('applies each tap once when the functions restart mid-burst', async () => {
  const {counterId, phone} = await setUpPhone();
  const [first, second] = await Promise.all([
    startFunctionsProcess(),
    startFunctionsProcess(),
  ]);
  let {origin} = first;
  redirectTaps(phone, () => origin);
  for (let index = 0; index < 1000; index += 1) {
    changeValue(phone.context, counterId, 1);
  }
  await waitUntil(() => phone.network.countCalls('changeCounter') >= 3);

  first.kill();
  origin = second.origin;
  await waitForEmptyQueue(phone, counterId);

  expect(await readCounter(counterId)).toMatchObject({value: 1000});
  expect(
    (await readActivity(counterId)).filter(({delta}) => delta === 1),
  ).toHaveLength(1000);
});

describe('with local storage full', () => {
  async function tapWithFullStorage() {
    const setup = await setUpPhone();
    setup.phone.storage.isFull = true;
    changeValue(setup.phone.context, setup.counterId, 1);
    return setup;
  }

  test('still sends a tap', async () => {
    const {counterId, phone} = await tapWithFullStorage();

    await waitForEmptyQueue(phone, counterId);

    expect(await readCounter(counterId)).toMatchObject({value: 1});
  });

  test('tells the user', async () => {
    const {phone} = await tapWithFullStorage();

    expect((await waitForDialog(phone)).title).toBe("Can't save on this phone");
  });
});

describe.each([
  ['truncated', (json: string) => json.slice(0, json.length / 2)],
  ['emptied', () => JSON.stringify({formatVersion: 1, state: {}})],
])('with a stored counter %s', (_name, corruptJson) => {
  async function restartWithCorruptRecord() {
    const setup = await setUpPhone();
    const {items} = setup.phone.storage;
    const key = `countalong/counter/${setup.counterId}`;
    await waitUntil(() => items.has(key));
    setup.phone.stopApp();
    items.set(key, corruptJson(items.get(key) ?? ''));
    await setup.phone.restart();
    return setup;
  }

  test('loads the counter from the server again', async () => {
    const {counterId, phone} = await restartWithCorruptRecord();

    await waitUntil(() => expect(getDisplayedValue(phone, counterId)).toBe(0));
  });

  test('tells the user', async () => {
    const {phone} = await restartWithCorruptRecord();

    expect((await waitForDialog(phone)).title).toBe(
      "Some saved data couldn't be read",
    );
  });
});

test('recovers the same identity when all of local storage is corrupt', async () => {
  const {device, counterId, phone} = await setUpPhone();
  phone.stopApp();
  phone.storage.items.forEach((_json, key, items) => items.set(key, '\u0000'));

  await phone.restart();

  await waitUntil(() => getDisplayedValue(phone, counterId) === 0);
  expect(phone.deviceId).toBe(device.deviceId);
});

test('sends offline taps after the token expired offline', async () => {
  const {counterId, phone} = await setUpPhone();
  const {auth} = phone.services.firebase;
  phone.goOffline();
  changeValue(phone.context, counterId, 1);
  const readNowMs = Date.now;
  const clockSpy = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => readNowMs() + 90 * MINUTE_MS);
  await expect(auth.currentUser?.getIdToken()).rejects.toThrow(
    'auth/network-request-failed',
  );

  phone.goOnline();
  await waitForEmptyQueue(phone, counterId).finally(() =>
    clockSpy.mockRestore(),
  );

  expect(await readCounter(counterId)).toMatchObject({value: 1});
});
