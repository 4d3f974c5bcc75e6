import type {WidgetSnapshot} from '../../../lib/Domain/widgetSnapshot';
import {createUpDownCounter} from '../../support/counterBuilders';
import {
  startHeadlessPhone,
  type HeadlessPhone,
} from '../../support/headlessPhone';
import {createTestDevice} from '../../support/testDevice';
import {waitUntil} from '../../support/waitUntil';

export function readSnapshot({widgets}: HeadlessPhone): WidgetSnapshot | null {
  return JSON.parse(widgets.snapshotJson ?? 'null');
}

export function waitForValue(phone: HeadlessPhone, value: number) {
  return waitUntil(
    () => readSnapshot(phone)?.counters[0]?.upDown?.value === value,
  );
}

/** Resolves with a stored key other than `previousKey`, once the app has recorded it. */
export function waitForKey(
  phone: HeadlessPhone,
  previousKey: string | null = null,
) {
  return waitUntil(
    () =>
      phone.context.stores.preferences.getState().widgetKeyId !== null &&
      phone.widgets.apiKey !== previousKey &&
      phone.widgets.apiKey,
  );
}

export async function startProPhone() {
  const device = await createTestDevice({isPro: true});
  const counterId = await createUpDownCounter(device, {startValue: 5});
  const phone = await startHeadlessPhone({device});
  return {device, counterId, phone, apiKey: await waitForKey(phone)};
}
