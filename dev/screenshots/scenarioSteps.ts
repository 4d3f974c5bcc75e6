/** Steps that several scenario files share. */
import type {Page} from 'playwright-core';
import {pressButton, selectTab} from '../../test/support/browser/gestures';
import type {ScenarioPhone} from './scenario';

export async function openSettingsRow(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await selectTab(page, 'Settings');
  await pressButton(page, name);
}

/** Captures the screen as `name` once it shows `text`. */
export async function captureAfterText(
  phone: ScenarioPhone,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await phone.page.getByText(text).last().waitFor();
  await phone.capture(name);
}
