import {signOut} from 'firebase/auth';
import {HOUR_MS} from '../../lib/Domain/durations';
import {createRecoveryCode} from '../../lib/Domain/recoveryCode';
import {hashSecret} from '../../lib/Domain/secrets';
import {startWithName} from '../../lib/Services/onboardingService';
import type {FakePlatform} from '../fakes/fakePlatform';
import {adminAuth} from '../support/admin';
import {startHeadlessPhone, type HeadlessPhone} from '../support/headlessPhone';
import {
  createUniqueName,
  killAppDuringCall,
  readDevicesNamed,
  waitForStatus,
} from '../support/sessionState';
import {createTestDevice} from '../support/testDevice';
import type {PhoneOptions} from '../support/testPhone';
import {waitUntil} from '../support/waitUntil';

function lockKeychain({secretStorage}: FakePlatform) {
  const error = new Error('The keychain is locked');
  jest.spyOn(secretStorage, 'getSecret').mockRejectedValue(error);
  jest.spyOn(secretStorage, 'setSecret').mockRejectedValue(error);
}

async function startWithUniqueName(options: PhoneOptions) {
  const name = createUniqueName();
  const phone = await startHeadlessPhone(options);
  await waitUntil(() => phone.context.stores.session.getState().isHydrated);
  startWithName(phone.context, name);
  return {phone, name};
}

async function expectOneRecoverableDevice(phone: HeadlessPhone, name: string) {
  await phone.waitForSignIn();
  expect(await readDevicesNamed(name)).toMatchObject([
    {id: phone.deviceId, secretHash: hashSecret(phone.secretStorage.secret!)},
  ]);
}

afterEach(() => jest.restoreAllMocks());

describe('an interrupted registration leaves one device', () => {
  test('when the response is lost', async () => {
    const {phone, name} = await startWithUniqueName({
      setUp: ({network}) => network.dropResponses('registerDevice'),
    });

    await expectOneRecoverableDevice(phone, name);
  });

  async function killDuringRegistration(
    moment: 'before_request' | 'before_response',
  ) {
    const {phone, name} = await startWithUniqueName({isOffline: true});
    phone.goOnline();
    await killAppDuringCall(phone, 'registerDevice', moment);
    return {phone, name};
  }

  test.each([{}, {losesAuthSession: true}])(
    'when the app is killed before the request, with %j',
    async loss => {
      const {phone, name} = await killDuringRegistration('before_request');

      await phone.restart(loss);

      await expectOneRecoverableDevice(phone, name);
    },
  );

  test.each([{}, {losesAuthSession: true}, {losesStorage: true}])(
    'when the app is killed before the response, with %j',
    async loss => {
      const {phone, name} = await killDuringRegistration('before_response');

      await phone.restart(loss);

      await expectOneRecoverableDevice(phone, name);
    },
  );

  test('when the Auth user is deleted before the request', async () => {
    const {phone, name} = await killDuringRegistration('before_request');
    await adminAuth.deleteUser(phone.deviceId);

    await phone.restart();

    await expectOneRecoverableDevice(phone, name);
  });
});

describe('recovers the same identity', () => {
  test('when the Auth session is lost between launches', async () => {
    const device = await createTestDevice();
    const phone = await startHeadlessPhone({device});

    await phone.restart({losesAuthSession: true});

    await phone.waitForSignIn();
    expect(phone.deviceId).toBe(device.deviceId);
  });

  test('when the Auth session is lost while the app runs', async () => {
    const device = await createTestDevice();
    const phone = await startHeadlessPhone({device});

    await signOut(phone.services.firebase.auth);

    expect(await waitUntil(() => phone.deviceId)).toBe(device.deviceId);
  });

  test('when only the Auth session survives', async () => {
    const device = await createTestDevice();
    const phone = await startHeadlessPhone({device});
    phone.stopApp();
    phone.storage.items.clear();
    await phone.secretStorage.clearSecret();

    await phone.restart();

    await phone.waitForSignIn();
    expect(phone.context.stores.identity.getState()).toMatchObject({
      deviceId: device.deviceId,
      displayName: 'Sam',
    });
  });

  test('when a name is entered offline over a surviving keychain', async () => {
    const {deviceId, recoveryCode} = await createTestDevice();
    const {phone, name} = await startWithUniqueName({
      recoveryCode,
      isOffline: true,
    });

    phone.goOnline();

    await phone.waitForSignIn();
    expect(phone.deviceId).toBe(deviceId);
    expect(await readDevicesNamed(name)).toEqual([]);
  });

  test('when the ID token expires while offline', async () => {
    const device = await createTestDevice();
    const phone = await startHeadlessPhone({device});
    phone.goOffline();
    const getRealNowMs = Date.now;
    jest
      .spyOn(Date, 'now')
      .mockImplementation(() => getRealNowMs() + 2 * HOUR_MS);
    await phone.restart();
    await waitForStatus(phone, 'unreachable');

    phone.goOnline();

    await phone.waitForSignIn();
    expect(phone.deviceId).toBe(device.deviceId);
    expect(phone.network.countCalls('restoreDevice')).toBe(0);
  });
});

describe('an unreadable keychain', () => {
  test('delays registration until it can be read', async () => {
    const {deviceId, recoveryCode} = await createTestDevice();
    const {phone} = await startWithUniqueName({
      recoveryCode,
      setUp: lockKeychain,
    });
    await waitForStatus(phone, 'refused');

    jest.restoreAllMocks();

    await phone.waitForSignIn();
    expect(phone.deviceId).toBe(deviceId);
  });

  test('does not end a session whose Auth user is lost', async () => {
    const device = await createTestDevice();
    const phone = await startHeadlessPhone({device});
    lockKeychain(phone);

    await phone.restart({losesAuthSession: true});

    await waitForStatus(phone, 'refused');
    const {deviceId} = phone.context.stores.identity.getState();
    expect(deviceId).toBe(device.deviceId);
  });

  test('does not affect a live Auth session', async () => {
    const device = await createTestDevice();

    const phone = await startHeadlessPhone({device, setUp: lockKeychain});

    expect(phone.deviceId).toBe(device.deviceId);
  });
});

test('a new identity never takes a revoked code from the keychain', async () => {
  const recoveryCode = createRecoveryCode();

  const {phone, name} = await startWithUniqueName({recoveryCode});

  await expectOneRecoverableDevice(phone, name);
  expect(phone.secretStorage.secret).not.toBe(recoveryCode);
});
