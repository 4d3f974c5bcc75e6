/** Steps and look-ups that the identity tests share. */
import type {RenderedPhone} from '../../support/renderApp';
import {pressControl, typeText} from '../../support/counterScreen';

export const NAME_FIELD_LABEL = 'What should people call you?';

export async function submitName(
  phone: RenderedPhone,
  name: string,
): Promise<void> {
  await typeText(phone, NAME_FIELD_LABEL, name);
  await pressControl(phone, 'Start counting');
}

export async function completeFirstLaunch(
  phone: RenderedPhone,
  name = 'Sam',
): Promise<void> {
  await submitName(phone, name);
  await pressControl(phone, 'Not now');
}

export async function openSettingsRow(
  phone: RenderedPhone,
  name: string | RegExp,
): Promise<void> {
  await pressControl(phone, 'Settings', 'tab');
  await pressControl(phone, name);
}

export async function submitRecoveryCode(
  phone: RenderedPhone,
  text: string,
): Promise<void> {
  await typeText(phone, 'Recovery code', text);
  await pressControl(phone, 'Bring back my counters');
}

export function getStoredText(phone: Pick<RenderedPhone, 'storage'>): string {
  return JSON.stringify([...phone.storage.items]);
}
