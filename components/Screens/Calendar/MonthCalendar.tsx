import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import {addToDate} from '../../../lib/Domain/calendarDate';
import {
  getMonthRange,
  type CalendarItem,
} from '../../../lib/Domain/calendarItems';
import {formatDate} from '../../../lib/Helpers/dateTimeHelper';
import {
  getAccentColours,
  MAX_DISPLAY_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  useTheme,
  type Theme,
} from '../../../styles';
import {AppText, Card, IconButton} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {CalendarDay, type DayMarking} from './CalendarDay';

interface Props {
  selectedDate: string;
  today: string;
  items: CalendarItem[];
  onSelectDate(date: string): void;
  onShiftMonth(months: number): void;
}

const SUNDAY_DATE = '2023-01-01';
const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
/** Window width at which seven touch targets fit between the screen margins. */
const MIN_INSET_WINDOW_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * SCREEN_MARGIN;
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

function buildMarkings(
  {selectedDate, today, items}: Props,
  theme: Theme,
): Record<string, DayMarking> {
  const markings: Record<string, DayMarking> = {[today]: {today: true}};
  markings[selectedDate] = {...markings[selectedDate], selected: true};
  for (const {date, counter} of items) {
    const marking = (markings[date] ??= {});
    const color = getAccentColours(theme, counter.colour).accent;
    (marking.dots ??= []).push({color});
  }
  return markings;
}

/** The library's own header is hidden, since its names come from a global setting and not from the phone's locale. */
export function MonthCalendar(props: Props) {
  const {selectedDate, onSelectDate, onShiftMonth} = props;
  const locale = useLocale();
  const theme = useTheme();
  const isFullWidth = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
  return (
    <Card style={isFullWidth && styles.fullWidth}>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <IconButton
            icon={faChevronLeft}
            label="Previous month"
            variant="plain"
            size={34}
            onPress={() => onShiftMonth(-1)}
          />
          <AppText
            role="heading"
            variant="subheading"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            isCentered
            style={styles.filling}>
            {formatDate(selectedDate, locale, 'monthYear')}
          </AppText>
          <IconButton
            icon={faChevronRight}
            label="Next month"
            variant="plain"
            size={34}
            onPress={() => onShiftMonth(1)}
          />
        </View>
        <View aria-hidden style={styles.weekdays}>
          {WEEKDAY_OFFSETS.map(offset => (
            <AppText
              key={offset}
              variant="caption"
              tone="secondary"
              maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
              isCentered
              style={styles.filling}>
              {formatDate(
                addToDate(SUNDAY_DATE, {days: locale.firstWeekday + offset}),
                locale,
                'weekdayNarrow',
              )}
            </AppText>
          ))}
        </View>
        <Calendar
          initialDate={getMonthRange(selectedDate).firstDate}
          firstDay={locale.firstWeekday}
          markedDates={buildMarkings(props, theme)}
          dayComponent={CalendarDay}
          hideExtraDays
          hideArrows
          hideDayNames
          enableSwipeMonths
          theme={CALENDAR_THEME}
          style={styles.grid}
          headerStyle={styles.hidden}
          onDayPress={({dateString}) => onSelectDate(dateString)}
          onPressArrowLeft={() => onShiftMonth(-1)}
          onPressArrowRight={() => onShiftMonth(1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fullWidth: {marginHorizontal: -SCREEN_MARGIN, borderRadius: 0},
  content: {paddingTop: 4, paddingBottom: 8},
  titleRow: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4},
  weekdays: {flexDirection: 'row', paddingBottom: 2},
  filling: {flex: 1},
  grid: {paddingLeft: 0, paddingRight: 0},
  hidden: {display: 'none'},
});
