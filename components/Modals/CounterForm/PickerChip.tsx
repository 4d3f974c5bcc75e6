import {useState} from 'react';
import {Keyboard} from 'react-native';
import {MAX_YEAR, MIN_YEAR} from '../../../lib/Domain/limits';
import {formatDate, formatTime} from '../../../lib/Helpers/dateTimeHelper';
import {Chip} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';

interface Props {
  /** Read by screen readers before the value. */
  label: string;
  mode: 'date' | 'time';
  value: string;
  maximumDate?: string;
  onChange(value: string): void;
}

/** Shows a date or time, and opens the phone's picker for it. */
export function PickerChip({
  label,
  mode,
  value,
  maximumDate = `${MAX_YEAR}-12-31`,
  onChange,
}: Props) {
  const {DateTimePicker} = useAppContext().services;
  const locale = useLocale();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isDate = mode === 'date';
  const text = isDate ? formatDate(value, locale) : formatTime(value, locale);
  return (
    <>
      <Chip
        label={text}
        aria-label={`${label}, ${text}`}
        isSmall
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerVisible(true);
        }}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        mode={mode}
        value={value}
        {...(isDate && {minimumDate: `${MIN_YEAR}-01-01`, maximumDate})}
        onConfirm={picked => {
          setIsPickerVisible(false);
          onChange(picked);
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
