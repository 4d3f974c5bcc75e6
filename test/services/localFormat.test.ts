/** localFormat1.json is what format version 1 stores on a phone. Every release must open it unedited. */
import {createStores} from '../../lib/Stores/stores';
import {FakePlatform} from '../fakes/fakePlatform';
import fixture from '../fixtures/localFormat1.json';

async function openFixture() {
  const {storage, locale} = new FakePlatform();
  Object.entries(fixture).forEach(([key, item]) =>
    storage.items.set(key, JSON.stringify(item)),
  );
  const stores = createStores(storage, locale.getLocaleSettings());
  await stores.hydrateStores();
  return stores;
}

test.each(['identity', 'account', 'preferences', 'notifications'] as const)(
  'opens the %s store whole',
  async name => {
    const stores = await openFixture();

    expect(stores[name].getState()).toMatchObject(
      fixture[`countalong/${name}`].state,
    );
  },
);

test.each([
  ['tally', {counter: {value: 162}, pendingCount: 5, failedCount: 1}],
  [
    'event',
    {
      counter: {targetLocalDateTime: '2027-06-12T15:00'},
      membership: {groupId: 'group-1'},
    },
  ],
  ['streak', {counter: {startAt: '2027-01-10'}, streak: {best: 86}}],
])(
  'shows the %s counter with its queued operations',
  async (counterId, expectedView) => {
    const {counters} = await openFixture();

    expect(counters.getViewStore(counterId).getState()).toMatchObject(
      expectedView,
    );
  },
);
