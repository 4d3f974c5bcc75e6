import {MINUTE_MS, SECOND_MS} from '../../lib/Domain/durations';
import {API_REQUESTS_PER_MINUTE} from '../../lib/Domain/limits';
import {
  createApiClient,
  createIntegrator,
  expectRefusal,
} from '../support/apiClient';
import {hostHttpFunction} from '../support/hostedFunctions';

let nowMs: number;
let origins: string[];
let integrator: Awaited<ReturnType<typeof createIntegrator>>;

beforeEach(async () => {
  // Far ahead, so that no other test's purge deletes the record.
  nowMs = Date.parse('2190-01-01T00:00:50Z');
  const clock = {getNowMs: () => nowMs};
  origins = await Promise.all(
    [1, 2, 3].map(() => hostHttpFunction('serveApi', {clock})),
  );
  integrator = await createIntegrator();
});

/** Spreads concurrent requests over the instances. Returns how many were admitted. */
async function countAdmitted(
  requestCount: number,
  {sendRequest} = integrator,
): Promise<number> {
  const responses = await Promise.all(
    Array.from({length: requestCount}, (_, index) =>
      sendRequest('GET', '/v1/counters', {
        origin: origins[index % origins.length],
      }),
    ),
  );
  expect(
    responses.filter(({status}) => status !== 200 && status !== 429),
  ).toEqual([]);
  return responses.filter(({status}) => status === 200).length;
}

test('admits exactly 60 of 90 concurrent requests across three instances', async () => {
  expect(await countAdmitted(90)).toBe(60);
});

test('sends Retry-After with the time until the oldest request expires', async () => {
  await countAdmitted(API_REQUESTS_PER_MINUTE);
  nowMs += 20 * SECOND_MS;

  const response = await integrator.sendRequest('GET', '/v1/counters', {
    origin: origins[0],
  });

  expectRefusal(response, 429, {reason: 'rate_limit_exceeded'});
  expect(response.headers.get('Retry-After')).toBe('40');
});

test('frees only the requests that are a minute old', async () => {
  await countAdmitted(5);
  nowMs += MINUTE_MS / 2;
  await countAdmitted(API_REQUESTS_PER_MINUTE);
  nowMs += MINUTE_MS / 2;

  expect(await countAdmitted(10)).toBe(5);
});

test('counts each key separately', async () => {
  await countAdmitted(API_REQUESTS_PER_MINUTE);
  const otherKey = await createApiClient(integrator.device);

  expect(await countAdmitted(1, {...integrator, ...otherKey})).toBe(1);
});
