import {render} from '@testing-library/react-native';
import {DateTime} from 'luxon';
import {getTimeZone} from 'react-native-localize';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type {DateTimePickerProps} from '../../../lib/Platform/inputDevices';
import {DateTimePicker} from '../../../lib/Platform/Native/DateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => () => null);
jest.mock('react-native-localize', () => ({
  getCountry: () => 'GB',
  getLocales: () => [{languageTag: 'en-GB'}],
  getTimeZone: jest.fn(),
  uses24HourClock: () => true,
}));

/** The native picker shows, edits and returns an instant in `timeZoneName`. */
function openPicker(
  timeZone: string,
  props: Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate'>,
) {
  jest.mocked(getTimeZone).mockReturnValue(timeZone);
  const onConfirm = jest.fn();
  const modalProps = render(
    <DateTimePicker
      {...props}
      isVisible
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  ).UNSAFE_getByType(DateTimePickerModal).props;
  const zone = modalProps.timeZoneName;
  return {
    modalProps,
    shown: DateTime.fromJSDate(modalProps.date, {zone}),
    pickLocalTime(localDateTime: string): string {
      modalProps.onConfirm(DateTime.fromISO(localDateTime, {zone}).toJSDate());
      return onConfirm.mock.calls[0][0];
    },
  };
}

test.each([
  ['Europe/London', '2027-08-14', '00:15'],
  ['America/Los_Angeles', '2027-08-14', '20:00'],
  ['Pacific/Kiritimati', '2027-01-01', '00:00'],
  ['Pacific/Pago_Pago', '2027-12-31', '23:59'],
  // Midnight does not exist on this date.
  ['America/Santiago', '2027-09-05', '01:00'],
])('in %s, keeps the date %s picked at %s', (timeZone, date, time) => {
  const picker = openPicker(timeZone, {mode: 'date', value: date});

  expect(picker.shown.toISODate()).toBe(date);
  expect(picker.pickLocalTime(`${date}T${time}`)).toBe(date);
});

test("passes a bound that has its date in the phone's zone", () => {
  const zone = 'America/Los_Angeles';

  const {modalProps} = openPicker(zone, {
    mode: 'date',
    value: '2027-08-20',
    minimumDate: '2027-08-14',
  });

  expect(DateTime.fromJSDate(modalProps.minimumDate, {zone}).toISODate()).toBe(
    '2027-08-14',
  );
});

test('shows and returns a time of day unchanged', () => {
  const picker = openPicker('Asia/Kathmandu', {mode: 'time', value: '23:45'});

  expect(picker.shown.toFormat('HH:mm')).toBe('23:45');
  expect(picker.pickLocalTime('2000-01-01T02:30')).toBe('02:30');
});
