import {useNavigation} from '@react-navigation/native';
import type {CalendarItem} from '../../../lib/Domain/calendarItems';
import {
  describeCalendarItem,
  getCalendarItemFigure,
} from '../../../lib/Helpers/calendarItemHelper';
import {CounterRow} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useCountdownNow} from '../../Hooks/useNow';

interface Props {
  item: CalendarItem;
}

export function CalendarItemRow({item}: Props) {
  const navigation = useNavigation();
  const locale = useLocale();
  const nowMs = useCountdownNow(item.kind === 'event' ? item.counter : null);
  return (
    <CounterRow
      counter={item.counter}
      subtitle={describeCalendarItem(item, nowMs, locale)}
      figure={getCalendarItemFigure(item, nowMs, locale)}
      onPress={() =>
        navigation.navigate('Counter', {counterId: item.counter.id})
      }
    />
  );
}
