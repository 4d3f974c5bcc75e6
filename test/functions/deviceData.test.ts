import {EXPORT_PAGE_SIZE} from '../../functions/src/devices/exportDeviceData';
import {createUuid} from '../../lib/Domain/random';
import {hashSecret} from '../../lib/Domain/secrets';
import {
  applyDeltas,
  createDaysSinceCounter,
  createUpDownCounter,
} from '../support/counterBuilders';
import {HostedServer} from '../support/hostedServer';
import {expectFieldError} from '../support/outcomes';
import {createSharedCounter} from '../support/sharedCounter';

let server: HostedServer;

beforeEach(() => {
  server = new HostedServer();
});

test('getDataSummary counts owned and joined counters and logged changes', async () => {
  const {counterId, editor} = await createSharedCounter(server);
  await createUpDownCounter(editor);
  await applyDeltas(editor, counterId, [1, 1]);

  expect(await editor.callFunction('getDataSummary', {})).toEqual({
    ownedCounterCount: 1,
    joinedCounterCount: 1,
    changeCount: 4,
    groupCount: 0,
    reminderCount: 0,
    apiKeyCount: 0,
  });
});

describe('exportDeviceData', () => {
  test("returns the device's own documents", async () => {
    const device = await server.createDevice();
    const counterId = await createDaysSinceCounter(device);

    expect(await device.callFunction('exportDeviceData', {})).toMatchObject({
      nextCursor: null,
      collections: {
        devices: [{id: device.deviceId, displayName: 'Sam'}],
        counters: [{id: counterId}],
        streaks: [{counterId}],
        memberships: [{counterId}],
        activity: [{action: 'create'}],
      },
    });
  });

  test("leaves out credentials and other members' IDs", async () => {
    const {owner, editor, editorToken, viewer} =
      await createSharedCounter(server);

    const json = JSON.stringify(
      await owner.callFunction('exportDeviceData', {}),
    );

    for (const text of [
      hashSecret(owner.recoveryCode),
      editorToken,
      editor.deviceId,
      viewer.deviceId,
    ]) {
      expect(json).not.toContain(text);
    }
  });

  test('pages through the log without a gap or a repeat', async () => {
    const device = await server.createDevice();
    const batch = server.firestore.batch();
    const ids = Array.from({length: EXPORT_PAGE_SIZE}, createUuid).sort();
    for (const id of ids) {
      batch.set(server.firestore.doc(`activity/${id}`), {
        id,
        deviceId: device.deviceId,
      });
    }
    await batch.commit();

    const firstPage = await device.callFunction('exportDeviceData', {});
    const lastPage = await device.callFunction('exportDeviceData', {
      cursor: firstPage.nextCursor,
    });

    expect(lastPage.nextCursor).toBeNull();
    expect(
      [firstPage, lastPage].flatMap(page => page.collections.activity),
    ).toMatchObject(ids.map(id => ({id})));
  });

  test('refuses a malformed cursor', async () => {
    const device = await server.createDevice();
    await expectFieldError(
      device.callFunction('exportDeviceData', {cursor: '9:a/b'}),
      'cursor',
    );
  });
});
