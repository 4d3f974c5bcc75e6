import {OptimisticTransaction} from '../../functions/src/core/optimisticTransaction';
import {processDueEvents} from '../../functions/src/notifications/processDueEvents';
import {getEventNotificationId} from '../../lib/Domain/documents';
import {MINUTE_MS} from '../../lib/Domain/durations';
import {createCountdown} from '../support/counterBuilders';
import {HostedServer} from '../support/hostedServer';

let server: HostedServer;

beforeEach(() => {
  server = new HostedServer();
});

afterEach(() => jest.restoreAllMocks());

function sendMessage(deviceId: string, createdAt = server.nowMs) {
  return server.dependencies.pushSender.sendMessages([
    {
      pushToken: null,
      message: {
        notificationId: 'id',
        deviceId,
        counterId: 'counter',
        content: {kind: 'date_moved'},
        createdAt,
      },
    },
  ]);
}

test("stores an event's message under the ID of the phone's own trigger", async () => {
  server.nowMs = Date.parse('2027-01-20T12:00Z');
  const owner = await server.createDevice();
  const counterId = await createCountdown(owner, {
    targetLocalDateTime: '2027-01-31T15:00',
  });
  const occurrenceAt = Date.parse('2027-01-31T15:00Z');
  const notificationId = getEventNotificationId(counterId, occurrenceAt);
  server.nowMs = occurrenceAt + MINUTE_MS;

  await processDueEvents(server.dependencies);

  expect(
    await server.readDocument(
      `pushMessages/${owner.deviceId}_${notificationId}`,
    ),
  ).toEqual({
    notificationId,
    deviceId: owner.deviceId,
    counterId,
    content: {kind: 'event_reached', occurrenceAt},
    createdAt: server.nowMs,
  });
});

test('keeps the first createdAt when a message is sent again', async () => {
  const {deviceId} = await server.createDevice();

  await sendMessage(deviceId, 1);
  await sendMessage(deviceId, 2);

  expect(await server.readCollection('pushMessages')).toMatchObject([
    {createdAt: 1},
  ]);
});

test('stores no message for a device whose erasure has begun', async () => {
  const {deviceId} = await server.createDevice();
  await server.firestore
    .doc(`devices/${deviceId}`)
    .update({deletedAt: server.nowMs});

  await sendMessage(deviceId);

  expect(await server.readCollection('pushMessages')).toEqual([]);
});

test('stores no message for a device that is erased between the read and the commit', async () => {
  const device = await server.createDevice();
  jest
    .spyOn(OptimisticTransaction.prototype, 'tryCommit')
    .mockImplementationOnce(async function (this: OptimisticTransaction) {
      await device.callFunction('deleteDeviceData', {});
      return this.tryCommit();
    });

  await sendMessage(device.deviceId);

  expect(await server.readCollection('pushMessages')).toEqual([]);
});
