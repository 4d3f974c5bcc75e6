import fc from 'fast-check';
import {API_ROUTES} from '../../functions/src/api/apiRouter';
import {MAX_REQUEST_BYTES} from '../../lib/Domain/limits';
import {adminFirestore, readActivity} from '../support/admin';
import {
  createIntegrator,
  expectRefusal,
  type SendRequest,
} from '../support/apiClient';
import {createUpDownCounter} from '../support/counterBuilders';

const PROPERTY_OPTIONS = {seed: 6, numRuns: 20};
const ROUTES = API_ROUTES.map(([method, path]) => [method, path] as const);
const READ_ROUTES = ROUTES.filter(([method]) => method === 'GET');
const WRITE_ROUTES = ROUTES.filter(([method]) => method !== 'GET');
const VALID_BODIES: Record<string, object> = {
  changes: {delta: 1},
  value: {value: 1, expectedVersion: 0},
  reset: {expectedVersion: 0, localDate: '2020-01-01'},
};

let integrator: Awaited<ReturnType<typeof createIntegrator>>;
let counterId: string;

beforeEach(async () => {
  integrator = await createIntegrator();
  counterId = await createUpDownCounter(integrator.device);
});

const sendRequest: SendRequest = (method, path, options) =>
  integrator.sendRequest(
    method,
    path.replace(':counterId', counterId),
    options,
  );

function getValidBody(path: string) {
  return VALID_BODIES[path.slice(path.lastIndexOf('/') + 1)];
}

/** Asserts that every generated request gets `invalid_argument` and that nothing is written. */
async function assertRefused<Input>(
  inputs: fc.Arbitrary<Input>,
  send: (input: Input) => ReturnType<SendRequest>,
) {
  await fc.assert(
    fc.asyncProperty(inputs, async input => {
      await adminFirestore.doc(`rateLimits/${integrator.keyId}`).delete();
      expectRefusal(await send(input), 400, {reason: 'invalid_argument'});
    }),
    PROPERTY_OPTIONS,
  );
  expect(await readActivity(counterId)).toMatchObject([{action: 'create'}]);
}

const invalidText = fc.oneof(
  fc.string({unit: 'grapheme'}).map(text => `${text}!`),
  fc.constantFrom('__name__', 'a/b', '-1.5', '9'.repeat(2000)),
);
const invalidFieldValue = fc.oneof(
  invalidText,
  fc.jsonValue({maxDepth: 2}).filter(value => typeof value !== 'number'),
  fc.constantFrom(0.5, 1e16, -1e300),
);

describe.each(WRITE_ROUTES)('%s %s', (method, path) => {
  const validBody = getValidBody(path) ?? {};

  test('refuses a field with a wrong value', () =>
    assertRefused(
      fc.tuple(fc.constantFrom(...Object.keys(validBody)), invalidFieldValue),
      ([field, value]) =>
        sendRequest(method, path, {body: {...validBody, [field]: value}}),
    ));

  test('refuses text that is no JSON object', () =>
    assertRefused(
      fc.oneof(invalidText, fc.constantFrom('null', '[]', '1', '{"delta":')),
      body => sendRequest(method, path, {body}),
    ));

  test('names an unknown field', async () => {
    expectRefusal(
      await sendRequest(method, path, {body: {...validBody, version: 1}}),
      400,
      {
        reason: 'invalid_argument',
        message: expect.stringContaining('"version"'),
      },
    );
  });

  test('refuses an oversized body', async () => {
    const body = JSON.stringify(validBody).padEnd(MAX_REQUEST_BYTES + 1);

    expectRefusal(await sendRequest(method, path, {body}), 413, {
      reason: 'request_too_large',
    });
  });

  test.each([
    ['Idempotency-Key', 'k'.repeat(256)],
    ['X-Countalong-Source', 'app'],
  ])('refuses an invalid %s header', async (field, value) => {
    const response = await sendRequest(method, path, {
      body: validBody,
      headers: {[field]: value},
    });

    expectRefusal(response, 400, {reason: 'invalid_argument', field});
  });
});

test.each(READ_ROUTES)(
  '%s %s refuses malformed query parameters',
  (method, path) => {
    const names = path.endsWith(':counterId')
      ? ['timeZone']
      : ['limit', 'cursor'];
    return assertRefused(
      fc.tuple(fc.constantFrom(...names), invalidText),
      ([name, text]) =>
        sendRequest(method, `${path}?${name}=${encodeURIComponent(text)}`),
    );
  },
);

test.each(ROUTES.filter(([, path]) => path.includes(':counterId')))(
  '%s %s refuses a malformed counterId',
  (method, path) =>
    assertRefused(
      invalidText.filter(text => !/[/\\?#%]/.test(text)),
      text =>
        sendRequest(
          method,
          path.replace(':counterId', encodeURIComponent(text)),
          {body: getValidBody(path)},
        ),
    ),
);

describe('curl -d without a Content-Type', () => {
  const path = '/v1/counters/:counterId/changes';
  const headers = {'Content-Type': 'application/x-www-form-urlencoded'};

  test('is read as JSON', async () => {
    const {body} = await sendRequest('POST', path, {
      body: '{"delta": 3}',
      headers,
    });

    expect(body.value).toBe(3);
  });

  test('says that form fields must be JSON', async () => {
    expectRefusal(
      await sendRequest('POST', path, {body: 'delta=3', headers}),
      400,
      {
        reason: 'invalid_argument',
        message: expect.stringContaining('body must be JSON'),
      },
    );
  });
});

test('names the right method for a route', async () => {
  const response = await sendRequest('GET', '/v1/counters/:counterId/reset');

  expectRefusal(response, 405, {reason: 'method_not_allowed'});
  expect(response.headers.get('Allow')).toBe('POST');
});

test('lists the routes for an unknown path', async () => {
  expectRefusal(await sendRequest('GET', '/counters'), 404, {
    reason: 'route_not_found',
    message: expect.stringContaining('GET /v1/counters'),
  });
});
