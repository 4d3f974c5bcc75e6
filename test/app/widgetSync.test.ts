import {MINUTE_MS} from '../../lib/Domain/durations';
import {hashSecret} from '../../lib/Domain/secrets';
import type {WidgetSnapshot} from '../../lib/Domain/widgetSnapshot';
import {changeValue} from '../../lib/Services/operationService';
import {deletePersonalData} from '../../lib/Services/personalDataService';
import {
  replaceRecoveryCode,
  restoreIdentity,
} from '../../lib/Services/recoveryService';
import snapshotFixture from '../native/fixtures/widgetSnapshot.json';
import {adminFirestore} from '../support/admin';
import {createRequestSender} from '../support/apiClient';
import {
  addMember,
  applyDeltas,
  createUpDownCounter,
} from '../support/counterBuilders';
import {waitForDialog} from '../support/headlessCounters';
import {startHeadlessPhone, type HeadlessPhone} from '../support/headlessPhone';
import {createTestDevice, setPro, type TestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

function readSnapshot({widgets}: HeadlessPhone): WidgetSnapshot | null {
  return JSON.parse(widgets.snapshotJson ?? 'null');
}

function waitForValue(phone: HeadlessPhone, value: number) {
  return waitUntil(
    () => readSnapshot(phone)?.counters[0]?.upDown?.value === value,
  );
}

/** Resolves with a stored key other than `previousKey`, once the app has recorded it. */
function waitForKey(phone: HeadlessPhone, previousKey: string | null = null) {
  return waitUntil(
    () =>
      phone.context.stores.preferences.getState().widgetKeyId !== null &&
      phone.widgets.apiKey !== previousKey &&
      phone.widgets.apiKey,
  );
}

async function fetchStatus(apiKey: string, counterId: string) {
  const sendRequest = createRequestSender(apiKey);
  return (await sendRequest('GET', `/v1/counters/${counterId}`)).status;
}

async function startProPhone() {
  const device = await createTestDevice({isPro: true});
  const counterId = await createUpDownCounter(device, {startValue: 5});
  const phone = await startHeadlessPhone({device});
  return {device, counterId, phone, apiKey: await waitForKey(phone)};
}

describe('the snapshot', () => {
  test('has the format of the fixture, with an icon for each counter', async () => {
    const {phone} = await startProPhone();

    await waitForValue(phone, 5);

    const snapshot = readSnapshot(phone)!;
    expect(Object.keys(snapshot)).toEqual(Object.keys(snapshotFixture));
    expect(snapshot).toMatchObject({
      apiOrigin: phone.services.config.apiOrigin,
      icons: {
        'plus-minus': {
          symbolName: 'plusminus',
          path: expect.stringMatching(/^M/),
        },
      },
    });
  });

  test("follows another phone's change", async () => {
    const {device, counterId, phone} = await startProPhone();

    await applyDeltas(device, counterId, [3]);

    await waitForValue(phone, 8);
    expect(readSnapshot(phone)!.counters[0]!.version).toBe(1);
  });

  test('is published when the app leaves the screen, and not by a tap', async () => {
    const {counterId, phone} = await startProPhone();
    await waitForValue(phone, 5);

    changeValue(phone.context, counterId, 1);
    const valueAfterTap = readSnapshot(phone)!.counters[0]!.upDown!.value;
    phone.lifecycle.setForeground(false);

    expect(valueAfterTap).toBe(5);
    expect(readSnapshot(phone)!.counters[0]!.upDown!.value).toBe(6);
  });

  test('does not call a counter current while the phone is offline', async () => {
    const {phone} = await startProPhone();
    await waitForValue(phone, 5);
    phone.goOffline();
    phone.clock.advanceBy(60 * MINUTE_MS);

    phone.lifecycle.setForeground(false);

    expect(readSnapshot(phone)!.counters[0]!.syncedAt).toBeLessThan(
      phone.clock.getNowMs() - 59 * MINUTE_MS,
    );
  });

  test("marks a viewer's counter as not editable", async () => {
    const owner = await createTestDevice();
    const viewer = await createTestDevice({isPro: true});
    await addMember(owner, await createUpDownCounter(owner), viewer, 'viewer');

    const phone = await startHeadlessPhone({device: viewer});

    await waitForValue(phone, 0);
    expect(readSnapshot(phone)!.counters[0]!.canEdit).toBe(false);
  });

  test('drops a deleted counter', async () => {
    const {device, counterId, phone} = await startProPhone();
    await waitForValue(phone, 5);

    await device.callFunction('deleteCounter', {counterId});

    await waitUntil(() => expect(readSnapshot(phone)!.counters).toEqual([]));
  });

  test('holds no counters once Pro is lost', async () => {
    const {device, phone} = await startProPhone();
    await waitForValue(phone, 5);

    await setPro(device.deviceId, false);

    await waitUntil(() =>
      expect(readSnapshot(phone)).toMatchObject({isPro: false, counters: []}),
    );
  });
});

describe('a tap', () => {
  async function startOfflinePhone(counterCount: number) {
    const device = await createTestDevice({isPro: true});
    for (let index = 0; index < counterCount; index++) {
      await createUpDownCounter(device);
    }
    const phone = await startHeadlessPhone({device});
    await waitUntil(
      () => readSnapshot(phone)?.counters.length === counterCount,
    );
    phone.goOffline();
    return {phone, counterIds: readSnapshot(phone)!.counters.map(({id}) => id)};
  }

  function readLastPublished({widgets}: HeadlessPhone): unknown {
    return JSON.parse(widgets.lastPublishedJson!);
  }

  test('publishes its own counter only', async () => {
    const {phone, counterIds} = await startOfflinePhone(2);
    changeValue(phone.context, counterIds[1]!, 1);
    await waitUntil(() => readSnapshot(phone)!.counters[1]!.upDown!.value > 0);

    changeValue(phone.context, counterIds[0]!, 1);

    await waitForValue(phone, 1);
    expect(readLastPublished(phone)).toMatchObject([{id: counterIds[0]}]);
  });

  test('on each of more than 20 counters publishes one snapshot', async () => {
    const {phone, counterIds} = await startOfflinePhone(21);

    counterIds.forEach(counterId => changeValue(phone.context, counterId, 1));

    await waitForValue(phone, 1);
    expect(readLastPublished(phone)).toHaveProperty('formatVersion');
  });

  test('that fails to publish is included in the next publication', async () => {
    const {phone, counterIds} = await startOfflinePhone(2);
    jest
      .spyOn(phone.widgets, 'publishCounters')
      .mockRejectedValueOnce(new Error('The storage is full'));
    changeValue(phone.context, counterIds[0]!, 1);
    await waitUntil(() => phone.crashReporter.reportedErrors.length > 0);

    changeValue(phone.context, counterIds[1]!, 1);

    await waitForValue(phone, 1);
  });
});

describe('the phone key', () => {
  test('is created only once the device has Pro', async () => {
    const device = await createTestDevice();
    const counterId = await createUpDownCounter(device);
    const phone = await startHeadlessPhone({device});
    await waitUntil(() => readSnapshot(phone));
    expect(phone.widgets.apiKey).toBeNull();

    await setPro(device.deviceId, true);

    expect(await fetchStatus(await waitForKey(phone), counterId)).toBe(200);
  });

  test('is kept across a restart', async () => {
    const {device, counterId, phone, apiKey} = await startProPhone();

    await phone.restart();
    await applyDeltas(device, counterId, [1]);
    await waitForValue(phone, 6);

    expect(phone.widgets.apiKey).toBe(apiKey);
  });

  test('is requested again after a failed call', async () => {
    const device = await createTestDevice();
    const counterId = await createUpDownCounter(device);
    const phone = await startHeadlessPhone({device});
    const allowRequests = phone.network.dropRequests('createApiKey');
    await setPro(device.deviceId, true);
    await waitUntil(() => readSnapshot(phone)?.isPro === true);

    allowRequests();

    expect(await fetchStatus(await waitForKey(phone), counterId)).toBe(200);
  });

  test('is replaced after the server deletes it', async () => {
    const {counterId, phone, apiKey} = await startProPhone();
    const {widgetKeyId} = phone.context.stores.preferences.getState();

    await adminFirestore.doc(`apiKeys/${widgetKeyId}`).delete();

    const newKey = await waitForKey(phone, apiKey);
    expect(await fetchStatus(newKey, counterId)).toBe(200);
  });

  test('is replaced after "Sign out other phones" revokes it', async () => {
    const {counterId, phone, apiKey} = await startProPhone();

    await replaceRecoveryCode(phone.context);

    await waitUntil(async () =>
      expect(await fetchStatus(phone.widgets.apiKey!, counterId)).toBe(200),
    );
    expect(await fetchStatus(apiKey, counterId)).toBe(401);
  });

  test('belongs to the new identity after a switch', async () => {
    const {phone, apiKey} = await startProPhone();
    const other = await createTestDevice({isPro: true});
    const otherCounterId = await createUpDownCounter(other);

    const restoration = restoreIdentity(phone.context, other.recoveryCode);
    const dialog = await waitForDialog(phone);
    dialog.submitAnswer(true);
    await restoration;

    const newKey = await waitForKey(phone, apiKey);
    expect(await fetchStatus(newKey, otherCounterId)).toBe(200);
  });
});

describe('unsent widget taps', () => {
  async function revokeSession(device: TestDevice, phone: HeadlessPhone) {
    await device.callFunction('replaceRecoveryCode', {
      secretHash: hashSecret(device.deviceId),
    });
    const {identity} = phone.context.stores;
    return waitUntil(() => identity.getState().signOutNotice);
  }

  test("are added to the app's own in the switch warning", async () => {
    const {counterId, phone} = await startProPhone();
    const other = await createTestDevice();
    await waitForValue(phone, 5);
    phone.network.holdRequests('changeCounter');
    changeValue(phone.context, counterId, 1);
    phone.widgets.pendingChangeCount = 3;

    const restoration = restoreIdentity(phone.context, other.recoveryCode);
    const dialog = await waitForDialog(phone);
    dialog.submitAnswer(false);
    await restoration;

    expect(dialog.message).toContain('4 unsent changes will be lost.');
  });

  test('are counted in the sign-out notice', async () => {
    const {device, phone} = await startProPhone();
    phone.widgets.pendingChangeCount = 3;

    const notice = await revokeSession(device, phone);

    expect(notice).toEqual({unsentOperationCount: 3});
  });

  test('do not block a sign-out when they are unreadable', async () => {
    const {device, phone} = await startProPhone();
    jest
      .spyOn(phone.widgets, 'countPendingChanges')
      .mockRejectedValue(new Error('The state file is unreadable'));

    const notice = await revokeSession(device, phone);

    expect(notice).toEqual({unsentOperationCount: 0});
  });
});

test('"Delete my data" leaves no widget data, even once the app stops', async () => {
  const {phone} = await startProPhone();
  await waitForValue(phone, 5);

  await deletePersonalData(phone.context);
  phone.stopApp();

  expect(phone.widgets).toMatchObject({apiKey: null, snapshotJson: null});
});
