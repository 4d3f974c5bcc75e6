import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {addToDate, getLocalDate} from '../../../../lib/Domain/calendarDate';
import {getEventZone} from '../../../../lib/Domain/countdown';
import type {CountdownInfo} from '../../../../lib/Domain/counter';
import {convertCountdown} from '../../../../lib/Services/countdownService';
import {Card, ListRow} from '../../../Controls';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useBusyTask} from '../../../Hooks/useBusyTask';
import {useNow} from '../../../Hooks/useNow';

interface Props {
  counter: CountdownInfo;
}

/** The owner's choices after a non-repeating event. A picked date opens the form, to confirm the time. */
export function PassedEventActions({counter}: Props) {
  const context = useAppContext();
  const {DateTimePicker} = context.services;
  const navigation = useNavigation();
  const today = getLocalDate(useNow(), getEventZone(counter));
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [isConverting, runConversion] = useBusyTask();
  return (
    <>
      <Card>
        <ListRow
          label="Pick a new date"
          icon={faCalendarPlus}
          isDisabled={isConverting}
          onPress={() => setIsPickerVisible(true)}
        />
        <ListRow
          label="Count the days since"
          icon={faFire}
          isDisabled={isConverting}
          onPress={() =>
            runConversion(() => convertCountdown(context, counter.id))
          }
        />
      </Card>
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="date"
        value={addToDate(today, {days: 1})}
        minimumDate={today}
        onConfirm={date => {
          setIsPickerVisible(false);
          navigation.navigate('CounterForm', {counterId: counter.id, date});
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
