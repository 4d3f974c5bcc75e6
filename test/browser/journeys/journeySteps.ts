/** Steps that use only the app's screens and the phone's own facilities. */
import type {Page} from 'playwright-core';
import {
  openBrowserPhone,
  type BrowserPhone,
  type BrowserPhoneOptions,
} from '../../support/browser/browserPhone';
import {
  pressButton,
  selectTab,
  waitForText,
} from '../../support/browser/gestures';

export function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

/** Opens the picker of the chip with `label`, and confirms `2027-06-12` or `15:00`. */
export async function pickDateTime(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  await pressButton(page, new RegExp(`^${label}, `));
  await page.getByLabel(/^Choose a (date|time)$/).fill(value);
  await pressButton(page, 'Confirm');
}

export function readClipboard(phone: BrowserPhone): Promise<string> {
  return phone.control(({clipboard}) => clipboard.getText());
}

export function writeClipboard(
  phone: BrowserPhone,
  text: string,
): Promise<void> {
  return phone.control(({clipboard}, value) => clipboard.setText(value), text);
}

async function enterDisplayName(
  page: Page,
  displayName: string,
): Promise<void> {
  await page.getByRole('textbox').fill(displayName);
  await pressButton(page, 'Start counting');
}

/** Completes first launch on a fresh install, and ends on the empty Home. */
export async function installApp(
  displayName: string,
  options?: BrowserPhoneOptions,
): Promise<BrowserPhone> {
  const phone = await openBrowserPhone(options);
  await enterDisplayName(phone.page, displayName);
  await pressButton(phone.page, 'Allow notifications');
  await waitForText(phone.page, 'No counters yet');
  // A slow registration shows the empty Home under the offline banner.
  await phone.page.getByText("You're offline").waitFor({state: 'hidden'});
  return phone;
}

/** Launches a fresh install from `link`, and ends on the invite. */
export async function installAppFromInvite(
  displayName: string,
  link: string,
  options?: BrowserPhoneOptions,
): Promise<BrowserPhone> {
  const phone = await openBrowserPhone({...options, initialUrl: link});
  await enterDisplayName(phone.page, displayName);
  await waitForText(phone.page, 'invited you');
  return phone;
}

/** Starts and ends on the counter's screen. */
export async function copyInviteLink(
  phone: BrowserPhone,
  role: 'Editor' | 'Viewer',
): Promise<string> {
  await pressButton(phone.page, 'Share');
  await selectTab(phone.page, role);
  await pressButton(phone.page, 'Copy link');
  await pressButton(phone.page, 'Done');
  return readClipboard(phone);
}

/** Starts on the Pro screen. */
export async function buyPro(page: Page): Promise<void> {
  await pressButton(page, /^Unlock for/);
  await waitForText(page, 'Pro unlocked');
}

/** Waits until the open up/down counter or clicker shows `value`. */
export function waitForValue(page: Page, value: string): Promise<void> {
  return page
    .getByTestId('counter-value')
    .filter({visible: true, hasText: new RegExp(`^${value}$`)})
    .waitFor();
}
