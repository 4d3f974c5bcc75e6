import type {InviteRole, Membership} from '../../lib/Domain/documents';
import {buildInviteLink} from '../../lib/Domain/inviteLink';
import {readDocument} from '../support/admin';
import {addMember, createUpDownCounter} from '../support/counterBuilders';
import {renderApp, type RenderedPhone} from '../support/renderApp';
import {pressControl, renderCounter, typeText} from '../support/counterScreen';
import {createTestDevice} from '../support/testDevice';
import type {PhoneOptions} from '../support/testPhone';
import {waitUntil} from '../support/waitUntil';
import {submitName} from './identity/identitySteps';

async function createInvite(role: InviteRole = 'editor') {
  const owner = await createTestDevice({displayName: 'Mia'});
  const counterId = await createUpDownCounter(owner, {name: 'Guests'});
  const {token} = await owner.callFunction('createInvite', {counterId, role});
  return {
    owner,
    counterId,
    token,
    link: buildInviteLink('https://countalong.example', token),
  };
}

async function renderJoinTab(options: PhoneOptions = {}) {
  const phone = await renderApp({device: await createTestDevice(), ...options});
  await pressControl(phone, 'Join', 'tab');
  return phone;
}

function findInviteTitle(phone: RenderedPhone) {
  return phone.screen.findByText('Mia invited you');
}

function findCounterScreen(phone: RenderedPhone) {
  return phone.screen.findByRole('tab', {name: 'Activity'});
}

describe('an invite link', () => {
  test('leads a fresh install from the name to the invite and the counter', async () => {
    const {counterId, link} = await createInvite('viewer');
    const phone = await renderApp({initialUrl: link});

    await submitName(phone, 'Jon');
    await findInviteTitle(phone);
    await pressControl(phone, 'Join');

    expect(await findCounterScreen(phone)).toBeVisible();
    expect(
      await readDocument<Membership>(
        `memberships/${counterId}_${phone.deviceId}`,
      ),
    ).toMatchObject({
      displayName: 'Jon',
      role: 'viewer',
    });
  });

  test('acceptance check 6: a revoked link reads "Invite expired or revoked" on a new device', async () => {
    const {owner, counterId, link} = await createInvite();
    const ownerPhone = await renderCounter(owner, counterId);
    await pressControl(ownerPhone, 'Share');
    await pressControl(ownerPhone, 'Revoke this link');
    await pressControl(ownerPhone, 'Revoke link');
    await ownerPhone.screen.findByText(
      'This link was revoked and no longer works.',
    );

    const phone = await renderApp({initialUrl: link});
    await submitName(phone, 'Jon');

    expect(
      await phone.screen.findByText('Invite expired or revoked'),
    ).toBeVisible();
  });

  test('survives a restart during first launch', async () => {
    const {link, token} = await createInvite();
    const phone = await renderApp({initialUrl: link});
    await waitUntil(() =>
      [...phone.storage.items.values()].some(json => json.includes(token)),
    );

    await phone.restart();
    await submitName(phone, 'Jon');

    expect(await findInviteTitle(phone)).toBeVisible();
  });

  test('survives the sign-up limit', async () => {
    const {link} = await createInvite();
    const phone = await renderApp({
      initialUrl: link,
      authBehaviour: 'rate_limited',
    });
    await submitName(phone, 'Jon');
    await phone.screen.findByText('Your invite is waiting');

    phone.setAuthBehaviour('normal');
    await pressControl(phone, 'Try again');

    expect(await findInviteTitle(phone)).toBeVisible();
  });

  test('does not return after "Not now"', async () => {
    const {link, token} = await createInvite();
    const phone = await renderApp({
      device: await createTestDevice(),
      initialUrl: link,
    });
    await findInviteTitle(phone);

    await pressControl(phone, 'Not now');

    await waitUntil(() =>
      expect([...phone.storage.items.values()].join()).not.toContain(token),
    );
  });

  test('loads by itself when an offline phone reconnects', async () => {
    const {link} = await createInvite();
    const phone = await renderApp({
      device: await createTestDevice(),
      initialUrl: link,
      isOffline: true,
    });
    await phone.screen.findByText("You're offline. Connect and try again.");

    phone.goOnline();

    expect(await findInviteTitle(phone)).toBeVisible();
  });

  test('says that the counter is full, and works once there is room', async () => {
    const {owner, counterId, link} = await createInvite();
    const [device, firstMember, secondMember] = await Promise.all([
      createTestDevice(),
      createTestDevice(),
      createTestDevice(),
    ]);
    await addMember(owner, counterId, firstMember);
    await addMember(owner, counterId, secondMember);
    const phone = await renderApp({device, initialUrl: link});
    await phone.screen.findByText('This counter is full');

    await firstMember.callFunction('leaveCounter', {counterId});
    await pressControl(phone, 'Try again');

    expect(await findCounterScreen(phone)).toBeVisible();
  });

  test('opens the counter for a member', async () => {
    const {owner, link} = await createInvite('viewer');
    const phone = await renderApp({device: owner, initialUrl: link});
    await phone.screen.findByText("You're already a member");

    await pressControl(phone, 'Open counter');

    expect(await findCounterScreen(phone)).toBeVisible();
  });

  test('says so when it was cut short', async () => {
    const phone = await renderApp({
      device: await createTestDevice(),
      initialUrl: 'https://countalong.example/join#abc',
    });

    expect(
      await phone.screen.findByText(/^That invite link is incomplete/),
    ).toBeVisible();
  });
});

describe('the Join tab', () => {
  test('opens a scanned invite after the camera is allowed', async () => {
    const {link} = await createInvite();
    const phone = await renderJoinTab();
    await pressControl(phone, 'Allow camera');
    await waitUntil(() => phone.qrScanner.isScanning);

    phone.qrScanner.fireScan(link);

    expect(await findInviteTitle(phone)).toBeVisible();
  });

  test('refuses a QR code that is no invite', async () => {
    const phone = await renderJoinTab({cameraStatus: 'granted'});
    await waitUntil(() => phone.qrScanner.isScanning);

    phone.qrScanner.fireScan('https://example.com/menu');

    expect(
      await phone.screen.findByText("That's not a Countalong invite"),
    ).toBeVisible();
  });

  test('stops the camera on another tab', async () => {
    const phone = await renderJoinTab({cameraStatus: 'granted'});
    await waitUntil(() => phone.qrScanner.isScanning);

    await pressControl(phone, 'Counters', 'tab');

    await waitUntil(() => expect(phone.qrScanner.isScanning).toBe(false));
  });

  test('links to the system settings when the camera is denied', async () => {
    const phone = await renderJoinTab({cameraStatus: 'denied'});

    await pressControl(phone, 'Open settings');

    expect(phone.links.appSettingsOpenCount).toBe(1);
  });

  test('says so on a phone without a camera', async () => {
    const phone = await renderJoinTab({cameraStatus: 'unavailable'});

    expect(await phone.screen.findByText('No camera found')).toBeVisible();
  });

  test('opens a link pasted inside a message', async () => {
    const {link} = await createInvite();
    const phone = await renderJoinTab();
    phone.clipboard.text = `Come along! ${link}.`;

    await pressControl(phone, 'Paste from clipboard');

    expect(await findInviteTitle(phone)).toBeVisible();
  });

  test('keeps typed text that is no invite, with a field error', async () => {
    const phone = await renderJoinTab();
    await typeText(phone, 'Or use an invite link', 'hello');

    await pressControl(phone, 'Open invite');

    expect(
      await phone.screen.findByText(/Check that you have the whole link/),
    ).toBeVisible();
    expect(phone.screen.getByDisplayValue('hello')).toBeVisible();
  });
});
