import {getInstant} from '../../../lib/Domain/calendarDate';
import {
  createCountdown,
  createDaysSinceCounter,
  getRelativeDate,
  TEST_TIME_ZONE,
} from '../../../test/support/counterBuilders';
import {createTestDevice} from '../../../test/support/testDevice';
import type {Scenarios} from '../scenario';

const MONTH = getRelativeDate({months: 1}).slice(0, 7);

export default {
  async filled(openPhone) {
    const device = await createTestDevice();
    await createDaysSinceCounter(device, {
      name: 'Smoke-free',
      icon: 'seedling',
      startAt: getRelativeDate({days: 0}),
      milestones: [30, 40],
    });
    await createCountdown(device, {
      name: "Ana's birthday",
      colour: 'violet',
      icon: 'cake-candles',
      targetLocalDateTime: `${MONTH}-14T00:00`,
      isAllDay: true,
      recurrence: 'yearly',
    });
    await createCountdown(device, {
      name: "Mia & Jon's wedding",
      icon: 'heart',
      targetLocalDateTime: `${MONTH}-22T16:00`,
    });
    await createCountdown(device, {
      name: "Grandma Wilhelmina and Grandpa Bartholomew's quiz and supper",
      colour: 'orange',
      icon: 'dice',
      targetLocalDateTime: `${MONTH}-01T20:00`,
      recurrence: 'weekly',
    });
    const {page, capture} = await openPhone({
      device,
      nowMs: getInstant(`${MONTH}-03T09:41`, TEST_TIME_ZONE),
      locale: {languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true},
    });
    await page.getByRole('tab', {name: 'Calendar'}).click();
    await page.getByRole('button', {name: "Ana's birthday"}).waitFor();
    await capture('month');
    await page.getByRole('button', {name: /^\w+,? 22 /}).click();
    await capture('day');
    await page.getByRole('button', {name: /^\w+,? 2 /}).click();
    await capture('past-day');
  },

  async empty(openPhone) {
    const {page, capture} = await openPhone({device: await createTestDevice()});
    await page.getByRole('tab', {name: 'Calendar'}).click();
    await capture('empty');
  },
} satisfies Scenarios;
