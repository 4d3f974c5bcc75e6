/** Replays the requests that the native clients send against the emulated API. */
import {createUuid} from '../../lib/Domain/random';
import requests from '../native/fixtures/widgetRequests.json';
import {
  findMatches,
  KOTLIN_ROOT,
  readText,
} from '../native/support/nativeFiles';
import {readActivity} from '../support/admin';
import {createApiClient} from '../support/apiClient';
import {
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
  getRelativeDate,
} from '../support/counterBuilders';
import {createTestDevice} from '../support/testDevice';

const SWIFT_CLIENT = readText('ios/Shared/CounterApi.swift');
const KOTLIN_CLIENT = readText(`${KOTLIN_ROOT}/widget/core/CounterApi.kt`);

async function createWidgetClient() {
  const device = await createTestDevice({isPro: true});
  const {sendRequest} = await createApiClient(device, 'phone');
  const today = getRelativeDate({});

  async function replayRequest(
    name: keyof typeof requests,
    counterId: string,
    idempotencyKey = createUuid(),
  ) {
    const {method, path, source, body} = requests[name];
    const response = await sendRequest(
      method,
      path.replace('{id}', counterId),
      {
        body: body?.replace('{today}', today),
        headers: source
          ? {
              'Content-Type': 'application/json',
              'Idempotency-Key': idempotencyKey,
              'X-Countalong-Source': source,
            }
          : {},
      },
    );
    return response.body;
  }

  return {device, today, replayRequest};
}

function listFields(source: string, declaration: RegExp): string[] {
  return findMatches(findMatches(source, declaration)[0]!, /(\w+):/g);
}

test('a resent widget tap counts once, with the source widget', async () => {
  const {device, replayRequest} = await createWidgetClient();
  const counterId = await createUpDownCounter(device);
  const idempotencyKey = createUuid();

  await replayRequest('widgetChange', counterId, idempotencyKey);
  const result = await replayRequest('widgetChange', counterId, idempotencyKey);

  expect(result).toMatchObject({value: 2, version: 1});
  expect(
    (await readActivity(counterId)).filter(({action}) => action !== 'create'),
  ).toMatchObject([{action: 'increment', source: 'widget'}]);
});

test('shortcuts change and reset a count, with the source shortcut', async () => {
  const {device, replayRequest} = await createWidgetClient();
  const counterId = await createUpDownCounter(device, {startValue: 10});

  const changed = await replayRequest('shortcutChange', counterId);
  const reset = await replayRequest('upDownReset', counterId);

  expect([changed.value, reset.value]).toEqual([5, 10]);
  expect(
    (await readActivity(counterId)).filter(({source}) => source === 'shortcut'),
  ).toHaveLength(2);
});

test("a shortcut restarts a streak on the phone's date", async () => {
  const {device, today, replayRequest} = await createWidgetClient();
  const counterId = await createDaysSinceCounter(device);

  await replayRequest('streakReset', counterId);

  expect(await replayRequest('fetchCounter', counterId)).toMatchObject({
    startAt: today,
  });
});

test('the API returns every counter field that Swift and Kotlin decode', async () => {
  const {device, replayRequest} = await createWidgetClient();
  const counterIds = [
    await createCountdown(device),
    await createDaysSinceCounter(device),
  ];

  const responses = await Promise.all(
    counterIds.map(counterId => replayRequest('fetchCounter', counterId)),
  );

  const swiftFields = listFields(SWIFT_CLIENT, /RemoteCounter: \w+ \{([^}]+)/g);
  expect(listFields(KOTLIN_CLIENT, /class RemoteCounter\(([^)]+)/g)).toEqual(
    swiftFields,
  );
  expect(responses.flatMap(Object.keys)).toEqual(
    expect.arrayContaining(swiftFields),
  );
});

// check:native runs the Kotlin client against the same fixture.
test('the Swift client holds the paths, headers and body keys of the fixture', () => {
  const templates = Object.values(requests);
  const expectedTexts = [
    ...templates.map(({path}) => `"${path.replace(/(?<==).*/, '')}`),
    ...templates.flatMap(({body}) => findMatches(body ?? '', /("\w+":)/g)),
    '"Idempotency-Key"',
    '"X-Countalong-Source"',
  ];
  const source = SWIFT_CLIENT.replace(/(?<=counters\/)\\\([\w.]+\)/g, '{id}');

  expect(expectedTexts.filter(text => !source.includes(text))).toEqual([]);
});
