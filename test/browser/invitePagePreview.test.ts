import axe from 'axe-core';
import ICAL from 'ical.js';
import {readFileSync} from 'node:fs';
import type {Page} from 'playwright-core';
import {getInstant} from '../../lib/Domain/calendarDate';
import {MAX_VALUE} from '../../lib/Domain/limits';
import {createPage, openInvite} from '../support/browser/invitePage';
import {
  addMember,
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
} from '../support/counterBuilders';
import {createTestDevice, type TestDevice} from '../support/testDevice';

const EVENT = {
  targetLocalDateTime: '2150-06-12T15:00',
  timeZone: 'Europe/Lisbon',
};
const EVENT_AT = getInstant(EVENT.targetLocalDateTime, EVENT.timeZone);

let owner: TestDevice;

beforeEach(async () => {
  owner = await createTestDevice({displayName: 'Mia'});
});

function readCard(page: Page): Promise<string> {
  return page
    .locator('#card')
    .innerText()
    .then(text => text.replace(/\s+/g, ' '));
}

test('shows the owner, the role and the value of an up/down counter', async () => {
  const {page} = await openInvite(
    owner,
    await createUpDownCounter(owner, {startValue: 1204}),
  );

  expect(await page.getByRole('heading', {level: 1}).innerText()).toBe(
    'Mia invited you',
  );
  expect(await page.getByText('You join as').innerText()).toContain('Viewer');
  expect(await readCard(page)).toContain('Push-ups 1,204');
});

test("shows a streak's start date", async () => {
  const {page} = await openInvite(
    owner,
    await createDaysSinceCounter(owner, {startAt: '2020-01-02'}),
  );

  expect(await readCard(page)).toMatch(/[\d,]+ days Since Jan 2, 2020/);
});

test('shows names that hold markup as text', async () => {
  const name = '<img src=x onerror=alert(1)>';
  await owner.callFunction('updateDisplayName', {displayName: name});

  const {page} = await openInvite(owner, await createCountdown(owner, {name}));

  expect(await page.getByText(name, {exact: true}).count()).toBe(2);
  expect(await page.locator('img').count()).toBe(0);
});

test('ticks to "Event passed" by the server\'s clock, whatever the browser\'s says', async () => {
  const page = await createPage();
  await page.clock.install({time: 0});
  await page.clock.pauseAt(60_000);
  await page.route('**/invite-preview', async route => {
    const preview = await (await route.fetch()).json();
    await route.fulfill({json: {...preview, nowMs: EVENT_AT - 2500}});
  });
  await openInvite(owner, await createCountdown(owner, EVENT), page);
  expect(await readCard(page)).toContain('0 minutes 2 seconds');

  await page.clock.runFor(1000);
  expect(await readCard(page)).toContain('0 minutes 1 second');

  await page.clock.runFor(2000);
  expect(await readCard(page)).toContain('Event passed');
});

test("shows the visitor's time and the event's local time", async () => {
  const page = await createPage({timezoneId: 'Asia/Tokyo'});

  await openInvite(
    owner,
    await createCountdown(owner, {...EVENT, timeZone: 'Asia/Dubai'}),
    page,
  );

  expect(await readCard(page)).toContain(
    'Jun 12, 2150, 8:00 PM 3:00 PM in Dubai',
  );
});

test('downloads the event with "Add to calendar"', async () => {
  const {page} = await openInvite(owner, await createCountdown(owner, EVENT));

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', {name: 'Add to calendar'}).click(),
  ]);

  const calendar = ICAL.Component.fromString(
    readFileSync(await download.path(), 'utf8'),
  );
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent')!);
  expect(download.suggestedFilename()).toBe('Wedding.ics');
  expect(event.startDate.toJSDate().getTime()).toBe(EVENT_AT);
});

test('says that a counter is full', async () => {
  const counterId = await createCountdown(owner);
  await addMember(owner, counterId, await createTestDevice());
  await addMember(owner, counterId, await createTestDevice());

  const {page} = await openInvite(owner, counterId);

  expect(await page.getByText('This counter is full').isVisible()).toBe(true);
});

test('fits the longest name and value in 320 px', async () => {
  const {page} = await openInvite(
    owner,
    await createUpDownCounter(owner, {
      name: 'W'.repeat(60),
      startValue: -MAX_VALUE,
    }),
  );

  const overflowingCount = await page.evaluate(
    () =>
      [...document.querySelectorAll('html, #card, #figure')].filter(
        element => element.scrollWidth > element.clientWidth,
      ).length,
  );

  expect(overflowingCount).toBe(0);
});

test.each(['light', 'dark'] as const)(
  'has no accessibility violation in %s mode',
  async colorScheme => {
    const page = await createPage({colorScheme, bypassCSP: true});
    await openInvite(owner, await createCountdown(owner), page);

    await page.evaluate(axe.source);

    expect(
      await page.evaluate('axe.run().then(result => result.violations)'),
    ).toEqual([]);
  },
);
