import {HOUR_MS, MINUTE_MS} from '../../lib/Domain/durations';
import {startHeadlessPhone, type HeadlessPhone} from '../support/headlessPhone';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

function getOffsetMinutes({context}: HeadlessPhone): number {
  return Math.round(
    context.stores.preferences.getState().clockOffsetMs / MINUTE_MS,
  );
}

async function startPhoneOneHourFast(): Promise<HeadlessPhone> {
  const device = await createTestDevice();
  const phone = await startHeadlessPhone({device, clockSkewMs: HOUR_MS});
  await waitUntil(() => expect(getOffsetMinutes(phone)).toBe(-60));
  return phone;
}

test('keeps the measured offset for an offline launch', async () => {
  const phone = await startPhoneOneHourFast();
  await phone.context.stores.flushStores();
  phone.goOffline();

  await phone.restart();

  await waitUntil(() => expect(getOffsetMinutes(phone)).toBe(-60));
});

test('measures again when the app returns to the foreground', async () => {
  const phone = await startPhoneOneHourFast();

  phone.clock.skewMs = -HOUR_MS;
  phone.lifecycle.resumeApp();

  await waitUntil(() => expect(getOffsetMinutes(phone)).toBe(60));
});

test('discards a sample during which the clock was set back', async () => {
  const phone = await startHeadlessPhone({
    device: await createTestDevice(),
    clockSkewMs: 3 * HOUR_MS,
    setUp: ({network, clock}) =>
      network.interceptCalls('getServerTime', sendRequest => {
        clock.skewMs = HOUR_MS;
        return sendRequest();
      }),
  });

  await waitUntil(() => expect(getOffsetMinutes(phone)).toBe(-60));
});
