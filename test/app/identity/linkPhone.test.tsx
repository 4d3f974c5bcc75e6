import {QrCode} from '../../../components/Controls';
import type {ApiKey} from '../../../lib/Domain/documents';
import {
  formatRecoveryCode,
  parseRecoveryCode,
} from '../../../lib/Domain/recoveryCode';
import {readDocument} from '../../support/admin';
import {createUpDownCounter} from '../../support/counterBuilders';
import {renderApp, type RenderedPhone} from '../../support/renderApp';
import {pressControl} from '../../support/counterScreen';
import {waitForPushToken} from '../../support/sessionState';
import {createTestClient, createTestDevice} from '../../support/testDevice';
import {getStoredText, openSettingsRow} from './identitySteps';

const CARD_TITLE = 'Save your recovery code';

async function findShownCode(phone: RenderedPhone): Promise<string | null> {
  const text = await phone.screen.findByText(/^\w{4}-\w{4}-\w{4}\s/);
  return parseRecoveryCode(text.props.children);
}

async function signOutOtherPhones(phone: RenderedPhone): Promise<void> {
  await waitForPushToken(phone.deviceId);
  await openSettingsRow(phone, 'Use on another phone');
  await pressControl(phone, 'Sign out other phones');
  await pressControl(phone, 'Sign out and replace code');
}

async function replaceCode(phone: RenderedPhone): Promise<void> {
  await signOutOtherPhones(phone);
  await phone.screen.findByText(/Other phones are signed out/);
}

function restoreDevice(recoveryCode: string) {
  return createTestClient().callFunction('restoreDevice', {recoveryCode});
}

describe('recovery code', () => {
  test('shows as text and as a QR code', async () => {
    const device = await createTestDevice();
    const phone = await renderApp({device});

    await openSettingsRow(phone, 'Use on another phone');

    expect(await findShownCode(phone)).toBe(device.recoveryCode);
    const {value} = phone.screen.UNSAFE_getByType(QrCode).props;
    expect(parseRecoveryCode(value)).toBe(device.recoveryCode);
  });

  test('is copied in groups', async () => {
    const device = await createTestDevice();
    const phone = await renderApp({device});
    await openSettingsRow(phone, 'Use on another phone');

    await pressControl(phone, 'Copy code');

    expect(phone.clipboard.text).toBe(formatRecoveryCode(device.recoveryCode));
  });

  test('stays out of local storage', async () => {
    const device = await createTestDevice();
    const phone = await renderApp({device});

    await openSettingsRow(phone, 'Use on another phone');

    await findShownCode(phone);
    expect(getStoredText(phone)).not.toContain(device.recoveryCode);
  });

  test('can be replaced when the keychain has lost it', async () => {
    const phone = await renderApp({
      device: await createTestDevice(),
      setUp: ({secretStorage}) => secretStorage.clearSecret(),
    });
    await waitForPushToken(phone.deviceId);
    await openSettingsRow(phone, 'Use on another phone');
    await phone.screen.findByText("Your code isn't on this phone");

    await pressControl(phone, 'Sign out other phones');
    await pressControl(phone, 'Sign out and replace code');

    const code = await findShownCode(phone);
    await expect(restoreDevice(code!)).resolves.toBeDefined();
  });
});

describe('Sign out other phones', () => {
  test('shows the new code', async () => {
    const device = await createTestDevice();
    const phone = await renderApp({device});

    await replaceCode(phone);

    const code = await findShownCode(phone);
    expect(code).toBe(phone.secretStorage.secret);
    expect(code).not.toBe(device.recoveryCode);
  });

  test('invalidates the old code', async () => {
    const device = await createTestDevice();

    await replaceCode(await renderApp({device}));

    await expect(restoreDevice(device.recoveryCode)).rejects.toMatchObject({
      reason: 'invalid_recovery_code',
    });
  });

  test('revokes the API keys', async () => {
    const device = await createTestDevice({isPro: true});
    const {keyId} = await device.callFunction('createApiKey', {label: 'Door'});

    await replaceCode(await renderApp({device}));

    const key = await readDocument<ApiKey>(`apiKeys/${keyId}`);
    expect(key?.revokedAt).toEqual(expect.any(Number));
  });

  test('returns a linked phone to first launch, with the reason and none of the data', async () => {
    const device = await createTestDevice();
    await createUpDownCounter(device, {name: 'Laps'});
    const linkedPhone = await renderApp({device});
    await linkedPhone.screen.findByText('Laps');

    await replaceCode(await renderApp({device}));

    await linkedPhone.screen.findByText('This phone was signed out');
    expect(linkedPhone.secretStorage.secret).toBeNull();
    expect(getStoredText(linkedPhone)).not.toMatch(
      new RegExp(`Laps|${device.deviceId}`),
    );
  });

  test('tells a phone that was offline how many of its taps were not saved', async () => {
    const device = await createTestDevice();
    await createUpDownCounter(device, {name: 'Laps'});
    const linkedPhone = await renderApp({device});
    await linkedPhone.screen.findByText('Laps');
    linkedPhone.goOffline();
    await pressControl(linkedPhone, 'Increase Laps');
    await replaceCode(await renderApp({device}));

    linkedPhone.goOnline();

    expect(
      await linkedPhone.screen.findByText(/1 change made here couldn't be/),
    ).toBeVisible();
  });

  test('needs a connection, and keeps the code without one', async () => {
    const device = await createTestDevice();
    const phone = await renderApp({device});
    await waitForPushToken(device.deviceId);
    phone.goOffline();

    await signOutOtherPhones(phone);

    await phone.screen.findByText("You're offline. Connect and try again.");
    expect(phone.secretStorage.secret).toBe(device.recoveryCode);
  });
});

describe('card on Home', () => {
  test('appears with the first counter', async () => {
    const device = await createTestDevice();
    const phone = await renderApp({device});
    await phone.screen.findByText('No counters yet');
    expect(phone.screen.queryByText(CARD_TITLE)).toBeNull();

    await createUpDownCounter(device);

    await pressControl(phone, 'Show my code');
    expect(await findShownCode(phone)).toBe(device.recoveryCode);
  });

  test('stays dismissed after a restart', async () => {
    const device = await createTestDevice();
    await createUpDownCounter(device, {name: 'Laps'});
    const phone = await renderApp({device});
    await pressControl(phone, 'Dismiss recovery code suggestion');

    await phone.restart();

    await phone.screen.findByText('Laps');
    expect(phone.screen.queryByText(CARD_TITLE)).toBeNull();
  });
});
