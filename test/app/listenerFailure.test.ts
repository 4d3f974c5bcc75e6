import {onSnapshot, type FirestoreErrorCode} from 'firebase/firestore';
import {selectIsOnline} from '../../lib/Stores/systemStore';
import {applyDeltas, createUpDownCounter} from '../support/counterBuilders';
import {
  getDisplayedValue,
  startPhoneWithCounter,
} from '../support/headlessCounters';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return {...firestore, onSnapshot: jest.fn(firestore.onSnapshot)};
});

/** Ends every open listener with `code`, as the SDK does after a terminal error. */
async function failListeners(code: FirestoreErrorCode) {
  const listenSpy = jest.mocked(onSnapshot).mockClear();
  const device = await createTestDevice();
  const counterId = await createUpDownCounter(device);
  const phone = await startPhoneWithCounter(counterId, {device});
  listenSpy.mock.calls.forEach((listenArguments, index) => {
    const onError = listenArguments.at(-1) as (error: {code: string}) => void;
    listenSpy.mock.results[index]?.value();
    onError({code});
  });
  return {device, counterId, phone};
}

test('reports the phone offline until its listeners have resubscribed', async () => {
  const {phone} = await failListeners('internal');
  const {system} = phone.context.stores;

  expect(selectIsOnline(system.getState())).toBe(false);
  await waitUntil(() => selectIsOnline(system.getState()));
});

test.each(['internal', 'permission-denied'] as const)(
  'keeps the counter and its updates after a %s error',
  async code => {
    const {device, counterId, phone} = await failListeners(code);

    expect(getDisplayedValue(phone, counterId)).toBe(0);
    await applyDeltas(device, counterId, [4]);
    await waitUntil(() => getDisplayedValue(phone, counterId) === 4);
  },
);
