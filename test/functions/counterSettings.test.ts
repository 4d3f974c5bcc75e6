import type {CallableRequest} from '../../lib/Domain/callables';
import {FIRESTORE_FORMAT_VERSION} from '../../lib/Domain/documents';
import {DAY_MS} from '../../lib/Domain/durations';
import {
  applyDeltas,
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
} from '../support/counterBuilders';
import {HostedServer, type HostedDevice} from '../support/hostedServer';
import {expectFieldError, getOutcome} from '../support/outcomes';
import {createSharedCounter} from '../support/sharedCounter';

const WEDDING = {
  targetLocalDateTime: '2027-06-12T15:00',
  timeZone: 'Europe/Lisbon',
};

let server: HostedServer;
let owner: HostedDevice;

beforeEach(async () => {
  server = new HostedServer();
  server.nowMs = Date.parse('2027-03-13T12:00Z');
  owner = await server.createDevice();
});

function sendUpdate(
  counterId: string,
  changes: Partial<CallableRequest<'updateCounter'>>,
) {
  return owner.callFunction('updateCounter', {counterId, ...changes});
}

describe('createCounter', () => {
  test('stores every field of an up/down counter, with null for those unset', async () => {
    const counterId = await createUpDownCounter(owner, {
      name: ' Cafe\u0301 ',
      startValue: 4,
    });

    expect(await server.readCounter(counterId)).toEqual({
      id: counterId,
      ownerDeviceId: owner.deviceId,
      memberCount: 1,
      type: 'up_down',
      name: 'Café',
      colour: 'navy',
      icon: 'plus-minus',
      background: 'plain',
      startValue: 4,
      step: 1,
      min: null,
      max: null,
      target: null,
      value: 4,
      version: 0,
      createdAt: server.nowMs,
      updatedAt: server.nowMs,
      deletedAt: null,
      formatVersion: FIRESTORE_FORMAT_VERSION,
      bookkeeping: expect.any(Object),
    });
  });

  test('makes the caller the owner, in the requested group', async () => {
    await createUpDownCounter(owner, {groupId: 'fitness'});

    expect(await server.readCollection('memberships')).toMatchObject([
      {deviceId: owner.deviceId, role: 'owner', groupId: 'fitness'},
    ]);
  });

  test('derives targetAt from the wall-clock time and zone', async () => {
    const counterId = await createCountdown(owner, WEDDING);

    expect(await server.readCounter(counterId)).toMatchObject({
      targetAt: Date.parse('2027-06-12T14:00Z'),
    });
  });

  test('ignores a repeated request', async () => {
    const counterId = await createUpDownCounter(owner);
    const database = await server.readDatabase();

    await createUpDownCounter(owner, {counterId});

    expect(await server.readDatabase()).toEqual(database);
  });

  test("refuses the ID of another device's counter", async () => {
    const counterId = await createUpDownCounter(await server.createDevice());

    await expectFieldError(
      createUpDownCounter(owner, {counterId}),
      'counterId',
    );
  });

  test.each([
    ['name', {name: ' '}],
    ['step', {step: 0}],
    ['max', {min: 5, max: 4}],
    ['startValue', {min: 1}],
    ['target', {max: 5, target: 6}],
  ])('names an invalid %s', async (field, overrides) => {
    await expectFieldError(createUpDownCounter(owner, overrides), field);
  });

  test('refuses an event in the past', async () => {
    await expectFieldError(
      createCountdown(owner, {targetLocalDateTime: '2027-03-13T11:59'}),
      'targetLocalDateTime',
    );
  });

  test('refuses a streak that starts after tomorrow', async () => {
    await expectFieldError(
      createDaysSinceCounter(owner, {startAt: '2027-03-15'}),
      'startAt',
    );
  });
});

describe('updateCounter', () => {
  test('logs a rename without changing the version', async () => {
    const counterId = await createUpDownCounter(owner, {name: 'Old'});

    await sendUpdate(counterId, {name: 'New'});

    expect(await server.readEntries('rename', 'settings')).toMatchObject([
      {action: 'rename', version: 0, detail: {oldName: 'Old', newName: 'New'}},
    ]);
  });

  test('keeps omitted fields and clears those set to null', async () => {
    const counterId = await createUpDownCounter(owner, {step: 5, max: 50});

    await sendUpdate(counterId, {max: null});

    expect(await server.readCounter(counterId)).toMatchObject({
      step: 5,
      max: null,
    });
  });

  test('writes nothing when no field differs', async () => {
    const counterId = await createUpDownCounter(owner, {step: 5});
    const database = await server.readDatabase();

    await sendUpdate(counterId, {step: 5});

    expect(await server.readDatabase()).toEqual(database);
  });

  test('clamps the value to new bounds, as a new version', async () => {
    const counterId = await createUpDownCounter(owner);
    await applyDeltas(owner, counterId, [20]);

    await sendUpdate(counterId, {max: 10});

    expect(await server.readCounter(counterId)).toMatchObject({
      value: 10,
      version: 2,
    });
    expect(await server.readEntries('settings')).toMatchObject([
      {oldValue: 20, newValue: 10, version: 2},
    ]);
  });

  test('validates a field against the stored ones', async () => {
    const counterId = await createUpDownCounter(owner, {startValue: 5});

    await expectFieldError(sendUpdate(counterId, {max: 4}), 'startValue');
  });

  test('refuses a field of another counter type', async () => {
    const counterId = await createUpDownCounter(owner);

    await expectFieldError(sendUpdate(counterId, {isAllDay: true}), 'isAllDay');
  });

  test('moves an event and logs both times', async () => {
    const counterId = await createCountdown(owner, WEDDING);
    const newTime = {targetLocalDateTime: '2027-07-01T10:00'};
    server.nowMs += DAY_MS;

    await sendUpdate(counterId, newTime);

    expect(await server.readCounter(counterId)).toMatchObject({
      targetAt: Date.parse('2027-07-01T09:00Z'),
      scheduledAt: server.nowMs,
    });
    expect(await server.readEntries('settings')).toMatchObject([
      {detail: {kind: 'moved', oldTime: WEDDING, newTime}},
    ]);
  });

  test('keeps the other fields of a passed event editable', async () => {
    const counterId = await createCountdown(owner, WEDDING);
    server.nowMs = Date.parse('2027-08-01T00:00Z');

    expect(await getOutcome(sendUpdate(counterId, {colour: 'teal'}))).toBe(
      'ok',
    );
  });
});

describe('convertCountdown', () => {
  function sendConversion(counterId: string) {
    return owner.callFunction('convertCountdown', {
      counterId,
      timeZone: 'Pacific/Auckland',
    });
  }

  test("starts a streak on the event's date in the caller's zone", async () => {
    const counterId = await createCountdown(owner, WEDDING);
    server.nowMs = Date.parse('2027-06-20T00:00Z');

    await sendConversion(counterId);

    const counter = await server.readCounter(counterId);
    expect(counter).toMatchObject({
      type: 'days_since',
      startAt: '2027-06-13',
      version: 1,
    });
    expect(counter).not.toHaveProperty('targetAt');
    expect(await server.readCollection('streaks')).toMatchObject([{best: 0}]);
  });

  test('deletes the reminders before the event and keeps the daily ones', async () => {
    const counterId = await createCountdown(owner, WEDDING);
    for (const kind of ['before_event', 'daily']) {
      await server.firestore.collection('reminders').add({counterId, kind});
    }
    server.nowMs = Date.parse('2027-06-20T00:00Z');

    await sendConversion(counterId);

    expect(await server.readCollection('reminders')).toEqual([
      {counterId, kind: 'daily'},
    ]);
  });

  test('refuses an upcoming event', async () => {
    const counterId = await createCountdown(owner, WEDDING);

    await expectFieldError(sendConversion(counterId), 'counterId');
  });
});

describe('deleteCounter', () => {
  test('keeps the record and removes every membership, invite and reminder', async () => {
    const {counterId, ...members} = await createSharedCounter(server);
    await server.firestore.doc('reminders/daily').set({counterId});

    await members.owner.callFunction('deleteCounter', {counterId});

    expect(await server.readCounter(counterId)).toMatchObject({
      deletedAt: server.nowMs,
    });
    for (const name of ['memberships', 'invites', 'reminders']) {
      expect(await server.readCollection(name)).toEqual([]);
    }
  });

  test('is not reverted by a late repeat of createCounter', async () => {
    const counterId = await createUpDownCounter(owner);
    await owner.callFunction('deleteCounter', {counterId});

    await createUpDownCounter(owner, {counterId});

    expect(await getOutcome(applyDeltas(owner, counterId, [1]))).toBe(
      'counter_removed',
    );
  });
});
