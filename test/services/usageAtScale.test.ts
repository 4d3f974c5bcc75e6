import {listChartBuckets} from '../../lib/Domain/chartBuckets';
import {createRecord} from '../../lib/Domain/counterRecord';
import {ACTIVITY_PAGE_SIZE} from '../../lib/Services/activityFeedService';
import {createTotalsReader} from '../../lib/Services/activityTotalsService';
import {getPastNoon, insertEntries} from '../support/activityBuilders';
import {
  createUpDownCounter,
  getRelativeDate,
  TEST_TIME_ZONE,
} from '../support/counterBuilders';
import {startPhoneWithCounter} from '../support/headlessCounters';
import {
  countBytesPerTap,
  countFirstPageDocuments,
  countDownloadedBytes,
} from '../support/phoneUsage';
import {createTestDevice} from '../support/testDevice';

const ENTRY_COUNT = 300;
/** An entry's name alone is longer. */
const MIN_ENTRY_BYTES = 100;

async function startPhone(entryCount: number) {
  const device = await createTestDevice();
  const counterId = await createUpDownCounter(device);
  await insertEntries(
    counterId,
    device,
    Array(entryCount).fill({at: getPastNoon(1)}),
  );
  return {counterId, phone: await startPhoneWithCounter(counterId, {device})};
}

test('a tap persists as many bytes with 500 counters as with one', async () => {
  const [small, large] = await Promise.all([startPhone(0), startPhone(0)]);
  small.phone.goOffline();
  large.phone.goOffline();
  const {counters} = large.phone.context.stores;
  const {counter, membership} = counters.getRecord(large.counterId)!;
  for (let index = 1; index < 500; index++) {
    const id = `cached-${index}`;
    await counters.setRecord(id, createRecord({...counter, id}, membership));
  }

  const byteCount = await countBytesPerTap(large.phone, large.counterId);

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBe(await countBytesPerTap(small.phone, small.counterId));
});

test('opening Activity downloads one page of a long log', async () => {
  const {phone, counterId} = await startPhone(ENTRY_COUNT);

  expect(await countFirstPageDocuments(phone, counterId)).toBe(
    ACTIVITY_PAGE_SIZE,
  );
});

test('a chart downloads no entries', async () => {
  const {phone, counterId} = await startPhone(ENTRY_COUNT);
  const reader = createTotalsReader(phone.context, counterId);
  const buckets = listChartBuckets('week', getRelativeDate({}), TEST_TIME_ZONE);

  const byteCount = await countDownloadedBytes(() =>
    reader.fetchChartTotals(buckets),
  );

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThan(ENTRY_COUNT * MIN_ENTRY_BYTES);
});
