import {PAGE_SIZE} from '../../functions/src/core/bulkWrites';
import {hasAuthUser} from '../../functions/src/devices/authUsers';
import {INLINE_ERASURE_MS} from '../../functions/src/erasure/deleteDeviceData';
import {resumeErasures} from '../../functions/src/erasure/resumeErasures';
import {processDueEvents} from '../../functions/src/notifications/processDueEvents';
import {MINUTE_MS} from '../../lib/Domain/durations';
import {adminAuth} from '../support/admin';
import {applyDeltas, createUpDownCounter} from '../support/counterBuilders';
import {HostedServer, type HostedDevice} from '../support/hostedServer';
import {countOutcomes, getOutcome} from '../support/outcomes';
import {
  createSharedCounter,
  type SharedCounter,
} from '../support/sharedCounter';

/** Set to 100000 for the full size, which takes minutes on the emulator. */
const LARGE_LOG_SIZE = Number(process.env.COUNTALONG_LOG_SIZE ?? 6 * PAGE_SIZE);

let server: HostedServer;
let shared: SharedCounter;

beforeEach(async () => {
  server = new HostedServer();
  shared = await createSharedCounter(server);
});

async function expectNoTrace({deviceId, displayName}: HostedDevice) {
  const documents = Object.entries(await server.readDatabase());
  const paths = documents
    .filter(
      ([path, data]) =>
        `${path}${JSON.stringify(data)}`.includes(deviceId) ||
        data.displayName === displayName,
    )
    .map(([path]) => path);
  expect(paths).toEqual([]);
}

async function seedEntries(
  counterId: string,
  {deviceId, displayName}: HostedDevice,
  entryCount: number,
) {
  for (let start = 0; start < entryCount; start += PAGE_SIZE) {
    const batch = server.firestore.batch();
    for (
      let index = start;
      index < Math.min(start + PAGE_SIZE, entryCount);
      index++
    ) {
      batch.create(server.firestore.doc(`activity/${counterId}_${index}`), {
        counterId,
        deviceId,
        displayName,
        action: 'increment',
      });
    }
    await batch.commit();
  }
}

test('erasing an owner removes the counter with everything under it, at once', async () => {
  await processDueEvents(server.dependencies);

  await shared.owner.callFunction('deleteDeviceData', {});

  expect(JSON.stringify(await server.readDatabase())).not.toContain(
    shared.counterId,
  );
});

test("erasing a member keeps their changes in the owner's log, without name or ID", async () => {
  await applyDeltas(shared.editor, shared.counterId, [5]);

  await shared.editor.callFunction('deleteDeviceData', {});

  expect(await server.readEntries('increment')).toMatchObject([
    {newValue: 5, deviceId: null, displayName: null},
  ]);
  expect(await server.readCounter(shared.counterId)).toMatchObject({
    value: 5,
    memberCount: 2,
    deletedAt: null,
  });
});

test('erasure deletes the Auth user', async () => {
  await shared.editor.callFunction('deleteDeviceData', {});

  expect(await hasAuthUser(adminAuth, shared.editor.deviceId)).toBe(false);
});

test('erasure invalidates the recovery code', async () => {
  const {recoveryCode} = shared.editor;
  await shared.editor.callFunction('deleteDeviceData', {});

  expect(
    await getOutcome(
      server.createClient().callFunction('restoreDevice', {recoveryCode}),
    ),
  ).toBe('invalid_recovery_code');
});

test('erasure unlinks a purchase and keeps its refund state', async () => {
  const {deviceId} = shared.editor;
  await server.firestore
    .doc('purchases/refunded')
    .set({deviceId, revokedAt: 5});

  await shared.editor.callFunction('deleteDeviceData', {});

  expect(await server.readCollection('purchases')).toEqual([
    {deviceId: null, revokedAt: 5},
  ]);
});

test('requests that race with an erasure leave no trace of the device', async () => {
  const {owner, editor, counterId} = shared;
  const {token} = await owner.callFunction('createInvite', {
    counterId: await createUpDownCounter(owner),
    role: 'editor',
  });

  await countOutcomes([
    editor.callFunction('joinCounter', {token}),
    createUpDownCounter(editor),
    applyDeltas(editor, counterId, [1]),
    editor.callFunction('deleteDeviceData', {}),
    applyDeltas(editor, counterId, [1]),
  ]);

  await expectNoTrace(editor);
});

test('resumeErasures finishes an erasure that failed midway', async () => {
  jest.spyOn(adminAuth, 'deleteUser').mockRejectedValueOnce(new Error());
  await shared.owner.callFunction('deleteDeviceData', {});
  expect(server.logEntries).toMatchObject([{event: 'erasure_interrupted'}]);

  await Promise.all([1, 2].map(() => resumeErasures(server.dependencies)));

  await expectNoTrace(shared.owner);
});

test('resumeErasures leaves live devices alone', async () => {
  const database = await server.readDatabase();

  await resumeErasures(server.dependencies);

  expect(await server.readDatabase()).toEqual(database);
});

test(
  `erasing ${LARGE_LOG_SIZE} entries answers at its deadline and finishes in later runs`,
  async () => {
    const {editor, counterId} = shared;
    const devicePath = `devices/${editor.deviceId}`;
    await seedEntries(
      await createUpDownCounter(editor),
      editor,
      LARGE_LOG_SIZE / 2,
    );
    await seedEntries(counterId, editor, LARGE_LOG_SIZE / 2);
    // Each reading of the clock takes a fraction of the inline budget, so the deadline passes midway.
    server.dependencies.clock = {
      getNowMs: () => (server.nowMs += INLINE_ERASURE_MS / 20),
    };

    await editor.callFunction('deleteDeviceData', {});
    expect(await server.readDocument(devicePath)).toMatchObject({
      deletedAt: expect.any(Number),
    });
    while (await server.readDocument(devicePath)) {
      await resumeErasures(server.dependencies);
      expect(server.logEntries).toEqual([]);
    }

    await expectNoTrace(editor);
    expect(await server.readEntries('increment')).toHaveLength(
      LARGE_LOG_SIZE / 2,
    );
  },
  30 * MINUTE_MS,
);
