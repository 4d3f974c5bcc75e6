import {buildInviteLink} from '../../../lib/Domain/inviteLink';
import {
  addMember,
  createCountdown,
  createUpDownCounter,
} from '../../../test/support/counterBuilders';
import {pressButton} from '../../../test/support/browser/gestures';
import {createTestDevice} from '../../../test/support/testDevice';
import type {Scenarios} from '../scenario';
import {captureAfterText} from '../scenarioSteps';

const LONGEST_NAME = 'Maximiliane Wolfeschlegelstein';

async function createWedding() {
  const [mia, jon] = await Promise.all([
    createTestDevice({displayName: 'Mia'}),
    createTestDevice({displayName: 'Jon'}),
  ]);
  const counterId = await createCountdown(mia, {
    name: "Mia & Jon's wedding",
    icon: 'heart',
    background: 'waves',
  });
  const token = await addMember(mia, counterId, jon, 'viewer');
  return {
    mia,
    jon,
    counterId,
    token,
    link: buildInviteLink('countalong:/', token),
  };
}

export default {
  async share(openPhone) {
    const {mia, counterId} = await createWedding();
    const phone = await openPhone({
      device: mia,
      initialUrl: `countalong://counter/${counterId}`,
    });
    await pressButton(phone.page, 'Share');
    await captureAfterText(phone, /^Works until/, 'share');
    await pressButton(phone.page, 'Revoke this link');
    await captureAfterText(phone, 'Revoke this link?', 'share-revoke');
    await pressButton(phone.page, 'Revoke link');
    await captureAfterText(phone, 'Create a new link', 'share-revoked');
    await phone.control(({connectivity}) => connectivity.setConnected(false));
    await pressButton(phone.page, 'Create a new link');
    await captureAfterText(phone, 'Try again', 'share-offline');
  },

  async members(openPhone) {
    const owner = await createTestDevice();
    const counterId = await createUpDownCounter(owner, {
      name: 'Guests at the north entrance of the summer festival, day two',
    });
    await addMember(
      owner,
      counterId,
      await createTestDevice({displayName: LONGEST_NAME}),
    );
    await addMember(
      owner,
      counterId,
      await createTestDevice({displayName: LONGEST_NAME}),
      'viewer',
    );
    const phone = await openPhone({
      device: owner,
      initialUrl: `countalong://counter/${counterId}`,
    });
    await pressButton(phone.page, 'Share');
    await captureAfterText(phone, /^Works until/, 'share-full');
    await phone.page
      .getByRole('button', {name: /Viewer$/})
      .scrollIntoViewIfNeeded();
    await phone.capture('members');
    await pressButton(phone.page, /, Editor$/);
    await captureAfterText(phone, 'Make owner', 'member-menu');
    await pressButton(phone.page, 'Make owner');
    await captureAfterText(phone, 'Transfer ownership', 'member-transfer');
  },

  async invite(openPhone) {
    const {mia, jon, counterId, token, link} = await createWedding();
    const phone = await openPhone({
      device: await createTestDevice(),
      initialUrl: link,
    });
    await captureAfterText(phone, 'Mia invited you', 'invite');
    await addMember(mia, counterId, await createTestDevice());
    await pressButton(phone.page, 'Join');
    await captureAfterText(phone, 'This counter is full', 'invite-full');
    await captureAfterText(
      await openPhone({device: jon, initialUrl: link}),
      'Open counter',
      'invite-member',
    );
    await phone.restart({isOffline: true});
    await captureAfterText(phone, 'Your invite is waiting', 'invite-offline');
    await mia.callFunction('revokeInvite', {token});
    await phone.restart();
    await captureAfterText(
      phone,
      'Invite expired or revoked',
      'invite-revoked',
    );
  },

  async join(openPhone) {
    const device = await createTestDevice();
    for (const cameraStatus of [
      'undetermined',
      'granted',
      'denied',
      'unavailable',
    ] as const) {
      const phone = await openPhone({device, cameraStatus});
      await phone.page.getByRole('tab', {name: 'Join'}).click();
      await captureAfterText(
        phone,
        'Paste from clipboard',
        `join-${cameraStatus}`,
      );
    }
  },

  async joinWithText(openPhone) {
    const phone = await openPhone({device: await createTestDevice()});
    await phone.page.getByRole('tab', {name: 'Join'}).click();
    await phone.page.getByLabel('Or use an invite link').fill('hello');
    await pressButton(phone.page, 'Open invite');
    await captureAfterText(phone, /whole link/, 'join-invalid');
  },

  async reminders(openPhone) {
    const {jon, counterId} = await createWedding();
    const initialUrl = `countalong://counter/${counterId}`;
    const phone = await openPhone({device: jon, initialUrl});
    await pressButton(phone.page, /^Remind me/);
    await phone.page.getByRole('checkbox', {name: '1 day before'}).click();
    await phone.page.getByRole('checkbox', {checked: true}).waitFor();
    await phone.capture('reminders');
    await pressButton(phone.page, 'Add another time');
    await pressButton(phone.page, 'Add reminder');
    await captureAfterText(phone, 'Enter a number', 'reminders-custom');
    const deniedPhone = await openPhone({
      device: jon,
      initialUrl,
      notificationPermission: 'denied',
    });
    await pressButton(deniedPhone.page, /^Remind me/);
    await captureAfterText(deniedPhone, 'Open settings', 'reminders-denied');
  },
} satisfies Scenarios;
