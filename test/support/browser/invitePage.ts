import type {BrowserContextOptions, Page} from 'playwright-core';
import {emulatorUrls} from '../../../dev/environment';
import {buildInviteLink} from '../../../lib/Domain/inviteLink';
import {addTestCleanup} from '../cleanup';
import {recordConsoleMessage} from '../consoleGuard';
import type {TestDevice} from '../testDevice';
import {getBrowser} from './chromium';

export async function createInvite(owner: TestDevice, counterId: string) {
  const {token} = await owner.callFunction('createInvite', {
    counterId,
    role: 'viewer',
  });
  return {token, link: buildInviteLink(emulatorUrls.linkOrigin, token)};
}

/** Script errors and violations of the content security policy fail the test. */
export async function createPage(
  options?: BrowserContextOptions,
): Promise<Page> {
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

export async function openInvite(
  owner: TestDevice,
  counterId: string,
  openedPage?: Page,
) {
  const page = openedPage ?? (await createPage());
  const invite = await createInvite(owner, counterId);
  await page.goto(invite.link);
  await page.getByText('invited you').waitFor();
  return {page, ...invite};
}
