import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faEarthAmericas} from '@fortawesome/free-solid-svg-icons/faEarthAmericas';
import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {faSun} from '@fortawesome/free-solid-svg-icons/faSun';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {getInstant} from '../../../lib/Domain/calendarDate';
import {RECURRENCES} from '../../../lib/Domain/counter';
import {
  describeRecurrence,
  RECURRENCE_LABELS,
} from '../../../lib/Helpers/countdownHelper';
import {formatZoneCity} from '../../../lib/Helpers/dateTimeHelper';
import {Card, ListRow, OptionSheet, SwitchRow} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {DateRow} from './DateRow';
import {PickerChip} from './PickerChip';
import {TimeZoneSheet} from './TimeZoneSheet';
import type {DraftFieldProps} from './useCounterForm';

const NO_RECURRENCE_LABEL = 'Never';
/** Window width from which the date and the time fit in one row. */
const INLINE_TIME_MIN_WIDTH = 390;

export function CountdownFields({draft, errors, onChange}: DraftFieldProps) {
  const locale = useLocale();
  const {width, fontScale} = useWindowDimensions();
  const isTimeInline = width / fontScale >= INLINE_TIME_MIN_WIDTH;
  const [openSheet, setOpenSheet] = useState<'zone' | 'repeat' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const repeatOptions = [
    {value: null, label: NO_RECURRENCE_LABEL},
    ...RECURRENCES.map(recurrence => ({
      value: recurrence,
      label: RECURRENCE_LABELS[recurrence],
      subtitle: describeRecurrence(recurrence, draft.date, locale),
    })),
  ];
  const timeChip = !draft.isAllDay && (
    <PickerChip
      label="Time"
      mode="time"
      value={draft.time}
      onChange={time => onChange({time})}
    />
  );
  return (
    <>
      <Card>
        <DateRow label="Date" error={errors.date}>
          <PickerChip
            label="Date"
            mode="date"
            value={draft.date}
            onChange={date => onChange({date})}
          />
          {isTimeInline && timeChip}
        </DateRow>
        {!isTimeInline && timeChip && (
          <ListRow label="Time" icon={faClock} trailing={timeChip} />
        )}
        <SwitchRow
          label="All day"
          icon={faSun}
          value={draft.isAllDay}
          onChange={isAllDay => onChange({isAllDay})}
        />
        <ListRow
          label="Time zone"
          icon={faEarthAmericas}
          value={formatZoneCity(draft.timeZone)}
          onPress={() => setOpenSheet('zone')}
        />
        <ListRow
          label="Repeat"
          icon={faRepeat}
          value={
            draft.recurrence
              ? RECURRENCE_LABELS[draft.recurrence]
              : NO_RECURRENCE_LABEL
          }
          onPress={() => setOpenSheet('repeat')}
        />
      </Card>
      {openSheet === 'zone' && (
        <TimeZoneSheet
          value={draft.timeZone}
          eventMs={getInstant(`${draft.date}T${draft.time}`, draft.timeZone)}
          onSelect={timeZone => onChange({timeZone})}
          onClose={closeSheet}
        />
      )}
      <OptionSheet
        isVisible={openSheet === 'repeat'}
        title="Repeat"
        options={repeatOptions}
        value={draft.recurrence}
        onSelect={recurrence => onChange({recurrence})}
        onClose={closeSheet}
      />
    </>
  );
}
