import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {addToDate, getLocalDate} from '../../../lib/Domain/calendarDate';
import {
  getMonthRange,
  listCalendarItems,
} from '../../../lib/Domain/calendarItems';
import {formatDate} from '../../../lib/Helpers/dateTimeHelper';
import {SCREEN_MARGIN, SECTION_GAP} from '../../../styles';
import {
  CardSegment,
  Chip,
  IconButton,
  RowList,
  SectionHeader,
  SegmentedControl,
  TabScreen,
} from '../../Controls';
import {useCounterEntries, useLocale} from '../../Hooks/storeHooks';
import {useNow} from '../../Hooks/useNow';
import {CalendarItemRow} from './CalendarItemRow';
import {EmptyAgenda} from './EmptyAgenda';
import {MonthCalendar} from './MonthCalendar';

const SCOPE_OPTIONS = [
  {value: 'day', label: 'Day'},
  {value: 'month', label: 'Month'},
] as const;

export function CalendarScreen() {
  const navigation = useNavigation();
  const locale = useLocale();
  const entries = useCounterEntries();
  const today = getLocalDate(useNow(), locale.timeZone);
  // Null follows `today` across midnight.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [scope, setScope] = useState<'day' | 'month'>('month');
  const selectedDate = pickedDate ?? today;
  const {firstDate} = getMonthRange(selectedDate);
  const monthItems = useMemo(
    () =>
      listCalendarItems(
        entries.map(({counter}) => counter),
        getMonthRange(firstDate),
        locale.timeZone,
      ),
    [entries, firstDate, locale.timeZone],
  );
  const items =
    scope === 'month'
      ? monthItems
      : monthItems.filter(({date}) => date === selectedDate);
  const isPast = selectedDate < today;

  function shiftMonth(months: number) {
    const date = addToDate(firstDate, {months});
    setPickedDate(date === getMonthRange(today).firstDate ? null : date);
  }

  function openForm() {
    navigation.navigate('CounterForm', {
      type: isPast ? 'days_since' : 'countdown',
      date: selectedDate,
    });
  }

  const header = (
    <View style={styles.header}>
      <MonthCalendar
        selectedDate={selectedDate}
        today={today}
        items={monthItems}
        onSelectDate={date => {
          setPickedDate(date);
          setScope('day');
        }}
        onShiftMonth={shiftMonth}
      />
      <View style={styles.scope}>
        <SegmentedControl
          label="Show"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={chosen => setScope(chosen)}
        />
      </View>
      <SectionHeader
        title={formatDate(
          selectedDate,
          locale,
          scope === 'day' ? 'full' : 'month',
        )}
        detail={items.length > 0 ? String(items.length) : undefined}
      />
    </View>
  );

  return (
    <TabScreen
      title="Calendar"
      isScrollable={false}
      actions={
        <>
          <Chip label="Today" onPress={() => setPickedDate(null)} />
          <IconButton
            icon={faPlus}
            label="New counter on the selected day"
            variant="primary"
            onPress={openForm}
          />
        </>
      }>
      <RowList
        data={items}
        keyExtractor={({counter, date}) => `${counter.id} ${date}`}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyAgenda scope={scope} isPast={isPast} onCreate={openForm} />
        }
        renderItem={({item, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === items.length - 1}>
            <CalendarItemRow item={item} />
          </CardSegment>
        )}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: SCREEN_MARGIN},
  header: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 4},
  scope: {marginTop: SECTION_GAP, marginBottom: 8},
});
