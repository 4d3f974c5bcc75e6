import fc from 'fast-check';
import {ApiError} from '../../lib/Apis/apiError';
import {
  requestSchemas,
  type CallableName,
  type CallableRequest,
} from '../../lib/Domain/callables';
import {MAX_REQUEST_BYTES, MAX_VALUE} from '../../lib/Domain/limits';
import {HostedServer} from '../support/hostedServer';
import {
  createSharedCounter,
  type SharedCounter,
} from '../support/sharedCounter';
import {CALLABLE_NAMES, createValidRequests} from '../support/validRequests';

const RUN_OPTIONS = {
  seed: Number(process.env.COUNTALONG_SEED ?? 1),
  numRuns: Number(process.env.COUNTALONG_RUN_COUNT ?? 25),
};

const arbitraryValue = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.string({unit: 'binary', maxLength: 200}),
  fc.constantFrom<unknown>(
    '',
    '.',
    '..',
    'a/b',
    '__name__',
    '_'.repeat(22),
    '9:__a__',
    '\0',
    '\ud800',
    'x'.repeat(5000),
    -1,
    0.5,
    MAX_VALUE + 1,
    Number.MAX_VALUE,
    null,
    [null],
    [{}],
  ),
);

let server: HostedServer;
let shared: SharedCounter;

async function arrangeServer(): Promise<void> {
  server = new HostedServer();
  shared = await createSharedCounter(server);
}

/** Generates arbitrary JSON, and `validRequest` with one field replaced or removed. */
function createArbitraryRequest(validRequest: object) {
  const field = fc.constantFrom('unknownField', ...Object.keys(validRequest));
  const mutation = fc
    .tuple(field, fc.option(arbitraryValue, {nil: undefined}))
    .map(([name, value]) =>
      JSON.parse(JSON.stringify({...validRequest, [name]: value})),
    );
  return fc.oneof({arbitrary: mutation, weight: 4}, arbitraryValue);
}

function sendRequest(name: CallableName, data: unknown) {
  return shared.owner.callFunction(name, data as CallableRequest<typeof name>);
}

describe('malformed or oversized input', () => {
  beforeAll(arrangeServer);

  test.each(CALLABLE_NAMES)(
    '%s names the field and changes nothing',
    async name => {
      const validRequest = createValidRequests(shared)[name];
      const oversizedRequest = {
        ...validRequest,
        padding: 'x'.repeat(MAX_REQUEST_BYTES),
      };
      const malformedRequests = fc.sample(
        createArbitraryRequest(validRequest).filter(
          data => !requestSchemas[name].safeParse(data).success,
        ),
        RUN_OPTIONS,
      );
      const database = await server.readDatabase();

      for (const data of [oversizedRequest, ...malformedRequests]) {
        await expect(sendRequest(name, data)).rejects.toMatchObject({
          reason: 'invalid_argument',
          details: {field: expect.stringMatching(/\w/)},
        });
      }
      expect(await server.readDatabase()).toEqual(database);
    },
  );
});

describe('arbitrary input', () => {
  beforeEach(arrangeServer);

  test.each(CALLABLE_NAMES)('%s raises no internal error', async name => {
    const request = createArbitraryRequest(createValidRequests(shared)[name]);

    await fc.assert(
      fc.asyncProperty(request, data =>
        sendRequest(name, data).then(
          () => true,
          error => error instanceof ApiError,
        ),
      ),
      RUN_OPTIONS,
    );
    expect(server.logEntries).not.toContainEqual(
      expect.objectContaining({event: 'erasure_interrupted'}),
    );
  });
});
