import {
  DEFAULT_NOTIFICATION_SETTINGS,
  FIRESTORE_FORMAT_VERSION,
} from '../../lib/Domain/documents';
import {
  createRecoveryCode,
  formatRecoveryCode,
} from '../../lib/Domain/recoveryCode';
import {hashSecret} from '../../lib/Domain/secrets';
import {adminAuth} from '../support/admin';
import {createUpDownCounter} from '../support/counterBuilders';
import {
  HostedServer,
  type HostedClient,
  type HostedDevice,
} from '../support/hostedServer';
import {countOutcomes, getOutcome} from '../support/outcomes';

let server: HostedServer;
let device: HostedDevice;

beforeEach(async () => {
  server = new HostedServer();
  device = await server.createDevice();
});

function sendRegistration(client: HostedClient, code = createRecoveryCode()) {
  return client.callFunction('registerDevice', {
    displayName: 'Kim',
    secretHash: hashSecret(code),
  });
}

async function createUnregisteredClient(): Promise<HostedClient> {
  return server.createClient((await adminAuth.createUser({})).uid);
}

async function restoreClaims(recoveryCode: string) {
  const {customToken} = await server
    .createClient()
    .callFunction('restoreDevice', {recoveryCode});
  const payload = customToken.split('.')[1]!;
  return JSON.parse(Buffer.from(payload, 'base64url').toString());
}

describe('registerDevice', () => {
  test('stores a free device with the hash of its recovery code', async () => {
    expect(await server.readDocument(`devices/${device.deviceId}`)).toEqual({
      id: device.deviceId,
      displayName: 'Sam',
      secretHash: hashSecret(device.recoveryCode),
      sessionVersion: 0,
      isPro: false,
      ownedCounterCount: 0,
      notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
      pushToken: null,
      createdAt: server.nowMs,
      deletedAt: null,
      formatVersion: FIRESTORE_FORMAT_VERSION,
    });
  });

  test('changes nothing when repeated', async () => {
    const database = await server.readDatabase();

    await sendRegistration(device);

    expect(await server.readDatabase()).toEqual(database);
  });

  test('gives a recovery code to one of several simultaneous users', async () => {
    const code = createRecoveryCode();
    const clients = await Promise.all([1, 2, 3].map(createUnregisteredClient));

    expect(
      await countOutcomes(
        clients.map(client => sendRegistration(client, code)),
      ),
    ).toEqual({ok: 1, secret_in_use: 2});
  });
});

describe('restoreDevice', () => {
  test('accepts the code in lower case with separators', async () => {
    const typedCode = formatRecoveryCode(device.recoveryCode).toLowerCase();

    expect(await restoreClaims(typedCode)).toMatchObject({
      uid: device.deviceId,
      claims: {sessionVersion: 0},
    });
  });

  test('refuses the stored hash in place of the code', async () => {
    expect(
      await getOutcome(restoreClaims(hashSecret(device.recoveryCode))),
    ).toBe('invalid_recovery_code');
  });
});

describe('replaceRecoveryCode', () => {
  const NEW_CODE = createRecoveryCode();
  const sendReplacement = () =>
    device.callFunction('replaceRecoveryCode', {
      secretHash: hashSecret(NEW_CODE),
    });

  test('makes the new code restore the next session', async () => {
    await sendReplacement();

    expect(await restoreClaims(NEW_CODE)).toMatchObject({
      uid: device.deviceId,
      claims: {sessionVersion: 1},
    });
  });

  test('invalidates the old code', async () => {
    await sendReplacement();

    expect(await getOutcome(restoreClaims(device.recoveryCode))).toBe(
      'invalid_recovery_code',
    );
  });

  test('gives no token to a signed-out phone that presents the new hash', async () => {
    await sendReplacement();

    expect(await getOutcome(sendReplacement())).toBe('session_revoked');
  });

  test("revokes the refresh tokens, which ends the other phones' reads", async () => {
    const revokeRefreshTokens = jest.spyOn(adminAuth, 'revokeRefreshTokens');

    await device.callFunction('replaceRecoveryCode', {
      secretHash: hashSecret(createRecoveryCode()),
    });

    expect(revokeRefreshTokens).toHaveBeenCalledWith(device.deviceId);
  });

  test('revokes the API keys', async () => {
    await server.firestore
      .doc('apiKeys/key')
      .set({deviceId: device.deviceId, revokedAt: null});

    await sendReplacement();

    expect(await server.readDocument('apiKeys/key')).toMatchObject({
      revokedAt: server.nowMs,
    });
  });
});

test('a new display name reaches memberships but not logged entries', async () => {
  await createUpDownCounter(device);

  await device.callFunction('updateDisplayName', {displayName: ' Alex '});

  expect(await server.readCollection('memberships')).toMatchObject([
    {displayName: 'Alex'},
  ]);
  expect(await server.readEntries('create')).toMatchObject([
    {displayName: 'Sam'},
  ]);
});
