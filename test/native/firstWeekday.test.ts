import {getFirstWeekday} from '../../lib/Platform/firstWeekday';

test.each([
  ['US', 0],
  ['GB', 1],
  ['MV', 5],
  ['EG', 6],
])('starts the week in %s on weekday %i', (regionCode, expected) => {
  expect(getFirstWeekday(regionCode)).toBe(expected);
});
