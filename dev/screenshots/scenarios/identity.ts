import type {Page} from 'playwright-core';
import {createInviteToken} from '../../../lib/Domain/inviteLink';
import {createRecoveryCode} from '../../../lib/Domain/recoveryCode';
import {pressButton, waitForText} from '../../../test/support/browser/gestures';
import {createUpDownCounter} from '../../../test/support/counterBuilders';
import {createTestDevice} from '../../../test/support/testDevice';
import {createSampleCounters} from '../../seed/sampleCounters';
import type {Scenarios} from '../scenario';
import {openSettingsRow} from '../scenarioSteps';

const LONGEST_NAME = 'Wilhelmina Montgomery-Whitwort';

async function completeFirstLaunch(page: Page) {
  await page.getByRole('textbox').fill('Sam');
  await pressButton(page, 'Start counting');
  await pressButton(page, 'Not now');
}

function refuseSignUp(message: string) {
  return (page: Page) =>
    page.route('**/accounts:signUp*', route =>
      route.fulfill({
        status: 400,
        headers: {'Access-Control-Allow-Origin': '*'},
        json: {error: {code: 400, message}},
      }),
    );
}

export default {
  async firstLaunch(openPhone) {
    const {page, capture} = await openPhone();
    await page.getByRole('textbox').fill('Sam');
    await capture('welcome');
    await page.getByRole('textbox').fill(`${LONGEST_NAME}h`);
    await pressButton(page, 'Start counting');
    await capture('welcome-error');
    await page.getByRole('textbox').fill('Sam');
    await pressButton(page, 'Start counting');
    await waitForText(page, 'Allow notifications');
    await capture('notification-prompt');
  },

  async firstLaunchWithInvite(openPhone) {
    const {page, capture} = await openPhone({
      initialUrl: `countalong://join#${createInviteToken()}`,
    });
    await waitForText(page, 'Your invite is next');
    await capture('welcome-invite');
  },

  async firstLaunchOffline(openPhone) {
    const {page, capture} = await openPhone({isOffline: true});
    await completeFirstLaunch(page);
    await openSettingsRow(page, 'Use on another phone');
    await capture('link-phone-unregistered');
    await pressButton(page, 'Back');
    await pressButton(page, 'Your data');
    await capture('your-data-offline');
  },

  async refusedSignIn(openPhone) {
    const {page, capture} = await openPhone({
      preparePage: refuseSignUp('ADMIN_ONLY_OPERATION'),
    });
    await completeFirstLaunch(page);
    await waitForText(page, "Can't start, try again");
    await capture('sign-in-refused');
  },

  async signUpLimit(openPhone) {
    const {page, capture} = await openPhone({
      preparePage: refuseSignUp('TOO_MANY_ATTEMPTS_TRY_LATER'),
    });
    await completeFirstLaunch(page);
    await waitForText(page, 'Too many people');
    await capture('sign-up-limit');
  },

  async keychainLookup(openPhone) {
    const {page, capture} = await openPhone({
      recoveryCode: createRecoveryCode(),
      setUp: ({network}) => network.holdRequests('restoreDevice'),
    });
    await waitForText(page, 'Getting ready');
    await capture('welcome-loading');
  },

  async restore(openPhone) {
    const {page, capture} = await openPhone();
    await pressButton(page, 'I already use Countalong');
    await capture('restore');
    await page.getByLabel('Recovery code').fill(createRecoveryCode());
    await pressButton(page, 'Bring back my counters');
    await waitForText(page, "That code doesn't match");
    await capture('restore-error');
    await pressButton(page, 'Scan');
    await waitForText(page, 'Allow camera');
    await capture('restore-camera-prompt');
    await pressButton(page, 'Allow camera');
    await capture('restore-camera');
  },

  async restoreOverCounters(openPhone) {
    const [device, other] = await Promise.all([
      createTestDevice({isPro: true}),
      createTestDevice(),
    ]);
    await createUpDownCounter(device);
    const {page, capture} = await openPhone({device});
    await waitForText(page, 'Save your recovery code');
    await capture('recovery-card');
    await openSettingsRow(page, 'Enter a recovery code');
    await capture('restore-warning');
    await page.getByRole('textbox').fill(other.recoveryCode);
    await pressButton(page, 'Bring back my counters');
    await waitForText(page, 'Replace what is on this phone?');
    await capture('restore-dialog');
  },

  async settings(openPhone) {
    const {sam} = await createSampleCounters();
    const {page, capture} = await openPhone({device: sam});
    await page.getByRole('tab', {name: 'Settings'}).click();
    await capture('settings');
    await page.getByText('Contact support').scrollIntoViewIfNeeded();
    await capture('settings-end');
    await pressButton(page, 'Your data');
    await waitForText(page, 'Counters joined');
    await capture('your-data');
    await pressButton(page, 'Delete my data');
    await capture('delete-dialog');
  },

  async longestName(openPhone) {
    const device = await createTestDevice({displayName: LONGEST_NAME});
    const {page, capture} = await openPhone({device});
    await openSettingsRow(page, /^Change your name/);
    await capture('name-editor');
    await pressButton(page, 'Close');
    await pressButton(page, 'Your data');
    await waitForText(page, 'Counters joined');
    await capture('your-data-long-name');
  },

  async linkPhone(openPhone) {
    const {page, capture, control} = await openPhone({
      device: await createTestDevice(),
    });
    await openSettingsRow(page, 'Use on another phone');
    await waitForText(page, 'Copy code');
    await capture('link-phone');
    await pressButton(page, 'Sign out other phones');
    await capture('sign-out-dialog');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Back');
    await control(({secretStorage}) => secretStorage.clearSecret());
    await pressButton(page, 'Use on another phone');
    await waitForText(page, "Your code isn't on this phone");
    await capture('link-phone-missing');
    await pressButton(page, 'Back');
    await control(({secretStorage}) => {
      secretStorage.getSecret = () => Promise.reject(new Error('Locked'));
    });
    await pressButton(page, 'Use on another phone');
    await waitForText(page, "Can't read your code");
    await capture('link-phone-unreadable');
  },

  async signedOut(openPhone) {
    const device = await createTestDevice();
    const {page, capture} = await openPhone({device});
    await waitForText(page, 'No counters yet');
    await device.callFunction('deleteDeviceData', {});
    await waitForText(page, 'This phone was signed out');
    await capture('welcome-signed-out');
  },

  async crash(openPhone) {
    const device = await createTestDevice();
    const {page, capture, control} = await openPhone({
      device,
      onConsoleMessage: () => {},
    });
    await waitForText(page, 'No counters yet');
    await control(({qrScanner}) => {
      qrScanner.getCameraStatus = () => {
        throw new Error('The camera module failed');
      };
    });
    await page.getByRole('tab', {name: 'Join'}).click();
    await waitForText(page, 'Something went wrong');
    await capture('crash');
  },
} satisfies Scenarios;
