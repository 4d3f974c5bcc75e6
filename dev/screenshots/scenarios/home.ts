import type {Page} from 'playwright-core';
import {MAX_SEND_TRIES, MAX_VALUE} from '../../../lib/Domain/limits';
import {
  addMember,
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
  getRelativeDate,
  getRelativeDateTime,
} from '../../../test/support/counterBuilders';
import {createTestDevice} from '../../../test/support/testDevice';
import {createGroup} from '../../../test/support/groupBuilders';
import {dragElement, pressButton} from '../../../test/support/browser/gestures';
import {createSampleCounters} from '../../seed/sampleCounters';
import type {Scenarios} from '../scenario';

const LONGEST_NAME =
  'Visitors to the north entrance of the summer garden festival';

function getRow(page: Page, name: string) {
  return page.getByRole('button', {name: new RegExp(`^${name},`)});
}

export default {
  async empty(openPhone) {
    const phone = await openPhone({device: await createTestDevice()});
    await phone.page.getByText('No counters yet').waitFor();
    await phone.capture('empty');
    await phone.control(({connectivity}) => connectivity.setConnected(false));
    await phone.capture('empty-offline');
    await pressButton(phone.page, 'Groups');
    await phone.capture('groups-empty-offline');
  },

  async starting(openPhone) {
    const phone = await openPhone({
      device: await createTestDevice(),
      preparePage: page => page.route(/firestore/i, () => {}),
    });
    await phone.page.getByText('Getting ready…').waitFor();
    await phone.capture('starting');
  },

  async filled(openPhone) {
    const {sam} = await createSampleCounters();
    const {page, capture, control} = await openPhone({device: sam});
    await getRow(page, 'Push-ups').waitFor();
    await capture('filled');

    await getRow(page, 'Guests in').click({delay: 700});
    await capture('row-menu');
    await pressButton(page, 'Move');
    await capture('group-picker');
    await pressButton(page, 'Close');

    await dragElement(getRow(page, 'Guests in'), -100, 0);
    await capture('row-swiped');
    await pressButton(page, 'Delete');
    await capture('delete-dialog');
    await pressButton(page, 'Keep it');

    await control(({connectivity}) => connectivity.setConnected(false));
    await page
      .getByRole('button', {name: 'Decrease Coffee bags'})
      .click({clickCount: 8});
    await capture('offline-limit-reached');
  },

  async notSaved(openPhone) {
    const device = await createTestDevice();
    await createUpDownCounter(device, {name: 'Laps', icon: 'person-running'});
    const {page, capture, control} = await openPhone({device});
    await getRow(page, 'Laps').waitFor();
    await control(({network}) => void network.dropRequests('changeCounter'));
    await page.clock.install();
    await pressButton(page, 'Increase Laps');
    // Advancing the page's timers skips the backoff between tries.
    for (let index = 0; index < 2 * MAX_SEND_TRIES; index += 1) {
      await page.clock.fastForward('00:30');
    }
    await page.getByRole('button', {name: 'Retry'}).waitFor();
    await capture('not-saved');
  },

  async extremes(openPhone) {
    const [sam, mia] = await Promise.all([
      createTestDevice({isPro: true}),
      createTestDevice(),
    ]);
    await createGroup(sam, 'Everything for the summer garden party 2');
    await createCountdown(sam, {
      name: LONGEST_NAME,
      colour: 'amber',
      background: 'blossoms',
      targetLocalDateTime: getRelativeDateTime({years: 100}),
    });
    await createUpDownCounter(sam, {
      name: LONGEST_NAME,
      startValue: -MAX_VALUE,
    });
    await createUpDownCounter(sam, {
      name: 'Steps',
      colour: 'orange',
      startValue: 12_480,
    });
    await addMember(
      mia,
      await createUpDownCounter(mia, {name: 'Score', colour: 'slate'}),
      sam,
      'viewer',
    );
    await createDaysSinceCounter(sam, {startAt: '1900-01-01'});
    const {page, capture} = await openPhone({device: sam});
    await getRow(page, 'Score').waitFor();
    await capture('longest');
    await getRow(page, 'No sugar').scrollIntoViewIfNeeded();
    await capture('longest-scrolled');
  },

  async search(openPhone) {
    const {sam} = await createSampleCounters();
    await createCountdown(sam, {
      name: 'Launch day',
      colour: 'violet',
      icon: 'rocket',
      background: 'stars',
      isAllDay: true,
      targetLocalDateTime: `${getRelativeDate({})}T00:00`,
    });
    await createCountdown(sam, {
      name: 'Book club',
      colour: 'orange',
      icon: 'book',
      recurrence: 'monthly',
      targetLocalDateTime: getRelativeDateTime({hours: -2}),
    });
    const {page, capture} = await openPhone({device: sam});
    const searchField = page.getByRole('textbox', {name: 'Search counters'});
    await searchField.waitFor();
    await page.getByRole('button', {name: /^Team,/}).click();
    await page.getByRole('button', {name: /^Personal,/}).click();
    await capture('collapsed-today-passed');
    await searchField.fill('li');
    await capture('search');
    await searchField.fill('zebra');
    await capture('search-empty');
  },

  async groups(openPhone) {
    const {sam} = await createSampleCounters();
    await createGroup(sam, 'Everything for the summer garden party 2', 2);
    const {page, capture} = await openPhone({device: sam});
    await getRow(page, 'Guests in').waitFor();
    await pressButton(page, 'Groups');
    await capture('groups');
    await pressButton(page, 'New group');
    await page.getByRole('textbox', {name: 'Group name'}).fill('Team');
    await pressButton(page, 'Create group');
    await capture('group-name-error');
  },
} satisfies Scenarios;
