import {MAX_PHONE_KEYS} from '../../functions/src/apiKeys/createApiKey';
import type {ApiKey} from '../../lib/Domain/documents';
import {MAX_API_KEYS} from '../../lib/Domain/limits';
import {hashSecret} from '../../lib/Domain/secrets';
import {readDocument, readDocuments} from '../support/admin';
import {
  createApiClient,
  createIntegrator,
  createRequestSender,
  expectRefusal,
} from '../support/apiClient';
import {createTestDevice, setPro, type TestDevice} from '../support/testDevice';

const INVALID_KEY = {reason: 'invalid_api_key'};

function createKeys(device: TestDevice, count: number, kind?: ApiKey['kind']) {
  return Promise.allSettled(
    Array.from({length: count}, () => createApiClient(device, kind)),
  );
}

function readLiveKeys({deviceId}: TestDevice) {
  return readDocuments<ApiKey>('apiKeys', {deviceId, revokedAt: null});
}

describe('createApiKey', () => {
  test('stores the hash and a prefix, not the key', async () => {
    const {apiKey, keyId} = await createIntegrator();

    const stored = await readDocument<ApiKey>(`apiKeys/${keyId}`);

    expect(stored).toMatchObject({
      label: 'Script',
      hash: hashSecret(apiKey),
      prefix: apiKey.slice(0, 8),
    });
    expect(JSON.stringify(stored)).not.toContain(apiKey.slice(8));
  });

  test.each(['personal', 'phone'] as const)(
    'refuses a %s key without Pro',
    async kind => {
      await expect(
        createApiClient(await createTestDevice(), kind),
      ).rejects.toMatchObject({
        reason: 'pro_required',
      });
    },
  );

  test('refuses a blank label', async () => {
    const device = await createTestDevice({isPro: true});

    await expect(
      device.callFunction('createApiKey', {label: '  '}),
    ).rejects.toMatchObject({
      reason: 'invalid_argument',
      details: {field: 'label'},
    });
  });

  test('admits MAX_API_KEYS concurrent requests, beside a phone key', async () => {
    const device = await createTestDevice({isPro: true});
    await createApiClient(device, 'phone');

    const outcomes = await createKeys(device, MAX_API_KEYS + 3);

    expect(outcomes.filter(({status}) => status === 'rejected')).toMatchObject(
      Array(3).fill({reason: {reason: 'api_key_limit_exceeded'}}),
    );
    expect(await readLiveKeys(device)).toHaveLength(MAX_API_KEYS + 1);
  });

  test('revokes the oldest phone key beyond MAX_PHONE_KEYS', async () => {
    const device = await createTestDevice({isPro: true});
    const oldest = await createApiClient(device, 'phone');

    await createKeys(device, MAX_PHONE_KEYS, 'phone');

    expect(await readLiveKeys(device)).toHaveLength(MAX_PHONE_KEYS);
    expectRefusal(
      await oldest.sendRequest('GET', '/v1/counters'),
      401,
      INVALID_KEY,
    );
  });
});

describe('revokeApiKey', () => {
  test('stops the key at once', async () => {
    const {device, keyId, sendRequest} = await createIntegrator();
    await sendRequest('GET', '/v1/counters');

    await device.callFunction('revokeApiKey', {keyId});

    expectRefusal(await sendRequest('GET', '/v1/counters'), 401, INVALID_KEY);
  });

  test('works after Pro has ended', async () => {
    const {device, keyId} = await createIntegrator();
    await setPro(device.deviceId, false);

    await device.callFunction('revokeApiKey', {keyId});

    expect(await readLiveKeys(device)).toEqual([]);
  });

  test("refuses another device's key", async () => {
    const {device, keyId} = await createIntegrator();
    const stranger = await createTestDevice({isPro: true});

    await expect(
      stranger.callFunction('revokeApiKey', {keyId}),
    ).rejects.toMatchObject({
      details: {field: 'keyId'},
    });
    expect(await readLiveKeys(device)).toHaveLength(1);
  });
});

describe('API authentication', () => {
  test('names the missing Authorization header', async () => {
    const response = await createRequestSender(null)('GET', '/v1/counters');

    expectRefusal(response, 401, {
      ...INVALID_KEY,
      message: expect.stringContaining('Authorization: Bearer'),
    });
    expect(response.headers.get('WWW-Authenticate')).toBe('Bearer');
  });

  test('refuses the stored hash in place of the key', async () => {
    const {apiKey} = await createIntegrator();

    expectRefusal(
      await createRequestSender(hashSecret(apiKey))('GET', '/v1/counters'),
      401,
      INVALID_KEY,
    );
  });

  test('refuses a key whose device has lost Pro', async () => {
    const {device, sendRequest} = await createIntegrator();

    await setPro(device.deviceId, false);

    expectRefusal(await sendRequest('GET', '/v1/counters'), 403, {
      reason: 'pro_required',
    });
  });

  test('refuses a key after the recovery code is replaced', async () => {
    const {device, sendRequest} = await createIntegrator();

    await device.callFunction('replaceRecoveryCode', {
      secretHash: hashSecret(device.deviceId),
    });

    expectRefusal(await sendRequest('GET', '/v1/counters'), 401, INVALID_KEY);
  });

  test('refuses a key after its device is erased', async () => {
    const {device, sendRequest} = await createIntegrator();

    await device.callFunction('deleteDeviceData', {});

    expectRefusal(await sendRequest('GET', '/v1/counters'), 401, INVALID_KEY);
  });
});
