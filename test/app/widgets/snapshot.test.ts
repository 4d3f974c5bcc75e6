import {MINUTE_MS} from '../../../lib/Domain/durations';
import {changeValue} from '../../../lib/Services/operationService';
import snapshotFixture from '../../native/fixtures/widgetSnapshot.json';
import {
  addMember,
  applyDeltas,
  createUpDownCounter,
} from '../../support/counterBuilders';
import {startHeadlessPhone} from '../../support/headlessPhone';
import {createTestDevice, setPro} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';
import {readSnapshot, startProPhone, waitForValue} from './widgetSteps';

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
