import {listChartBuckets} from '../../lib/Domain/chartBuckets';
import {createTotalsReader} from '../../lib/Services/activityTotalsService';
import {getPastNoon, insertEntries} from '../support/activityBuilders';
import {
  createUpDownCounter,
  getRelativeDate,
  TEST_TIME_ZONE,
} from '../support/counterBuilders';
import {startHeadlessPhone} from '../support/headlessPhone';
import {createTestDevice} from '../support/testDevice';

/** The phone's time is noon, so that no bucket ends during the test. */
async function createWeekReader() {
  const owner = await createTestDevice();
  const counterId = await createUpDownCounter(owner);
  const phone = await startHeadlessPhone({
    device: owner,
    nowMs: getPastNoon(0),
  });
  const reader = createTotalsReader(phone.context, counterId);
  const buckets = listChartBuckets('week', getRelativeDate({}), TEST_TIME_ZONE);
  return {
    fetchTotals: () => reader.fetchChartTotals(buckets),
    insertDeltas: (dayCount: number, deltas: number[]) =>
      insertEntries(
        counterId,
        owner,
        deltas.map(delta => ({at: getPastNoon(dayCount), delta})),
      ),
  };
}

test('sums each bucket, and both directions over the period', async () => {
  const {fetchTotals, insertDeltas} = await createWeekReader();
  await insertDeltas(7, [100]);
  await insertDeltas(6, [5, -8]);
  await insertDeltas(0, [4, 4, -1]);

  expect(await fetchTotals()).toEqual({
    bucketSums: [-3, 0, 0, 0, 0, 0, 7],
    added: 13,
    subtracted: -9,
  });
});

test('a refresh queries the current bucket only', async () => {
  const {fetchTotals, insertDeltas} = await createWeekReader();
  await fetchTotals();
  await insertDeltas(3, [100]);
  await insertDeltas(0, [2]);

  expect(await fetchTotals()).toEqual({
    bucketSums: [0, 0, 0, 0, 0, 0, 2],
    added: 2,
    subtracted: 0,
  });
});
