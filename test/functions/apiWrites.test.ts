import {readActivity, readCounter} from '../support/admin';
import {
  createApiClient,
  createIntegrator,
  expectRefusal,
  type Integrator,
} from '../support/apiClient';
import {
  addMember,
  applyDeltas,
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
} from '../support/counterBuilders';
import {createTestDevice, type TestDevice} from '../support/testDevice';

let integrator: Integrator;
let counterId: string;

beforeEach(async () => {
  integrator = await createIntegrator();
  counterId = await createUpDownCounter(integrator.device, {
    startValue: 5,
    max: 10,
  });
});

function postChange(
  delta: number,
  headers = {},
  send = integrator.sendRequest,
) {
  return send('POST', `/v1/counters/${counterId}/changes`, {
    body: {delta},
    headers,
  });
}

function putValue(body: object) {
  return integrator.sendRequest('PUT', `/v1/counters/${counterId}/value`, {
    body,
  });
}

function postReset(body?: object) {
  return integrator.sendRequest('POST', `/v1/counters/${counterId}/reset`, {
    body,
  });
}

describe('POST /v1/counters/{id}/changes', () => {
  test('adds delta', async () => {
    expect((await postChange(-2)).body).toEqual({
      value: 3,
      version: 1,
      isClamped: false,
    });
  });

  test('clamps to max', async () => {
    expect((await postChange(50)).body).toMatchObject({
      value: 10,
      isClamped: true,
    });
  });

  test('applies concurrent requests with one Idempotency-Key once', async () => {
    const headers = {'Idempotency-Key': 'order 17/a'};

    const responses = await Promise.all(
      [1, 2, 3].map(() => postChange(1, headers)),
    );

    expect(responses.map(({body}) => body.value)).toEqual([6, 6, 6]);
  });

  test('scopes an Idempotency-Key to its API key', async () => {
    const headers = {'Idempotency-Key': '1'};
    const otherClient = await createApiClient(integrator.device);
    await postChange(1, headers);

    expect(
      (await postChange(1, headers, otherClient.sendRequest)).body.value,
    ).toBe(7);
  });

  test("applies a widget's retry once after its phone key was replaced", async () => {
    const headers = {'Idempotency-Key': 'tap-1'};
    const oldClient = await createApiClient(integrator.device, 'phone');
    await postChange(1, headers, oldClient.sendRequest);
    const newClient = await createApiClient(integrator.device, 'phone');

    const {body} = await postChange(1, headers, newClient.sendRequest);

    expect(body.value).toBe(6);
  });

  test.each([
    ['phone', 'widget', 'widget'],
    ['phone', 'shortcut', 'shortcut'],
    ['personal', 'widget', 'api'],
  ] as const)(
    'logs a %s key that claims %s as source %s',
    async (kind, claim, source) => {
      const client = await createApiClient(integrator.device, kind);

      await postChange(1, {'X-Countalong-Source': claim}, client.sendRequest);

      expect((await readActivity(counterId)).at(-1)).toMatchObject({
        source,
        displayName: 'Sam',
      });
    },
  );

  test('refuses a countdown', async () => {
    counterId = await createCountdown(integrator.device);

    expectRefusal(await postChange(1), 409, {reason: 'wrong_counter_type'});
  });
});

describe('PUT /v1/counters/{id}/value', () => {
  test('sets the value at the expected version', async () => {
    expect((await putValue({value: 8, expectedVersion: 0})).body).toEqual({
      value: 8,
      version: 1,
    });
  });

  test('returns the current state for a stale version', async () => {
    await applyDeltas(integrator.device, counterId, [1]);

    expectRefusal(await putValue({value: 8, expectedVersion: 0}), 409, {
      reason: 'version_conflict',
      value: 6,
      version: 1,
    });
  });

  test('refuses a value above max', async () => {
    expectRefusal(await putValue({value: 11, expectedVersion: 0}), 400, {
      reason: 'invalid_argument',
      field: 'value',
    });
  });
});

describe('POST /v1/counters/{id}/reset', () => {
  test('returns to the start value without a body', async () => {
    await applyDeltas(integrator.device, counterId, [3]);

    expect((await postReset()).body).toEqual({value: 5, version: 2});
  });

  test('refuses a stale expectedVersion', async () => {
    await applyDeltas(integrator.device, counterId, [3]);

    expectRefusal(await postReset({expectedVersion: 0}), 409, {
      reason: 'version_conflict',
    });
  });

  test('restarts a streak on localDate', async () => {
    counterId = await createDaysSinceCounter(integrator.device, {
      startAt: '2020-01-01',
    });

    await postReset({localDate: '2020-01-13'});

    expect(await readCounter(counterId)).toMatchObject({startAt: '2020-01-13'});
  });
});

describe.each([
  ['change', () => postChange(1)],
  ['set', () => putValue({value: 1, expectedVersion: 0})],
  ['reset', () => postReset()],
])("%s on another owner's counter", (_name, sendWrite) => {
  let owner: TestDevice;

  beforeEach(async () => {
    owner = await createTestDevice();
    counterId = await createUpDownCounter(owner);
  });

  test('is applied for an editor', async () => {
    await addMember(owner, counterId, integrator.device, 'editor');

    expect((await sendWrite()).body.version).toBe(1);
  });

  test('is refused for a viewer', async () => {
    await addMember(owner, counterId, integrator.device, 'viewer');

    expectRefusal(await sendWrite(), 403, {reason: 'insufficient_role'});
  });

  test('is refused for a stranger', async () => {
    expectRefusal(await sendWrite(), 404, {reason: 'counter_removed'});
  });
});
