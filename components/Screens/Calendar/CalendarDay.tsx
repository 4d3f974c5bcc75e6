import {StyleSheet, View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {formatDate} from '../../../lib/Helpers/dateTimeHelper';
import {formatCount, formatNumber} from '../../../lib/Helpers/numberHelper';
import {
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  useTheme,
} from '../../../styles';
import {AppText, ScalePressable} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';

export interface DayMarking {
  today?: boolean;
  selected?: boolean;
  /** One per item. */
  dots?: {color: string}[];
}

interface Props {
  date?: DateData;
  marking?: DayMarking;
  onPress?(date?: DateData): void;
}

const MAX_DOT_COUNT = 3;

export function CalendarDay({date, marking = {}, onPress}: Props) {
  const locale = useLocale();
  const {colours} = useTheme();
  if (!date) {
    return null;
  }
  const {today: isToday, selected: isSelected, dots = []} = marking;
  const label = [
    formatDate(date.dateString, locale, 'full'),
    isToday && 'today',
    dots.length > 0 && formatCount(dots.length, 'event', locale),
    isSelected && 'selected',
  ];
  return (
    <ScalePressable
      aria-label={label.filter(Boolean).join(', ')}
      pressedScale={0.9}
      onPress={() => onPress?.(date)}
      style={styles.cell}>
      <View
        style={[
          styles.circle,
          isToday && {backgroundColor: colours.primaryTint},
          isSelected && {backgroundColor: colours.primary},
        ]}>
        <AppText
          variant={isToday || isSelected ? 'bodyStrong' : 'body'}
          tone={isToday ? 'primary' : 'default'}
          color={isSelected ? colours.onPrimary : undefined}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatNumber(date.day, locale)}
        </AppText>
        <View style={styles.dots}>
          {dots.slice(0, MAX_DOT_COUNT).map(({color}, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                {backgroundColor: isSelected ? colours.onPrimary : color},
              ]}
            />
          ))}
        </View>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    // Android drops the radius of a view that gains its background later, unless the view clips.
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  dots: {position: 'absolute', bottom: 4, flexDirection: 'row', gap: 2},
  dot: {width: 5, height: 5, borderRadius: RADII.pill},
});
