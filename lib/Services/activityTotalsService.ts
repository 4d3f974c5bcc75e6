/** Sums a counter's changes with aggregation queries. */
import {fetchDeltaSum, type DeltaFilter} from '../Apis/activityApi';
import type {TimeRange} from '../Domain/chartBuckets';
import type {Membership} from '../Domain/documents';
import {MINUTE_MS} from '../Domain/durations';
import type {AppContext} from './appContext';
import {getReadableHistoryStart} from './historyService';

/** An entry's `at` precedes its commit, so a range can gain entries this long after its end. */
const COMMIT_DELAY_MS = MINUTE_MS;

export interface ChartTotals {
  /** Net change in each bucket. */
  bucketSums: number[];
  added: number;
  /** Zero or negative. */
  subtracted: number;
}

export interface MemberTotal {
  member: Membership;
  sum: number;
}

export interface TotalsReader {
  fetchChartTotals(buckets: TimeRange[]): Promise<ChartTotals>;
  /** Returns the net change that each member made across `buckets`, highest first. */
  fetchMemberTotals(
    buckets: TimeRange[],
    members: Membership[],
  ): Promise<MemberTotal[]>;
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Caches the sums of past ranges, so a refresh queries only the current bucket. */
export function createTotalsReader(
  context: AppContext,
  counterId: string,
): TotalsReader {
  const finalSums = new Map<string, number>();

  function isFinal({endAt}: TimeRange): boolean {
    return endAt + COMMIT_DELAY_MS < context.ticker.getNowMs();
  }

  async function fetchSum(range: TimeRange, filter: DeltaFilter) {
    if (range.startAt > context.ticker.getNowMs() + COMMIT_DELAY_MS) {
      return 0;
    }
    const startAt = Math.max(range.startAt, getReadableHistoryStart(context));
    const readableRange = {...range, startAt};
    const key = JSON.stringify([readableRange, filter]);
    const isCacheable = isFinal(range);
    const total =
      finalSums.get(key) ??
      (await fetchDeltaSum(context.database, counterId, readableRange, filter));
    if (isCacheable) {
      finalSums.set(key, total);
    }
    return total;
  }

  /** Queries the past buckets as one range, and the remaining ones as another. */
  async function fetchPeriodSum(buckets: TimeRange[], filter: DeltaFilter) {
    const ranges = [
      buckets.filter(isFinal),
      buckets.filter(bucket => !isFinal(bucket)),
    ]
      .filter(group => group.length > 0)
      .map(group => ({
        startAt: Math.min(...group.map(({startAt}) => startAt)),
        endAt: Math.max(...group.map(({endAt}) => endAt)),
      }));
    return sumValues(
      await Promise.all(ranges.map(range => fetchSum(range, filter))),
    );
  }

  return {
    async fetchChartTotals(buckets) {
      const [bucketSums, added] = await Promise.all([
        Promise.all(buckets.map(bucket => fetchSum(bucket, null))),
        fetchPeriodSum(buckets, {action: 'increment'}),
      ]);
      // A tap that commits between the two queries can make the difference positive.
      const subtracted = Math.min(0, sumValues(bucketSums) - added);
      return {bucketSums, added, subtracted};
    },

    async fetchMemberTotals(buckets, members) {
      const totals = await Promise.all(
        members.map(async member => ({
          member,
          sum: await fetchPeriodSum(buckets, {deviceId: member.deviceId}),
        })),
      );
      return totals.sort((a, b) => b.sum - a.sum);
    },
  };
}
