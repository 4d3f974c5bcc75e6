import {MAX_COUNTER_NAME_LENGTH, MAX_VALUE} from '../../../lib/Domain/limits';
import {
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
  getRelativeDate,
  getRelativeDateTime,
} from '../../../test/support/counterBuilders';
import {createTestDevice, setPro} from '../../../test/support/testDevice';
import {createSampleCounters} from '../../seed/sampleCounters';
import type {ScenarioPhone, Scenarios} from '../scenario';
import {openSettingsRow} from '../scenarioSteps';

async function openWidgetHelp({page}: ScenarioPhone) {
  await openSettingsRow(page, 'Widgets and shortcuts');
  await page.getByText('Add a widget', {exact: true}).waitFor();
}

export default {
  async free(openPhone) {
    const phone = await openPhone({device: await createTestDevice()});
    await openWidgetHelp(phone);
    await phone.capture('free');
  },

  async pro(openPhone) {
    const {sam} = await createSampleCounters();
    await setPro(sam.deviceId, true);
    const phone = await openPhone({device: sam});
    await openWidgetHelp(phone);
    await phone.page.getByText('Example streak').waitFor({state: 'detached'});
    await phone.capture('pro');
    await phone.page.getByText(/^Find these in/).scrollIntoViewIfNeeded();
    await phone.capture('pro-shortcuts');
  },

  async longestContent(openPhone) {
    const device = await createTestDevice({isPro: true});
    const name = 'Wide words '.repeat(6).slice(0, MAX_COUNTER_NAME_LENGTH);
    await createUpDownCounter(device, {name, startValue: -MAX_VALUE});
    await createCountdown(device, {
      name,
      targetLocalDateTime: getRelativeDateTime({years: 150}),
    });
    await createDaysSinceCounter(device, {
      name,
      startAt: getRelativeDate({years: -100}),
    });
    const phone = await openPhone({device});
    await openWidgetHelp(phone);
    await phone.page.getByText('Example streak').waitFor({state: 'detached'});
    await phone.capture('longest');
  },
} satisfies Scenarios;
