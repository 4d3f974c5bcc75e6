import {parse} from 'csv-parse/sync';
import {getHistoryStart} from '../../lib/Domain/historyWindow';
import {MAX_VALUE} from '../../lib/Domain/limits';
import {
  EXPORT_PAGE_SIZE,
  exportActivity,
} from '../../lib/Services/activityExportService';
import {
  ACTIVITY_PAGE_SIZE,
  createActivityFeed,
  MAX_LIVE_GROWTH,
  type ActivityFeed,
} from '../../lib/Services/activityFeedService';
import {waitForState} from '../../lib/Services/subscriptions';
import {getPastNoon, insertEntries} from '../support/activityBuilders';
import {readActivity} from '../support/admin';
import {addTestCleanup} from '../support/cleanup';
import {applyDeltas, createUpDownCounter} from '../support/counterBuilders';
import {startHeadlessPhone} from '../support/headlessPhone';
import {createTestDevice} from '../support/testDevice';
import {WAIT_TIMEOUT_MS, waitUntil} from '../support/waitUntil';

/** The older entries share `at` and `version`, so only their IDs order them. */
async function startPhone(olderEntryCount: number) {
  const owner = await createTestDevice();
  const counterId = await createUpDownCounter(owner);
  await insertEntries(
    counterId,
    owner,
    Array(olderEntryCount).fill({at: getPastNoon(1)}),
  );
  return {owner, counterId, phone: await startHeadlessPhone({device: owner})};
}

async function startFeed(olderEntryCount: number) {
  const started = await startPhone(olderEntryCount);
  const feed = createActivityFeed(started.phone.context, started.counterId);
  addTestCleanup(feed.subscribe(getHistoryStart(false, Date.now())));
  await waitUntil(() => feed.store.getState().entries);
  return {...started, feed};
}

function listFeedIds(feed: ActivityFeed): string[] {
  return feed.store.getState().entries?.map(({id}) => id) ?? [];
}

async function listStoredIds(counterId: string): Promise<string[]> {
  return (await readActivity(counterId)).map(({id}) => id).reverse();
}

/** Waits until the feed is a prefix of the stored log, and returns its length. */
async function waitForPrefix(feed: ActivityFeed, counterId: string) {
  const storedIds = await listStoredIds(counterId);
  return waitUntil(() => {
    const ids = listFeedIds(feed);
    expect(ids).toEqual(storedIds.slice(0, ids.length));
    return ids.length;
  });
}

async function loadAllPages(feed: ActivityFeed) {
  while (feed.store.getState().hasMore) {
    await feed.loadNextPage();
  }
}

test('leaves out a change that the clamp reduced to nothing', async () => {
  const {feed, owner, counterId} = await startFeed(0);

  await applyDeltas(owner, counterId, [MAX_VALUE, 1, -1]);

  await waitUntil(() =>
    expect(feed.store.getState().entries?.map(({delta}) => delta)).toEqual([
      -1,
      MAX_VALUE,
      0,
    ]),
  );
});

test('holds one page until more is requested, however many entries arrive', async () => {
  const {feed, owner, counterId} = await startFeed(100);

  await applyDeltas(owner, counterId, Array(50).fill(1));

  expect(await waitForPrefix(feed, counterId)).toBe(ACTIVITY_PAGE_SIZE);
  expect(feed.store.getState().hasMore).toBe(true);
});

test('pages through the whole log without gaps or repeats during taps', async () => {
  const {feed, owner, counterId} = await startFeed(100);

  for (let index = 0; index < 3; index += 1) {
    await Promise.all([
      applyDeltas(owner, counterId, [1, 1, 1]),
      feed.loadNextPage(),
    ]);
  }
  await waitForPrefix(feed, counterId);
  await loadAllPages(feed);

  expect(listFeedIds(feed)).toEqual(await listStoredIds(counterId));
});

test('keeps loaded pages across a burst larger than a page', async () => {
  const {feed, owner, counterId} = await startFeed(100);
  await feed.loadNextPage();

  await applyDeltas(owner, counterId, Array(80).fill(1));

  expect(await waitForPrefix(feed, counterId)).toBeGreaterThanOrEqual(
    80 + 2 * ACTIVITY_PAGE_SIZE,
  );
});

test('drops loaded pages when a burst exceeds MAX_LIVE_GROWTH', async () => {
  const {feed, owner, counterId} = await startFeed(40);
  await loadAllPages(feed);

  await insertEntries(
    counterId,
    owner,
    Array(MAX_LIVE_GROWTH + 100).fill({at: Date.now()}),
  );

  expect(await waitForPrefix(feed, counterId)).toBe(
    ACTIVITY_PAGE_SIZE + MAX_LIVE_GROWTH,
  );
  expect(feed.store.getState().hasMore).toBe(true);
});

test('reports a failed page, and loads it on the next request', async () => {
  const {feed, phone} = await startFeed(100);
  phone.goOffline();
  await feed.loadNextPage();
  expect(feed.store.getState().pageStatus).toBe('failed');

  phone.goOnline();

  await waitUntil(async () => {
    await feed.loadNextPage();
    expect(listFeedIds(feed)).toHaveLength(2 * ACTIVITY_PAGE_SIZE);
  });
});

test('exports a log longer than EXPORT_PAGE_SIZE in full', async () => {
  const {phone, counterId} = await startPhone(EXPORT_PAGE_SIZE + 5);

  await exportActivity(phone.context, {id: counterId, name: 'Log'});

  const content = phone.shareSheet.sharedFiles[0]?.content ?? '';
  expect(parse(content, {bom: true, columns: true})).toHaveLength(
    EXPORT_PAGE_SIZE + 6,
  );
});

test('finishes an export during which the app returns to the foreground', async () => {
  const {phone, counterId} = await startPhone(5);
  const {overlays} = phone.context.stores;
  const exportPromise = exportActivity(phone.context, {
    id: counterId,
    name: 'Log',
  });
  await waitForState(overlays, ({toast}) => toast !== null, WAIT_TIMEOUT_MS);

  phone.lifecycle.resumeApp();
  await exportPromise;

  expect(phone.shareSheet.sharedFiles).toHaveLength(1);
});
