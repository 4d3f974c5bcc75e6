import {
  FREE_COUNTER_LIMIT,
  MAX_API_KEY_LABEL_LENGTH,
} from '../../../lib/Domain/limits';
import {pressButton} from '../../../test/support/browser/gestures';
import {createUpDownCounter} from '../../../test/support/counterBuilders';
import {createTestDevice, setPro} from '../../../test/support/testDevice';
import type {Scenarios} from '../scenario';
import {captureAfterText, openSettingsRow} from '../scenarioSteps';

export default {
  async limit(openPhone) {
    const device = await createTestDevice();
    for (let index = 0; index < FREE_COUNTER_LIMIT; index += 1) {
      await createUpDownCounter(device);
    }
    const phone = await openPhone({device});
    await pressButton(phone.page, 'New counter');
    await phone.page.getByRole('textbox', {name: 'Name'}).fill('Eleventh');
    await pressButton(phone.page, 'Save');
    await captureAfterText(phone, 'Unlock for', 'limit');
  },

  async purchase(openPhone) {
    const phone = await openPhone({
      device: await createTestDevice(),
      setUp: ({billing}) => (billing.isAvailable = false),
    });
    await openSettingsRow(phone.page, /^Countalong Pro/);
    await captureAfterText(phone, "Can't reach the store", 'store-unavailable');

    await phone.control(({billing}) => {
      billing.isAvailable = true;
      billing.purchaseStatus = 'failed';
    });
    await pressButton(phone.page, 'Try again');
    await pressButton(phone.page, /^Unlock for/);
    await captureAfterText(phone, "didn't go through", 'failed');

    await phone.control(({billing}) => (billing.purchaseStatus = 'pending'));
    await pressButton(phone.page, /^Unlock for/);
    await captureAfterText(phone, 'waiting for approval', 'pending');

    await pressButton(phone.page, 'Restore purchase');
    await captureAfterText(phone, 'Nothing to restore', 'nothing-to-restore');

    await phone.control(({billing}) => (billing.purchaseStatus = 'purchased'));
    await pressButton(phone.page, /^Unlock for/);
    await captureAfterText(phone, 'Pro is yours', 'unlocked');
    await pressButton(phone.page, 'Done');
    await captureAfterText(phone, 'Unlocked. Thank you!', 'settings-card');
  },

  async apiKeys(openPhone) {
    const device = await createTestDevice({isPro: true});
    const phone = await openPhone({device});
    await openSettingsRow(phone.page, 'API keys');
    await captureAfterText(phone, 'No API keys yet', 'keys-empty');

    await pressButton(phone.page, 'New key');
    await phone.page.getByRole('textbox', {name: 'Label'}).fill('Door sensor');
    await phone.capture('key-label');
    await pressButton(phone.page, 'Create key');
    await captureAfterText(phone, 'Your new key', 'key-created');
    await pressButton(phone.page, 'Done');
    await pressButton(phone.page, 'Close anyway');

    const label = 'W'.repeat(MAX_API_KEY_LABEL_LENGTH);
    await device.callFunction('createApiKey', {label});
    await captureAfterText(phone, label, 'keys');
    await setPro(device.deviceId, false);
    await captureAfterText(phone, 'These keys are paused', 'keys-paused');
    await pressButton(phone.page, 'Revoke Door sensor');
    await captureAfterText(phone, 'Keep it', 'key-revoke');
  },

  async apiKeysOffline(openPhone) {
    const phone = await openPhone({
      device: await createTestDevice(),
      isOffline: true,
    });
    await openSettingsRow(phone.page, 'API keys');
    await captureAfterText(phone, 'Your keys appear here', 'keys-offline');
  },

  async apiSheet(openPhone) {
    const device = await createTestDevice();
    await createUpDownCounter(device);
    const phone = await openPhone({device});
    await pressButton(phone.page, /^Push-ups/);
    await pressButton(phone.page, 'More');
    await phone.page.getByText('API details').click();
    await captureAfterText(phone, 'Counter ID', 'api-sheet');
  },
} satisfies Scenarios;
