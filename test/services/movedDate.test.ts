import {createEmulatorConfig} from '../../dev/emulatorClients';
import {emulatorUrls} from '../../dev/environment';
import {MINUTE_MS} from '../../lib/Domain/durations';
import {runBackgroundSync} from '../../lib/Services/backgroundSyncService';
import {addMember, createCountdown} from '../support/counterBuilders';
import {startPhoneWithCounter} from '../support/headlessCounters';
import {processNoticesAt} from '../support/notices';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

const NEW_TIME = `${new Date().getUTCFullYear() + 2}-09-04T15:00`;

async function moveDateWhileAppIsClosed() {
  const [owner, device] = await Promise.all([
    createTestDevice(),
    createTestDevice(),
  ]);
  const counterId = await createCountdown(owner);
  await addMember(owner, counterId, device);
  await processNoticesAt(counterId, Date.now());
  const phone = await startPhoneWithCounter(counterId, {device});
  await waitUntil(() => phone.push.scheduled.size === 1);
  await phone.context.stores.flushStores();
  phone.stopApp();
  await owner.callFunction('updateCounter', {
    counterId,
    targetLocalDateTime: NEW_TIME,
  });
  await processNoticesAt(counterId, Date.now() + 6 * MINUTE_MS);
  return {device, phone};
}

test('the next launch announces the new date, not the cached one', async () => {
  const {phone} = await moveDateWhileAppIsClosed();

  await phone.restart();

  const notification = await waitUntil(() => phone.push.shown[0] ?? null);
  expect(notification.body).toMatch(/^Moved to .*Sep 4, 3:00/);
});

test('the headless task moves the trigger to the new date', async () => {
  const {device, phone} = await moveDateWhileAppIsClosed();

  await runBackgroundSync(
    phone.createServices(createEmulatorConfig(emulatorUrls), device),
  );

  expect([...phone.push.scheduled.values()]).toMatchObject([
    {body: expect.stringMatching(/Sep 4, 3:00/)},
  ]);
});
