import {
  collection,
  getDocsFromServer,
  onSnapshot,
  doc,
  query,
  where,
} from 'firebase/firestore';
import {getPastNoon, insertEntries} from '../support/activityBuilders';
import {adminFirestore} from '../support/admin';
import {addTestCleanup} from '../support/cleanup';
import {createUpDownCounter} from '../support/counterBuilders';
import {createTestDevice} from '../support/testDevice';

const ENTRY_COUNT = 500;
const QUERY_COUNT = 5;

async function commitUntilAborted(counterId: string, signal: AbortSignal) {
  for (let value = 1; !signal.aborted; value++) {
    await adminFirestore.doc(`counters/${counterId}`).update({value});
  }
}

test('delivers large queries on a Listen stream that commits also write to', async () => {
  const device = await createTestDevice({isPro: true});
  const counterId = await createUpDownCounter(device);
  await insertEntries(
    counterId,
    device,
    Array(ENTRY_COUNT).fill({at: getPastNoon(1)}),
  );
  await new Promise(resolve =>
    addTestCleanup(
      onSnapshot(doc(device.firestore, 'counters', counterId), resolve),
    ),
  );

  const entries = query(
    collection(device.firestore, 'activity'),
    where('counterId', '==', counterId),
  );
  const commitController = new AbortController();
  const commitsPromise = commitUntilAborted(counterId, commitController.signal);
  addTestCleanup(() => {
    commitController.abort();
    return commitsPromise;
  });

  const sizes: number[] = [];
  while (sizes.length < QUERY_COUNT) {
    sizes.push((await getDocsFromServer(entries)).size);
  }

  // The counter's `create` entry is the additional one.
  expect(sizes).toEqual(Array(QUERY_COUNT).fill(ENTRY_COUNT + 1));
});
