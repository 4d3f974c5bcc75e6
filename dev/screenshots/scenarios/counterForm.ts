import {createTestDevice} from '../../../test/support/testDevice';
import {createSampleCounters} from '../../seed/sampleCounters';
import type {OpenPhone, Scenarios} from '../scenario';

async function openForm(openPhone: OpenPhone) {
  const phone = await openPhone({
    device: await createTestDevice(),
    locale: {timeZone: 'Europe/Lisbon'},
  });
  await phone.page.getByRole('button', {name: 'New counter'}).click();
  await phone.page.getByRole('textbox', {name: 'Name'}).waitFor();
  return phone;
}

export default {
  async upDown(openPhone) {
    const {page, capture} = await openForm(openPhone);
    await capture('empty');
    await page.getByRole('textbox', {name: 'Name'}).fill('Push-ups');
    await page.getByLabel('Start value').fill('-999999999999');
    await page.getByLabel('Step').fill('2.5');
    await page.getByLabel('Minimum').fill('0');
    await page.getByLabel('Target').fill('744644464643377976767');
    await page.getByRole('button', {name: 'Save'}).click();
    await capture('number-errors');
    await page.getByRole('button', {name: 'Cancel'}).click();
    await capture('discard');
  },

  async countdown(openPhone) {
    const {page, capture} = await openForm(openPhone);
    await page.getByRole('button', {name: 'Start from Trip'}).click();
    await page.getByRole('textbox', {name: 'Name'}).fill('Lisbon trip');
    await capture('countdown');
    for (const sheet of ['Icon', 'Background', 'Repeat']) {
      await page.getByRole('button', {name: `${sheet},`}).click();
      await capture(`sheet-${sheet.toLowerCase()}`);
      await page.getByRole('button', {name: 'Close'}).click();
    }
    await page.getByRole('button', {name: 'Time zone,'}).click();
    await capture('zone-suggestions');
    await page.getByLabel('Search by city or country').fill('san');
    await capture('zone-results');
    await page.getByLabel('Search by city or country').fill('Atlantis');
    await capture('zone-empty');
  },

  async countdownErrors(openPhone) {
    const {page, capture, control} = await openForm(openPhone);
    await page.getByRole('radio', {name: 'Countdown'}).click();
    await page.getByRole('textbox', {name: 'Name'}).fill('Wedding '.repeat(8));
    await page.getByRole('button', {name: 'Date,'}).click();
    await control(({dateTimePicker}) =>
      dateTimePicker.confirmValue('2020-09-30'),
    );
    await control(({connectivity}) => connectivity.setConnected(false));
    await capture('countdown-errors-offline');
  },

  async daysSince(openPhone) {
    const {page, capture} = await openForm(openPhone);
    await page.getByRole('button', {name: 'Start from Habit'}).click();
    await capture('days-since');
  },

  async edit(openPhone) {
    const {sam} = await createSampleCounters();
    const {page, capture} = await openPhone({device: sam});
    await page.getByRole('button', {name: 'Lisbon trip'}).first().click();
    await page.getByRole('button', {name: 'More'}).click();
    await page.getByRole('button', {name: 'Edit'}).click();
    await capture('edit');
  },
} satisfies Scenarios;
