/** Arranges countdowns and drives the counter form of a rendered phone. */
import {getInstant} from '../../lib/Domain/calendarDate';
import type {Counter} from '../../lib/Domain/counter';
import {adminFirestore, readDocuments} from './admin';
import {createCountdown} from './counterBuilders';
import {pressControl, renderCounter} from './counterScreen';
import {renderApp, type RenderedPhone} from './renderApp';
import {createTestDevice} from './testDevice';
import type {PhoneOptions} from './testPhone';
import {waitUntil} from './waitUntil';

export const NEXT_YEAR = new Date().getUTCFullYear() + 1;

/** 15:00 in Rome, 13:00 in UTC. */
export const WEDDING = {
  targetLocalDateTime: `${NEXT_YEAR}-06-12T15:00`,
  timeZone: 'Europe/Rome',
};
export const WEDDING_MS = Date.parse(`${NEXT_YEAR}-06-12T13:00:00Z`);

/** Creates a countdown to WEDDING and opens it on its owner's phone. */
export async function renderCountdown(
  options: PhoneOptions = {},
  overrides: Parameters<typeof createCountdown>[1] = {},
) {
  const owner = await createTestDevice();
  const counterId = await createCountdown(owner, {...WEDDING, ...overrides});
  const phone = await renderCounter(owner, counterId, options);
  return {owner, counterId, phone};
}

/** Moves a stored countdown to noon UTC on a past `date`, which no callable allows. */
export async function backdateEvent(counterId: string, date: string) {
  const targetLocalDateTime = `${date}T12:00`;
  await adminFirestore.doc(`counters/${counterId}`).update({
    targetLocalDateTime,
    timeZone: 'UTC',
    targetAt: getInstant(targetLocalDateTime, 'UTC'),
  });
}

/** Sets the true time, and lets the app notice it. */
export function advanceClock(phone: RenderedPhone, nowMs: number): void {
  phone.clock.advanceTo(nowMs);
  phone.lifecycle.resumeApp();
}

/** Opens the form for a new counter on a phone without counters. */
export async function renderNewCounterForm(options: PhoneOptions = {}) {
  const device = await createTestDevice();
  const phone = await renderApp({device, ...options});
  await pressControl(phone, 'New counter');
  await phone.screen.findByLabelText('Name');
  return {device, phone};
}

export async function openEditForm(phone: RenderedPhone): Promise<void> {
  await pressControl(phone, 'More');
  await pressControl(phone, 'Edit');
  await phone.screen.findByText('Edit counter');
}

/** Presses the control that opens a date or time picker, and confirms `value`. */
export async function pickValue(
  phone: RenderedPhone,
  controlName: string | RegExp,
  value: string,
): Promise<void> {
  await pressControl(phone, controlName);
  await waitUntil(() => phone.dateTimePicker.openProps);
  phone.dateTimePicker.confirmValue(value);
  await waitUntil(() => phone.dateTimePicker.openProps === null);
}

export function readOwnedCounters(phone: RenderedPhone): Promise<Counter[]> {
  return readDocuments<Counter>('counters', {ownerDeviceId: phone.deviceId});
}

/** Presses Save, waits for the Counter screen, and returns the phone's only stored counter. */
export async function saveForm(phone: RenderedPhone): Promise<Counter> {
  await pressControl(phone, 'Save');
  await waitUntil(() => phone.screen.queryByLabelText('Name') === null);
  await phone.screen.findByTestId('counter-list');
  const counters = await readOwnedCounters(phone);
  expect(counters).toHaveLength(1);
  return counters[0]!;
}
