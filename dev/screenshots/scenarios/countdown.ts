import {BACKGROUND_NAMES, COLOUR_NAMES} from '../../../lib/Domain/appearance';
import {getInstant} from '../../../lib/Domain/calendarDate';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../lib/Domain/durations';
import type {BrowserPhoneOptions} from '../../../test/support/browser/browserPhone';
import {
  createCountdown,
  getRelativeDate,
  TEST_TIME_ZONE,
} from '../../../test/support/counterBuilders';
import {createTestDevice} from '../../../test/support/testDevice';
import {createSampleCounters} from '../../seed/sampleCounters';
import type {OpenPhone, ScenarioPhone, Scenarios} from '../scenario';

const LONGEST_NAME =
  "Grandma Wilhelmina and Grandpa Bartholomew's golden wedding!";
const EVENT_DATE = getRelativeDate({days: 30});
const EVENT_MS = getInstant(`${EVENT_DATE}T19:30`, TEST_TIME_ZONE);

async function openCounter({page}: ScenarioPhone, name: string) {
  await page.getByRole('button', {name}).first().click();
  await page.getByRole('tab', {name: 'Activity'}).waitFor();
}

/** Opens a new countdown to EVENT_MS on its owner's phone. */
async function openCountdown(
  openPhone: OpenPhone,
  overrides: Parameters<typeof createCountdown>[1] & {name: string},
  options: BrowserPhoneOptions = {},
) {
  const device = await createTestDevice({displayName: 'Sam'});
  await createCountdown(device, {
    targetLocalDateTime: `${EVENT_DATE}T19:30`,
    ...overrides,
  });
  const phone = await openPhone({device, ...options});
  await openCounter(phone, overrides.name);
  return phone;
}

export default {
  async farAway(openPhone) {
    const {sam} = await createSampleCounters('Europe/Rome');
    const phone = await openPhone({device: sam});
    await openCounter(phone, "Mia & Jon's wedding");
    await phone.capture('far-away');
    await phone.page.getByRole('tab', {name: 'Weeks'}).click();
    await phone.capture('weeks');
    await phone.page.getByRole('tab', {name: 'Days'}).click();
    await phone.page.getByRole('button', {name: 'Full screen'}).click();
    await phone.capture('full-screen');
  },

  async viewer(openPhone) {
    const {jon} = await createSampleCounters();
    const phone = await openPhone({device: jon});
    await openCounter(phone, "Mia & Jon's wedding");
    await phone.capture('viewer');
    await phone.control(({connectivity}) => connectivity.setConnected(false));
    await phone.capture('offline');
  },

  async longest(openPhone) {
    const phone = await openCountdown(openPhone, {
      name: LONGEST_NAME,
      colour: 'amber',
      targetLocalDateTime: '2200-12-31T23:30',
      timeZone: 'America/Argentina/Buenos_Aires',
      recurrence: 'yearly',
    });
    await phone.page.getByRole('tab', {name: 'Hours'}).click();
    await phone.capture('longest');
    await phone.page.getByRole('button', {name: 'Full screen'}).click();
    await phone.capture('longest-full-screen');
  },

  async tomorrow(openPhone) {
    const phone = await openCountdown(
      openPhone,
      {name: 'Concert', colour: 'orange', icon: 'music', background: 'city'},
      {nowMs: EVENT_MS - 22.4 * HOUR_MS},
    );
    await phone.capture('tomorrow');
  },

  async lastMinute(openPhone) {
    const phone = await openCountdown(
      openPhone,
      {name: 'Launch', colour: 'violet', icon: 'rocket', background: 'stars'},
      {nowMs: EVENT_MS - 13 * MINUTE_MS},
    );
    await phone.capture('last-hour');
    await phone.control(
      ({clock, lifecycle}, nowMs) => {
        clock.advanceTo(nowMs);
        lifecycle.resumeApp();
      },
      EVENT_MS - 58 * SECOND_MS,
    );
    await phone.capture('last-minute');
    await phone.page
      .getByRole('button', {name: 'Watch in full screen'})
      .click();
    await phone.capture('last-minute-full-screen');
    await phone.control(({clock, lifecycle}, nowMs) => {
      clock.advanceTo(nowMs);
      lifecycle.resumeApp();
    }, EVENT_MS);
    await phone.capture('passed-full-screen');
  },

  async today(openPhone) {
    const phone = await openCountdown(
      openPhone,
      {
        name: "Ana's birthday",
        colour: 'violet',
        icon: 'cake-candles',
        background: 'confetti',
        isAllDay: true,
        recurrence: 'yearly',
      },
      {nowMs: EVENT_MS},
    );
    await phone.capture('today');
  },

  async passed(openPhone) {
    const phone = await openCountdown(
      openPhone,
      {name: 'Launch day', colour: 'violet', icon: 'rocket'},
      {nowMs: EVENT_MS + 134 * MINUTE_MS},
    );
    await phone.capture('passed');
    await phone.page
      .getByRole('button', {name: 'Count the days since'})
      .click();
    await phone.capture('convert');
  },

  async repeating(openPhone) {
    const phone = await openCountdown(
      openPhone,
      {name: 'Game night', colour: 'teal', icon: 'dice', recurrence: 'weekly'},
      {nowMs: EVENT_MS + 3 * HOUR_MS},
    );
    await phone.capture('repeating-passed');
    await phone.control(({clock, lifecycle}, durationMs) => {
      clock.advanceBy(durationMs);
      lifecycle.resumeApp();
    }, 50 * HOUR_MS);
    await phone.capture('repeating');
  },

  async backgrounds(openPhone) {
    for (const [index, background] of BACKGROUND_NAMES.entries()) {
      const phone = await openCountdown(openPhone, {
        name: 'Holiday',
        icon: 'umbrella-beach',
        colour: COLOUR_NAMES[index],
        background,
      });
      await phone.capture(`background-${background}`);
    }
  },
} satisfies Scenarios;
