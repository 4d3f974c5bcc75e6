import {StyleSheet, View} from 'react-native';
import type {DaysSinceInfo, Streak} from '../../../../lib/Domain/counter';
import {
  getBestStreak,
  getNextMilestone,
} from '../../../../lib/Domain/daysSince';
import {isMilestoneDay} from '../../../../lib/Domain/streakProgress';
import {
  formatCount,
  formatNumber,
  pluralizeNoun,
} from '../../../../lib/Helpers/numberHelper';
import {formatMilestone} from '../../../../lib/Helpers/streakHelper';
import {preventLineBreaks} from '../../../../lib/Helpers/textHelper';
import {Confetti, StatTile} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';
import {useCelebration} from '../../../Hooks/useCelebration';
import {NumberRing} from '../NumberRing';
import {useElapsedDays} from './useElapsedDays';

interface Props {
  counter: DaysSinceInfo;
  streak: Streak | null;
}

export function StreakHero({counter, streak}: Props) {
  const locale = useLocale();
  const days = useElapsedDays(counter.startAt);
  const next = getNextMilestone(counter, days);
  const remainingDays = next.days - days;
  const isMilestone = isMilestoneDay(counter, days);
  const unit = pluralizeNoun(days, 'day');
  const celebrationId = useCelebration(
    counter.id,
    isMilestone ? `milestone_${counter.startAt}_${days}` : null,
  );

  return (
    <>
      <View
        accessible
        role="group"
        aria-label={`${counter.name}, ${formatCount(days, 'day', locale)}`}
        style={styles.ring}>
        <NumberRing
          size={208}
          progress={isMilestone ? 1 : days / next.days}
          icon={counter.icon}
          value={days}
          text={formatNumber(days, locale)}
          caption={isMilestone ? `${unit} reached!` : unit}
        />
      </View>
      <View style={styles.tiles}>
        <StatTile value={formatNumber(days, locale)} label="current streak" />
        <StatTile
          value={formatNumber(getBestStreak(streak, days), locale)}
          label="best streak"
        />
        <StatTile
          value={formatNumber(remainingDays, locale)}
          label={`${pluralizeNoun(remainingDays, 'day')} to ${preventLineBreaks(formatMilestone(next, locale))}`}
        />
      </View>
      {celebrationId && <Confetti key={celebrationId} />}
    </>
  );
}

const styles = StyleSheet.create({
  ring: {alignSelf: 'center', marginBottom: 4},
  tiles: {flexDirection: 'row', gap: 8},
});
