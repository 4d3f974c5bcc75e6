import {doc, setDoc} from 'firebase/firestore';
import {createInviteToken} from '../../../lib/Domain/inviteLink';
import {createUuid} from '../../../lib/Domain/random';
import {
  createRecoveryCode,
  formatRecoveryCode,
} from '../../../lib/Domain/recoveryCode';
import {changeValue} from '../../../lib/Services/operationService';
import {readCounter} from '../../support/admin';
import {createUpDownCounter} from '../../support/counterBuilders';
import {createGroup} from '../../support/groupBuilders';
import {
  getDisplayedValue,
  startPhoneWithCounter,
} from '../../support/headlessCounters';
import {renderApp} from '../../support/renderApp';
import {pressControl} from '../../support/counterScreen';
import type {PhoneOptions} from '../../support/testPhone';
import {createTestDevice} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';
import {
  getStoredText,
  openSettingsRow,
  submitRecoveryCode,
} from './identitySteps';

async function createIdentity(counterName: string, isPro = false) {
  const device = await createTestDevice({displayName: 'Mia', isPro});
  const counterId = await createUpDownCounter(device, {name: counterName});
  return {device, counterId};
}

async function openRestoreScreen(options: PhoneOptions = {}) {
  const phone = await renderApp({
    notificationPermission: 'granted',
    ...options,
  });
  await pressControl(phone, 'I already use Countalong');
  return phone;
}

describe('on a fresh install', () => {
  test('a typed code brings back counters, groups, reminders and Pro', async () => {
    const {device, counterId} = await createIdentity('Laps', true);
    const {deviceId, firestore} = device;
    const id = createUuid();
    const groupId = await createGroup(device, 'Pool');
    await device.callFunction('updateMembership', {counterId, groupId});
    await setDoc(doc(firestore, 'reminders', id), {
      id,
      counterId,
      deviceId,
      kind: 'daily',
      time: '07:30',
      offsetMinutes: null,
      enabled: true,
    });
    const phone = await openRestoreScreen();

    await submitRecoveryCode(phone, ` ${device.recoveryCode.toLowerCase()} `);

    await phone.screen.findByText('Laps');
    await phone.screen.findByText('Pool');
    await waitUntil(() => phone.push.scheduled.size > 0);
    await openSettingsRow(phone, 'Your data');
    expect(await phone.screen.findByText('Purchase')).toBeVisible();
  });

  test('pastes a code from inside a note', async () => {
    const {device} = await createIdentity('Laps');
    const phone = await openRestoreScreen();
    phone.clipboard.text = `Countalong: ${formatRecoveryCode(device.recoveryCode)} (keep!)`;

    await pressControl(phone, 'Paste');

    expect(await phone.screen.findByText('Laps')).toBeVisible();
    expect(phone.secretStorage.secret).toBe(device.recoveryCode);
  });

  test('scans a code', async () => {
    const {device} = await createIdentity('Laps');
    const phone = await openRestoreScreen({cameraStatus: 'granted'});
    await pressControl(phone, 'Scan');
    await waitUntil(() => phone.qrScanner.isScanning);

    phone.qrScanner.fireScan(formatRecoveryCode(device.recoveryCode));

    expect(await phone.screen.findByText('Laps')).toBeVisible();
  });

  test('keeps scanning after a QR code of another kind', async () => {
    const phone = await openRestoreScreen({cameraStatus: 'granted'});
    await pressControl(phone, 'Scan');
    await waitUntil(() => phone.qrScanner.isScanning);

    phone.qrScanner.fireScan('WIFI:S:Cafe;;');

    await phone.screen.findByText(/That isn't a recovery code/);
    expect(phone.qrScanner.isScanning).toBe(true);
  });

  test.each([
    ['empty', '', 'Enter your recovery code'],
    ['short', 'ABCD-EFGH', 'A recovery code has 26 characters. This has 8.'],
    ['unknown', createRecoveryCode(), /That code doesn't match/],
    ['an invite', `https://a.test/join#${createInviteToken()}`, /an invite/],
  ])('names the cause when the code is %s', async (_title, text, message) => {
    const phone = await openRestoreScreen();

    await submitRecoveryCode(phone, text);

    expect(await phone.screen.findByText(message)).toBeVisible();
    expect(phone.secretStorage.secret).toBeNull();
  });

  test('keeps the code in the field while offline', async () => {
    const code = formatRecoveryCode(createRecoveryCode());
    const phone = await openRestoreScreen({isOffline: true});

    await submitRecoveryCode(phone, code);

    await phone.screen.findByText("You're offline. Connect and try again.");
    expect(phone.screen.getByDisplayValue(code)).toBeVisible();
  });

  test('both phones stay live and can tap at once', async () => {
    const {device, counterId} = await createIdentity('Laps');
    const firstPhone = await startPhoneWithCounter(counterId, {device});
    const secondPhone = await openRestoreScreen();
    await submitRecoveryCode(secondPhone, device.recoveryCode);

    await pressControl(secondPhone, 'Increase Laps');
    changeValue(firstPhone.context, counterId, 1);

    await waitUntil(() => getDisplayedValue(firstPhone, counterId) === 2);
    expect(
      await secondPhone.screen.findByRole('button', {name: /^Laps, 2,/}),
    ).toBeVisible();
  });
});

describe('on a phone that has counters', () => {
  async function arrangeSwitch() {
    const [current, other] = await Promise.all([
      createIdentity('Old tally'),
      createIdentity('New tally'),
    ]);
    const phone = await renderApp({device: current.device});
    await phone.screen.findByText('Old tally');
    return {current, other, phone};
  }

  test('warns before a code is entered, and offers the current code', async () => {
    const {phone} = await arrangeSwitch();

    await openSettingsRow(phone, 'Enter a recovery code');

    await phone.screen.findByText(/This phone has 1 counter,/);
    await pressControl(phone, "Save this phone's code");
    expect(await phone.screen.findByText('Copy code')).toBeVisible();
  });

  test('changes nothing when the warning is cancelled', async () => {
    const {current, other, phone} = await arrangeSwitch();
    await openSettingsRow(phone, 'Enter a recovery code');
    await submitRecoveryCode(phone, other.device.recoveryCode);

    await pressControl(phone, 'Keep what is here');

    await phone.screen.findByRole('button', {
      name: 'Bring back my counters',
      busy: false,
    });
    expect(phone.deviceId).toBe(current.device.deviceId);
    expect(phone.secretStorage.secret).toBe(current.device.recoveryCode);
  });

  test('counts the unsent taps in the warning', async () => {
    const {phone} = await arrangeSwitch();
    phone.network.holdRequests('changeCounter');
    await pressControl(phone, 'Increase Old tally');
    await pressControl(phone, 'Increase Old tally');

    await openSettingsRow(phone, 'Enter a recovery code');

    expect(
      await phone.screen.findByText(/2 unsent changes will be lost/),
    ).toBeVisible();
  });

  test('replaces the local data and leaves the old identity on the server', async () => {
    const {current, other, phone} = await arrangeSwitch();
    await openSettingsRow(phone, 'Enter a recovery code');
    await submitRecoveryCode(phone, other.device.recoveryCode);

    await pressControl(phone, 'Replace');

    await phone.screen.findByText('New tally');
    expect(getStoredText(phone)).not.toContain(current.device.deviceId);
    expect(phone.secretStorage.secret).toBe(other.device.recoveryCode);
    expect((await readCounter(current.counterId)).deletedAt).toBeNull();
  });

  test('refuses the code that the phone already uses', async () => {
    const {current, phone} = await arrangeSwitch();
    await openSettingsRow(phone, 'Enter a recovery code');

    await submitRecoveryCode(phone, current.device.recoveryCode);

    expect(
      await phone.screen.findByText('This phone already uses that code'),
    ).toBeVisible();
  });
});
