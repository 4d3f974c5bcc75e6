import decodeQrCode from 'jsqr';
import type {Request} from 'playwright-core';
import {PNG} from 'pngjs';
import {emulatorUrls} from '../../dev/environment';
import {
  createInvite,
  createPage,
  openInvite,
} from '../support/browser/invitePage';
import {createCountdown} from '../support/counterBuilders';
import {createTestDevice, type TestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

const {linkOrigin} = emulatorUrls;

let owner: TestDevice;

beforeEach(async () => {
  owner = await createTestDevice({displayName: 'Mia'});
});

test('opens the app through its URL scheme', async () => {
  const {page, token} = await openInvite(owner, await createCountdown(owner));

  const link = page.getByRole('link', {name: 'Open in Countalong'});

  expect(await link.getAttribute('href')).toBe(`countalong://join#${token}`);
});

test('sends the token in one POST body, and nothing to another origin', async () => {
  const page = await createPage();
  const requests: Request[] = [];
  page.on('request', request => requests.push(request));

  const {token} = await openInvite(owner, await createCountdown(owner), page);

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
  const {link} = await openInvite(owner, await createCountdown(owner), page);

  await page.getByRole('link', {name}).click();

  await page.waitForURL(storeUrl);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link);
});

test('shows the link as a QR code on a computer', async () => {
  const page = await createPage({
    viewport: {width: 1280, height: 900},
    deviceScaleFactor: 2,
  });
  const {link} = await openInvite(owner, await createCountdown(owner), page);

  const {data, width, height} = PNG.sync.read(
    await page.locator('#qr-code').screenshot(),
  );

  expect(decodeQrCode(new Uint8ClampedArray(data), width, height)?.data).toBe(
    link,
  );
});

test('shows "Invite expired or revoked" for a revoked link', async () => {
  const {token, link} = await createInvite(owner, await createCountdown(owner));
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
  const {token} = await createInvite(owner, await createCountdown(owner));
  const page = await createPage();

  await page.goto(`${linkOrigin}/join/#${token}`);

  await waitUntil(async () =>
    expect(await page.getByText('Wedding').isVisible()).toBe(true),
  );
});

test('loads the invite with "Try again" after a failed request', async () => {
  const {link} = await createInvite(owner, await createCountdown(owner));
  const page = await createPage();
  await page.route('**/invite-preview', route => route.abort(), {times: 1});
  await page.goto(link);

  await page.getByRole('button', {name: 'Try again'}).click();

  await waitUntil(async () =>
    expect(await page.getByText('Wedding').isVisible()).toBe(true),
  );
});
