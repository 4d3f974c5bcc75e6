import {MINUTE_MS} from '../../lib/Domain/durations';
import {MAX_OPERATIONS_PER_REQUEST, MAX_VALUE} from '../../lib/Domain/limits';
import {
  applyDeltas,
  createCountdown,
  createUpDownCounter,
} from '../support/counterBuilders';
import {countFirestoreUsage} from '../support/firestoreUsage';
import {
  HostedServer,
  type HostedClient,
  type HostedDevice,
} from '../support/hostedServer';
import {expectFieldError, getOutcome} from '../support/outcomes';
import {createSharedCounter} from '../support/sharedCounter';

let server: HostedServer;
let owner: HostedDevice;

beforeEach(async () => {
  server = new HostedServer();
  owner = await server.createDevice();
});

function sendOperation(
  member: HostedClient,
  counterId: string,
  opId: string,
  delta = 1,
) {
  return member.callFunction('changeCounter', {
    counterId,
    operations: [{opId, delta}],
  });
}

test('applies a batch in order, with one entry and one version per operation', async () => {
  const counterId = await createUpDownCounter(owner);

  const response = await applyDeltas(owner, counterId, [2, 2, -1]);

  expect(response).toEqual({
    value: 3,
    version: 3,
    isClamped: false,
  });
  expect(await server.readEntries('increment', 'decrement')).toMatchObject([
    {action: 'increment', oldValue: 0, newValue: 2, delta: 2, version: 1},
    {action: 'increment', oldValue: 2, newValue: 4, delta: 2, version: 2},
    {action: 'decrement', oldValue: 4, newValue: 3, delta: -1, version: 3},
  ]);
});

test('logs who made a change and from where', async () => {
  const counterId = await createUpDownCounter(owner);

  await sendOperation(owner, counterId, 'first');

  expect(
    await server.readDocument(`activity/${counterId}_first`),
  ).toMatchObject({
    deviceId: owner.deviceId,
    displayName: 'Sam',
    source: 'app',
    at: server.nowMs,
  });
});

test('clamps each operation before applying the next', async () => {
  const counterId = await createUpDownCounter(owner, {startValue: 9, max: 10});

  const response = await applyDeltas(owner, counterId, [2, -2]);

  expect(response).toMatchObject({value: 8, isClamped: true});
});

test('clamps to MAX_VALUE when the counter has no max', async () => {
  const counterId = await createUpDownCounter(owner, {startValue: 5});

  const response = await applyDeltas(owner, counterId, [MAX_VALUE]);

  expect(response).toMatchObject({value: MAX_VALUE, isClamped: true});
});

test('hides a change that the clamp reduces to nothing, and keeps the version', async () => {
  const counterId = await createUpDownCounter(owner, {max: 0});

  const response = await applyDeltas(owner, counterId, [1]);

  expect(response).toMatchObject({value: 0, version: 0, isClamped: true});
  expect(await server.readEntries('increment')).toMatchObject([
    {isVisible: false, delta: 0},
  ]);
});

test('ignores the replay of a fully clamped change once the bound would allow it', async () => {
  const counterId = await createUpDownCounter(owner, {max: 0});
  await sendOperation(owner, counterId, 'clamped');
  await applyDeltas(owner, counterId, [-5]);

  const response = await sendOperation(owner, counterId, 'clamped');

  expect(response).toMatchObject({value: -5, isClamped: true});
});

test('answers a repeated opId with the current value and version', async () => {
  const counterId = await createUpDownCounter(owner);
  await sendOperation(owner, counterId, 'first');
  await applyDeltas(owner, counterId, [10]);

  const response = await sendOperation(owner, counterId, 'first');

  expect(response).toMatchObject({value: 11, version: 2, isClamped: false});
});

test('applies only the new operations of a batch, each once', async () => {
  const counterId = await createUpDownCounter(owner);
  await sendOperation(owner, counterId, 'first');

  const response = await owner.callFunction('changeCounter', {
    counterId,
    operations: ['first', 'second', 'second'].map(opId => ({opId, delta: 1})),
  });

  expect(response).toMatchObject({value: 2, version: 2});
});

test('acknowledges a retry from a member who has since become a viewer', async () => {
  const {counterId, ...members} = await createSharedCounter(server);
  await sendOperation(members.editor, counterId, 'first');
  await members.owner.callFunction('changeMemberRole', {
    counterId,
    deviceId: members.editor.deviceId,
    role: 'viewer',
  });

  const response = await sendOperation(members.editor, counterId, 'first');

  expect(response).toMatchObject({value: 1, version: 1});
});

test('keeps `at` from decreasing when the clock moves back', async () => {
  const counterId = await createUpDownCounter(owner);
  const createdAt = server.nowMs;
  server.nowMs -= MINUTE_MS;

  await applyDeltas(owner, counterId, [1]);

  expect(await server.readEntries('increment')).toMatchObject([
    {at: createdAt},
  ]);
});

test('refuses a counter of another type', async () => {
  const counterId = await createCountdown(owner);

  expect(await getOutcome(applyDeltas(owner, counterId, [1]))).toBe(
    'wrong_counter_type',
  );
});

test('refuses more than MAX_OPERATIONS_PER_REQUEST operations', async () => {
  const counterId = await createUpDownCounter(owner);
  const deltas = Array(MAX_OPERATIONS_PER_REQUEST + 1).fill(1);

  await expectFieldError(applyDeltas(owner, counterId, deltas), 'operations');
});

describe('simultaneous requests to one instance', () => {
  test('share the commit that follows the first', async () => {
    const counterId = await createUpDownCounter(owner);

    const {writeCount} = await countFirestoreUsage(() =>
      Promise.all(
        [1, 2, 3].map(delta => applyDeltas(owner, counterId, [delta])),
      ),
    );

    // Three entries, and the counter once per commit.
    expect(writeCount).toBe(3 + 2);
  });

  test('each receive the value after their own operations', async () => {
    const counterId = await createUpDownCounter(owner);

    const responses = await Promise.all(
      [1, 2, 3].map(delta => applyDeltas(owner, counterId, [delta])),
    );

    expect(responses.map(({value}) => value)).toEqual([1, 3, 6]);
  });

  test('refuse only the callers who lack access', async () => {
    const {counterId, editor, viewer} = await createSharedCounter(server);
    const stranger = await server.createDevice();

    const outcomes = await Promise.all(
      [editor, stranger, viewer, editor].map(caller =>
        getOutcome(applyDeltas(caller, counterId, [1])),
      ),
    );

    expect(outcomes).toEqual([
      'ok',
      'counter_removed',
      'insufficient_role',
      'ok',
    ]);
    expect(await server.readCounter(counterId)).toMatchObject({value: 2});
  });

  test('apply a shared opId once', async () => {
    const counterId = await createUpDownCounter(owner);

    await Promise.all(
      ['first', 'second', 'second'].map(opId =>
        sendOperation(owner, counterId, opId),
      ),
    );

    expect(await server.readCounter(counterId)).toMatchObject({value: 2});
  });
});
