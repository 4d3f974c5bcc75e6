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
import {GRADIENT_COLOURS, MAX_DISPLAY_FONT_SCALE} from '../../../../styles';
import {
  AppText,
  Confetti,
  COUNTER_ICONS,
  Icon,
  ProgressRing,
  RollingNumber,
  StatTile,
} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';
import {useCelebration} from '../../../Hooks/useCelebration';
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
        <ProgressRing size={208} progress={isMilestone ? 1 : days / next.days}>
          <Icon
            icon={COUNTER_ICONS[counter.icon]}
            size={24}
            color={GRADIENT_COLOURS.text}
          />
          <RollingNumber
            testID="streak-days"
            value={days}
            text={formatNumber(days, locale)}
            maxFontSize={80}
            maxWidth={156}
          />
          <AppText
            variant={isMilestone ? 'captionStrong' : 'label'}
            tone="onGradient"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            style={styles.unit}>
            {pluralizeNoun(days, 'day')}
            {isMilestone && ' · Milestone!'}
          </AppText>
        </ProgressRing>
      </View>
      <View style={styles.tiles}>
        <StatTile value={formatNumber(days, locale)} label="current streak" />
        <StatTile
          value={formatNumber(getBestStreak(streak, days), locale)}
          label="best streak"
        />
        <StatTile
          value={formatNumber(remainingDays, locale)}
          label={`${pluralizeNoun(remainingDays, 'day')} to ${formatMilestone(next, locale)}`}
        />
      </View>
      {celebrationId && <Confetti key={celebrationId} />}
    </>
  );
}

const styles = StyleSheet.create({
  ring: {alignSelf: 'center', marginTop: -4, marginBottom: 4},
  unit: {marginTop: -8},
  tiles: {flexDirection: 'row', gap: 8},
});
