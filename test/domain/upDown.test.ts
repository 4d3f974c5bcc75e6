import fc from 'fast-check';
import {MAX_VALUE} from '../../lib/Domain/limits';
import {
  applyDelta,
  getTargetProgress,
  hasReachedTarget,
} from '../../lib/Domain/upDown';

const NO_BOUNDS = {min: null, max: null};
const PROPERTY_OPTIONS = {seed: 1, numRuns: 1000};
const values = fc.integer({min: -MAX_VALUE, max: MAX_VALUE});

test.each([
  [8, 2, {min: 0, max: 10}, {value: 10, isClamped: false}],
  [9, 2, {min: 0, max: 10}, {value: 10, isClamped: true}],
  [0, -1, {min: 0, max: null}, {value: 0, isClamped: true}],
  [MAX_VALUE, 1, NO_BOUNDS, {value: MAX_VALUE, isClamped: true}],
  [-MAX_VALUE, -1, NO_BOUNDS, {value: -MAX_VALUE, isClamped: true}],
])('applyDelta(%d, %d, %j) returns %j', (value, delta, bounds, expected) => {
  expect(applyDelta(value, delta, bounds)).toEqual(expected);
});

test('applyDelta keeps every value within min and max', () => {
  fc.assert(
    fc.property(
      values,
      values,
      values,
      values,
      (value, delta, first, second) => {
        const [min, max] = [Math.min(first, second), Math.max(first, second)];
        const result = applyDelta(value, delta, {min, max});
        return result.value >= min && result.value <= max;
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [150, {startValue: 100, target: 300}, 0.25],
  [50, {startValue: 100, target: 300}, 0],
  [400, {startValue: 100, target: 300}, 1],
  [3, {startValue: 12, target: 0}, 0.75],
  [5, {startValue: 0, target: null}, 0],
])('getTargetProgress(%d, %j) returns %d', (value, goal, expectedProgress) => {
  expect(getTargetProgress(value, goal)).toBe(expectedProgress);
});

test('progress is 1 exactly when the target is reached', () => {
  fc.assert(
    fc.property(values, values, values, (value, startValue, target) => {
      const goal = {startValue, target};
      const progress = getTargetProgress(value, goal);
      return hasReachedTarget(value, goal)
        ? progress === 1
        : progress >= 0 && progress < 1;
    }),
    PROPERTY_OPTIONS,
  );
});
