import {faRankingStar} from '@fortawesome/free-solid-svg-icons/faRankingStar';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {getLocalDate} from '../../../../lib/Domain/calendarDate';
import {
  listChartBuckets,
  type ChartPeriod,
} from '../../../../lib/Domain/chartBuckets';
import type {UpDownInfo} from '../../../../lib/Domain/counter';
import {
  formatBucketLabel,
  PERIOD_OPTIONS,
} from '../../../../lib/Helpers/chartHelper';
import {createTotalsReader} from '../../../../lib/Services/activityTotalsService';
import {CARD_PADDING} from '../../../../styles';
import {Card, ListRow, SegmentedControl} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useNow} from '../../../Hooks/useNow';
import {BarChart} from './BarChart';
import {MemberTotalsSheet} from './MemberTotalsSheet';
import {PeriodTotals} from './PeriodTotals';
import {TotalsPlaceholder} from './TotalsPlaceholder';
import {useSampledVersion} from './useSampledVersion';
import {useTotals} from './useTotals';

interface Props {
  counter: UpDownInfo;
}

const PERIOD_CONTROL_WIDTH = 200;
const LABEL_INTERVALS = {today: 3, week: 1, month: 6};
const EMPTY_MESSAGES = {
  today: 'No change today',
  week: 'No change in 7 days',
  month: 'No change in 30 days',
};

export function ChartCard({counter}: Props) {
  const context = useAppContext();
  const locale = useLocale();
  const {fontScale} = useWindowDimensions();
  const nowMs = useNow();
  const version = useSampledVersion(counter.id);
  const [period, setPeriod] = useState<ChartPeriod>('today');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const today = getLocalDate(nowMs, locale.timeZone);
  const reader = useMemo(
    () => createTotalsReader(context, counter.id),
    [context, counter.id],
  );
  const buckets = useMemo(
    () => listChartBuckets(period, today, locale.timeZone),
    [period, today, locale.timeZone],
  );
  const state = useTotals(
    useCallback(() => reader.fetchChartTotals(buckets), [reader, buckets]),
    version,
  );
  const {totals} = state;
  const periodControl = (
    <SegmentedControl<ChartPeriod>
      label="Period"
      options={PERIOD_OPTIONS}
      value={period}
      onChange={setPeriod}
    />
  );

  return (
    <>
      <Card>
        <View style={styles.chart}>
          <View style={styles.header}>
            <View
              style={[
                styles.periods,
                {width: PERIOD_CONTROL_WIDTH * Math.max(1, fontScale)},
              ]}>
              {periodControl}
            </View>
            {totals && <PeriodTotals totals={totals} />}
          </View>
          {totals ? (
            <BarChart
              colour={counter.colour}
              emptyMessage={EMPTY_MESSAGES[period]}
              labelInterval={LABEL_INTERVALS[period]}
              bars={buckets.map((bucket, index) => ({
                label: formatBucketLabel(period, bucket, locale),
                value: totals.bucketSums[index] ?? 0,
                isCurrent: bucket.startAt <= nowMs && nowMs < bucket.endAt,
              }))}
            />
          ) : (
            <TotalsPlaceholder state={state} />
          )}
        </View>
        {counter.memberCount > 1 && (
          <ListRow
            icon={faRankingStar}
            label="Totals per member"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Card>
      {isSheetOpen && (
        <MemberTotalsSheet
          counter={counter}
          reader={reader}
          buckets={buckets}
          version={version}
          periodControl={periodControl}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: {gap: 12, padding: CARD_PADDING, paddingBottom: 10},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  periods: {maxWidth: '100%'},
});
