import {MAX_VALUE} from '../../lib/Domain/limits';
import {
  formatCount,
  formatNumber,
  formatSignedNumber,
} from '../../lib/Helpers/numberHelper';

const locale = {languageTag: 'en-US'};

test.each([
  ['en-US', -MAX_VALUE, '−999,999,999,999'],
  ['en-US', -0, '0'],
  ['de-DE', 1204, '1.204'],
  ['en-IN', 1_000_000, '10,00,000'],
  ['ar-EG', 25, '٢٥'],
])('formatNumber in %s formats %d as %s', (languageTag, value, expected) => {
  expect(formatNumber(value, {languageTag})).toBe(expected);
});

test.each([
  [162, '+162'],
  [-14, '−14'],
  [0, '0'],
])('formatSignedNumber formats %d as %s', (value, expected) => {
  expect(formatSignedNumber(value, locale)).toBe(expected);
});

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [1204, '1,204 days'],
])('formatCount formats %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'day', locale)).toBe(expected);
});
