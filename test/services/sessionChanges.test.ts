import type {Device} from '../../lib/Domain/documents';
import {hashSecret} from '../../lib/Domain/secrets';
import {callServer} from '../../lib/Services/actionService';
import {findCode} from '../../lib/Services/keychainService';
import {deletePersonalData} from '../../lib/Services/personalDataService';
import {
  replaceRecoveryCode,
  restoreIdentity,
} from '../../lib/Services/recoveryService';
import {readDocument} from '../support/admin';
import {startHeadlessPhone, type HeadlessPhone} from '../support/headlessPhone';
import {
  killAppDuringCall,
  waitForPushToken,
  waitForStatus,
} from '../support/sessionState';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

async function startPhone() {
  const device = await createTestDevice();
  const phone = await startHeadlessPhone({device});
  await waitForPushToken(device.deviceId);
  return {device, phone};
}

/** Returns the keychain's code that the server accepts. */
async function findValidCode(phone: HeadlessPhone, deviceId: string) {
  const device = await readDocument<Device>(`devices/${deviceId}`);
  return findCode(phone.context, device!.secretHash);
}

async function expectWorkingSession(phone: HeadlessPhone, deviceId: string) {
  await waitUntil(() => callServer(phone.context, 'getDataSummary', {}));
  expect(phone.deviceId).toBe(deviceId);
  expect(await findValidCode(phone, deviceId)).not.toBeNull();
}

describe('replacing the recovery code keeps this phone signed in', () => {
  test('and stores only the new code', async () => {
    const {device, phone} = await startPhone();

    await replaceRecoveryCode(phone.context);

    await expectWorkingSession(phone, device.deviceId);
    await waitUntil(async () =>
      expect(phone.secretStorage.secret).toBe(
        await findValidCode(phone, device.deviceId),
      ),
    );
  });

  test('with the old code when the request is lost', async () => {
    const {device, phone} = await startPhone();
    phone.network.dropRequests('replaceRecoveryCode');

    await expect(replaceRecoveryCode(phone.context)).rejects.toMatchObject({
      reason: 'unreachable',
    });

    expect(await findValidCode(phone, device.deviceId)).toBe(
      device.recoveryCode,
    );
  });

  test('when the response is lost', async () => {
    const {device, phone} = await startPhone();
    phone.network.dropResponses('replaceRecoveryCode');

    await replaceRecoveryCode(phone.context).catch(() => {});

    await expectWorkingSession(phone, device.deviceId);
  });

  test('when the request arrives after its timeout', async () => {
    const {device, phone} = await startPhone();
    let sendLateRequest: () => Promise<unknown>;
    phone.network.interceptCalls('replaceRecoveryCode', sendRequest => {
      sendLateRequest = sendRequest;
      return Promise.reject(new Error('The call timed out'));
    });
    await expect(replaceRecoveryCode(phone.context)).rejects.toThrow();

    await sendLateRequest!();

    await expectWorkingSession(phone, device.deviceId);
  });

  test.each(['before_request', 'before_response'] as const)(
    'when the app is killed %s',
    async moment => {
      const {device, phone} = await startPhone();
      replaceRecoveryCode(phone.context);
      await killAppDuringCall(phone, 'replaceRecoveryCode', moment);

      await phone.restart();

      await expectWorkingSession(phone, device.deviceId);
    },
  );

  test('and sends nothing when the keychain cannot store the new code', async () => {
    const {phone} = await startPhone();
    jest.spyOn(phone.secretStorage, 'setSecret').mockRejectedValue(new Error());

    await expect(replaceRecoveryCode(phone.context)).rejects.toMatchObject({
      reason: 'keychain_unavailable',
    });

    expect(phone.network.countCalls('replaceRecoveryCode')).toBe(0);
  });
});

describe('a revoked session returns to first launch', () => {
  test('on the next launch of a phone that was closed', async () => {
    const {device, phone} = await startPhone();
    phone.stopApp();
    await device.callFunction('replaceRecoveryCode', {
      secretHash: hashSecret(device.deviceId),
    });

    await phone.restart();

    await waitUntil(() =>
      expect(phone.context.stores.identity.getState()).toEqual({
        deviceId: null,
        displayName: null,
        signOutNotice: {unsentOperationCount: 0},
      }),
    );
  });

  test('when the app is killed during deletion', async () => {
    const {phone} = await startPhone();
    deletePersonalData(phone.context);
    await killAppDuringCall(phone, 'deleteDeviceData', 'before_response');

    await phone.restart();

    await waitForStatus(phone, 'signed_out');
    await waitUntil(() => phone.secretStorage.secret === null);
    expect(phone.network.countCalls('registerDevice')).toBe(0);
  });

  test('and keeps an opened invite', async () => {
    const {device, phone} = await startPhone();
    const {identity, preferences} = phone.context.stores;
    preferences.setState({pendingInviteToken: 'token'});

    await device.callFunction('deleteDeviceData', {});

    await waitUntil(() => identity.getState().signOutNotice);
    expect(preferences.getState().pendingInviteToken).toBe('token');
  });
});

test('a switch whose sign-in fails keeps the current identity and its code', async () => {
  const {device, phone} = await startPhone();
  const other = await createTestDevice();
  phone.setAuthBehaviour('unreachable');

  await expect(
    restoreIdentity(phone.context, other.recoveryCode),
  ).rejects.toMatchObject({reason: 'unreachable'});

  phone.setAuthBehaviour('normal');
  await expectWorkingSession(phone, device.deviceId);
});
