import {resetCounter} from '../../functions/src/counters/resetCounter';
import type {CallableRequest} from '../../lib/Domain/callables';
import {MINUTE_MS} from '../../lib/Domain/durations';
import {
  applyDeltas,
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
} from '../support/counterBuilders';
import {HostedServer, type HostedDevice} from '../support/hostedServer';
import {countOutcomes, expectFieldError, getOutcome} from '../support/outcomes';

let server: HostedServer;
let owner: HostedDevice;
let counterId: string;

beforeEach(async () => {
  server = new HostedServer();
  server.nowMs = Date.parse('2027-03-13T20:00Z');
  owner = await server.createDevice();
});

function setValue(value: number, expectedVersion: number, opId = 'set') {
  return owner.callFunction('setCounter', {
    counterId,
    opId,
    value,
    expectedVersion,
  });
}

function sendReset(fields: Partial<CallableRequest<'resetCounter'>>) {
  return owner.callFunction('resetCounter', {
    counterId,
    opId: 'reset',
    ...fields,
  });
}

function sendResetFromApi() {
  const caller = {
    deviceId: owner.deviceId,
    sessionVersion: 0,
    source: 'api',
  } as const;
  return resetCounter(
    {...server.dependencies, caller},
    {counterId, opId: 'reset'},
  );
}

function sendUndo(targetOpId: string) {
  return owner.callFunction('undoOperation', {
    counterId,
    opId: 'undo',
    targetOpId,
  });
}

describe('up/down counter at value 7 and version 1', () => {
  beforeEach(async () => {
    counterId = await createUpDownCounter(owner, {startValue: 5, max: 100});
    await owner.callFunction('changeCounter', {
      counterId,
      operations: [{opId: 'tap', delta: 2}],
    });
  });

  test('set stores and logs the value', async () => {
    expect(await setValue(40, 1)).toEqual({value: 40, version: 2});
    expect(await server.readEntries('set')).toMatchObject([
      {oldValue: 7, newValue: 40, delta: 0},
    ]);
  });

  test('set with a stale version returns the current state', async () => {
    await expect(setValue(40, 0)).rejects.toMatchObject({
      reason: 'version_conflict',
      details: {value: 7, version: 1},
    });
  });

  test('a retried set does not conflict with itself', async () => {
    await setValue(40, 1);
    await applyDeltas(owner, counterId, [1]);

    expect(await setValue(40, 1)).toEqual({value: 41, version: 3});
  });

  test('only one of several simultaneous sets succeeds', async () => {
    const requests = ['a', 'b', 'c'].map(opId => setValue(40, 1, opId));

    expect(await countOutcomes(requests)).toEqual({ok: 1, version_conflict: 2});
  });

  test('set refuses a value beyond max', async () => {
    await expectFieldError(setValue(101, 1), 'value');
  });

  test('reset returns to startValue', async () => {
    expect(await sendReset({expectedVersion: 1})).toEqual({
      value: 5,
      version: 2,
    });
  });

  test('reset with a stale version conflicts', async () => {
    expect(await getOutcome(sendReset({expectedVersion: 0}))).toBe(
      'version_conflict',
    );
  });

  test('reset from the app requires expectedVersion', async () => {
    await expectFieldError(sendReset({}), 'expectedVersion');
  });

  test('reset from the API needs no expectedVersion', async () => {
    expect(await sendResetFromApi()).toEqual({value: 5, version: 2});
  });

  test('undo restores the value before a set', async () => {
    await setValue(40, 1);

    expect(await sendUndo('set')).toEqual({value: 7, version: 3});
    expect(await server.readEntries('undo')).toMatchObject([
      {oldValue: 40, newValue: 7},
    ]);
  });

  test('undo restores the value before a reset', async () => {
    await sendReset({expectedVersion: 1});

    expect(await sendUndo('reset')).toEqual({value: 7, version: 3});
  });

  test('undo conflicts after a later change', async () => {
    await setValue(40, 1);
    await applyDeltas(owner, counterId, [1]);

    expect(await getOutcome(sendUndo('set'))).toBe('version_conflict');
  });

  test('a retried undo changes nothing', async () => {
    await setValue(40, 1);
    await sendUndo('set');

    expect(await sendUndo('set')).toEqual({value: 7, version: 3});
  });

  test('undo clamps to bounds that were narrowed since', async () => {
    await sendReset({expectedVersion: 1});
    await owner.callFunction('updateCounter', {counterId, max: 6});

    expect(await sendUndo('reset')).toMatchObject({value: 6});
  });

  test.each(['tap', 'unknown'])(
    'undo refuses the targetOpId %s',
    async opId => {
      await expectFieldError(sendUndo(opId), 'targetOpId');
    },
  );
});

describe('streak that began 12 days ago', () => {
  const readStreak = () => server.readDocument(`streaks/${counterId}`);

  beforeEach(async () => {
    counterId = await createDaysSinceCounter(owner, {
      startAt: '2027-03-01',
      timeZone: 'Asia/Singapore',
    });
  });

  test('reset starts a new streak and records the finished one', async () => {
    expect(await sendReset({localDate: '2027-03-13'})).toEqual({
      value: 0,
      version: 1,
    });
    expect(await server.readCounter(counterId)).toMatchObject({
      startAt: '2027-03-13',
    });
    expect(await readStreak()).toEqual({
      counterId,
      best: 12,
      lastResetAt: server.nowMs,
      pastStreaks: [{startAt: '2027-03-01', endAt: '2027-03-13', days: 12}],
    });
  });

  test('a shorter streak keeps the best one', async () => {
    await sendReset({localDate: '2027-03-10'});
    await sendReset({opId: 'second', localDate: '2027-03-13'});

    expect(await readStreak()).toMatchObject({
      best: 9,
      pastStreaks: [{days: 3}, {days: 9}],
    });
  });

  test.each(['2027-02-28', '2027-03-15', undefined])(
    'reset refuses the localDate %s',
    async localDate => {
      await expectFieldError(sendReset({localDate}), 'localDate');
    },
  );

  test("reset from the API defaults to today in the counter's zone", async () => {
    await sendResetFromApi();

    expect(await server.readCounter(counterId)).toMatchObject({
      startAt: '2027-03-14',
    });
  });

  test.each(['2027-03-04', '2027-03-13'])(
    'undo restores the state before a reset to %s',
    async localDate => {
      await sendReset({opId: 'earlier', localDate: '2027-03-04'});
      const previousStreak = await readStreak();
      server.nowMs += MINUTE_MS;
      await sendReset({localDate});

      await sendUndo('reset');

      expect(await readStreak()).toEqual(previousStreak);
      expect(await server.readCounter(counterId)).toMatchObject({
        startAt: '2027-03-04',
        version: 3,
      });
    },
  );

  test('undo conflicts after the start date was edited', async () => {
    await sendReset({localDate: '2027-03-13'});
    await owner.callFunction('updateCounter', {
      counterId,
      startAt: '2027-03-12',
    });

    expect(await getOutcome(sendUndo('reset'))).toBe('version_conflict');
  });
});

test('reset refuses a countdown', async () => {
  counterId = await createCountdown(owner, {
    targetLocalDateTime: '2027-06-12T15:00',
  });

  expect(await getOutcome(sendReset({expectedVersion: 0}))).toBe(
    'wrong_counter_type',
  );
});
