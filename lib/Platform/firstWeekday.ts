/** Week data of Unicode CLDR 48. Hermes has no `Intl.Locale` to supply it. */
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH ' +
  'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const FRIDAY_REGIONS = 'MV';
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

const MONDAY = 1;

const FIRST_WEEKDAYS = new Map([
  ...SUNDAY_REGIONS.split(' ').map(region => [region, 0] as const),
  ...FRIDAY_REGIONS.split(' ').map(region => [region, 5] as const),
  ...SATURDAY_REGIONS.split(' ').map(region => [region, 6] as const),
]);

/** Returns 0 for Sunday. `regionCode` is an ISO 3166-1 alpha-2 code. */
export function getFirstWeekday(regionCode: string): number {
  return FIRST_WEEKDAYS.get(regionCode) ?? MONDAY;
}
