import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import {getFirstWeekday} from '../firstWeekday';
import type {LocaleSource} from '../system';

export const locale: LocaleSource = {
  getLocaleSettings: () => ({
    languageTag: getLocales()[0]?.languageTag ?? 'en',
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
    firstWeekday: getFirstWeekday(getCountry()),
  }),
};
