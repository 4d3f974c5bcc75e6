import type {AndroidNativeProps as DatePickerProps} from '@react-native-community/datetimepicker';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {
  getInstant,
  getLocalDate,
  getLocalDateTime,
  getTimePart,
} from '../../Domain/calendarDate';
import type {DateTimePickerProps} from '../inputDevices';
import {locale} from './locale';

/** Noon exists on every date in every zone, unlike midnight. */
function getNoon(date: string, timeZone: string): Date {
  return new Date(getInstant(`${date}T12:00`, timeZone));
}

/**
 * The native picker exchanges instants, so both conversions name the zone that
 * it displays. Dates use the phone's zone, in which Android applies the bounds.
 * Times use UTC, which has no daylight-saving gap.
 */
export function DateTimePicker({
  isVisible,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {timeZone, uses24HourClock, firstWeekday} = locale.getLocaleSettings();
  if (mode === 'time') {
    return (
      <DateTimePickerModal
        isVisible={isVisible}
        mode="time"
        timeZoneName="UTC"
        date={new Date(getInstant(`2000-01-01T${value}`, 'UTC'))}
        is24Hour={uses24HourClock}
        onConfirm={picked =>
          onConfirm(getTimePart(getLocalDateTime(picked.getTime(), 'UTC')))
        }
        onCancel={onCancel}
      />
    );
  }
  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode="date"
      timeZoneName={timeZone}
      date={getNoon(value, timeZone)}
      minimumDate={minimumDate ? getNoon(minimumDate, timeZone) : undefined}
      maximumDate={maximumDate ? getNoon(maximumDate, timeZone) : undefined}
      firstDayOfWeek={firstWeekday as DatePickerProps['firstDayOfWeek']}
      onConfirm={picked => onConfirm(getLocalDate(picked.getTime(), timeZone))}
      onCancel={onCancel}
    />
  );
}
