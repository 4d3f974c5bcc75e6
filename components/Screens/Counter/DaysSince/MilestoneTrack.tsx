import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faMedal} from '@fortawesome/free-solid-svg-icons/faMedal';
import {StyleSheet, View} from 'react-native';
import type {DaysSinceInfo} from '../../../../lib/Domain/counter';
import {listTrackMilestones} from '../../../../lib/Domain/streakProgress';
import {formatDate} from '../../../../lib/Helpers/dateTimeHelper';
import {
  describeMilestone,
  formatMilestone,
} from '../../../../lib/Helpers/streakHelper';
import {
  MAX_DISPLAY_FONT_SCALE,
  RADII,
  useAccentColours,
} from '../../../../styles';
import {AppText, Icon} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';

interface Props {
  counter: DaysSinceInfo;
  elapsedDays: number;
}

export function MilestoneTrack({counter, elapsedDays}: Props) {
  const locale = useLocale();
  const {accent, onAccent, tint} = useAccentColours(counter.colour);
  return (
    <View style={styles.track}>
      {listTrackMilestones(counter, elapsedDays).map(milestone => {
        const isReached = milestone.days <= elapsedDays;
        const status = isReached
          ? 'reached'
          : `on ${formatDate(milestone.date, locale, 'dayMonthYear')}`;
        return (
          <View
            key={milestone.days}
            accessible
            role="group"
            aria-label={`${describeMilestone(milestone, locale)}, ${status}`}
            style={styles.milestone}>
            <View
              style={[
                styles.badge,
                {backgroundColor: isReached ? accent : tint},
              ]}>
              <Icon
                icon={isReached ? faCheck : faMedal}
                color={isReached ? onAccent : accent}
              />
            </View>
            <AppText
              variant="caption"
              tone="secondary"
              maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
              {formatMilestone(milestone, locale)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', paddingHorizontal: 4, paddingVertical: 14},
  milestone: {flex: 1, alignItems: 'center', gap: 8},
  badge: {
    width: 44,
    height: 44,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
