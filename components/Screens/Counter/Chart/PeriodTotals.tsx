import {StyleSheet} from 'react-native';
import {formatNumber} from '../../../../lib/Helpers/numberHelper';
import type {ChartTotals} from '../../../../lib/Services/activityTotalsService';
import {AppText} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';

interface Props {
  totals: ChartTotals;
}

export function PeriodTotals({totals}: Props) {
  const locale = useLocale();
  if (totals.added === 0 && totals.subtracted === 0) {
    return null;
  }
  const added = formatNumber(totals.added, locale);
  const subtracted = formatNumber(Math.abs(totals.subtracted), locale);
  return (
    <AppText
      role="group"
      aria-label={`${added} added, ${subtracted} taken away`}
      variant="captionStrong"
      tone="secondary"
      style={styles.totals}>
      {`+${added} · −${subtracted}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  totals: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
