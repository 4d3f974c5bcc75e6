import axe from 'axe-core';
import ICAL from 'ical.js';
import decodeQrCode from 'jsqr';
import {readFileSync} from 'node:fs';
import type {BrowserContextOptions, Page, Request} from 'playwright-core';
import {PNG} from 'pngjs';
import {emulatorUrls} from '../../dev/environment';
import {getInstant} from '../../lib/Domain/calendarDate';
import {buildInviteLink} from '../../lib/Domain/inviteLink';
import {MAX_VALUE} from '../../lib/Domain/limits';
import {getBrowser} from '../support/browser/chromium';
import {addTestCleanup} from '../support/cleanup';
import {recordConsoleMessage} from '../support/consoleGuard';
import {
  addMember,
  createCountdown,
  createDaysSinceCounter,
  createUpDownCounter,
} from '../support/counterBuilders';
import {createTestDevice, type TestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

const {linkOrigin} = emulatorUrls;
const EVENT = {
  targetLocalDateTime: '2150-06-12T15:00',
  timeZone: 'Europe/Lisbon',
};
const EVENT_AT = getInstant(EVENT.targetLocalDateTime, EVENT.timeZone);

let owner: TestDevice;

beforeEach(async () => {
  owner = await createTestDevice({displayName: 'Mia'});
});

async function createInvite(counterId: string) {
  const {token} = await owner.callFunction('createInvite', {
    counterId,
    role: 'viewer',
  });
  return {token, link: buildInviteLink(linkOrigin, token)};
}

/** Script errors and violations of the content security policy fail the test. */
async function createPage(options?: BrowserContextOptions): Promise<Page> {
  const browser = await getBrowser();
  const page = await browser.newPage({
    viewport: {width: 320, height: 640},
    locale: 'en-US',
    timezoneId: 'UTC',
    ...options,
  });
  addTestCleanup(() => page.close());
  page.on('pageerror', error => recordConsoleMessage(error.message));
  page.on('console', message => {
    if (!message.text().startsWith('Failed to load resource')) {
      recordConsoleMessage(message.text());
    }
  });
  return page;
}

async function openInvite(counterId: string, openedPage?: Page) {
  const page = openedPage ?? (await createPage());
  const invite = await createInvite(counterId);
  await page.goto(invite.link);
  await page.getByText('invited you').waitFor();
  return {page, ...invite};
}

function readCard(page: Page): Promise<string> {
  return page
    .locator('#card')
    .innerText()
    .then(text => text.replace(/\s+/g, ' '));
}

test('shows the owner, the role and the value of an up/down counter', async () => {
  const {page} = await openInvite(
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
    await createDaysSinceCounter(owner, {startAt: '2020-01-02'}),
  );

  expect(await readCard(page)).toMatch(/[\d,]+ days Since Jan 2, 2020/);
});

test('opens the app through its URL scheme', async () => {
  const {page, token} = await openInvite(await createCountdown(owner));

  const link = page.getByRole('link', {name: 'Open in Countalong'});

  expect(await link.getAttribute('href')).toBe(`countalong://join#${token}`);
});

test('sends the token in one POST body, and nothing to another origin', async () => {
  const page = await createPage();
  const requests: Request[] = [];
  page.on('request', request => requests.push(request));

  const {token} = await openInvite(await createCountdown(owner), page);

  expect(
    requests.map(request => [
      request.method(),
      request.url(),
      request.postData(),
    ]),
  ).toEqual([
    ['GET', `${linkOrigin}/join`, null],
    ['GET', `${linkOrigin}/invitePage.js`, null],
    ['POST', `${linkOrigin}/invite-preview`, JSON.stringify({token})],
  ]);
});

test('shows names that hold markup as text', async () => {
  const name = '<img src=x onerror=alert(1)>';
  await owner.callFunction('updateDisplayName', {displayName: name});

  const {page} = await openInvite(await createCountdown(owner, {name}));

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
  await openInvite(await createCountdown(owner, EVENT), page);
  expect(await readCard(page)).toContain('0 minutes 2 seconds');

  await page.clock.runFor(1000);
  expect(await readCard(page)).toContain('0 minutes 1 second');

  await page.clock.runFor(2000);
  expect(await readCard(page)).toContain('Event passed');
});

test("shows the visitor's time and the event's local time", async () => {
  const page = await createPage({timezoneId: 'Asia/Tokyo'});

  await openInvite(
    await createCountdown(owner, {...EVENT, timeZone: 'Asia/Dubai'}),
    page,
  );

  expect(await readCard(page)).toContain(
    'Jun 12, 2150, 8:00 PM 3:00 PM in Dubai',
  );
});

test('downloads the event with "Add to calendar"', async () => {
  const {page} = await openInvite(await createCountdown(owner, EVENT));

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

test.each([
  ['App Store', 'https://apps.apple.com/app/id1234567890'],
  [
    'Google Play',
    'https://play.google.com/store/apps/details?id=com.countalong.app',
  ],
])('copies the invite before it opens %s', async (name, storeUrl) => {
  const page = await createPage({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.route(/^https:/, route =>
    route.fulfill({contentType: 'text/html', body: 'Store'}),
  );
  const {link} = await openInvite(await createCountdown(owner), page);

  await page.getByRole('link', {name}).click();

  await page.waitForURL(storeUrl);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link);
});

test('shows the link as a QR code on a computer', async () => {
  const page = await createPage({
    viewport: {width: 1280, height: 900},
    deviceScaleFactor: 2,
  });
  const {link} = await openInvite(await createCountdown(owner), page);

  const {data, width, height} = PNG.sync.read(
    await page.locator('#qr-code').screenshot(),
  );

  expect(decodeQrCode(new Uint8ClampedArray(data), width, height)?.data).toBe(
    link,
  );
});

test('says that a counter is full', async () => {
  const counterId = await createCountdown(owner);
  await addMember(owner, counterId, await createTestDevice());
  await addMember(owner, counterId, await createTestDevice());

  const {page} = await openInvite(counterId);

  expect(await page.getByText('This counter is full').isVisible()).toBe(true);
});

test('shows "Invite expired or revoked" for a revoked link', async () => {
  const {token, link} = await createInvite(await createCountdown(owner));
  await owner.callFunction('revokeInvite', {token});
  const page = await createPage();

  await page.goto(link);

  await page
    .getByRole('heading', {name: 'Invite expired or revoked'})
    .waitFor();
  expect(await page.content()).not.toContain('Wedding');
});

test('says that a link without its whole token is incomplete', async () => {
  const page = await createPage();

  await page.goto(`${linkOrigin}/join#abc`);

  expect(await page.getByRole('heading').innerText()).toBe(
    'This link is incomplete',
  );
});

test('accepts a link with a slash before the token', async () => {
  const {token} = await createInvite(await createCountdown(owner));
  const page = await createPage();

  await page.goto(`${linkOrigin}/join/#${token}`);

  await waitUntil(async () =>
    expect(await page.getByText('Wedding').isVisible()).toBe(true),
  );
});

test('loads the invite with "Try again" after a failed request', async () => {
  const {link} = await createInvite(await createCountdown(owner));
  const page = await createPage();
  await page.route('**/invite-preview', route => route.abort(), {times: 1});
  await page.goto(link);

  await page.getByRole('button', {name: 'Try again'}).click();

  await waitUntil(async () =>
    expect(await page.getByText('Wedding').isVisible()).toBe(true),
  );
});

test('fits the longest name and value in 320 px', async () => {
  const {page} = await openInvite(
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
    await openInvite(await createCountdown(owner), page);

    await page.evaluate(axe.source);

    expect(
      await page.evaluate('axe.run().then(result => result.violations)'),
    ).toEqual([]);
  },
);
