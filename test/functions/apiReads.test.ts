import {API_ROUTES} from '../../functions/src/api/apiRouter';
import {DAY_MS, HOUR_MS} from '../../lib/Domain/durations';
import {createUuid} from '../../lib/Domain/random';
import {
  createIntegrator,
  expectRefusal,
  type SendRequest,
} from '../support/apiClient';
import {
  addMember,
  applyDeltas,
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
} from '../support/counterBuilders';
import {hostHttpFunction} from '../support/hostedFunctions';
import {openApiDocument} from '../support/openApi';
import {createTestDevice, type TestDevice} from '../support/testDevice';

let device: TestDevice;
let sendRequest: SendRequest;

beforeEach(async () => {
  ({device, sendRequest} = await createIntegrator());
});

async function readAt(instant: string, path: string) {
  const clock = {getNowMs: () => Date.parse(instant)};
  const origin = await hostHttpFunction('serveApi', {clock});
  return (await sendRequest('GET', path, {origin})).body;
}

test('documents exactly the routes that it serves', () => {
  const documentedRoutes = Object.entries(openApiDocument.paths).flatMap(
    ([path, operations]) =>
      Object.keys(operations).map(
        method =>
          `${method.toUpperCase()} ${path.replace('{counterId}', ':counterId')}`,
      ),
  );

  expect(documentedRoutes.sort()).toEqual(
    API_ROUTES.map(([method, path]) => `${method} ${path}`).sort(),
  );
});

describe('GET /v1/counters/{id}', () => {
  test('returns an up/down counter with its value and version', async () => {
    const id = await createUpDownCounter(device, {step: 2, max: 10});
    await applyDeltas(device, id, [2, 2]);

    const {body} = await sendRequest('GET', `/v1/counters/${id}`);

    expect(body).toMatchObject({
      id,
      role: 'owner',
      value: 4,
      version: 2,
      step: 2,
      min: null,
      max: 10,
    });
  });

  test("returns a countdown's remaining time", async () => {
    const id = await createCountdown(device, {
      targetLocalDateTime: '2150-06-12T15:00',
    });

    expect(
      await readAt('2150-06-10T12:00Z', `/v1/counters/${id}`),
    ).toMatchObject({
      status: 'upcoming',
      value: 2,
      remainingMs: 2 * DAY_MS + 3 * HOUR_MS,
      remaining: {days: 2, hours: 3, minutes: 0, seconds: 0},
    });
  });

  test('returns no remaining time once the event has passed', async () => {
    const id = await createCountdown(device, {
      targetLocalDateTime: '2150-06-12T15:00',
    });

    expect(
      await readAt('2150-06-13T00:00Z', `/v1/counters/${id}`),
    ).toMatchObject({
      status: 'passed',
      value: 0,
      remainingMs: 0,
      remaining: null,
    });
  });

  test("returns a repeating event's next occurrence", async () => {
    const id = await createCountdown(device, {
      targetLocalDateTime: '2150-06-12T15:00',
      recurrence: 'yearly',
    });

    expect(
      await readAt('2150-07-01T00:00Z', `/v1/counters/${id}`),
    ).toMatchObject({
      targetLocalDateTime: '2151-06-12T15:00',
    });
  });

  test.each([
    ['', 9],
    ['?timeZone=Asia/Tokyo', 10],
  ])('counts the days of a streak with query %j as %i', async (query, days) => {
    const id = await createDaysSinceCounter(device, {startAt: '2020-01-01'});

    expect(
      await readAt('2020-01-10T20:00Z', `/v1/counters/${id}${query}`),
    ).toMatchObject({
      value: days,
      days,
      bestStreak: days,
      nextMilestone: {date: '2020-01-31', days: 30},
    });
  });

  test.each(['', '/activity'])(
    "hides a stranger's counter at path %j",
    async path => {
      const id = await createUpDownCounter(await createTestDevice());

      expectRefusal(
        await sendRequest('GET', `/v1/counters/${id}${path}`),
        404,
        {reason: 'counter_removed'},
      );
    },
  );
});

describe('GET /v1/counters', () => {
  test('lists owned and joined counters, but no deleted one', async () => {
    const owner = await createTestDevice();
    const joinedId = await createCountdown(owner);
    await addMember(owner, joinedId, device, 'viewer');
    const ownedId = await createDaysSinceCounter(device);
    await device.callFunction('deleteCounter', {
      counterId: await createUpDownCounter(device),
    });

    const {body} = await sendRequest('GET', '/v1/counters');

    expect(body.counters).toHaveLength(2);
    expect(body.counters).toEqual(
      expect.arrayContaining([
        expect.objectContaining({id: joinedId, role: 'viewer'}),
        expect.objectContaining({id: ownedId, role: 'owner'}),
      ]),
    );
  });

  test('pages by ID', async () => {
    const ids = [createUuid(), createUuid(), createUuid()].sort();
    await Promise.all(
      ids.map(counterId => createUpDownCounter(device, {counterId})),
    );

    const first = await sendRequest('GET', '/v1/counters?limit=2');
    const second = await sendRequest(
      'GET',
      `/v1/counters?limit=2&cursor=${first.body.nextCursor}`,
    );

    expect(first.body.counters).toMatchObject([{id: ids[0]}, {id: ids[1]}]);
    expect(second.body).toMatchObject({
      counters: [{id: ids[2]}],
      nextCursor: null,
    });
  });
});

describe('GET /v1/counters/{id}/activity', () => {
  test('pages newest first, without gaps or repeats while taps arrive', async () => {
    const id = await createUpDownCounter(device);
    await applyDeltas(device, id, [1, 1, 1]);
    const path = `/v1/counters/${id}/activity?limit=2`;

    const first = await sendRequest('GET', path);
    await applyDeltas(device, id, [1]);
    const second = await sendRequest(
      'GET',
      `${path}&cursor=${first.body.nextCursor}`,
    );

    expect(first.body.entries).toMatchObject([
      {newValue: 3, displayName: 'Sam'},
      {newValue: 2},
    ]);
    expect(second.body).toMatchObject({
      entries: [{newValue: 1}, {action: 'create'}],
      nextCursor: null,
    });
  });

  test('omits a change that was clamped to nothing', async () => {
    const id = await createUpDownCounter(device, {min: 0});
    await applyDeltas(device, id, [-1]);

    const {body} = await sendRequest('GET', `/v1/counters/${id}/activity`);

    expect(body.entries).toMatchObject([{action: 'create'}]);
  });
});
