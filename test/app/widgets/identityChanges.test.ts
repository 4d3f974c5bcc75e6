import {hashSecret} from '../../../lib/Domain/secrets';
import {changeValue} from '../../../lib/Services/operationService';
import {deletePersonalData} from '../../../lib/Services/personalDataService';
import {restoreIdentity} from '../../../lib/Services/recoveryService';
import {waitForDialog} from '../../support/headlessCounters';
import type {HeadlessPhone} from '../../support/headlessPhone';
import {createTestDevice, type TestDevice} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';
import {startProPhone, waitForValue} from './widgetSteps';

describe('unsent widget taps', () => {
  async function revokeSession(device: TestDevice, phone: HeadlessPhone) {
    await device.callFunction('replaceRecoveryCode', {
      secretHash: hashSecret(device.deviceId),
    });
    const {identity} = phone.context.stores;
    return waitUntil(() => identity.getState().signOutNotice);
  }

  test("are added to the app's own in the switch warning", async () => {
    const {counterId, phone} = await startProPhone();
    const other = await createTestDevice();
    await waitForValue(phone, 5);
    phone.network.holdRequests('changeCounter');
    changeValue(phone.context, counterId, 1);
    phone.widgets.pendingChangeCount = 3;

    const restoration = restoreIdentity(phone.context, other.recoveryCode);
    const dialog = await waitForDialog(phone);
    dialog.submitAnswer(false);
    await restoration;

    expect(dialog.message).toContain('4 unsent changes will be lost.');
  });

  test('are counted in the sign-out notice', async () => {
    const {device, phone} = await startProPhone();
    phone.widgets.pendingChangeCount = 3;

    const notice = await revokeSession(device, phone);

    expect(notice).toEqual({unsentOperationCount: 3});
  });

  test('do not block a sign-out when they are unreadable', async () => {
    const {device, phone} = await startProPhone();
    jest
      .spyOn(phone.widgets, 'countPendingChanges')
      .mockRejectedValue(new Error('The state file is unreadable'));

    const notice = await revokeSession(device, phone);

    expect(notice).toEqual({unsentOperationCount: 0});
  });
});

test('"Delete my data" leaves no widget data, even once the app stops', async () => {
  const {phone} = await startProPhone();
  await waitForValue(phone, 5);

  await deletePersonalData(phone.context);
  phone.stopApp();

  expect(phone.widgets).toMatchObject({apiKey: null, snapshotJson: null});
});
