import {createAppContext, startApp} from '../../lib/Services/appService';
import {addTestCleanup} from '../support/cleanup';
import {applyDeltas, createUpDownCounter} from '../support/counterBuilders';
import {
  getDisplayedValue,
  startPhoneWithCounter,
} from '../support/headlessCounters';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

test('syncs when a new activity reuses the Firestore client of one that closed offline', async () => {
  const device = await createTestDevice();
  const counterId = await createUpDownCounter(device);
  const phone = await startPhoneWithCounter(counterId, {device});
  phone.goOffline();
  phone.stopApp();
  phone.goOnline();
  await applyDeltas(device, counterId, [4]);

  // `phone.restart` would create new Firebase clients, as a new process does.
  phone.context = createAppContext({...phone.services, storage: phone.storage});
  addTestCleanup(startApp(phone.context));

  await waitUntil(() => getDisplayedValue(phone, counterId) === 4);
  expect(phone.context.stores.system.getState().isServerReachable).toBe(true);
});
