import {splitDuration} from '../../lib/Domain/countdown';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../lib/Domain/durations';
import {
  formatDurationParts,
  formatElapsedTime,
  listDurationParts,
} from '../../lib/Helpers/durationHelper';
import {getRemainingFigure} from '../../lib/Helpers/rowFigureHelper';
import {createLocale} from './localeBuilder';

const locale = createLocale();

test.each([
  [42 * DAY_MS + 6 * HOUR_MS + 18 * MINUTE_MS, '42d 6h 18m'],
  [DAY_MS, '1d 0h 0m'],
  [HOUR_MS, '1h 0m'],
  [HOUR_MS - 1, '59m 59s'],
  [5 * SECOND_MS, '0m 5s'],
])('formats %i ms remaining as "%s"', (durationMs, expected) => {
  expect(
    formatDurationParts(listDurationParts(splitDuration(durationMs)), locale),
  ).toBe(expected);
});

test.each([
  [-SECOND_MS, '0 s'],
  [14 * MINUTE_MS, '14 min'],
  [2 * HOUR_MS, '2 h'],
  [2 * HOUR_MS + 14 * MINUTE_MS, '2 h 14 min'],
  [DAY_MS, '1 day'],
])('formats %i ms elapsed as "%s"', (durationMs, expected) => {
  expect(formatElapsedTime(durationMs, locale)).toBe(expected);
});

test('leads a row figure with the largest unit', () => {
  expect(
    getRemainingFigure({days: 95, hours: 1, minutes: 49, seconds: 3}, locale),
  ).toEqual({
    text: '95d',
    caption: '1h 49m left',
    description: '95 days, 1 hour, 49 minutes left',
  });
});
