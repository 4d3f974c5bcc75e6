import type {Page} from 'playwright-core';
import {HOUR_MS} from '../../../lib/Domain/durations';
import {MAX_VALUE} from '../../../lib/Domain/limits';
import {createUuid} from '../../../lib/Domain/random';
import {
  backdateCounter,
  getPastNoon,
  insertEntries,
} from '../../../test/support/activityBuilders';
import {pressButton} from '../../../test/support/browser/gestures';
import {
  addMember,
  applyDeltas,
  createDaysSinceCounter,
  createUpDownCounter,
  getRelativeDate,
} from '../../../test/support/counterBuilders';
import {createTestDevice} from '../../../test/support/testDevice';
import {waitUntil} from '../../../test/support/waitUntil';
import {createSampleCounters} from '../../seed/sampleCounters';
import type {Scenarios} from '../scenario';

const LONGEST_COUNTER_NAME =
  'Visitors through the north entrance of the winter exhibition';
const LONGEST_MEMBER_NAME = 'Maximiliana Featherstonehaugh';
const HOURLY_DELTAS = [4, 9, 21, 34, 28, -6, 40, 22, 12, 30, 18, 8];

function openCounter(page: Page, name: string) {
  return pressButton(page, new RegExp(`^${name}, `));
}

function scrollToEnd(page: Page) {
  return page
    .getByTestId('counter-list')
    .evaluate(list => (list.scrollTop = list.scrollHeight));
}

/** Returns a zone in which it is now 20:00 to 21:00, so that today's chart is filled. */
function getEveningZone(): string {
  const hoursBehindUtc = ((new Date().getUTCHours() - 20 + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

function waitForChart(page: Page) {
  return page.getByRole('img', {name: /^Chart/}).waitFor();
}

export default {
  async upDown(openPhone) {
    const {sam, mia, counterIds} = await createSampleCounters();
    await insertEntries(counterIds.guests, mia, [
      ...HOURLY_DELTAS.map((delta, index) => ({
        at: Date.now() - (index + 1) * 2 * HOUR_MS,
        delta,
      })),
      ...[...HOURLY_DELTAS, ...HOURLY_DELTAS].map((delta, index) => ({
        at: getPastNoon(index + 2),
        delta: delta * 5,
      })),
    ]);
    const {page, capture} = await openPhone({
      device: sam,
      locale: {timeZone: getEveningZone()},
    });
    await openCounter(page, 'Guests in');
    await waitForChart(page);
    await capture('up-down');
    await page.getByRole('tab', {name: 'Month'}).click();
    await waitForChart(page);
    await capture('chart-month');
    await page.getByRole('tab', {name: 'Week'}).click();
    await pressButton(page, 'Totals per member');
    await page.getByText('Sam (you)').waitFor();
    await capture('member-totals');
    await pressButton(page, 'Close');
    await pressButton(page, 'More');
    await capture('menu');
    await pressButton(page, 'Close');
    await pressButton(page, 'Amount');
    await capture('amount');
    await pressButton(page, 'Close');
    await pressButton(page, 'Set value');
    await page.getByLabel('New value').fill('1.5');
    await pressButton(page, 'Set');
    await capture('set-value-error');
    await page.getByLabel('New value').fill('150');
    await applyDeltas(mia, counterIds.guests, [1]);
    await pressButton(page, 'Set');
    await page.getByText(/apply anyway/).waitFor();
    await capture('set-conflict');
    await pressButton(page, /^Keep/);
    await pressButton(page, 'Clicker');
    await capture('clicker');
  },

  async activity(openPhone) {
    const sam = await createTestDevice();
    const counterId = await createUpDownCounter(sam, {
      colour: 'violet',
      step: 10,
    });
    const {page, capture} = await openPhone({device: sam});
    await openCounter(page, 'Push-ups');
    await page.getByText('No changes yet').waitFor();
    await scrollToEnd(page);
    await capture('activity-empty');
    await backdateCounter(counterId, 90);
    await applyDeltas(sam, counterId, [10, 10]);
    await insertEntries(counterId, {deviceId: 'pia', displayName: 'Pia'}, [
      {at: getPastNoon(1), delta: -10, source: 'widget'},
      {at: getPastNoon(1), delta: 40, source: 'api'},
    ]);
    await insertEntries(counterId, {deviceId: null, displayName: null}, [
      {at: getPastNoon(4), delta: 20, source: 'shortcut'},
    ]);
    await page.getByText('Former member').waitFor();
    await scrollToEnd(page);
    await capture('activity-free-limit');
  },

  async longestValues(openPhone) {
    const [sam, member] = await Promise.all([
      createTestDevice(),
      createTestDevice({displayName: LONGEST_MEMBER_NAME}),
    ]);
    const counterId = await createUpDownCounter(sam, {
      name: LONGEST_COUNTER_NAME,
      colour: 'amber',
      step: 1000,
      target: MAX_VALUE,
    });
    await addMember(sam, counterId, member);
    await applyDeltas(member, counterId, [-1000, -MAX_VALUE]);
    const {page, capture} = await openPhone({device: sam});
    await openCounter(page, LONGEST_COUNTER_NAME);
    await waitForChart(page);
    await capture('longest-values');
    await scrollToEnd(page);
    await capture('longest-activity');
  },

  async viewer(openPhone) {
    const [sam, mia] = await Promise.all([
      createTestDevice(),
      createTestDevice({displayName: 'Mia'}),
    ]);
    const counterId = await createUpDownCounter(mia, {
      colour: 'teal',
      startValue: 36,
    });
    await addMember(mia, counterId, sam, 'viewer');
    const {page, capture} = await openPhone({device: sam});
    await openCounter(page, 'Push-ups');
    await waitForChart(page);
    await capture('viewer');
    await mia.callFunction('deleteCounter', {counterId});
    await page.getByRole('heading', {name: 'Counter removed'}).waitFor();
    await capture('removed');
  },

  async offline(openPhone) {
    const sam = await createTestDevice();
    await createUpDownCounter(sam, {colour: 'orange', target: 50});
    const {page, capture, control} = await openPhone({
      device: sam,
      setUp: ({network}) => network.dropRequests('changeCounter'),
    });
    await page.getByText('Push-ups').waitFor();
    await control(({connectivity}) => connectivity.setConnected(false));
    await openCounter(page, 'Push-ups');
    await pressButton(page, 'Add 1');
    await pressButton(page, 'Add 1');
    await capture('offline');
    await pressButton(page, 'Clicker');
    await capture('clicker-offline');
    await pressButton(page, 'Close');

    // Reconnecting ends the backoff, and a try counts once the phone is online.
    await waitUntil(async () => {
      await control(({connectivity}) => connectivity.setConnected(false));
      await control(({connectivity}) => connectivity.setConnected(true));
      await page
        .getByText(/^You're offline/)
        .last()
        .waitFor({state: 'hidden'});
      return page.getByRole('button', {name: 'Retry'}).isVisible();
    });
    await page.getByText('No changes yet').waitFor();
    await capture('not-saved');
  },

  async notCached(openPhone) {
    const sam = await createTestDevice();
    const counterId = await createUpDownCounter(sam);
    const {page, capture, control} = await openPhone({
      device: sam,
      isOffline: true,
    });
    await control(({push}, id) => push.fireOpen(id), counterId);
    await page.getByText(/isn't on your phone yet/).waitFor();
    await capture('not-cached');
  },

  async daysSince(openPhone) {
    const sam = await createTestDevice();
    const counterId = await createDaysSinceCounter(sam, {
      name: 'Smoke-free',
      icon: 'seedling',
      background: 'mountains',
      startAt: getRelativeDate({days: -220}),
    });
    for (const days of [-199, -87]) {
      await sam.callFunction('resetCounter', {
        counterId,
        opId: createUuid(),
        localDate: getRelativeDate({days}),
      });
    }
    const {page, capture} = await openPhone({device: sam});
    await openCounter(page, 'Smoke-free');
    await page.getByText('Past streaks').waitFor();
    await capture('days-since');
    await pressButton(page, /^Past streaks/);
    await capture('past-streaks');
    await pressButton(page, 'Close');
    await pressButton(page, 'Edit milestones');
    await capture('milestones');
    await pressButton(page, 'Close');
    await pressButton(page, 'Reset streak');
    await capture('reset-streak');
  },

  async longestStreak(openPhone) {
    const sam = await createTestDevice();
    await createDaysSinceCounter(sam, {
      name: 'Married',
      colour: 'rose',
      icon: 'ring',
      background: 'blossoms',
      startAt: getRelativeDate({years: -60}),
    });
    const {page, capture} = await openPhone({device: sam});
    await openCounter(page, 'Married');
    await capture('anniversary');
  },
} satisfies Scenarios;
