import {listChartBuckets} from '../../lib/Domain/chartBuckets';
import {DAY_MS, HOUR_MS} from '../../lib/Domain/durations';
import {
  getHistoryStart,
  HISTORY_START_INTERVAL_MS,
} from '../../lib/Domain/historyWindow';
import {FREE_HISTORY_DAYS} from '../../lib/Domain/limits';

test.each([
  ['today', 12, '2027-06-11T15:00Z'],
  ['week', 7, '2027-06-05T15:00Z'],
  ['month', 30, '2027-05-13T15:00Z'],
] as const)(
  '%s has %d buckets between local midnights',
  (period, bucketCount, expectedStart) => {
    const buckets = listChartBuckets(period, '2027-06-12', 'Asia/Tokyo');

    expect(buckets).toHaveLength(bucketCount);
    expect(buckets[0]?.startAt).toBe(Date.parse(expectedStart));
    expect(buckets[bucketCount - 1]?.endAt).toBe(
      Date.parse('2027-06-12T15:00Z'),
    );
  },
);

test.each([
  ['2027-03-14', [2, 1, 2]],
  ['2027-11-07', [3, 2, 2]],
])('buckets follow the clock change on %s', (today, expectedHours) => {
  const hours = listChartBuckets('today', today, 'America/New_York').map(
    ({startAt, endAt}) => (endAt - startAt) / HOUR_MS,
  );

  expect(hours.slice(0, 3)).toEqual(expectedHours);
});

test('the history start of a free device stays readable until it next changes', () => {
  const nowMs = Date.parse('2027-06-12T10:00Z');
  const nextChangeAt = nowMs + HISTORY_START_INTERVAL_MS;

  expect(getHistoryStart(false, nowMs)).toBeGreaterThan(
    nextChangeAt - FREE_HISTORY_DAYS * DAY_MS,
  );
});
