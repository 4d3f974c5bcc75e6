/** Reads counters as a headless phone displays them. */
import type {CounterView} from '../../lib/Stores/counterStore';
import {startHeadlessPhone, type HeadlessPhone} from './headlessPhone';
import type {PhoneOptions} from './testPhone';
import {waitUntil} from './waitUntil';

export function getCounterView(
  phone: HeadlessPhone,
  counterId: string,
): CounterView | null {
  return phone.context.stores.counters.getViewStore(counterId).getState();
}

export function getDisplayedValue(
  phone: HeadlessPhone,
  counterId: string,
): number | undefined {
  return getCounterView(phone, counterId)?.counter.value;
}

/** Starts a phone and waits until it has the counter. */
export async function startPhoneWithCounter(
  counterId: string,
  options: PhoneOptions,
): Promise<HeadlessPhone> {
  const phone = await startHeadlessPhone(options);
  await waitUntil(() => getCounterView(phone, counterId));
  return phone;
}

export async function waitForEmptyQueue(
  phone: HeadlessPhone,
  counterId: string,
): Promise<void> {
  await waitUntil(() => getCounterView(phone, counterId)?.pendingCount === 0);
}

/** Appends each new value that the current launch displays to `values`. */
export function recordDisplayedValues(
  phone: HeadlessPhone,
  counterId: string,
  values: number[],
): void {
  phone.context.stores.counters.getViewStore(counterId).subscribe(view => {
    if (view && view.counter.value !== values.at(-1)) {
      values.push(view.counter.value);
    }
  });
}

export function waitForDialog(phone: HeadlessPhone) {
  return waitUntil(
    () => phone.context.stores.overlays.getState().dialogs[0] ?? null,
  );
}
